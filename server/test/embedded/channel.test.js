import assert from 'node:assert/strict';
import { existsSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, beforeEach, describe, it } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { openDatabase } from '../../src/db/database.js';
import { findChannel } from '../../src/db/embedded/channel.js';
import { createFolder, launch, runCommand } from '../support/command.js';
import { startServer } from '../support/server.js';
import { addTenant, PASSWORD } from '../support/tenants.js';
import { until } from '../support/waiting.js';

let scratch, dataDir, env, server, tenant;
before(async () => {
  scratch = await createFolder();
  // Too long for the address of a socket.
  dataDir = path.join(scratch.folder, 'श्री Roadways, books of the head office '.repeat(3).trim());
  env = { DATA_DIR: dataDir };
  server = await startServer({ dataDir, deadlineMs: 120_000 });
  tenant = await addTenant(server, { trips: 20 });
  await server.sql('create table notes (body text)');
});
after(async () => {
  await server.close();
  await scratch.remove();
});
beforeEach(() => server.sql('delete from notes'));

const noteCount = async () => (await server.sql('select count(*) from notes'))[0].count;
const addNote = (trx) => sql`insert into notes values ('note')`.execute(trx);

async function sqlFile(text) {
  const file = path.join(scratch.folder, 'script.sql');
  await writeFile(file, text);
  return ['sql', file];
}

async function openAsCommand(t) {
  const db = await openDatabase({ dataDir });
  t.after(() => db.close());
  return db;
}

describe('while the server has the embedded database open', () => {
  it('a command works, and shows in the next request', async () => {
    const args = ['user', 'add', 'clerk@example.com', '--name', 'Clerk', '--password-stdin'];
    const { code, stderr } = await runCommand(args, env, PASSWORD);
    assert.deepEqual([code, stderr], [0, '']);
    assert.equal((await server.login('clerk@example.com', PASSWORD)).status, 200);
  });

  it('a second server is refused', async () => {
    const { code, stderr } = await runCommand(['serve'], env);
    assert.equal(code, 1);
    assert.match(stderr, /^error: .*in use by another process, a server that is already running\.\n$/);
  });

  it('a command sends and receives megabytes, and gets the same values and errors', async (t) => {
    const db = await openAsCommand(t);
    const bodies = Array.from({ length: 50_000 }, (_, n) => `श्री ${n} `.repeat(5));
    const { rows } = await db.write((trx) =>
      sql`insert into notes select unnest(${bodies}::text[]) returning body`.execute(trx),
    );
    assert.deepEqual(
      rows.map(({ body }) => body),
      bodies,
    );
    const typed = sql`select date '2027-01-01' as day, 14800.50 as net, count(*) from notes`;
    const read = await db.read((trx) => typed.execute(trx));
    assert.deepEqual(read.rows, [{ day: '2027-01-01', net: '14800.50', count: 50_000 }]);
    await assert.rejects(
      db.write((trx) => sql`select 1 / ${0}`.execute(trx)),
      { code: '22012' },
    );
  });

  it('nobody sees or joins a transaction that is not theirs', async (t) => {
    const everyone = [server.db, await openAsCommand(t), await openAsCommand(t)];
    async function addPairs(db) {
      for (let turn = 0; turn < 20; turn++) {
        const adding = db.write(async (trx) => {
          await addNote(trx);
          if (turn % 2 === 1) throw new Error('changed my mind');
          await addNote(trx);
        });
        await (turn % 2 === 1 ? assert.rejects(adding, /changed my mind/) : adding);
        assert.equal((await noteCount()) % 2, 0);
      }
    }
    await Promise.all(everyone.map(addPairs));
    assert.equal(await noteCount(), 60);
  });

  it("a script's settings and temporary tables do not reach the server", async () => {
    const trips = () =>
      server.get(`/companies/${tenant.companyId}/trips?from=2025-01-01&to=2027-12-31`, tenant.token);
    const script = `create temporary table trips (); set datestyle = German; set search_path = ''`;
    const earlier = (await trips()).body;
    assert.equal(earlier.items.length, 20);
    assert.equal((await runCommand(await sqlFile(script), env)).code, 0);
    assert.deepEqual((await trips()).body, earlier);
  });

  it('a command that is killed in an endless statement leaves nothing, and the server goes on', async () => {
    const script = `
      insert into notes values ('note');
      do $$ begin
        execute format('copy (select 1) to %L', current_setting('data_directory') || '/half-way');
        loop end loop;
      end $$`;
    const command = launch(await sqlFile(script), env);
    await until(() => existsSync(path.join(dataDir, 'pglite', 'half-way')));
    await command.stop('SIGKILL');
    assert.equal((await server.get('/companies', tenant.token)).status, 200);
    assert.equal(await noteCount(), 0);
  });

  it('a statement that recurses without end is an error, and later answers are true', async () => {
    const script = `
      insert into notes values ('note');
      create function endless(n integer) returns integer language plpgsql as 'begin return endless(n + 1); end';
      select endless(1)`;
    const { code, stderr } = await runCommand(await sqlFile(script), env);
    assert.equal(code, 1);
    assert.match(stderr, /Line 4: stack depth limit exceeded/);
    assert.equal((await server.get('/companies', tenant.token)).status, 200);
    assert.equal(await noteCount(), 0);
  });

  it('a statement that crashes the database is an error, never an empty answer', async (t) => {
    // Parsing this overflows the thread's stack without using any of the one that PostgreSQL watches.
    const crashes = [
      sql`select repeat('[', 5000000)::jsonb`,
      sql`select repeat('[', ${5_000_000})::jsonb`,
      sql`select repeat('[', n)::jsonb from generate_series(5000000, ${5_000_000}) n`,
    ];
    for (const crash of crashes) {
      const db = await openAsCommand(t);
      const writing = db.write(async (trx) => {
        await addNote(trx);
        await crash.execute(trx);
      });
      await assert.rejects(writing, /crashed/);
      assert.equal((await server.get('/companies', tenant.token)).body.items.length, 1);
      assert.equal(await noteCount(), 0);
    }
  });

  it('a command that hangs in a transaction is rolled back for a request that waits', async (t) => {
    const db = await openAsCommand(t);
    const hanging = db.write(async (trx) => {
      await addNote(trx);
      assert.equal((await server.get('/companies', tenant.token)).status, 200);
      await addNote(trx);
    });
    await assert.rejects(hanging, /kept the server waiting for 10 seconds, so its work was undone/);
    assert.equal(await noteCount(), 0);
  });

  it('the channel refuses a wrong password', async () => {
    const { stream } = await findChannel(dataDir);
    const client = new pg.Client({ stream, user: 'postgres', password: 'a guess' });
    await assert.rejects(client.connect(), /password for the channel is wrong/);
  });

  it(
    'no other system user can reach the socket or its password',
    { skip: process.platform === 'win32' },
    async () => {
      const addressFile = path.join(dataDir, 'channel', 'address.json');
      const { address } = JSON.parse(await readFile(addressFile, 'utf8'));
      for (const location of [addressFile, path.dirname(address), path.join(dataDir, 'pglite')]) {
        assert.equal(statSync(location).mode & 0o077, 0, location);
      }
    },
  );

  it('stopping the server undoes an unfinished command, and tells it why', async (t) => {
    const db = await openAsCommand(t);
    const unfinished = db.write(async (trx) => {
      await addNote(trx);
      await server.close();
      await addNote(trx);
    });
    await assert.rejects(unfinished, /The server was stopped/);
    server = await startServer({ dataDir });
    assert.equal(await noteCount(), 0);
  });
});

it('commands and a server that start together wait for one another', async () => {
  await server.close();
  const args = await sqlFile(`insert into notes values ('note')`);
  const commands = Promise.all([runCommand(args, env), runCommand(args, env)]);
  await until(() => existsSync(path.join(dataDir, 'pglite', 'postmaster.pid')));
  server = await startServer({ dataDir });
  for (const { code, stderr } of await commands) assert.deepEqual([code, stderr], [0, '']);
  assert.equal(await noteCount(), 2);
});
