import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import ExcelJS from 'exceljs';
import { writeTemplate } from '../../src/import/template.js';
import { createFolder } from '../support/command.js';
import { answering, assertRefused, book, lines, read, valuesOf } from './support/reading.js';

const TRIPS = [
  ['Date', 'Truck', 'Party', 'Freight'],
  ['3/12/26', 'T1', 'Konkan', 100],
];
const MONEY = [
  ['Date', 'Party', 'Amount', 'Mode'],
  ['3/12/26', 'Konkan', 100, 'cash'],
];
const UNCLEAR = [
  ['Date', 'Truck', 'Party', 'Amount', 'Mode'],
  ['3/12/26', 'T1', 'Konkan', 100, 'cash'],
];
const RATES = [
  ['Destination', 'Rate'],
  ['Pune', 500],
];

const kindsOf = ({ sheets }) => Object.fromEntries(sheets.map(({ name, kind }) => [name, kind]));

describe('the kind', () => {
  test("comes from the sheet's name, else the file's", async () => {
    const file = book({
      Payments: MONEY,
      'Payments received': MONEY,
      'Lorry Receipts': UNCLEAR,
      May: UNCLEAR,
    });
    assert.deepEqual(kindsOf(await read('DieselBook2026.xlsx', file)), {
      Payments: 'vouchers',
      'Payments received': 'receipts',
      'Lorry Receipts': 'trips',
      May: 'fuel',
    });
  });

  test('comes from headers that fit one', async () => {
    const HEADERS = {
      trips: 'Date,Truck,Party,Bill No,Amount',
      fuel: 'Date,Truck,Amount,Mode',
      vouchers: 'Date,Paid To,Net Paid,Mode',
      bills: 'Date,Bill No,Party,Gross',
      invoices: 'Date,Invoice No,Party,Amount',
      'invoice-lines': 'Invoice No,Description,Amount',
      receipts: 'Date,Party,Invoice No,Amount,Mode',
    };
    for (const [kind, headers] of Object.entries(HEADERS)) {
      assert.deepEqual(kindsOf(await read('Book.csv', lines(headers))), { '': kind });
    }
  });

  test('is a question where they fit several, and the answer holds for the same headers', async () => {
    const file = lines(...UNCLEAR);
    await assertRefused(read('Book.csv', file), /could hold trips, fuel or receipts.*--as fuel/);
    const { layouts } = (await read('Book.csv', file, { ask: answering('fuel') })).answers;
    assert.deepEqual(kindsOf(await read('Other.csv', file, { remembered: { source: null, layouts } })), {
      '': 'fuel',
    });
  });

  test('is a question where only vague headers speak for it', async () => {
    await assertRefused(
      read('DayBook.csv', lines('Date,Particulars,Vch Type,Vch No.,Debit,Credit')),
      /--as KIND/,
    );
    await assertRefused(
      read('Bills.csv', lines('Date,Truck,Party,To,Bill No,Freight')),
      /could hold bills or trips/,
    );
  });

  test('follows --as, which leaves alone the sheets that are plainly something else', async () => {
    assert.deepEqual(kindsOf(await read('Receipts.csv', lines(...MONEY), { as: 'vouchers' })), {
      '': 'vouchers',
    });
    const source = await read(
      'Book.xlsx',
      book({ Diesel: UNCLEAR, May: UNCLEAR, June: TRIPS, Sheet3: RATES }),
      { as: 'receipts' },
    );
    assert.deepEqual(kindsOf(source), { Diesel: 'fuel', May: 'receipts', June: 'trips' });
    const misnamed = await read('Book.xlsx', book({ Trips: TRIPS, Bills: MONEY }), { as: 'receipts' });
    assert.deepEqual(kindsOf(misnamed), { Trips: 'trips', Bills: 'receipts' });
  });
});

describe('the sheets of a workbook', () => {
  const file = book({ May: TRIPS, Old: { rows: TRIPS, hidden: true }, 'Trip rates': RATES, Sheet4: [] });

  test('are read if they are visible registers, and otherwise listed', async () => {
    const source = await read('Trips.xlsx', file);
    assert.deepEqual(kindsOf(source), { May: 'trips' });
    assert.deepEqual(source.skippedSheets, [
      { name: 'Old', reason: 'hidden' },
      { name: 'Trip rates', reason: 'its headers fit no kind of register' },
      { name: 'Sheet4', reason: 'empty' },
    ]);
  });

  test('can be chosen, hidden or not, and stay so', async () => {
    const { answers: remembered } = await read('Trips.xlsx', file, { sheet: ['old'] });
    assert.deepEqual(kindsOf(await read('Trips.xlsx', file, { remembered })), { Old: 'trips' });
    await assertRefused(
      read('Trips.xlsx', file, { sheet: ['June'] }),
      /has no sheet "June". It has "May", "Old"/,
    );
  });

  test('fail the file when none can be read', async () => {
    await assertRefused(
      read('Book.xlsx', book({ A: RATES, B: [['Notes']] })),
      /Book.xlsx has no sheet that can be read/,
    );
    await assertRefused(read('Book.csv', ''), 'Book.csv is empty.');
  });

  test('fail it when one is named for a kind and lacks a field, until it is left out', async () => {
    const lacking = book({ Trips: TRIPS, Bills: RATES });
    await assertRefused(read('Book.xlsx', lacking), /sheet "Bills".* has no column for date/);
    const { answers: remembered } = await read('Book.xlsx', lacking, { ask: answering('leave-out') });
    assert.deepEqual(kindsOf(await read('Book.xlsx', lacking, { remembered })), { Trips: 'trips' });
  });

  test('fail it when one that was imported loses a column, even under a new name', async () => {
    const { answers: remembered } = await read('Book.xlsx', book({ May: TRIPS, June: TRIPS }));
    const noTruck = [['Date', 'Wagon', 'Party', 'Freight'], TRIPS[1]];
    const noFreight = [['Date', 'Truck', 'Party', 'Frt'], TRIPS[1]];
    await assertRefused(
      read('Book.xlsx', book({ May: TRIPS, June: noTruck }), { remembered }),
      /lost the column "Truck"/,
    );
    await assertRefused(
      read('Book.xlsx', book({ May: TRIPS, Jun: noFreight }), { remembered }),
      /lost the column "Freight"/,
    );
  });
});

describe('the template', () => {
  async function template(context) {
    const { folder, remove } = await createFolder();
    context.after(remove);
    const file = path.join(folder, 'Books.xlsx');
    await writeTemplate(file);
    return file;
  }

  test('imports empty, with every column taken', async (context) => {
    const { sheets } = await read('Books.xlsx', await readFile(await template(context)));
    assert.equal(
      sheets.map(({ kind }) => kind).join(),
      'trips,fuel,vouchers,bills,invoices,invoice-lines,receipts',
    );
    assert.deepEqual(
      sheets.flatMap(({ rows, summary }) => [...rows, ...summary.ignored]),
      [],
    );
  });

  test('imports partly filled, and keeps challans as text', async (context) => {
    const workbook = await new ExcelJS.Workbook().xlsx.readFile(await template(context));
    const sheet = workbook.getWorksheet('Trips');
    const cellUnder = (header) => sheet.getCell(2, sheet.getRow(1).values.indexOf(header));
    const typed = {
      Date: new Date('2026-12-03'),
      'Party Name': 'Konkan',
      'Challan No': '0012',
      'Net Weight (tonnes)': 24,
      'Rate (per tonne)': 500,
    };
    for (const [header, value] of Object.entries(typed)) cellUnder(header).value = value;
    assert.equal(cellUnder('Challan No').numFmt, '@');

    const source = await read('Books.xlsx', await workbook.xlsx.writeBuffer());
    assert.deepEqual(valuesOf(source, 'date', 'challan_no', 'freight'), ['2026-12-03 0012 12000.00']);
  });

  test('overwrites nothing, and is only a workbook', async (context) => {
    const file = await template(context);
    await assert.rejects(writeTemplate(file), /already exists/);
    await assert.rejects(writeTemplate(`${file}.csv`), /must end in .xlsx/);
  });
});
