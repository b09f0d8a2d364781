import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pluck, useOffice } from './books/office.js';

const office = useOffice();

test('a CSV has a byte-order mark, one header, every row and no totals', async () => {
  const company = await office.newCompany();
  await company.addAll(
    'vouchers',
    Array.from({ length: 2100 }, (_, i) => ({ voucher_no: `PV-${i}`, gross: i, net: i })),
  );
  const { headers, body } = await company.ask('/vouchers', { format: 'csv', page: 3, page_size: 5 });
  assert.match(headers['content-disposition'], /Test-Roadlines-Vouchers-2027-01-01-to-2027-01-31-/);
  const lines = body.split('\r\n');
  assert.deepEqual(lines.slice(0, 2), [
    '\ufeffDate,Voucher,Payee,Trucks,Mode,Gross,TDS,Diesel,Net,Check',
    '2027-01-06,PV-2099,Some Owner,,Bank,2099.00,0.00,0.00,2099.00,',
  ]);
  assert.deepEqual(lines.slice(2100), ['2027-01-06,PV-0,Some Owner,,Bank,0.00,0.00,0.00,0.00,', '']);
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
    '\ufeffTruck,Trips,Net weight,Freight\r\n',
  );
});
