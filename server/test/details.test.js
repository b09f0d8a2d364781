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

test('a trip with no weighing or with a fixed freight is not flagged', async () => {
  assert.deepEqual(await mismatchesOf('trips', { net_wt: 10, rate: 500, freight: 5000 }), []);
  assert.deepEqual(await mismatchesOf('trips', { freight: 9000 }), []);
  assert.deepEqual(await mismatchesOf('trips', { net_wt: 10, freight: 9000 }), []);
  assert.deepEqual(await mismatchesOf('trips', { rate: 9000, freight: 9000 }), []);
  assert.deepEqual(await mismatchesOf('trips', { gross_wt: 30, net_wt: 20 }), [
    ['net_wt', '20.000', '30.000', '-10.000'],
  ]);
});

test('a whole rupee under ₹1 from its formula is rounded off, except on a voucher', async () => {
  for (const freight of [9702, 9703]) {
    assert.deepEqual(await mismatchesOf('trips', { net_wt: '20.005', rate: 485, freight }), []);
  }
  assert.deepEqual(await mismatchesOf('trips', { net_wt: 10, rate: 500, freight: 5001 }), [
    ['freight', '5001.00', '5000.00', '1.00'],
  ]);
  assert.deepEqual(await mismatchesOf('bills', { gross: '900.99', deductions: 50, net: 850 }), []);
  assert.deepEqual(await mismatchesOf('vouchers', { gross: 1000, tds: '10.40', net: 990 }), [
    ['net', '990.00', '989.60', '0.40'],
  ]);
});

test("an invoice's round-off is its total less the formula, and zero where the total is wrong", async () => {
  const company = await office.newCompany();
  const expected = [
    ['10500', '-0.42', []],
    ['10501', '0.58', []],
    ['10500.42', '0.00', []],
    ['10500.40', '0.00', ['total']],
    ['10499', '0.00', ['total']],
  ];
  for (const [total, roundOff, flagged] of expected) {
    const invoice = await company.add('invoices', { taxable: '10000.40', igst: '500.02', total });
    const { round_off, mismatches } = await company.detail('invoices', invoice);
    assert.deepEqual([round_off, pluck(mismatches, 'field')], [roundOff, flagged], total);
  }
});

test("a bill's gross is checked against its trips, and an invoice's taxable value against its lines", async () => {
  const company = await office.newCompany();
  const expected = [
    [30000, [10000, 13000], [['30000.00', '23000.00', '7000.00']]],
    [23000, [10000, 13000], []],
    [23000, [10000, '13000.43'], []],
    [23000, [0, 0], []],
    [23000, [], []],
  ];
  for (const [recorded, amounts, flagged] of expected) {
    const bill = await company.add('bills', { gross: recorded, net: recorded });
    const invoice = await company.add('invoices', { taxable: recorded, total: recorded });
    for (const amount of amounts) {
      const trip = await company.add('trips', { bill_id: bill.id });
      await company.add('bill_trips', { bill_id: bill.id, trip_id: trip.id, amount });
      await company.add('invoice_lines', { invoice_id: invoice.id, amount });
    }
    for (const [table, record, field] of [
      ['bills', bill, 'gross'],
      ['invoices', invoice, 'taxable'],
    ]) {
      const { mismatches } = await company.detail(table, record);
      assert.deepEqual(
        pluck(mismatches, 'field', 'recorded', 'expected', 'difference'),
        flagged.map((figures) => [field, ...figures]),
      );
    }
  }
});

test('a trip shows its owner and hire, and a voucher its PAN and the hire of its trips', async () => {
  const company = await office.newCompany();
  const [voucher, plain] = await company.addAll('vouchers', [
    { payee_pan: 'AAAPZ0000A' },
    { payee_pan: ' ' },
  ]);
  const trips = await company.addAll('trips', [
    { voucher_id: voucher.id, owner: 'Patil Transport', hire: '10000.50' },
    { voucher_id: voucher.id, owner: ' ', hire: 0 },
    { voucher_id: plain.id },
  ]);
  const shown = [
    ['Patil Transport', '10000.50'],
    [null, null],
    [null, null],
  ];
  const details = await Promise.all(trips.map((trip) => company.detail('trips', trip)));
  assert.deepEqual(pluck(details, 'owner', 'hire'), shown);
  const { key } = await company.get('/payees/Patil Transport');
  assert.deepEqual(pluck(details.slice(0, 2), 'owner_key'), [key, null]);

  const paid = await company.detail('vouchers', voucher);
  assert.deepEqual(
    [paid.payee_pan, pluck(paid.trips, 'hire'), paid.trip_totals.hire],
    ['AAAPZ0000A', ['10000.50', null], '10000.50'],
  );
  const unhired = await company.detail('vouchers', plain);
  assert.deepEqual([unhired.payee_pan, unhired.trip_totals.hire], [null, null]);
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
  const paying = await company.detail('vouchers', voucher);
  assert.deepEqual(pluck(details, 'payee', 'payee_key'), [
    [paying.payee, paying.payee_key],
    [null, null],
  ]);
});

test("a bill lists its trips at the bill's figures, and never another company's trip", async () => {
  const [company, other] = [await office.newCompany(), await office.newCompany()];
  const bill = await company.add('bills', { gross: 9945, net: 9945 });
  const trip = await company.add('trips', { net_wt: 20, rate: 500, bill_id: bill.id });
  await company.addAll('bill_trips', [
    { bill_id: bill.id, trip_id: trip.id, quantity: '19.5', rate: 510, amount: 9945 },
    { bill_id: bill.id, trip_id: (await other.add('trips')).id, quantity: 1, amount: 1 },
  ]);
  const { trips, trip_totals, mismatches } = await company.detail('bills', bill);
  assert.deepEqual(mismatches, []);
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
