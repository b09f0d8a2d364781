import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pluck, useOffice } from '../books/office.js';
import { csvLines } from './files.js';

const office = useOffice();

test('a CSV has a byte-order mark, one header, every row and no totals', async () => {
  const company = await office.newCompany();
  await company.addAll(
    'vouchers',
    Array.from({ length: 2100 }, (_, i) => ({ voucher_no: `PV-${i}`, gross: i, net: i })),
  );
  const { body } = await company.ask('/vouchers', { format: 'csv', page: 3, page_size: 5 });
  const lines = body.split('\r\n');
  assert.deepEqual(lines.slice(0, 2), [
    '\ufeffDate,Voucher,Payee,Trucks,Mode,Gross,TDS,Diesel,Net,Check,PAN,TDS %',
    '2027-01-06,PV-2099,Some Owner,,Bank,2099.00,0.00,0.00,2099.00,,,0',
  ]);
  assert.deepEqual(lines.slice(2100), ['2027-01-06,PV-0,Some Owner,,Bank,0.00,0.00,0.00,0.00,,,', '']);
});

test('text that starts like a formula stays text, and amounts stay numbers', async () => {
  const company = await office.newCompany();
  const payees = ['=SUM(A1)', '+91 1', '-x', '@a', ' =1', '\t1'];
  await company.addAll(
    'vouchers',
    payees.map((payee, i) => ({ payee, net: i ? '-1000' : '123456.5' })),
  );
  assert.deepEqual(
    pluck((await company.csv('/vouchers')).reverse(), 'Payee', 'Net'),
    payees.map((payee, i) => [`'${payee}`, i ? '-1000.00' : '123456.50']),
  );
  const summary = await company.csv('/vouchers/summary', { by: 'payee', q: 'sum' });
  assert.deepEqual(pluck(summary, 'Payee'), ["'=SUM(A1)"]);
});

test("any other text comes back as it was written, in each row's group label", async () => {
  const company = await office.newCompany();
  const names = ['"Quoted", Ltd', 'A & B <Carriers>', 'Two\nlines', 'श्री गणेश ट्रान्सपोर्ट'];
  const parties = await company.addAll(
    'parties',
    names.map((name) => ({ name })),
  );
  await company.addAll(
    'trips',
    parties.map((party) => ({ party_id: party.id })),
  );
  assert.deepEqual(pluck(await company.csv('/reports/pending-challan'), 'Party'), names);
  assert.match(await company.get('/reports/pending-challan', { format: 'csv' }), /"Two\nlines"/);
});

test('an empty result is a header alone', async () => {
  const company = await office.newCompany();
  assert.equal(
    await company.get('/reports/transport-summary', { format: 'csv' }),
    '\ufeffTruck,Trips,Net weight,Freight,Fuel,Fuel %\r\n',
  );
});

test('a statement for a party that owes from before the range opens and closes with that', async () => {
  const company = await office.newCompany();
  const { party_id: drill } = await company.add('invoices', { date: '2026-11-20', total: 50000 });
  assert.deepEqual(await csvLines(company, '/reports/account', { drill }), [
    'Month,Date,Type,Invoice,Mode,Invoiced,Received,Balance',
    ',2027-01-01,Opening balance,,,,,50000.00',
    ',2027-01-31,Closing balance,,,,,50000.00',
  ]);
});

test('TDS by quarter for November and December is marked as a part of Q3', async () => {
  const company = await office.newCompany();
  await company.add('vouchers', { date: '2026-10-15', tds: 100 });
  await company.add('vouchers', { date: '2026-11-15', tds: 200 });
  async function quarterFrom(from) {
    const rows = await company.csv('/vouchers/summary', { by: 'quarter', from, to: '2026-12-31' });
    return pluck(rows, 'Quarter', 'TDS', 'From', 'To', 'Partial');
  }
  assert.deepEqual(await quarterFrom('2026-11-01'), [
    ['2026-27 Q3', '200.00', '2026-11-01', '2026-12-31', 'Yes'],
  ]);
  assert.deepEqual(await quarterFrom('2026-10-01'), [
    ['2026-27 Q3', '300.00', '2026-10-01', '2026-12-31', 'No'],
  ]);
});

test("a party's money on account is on its first row only, so the column can be summed", async () => {
  const company = await office.newCompany();
  const { id: party_id } = await company.add('parties', { name: 'Konkan Steel' });
  // More rows than are written at a time.
  await company.addAll('invoices', Array(1200).fill({ total: 100 }));
  await company.add('receipts', { amount: 700 });
  await company.addAll('invoices', Array(2).fill({ party_id, total: 50 }));
  await company.add('receipts', { party_id, amount: 30 });

  const onAccount = pluck(await company.csv('/reports/outstanding'), 'On account');
  assert.deepEqual(onAccount, ['700.00', ...Array(1199).fill(''), '30.00', '']);
});

test("a voucher has its own PAN or else its payee's, and its TDS as a percentage", async () => {
  const company = await office.newCompany();
  await company.addAll('vouchers', [
    { payee: 'Patil Transport', payee_pan: 'AAAPZ0000A', gross: 20000, tds: 200 },
    { payee: 'PATIL TRANSPORT', gross: 3000, tds: 70 },
    { payee: 'Om Sai Carriers', gross: 9500 },
    { payee: 'Patil Transport', payee_pan: 'BBBPZ1111B', date: '2027-02-01' },
  ]);
  assert.deepEqual(pluck(await company.csv('/vouchers'), 'PAN', 'TDS %'), [
    ['', '0'],
    ['BBBPZ1111B', '2.33'],
    ['AAAPZ0000A', '1'],
  ]);
});
