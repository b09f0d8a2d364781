import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { answering, assertRefused, book, headersOf, lines, read, valuesOf } from './support/reading.js';

const trips = (headers, ...rows) =>
  lines(`Date,Truck,Party,${headers}`, ...rows.map((row) => `3/12/26,T1,Konkan,${row}`));
const forCompany = ({ answers }) => ({ source: null, layouts: answers.layouts });

describe('headers', () => {
  const WORDS = {
    trips: {
      date: 'LR Date|Trip Date|Indent Date|DATE (dd/mm/yyyy)|Dt.',
      truck: 'Vehicle No|Vehicle Number|Lorry No|Truck No|TruckNo|truck_no|Truck #|Veh. No.',
      party: 'Party Name|Customer|Customer Name|Consignor|Name of the Party',
      destination: 'To|Location|Destination Location',
      material: 'Material Name',
      gross_wt: 'gross_wt|Gross Weight|Loaded Weight',
      tare_wt: 'Tare Weight|Empty Weight',
      net_wt: 'Net Weight|Weight|Net Wt. in Kgs|Nett Wt (M.T.)',
      challan_no: 'Challan|LR No|GCN No|L. R. No.',
      slip_no: 'Ticket No',
      rate: 'Rate/MT|Rate (Rs. per ton)|Freight per MT',
      freight: 'Fare|Revenue|Freight (₹)|Freight Rs.',
      owner: 'owner|Truck Owner|Transporter Name',
      hire: 'hire|Lorry Hire',
    },
    fuel: { pump: 'Pump Name', litres: 'HSD|Qty|Diesel (Ltr)|Ltrs.' },
    vouchers: {
      voucher_no: 'Vch No',
      payee: 'Paid To',
      payee_pan: 'PAN|payee_pan',
      gross: 'Gross Amount',
      net: 'Net Paid',
      tds: 'TDS Amount|T.D.S.|TDS (194C)',
      diesel_deduction: 'Diesel',
      mode: 'Mode of Payment',
    },
    invoices: {
      date: 'Invoice Date',
      invoice_no: 'Invoice Number',
      taxable: 'Taxable Value',
      cgst: 'C G S T',
    },
  };
  const set = [
    'date=3/12/26',
    'truck=',
    'party=',
    'payee=',
    'invoice_no=',
    'amount=0',
    'net=0',
    'total=0',
    'mode=cash',
  ];

  for (const [kind, fields] of Object.entries(WORDS)) {
    test(`of ${kind} match whatever their case, spaces, punctuation and unit`, async () => {
      for (const [field, words] of Object.entries(fields)) {
        for (const header of words.split('|')) {
          const source = await read('Book.csv', lines(`Sr,${header}`), { as: kind, set });
          assert.deepEqual(headersOf(source), { [field]: header });
        }
      }
    });
  }

  test('match whole, and never take a percentage or litres for rupees', async () => {
    const file = lines(
      'Date,Paid To,Gross,TDS %,Diesel (Ltr),Net Paid Earlier,Mode',
      '3/12/26,Patil,1000,1,20,5,cash',
    );
    const source = await read('Vouchers.csv', file);
    assert.deepEqual(valuesOf(source, 'tds', 'diesel_deduction', 'net'), ['0.00 0.00 1000.00']);
    assert.deepEqual(
      source.sheets[0].summary.ignored.map(({ letter }) => letter),
      ['D', 'E', 'F'],
    );
  });

  test('that name an amount with its rate or in other money are a question', async () => {
    const file = lines('Date,Invoice No,Party,Taxable,IGST @ 5%,Paid', '3/12/26,I-1,Konkan,1000,50,');
    await assertRefused(read('Invoices.csv', file), /--map "IGST @ 5%=igst" or --map "IGST @ 5%=none"/);
    assert.deepEqual(valuesOf(await read('Invoices.csv', file, { ask: answering('igst') }), 'total'), [
      '1050.00',
    ]);
    await assertRefused(read('Trips.csv', trips('Freight (Lakhs)', '1.2')), /does not read as rupees/);
  });

  test('that are vague count only where no plainer one does', async () => {
    assert.equal(headersOf(await read('Trips.csv', trips('Amount', '7'))).freight, 'Amount');
    assert.equal(headersOf(await read('Trips.csv', trips('Amount,Freight', '7,8'))).freight, 'Freight');
    assert.equal(headersOf(await read('Trips.csv', trips('Freight,Net', '12000,11000'))).net_wt, undefined);
    assert.equal(headersOf(await read('Trips.csv', trips('Gross,Tare,Net', '34,10,24'))).net_wt, 'Net');
  });

  test('leave it to a question whether "Amount" is before or after TDS', async () => {
    const file = lines('Date,Paid To,Amount,TDS,Mode', '3/12/26,Patil,990,10,cash');
    await assertRefused(read('Vouchers.csv', file), /no column for gross or net/);
    assert.deepEqual(valuesOf(await read('Vouchers.csv', file, { ask: answering('C=net') }), 'gross'), [
      '1000.00',
    ]);
  });

  test('over two rows are read together, merged or not', async () => {
    const rows = [
      ['Invoice', '', 'Party', 'Taxable', 'CGST', '', 'SGST', '', 'Paid'],
      ['No', 'Date', '', '(Rs)', 'Rate', 'Amount', 'Rate', 'Amount', ''],
      ['I-1', '3/12/26', 'Konkan', 1000, 2.5, 25, 2.5, 25, 0],
    ];
    const merged = book({ Sheet1: { rows, merges: ['A1:B1', 'C1:C2', 'E1:F1', 'G1:H1'] } });
    for (const source of [await read('Book.xlsx', merged), await read('Book.csv', lines(...rows))]) {
      assert.deepEqual(valuesOf(source, 'invoice_no', 'date', 'cgst', 'total'), [
        'I-1 2026-12-03 25.00 1050.00',
      ]);
    }
  });

  test('are told from a title block that uses the same words', async () => {
    const file =
      lines('Party:,Konkan,Vehicle No:,T1', 'From,01/12/2026,To,31/12/2026') + trips('Freight', '7');
    assert.deepEqual(valuesOf(await read('Book.csv', file), 'row', 'freight'), ['4 7.00']);
  });

  test('must be there, and above the records', async () => {
    const record = '2/12/26,T1,Konkan,5';
    await assertRefused(read('Trips.csv', lines(record, record)), /Trips.csv has no row of headers/);
    await assertRefused(
      read('Trips.csv', lines(record) + trips('Freight', '7')),
      /record in row 1, above its header/,
    );
  });
});

describe('--map', () => {
  const rivals = trips('Freight,Fare', '7000,70', '8000,80');

  test('is asked for when two columns claim a field, showing their first values', async () => {
    await assertRefused(read('Trips.csv', rivals), /--map "Freight=freight" or --map "Fare=freight"/);
    const ask = answering('E');
    assert.deepEqual(valuesOf(await read('Trips.csv', rivals, { ask }), 'freight'), ['70.00', '80.00']);
    assert.deepEqual(ask.asked[0].choices, [
      { value: 'D', label: '"Freight" (column D)', hint: '7000 | 8000' },
      { value: 'E', label: '"Fare" (column E)', hint: '70 | 80' },
    ]);
    await assertRefused(
      read('Trips.csv', trips('Freight,Freight', '1,2')),
      /--map "D=freight" or --map "E=freight"/,
    );
  });

  test('takes the exact header, then one spelt alike, then a letter', async () => {
    const file = trips('Frt.,Frt,D,Freight', '1,2,3,4');
    for (const [header, freight] of [
      ['Frt', '2.00'],
      ['Frt.', '1.00'],
      ['d', '3.00'],
      ['e', '2.00'],
    ]) {
      assert.deepEqual(valuesOf(await read('Trips.csv', file, { map: [`${header}=freight`] }), 'freight'), [
        freight,
      ]);
    }
  });

  test('is remembered for the same headers in any order, until it is overruled', async () => {
    const remembered = forCompany(await read('Trips.csv', rivals, { map: ['Fare=freight'] }));
    const next = trips('FARE,Freight', '90,9000');
    assert.deepEqual(valuesOf(await read('January.csv', next, { remembered }), 'freight'), ['90.00']);
    const overruled = await read('January.csv', next, { remembered, map: ['Freight=freight'] });
    assert.deepEqual(
      valuesOf(await read('May.csv', next, { remembered: forCompany(overruled) }), 'freight'),
      ['9000.00'],
    );
  });

  test('outlasts a column being added to its sheet', async () => {
    const { answers: remembered } = await read('Trips.csv', trips('Frt', '7'), { map: ['Frt=freight'] });
    assert.deepEqual(
      valuesOf(await read('Trips.csv', trips('Remarks,Frt', 'late,8'), { remembered }), 'freight'),
      ['8.00'],
    );
  });

  test('reads headers in any language', async () => {
    const file = lines('Date:,December,Party:,all', 'दिनांक,गाड़ी,पार्टी,भाड़ा', '3/12/26,T1,कोंकण,७००');
    const first = await read('बही.csv', file, {
      map: ['दिनांक=date', 'गाड़ी=truck', 'पार्टी=party', 'भाड़ा=freight'],
    });
    const again = await read('नई.csv', file, { remembered: forCompany(first) });
    assert.deepEqual(valuesOf(again, 'party', 'freight'), ['कोंकण 700.00']);
  });
});

describe('--set', () => {
  const fuel = lines('Date,Truck,Pump,Amount', '3/12/26,T1,Highway,10', '4/12/26,T1,,20');

  test('fills a missing column and blank cells, for that source only', async () => {
    const first = await read('Diesel.csv', fuel, { set: ['mode=credit', 'Pump=Depot'] });
    const again = await read('Diesel.csv', fuel, { remembered: first.answers });
    assert.deepEqual(valuesOf(again, 'pump', 'mode'), ['Highway credit', 'Depot credit']);
    await assertRefused(
      read('Copy.csv', fuel, { remembered: forCompany(first) }),
      /--set mode=cash, --set mode=credit/,
    );
  });

  test('overrules the answer to a question', async () => {
    const { answers: remembered } = await read('Diesel.csv', fuel, { ask: answering('credit') });
    assert.deepEqual(valuesOf(await read('Diesel.csv', fuel, { remembered }), 'mode'), ['credit', 'credit']);
    assert.deepEqual(valuesOf(await read('Diesel.csv', fuel, { remembered, set: ['mode=cash'] }), 'mode'), [
      'cash',
      'cash',
    ]);
  });
});

test('options that are mistyped are refused, and those that nothing takes are handed back', async () => {
  const file = trips('Freight,Fare', '1,2');
  await assertRefused(read('Trips.csv', file, { map: ['Fare'] }), /must be written HEADER=FIELD/);
  await assertRefused(read('Trips.csv', file, { map: ['Fare=fright'] }), /"Fare=fright" names no field/);
  await assertRefused(read('Trips.csv', file, { map: ['D=freight', 'E=freight'] }), /two columns/);
  await assertRefused(read('Trips.csv', file, { set: ['rate=high'] }), /a value that rate cannot have/);
  const source = await read('Trips.csv', file, {
    map: ['Fare=none', 'Toll=advance'],
    set: ['mode=cash'],
    sheet: ['May'],
  });
  assert.deepEqual(source.unusedOptions, ['--sheet "May"', '--map "Toll=advance"', '--set "mode=cash"']);
});

describe('a sheet that has lost a column', () => {
  const imported = async () => (await read('Book.csv', trips('Freight,Total,Driver', '7000,7350,'))).answers;
  const retyped = trips('Frt Amt,Total,Driver', '7000,7350,');

  test('is refused, and no other column slips into its place', async () => {
    await assertRefused(
      read('Book.csv', retyped, { remembered: await imported() }),
      /Book.csv has lost the column "Freight".*--map "HEADER=freight" or --replace/,
    );
  });

  test('is read after --map, an answer or --replace', async () => {
    const remembered = await imported();
    const freightWith = async (settings) =>
      valuesOf(await read('Book.csv', retyped, { remembered, ...settings }), 'freight');
    assert.deepEqual(await freightWith({ map: ['Frt Amt=freight'] }), ['7000.00']);
    assert.deepEqual(await freightWith({ ask: answering('D') }), ['7000.00']);
    assert.deepEqual(await freightWith({ replace: true }), ['7350.00']);
  });

  test('is read if the column was empty', async () => {
    const source = await read('Book.csv', trips('Freight', '7000'), { remembered: await imported() });
    assert.deepEqual(valuesOf(source, 'freight'), ['7000.00']);
  });
});

describe('weights', () => {
  const weightsOf = async (file, settings) =>
    valuesOf(await read('Trips.csv', file, settings), 'gross_wt', 'net_wt');

  test('are in the unit of their header or cell, else of the middle load', async () => {
    assert.deepEqual(await weightsOf(trips('Weight (Kg)', '50')), ['0.000 0.050']);
    assert.deepEqual(await weightsOf(trips('Weight in Qtls', '245.5')), ['0.000 24.550']);
    assert.deepEqual(await weightsOf(trips('Weight', '60')), ['0.000 60.000']);
    assert.deepEqual(await weightsOf(trips('Weight', '0', '0', '1000')), [
      '0.000 0.000',
      '0.000 0.000',
      '0.000 1.000',
    ]);
    assert.deepEqual(await weightsOf(trips('Weight', '9000', '40', '24000.5')), [
      '0.000 9.000',
      '0.000 0.040',
      '0.000 24.001',
    ]);
    assert.deepEqual(await weightsOf(trips('Weight', '24 M.T.', '500kg')), ['0.000 24.000', '0.000 0.500']);
    assert.deepEqual(await weightsOf(trips('Gross Wt,Tare Wt', '70,20')), ['70.000 50.000']);
  });

  test('from a weighbridge may be kilograms beside a net in tonnes', async () => {
    for (const headers of [
      'Gross Wt,Tare Wt,Net Wt',
      'Gross Wt,Tare Wt,Net Wt (MT)',
      'Gross (Kg),Tare (Kg),Net',
    ]) {
      assert.deepEqual(await weightsOf(trips(headers, '34000,10000,24')), ['34.000 24.000']);
    }
  });

  test('between 60 and 1,000 are a question, whose answer is remembered', async () => {
    await assertRefused(
      read('Trips.csv', trips('Weight', '60.5')),
      /--weights kg, --weights quintal or --weights t/,
    );
    const remembered = forCompany(
      await read('Trips.csv', trips('Weight', '999'), { ask: answering('quintal') }),
    );
    assert.deepEqual(await weightsOf(trips('Weight', '55'), { remembered }), ['0.000 5.500']);
  });

  test('follow --weights against their header only where they bear it out', async () => {
    assert.deepEqual(await weightsOf(trips('Weight (MT)', '24000'), { weights: 'kg' }), ['0.000 24.000']);
    assert.deepEqual(await weightsOf(trips('Weight (MT)', '24'), { weights: 'kg' }), ['0.000 24.000']);
  });

  test('have rates per tonne, unless the header says otherwise or they are quintals', async () => {
    const rateOf = async (file, settings) =>
      valuesOf(await read('Trips.csv', file, settings), 'rate', 'freight');
    assert.deepEqual(await rateOf(trips('Weight (Kg),Rate', '24000,500')), ['500.0000 12000.00']);
    assert.deepEqual(await rateOf(trips('Weight (Kg),Rate/Kg', '24000,0.48525')), ['485.2500 11646.00']);
    assert.deepEqual(await rateOf(trips('Weight,Rate per Km', '24,45')), ['0.0000 0.00']);
    const quintals = trips('Weight (Qtl),Rate', '240,50');
    await assertRefused(read('Trips.csv', quintals), /--rate-per quintal/);
    assert.deepEqual(await rateOf(quintals, { ratePer: 'quintal' }), ['500.0000 12000.00']);
  });
});
