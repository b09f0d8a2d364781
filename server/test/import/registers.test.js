import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DECEMBER, pluck, rowsOf } from '../books/office.js';
import { importFile, sampleText, workbookBytes } from './support/files.js';
import { counted, useImporter } from './support/importer.js';

// The sample registers, from the file to the figures that the app is given.

const newCompany = useImporter();

const TRIPS = 'Trip register.csv';
const register = await sampleText(TRIPS);

async function companyWith(...names) {
  const company = await newCompany();
  for (const name of names) await importFile(company, name, await sampleText(name));
  return company;
}

const freightOf = async (company) => (await company.get('/dashboard', DECEMBER)).trip_income;

test('the trip register gives its trips, their trucks and parties, and a bill', async () => {
  const company = await companyWith(TRIPS);
  const dashboard = await company.get('/dashboard', DECEMBER);
  assert.deepEqual([dashboard.trip_count, dashboard.trip_income, dashboard.trucks_used], [5, '37382.43', 2]);
  assert.equal((await company.report('loading-slip', DECEMBER)).totals.net_wt, '66.005');
  assert.deepEqual(await company.values('parties', 'name'), ['Konkan Cement', 'Shree Logistics']);
  assert.deepEqual(await company.values('trips', 'challan_no'), ['0012', '0013', '0014', '0014', '']);
  assert.deepEqual(await company.values('bills', 'bill_no', 'net'), [['B-7', '23000.00']]);
  assert.equal((await company.report('pending-challan')).totals.trips, 3);

  for (const table of ['trips', 'bills']) {
    for (const record of await company.records(table)) {
      assert.deepEqual((await company.detail(table, record)).mismatches, []);
    }
  }
});

for (const names of [
  [TRIPS, 'Vouchers.csv'],
  ['Vouchers.csv', TRIPS],
]) {
  test(`the vouchers pay their trips, when ${names[0]} is imported first`, async () => {
    const company = await companyWith(...names);
    const { totals } = await company.get('/vouchers', DECEMBER);
    assert.deepEqual([totals.count, totals.net], [2, '17800.00']);

    const [first, second] = await company.records('vouchers');
    const { voucher_no, net, mode, trips } = await company.detail('vouchers', first);
    assert.deepEqual([voucher_no, net, mode], ['PV-212', '14800.00', 'bank']);
    assert.deepEqual(pluck(trips, 'challan_no'), ['0012', '0013']);

    const flagged = await company.detail('vouchers', second);
    assert.deepEqual([flagged.voucher_no, pluck(flagged.mismatches, 'difference')], ['PV-214', ['30.00']]);
  });
}

test("the diesel register needs a mode, which is remembered, and gives each owner's dues", async () => {
  const company = await companyWith(TRIPS, 'Vouchers.csv');
  const diesel = await sampleText('Diesel.csv');
  await assert.rejects(importFile(company, 'Diesel.csv', diesel), /--set "?mode=/);
  await importFile(company, 'Diesel.csv', diesel, { set: ['mode=credit'] });
  assert.deepEqual((await importFile(company, 'Diesel.csv', diesel)).counts, {
    fuel: counted({ unchanged: 2 }),
  });

  const { totals } = await company.report('diesel', DECEMBER);
  assert.deepEqual([totals.litres, totals.amount, totals.credit_amount], ['80.000', '7200.00', '7200.00']);
  const owners = rowsOf(await company.report('diesel-recovery', DECEMBER));
  assert.deepEqual(pluck(owners, 'label', 'closing'), [['Patil Transport', '2200.00']]);
  const { groups } = await company.report('unpaid-trips');
  assert.deepEqual(pluck(groups, 'label'), ['Om Sai Carriers']);
  assert.deepEqual([groups[0].totals.to_pay, groups[0].totals.paid_unlinked], ['8000.00', '3000.00']);
});

test('the register again, a copy of it, and the removal of the first all leave the same records', async () => {
  const company = await companyWith(TRIPS);
  const before = await company.everything();
  assert.equal(before.trips.length, 5);

  for (const name of [TRIPS, 'Trip register copy.csv']) {
    assert.deepEqual((await importFile(company, name, register)).counts.trips, counted({ unchanged: 5 }));
    assert.deepEqual(await company.everything(), before);
  }
  await company.remove(TRIPS);
  assert.deepEqual(await company.everything(), before);
});

test('a corrected truck number is a question while the old copy is a source', async () => {
  const company = await companyWith(TRIPS);
  await importFile(company, 'Trips backup.csv', register);
  const corrected = register.replace('0012,MH 12 AB 1234', '0012,MH 12 AB 1243');
  await assert.rejects(
    importFile(company, TRIPS, corrected),
    /Trip register\.csv.*Trips backup\.csv.*row 5 /,
  );
  assert.equal((await company.records('trips')).length, 5);

  await importFile(company, TRIPS, corrected, { replace: true });
  const { items } = await company.get('/trips', DECEMBER);
  assert.deepEqual([items.length, items.at(-1).reg_no], [5, 'MH 12 AB 1243']);
});

test('a retyped Freight header is refused', async () => {
  const company = await companyWith(TRIPS);
  await assert.rejects(importFile(company, TRIPS, register.replace('Freight', 'Frt Amt')), /Freight.*--map/);
  assert.equal(await freightOf(company), '37382.43');
});

test('an edited row and a deleted one are all that is written', async () => {
  const company = await companyWith(TRIPS);
  const edited = register.replace('Rs. 9,000/-', '9,500').replace(/.*Pipes.*\r?\n/, '');
  const written = await company.writtenBy(async () => {
    const { counts } = await importFile(company, TRIPS, edited);
    assert.deepEqual(counts.trips, counted({ changed: 1, removed: 1, unchanged: 3 }));
  });
  assert.deepEqual(written, { trips: 1 });
  assert.equal(await freightOf(company), '34000.00');
});

test('an invoice whose balance reads Nil is paid in full', async () => {
  const company = await newCompany();
  const text = 'Invoice Date,Invoice No,Party,Total,Balance\n01/12/2026,INV-1,Konkan Cement,"70,000",Nil\n';
  await importFile(company, 'Invoices.csv', text);
  assert.deepEqual(await company.values('invoices', 'total', 'paid'), [['70000.00', '70000.00']]);
  assert.deepEqual((await company.report('outstanding')).groups, []);
});

test('the register as a workbook with real dates gives the same records in any time zone', async (t) => {
  const cells = parse(register);
  // 1 December 2026 is day 46357 to a spreadsheet.
  for (const [row, day] of [
    [4, 3],
    [5, 5],
    [7, 18],
    [8, 18],
    [9, 28],
  ]) {
    cells[row][1] = { t: 'n', v: 46356 + day, z: 'dd/mm/yyyy' };
  }
  const company = await companyWith(TRIPS);
  const fromCsv = await company.everything();

  const environment = process.env;
  t.after(() => (process.env = environment));
  for (const TZ of ['America/Los_Angeles', 'Pacific/Auckland']) {
    process.env = { ...environment, TZ };
    await importFile(company, 'Trips.xlsx', workbookBytes({ Trips: cells }));
    assert.deepEqual(await company.everything(), fromCsv);
  }
});

test('a cell computed as 20.005 × 485 is 9,702.43', async () => {
  const company = await newCompany();
  const freight = { t: 'n', f: 'D2*E2', v: 20.005 * 485 };
  const cells = [
    ['Date', 'Truck No', 'Party', 'Net Weight', 'Rate', 'Freight'],
    ['01/12/2026', 'MH 12 AB 1234', 'Konkan Cement', 20.005, 485, freight],
  ];
  await importFile(company, 'Trips.xlsx', workbookBytes({ Trips: cells }));
  assert.equal(await freightOf(company), '9702.43');
});
