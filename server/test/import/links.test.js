import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { counted, useImporter } from './support/importer.js';
import { csv, sheet, workbook } from './support/sources.js';

const newCompany = useImporter();

/** For each record of `table`, the date of the record of `target` that its `column` refers to. */
async function linkedDates(company, table, column, target) {
  const dates = new Map(await company.values(target, 'id', 'date'));
  return (await company.values(table, column)).map((id) => dates.get(id) ?? null);
}

describe('trucks, parties and drivers', () => {
  test('are one however they are typed, spelt as most rows spell them', async () => {
    const company = await newCompany();
    const usual = { truck: 'MH 12 AB 1234', party: "D'Souza Works", driver: 'Driver 01' };
    const odd = { truck: 'mh-12/ab.१२३४', party: 'D’SOUZA  WORKS', driver: 'driver 01' };
    await company.put(csv('a.csv', 'trips', [odd, usual, usual, { ...usual, party: 'DSouza Works' }]));
    assert.deepEqual(await company.values('trucks', 'reg_no'), ['MH 12 AB 1234']);
    assert.deepEqual((await company.values('parties', 'name')).sort(), ["D'Souza Works", 'DSouza Works']);
    assert.deepEqual(await company.values('drivers', 'name'), ['Driver 01']);
  });

  test('are blank for a blank cell, but then there is no driver', async () => {
    const company = await newCompany();
    await company.put(csv('a.csv', 'trips', [{ truck: '', party: '', driver: '' }]));
    assert.deepEqual(await company.values('trucks', 'reg_no'), ['']);
    assert.deepEqual(await company.values('parties', 'name'), ['']);
    assert.deepEqual(await company.values('trips', 'driver_id'), [null]);
  });

  test('go when no file refers to them', async () => {
    const company = await newCompany();
    await company.put([
      csv('a.csv', 'trips', [{ truck: 'A', driver: 'D' }, { truck: 'B' }]),
      csv('b.csv', 'fuel', [{ truck: 'B' }]),
    ]);
    await company.remove('a.csv');
    assert.deepEqual(await company.values('trucks', 'reg_no'), ['B']);
    assert.deepEqual([await company.records('parties'), await company.records('drivers')], [[], []]);
  });
});

describe("a trip's bill and voucher", () => {
  for (const [kind, number, column] of [
    ['bills', 'bill_no', 'bill_id'],
    ['vouchers', 'voucher_no', 'voucher_id'],
  ]) {
    test(`are the ${kind} nearest in date and at most 90 days before, in either order of importing`, async () => {
      const dated = (...dates) => dates.map((date) => ({ date, [number]: 'N-7' }));
      const files = [
        csv('a.csv', 'trips', dated('2025-12-20', '2026-04-01', '2026-04-02', '2026-12-25', '2027-01-03')),
        csv('b.csv', kind, dated('2026-01-01', '2027-01-01', '2027-01-05')),
      ];
      for (const inOrder of [files, files.toReversed()]) {
        const company = await newCompany();
        for (const file of inOrder) await company.put(file);
        const expected = ['2026-01-01', '2026-01-01', '2027-01-01', '2027-01-01', '2027-01-05'];
        assert.deepEqual(await linkedDates(company, 'trips', column, kind), expected);
        assert.equal((await company.records(kind)).length, 3);
      }
    });
  }

  test('are found by another spelling of the number, unless one has the very same', async () => {
    const company = await newCompany();
    const vouchers = [
      { voucher_no: 'PV-07', date: '2026-12-11' },
      { voucher_no: 'PV-7', date: '2026-12-20' },
    ];
    const trips = ['pv 007', 'pv-7', 'PV-70'].map((voucher_no) => ({ voucher_no }));
    await company.put(workbook('a.xlsx', sheet('trips', trips), sheet('vouchers', vouchers)));
    assert.deepEqual(await linkedDates(company, 'trips', 'voucher_id', 'vouchers'), [
      '2026-12-11',
      '2026-12-20',
      null,
    ]);
  });

  test('stay unlinked and are listed if no file holds the voucher', async () => {
    const company = await newCompany();
    await company.add('vouchers', { voucher_no: 'PV-1', date: '2026-12-10' });
    await company.put(
      csv('b.csv', 'vouchers', [{ voucher_no: '' }, { voucher_no: 'PV-1', date: '2026-01-01' }]),
    );
    const trips = ['PV-1', 'pv-1', ''].map((voucher_no) => ({ voucher_no }));
    const { unlinked } = await company.put(csv('a.csv', 'trips', trips));
    assert.deepEqual(unlinked, [{ kind: 'trips', field: 'voucher_no', number: 'PV-1', rows: 2 }]);
    assert.deepEqual(await company.values('trips', 'voucher_id'), [null, null, null]);
  });

  test('put the trip on the bill, and follow its figures', async () => {
    const company = await newCompany();
    const trip = { challan_no: '1', bill_no: 'B', net_wt: '20.005', rate: 485, freight: '9702.43' };
    await company.put([csv('a.csv', 'trips', [trip]), csv('b.csv', 'bills', [{ bill_no: 'B', gross: 1 }])]);
    const onBill = () => company.values('bill_trips', 'quantity', 'rate', 'amount');
    assert.deepEqual(await onBill(), [['20.005', '485.0000', '9702.43']]);

    await company.put(csv('a.csv', 'trips', [{ ...trip, freight: 9700 }]));
    assert.deepEqual(await onBill(), [['20.005', '485.0000', '9700.00']]);
    await company.put(csv('a.csv', 'trips', [{ ...trip, bill_no: '' }]));
    assert.deepEqual([await onBill(), await company.values('trips', 'bill_id')], [[], [null]]);
    assert.deepEqual(await company.values('bills', 'gross'), ['1.00']);
  });
});

describe('a bill number that nothing holds', () => {
  const billed = (...trips) =>
    csv(
      'a.csv',
      'trips',
      trips.map((trip) => ({ bill_no: 'B-7', ...trip })),
    );

  test("makes a bill of each party's trips, with a rate only if they share it", async () => {
    const company = await newCompany();
    const { counts, unlinked } = await company.put(
      billed(
        { date: '2026-12-05', net_wt: '0.1', rate: 1, freight: '0.10' },
        { date: '2026-12-03', net_wt: '0.2', rate: 1, freight: '0.20' },
        { party: 'Other', net_wt: 2, rate: 5, freight: 10, bill_date: '2026-12-31' },
        { party: 'Other', net_wt: 1, rate: 6, freight: 6 },
      ),
    );
    assert.deepEqual(await company.values('bills', 'bill_no', 'date', 'quantity', 'rate', 'gross', 'net'), [
      ['B-7', '2026-12-05', '0.300', '1.0000', '0.30', '0.30'],
      ['B-7', '2026-12-31', '3.000', '0.0000', '16.00', '16.00'],
    ]);
    assert.deepEqual(await company.values('bill_trips', 'amount'), ['0.10', '0.20', '6.00', '10.00']);
    assert.deepEqual([counts.bills, unlinked], [counted({ added: 2 }), []]);
  });

  test('makes several where the trips are over 180 days apart', async () => {
    const company = await newCompany();
    await company.put(billed({ date: '2026-01-01' }, { date: '2026-06-30' }));
    assert.deepEqual(await company.values('bills', 'date'), ['2026-06-30']);
    await company.put(billed({ date: '2026-01-01' }, { date: '2026-07-01' }));
    assert.deepEqual(await company.values('bills', 'date'), ['2026-01-01', '2026-07-01']);

    const bill_date = '2026-07-05';
    await company.put(billed({ date: '2026-01-01', bill_date }, { date: '2026-07-01', bill_date }));
    assert.deepEqual(await company.values('bills', 'date'), [bill_date, bill_date]);
  });

  test("gives way to that party's bill in a file, and returns when the file goes", async () => {
    const company = await newCompany();
    await company.put(billed({ freight: 100 }));
    await company.put(
      csv('b.csv', 'bills', [{ bill_no: 'B-7', date: '2026-12-20', party: 'Other', net: 7 }]),
    );
    assert.deepEqual(await company.values('bills', 'net'), ['100.00', '7.00']);
    await company.put(csv('b.csv', 'bills', [{ bill_no: 'B-7', date: '2026-12-20', net: 98 }]));
    assert.deepEqual(await company.values('bills', 'net'), ['98.00']);
    await company.remove('b.csv');
    assert.deepEqual(await linkedDates(company, 'trips', 'bill_id', 'bills'), ['2026-12-10']);
  });

  test('makes none if it is 0, as an export writes for a trip that is not billed', async () => {
    const company = await newCompany();
    const { counts, unlinked } = await company.put(billed({ bill_no: '0', voucher_no: '000' }));
    assert.deepEqual([counts, unlinked], [{ trips: counted({ added: 1 }) }, []]);
  });

  test('is refused if its trips add up to more than a bill can hold', async () => {
    const company = await newCompany();
    const freight = '99999999999999';
    await assert.rejects(company.put(billed({ freight }, { freight })), /With a\.csv, the trips of a bill/);
  });

  test('does not bring back a bill that was cancelled', async () => {
    const company = await newCompany();
    await company.put(csv('b.csv', 'bills', [{ bill_no: 'B-7', cancelled: true }]));
    const { unlinked } = await company.put(billed({ freight: 100 }));
    assert.deepEqual(unlinked, [{ kind: 'trips', field: 'bill_no', number: 'B-7', rows: 1 }]);
    assert.deepEqual(await company.records('bills'), []);
  });
});

describe('an invoice', () => {
  test("is due when its row says, or else after the party's credit days", async () => {
    const company = await newCompany();
    await company.add('parties', { name: 'Slow Works', credit_days: 90 });
    const invoices = [{ due_date: '2026-12-11' }, { party: 'slow works' }, { party: 'New Works' }];
    await company.put(csv('a.csv', 'invoices', invoices));
    assert.deepEqual(await company.values('invoices', 'due_date'), [
      '2026-12-11',
      '2027-03-10',
      '2027-01-09',
    ]);
  });

  test("is paid by that party's receipts nearest in date, where its sheet leaves that to them", async () => {
    const invoices = csv('a.csv', 'invoices', [
      { invoice_no: '1', date: '2025-04-05', paid: null },
      { invoice_no: '1', date: '2026-04-05', paid: null },
      { invoice_no: '2', date: '2026-04-06', paid: 3 },
    ]);
    const receipts = csv('b.csv', 'receipts', [
      { invoice_no: '1', date: '2025-09-01', amount: 50 },
      { invoice_no: '1', date: '2026-05-01', amount: '0.10' },
      { invoice_no: '1', date: '2026-05-02', amount: '0.20' },
      { invoice_no: '1', date: '2026-05-03', amount: 9, party: 'Other' },
      { invoice_no: '1', date: '2026-05-04', amount: 9, cancelled: true },
      { invoice_no: '2', date: '2026-05-05', amount: 9 },
    ]);
    for (const files of [
      [invoices, receipts],
      [receipts, invoices],
    ]) {
      const company = await newCompany();
      for (const file of files) await company.put(file);
      assert.deepEqual(await company.values('invoices', 'paid'), ['50.00', '0.30', '3.00']);
      const expected = ['2025-04-05', '2026-04-05', '2026-04-05', null, '2026-04-06'];
      assert.deepEqual(await linkedDates(company, 'receipts', 'invoice_id', 'invoices'), expected);

      await company.remove('b.csv');
      assert.deepEqual(await company.values('invoices', 'paid'), ['0.00', '0.00', '3.00']);
    }
  });
});

describe('invoice lines', () => {
  const lines = (name, ...amounts) =>
    csv(
      name,
      'invoice-lines',
      amounts.map((amount) => ({ invoice_no: '1', amount })),
    );

  async function amountsByInvoice(company) {
    const amounts = [];
    for (const invoice of await company.records('invoices')) {
      const detail = await company.detail('invoices', invoice);
      amounts.push(detail.lines.map((line) => Number(line.amount)));
    }
    return amounts;
  }

  test('wait for their invoice, and are listed until it comes', async () => {
    const company = await newCompany();
    const { unlinked } = await company.put([lines('a.csv', 3, 1), csv('blank.csv', 'invoice-lines', [{}])]);
    assert.deepEqual(unlinked, [
      { kind: 'invoice-lines', field: 'invoice_no', number: '1', rows: 2 },
      { kind: 'invoice-lines', field: 'invoice_no', number: '', rows: 1 },
    ]);
    await company.put(csv('b.csv', 'invoices', [{ invoice_no: '1' }]));
    assert.deepEqual(await amountsByInvoice(company), [[3, 1]]);
  });

  test('keep their order, and only those that differ are written', async () => {
    const company = await newCompany();
    await company.put([lines('a.csv', 3, 1, 1, 2), csv('b.csv', 'invoices', [{ invoice_no: '1' }])]);
    assert.deepEqual(await company.writtenBy(() => company.put(lines('a.csv', 1, 9, 1, 2))), {
      invoice_lines: 1,
    });
    assert.deepEqual(await amountsByInvoice(company), [[1, 9, 1, 2]]);
  });

  test("go to their own workbook's invoice, though another year has the same number and line", async () => {
    const company = await newCompany();
    for (const date of ['2025-04-05', '2026-04-05']) {
      const invoices = sheet('invoices', [{ invoice_no: '1', date }]);
      await company.put(
        workbook(`${date}.xlsx`, invoices, sheet('invoice-lines', [{ invoice_no: '1', amount: 5 }])),
      );
    }
    assert.deepEqual(await amountsByInvoice(company), [[5], [5]]);
  });

  test('otherwise go to the invoice that they add up to, or else the nearest to their saving', async () => {
    const company = await newCompany();
    const invoices = [2024, 2025, 2026].map((year) => ({
      invoice_no: '1',
      date: `${year}-04-05`,
      taxable: year,
    }));
    await company.put([csv('a.csv', 'invoices', invoices), lines('b.csv', 2000, 24), lines('c.csv', 7)]);
    assert.deepEqual(await amountsByInvoice(company), [[2000, 24], [], [7]]);
  });
});
