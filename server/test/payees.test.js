import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECEMBER, pluck, useOffice } from './books/office.js';

const office = useOffice();

const PAYEE = 'M/s Patil Transport';

async function companyWithPayee() {
  const company = await office.newCompany();
  const party = await company.add('parties', { name: 'Konkan Steel' });
  const [later, earlier, others] = await company.addAll('vouchers', [
    {
      payee: PAYEE,
      voucher_no: 'PV-212',
      date: '2026-12-30',
      gross: 20000,
      tds: 200,
      diesel_deduction: 5000,
      net: 14800,
    },
    { payee: PAYEE, voucher_no: 'PV-208', date: '2026-12-24', gross: 3000, net: 3030 },
    { payee: 'Khan Roadways', date: '2026-12-01', gross: 777, diesel_deduction: 77 },
    { payee: PAYEE, date: '2025-01-01', payee_pan: 'AAAPZ0000A' },
  ]);
  const trip = { party_id: party.id, rate: 654, freight: 98765 };
  await company.addAll('trips', [
    { ...trip, date: '2026-10-01', voucher_id: others.id },
    { ...trip, date: '2026-11-15', voucher_id: later.id, hire: 20000, owner: 'Khan Roadways' },
    { ...trip, date: '2026-12-20', hire: 10000, advance: 2000 },
  ]);
  await company.addAll('fuel_entries', [
    { date: '2026-10-02', amount: 77 },
    { date: '2026-11-15', amount: 1400 },
    { date: '2026-12-20', amount: 7200 },
  ]);
  return { company, path: `/payees/${earlier.payee_key}` };
}

test("a payee's page has their vouchers, unpaid trips and diesel, by key or by name", async () => {
  const { company, path } = await companyWithPayee();
  const page = await company.get(path, DECEMBER);
  assert.deepEqual([page.name, page.pan, page.pan_missing], [PAYEE, 'AAAPZ0000A', false]);
  assert.deepEqual([page.totals.net, pluck(page.items, 'voucher_no')], ['17830.00', ['PV-212', 'PV-208']]);
  assert.deepEqual([page.unpaid.to_pay, page.unpaid.paid_unlinked], ['8000.00', '3000.00']);
  assert.deepEqual(page.diesel, {
    opening: '1400.00',
    given: '7200.00',
    deducted: '5000.00',
    closing: '3600.00',
  });
  assert.deepEqual(
    await company.get(`/payees/${encodeURIComponent('m/s  patil transport')}`, DECEMBER),
    page,
  );

  const pages = await company.pages(path, { ...DECEMBER, page_size: 1 });
  assert.deepEqual(
    pages.flatMap(({ items }) => items),
    page.items,
  );
});

test('what was paid against no trip has the range of its vouchers', async () => {
  const { company, path } = await companyWithPayee();
  await company.add('vouchers', { payee: PAYEE, date: '2027-01-02', gross: 500 });
  const page = await company.get(path, DECEMBER);
  assert.equal(page.unpaid.paid_unlinked, '3500.00');
  assert.deepEqual(page.unlinked_range, { from: '2026-12-24', to: '2027-01-02' });
  const opened = await company.get('/vouchers', { ...page.unlinked_range, payee: page.key, has: 'no_trip' });
  assert.equal(opened.totals.gross, '3500.00');
  assert.equal((await company.get('/payees/Khan Roadways', DECEMBER)).unlinked_range, null);
});

test("a statement has every record behind the page's figures, oldest first", async () => {
  const { company, path } = await companyWithPayee();
  const [page, statement] = [
    await company.get(path, DECEMBER),
    await company.get(`${path}/statement`, DECEMBER),
  ];
  for (const field of ['name', 'pan', 'from', 'to', 'totals', 'unpaid', 'diesel']) {
    assert.deepEqual(statement[field], page[field]);
  }
  assert.deepEqual(pluck(statement.vouchers, 'voucher_no', 'tds_percent', 'difference'), [
    ['PV-208', '0', '30.00'],
    ['PV-212', '1', '0.00'],
  ]);
  assert.deepEqual(
    statement.vouchers.map(({ trips }) => pluck(trips, 'hire')),
    [[], ['20000.00']],
  );
  assert.deepEqual(pluck(statement.diesel_entries, 'type', 'balance'), [
    ['fuel', '8600.00'],
    ['voucher', '3600.00'],
  ]);
  assert.deepEqual(pluck(statement.unpaid_trips, 'date', 'to_pay'), [['2026-12-20', '8000.00']]);
});

test('a statement holds no customer, rate or freight, and nothing of another payee', async () => {
  const { company, path } = await companyWithPayee();
  const statement = JSON.stringify(await company.get(`${path}/statement`, DECEMBER));
  assert.doesNotMatch(statement, /party|Konkan|rate|654\.|freight|98765\.|Khan|77\./);
});

test("an unknown payee, or another company's, has no name and no figures", async () => {
  const { path } = await companyWithPayee();
  const page = await (await office.newCompany()).get(path, DECEMBER);
  assert.deepEqual(
    [page.name, page.pan, page.items, page.unpaid.trips, page.unpaid.paid_unlinked, page.diesel.closing],
    [null, null, [], 0, '0.00', '0.00'],
  );
});

test('a statement is whole up to its limit, and refused beyond it', async () => {
  const company = await office.newCompany();
  const voucher = await company.add('vouchers');
  const path = `/payees/${voucher.payee_key}/statement`;
  await company.addAll('trips', Array(4999).fill({ voucher_id: voucher.id }));
  assert.equal((await company.get(path)).vouchers[0].trips.length, 4999);

  await company.add('trips', { voucher_id: voucher.id });
  const { status, body } = await company.ask(path);
  assert.deepEqual([status, body.code], [400, 'export_too_large']);
});
