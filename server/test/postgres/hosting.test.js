import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, it } from 'node:test';
import { openDatabase } from '../../src/db/database.js';
import { runSql } from '../support/database.js';
import { startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { addTenant } from '../support/tenants.js';

let postgres;
before(async () => {
  postgres = await startPostgres({ settings: { fsync: 'off' } });
  await runSql(postgres.url, 'create role fleet login; create role desktop login');
});
after(() => postgres.stop());

const urlFor = (role, database) => `postgres://${role}@${new URL(postgres.url).host}/${database}`;

it('works with pg_trgm in another schema, and says what to grant if it may not use that', async (t) => {
  await runSql(postgres.url, 'create database managed owner fleet');
  const asProvider = (text) => runSql(urlFor('postgres', 'managed'), text);
  await asProvider('create schema "Extensions"; create extension pg_trgm schema "Extensions"');
  const databaseUrl = urlFor('fleet', 'managed');

  const grant = 'grant usage on schema "Extensions" to fleet';
  await assert.rejects(openDatabase({ databaseUrl }), { message: new RegExp(`${grant}$`) });
  await asProvider(grant);

  const server = await startServer({ databaseUrl });
  t.after(() => server.close());
  const { companyId, token } = await addTenant(server, { trips: 5 });
  await server.sql(`update trips set destination = 'Kolhapur', date = '2027-01-05'`);
  const { body } = await server.get(`/companies/${companyId}/trips?q=kolha`, token);
  assert.equal(body.items.length, 5);
});

it('refuses a database that is not UTF-8, and leaves it empty', async () => {
  for (const encoding of ['SQL_ASCII', 'WIN1252']) {
    await runSql(postgres.url, `create database "${encoding}" encoding '${encoding}' template template0`);
    const databaseUrl = urlFor('postgres', encoding);
    await assert.rejects(openDatabase({ databaseUrl }), { message: new RegExp(`is ${encoding}, .*UTF-8`) });
    const ourTables = `select tablename from pg_tables where schemaname !~ '^(pg_|information)'`;
    assert.deepEqual(await runSql(databaseUrl, ourTables), []);
  }
});

it('lets a desktop that release 1.0.0 admitted write every column after the upgrade', async (t) => {
  await runSql(postgres.url, 'create database upgraded owner fleet');
  const databaseUrl = urlFor('fleet', 'upgraded');
  await runSql(databaseUrl, await readFile(new URL('../releases/1.0.0.sql', import.meta.url), 'utf8'));
  await runSql(databaseUrl, 'grant select, insert, update, delete on all tables in schema public to desktop');

  const server = await startServer({ databaseUrl });
  t.after(() => server.close());
  await runSql(
    urlFor('desktop', 'upgraded'),
    `insert into trips (company_id, date, truck_id, party_id, destination, material, gross_wt, tare_wt,
       net_wt, challan_no, slip_no, rate, freight, advance, owner, hire)
     select company_id, date, truck_id, party_id, 'Wai', 'Grit', 0, 0, 0, 'C-1', '', 0, 9000, 0, 'D’Souza', 8000
     from trips limit 1;
     delete from trips where owner is null;
     update vouchers set payee_pan = 'ABCDE1234F'`,
  );
  assert.deepEqual(await server.sql('select distinct owner, hire, payee_pan from trips, vouchers'), [
    { owner: 'D’Souza', hire: '8000.00', payee_pan: 'ABCDE1234F' },
  ]);
});
