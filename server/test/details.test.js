import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pluck, useOffice } from './books/office.js';

const office = useOffice();

async function mismatchesOf(table, fields) {
  const company = await office.newCompany();
  const { mismatches } = await company.detail(table, await company.add(table, fields));
  return pluck(mismatches, 'field', 'recorded', 'expected', 'difference');
}

test('freight rounds half up from the recorded net weight', async () => {
  const trip = { gross_wt: '30.005', tare_wt: 10, net_wt: '20.005', rate: 485, freight: '9702.43' };
  assert.deepEqual(await mismatchesOf('trips', trip), []);
  assert.deepEqual(await mismatchesOf('trips', { ...trip, freight: '9702.42' }), [
    ['freight', '9702.42', '9702.43', '-0.01'],
  ]);
  assert.deepEqual(await mismatchesOf('trips', { ...trip, tare_wt: 11 }), [
    ['net_wt', '20.005', '19.005', '1.000'],
  ]);
});

test("a bill's net and an invoice's total and taxes are checked", async () => {
  assert.deepEqual(await mismatchesOf('bills', { gross: 900, deductions: 50, net: 850 }), []);
  assert.deepEqual(await mismatchesOf('bills', { gross: 900, deductions: 50, net: 900 }), [
    ['net', '900.00', '850.00', '50.00'],
  ]);
  assert.deepEqual(await mismatchesOf('invoices', { taxable: 100, igst: 18, total: 118 }), []);
  assert.deepEqual(await mismatchesOf('invoices', { taxable: 100, cgst: 9, sgst: 9, total: 118 }), []);
  assert.deepEqual(await mismatchesOf('invoices', { taxable: 100, sgst: 9, igst: 18, total: 118 }), [
    ['total', '118.00', '127.00', '-9.00'],
    ['igst', '18.00', '0.00', '18.00'],
  ]);
});

test('a trip leads to its bill and its voucher', async () => {
  const company = await office.newCompany();
  const bill = await company.add('bills', { bill_no: 'B-7' });
  const voucher = await company.add('vouchers', { voucher_no: 'PV-9' });
  const driver = await company.add('drivers', { name: 'Driver 07' });
  const trips = await company.addAll('trips', [
    { bill_id: bill.id, voucher_id: voucher.id, driver_id: driver.id },
    {},
  ]);
  const details = await Promise.all(trips.map((trip) => company.detail('trips', trip)));
  assert.deepEqual(pluck(details, 'driver_name', 'bill', 'voucher'), [
    ['Driver 07', { id: bill.id, bill_no: 'B-7' }, { id: voucher.id, voucher_no: 'PV-9' }],
    [null, null, null],
  ]);
});

test("a bill lists its trips at the bill's figures, and never another company's trip", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const bill = await company.add('bills');
  const trip = await company.add('trips', { net_wt: 20, rate: 500, bill_id: bill.id });
  await company.addAll('bill_trips', [
    { bill_id: bill.id, trip_id: trip.id, quantity: '19.5', rate: 510, amount: 9945 },
    { bill_id: bill.id, trip_id: (await other.add('trips')).id, quantity: 1, amount: 1 },
  ]);
  const { trips, trip_totals } = await company.detail('bills', bill);
  assert.deepEqual(pluck(trips, 'id', 'quantity', 'rate', 'amount'), [
    [trip.id, '19.500', '510.0000', '9945.00'],
  ]);
  assert.deepEqual(trip_totals, { count: 1, quantity: '19.500', amount: '9945.00' });
});

test('invoice lines keep the order that they were inserted in, even after an edit', async () => {
  const company = await office.newCompany();
  const invoice = await company.add('invoices');
  const names = ['Toll', 'Freight', 'Unloading'];
  await company.addAll(
    'invoice_lines',
    names.map((description) => ({ invoice_id: invoice.id, description })),
  );
  await office.server.sql("update invoice_lines set hsn = '9967' where description = 'Toll'");
  const { lines } = await company.detail('invoices', invoice);
  assert.deepEqual(pluck(lines, 'description', 'hsn'), [
    ['Toll', '9967'],
    ['Freight', null],
    ['Unloading', null],
  ]);
});
