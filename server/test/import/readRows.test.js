import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sampleText } from './support/files.js';
import { answering, assertRefused, book, formatted, lines, read, valuesOf } from './support/reading.js';

function passedOver(source) {
  return Object.fromEntries(source.sheets[0].summary.passedOver.map(({ reason, rows }) => [reason, rows]));
}

describe('rows that are no records', () => {
  test('are passed over and listed', async () => {
    const header = 'Sr,Date,Truck,Party,Material,Freight';
    const file = lines(
      ',,,SAHYADRI ROADLINES,,',
      header,
      ',1/12/26,,Opening Balance,,900',
      '1,3/12/26,T1,Total Logistics,Steel,100',
      ',3/12/26,T1,Total Logistics,Day Total,100',
      ',,,Total Logistics Total,,100',
      ',,,Page 1 of 2,,',
      ' , ,,,,',
      ',,,SAHYADRI ROADLINES,,',
      header,
      ',January,,,,',
      '2,4/1/27,,,,200',
      '3,5/1/27,,,,0',
      '4,0,0,#N/A,,0',
      'Grand Total:,,2 trips,,,300',
      ',,,,,300',
    );
    const source = await read('Trips.csv', file);
    assert.deepEqual(valuesOf(source, 'row', 'party', 'freight'), ['4 Total Logistics 100.00', '12  200.00']);
    assert.deepEqual(passedOver(source), {
      'above the header': [1],
      'a total or balance': [3, 5, 6, 15],
      'neither a date nor a name': [7, 11, 14, 16],
      empty: [8],
      'a repeated header or title': [9, 10],
      'nothing but a date': [13],
    });
  });

  test('do not include a record that lacks its date', async () => {
    const trip = (row) => lines('Date,Truck,Party,Freight', row);
    await assertRefused(read('Trips.csv', trip(',,Total Logistics,100')), /A2: the date is missing/);
    await assertRefused(read('Trips.csv', trip('3/12,,,100')), /A2: "3\/12" is not a date/);
    await assertRefused(read('Fuel.csv', lines('Date,Truck,Pump,Amount,Mode', ',T1,Total,100,cash')), /A2/);
    await assertRefused(
      read('Trips.csv', lines('Date,To,Freight', ',Pune,100'), { set: ['truck=T1', 'party=Konkan'] }),
      /A2/,
    );
  });

  test('are told from the records of a Tally ledger', async () => {
    const day = formatted(46359, 'd-mmm-yy');
    const rows = [
      ['Sahyadri Roadlines'],
      ['1-Dec-26 to 31-Dec-26'],
      ['Date', 'Particulars', null, 'Vch Type', 'Vch No.', 'Debit', 'Credit'],
      [null, null, null, null, null, 'Amount', 'Amount'],
      [day, 'To', 'Patil Transport', 'Payment', 212, formatted(14800, '""0.00" Dr"')],
      [day, null, '(cancelled)', 'Payment', 213],
      [null, 'By', 'Closing Balance', null, null, null, 14800],
    ];
    const source = await read('Tally.xlsx', book({ 'Payment Register': rows }), { set: ['mode=bank'] });
    assert.deepEqual(valuesOf(source, 'voucher_no', 'payee', 'net', 'cancelled'), [
      '212 Patil Transport 14800.00 false',
      '213 (cancelled) 0.00 true',
    ]);
  });
});

test('a cancelled row is handed over, whatever else it lacks, and is in no sum', async () => {
  const file = lines(
    'Date,Vch No,Paid To,Net,Mode,Status',
    '3/12/26,1,Patil,100,cash,Not cancelled',
    '4/12/26,2,Patil,xxx,,VOID',
    '5/12/26,3,Patil,300,cash,Canceled by party',
    ',4,Patil,400,cash,cancelled',
  );
  const source = await read('Vouchers.csv', file);
  assert.deepEqual(valuesOf(source, 'voucher_no', 'cancelled'), ['1 false', '2 true', '3 true']);
  assert.deepEqual(passedOver(source), { cancelled: [3, 4, 5] });
  assert.equal(source.sheets[0].summary.sums.net, '100.00');
});

test('a merged cell gives its date, text or rate to each row, and its amount or weight to the first', async () => {
  const rows = [
    ['Date', 'Truck', 'Party', 'Material', 'Weight', 'Rate', 'Freight'],
    ['3/12/26', 'T1', 'Konkan', 'Steel', 12, 500, 10000],
    [null, null, null, 'Pipes', 8, null, 777],
    ['4/12/26', 'T2', 'Shree', 'Sand', 10, 400],
    [null, null, null, 'Grit', null, 400],
    ['5/12/26', 'T3', 'Shree', 'Lime', 5, 100],
    [''],
  ];
  const merges = [
    'A2:A3',
    'B2:B3',
    'C2:C3',
    'F2:F3',
    'G2:G3',
    'A4:A5',
    'B4:B5',
    'C4:C5',
    'E4:E5',
    'A6:A7',
    'B6:B7',
  ];
  const source = await read('Book.xlsx', book({ Trips: { rows, merges } }));
  assert.deepEqual(valuesOf(source, 'date', 'truck', 'net_wt', 'rate', 'freight'), [
    '2026-12-03 T1 12.000 500.0000 10000.00',
    '2026-12-03 T1 8.000 500.0000 0.00',
    '2026-12-04 T2 10.000 400.0000 4000.00',
    '2026-12-04 T2 0.000 400.0000 0.00',
    '2026-12-05 T3 5.000 100.0000 500.00',
  ]);
});

test('a ditto mark repeats the record above', async () => {
  const file = lines('Date,Truck,Party', '3/12/26,T1,Konkan', '-do-,T2,""""', 'do,T3,Ditto');
  assert.deepEqual(
    valuesOf(await read('Trips.csv', file), 'date', 'party'),
    Array(3).fill('2026-12-03 Konkan'),
  );
});

describe('what is missing is worked out, and what is written is kept', () => {
  async function assertCompletes(kind, fields, cases) {
    const file = lines(
      `date,party,payee,${fields}`,
      ...Object.keys(cases).map((row) => `3/12/26,Konkan,Patil,${row}`),
    );
    const set = ['truck=T1', 'mode=cash', 'bill_no=1', 'invoice_no=1', 'paid=0'];
    const source = await read('Book.csv', file, { as: kind, set });
    const numbers = valuesOf(source, ...fields.split(',')).map((row) => row.split(' ').map(Number).join());
    assert.deepEqual(numbers, Object.values(cases));
  }

  test('for trips, with no rate invented', async () => {
    await assertCompletes('trips', 'gross_wt,tare_wt,net_wt,rate,freight', {
      '30.005,10,,485,': '30.005,10,20.005,485,9702.43',
      ',10,24,,12000': '34,10,24,0,12000',
      '34,NA,24,500,nil': '34,10,24,500,0',
      '34,10,20,500,1': '34,10,20,500,1',
      '-,,24,,': '0,0,24,0,0',
      '34,,,500,': '34,0,0,500,0',
      ',,,500,12000': '0,0,24,500,12000',
      ',,,9000,9000': '0,0,0,9000,9000',
      ',,,12,6000': '0,0,0,12,6000',
    });
  });

  test('for vouchers', async () => {
    await assertCompletes('vouchers', 'gross,tds,diesel_deduction,net', {
      '20000,200,5000,': '20000,200,5000,14800',
      ',200,,14800': '15000,200,0,14800',
      '20000,200,,14800': '20000,200,5000,14800',
      '20000,,,14800': '20000,0,0,14800',
      '20000,200,-,14800': '20000,200,0,14800',
      '3000,30,,3000': '3000,30,0,3000',
    });
  });

  test('for bills', async () => {
    await assertCompletes('bills', 'gross,deductions,net', {
      '1000,50,': '1000,50,950',
      ',50,950': '1000,50,950',
      '1000,,950': '1000,50,950',
      '1000,10,950': '1000,10,950',
    });
  });

  test('for invoices', async () => {
    await assertCompletes('invoices', 'taxable,cgst,sgst,igst,total', {
      '1000,25,25,,': '1000,25,25,0,1050',
      ',,,50,1050': '1000,0,0,50,1050',
      '1000,25,,,1050': '1000,25,25,0,1050',
      '1000,0,0,,1050': '1000,0,0,50,1050',
      '1000,,,,1050': '1000,0,0,0,1050',
      '999.6,0,0,,1000': '999.6,0,0,0,1000',
    });
  });

  test('but an owner and a hire stay null', async () => {
    const file = lines('Date,Truck,Party,Owner,Hire', '3/12/26,T1,Konkan,-,', '3/12/26,T1,Konkan,Patil,nil');
    assert.deepEqual(valuesOf(await read('Trips.csv', file), 'owner', 'hire'), ['null null', 'Patil 0.00']);
  });
});

describe('invoices', () => {
  function invoices(headers, rows, settings) {
    const file = lines(
      `Date,Invoice No,Party,Total,${headers}`,
      ...rows.map((row) => `3/12/26,I-1,Konkan,70000,${row}`),
    );
    return read('Invoices.csv', file, settings);
  }
  const paidOf = async (...args) => valuesOf(await invoices(...args), 'paid');

  test('are paid as their column says, else as their balance does', async () => {
    assert.deepEqual(await paidOf('Paid', ['20000', '']), ['20000.00', '0.00']);
    assert.deepEqual(await paidOf('Balance', ['Nil', '50000 Dr', '500 Cr']), [
      '70000.00',
      '20000.00',
      '70500.00',
    ]);
    assert.deepEqual(await paidOf('Paid,Balance', ['1,5', ',Nil', ',']), ['1.00', '70000.00', '0.00']);
  });

  test('that do not say what was paid are a question', async () => {
    await assertRefused(invoices('Remarks', ['']), /no column for paid or balance.*--set paid=receipts/);
    await assertRefused(invoices('Balance', ['0', '']), /blank balance in cell E3/);
    assert.deepEqual(await paidOf('Balance', ['0', ''], { set: ['paid=receipts'] }), ['70000.00', 'null']);
    assert.deepEqual(await paidOf('Balance', ['0', ''], { ask: answering('nothing') }), ['70000.00', '0.00']);
    assert.deepEqual(await paidOf('Balance', ['10', ''], { ask: answering('all') }), [
      '69990.00',
      '70000.00',
    ]);
  });

  test('are billed unless they say otherwise, and leave a blank due date to the party', async () => {
    const source = await invoices('Status,Due Date,Paid', [
      'Non-Billed,2/1/27',
      'unbilled,',
      'Not billed,-',
      'Sent,',
      ',',
    ]);
    assert.deepEqual(valuesOf(source, 'status', 'due_date'), [
      'non_billed 2027-01-02',
      'non_billed null',
      'non_billed null',
      'billed null',
      'billed null',
    ]);
  });
});

describe('the summary', () => {
  test('has the figures to hold against the sheet', async () => {
    const source = await read('Trip register.csv', await sampleText('Trip register.csv'));
    const { columns, passedOver: skipped, ...summary } = source.sheets[0].summary;
    assert.deepEqual(columns[6], { field: 'net_wt', header: 'Net Weight (Kgs)', letter: 'H', unit: 'kg' });
    assert.deepEqual(
      skipped.flatMap(({ rows }) => rows),
      [1, 2, 3, 7, 11, 12],
    );
    assert.deepEqual(summary, {
      count: 5,
      ignored: [{ header: 'Sr.', letter: 'A' }],
      set: [],
      dates: 'dmy',
      repeated: { count: 0, rows: [] },
      workedOut: [{ field: 'freight', count: 1 }],
      firstDate: '2026-12-03',
      lastDate: '2026-12-28',
      sums: { net_wt: '66.005', freight: '37382.43', hire: '28000.00' },
    });
  });

  test('points out rows that repeat another, which are kept', async () => {
    const file = lines(
      'Date,Truck,Party,Freight',
      '3/12/26,T1,Konkan,100',
      '3/12/26,T1,Konkan,101',
      '03-12-2026,T1,Konkan,100.00',
    );
    const { summary } = (await read('Trips.csv', file)).sheets[0];
    assert.deepEqual(summary.repeated, { count: 1, rows: [{ row: 4, sameAs: 2 }] });
    assert.equal(summary.sums.freight, '301.00');
  });
});
