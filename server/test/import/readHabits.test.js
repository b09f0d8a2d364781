// Ways in which offices keep their registers that could give a wrong figure without any error.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { answering, book, lines, read, valuesOf } from './support/reading.js';

const firstRows = (source, field) => source.sheets.map(({ rows }) => rows[0][field]);

describe('a voucher with a deduction that the books have no place for', () => {
  const vouchers = (other, ...rows) =>
    read(
      'Vouchers.csv',
      lines(
        `Date,Paid To,Mode,Lorry Hire,${other},Diesel,TDS,Net Paid`,
        ...rows.map((row) => `3/1/27,Kale,Cash,${row}`),
      ),
    );

  for (const other of ['Advance', 'Less Adv.', 'Shortage', 'Other Deductions']) {
    test(`does not take its ${other} for TDS or diesel`, async () => {
      const source = await vouchers(
        other,
        '50000,10000,4500,,35500',
        '50000,10000,,500,39500',
        '50000,,4500,,45000',
      );
      assert.deepEqual(valuesOf(source, 'tds', 'diesel_deduction', 'net'), [
        '0.00 4500.00 35500.00',
        '500.00 0.00 39500.00',
        '500.00 4500.00 45000.00',
      ]);
    });
  }
});

describe('a main amount under an unknown header', () => {
  const trips = lines(
    'Sr No,Date,Truck,Party,Weight,Rate,Kiraya,Note',
    '1,3/1/27,T1,Konkan,20,500,12000,late',
  );

  test('is offered among the ignored amounts, and the answer is remembered', async () => {
    const ask = answering('G');
    const source = await read('Trips.csv', trips, { ask });
    assert.deepEqual(
      ask.asked[0].choices.map(({ value }) => value),
      ['none', 'G'],
    );
    assert.deepEqual(valuesOf(source, 'freight'), ['12000.00']);
    const again = await read('Trips.csv', trips, { remembered: source.answers, ask: answering() });
    assert.deepEqual(valuesOf(again, 'freight'), ['12000.00']);
  });

  test('is not offered again after a no, but is after nobody was there to answer', async () => {
    const declined = await read('Trips.csv', trips, { ask: answering('none') });
    await read('Trips.csv', trips, { remembered: declined.answers, ask: answering() });
    const unasked = await read('Trips.csv', trips);
    assert.deepEqual(valuesOf(unasked, 'freight'), ['10000.00']);
    const asked = await read('Trips.csv', trips, { remembered: unasked.answers, ask: answering('G') });
    assert.deepEqual(valuesOf(asked, 'freight'), ['12000.00']);
  });

  test("may be a voucher's net or an invoice's total", async () => {
    const vouchers = lines(
      'Date,Paid To,Mode,Freight,Advance,TDS,Balance',
      '3/1/27,Kale,Cash,50000,10000,500,39500',
    );
    assert.deepEqual(valuesOf(await read('Vouchers.csv', vouchers, { ask: answering('G') }), 'net'), [
      '39500.00',
    ]);
    const invoices = lines(
      'Date,Invoice No,Party,Taxable,GST,Receivable,Paid',
      '3/1/27,1,Konkan,1000,120,1120,0',
    );
    assert.deepEqual(valuesOf(await read('Invoices.csv', invoices, { ask: answering('F') }), 'total'), [
      '1120.00',
    ]);
  });

  test('needs no question for Bhada or Frt', async () => {
    for (const header of ['Bhada', 'Frt.', 'Basic Freight'])
      assert.deepEqual(valuesOf(await read('Trips.csv', trips.replace('Kiraya', header)), 'freight'), [
        '12000.00',
      ]);
  });
});

describe('a workbook of like sheets', () => {
  const diesel = [
    ['Date', 'Truck', 'Slip', 'Amount'],
    ['3/1/27', 'T1', 501, 900],
  ];
  const trips = [
    ['Date', 'Party', 'To', 'Freight'],
    ['3/1/27', 'Konkan', 'Pune', 900],
  ];
  const sheetsOf = (rows, ...names) => book(Object.fromEntries(names.map((name) => [name, rows])));

  test('asks once for all of its months, and for those still to come', async () => {
    const ask = answering('credit');
    const source = await read('Diesel.xlsx', sheetsOf(diesel, 'Nov 26', 'Dec-2026'), { ask });
    assert.deepEqual(
      ask.asked[0].choices.map(({ value }) => value),
      ['cash', 'credit', 'leave-out'],
    );
    const later = await read('Diesel.xlsx', sheetsOf(diesel, 'Nov 26', 'Dec-2026', 'January'), {
      remembered: source.answers,
    });
    assert.deepEqual(firstRows(later, 'mode'), ['credit', 'credit', 'credit']);
  });

  test('asks apart for sheets that differ in more than their month', async () => {
    const file = sheetsOf(diesel, 'Cash Nov', 'Khata Nov', 'Cash Dec', 'Pump 1', 'Pump 2');
    const source = await read('Diesel.xlsx', file, { ask: answering('cash', 'credit', 'cash', 'credit') });
    assert.deepEqual(firstRows(source, 'mode'), ['cash', 'credit', 'cash', 'cash', 'credit']);
  });

  test("can take each sheet's name for its truck, also when a sheet is renamed", async () => {
    const ask = answering('sheet-name', 'sheet-name');
    const source = await read('Trips.xlsx', sheetsOf(trips, 'MH12AB1234', 'MH14GD7702'), { ask });
    assert.deepEqual(firstRows(source, 'truck'), ['MH12AB1234', 'MH14GD7702']);
    const later = await read('Trips.xlsx', sheetsOf(trips, 'MH12AB1234', 'KA22C4410'), {
      remembered: source.answers,
    });
    assert.deepEqual(firstRows(later, 'truck'), ['MH12AB1234', 'KA22C4410']);
  });
});

describe("Tally's Day Book", () => {
  const header = 'Date,Particulars,Vch Type,Vch No.,Debit Amount,Credit Amount';
  const dayBook = lines(
    header,
    '3-Jan-27,Kale,Bank Payment,1,5000,',
    '3-Jan-27,Konkan,Receipt,1,,7000',
    '3-Jan-27,Konkan,Sales,1,9000,',
  );
  const readAs = (as, set, text = dayBook) => read('DayBook.csv', text, { as, set: [set] });

  test('gives only the rows of the kind that it is read as', async () => {
    const vouchers = await readAs('vouchers', 'mode=bank');
    assert.deepEqual(valuesOf(vouchers, 'net'), ['5000.00']);
    assert.deepEqual(vouchers.sheets[0].summary.passedOver, [
      { reason: 'another type of voucher', count: 2, rows: [3, 4] },
    ]);
    assert.deepEqual(valuesOf(await readAs('receipts', 'mode=bank'), 'amount'), ['7000.00']);
    assert.deepEqual(valuesOf(await readAs('invoices', 'paid=0'), 'total'), ['9000.00']);
  });

  test('is read whole where lorry hire is entered as journals', async () => {
    const journals = lines(header, '3-Jan-27,Kale,Journal,1,5000,');
    assert.deepEqual(valuesOf(await readAs('vouchers', 'mode=bank', journals), 'net'), ['5000.00']);
  });
});

test('a day marked Sunday or Holiday is no trip, but a party of such a name is', async () => {
  const rows = [
    '3/1/27,SUNDAY,,',
    '4/1/27,,Holiday,0',
    '5/1/27,No loading,,',
    '6/1/27,T1,Holiday,',
    '7/1/27,,Holiday,900',
  ];
  const source = await read('Trips.csv', lines('Date,Truck,Party,Freight', ...rows));
  assert.deepEqual(valuesOf(source, 'date'), ['2027-01-06', '2027-01-07']);
});

test('a rate written Fix or FTL is no rate', async () => {
  const file = lines(
    'Date,Truck,Party,Weight,Rate,Freight',
    '3/1/27,T1,Konkan,20,Fix,900',
    '3/1/27,T2,Konkan,20,FTL,800',
  );
  assert.deepEqual(valuesOf(await read('Trips.csv', file), 'rate', 'freight'), [
    '0.0000 900.00',
    '0.0000 800.00',
  ]);
});
