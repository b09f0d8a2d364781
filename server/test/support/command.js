import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createClient } from './client.js';

const COMMAND = fileURLToPath(new URL('../../bin/fleet-dashboard.js', import.meta.url));
const LONGEST_RUN_MS = 180_000;

/** A folder that lasts until `remove()`. */
export async function createFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'fleet-test-'));
  return { folder, remove: () => rm(folder, { recursive: true, force: true }) };
}

/** Starts `fleet-dashboard` with only the settings in `env`, never the developer's own. */
export function launch(args, env) {
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { PORT: '0', ...env },
    timeout: LONGEST_RUN_MS,
    killSignal: 'SIGKILL',
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { child, output, ended, stop };
}

/** Gives `{ code, stdout, stderr }`. */
export function runCommand(args, env, input) {
  const { child, ended } = launch(args, env);
  child.stdin.end(input);
  return ended;
}

/** The address that a starting server prints. It fails if that process ends first. */
export function printedAddress(child) {
  const output = { stdout: '', stderr: '' };
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      output.stdout += text;
      const address = /http:\S+/.exec(output.stdout);
      if (address) resolve(address[0]);
    });
    child.stderr.on('data', (text) => (output.stderr += text));
    child.on('close', () => reject(new Error(output.stderr)));
  });
}

/** `fleet-dashboard serve` in a process of its own, with a client for it. */
export async function launchServer(env, args = []) {
  const server = launch(args, env);
  return { ...server, ...createClient(await printedAddress(server.child)) };
}
