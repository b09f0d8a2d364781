#!/usr/bin/env node
import { describeFailure } from '../src/commands/output.js';
import { runCommand } from '../src/commands/program.js';

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  process.stderr.write(`error: ${describeFailure(error)}\n`);
  process.exitCode = 1;
}
