import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { seedCompany } from '../src/seed/books.js';
import { DEMO_COMPANIES } from '../src/seed/demo.js';
import { DECEMBER, pluck, TODAY, useOffice } from './books/office.js';

const office = useOffice();

const DATED = ['trips', 'fuel_entries', 'bills', 'invoices', 'vouchers', 'receipts'];

async function seed(options) {
  const books = { id: randomUUID(), profile: 0, trips: 900, today: TODAY, seed: 1, ...options };
  await office.server.db.write((trx) => seedCompany(trx, books));
  return books.id;
}

const count = async (id, source) =>
  (await office.server.sql(`select count(*) from ${source} and r.company_id = $1`, [id]))[0].count;

const IMPOSSIBLE = [
  'trips r where (net_wt <> gross_wt - tare_wt or freight <> round(net_wt * rate, 2) or advance > freight)',
  'trips r join trips twin using (truck_id, date) where twin.id <> r.id',
  'trips r join bills b on b.id = bill_id where (b.date < r.date or b.party_id <> r.party_id)',
  'trips r join vouchers v on v.id = voucher_id where (v.date < r.date or v.payee <> r.owner)',
  'trips r where (hire > freight or hire < advance or (hire > 0 and owner is null))',
  'bills r where (net <> gross - deductions or gross <> (select sum(amount) from bill_trips where bill_id = r.id))',
  'invoices r where (total <> taxable + cgst + sgst + igst or (igst > 0) = (cgst > 0) or due_date < date)',
  'invoices r where taxable <> (select sum(amount) from invoice_lines where invoice_id = r.id)',
  `invoices r where paid - (select coalesce(sum(amount), 0) from receipts where invoice_id = r.id)
    not between 0 and round(taxable * 0.02, 2)`,
  'receipts r join invoices i on i.id = invoice_id where (r.date < i.date or r.party_id <> i.party_id)',
  'receipts r where amount <= 0',
  'vouchers r where net <= 0',
];

for (const [profile, today] of [TODAY, '2028-03-01'].entries()) {
  test(`books up to ${today} have every kind of record, and nothing impossible`, async () => {
    const id = await seed({ profile, today });
    assert.equal(await count(id, 'trips r where true'), 900);
    for (const table of DATED) {
      assert.equal(await count(id, `${table} r where date > '${today}'`), 0, table);
      assert.ok(await count(id, `${table} r where date >= '${today.slice(0, 8)}01'`), table);
      assert.ok(await count(id, `${table} r where date < date '${today}' - 365`), table);
    }
    for (const source of IMPOSSIBLE) assert.equal(await count(id, source), 0, source);
  });
}

test('the demo shows every ageing bucket, money on account and a few wrong nets', async () => {
  const company = await office.joinCompany(await seed());
  const { totals, groups } = await company.report('outstanding', { page_size: 2000 });
  assert.ok(!Object.values(totals).includes('0.00'));
  assert.ok(groups.some((group) => group.totals.on_account !== '0.00'));
  assert.equal((await company.get('/vouchers')).totals.mismatch_count, 1);
  assert.deepEqual(pluck((await company.report('account')).groups, 'label').slice(0, 2), [
    'Owing',
    'In advance',
  ]);
});

test('the demo shows hire to pay, diesel not yet deducted, and a payee with TDS and no PAN', async () => {
  const company = await office.joinCompany(await seed(DEMO_COMPANIES[0]));
  const unpaid = await company.report('unpaid-trips');
  assert.ok(Number(unpaid.totals.to_pay) > 0 && unpaid.totals.trips_without_hire > 0);
  assert.ok(Number((await company.report('diesel-recovery')).totals.closing) > 0);

  const { items } = await company.get('/vouchers/summary', { by: 'payee', has: 'tds', ...DECEMBER });
  const withoutPan = items.filter(({ pan }) => pan === null);
  assert.ok(withoutPan.length === 1 && items.length > 1);
});

test("the demo's books check has a few findings for the financial year", async () => {
  const company = await office.joinCompany(await seed(DEMO_COMPANIES[0]));
  const { items } = await company.get('/checks', { from: '2026-04-01', to: '2027-03-31' });
  const failed = items.filter(({ count }) => count > 0);
  assert.deepEqual(pluck(failed, 'key'), ['does_not_add_up', 'repeated_voucher', 'paid_without_receipt']);
  assert.ok(failed.every(({ count }) => count <= 4));
});

test("renewing gives the same books again, and leaves other companies' alone", async () => {
  const other = await office.newCompany();
  await other.add('trips');
  const id = await seed({ trips: 60 });
  const company = await office.joinCompany(id);
  const before = await company.report('pending-challan');
  await seed({ id, trips: 60 });
  assert.deepEqual(await company.report('pending-challan'), before);

  await seed({ id, profile: 2, trips: 0 });
  for (const table of [...DATED, 'trucks', 'drivers', 'parties'])
    assert.equal(await count(id, `${table} r where true`), 0);
  assert.equal((await other.get('/dashboard')).trip_count, 1);
});
