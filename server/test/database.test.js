import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../src/db/migrate.js';
import { runScript } from '../src/db/script.js';
import { startServer } from './support/server.js';

let server;
before(async () => {
  server = await startServer();
  await server.sql('create table notes (id serial, body text not null)');
});
after(() => server.close());
beforeEach(() => server.sql('delete from notes'));

const notes = async () => (await server.sql('select body from notes order by id')).map(({ body }) => body);
const insert = (trx, body) => trx.insertInto('notes').values({ body }).execute();

describe('the database', () => {
  it('gives dates and decimals as text, and counts as numbers', async () => {
    const rows = await server.sql(`select date '2027-01-01' as day, 14800.50 as net, count(*)`);
    assert.deepEqual(rows, [{ day: '2027-01-01', net: '14800.50', count: 1 }]);
  });

  it('reads in a snapshot that cannot write', async () => {
    const { rows } = await server.db.read((trx) => sql`show transaction_isolation`.execute(trx));
    assert.equal(rows[0].transaction_isolation, 'repeatable read');
    await assert.rejects(
      server.db.read((trx) => insert(trx, 'no')),
      /read-only transaction/,
    );
  });

  it('keeps a statement out of a transaction that is open at the time', async () => {
    let outside;
    const failing = server.db.write(async (trx) => {
      await insert(trx, 'rolled back');
      outside = server.db.autocommit((connection) => insert(connection, 'kept'));
      await sql`select pg_sleep(0.01)`.execute(trx);
      throw new Error('changed my mind');
    });
    await assert.rejects(failing, /changed my mind/);
    await outside;
    assert.deepEqual(await notes(), ['kept']);
  });

  it('never reports success for a transaction in which a statement failed', async () => {
    const careless = server.db.write(async (trx) => {
      await insert(trx, 'lost');
      await insert(trx, null).catch(() => {});
    });
    await assert.rejects(careless, /rolled back/);
  });

  it('runs no statement that was still queued when its transaction failed', async () => {
    let inserts;
    const failing = server.db.write((trx) => {
      inserts = [null, 'b', 'c', 'd'].map((body) => insert(trx, body));
      return Promise.all(inserts);
    });
    await assert.rejects(failing, /null value/);
    await Promise.allSettled(inserts);
    assert.deepEqual(await notes(), []);
  });

  it('runs no more of a read that was abandoned', async () => {
    const caller = new AbortController();
    const abandoned = server.db.read(async (trx) => {
      caller.abort(new Error('hung up'));
      await sql`select 1`.execute(trx);
    }, caller.signal);
    await assert.rejects(abandoned, /hung up/);
    assert.deepEqual(await notes(), []);
  });

  it('refuses a database that a newer release has migrated', async () => {
    await server.sql(`insert into migrations.kysely_migration values ('999_later', '2099-01-01T00:00:00Z')`);
    await assert.rejects(server.db.autocommit(migrate), /newer release/);
  });
});

describe('a SQL script', () => {
  const run = (text) => server.db.write((trx) => runScript(trx, text));
  const add = (value) => `insert into notes (body) values (${value})`;

  it('is split only at the semicolons that end a statement', async () => {
    const script = [
      `-- it's a comment; commit;`,
      `/* outer; /* inner; */ still; */ ${add(`'a;''b'`)};;`,
      `${add(String.raw`E'c\';d'`)}; ${add(String.raw`'e\'`)};`,
      `do $body$ begin ${add('$$f;$$')}; end $body$;`,
      `select 1 as "g;";`,
      `${add(`'श्री -- $1'`)} -- no semicolon`,
    ];
    assert.equal(await run(script.join('\r\n')), 6);
    assert.deepEqual(await notes(), ["a;'b", "c';d", 'e\\', 'f;', 'श्री -- $1']);
  });

  it('may carry its own BEGIN and COMMIT', async () => {
    await run(`BEGIN;\n${add("'a'")};\nCOMMIT;\n`);
    assert.deepEqual(await notes(), ['a']);
  });

  it('may write them in any of their forms', async () => {
    const script = `begin /* the load */ work isolation level repeatable read, read write; commit and chain; end;
      START TRANSACTION; ${add("'a'")}; savepoint s; ${add("'b'")}; rollback /* b */ to s; END -- done
      TRANSACTION`;
    assert.equal(await run(script), 4);
    assert.deepEqual(await notes(), ['a']);
  });

  it('never takes a statement for part of a BEGIN or COMMIT that lacks its semicolon', async () => {
    for (const marker of [
      'BEGIN',
      'begin transaction',
      'START TRANSACTION',
      'COMMIT',
      'end -- of the load;',
    ]) {
      const script = `${add("'a'")};\r\n${marker}\r\n${add("'b'")};\r\nCOMMIT;`;
      await assert.rejects(run(script), /Line 2: syntax error .* semicolon/, marker);
    }
    assert.deepEqual(await notes(), []);
  });

  it('saves nothing of a file that ends before its COMMIT', async () => {
    await assert.rejects(run(`\nBEGIN;\n${add("'a'")};`), /Line 2: this BEGIN has no COMMIT/);
    assert.deepEqual(await notes(), []);
  });

  it('saves nothing when a statement fails, even after a COMMIT, and names the line', async () => {
    await assert.rejects(run(`begin; ${add("'a'")}; commit;\n\n${add('null')};`), /Line 3: null value/);
    await assert.rejects(run(`${add("'a'")};\nselect\n  nothing\n;`), /Line 3: column "nothing"/);
    assert.deepEqual(await notes(), []);
  });

  it('names what it cannot run', async () => {
    await assert.rejects(run(`${add("'a'")}; rollback; ${add("'b'")}`), /one transaction/);
    await assert.rejects(run('COPY notes FROM stdin;\n1\ta\n\\.'), /use INSERT/);
    await assert.rejects(run('\\connect fleet\nselect 1'), /need psql/);
    await assert.rejects(run('select 1;\n/* unfinished'), /Line 2: this comment is never closed/);
    assert.deepEqual(await notes(), []);
  });
});
