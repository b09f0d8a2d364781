import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { connectPglite } from '../src/db/embedded/index.js';
import { connectPostgres } from '../src/db/postgres.js';
import { BUSINESS_TABLES } from '../src/db/tables.js';
import { createFolder, runCommand } from './support/command.js';
import { createTestDatabase } from './support/database.js';
import { listOperations, urlOf, validValues } from './support/operations.js';
import { samplePath } from './support/operator.js';
import { startServer } from './support/server.js';
import { PASSWORD } from './support/tenants.js';

const RELEASES = new URL('releases/', import.meta.url);
const TABLES = [...BUSINESS_TABLES, 'accounts.users', 'accounts.memberships', 'accounts.support_contact'];
const SOURCE_TABLES = `select 'sources.' || tablename as name from pg_tables where schemaname = 'sources'`;
const SCHEMA = `
  select concat_ws(' ', table_schema, table_name, column_name, data_type, numeric_scale, is_nullable) as part
  from information_schema.columns where table_schema in ('public', 'accounts', 'sources')
  union all select indexdef from pg_indexes where schemaname in ('public', 'accounts', 'sources')
  union all select proname || prosrc from pg_proc where proname like 'fleet%'
  order by 1`;

const paise = (amount) => BigInt(amount.replace('.', ''));

/** Loads a dump without migrating it, and gives the rows of each table. */
async function restore(dump, { databaseUrl, dataDir }) {
  const connection = databaseUrl
    ? connectPostgres(databaseUrl)
    : await connectPglite(path.join(dataDir, 'pglite'));
  try {
    await connection.writer.query(`${dump}; set search_path = public`);
    const tables = {};
    const { rows } = await connection.writer.query(SOURCE_TABLES);
    for (const table of [...TABLES, ...rows.map(({ name }) => name)]) {
      tables[table] = (await connection.writer.query(`select * from ${table}`)).rows;
    }
    return tables;
  } finally {
    await connection.close();
  }
}

for (const file of readdirSync(RELEASES).filter((name) => name.endsWith('.sql'))) {
  describe(`the database kept in ${file}`, () => {
    const dump = readFileSync(new URL(file, RELEASES), 'utf8');
    let scratch, database, kept, server;

    before(async () => {
      [scratch, database] = [await createFolder(), await createTestDatabase()];
      const location = { databaseUrl: database?.url, dataDir: scratch.folder };
      kept = await restore(dump, location);
      server = await startServer(location);
    });
    after(async () => {
      await server?.close();
      await database?.drop();
      await scratch.remove();
    });

    async function assertUnchanged(tables) {
      const asSet = (rows) => new Set(rows.map((row) => JSON.stringify(row)));
      for (const table of tables) {
        const rows = kept[table];
        assert.ok(rows.length > 0, `${table} is empty`);
        assert.deepEqual(
          asSet(await server.sql(`select ${Object.keys(rows[0])} from ${table}`)),
          asSet(rows),
        );
      }
    }

    it('opens with every row as it was', () => assertUnchanged(Object.keys(kept)));

    if (dump.includes('CREATE SCHEMA sources')) {
      it('knows its imported records, and doubles none when their files come again', async () => {
        const files = kept['sources.files'].map(({ name }) => samplePath(name));
        const env = { DATABASE_URL: database?.url, DATA_DIR: scratch.folder };
        const { code, stderr } = await runCommand(
          ['import', ...files, '--company', kept.companies[0].id],
          env,
        );
        assert.deepEqual([code, stderr], [0, '']);
        await assertUnchanged(BUSINESS_TABLES);
      });
    }

    // Before a version is released, run releases/keep.js again after editing one of its migrations.
    it('reaches the schema of a new database, so no released migration has been edited', async (t) => {
      const fresh = await startServer();
      t.after(() => fresh.close());
      assert.deepEqual(await server.sql(SCHEMA), await fresh.sql(SCHEMA));
    });

    it('keeps its user signed in, and serves their figures on every route', async () => {
      await server.signIn(kept['accounts.users'][0].identifier, PASSWORD);
      const { token } = (await server.refresh(/Refresh token: (\S+)/.exec(dump)[1])).body;
      const [{ id }] = kept.companies;

      const { body } = await server.get(`/companies/${id}/dashboard?from=2025-01-01&to=2027-12-31`, token);
      const income = kept.trips.reduce((sum, { freight }) => sum + paise(freight), 0n);
      assert.deepEqual([paise(body.trip_income), body.trip_count], [income, kept.trips.length]);

      for (const operation of (await listOperations(server)).filter(({ method }) => method === 'GET')) {
        for (const values of await validValues(server, operation, id)) {
          assert.equal((await server.get(urlOf(operation, values), token)).status, 200, operation.path);
        }
      }
    });
  });
}
