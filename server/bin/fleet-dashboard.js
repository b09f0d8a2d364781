#!/usr/bin/env node
import { describeFailure, printProblem } from '../src/commands/output.js';
import { runCommand } from '../src/commands/program.js';

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  printProblem(`error: ${describeFailure(error)}`);
  process.exitCode = 1;
}
