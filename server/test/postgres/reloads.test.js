import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { sql } from 'kysely';
import { retryWhileLocked } from '../../src/db/snapshot.js';
import { useOffice } from '../books/office.js';
import { connectDesktop, runSql } from '../support/database.js';
import { startPostgres } from '../support/postgres.js';
import { until } from '../support/waiting.js';

let postgres;
const office = useOffice(async () => {
  postgres = await startPostgres({ settings: { fsync: 'off' } });
  return { databaseUrl: postgres.url, deadlineMs: 120_000 };
});
after(() => postgres.stop());

const addVouchers = (company, net) => `
  insert into vouchers (company_id, voucher_no, date, payee, gross, tds, diesel_deduction, net, mode)
  select '${company.id}', 'PV', '2027-01-05', 'Om Sai', ${net}, 0, 0, ${net}, 'bank' from generate_series(1, 10)`;
const addCompany = (company) =>
  `insert into companies (id, name, address, phone, email) values ('${company.id}', 'Reloaded', '', '', '')`;
const voucherTotal = async (company) => (await company.get('/dashboard')).voucher_total;

async function companyWithVouchers() {
  const company = await office.newCompany();
  await office.server.sql(addVouchers(company, 100));
  return company;
}

function untilSomeoneWaitsFor(mode) {
  const waiting = 'select from pg_locks where not granted and mode = $1';
  return until(async () => (await office.server.sql(waiting, [mode])).length > 0);
}

const RELOADS = {
  'truncates and fills a table': (company) => `truncate vouchers cascade; ${addVouchers(company, 200)}`,
  'truncates a list of tables': (company) =>
    `truncate bill_trips, trips, vouchers; ${addVouchers(company, 200)}`,
  'truncates the companies': (company) =>
    `truncate companies cascade; ${addCompany(company)}; ${addVouchers(company, 200)}`,
  'rewrites a table': () =>
    'alter table vouchers add extra float default random(); update vouchers set net = 200',
};

for (const [name, reload] of Object.entries(RELOADS)) {
  it(`gives the new figures to a request that arrives while a desktop ${name}`, async (t) => {
    const company = await companyWithVouchers();
    const desktop = await connectDesktop(t, postgres.url);
    await desktop.query(`begin; ${reload(company)}`);
    const total = voucherTotal(company);
    const exported = company.csv('/vouchers');
    await untilSomeoneWaitsFor('AccessShareLock');
    await desktop.query('commit');
    assert.deepEqual([await total, (await exported).length], ['2000.00', 10]);
  });
}

it('gives only the figures before or after, while a desktop reloads again and again', async (t) => {
  const company = await companyWithVouchers();
  const desktop = await connectDesktop(t, postgres.url);
  const totals = [];
  const isDone = () => totals.length >= 100 && new Set(totals).size > 1;
  async function reload() {
    for (let net = 200; !isDone(); net = 300 - net) {
      await desktop.query(`begin; truncate vouchers cascade; ${addVouchers(company, net)}; commit`);
    }
  }
  async function ask() {
    while (!isDone()) totals.push((await company.ask('/dashboard')).body.voucher_total);
  }
  await Promise.all([reload(), ask(), ask(), ask()]);
  assert.deepEqual(new Set(totals), new Set(['1000.00', '2000.00']));
});

it('gives way to a desktop that takes its tables in another order', async (t) => {
  const company = await companyWithVouchers();
  const desktop = await connectDesktop(t, postgres.url);
  await desktop.query('begin; lock table vouchers');
  const total = voucherTotal(company);
  await untilSomeoneWaitsFor('AccessShareLock');
  // After its first second, a read that went on waiting would no longer be the one that PostgreSQL fails.
  await desktop.query('select pg_sleep(1.2)');
  await desktop.query(
    `truncate companies cascade; ${addCompany(company)}; ${addVouchers(company, 200)}; commit`,
  );
  assert.equal(await total, '2000.00');
});

it('reads again when a table is reloaded in the middle of a read that could not lock them all', async (t) => {
  const company = await companyWithVouchers();
  const maintenance = await connectDesktop(t, postgres.url);
  await maintenance.query('begin; lock table fuel_entries');

  for (const refusesIfEmpty of [false, true]) {
    let hasReloaded = false;
    async function work(trx) {
      if (!hasReloaded) await runSql(postgres.url, `truncate vouchers cascade; ${addVouchers(company, 200)}`);
      hasReloaded = true;
      const { rows } = await sql`select sum(net) from vouchers`.execute(trx);
      if (refusesIfEmpty && rows[0].sum === null) throw new Error('There is no such record.');
      return rows[0].sum;
    }
    assert.equal(await retryWhileLocked(t.signal, () => office.server.db.read(work)), '2000.00');
  }
});

it('keeps the members of a company that is deleted and inserted again', async () => {
  const company = await office.newCompany();
  for (const removal of [`delete from companies where id = '${company.id}'`, 'truncate companies cascade']) {
    await runSql(postgres.url, removal);
    for (const path of ['', '/dashboard']) assert.equal((await company.ask(path)).body.code, 'not_a_member');
    await runSql(postgres.url, addCompany(company));
    assert.equal((await company.get('')).name, 'Reloaded');
  }
});
