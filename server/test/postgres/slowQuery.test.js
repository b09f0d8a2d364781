import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { sql } from 'kysely';
import { connectDesktop } from '../support/database.js';
import { startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { addTenant, PASSWORD } from '../support/tenants.js';
import { until } from '../support/waiting.js';

let postgres, server, busy, other;
before(async () => {
  // Defaults that would change dates or hide the tables, if the server relied on them.
  postgres = await startPostgres({
    settings: { datestyle: 'German', timezone: 'Pacific/Auckland', search_path: '' },
  });
  server = await startServer({ databaseUrl: postgres.url, deadlineMs: 120_000 });
  [busy, other] = [await addTenant(server, { trips: 100 }), await addTenant(server, { trips: 100 })];
});
after(async () => {
  await server.close();
  await postgres.stop();
});

const ask = ({ companyId, token }, path, signal) =>
  server.request(`/companies/${companyId}${path}`, { token, signal });

const OTHER_SCREENS = ['', '/trips', '/reports/outstanding', '/vouchers?format=csv'];

async function assertOtherScreensAnswer() {
  await server.signIn(other.identifier, PASSWORD);
  for (const tenant of [busy, other]) {
    for (const path of OTHER_SCREENS) assert.equal((await ask(tenant, path)).status, 200, path);
  }
}

async function countWaitingOn(event) {
  return (await server.sql('select from pg_stat_activity where wait_event = $1', [event])).length;
}

/** Makes every query on fuel entries sleep for ten minutes, until the test ends. */
async function slowDownFuel(t) {
  await server.sql(`
    alter table fuel_entries rename to real_fuel_entries;
    create view fuel_entries as select * from real_fuel_entries where (select true from pg_sleep(600))`);
  t.after(() => server.sql('drop view fuel_entries; alter table real_fuel_entries rename to fuel_entries'));
}

it('answers the screens that do not read a locked table, and the rest once it is free', async (t) => {
  const desktop = await connectDesktop(t, postgres.url);
  await desktop.query('begin; lock table public.fuel_entries');
  const paths = [...Array(20).fill('/reports/diesel'), ...Array(3).fill('/reports/diesel?format=csv')];
  const stuck = Promise.all([busy, other].flatMap((tenant) => paths.map((path) => ask(tenant, path))));
  await until(() => countWaitingOn('relation'));

  await assertOtherScreensAnswer();
  await desktop.query('commit');
  assert.deepEqual(new Set((await stuck).map(({ status }) => status)), new Set([200]));
});

it('signs users in while the companies are locked and phones keep asking for them', async (t) => {
  const desktop = await connectDesktop(t, postgres.url);
  await desktop.query('begin; lock table public.companies');
  const stuck = Promise.all(Array.from({ length: 8 }, () => server.get('/companies', busy.token)));
  await until(() => countWaitingOn('relation'));

  await server.signIn(other.identifier, PASSWORD);
  await desktop.query('commit');
  assert.deepEqual(new Set((await stuck).map(({ status }) => status)), new Set([200]));
});

it('answers 503 when a table stays locked', async (t) => {
  const impatient = await startServer({ databaseUrl: postgres.url, deadlineMs: 500 });
  t.after(() => impatient.close());
  const desktop = await connectDesktop(t, postgres.url);
  await desktop.query('begin; lock table public.fuel_entries');
  const { status, body } = await impatient.get(`/companies/${busy.companyId}/reports/diesel`, busy.token);
  assert.deepEqual([status, body.code], [503, 'unavailable']);
});

it('cancels the queries of phones that give up and ask again', async (t) => {
  await slowDownFuel(t);
  for (let round = 0; round < 5; round++) {
    const phone = new AbortController();
    const asking = Promise.allSettled(Array.from({ length: 4 }, () => ask(busy, '/dashboard', phone.signal)));
    await until(async () => (await countWaitingOn('PgSleep')) === 4);
    phone.abort();
    await asking;
    await until(async () => (await countWaitingOn('PgSleep')) === 0);
  }
  const log = await postgres.readLog();
  assert.match(log, /canceling statement due to user request/);
  assert.doesNotMatch(log, /statement timeout/);
  await assertOtherScreensAnswer();
});

it('ends a query that takes too long, in the database as well', async (t) => {
  await slowDownFuel(t);
  const { status, body } = await ask(busy, '/dashboard');
  assert.deepEqual([status, body.code], [503, 'unavailable']);
  assert.equal(await countWaitingOn('PgSleep'), 0);
});

it('keeps one snapshot for a whole read while the desktop commits', async () => {
  const count = async (trx) => (await sql`select count(*) from drivers`.execute(trx)).rows[0].count;
  const initial = await server.db.read(async (trx) => {
    const first = await count(trx);
    await server.sql(`insert into drivers (company_id, name) values ($1, 'New driver')`, [busy.companyId]);
    assert.equal(await count(trx), first);
    return first;
  });
  assert.equal(await server.db.read(count), initial + 1);
});

it("gives ISO dates whatever the cluster's own style", async () => {
  assert.deepEqual(await server.sql(`select date '2027-01-01' as day`), [{ day: '2027-01-01' }]);
});
