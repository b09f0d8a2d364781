import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { answering, assertRefused, book, formatted, lines, read, valuesOf } from './support/reading.js';

function receipts(field, cells, options, bookOptions) {
  const usual = { date: '2026-12-03', party: 'Konkan Cement', amount: 100, mode: 'cash', invoice_no: 'I-1' };
  const rows = cells.map((cell) => Object.values({ ...usual, [field]: cell }));
  return read('Books.xlsx', book({ Receipts: [Object.keys(usual), ...rows] }, bookOptions), options);
}

async function assertReads(field, pairs) {
  const source = await receipts(
    field,
    pairs.map(([cell]) => cell),
  );
  assert.deepEqual(
    valuesOf(source, field),
    pairs.map(([, value]) => value),
  );
}

async function assertEachRefused(field, cells, reason) {
  for (const cell of cells) await assertRefused(receipts(field, [cell]), reason);
}

describe('numbers', () => {
  test('are read as offices type them', async () => {
    await assertReads('amount', [
      ['1,20,000.5', '120000.50'],
      ['1,200,000', '1200000.00'],
      ['12\u00a0000', '12000.00'],
      [' ₹ 1,500 ', '1500.00'],
      ['Rs. 9,000/-', '9000.00'],
      ['Rs.500', '500.00'],
      ['500 INR', '500.00'],
      ['(1,250.00)', '-1250.00'],
      ['₹ (75)', '-75.00'],
      ['-₹75', '-75.00'],
      ['(-)75', '-75.00'],
      ['\u221275', '-75.00'],
      ['१२,५००', '12500.00'],
      ['௧௨.௫', '12.50'],
      ["'450", '450.00'],
      ['.5', '0.50'],
      ['4.000E+03', '4000.00'],
      ['-1.8E-12', '0.00'],
      [' ₹ -   ', '0.00'],
    ]);
  });

  test('round half up in decimal', async () => {
    await assertReads('amount', [
      [20.005 * 485, '9702.43'],
      [1.005, '1.01'],
      ['2.675', '2.68'],
      ['-2.675', '-2.68'],
      [-0.004, '0.00'],
      ['99999999999999.994', '99999999999999.99'],
    ]);
  });

  test('that could be misread are refused', async () => {
    const texts = [
      '12,5',
      '1.234,56',
      '0,500',
      '1,2345',
      '12 34',
      '500-',
      '$5',
      '5%',
      '1.5 lakh',
      '24 MT',
      '0x10',
      '=A1',
      true,
    ];
    await assertEachRefused('amount', texts, /cell C2: ".+" is not a number$/);
    await assertEachRefused('amount', ['1.23E+05'], /"1.23E\+05" has lost digits/);
    await assertEachRefused('amount', [formatted(46359, 'd-mmm')], /"3-Dec" is a date, not a number/);
    await assertEachRefused('amount', [formatted(0.01, '0%')], /"1%" is a percentage/);
    await assertEachRefused('amount', [1e14, '99999999999999.995', -1e300], /is too large/);
  });

  test('that a formula makes too large are refused by row', async () => {
    const file = lines('Date,Truck,Party,Weight (MT),Rate', '3/12/26,T1,Konkan,1000000,1000000000');
    await assertRefused(read('Trips.csv', file), /row 2: its freight of 1000000000000000 is too large/);
  });

  test('drop a Dr or Cr that the whole column has, and are refused where it would be a sign', async () => {
    await assertReads('amount', [
      ['5,000.00 Cr', '5000.00'],
      [formatted(700, '""0.00" Cr"'), '700.00'],
      [formatted(-800, '0.00 "Dr";0.00 "Cr"'), '800.00'],
    ]);
    await assertRefused(
      receipts('amount', ['5 Cr', '6 Cr', formatted(7, '0.00" Dr"')]),
      /C4: "7 Dr" is marked unlike/,
    );
    await assertRefused(receipts('amount', [5, '6 Cr']), /C3: "6 Cr" is marked unlike/);
  });

  test('give a GST rate as a percentage however it is written', async () => {
    const rows = [18, '18%', formatted(0.18, '0%')].map((rate) => ['I-1', 'Freight', 100, rate]);
    const file = book({ Sheet1: [['Invoice No', 'Description', 'Amount', 'GST %'], ...rows] });
    assert.deepEqual(valuesOf(await read('Lines.xlsx', file), 'gst_rate'), ['18.0000', '18.0000', '18.0000']);
  });
});

describe('dates', () => {
  test('are read day first in every usual form, without their time', async () => {
    const forms = [
      ...['03/12/2026', '3-12-26', '03.12.2026', '3 / 12 / 2026', '०३/१२/२०२६', '03122026', '20261203'],
      ...['3-Dec-26', '3rd December, 2026', 'Thursday, December 3, 2026', '03DEC2026', '2026/12/03'],
      ...['03/12/2026 11:45 PM', '2026-12-03T23:30:00.000Z', '2026-12-03 00:10:00+05:30', '46359'],
      ...[46359, formatted(46359.99, 'dd/mm/yyyy hh:mm'), formatted(46358.9999999999, 'mm/dd/yy')],
    ];
    await assertReads(
      'date',
      forms.map((cell) => [cell, '2026-12-03']),
    );
  });

  test('count from 1904 in a workbook that does', async () => {
    const source = await receipts('date', [formatted(44897, 'dd-mm-yyyy'), 44897], {}, { date1904: true });
    assert.deepEqual(valuesOf(source, 'date'), ['2026-12-03', '2026-12-03']);
  });

  test('that are none are refused', async () => {
    await assertEachRefused(
      'date',
      ['31/02/2026', '29/02/2027', '3/12', 'Dec-26', 'soon', '3/12/202', 12000, '-'],
      /A2: ".+" is not a date/,
    );
    await assertEachRefused('date', ['31/12/1989', '1/1/75', formatted(500, 'dd-mm-yyyy')], /is before 1990/);
    await assertEachRefused('date', [null], /A2: the date is missing/);
  });

  test('are month first when they can only be, and then for the same headers', async () => {
    const proved = await receipts('date', ['12/03/2026', '12/18/2026']);
    assert.deepEqual(valuesOf(proved, 'date'), ['2026-12-03', '2026-12-18']);
    assert.equal(proved.sheets[0].summary.dates, 'mdy');

    const remembered = { source: null, layouts: proved.answers.layouts };
    assert.deepEqual(valuesOf(await receipts('date', ['01/05/2027'], { remembered }), 'date'), [
      '2027-01-05',
    ]);
    assert.deepEqual(valuesOf(await receipts('date', ['01/05/2027'], { remembered, dates: 'dmy' }), 'date'), [
      '2027-05-01',
    ]);
  });

  test('in both orders are refused', async () => {
    await assertRefused(
      receipts('date', ['18/12/2026', '12/19/2026']),
      /A3: "12\/19\/2026" is not a date with the day first/,
    );
  });

  test('are not all turned round by one slip', async () => {
    const { answers: remembered } = await receipts('date', ['18/11/2026']);
    const slipped = ['03/12/2026', '04/12/2026', '12/13/2026'];
    await assertRefused(
      receipts('date', slipped, { remembered }),
      /"12\/13\/2026" in cell A4.*--dates dmy or --dates mdy/,
    );
    const source = await receipts('date', slipped, { remembered, ask: answering('mdy') });
    assert.deepEqual(valuesOf(source, 'date'), ['2026-03-12', '2026-04-12', '2026-12-13']);
  });

  test('that Excel has half swapped are refused, but a true mix of dates and text is not', async () => {
    const twelfthOfMarch = formatted(46093, 'mm/dd/yyyy');
    await assertRefused(
      receipts('date', [twelfthOfMarch, '18/12/2026']),
      /swapped: cell A2 holds 2026-03-12/,
    );
    await assertReads('date', [
      [formatted(46359, 'dd/mm/yyyy'), '2026-12-03'],
      ['18/12/2026', '2026-12-18'],
    ]);
  });
});

test('text stays as it was typed or shown', async () => {
  await assertReads('invoice_no', [
    [' 0012 ', '0012'],
    ['="0012"', '0012'],
    [formatted(12, '0000'), '0012'],
    [formatted(12, '"INV-"0'), 'INV-12'],
    [formatted(1234, '#,##0.00'), '1234'],
    [271000123456789, '271000123456789'],
    ['12-3', '12-3'],
    ['पावती १२', 'पावती १२'],
    ['A\u0000B', 'AB'],
    ...['-', '.', 'NULL', 'NA', 'n/a', 'Nil', '\u200b', 0].map((blank) => [blank, '']),
  ]);
});

test('modes are read from the words for them', async () => {
  const banked = ['NEFT', 'rtgs', 'I.M.P.S.', 'UPI', 'Cheque No. 004512', 'Bank'];
  await assertReads('mode', [['By Cash', 'cash'], ...banked.map((word) => [word, 'bank'])]);
  await assertEachRefused(
    'mode',
    ['credit', 'cash + NEFT', 'later'],
    /D2: ".+" is not a mode: write cash or bank/,
  );
  await assertEachRefused('mode', [null], /D2: the mode is missing/);

  const fuel = lines(
    'Date,Truck,Amount,Mode',
    '3/12/26,T1,1,UPI',
    '3/12/26,T1,1,Credit',
    '3/12/26,T1,1,CASH',
  );
  assert.deepEqual(valuesOf(await read('Fuel.csv', fuel), 'mode'), ['credit', 'credit', 'cash']);
});

describe('cells that cannot be read', () => {
  test('include errors, in any column', async () => {
    await assertEachRefused('party', [{ t: 'e', v: 0x2a }, '#N/A'], /B2: "#N\/A" is an error/);
    await assertEachRefused('date', [{ t: 'e', v: 0x17 }, '########'], /A2: "#.+" is an error/);
  });

  test('are listed up to twenty, with file, sheet, cell and value', async () => {
    const { message } = await receipts('amount', Array(23).fill('12,5')).catch((error) => error);
    const listed = message.split('\n');
    assert.equal(listed.length, 21);
    assert.equal(listed[0], 'Books.xlsx has 23 cells that cannot be read. The first 20:');
    assert.equal(listed[20], '  sheet "Receipts", cell C21: "12,5" is not a number');
  });

  test('do not count in an ignored column', async () => {
    const file = lines('Date,Truck,Party,Remarks,Freight', '3/12/26,T1,Konkan,#N/A,lots');
    assert.deepEqual(valuesOf(await read('Trips.csv', file, { map: ['Freight=none'] }), 'freight'), ['0.00']);
  });
});
