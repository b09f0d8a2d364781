import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { entryNumbers } from '../../src/import/store/entryNumbers.js';
import { counted, useImporter } from './support/importer.js';
import { challans, csv, sheet, workbook } from './support/sources.js';

const newCompany = useImporter();

describe('a row that is edited', () => {
  const EDITS = [
    ['trips', { challan_no: '1' }, { freight: 5, party: 'Other', destination: 'Wai', net_wt: 2 }, 'keeps'],
    ['trips', { slip_no: '1' }, { freight: 5 }, 'keeps'],
    ['trips', { challan_no: 'LR-0012' }, { challan_no: 'lr 12', truck: 'mh-12-ab-1234' }, 'keeps'],
    [
      'trips',
      { challan_no: '1007', slip_no: '120000' },
      { challan_no: '1007.0', slip_no: '1,20,000.00' },
      'keeps',
    ],
    ['trips', { challan_no: '1007' }, { challan_no: '1,007' }, 'keeps'],
    ['trips', { challan_no: '12.1' }, { challan_no: '12' }, 'loses'],
    ['trips', { challan_no: '1/23' }, { challan_no: '12/3' }, 'loses'],
    ['trips', { challan_no: '100' }, { challan_no: '10' }, 'loses'],
    ['trips', { challan_no: '1' }, { date: '2026-12-11' }, 'loses'],
    ['trips', { challan_no: '1' }, { slip_no: '2' }, 'loses'],
    ['trips', { challan_no: '1' }, { truck: 'KA 22 C 4410' }, 'loses'],
    ['trips', { challan_no: '1' }, { material: 'Sand' }, 'loses'],
    ['trips', {}, { freight: 5 }, 'loses'],
    ['bills', { bill_no: '1' }, { gross: 5 }, 'keeps'],
    ['bills', { bill_no: '1' }, { party: 'Other' }, 'loses'],
    ['invoices', { invoice_no: '1' }, { total: 5, paid: 5 }, 'keeps'],
    ['invoices', { invoice_no: '1' }, { date: '2026-12-11' }, 'loses'],
    ['vouchers', { voucher_no: '1' }, { net: 5, payee: 'PATIL  transport' }, 'keeps'],
    ['vouchers', { voucher_no: '1' }, { payee: 'Other' }, 'loses'],
    ['vouchers', {}, { net: 5 }, 'loses'],
    ['fuel', {}, { amount: 5 }, 'loses'],
    ['receipts', { invoice_no: '1' }, { amount: 5 }, 'loses'],
  ];
  for (const [kind, row, edit, outcome] of EDITS) {
    test(`${kind}: ${JSON.stringify(row)} given ${JSON.stringify(edit)} ${outcome} its id`, async () => {
      const company = await newCompany();
      const table = kind === 'fuel' ? 'fuel_entries' : kind;
      await company.put(csv('a.csv', kind, [row]));
      const [before] = await company.values(table, 'id');

      const { counts } = await company.put(csv('a.csv', kind, [{ ...row, ...edit }]));
      const expected = outcome === 'keeps' ? { changed: 1 } : { added: 1, removed: 1 };
      assert.deepEqual(counts, { [kind]: counted(expected) });
      const hasSameId = (await company.values(table, 'id')).map((id) => id === before);
      assert.deepEqual(hasSameId, [outcome === 'keeps']);
    });
  }
});

describe('rows known the same way in one sheet', () => {
  test('are all kept', async () => {
    const company = await newCompany();
    const trips = [100, 200, 200].map((freight) => ({ challan_no: '1', freight }));
    await company.put(
      workbook('a.xlsx', sheet('trips', trips), sheet('fuel', [{ amount: 9 }, { amount: 9 }])),
    );
    assert.deepEqual(await company.values('trips', 'freight'), ['100.00', '200.00', '200.00']);
    assert.deepEqual(await company.values('fuel_entries', 'amount'), ['9.00', '9.00']);
  });

  test('are refused if they are invoices that repeat the total', async () => {
    const company = await newCompany();
    const invoice = { invoice_no: 'INV-1', total: 11800 };
    await assert.rejects(
      company.put([csv('a.csv', 'trips', [{}]), csv('b.csv', 'invoices', [invoice, invoice])]),
      {
        source: 'b.csv',
        message:
          /^b\.csv repeats invoices.*row 3 \(10 Dec 2026, INV-1, Konkan Cement, ₹11,800\) repeats row 2/,
      },
    );
    assert.deepEqual(await company.sources('name'), []);

    await company.put(
      csv('b.csv', 'invoices', [invoice, { ...invoice, total: 5 }, { ...invoice, cancelled: true }]),
    );
    assert.deepEqual(await company.values('invoices', 'total'), ['11800.00', '5.00']);
  });
});

test('an unchanged file of every kind writes nothing', async () => {
  const company = await newCompany();
  const sheets = [
    sheet('trips', [{ driver: 'Driver 01', bill_no: 'B', voucher_no: 'V', hire: 5 }, { bill_no: 'Made up' }]),
    sheet('fuel', [{ litres: '1.005', amount: '-0.01' }]),
    sheet('vouchers', [{ voucher_no: 'V', payee: 'श्री "गणेश" \\ {a,b}', payee_pan: 'AAAPZ0000A' }]),
    sheet('bills', [{ bill_no: 'B', gross: '99999999999999.99' }]),
    sheet('invoices', [{ invoice_no: 'I', paid: null }]),
    sheet('invoice-lines', [{ invoice_no: 'I' }, { invoice_no: 'I' }, { invoice_no: 'I', hsn: '9965' }]),
    sheet('receipts', [{ invoice_no: 'I', amount: 4 }]),
  ];
  await company.put(workbook('a.xlsx', ...sheets));
  const before = await company.everything();
  assert.deepEqual(
    Object.keys(before).filter((table) => before[table].length === 0),
    [],
  );

  await company.put(workbook('a.xlsx', ...sheets));
  assert.deepEqual(await company.everything(), before);
  await company.remove('a.xlsx');
  assert.deepEqual(Object.values(await company.everything()).flat(), []);
});

test('a file of several batches is compared whole', async () => {
  const company = await newCompany();
  const trips = challans(1, 4000);
  await company.put(csv('a.csv', 'trips', trips));
  const { counts } = await company.put(csv('b.csv', 'trips', [{ ...trips[3999], freight: 1 }]), {
    keep: true,
  });
  assert.deepEqual(counts, { trips: counted({ changed: 1 }) });
  assert.deepEqual(await company.sources('records'), [4000, 1]);
});

test('two companies can import the same file', async () => {
  const [first, second] = [await newCompany(), await newCompany()];
  const register = csv('a.csv', 'trips', challans(1, 2));
  await first.put(register);
  await second.put(register);
  await first.remove('a.csv');
  assert.deepEqual(await second.values('trips', 'challan_no'), ['1', '2']);
});

describe('the order of a day', () => {
  const register = (name, numbers) =>
    csv(
      name,
      'trips',
      [...numbers].map((challan_no) => ({ challan_no })),
    );
  const orderIn = async (company) => (await company.values('trips', 'challan_no')).join('');

  test("is the sheet's, and a row typed anywhere is the only one written", async () => {
    const company = await newCompany();
    await company.put(register('a.csv', '397'));
    for (const numbers of ['3197', '53197', '531972', '538972']) {
      assert.deepEqual(await company.writtenBy(() => company.put(register('a.csv', numbers))), { trips: 1 });
      assert.equal(await orderIn(company), numbers);
    }
  });

  test('follows a sheet that is sorted, which changes no record', async () => {
    const company = await newCompany();
    await company.put(register('a.csv', '397'));
    const { counts } = await company.put(register('a.csv', '973'));
    assert.deepEqual(counts, { trips: counted({ unchanged: 3 }) });
    assert.equal(await orderIn(company), '973');
  });

  test('keeps that of every file that holds part of the day', async () => {
    const company = await newCompany();
    const files = [
      register('a.csv', '5'),
      register('b.csv', '2'),
      register('c.csv', '345'),
      register('d.csv', '123'),
    ];
    await company.put(files, { keep: true });
    assert.equal(await orderIn(company), '12345');
  });

  test('does not change when one of two files is saved again', async () => {
    const company = await newCompany();
    await company.put([register('a.csv', '12'), register('b.csv', '34')]);
    assert.deepEqual(await company.writtenBy(() => company.put(register('a.csv', '12'))), {});
  });

  test('has rising numbers, however crowded the present ones are', () => {
    const present = fc.array(fc.option(fc.integer({ min: -6, max: 6 }), { nil: undefined, freq: 2 }));
    const rises = (current) => {
      const numbers = entryNumbers(current);
      assert.equal(numbers.length, current.length);
      assert.ok(
        numbers.every((number, i) => Number.isInteger(number) && (i === 0 || number > numbers[i - 1])),
      );
    };
    fc.assert(fc.property(present, rises), { seed: 1, numRuns: 500 });
  });
});
