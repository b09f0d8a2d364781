import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KINDS } from '../../src/import/kinds.js';
import { checkReport } from '../books/checkReport.js';
import { folded, total } from '../books/exact.js';
import { EXPECTED_REPORTS } from '../books/expectedReports.js';
import { pluck } from '../books/office.js';
import { readAsFile, workbookBytes } from './support/files.js';
import { useImporter } from './support/importer.js';
import { DAYS, randomRegisters } from './support/randomRegisters.js';

const newCompany = useImporter();

const range = { from: '2026-04-01', to: '2027-03-31' };
const READ_OPTIONS = { weights: 't', set: ['paid=receipts'] };

// Three periods that cover every day, and of which the later two reach back by `overlap` days of DAYS.
const splitting = fc.record({
  starts: fc.subarray([1, 2, 3, 4, 5], { minLength: 2, maxLength: 2 }),
  overlap: fc.nat(2),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  names: fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e'], { minLength: 5 }),
});

/** A workbook with a sheet for each register, of the rows that `select` gives. */
function workbookOf(registers, select) {
  const sheets = {};
  for (const [kind, register] of Object.entries(registers)) {
    const fields = Object.keys(KINDS[kind].fields).filter(
      (field) => field in register[0] && field !== 'paid',
    );
    const rows = select(register, kind).map((row) => fields.map((field) => row[field] ?? ''));
    sheets[KINDS[kind].title] = [fields, ...rows];
  }
  return workbookBytes(sheets);
}

/** A row as an early copy had it: the same record, with a figure that was corrected since. */
function outdated(row, kind) {
  if (kind === 'trips') return row.challan_no || row.slip_no ? { ...row, freight: '0.55' } : row;
  return 'gross' in row ? { ...row, gross: '0.55' } : row;
}

async function readAsFiles(registers, { starts, overlap, names }) {
  const period = (start, end) => {
    const days = DAYS.slice(Math.max(0, start - overlap), end);
    return (register) => register.filter((row) => days.includes(row.date));
  };
  const selections = [
    (register, kind) => register.map((row) => outdated(row, kind)),
    period(starts[0], starts[1]),
    period(0, starts[0]),
    period(starts[1], DAYS.length),
    (register) => register.filter((row) => row.party === registers.trips[0].party),
  ];
  const sources = [];
  for (const [i, select] of selections.entries()) {
    sources.push(
      await readAsFile(`${names[i]}.xlsx`, workbookOf(registers, select), { options: READ_OPTIONS }),
    );
  }
  return sources;
}

/** The registers as the tables that the expected reports are calculated from. Only the ids are the importer's. */
async function asBooks(company, registers) {
  const { fuel, 'invoice-lines': lines, ...others } = registers;
  const [trucks, parties] = [await company.records('trucks'), await company.records('parties')];
  const idOf = (records, column, name) =>
    records.find((record) => folded(record[column]) === folded(name)).id;

  const tables = { ...others, fuel_entries: fuel };
  const ids = new Map();
  for (const [table, rows] of Object.entries(tables)) {
    const records = await company.records(table);
    assert.equal(records.length, rows.length, table);
    for (const [i, row] of rows.entries()) ids.set(row, records[i].id);
  }

  const asRecord = (row) => ({
    ...row,
    id: ids.get(row),
    ...(row.truck && { reg_no: row.truck, truck_id: idOf(trucks, 'reg_no', row.truck) }),
    ...(row.party && { party_name: row.party, party_id: idOf(parties, 'name', row.party) }),
    bill_id: ids.get(row.bill) ?? null,
    voucher_id: ids.get(row.voucher) ?? null,
    invoice_id: ids.get(row.invoice) ?? null,
  });
  const books = { trucks, parties, invoice_lines: lines.map(asRecord) };
  for (const [table, rows] of Object.entries(tables)) books[table] = rows.map(asRecord);
  return books;
}

async function checkBooks(company, books) {
  for (const [name, expected] of Object.entries(EXPECTED_REPORTS)) {
    await checkReport(company, name, { ...range, page_size: 50 }, expected(books, { range }));
  }
  const { totals } = await company.get('/vouchers', range);
  for (const field of ['gross', 'tds', 'diesel_deduction', 'net']) {
    assert.equal(totals[field], total(books.vouchers, field));
  }

  const PARTS = [
    ['vouchers', 'trips', books.trips, 'voucher_id', 'freight'],
    ['bills', 'trips', books.trips, 'bill_id', 'freight'],
    ['invoices', 'lines', books.invoice_lines, 'invoice_id', 'amount'],
  ];
  for (const [table, list, parts, column, amount] of PARTS) {
    for (const record of books[table]) {
      const detail = await company.detail(table, record);
      const expected = parts.filter((part) => part[column] === record.id);
      assert.deepEqual(pluck(detail[list], amount), pluck(expected, amount));
    }
  }
}

test('overlapping workbooks, imported in any order and twice, give every report of the registers', () => {
  async function givesTheRegisters(registers, split) {
    const company = await newCompany();
    const sources = await readAsFiles(registers, split);
    // One party's extract can look like a newer version of the whole.
    for (const i of split.order) await company.put(sources[i], { keep: true });
    const once = await company.everything();
    for (const source of sources) await company.put(source);

    assert.deepEqual(await company.everything(), once);
    await checkBooks(company, await asBooks(company, registers));
  }
  const property = fc.asyncProperty(fc.noBias(randomRegisters), fc.noBias(splitting), givesTheRegisters);
  return fc.assert(property, { seed: 9, numRuns: 6, endOnFailure: true });
});
