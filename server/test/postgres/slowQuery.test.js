import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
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
  server = await startServer({ databaseUrl: postgres.url });
  [busy, other] = [await addTenant(server, { trips: 100 }), await addTenant(server, { trips: 100 })];
});
after(async () => {
  await server.close();
  await postgres.stop();
});

const ask = ({ companyId, token }, path) => server.get(`/companies/${companyId}${path}`, token);

/** Holds up every query on fuel entries, as a desktop's long maintenance job would. */
async function whileFuelIsLocked(work) {
  const desktop = new pg.Client(postgres.url);
  await desktop.connect();
  try {
    await desktop.query('begin; lock table public.fuel_entries');
    return await work();
  } finally {
    await desktop.end();
  }
}

const blockedQueries = async () => (await server.sql('select pid from pg_locks where not granted')).length;

it("serves other users while one user's queries are stuck, and finishes those afterwards", async () => {
  const { stuck } = await whileFuelIsLocked(async () => {
    const paths = [...Array(40).fill('/reports/diesel'), ...Array(5).fill('/reports/diesel?format=csv')];
    const replies = Promise.all(paths.map((path) => ask(busy, path)));
    await until(async () => (await blockedQueries()) === 5);

    await server.signIn(other.identifier, PASSWORD);
    for (const path of ['', '/trips', '/reports/outstanding', '/vouchers?format=csv']) {
      assert.equal((await ask(other, path)).status, 200, path);
    }
    assert.equal(await blockedQueries(), 5);
    return { stuck: replies };
  });
  assert.deepEqual(new Set((await stuck).map(({ status }) => status)), new Set([200]));
});

it('ends a query that takes too long, in the database as well', async () => {
  await whileFuelIsLocked(async () => {
    const { status, body } = await ask(busy, '/reports/diesel');
    assert.deepEqual([status, body.code], [503, 'unavailable']);
    await until(async () => (await blockedQueries()) === 0);
  });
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
