import { spawn } from 'node:child_process';
import { rmSync } from 'node:fs';
import { command, root } from './workspace.js';

/**
 * Starts a server on a new demo in `dataDir`, which it empties first. It speaks plain HTTP to `host`'s
 * network, so it takes neither the database that the environment names nor the one in .data.
 */
export function startDemoServer({ host, dataDir, stdio }) {
  rmSync(dataDir, { recursive: true, force: true });
  const env = { ...process.env, HOST: host, DATABASE_URL: '', DATA_DIR: dataDir };
  return spawn(process.execPath, [command, 'serve'], { cwd: root, stdio, env });
}
