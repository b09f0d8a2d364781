import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, before, it } from 'node:test';
import { promisify } from 'node:util';
import { createFolder, runCommand } from '../support/command.js';
import { runSql } from '../support/database.js';
import { postgresProgram, startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { addTenant } from '../support/tenants.js';

const DESKTOP = 'Office Desktop';

let postgres, server, tenant;
const urlFor = (role, database = 'fleet') =>
  `postgres://${encodeURIComponent(role)}@${new URL(postgres.url).host}/${database}`;
const grant = (role) => runCommand(['grant-desktop', role], { DATABASE_URL: urlFor('fleet') });
const program = async (name, ...args) => promisify(execFile)(await postgresProgram(name), args);
const asDesktop = (text, database) =>
  program('psql', '--no-psqlrc', '--command', text, urlFor(DESKTOP, database));
const dashboard = async (on) => (await on.get(`/companies/${tenant.companyId}/dashboard`, tenant.token)).body;

// The roles of docs/operations.md: the server owns its database and is no superuser.
before(async () => {
  postgres = await startPostgres();
  await runSql(postgres.url, `create role fleet login; create role "${DESKTOP}" login`);
  await runSql(postgres.url, 'create database fleet owner fleet');
  await runSql(postgres.url, 'revoke connect on database fleet from public');
  server = await startServer({ databaseUrl: urlFor('fleet') });
  tenant = await addTenant(server);
});
after(async () => {
  await server.close();
  await postgres.stop();
});

it('grants the desktop every business table, any number of times', async () => {
  await assert.rejects(asDesktop('select from trips'), /permission denied/);
  assert.deepEqual([(await grant(DESKTOP)).code, (await grant(DESKTOP)).code], [0, 0]);
  const missing = await server.sql(
    `select tablename, privilege from pg_tables, unnest(array['select', 'insert', 'update', 'delete', 'truncate']) privilege
     where schemaname = 'public' and not has_table_privilege($1, schemaname || '.' || tablename, privilege)`,
    [DESKTOP],
  );
  assert.deepEqual(missing, []);
});

it('shows three trips written with psql as 30,000 on the very next request', async () => {
  assert.equal((await dashboard(server)).trip_count, 0);
  await asDesktop(`
    insert into trucks (company_id, reg_no) values ('${tenant.companyId}', 'MH 12 AB 1234');
    insert into parties (company_id, name) values ('${tenant.companyId}', 'Shree Logistics');
    insert into trips (company_id, date, truck_id, party_id, destination, material,
      gross_wt, tare_wt, net_wt, challan_no, slip_no, rate, freight, advance)
    select t.company_id, '2027-01-05', t.id, p.id, 'Pune', 'Sand', 10 + net, 10, net, 'C', 'S', 500, net * 500, 0
    from trucks t, parties p, unnest(array[20, 25, 15]) net`);
  const { trip_income, trip_count } = await dashboard(server);
  assert.deepEqual([trip_income, trip_count], ['30000.00', 3]);
});

it('keeps the desktop out of accounts and the schema', async () => {
  for (const text of [
    'select * from accounts.users',
    'delete from accounts.memberships',
    'create table extra ()',
  ]) {
    await assert.rejects(asDesktop(text), /permission denied/);
  }
  await assert.rejects(asDesktop('drop table trips'), /must be owner/);
});

it('refuses a role that is missing or can already reach accounts', async () => {
  assert.match((await grant('nobody')).stderr, /no role "nobody"/);
  await runSql(
    postgres.url,
    'create role reader in role pg_read_all_data; create role deputy noinherit in role fleet',
  );
  for (const role of ['postgres', 'fleet', 'reader', 'deputy']) {
    assert.match((await grant(role)).stderr, /can already reach the accounts schema/, role);
  }
});

it('restores from pg_dump with its figures, sign-ins and grants', async (t) => {
  const backup = await createFolder();
  t.after(backup.remove);
  const file = path.join(backup.folder, 'fleet.dump');
  await program('pg_dump', '--format=custom', '--file', file, urlFor('fleet'));
  await runSql(postgres.url, 'create database restored owner fleet');
  await program('pg_restore', '--single-transaction', '--dbname', urlFor('fleet', 'restored'), file);

  const restored = await startServer({ databaseUrl: urlFor('fleet', 'restored') });
  try {
    assert.deepEqual(await dashboard(restored), await dashboard(server));
    assert.match((await asDesktop('delete from trips', 'restored')).stdout, /DELETE 3/);
  } finally {
    await restored.close();
  }
});

it('lets the desktop delete a company that has members', async () => {
  await asDesktop(
    'delete from trips; delete from trucks; delete from parties; delete from drivers; delete from companies',
  );
  assert.equal((await dashboard(server)).code, 'not_a_member');
});
