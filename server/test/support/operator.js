import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createFolder, runCommand } from './command.js';
import { createTestDatabase } from './database.js';

export const samplePath = (name) => fileURLToPath(new URL(`../import/sheets/${name}`, import.meta.url));
export const readSample = (name) => readFile(samplePath(name), 'utf8');

/** A register of `count` trips on 15 December 2026, each with a freight of ₹100. */
export function plainRegister(count) {
  const rows = Array.from(
    { length: count },
    (_, i) => `15/12/2026,C-${i},MH 12 AB ${i % 50},Konkan Cement,100\n`,
  );
  return `Date,Challan,Truck No,Party,Freight\n${rows.join('')}`;
}

/** Somebody who runs commands on one database, which lasts for a test file, with a `folder` for their files. */
export function useOperator() {
  let scratch, database;
  const run = (line, input) => runCommand(Array.isArray(line) ? line : line.split(' '), operator.env, input);

  const operator = {
    /** Gives what the command printed. */
    async succeeds(line, input) {
      const { code, stdout, stderr } = await run(line, input);
      assert.deepEqual([code, stderr], [0, '']);
      return stdout;
    },
    /** Gives the error that the command printed. */
    async fails(line, cause, input) {
      const { code, stdout, stderr } = await run(line, input);
      assert.deepEqual([code, stdout], [1, '']);
      assert.match(stderr, /^error: .*\n( {2}.*\n)*$/);
      assert.match(stderr, cause);
      return stderr;
    },
  };

  before(async () => {
    scratch = await createFolder();
    database = await createTestDatabase();
    operator.folder = scratch.folder;
    operator.env = { DATA_DIR: path.join(scratch.folder, 'data'), DATABASE_URL: database?.url };
  });
  after(async () => {
    await database?.drop();
    await scratch.remove();
  });
  return operator;
}
