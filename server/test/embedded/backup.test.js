import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createFolder, runCommand } from '../support/command.js';
import { startServer } from '../support/server.js';
import { addTenant, PASSWORD } from '../support/tenants.js';

let scratch, server, tenant;
const inScratch = (...names) => path.join(scratch.folder, ...names);

before(async () => {
  scratch = await createFolder();
  server = await startServer({ dataDir: inScratch('live') });
  tenant = await addTenant(server, { trips: 50 });
});
after(async () => {
  await server.close();
  await scratch.remove();
});

const run = (command, file, dataDir) =>
  runCommand([command, inScratch(file)], { DATA_DIR: inScratch(dataDir) });

async function succeeds(...args) {
  const { code, stderr } = await run(...args);
  assert.deepEqual([code, stderr], [0, '']);
}

async function fails(cause, ...args) {
  const { code, stderr } = await run(...args);
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

describe('backup and restore', () => {
  it('carry the books, accounts and sign-ins of a running server, as of the latest backup', async () => {
    await succeeds('backup', 'books.backup', 'live');
    await server.sql('update trips set freight = 100.01');
    await succeeds('backup', 'books.backup', 'live');
    await server.sql('delete from trips');
    await succeeds('restore', 'books.backup', 'restored');

    const restored = await startServer({ dataDir: inScratch('restored') });
    try {
      const dashboard = `/companies/${tenant.companyId}/dashboard?from=2025-01-01&to=2027-12-31`;
      const { body } = await restored.get(dashboard, tenant.token);
      assert.deepEqual([body.trip_count, body.trip_income], [50, '5000.50']);
      assert.equal((await restored.login(tenant.identifier, PASSWORD)).status, 200);
    } finally {
      await restored.close();
    }
  });

  it('work with no server running', async () => {
    await succeeds('backup', 'second.backup', 'restored');
    await succeeds('restore', 'second.backup', 'again');
    const { stdout } = await runCommand(['user', 'list'], { DATA_DIR: inScratch('again') });
    assert.ok(stdout.startsWith(tenant.identifier));
  });

  it('never overwrite a database, open or not', async () => {
    await fails(/already holds a database/, 'restore', 'books.backup', 'live');
    await fails(/already holds a database/, 'restore', 'books.backup', 'restored');
    assert.deepEqual(await server.sql('select id from trips'), []);
  });

  it('never overwrite a file that is not a backup', async () => {
    await writeFile(inScratch('Trips.csv'), 'Date,Truck');
    await fails(/Trips.csv: It exists and is not a backup/, 'backup', 'Trips.csv', 'live');
    assert.equal(await readFile(inScratch('Trips.csv'), 'utf8'), 'Date,Truck');
  });

  it('leave no database behind for a file that is missing, foreign, cut short or altered', async () => {
    const bytes = await readFile(inScratch('books.backup'));
    const middle = Math.floor(bytes.length / 2);
    await writeFile(inScratch('short.backup'), bytes.subarray(0, middle));
    bytes[middle] ^= 1;
    await writeFile(inScratch('altered.backup'), bytes);

    await fails(/no such file/, 'restore', 'missing.backup', 'new');
    await fails(/not a file that "backup" wrote/, 'restore', 'Trips.csv', 'new');
    await fails(/damaged or incomplete/, 'restore', 'short.backup', 'new');
    await fails(/damaged or incomplete/, 'restore', 'altered.backup', 'new');
    assert.deepEqual(await readdir(inScratch('new')), ['lock']);
  });

  it('say what is wrong with a destination, a folder without a database, or PostgreSQL', async () => {
    await fails(/It is a folder/, 'backup', 'live', 'live');
    await fails(/no such file or directory/, 'backup', path.join('nowhere', 'books.backup'), 'live');
    await fails(/no database in .* to back up/, 'backup', 'books.backup', 'mistyped');
    assert.equal(existsSync(inScratch('mistyped')), false);
    const env = { DATABASE_URL: 'postgres://fleet@database.invalid/fleet' };
    assert.match((await runCommand(['backup', inScratch('books.backup')], env)).stderr, /Use pg_dump/);
    assert.match((await runCommand(['restore', inScratch('books.backup')], env)).stderr, /Use pg_restore/);
  });
});
