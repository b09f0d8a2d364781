import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { useOffice } from '../books/office.js';
import { connectDesktop } from '../support/database.js';
import { startPostgres } from '../support/postgres.js';
import { until } from '../support/waiting.js';

let postgres;
const office = useOffice(async () => {
  // A default that would take a statement's snapshot before its locks.
  const settings = { fsync: 'off', default_transaction_isolation: 'repeatable read' };
  postgres = await startPostgres({ settings });
  return { databaseUrl: postgres.url, deadlineMs: 120_000 };
});
after(() => postgres.stop());

async function isSomeoneWaiting() {
  return (await office.server.sql('select from pg_locks where not granted')).length > 0;
}

it('gives the new figures to a detail and a page that wait while a desktop rewrites their table', async (t) => {
  const company = await office.newCompany();
  const voucher = await company.add('vouchers', { net: 100 });
  const desktop = await connectDesktop(t, postgres.url);
  const readers = [
    async () => (await company.detail('vouchers', voucher)).net,
    async () => (await company.get('/vouchers')).totals.net,
  ];

  // Each is asked often enough to have been prepared, and to have settled on one plan.
  for (let round = 1; round <= 14; round++) {
    await desktop.query(`begin; alter table vouchers add extra_${round} float default random();
      update vouchers set net = ${round}`);
    const net = readers[round % 2]();
    await until(isSomeoneWaiting);
    await desktop.query('commit');
    assert.equal(await net, `${round}.00`);
  }
});

it('refuses a page of a company that has been deleted', async () => {
  const company = await office.newCompany();
  await office.server.sql('delete from companies where id = $1', [company.id]);
  for (const path of ['/trips', '/vouchers'])
    assert.equal((await company.ask(path)).body.code, 'not_a_member');
});

it('serves other details while a table is locked, and gives way to a desktop that wants more', async (t) => {
  const company = await office.newCompany();
  const [invoice, voucher] = [await company.add('invoices'), await company.add('vouchers', { net: 100 })];
  const desktop = await connectDesktop(t, postgres.url);
  await desktop.query('begin; lock table trucks');
  const waiting = company.detail('vouchers', voucher);
  await until(isSomeoneWaiting);
  assert.equal((await company.detail('invoices', invoice)).id, invoice.id);
  // After its first second, a read that went on waiting would no longer be the one that PostgreSQL fails.
  await desktop.query('select pg_sleep(1.2)');
  await desktop.query('lock table vouchers, trips; commit');
  assert.equal((await waiting).net, '100.00');
});

it('cancels the statement of a detail or a page whose caller has hung up', async () => {
  const { server } = office;
  const company = await office.newCompany();
  const voucher = await company.add('vouchers', { payee_pan: 'AAAPZ0000A' });
  // Last in this file, since a voucher's PAN now takes a minute to read.
  await server.sql(`create or replace function fleet_tidy(value text) returns text
    language plpgsql immutable as 'begin perform pg_sleep(60); return value; end'`);
  const sleepers = () => server.sql("select from pg_stat_activity where wait_event = 'PgSleep'");

  for (const path of [`/vouchers/${voucher.id}`, `/companies/${company.id}/vouchers`]) {
    const caller = new AbortController();
    const refused = assert.rejects(server.request(path, { token: office.token, signal: caller.signal }));
    await until(async () => (await sleepers()).length > 0);
    caller.abort();
    await refused;
    await until(async () => (await sleepers()).length === 0);
  }
  // A statement's own time limit would also have ended them.
  assert.equal((await postgres.readLog()).match(/canceling statement due to user request/g).length, 2);
});
