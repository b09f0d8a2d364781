import { KINDS } from '../../kinds.js';
import { briefText, isEmpty, remembering, Unreadable } from '../cells/cells.js';
import { hasAmount, sideOf, toDecimal } from '../cells/numbers.js';
import { readValue } from '../cells/values.js';
import { freeColumns } from '../layout/columns.js';
import { FROM_RECEIPTS } from '../options.js';
import { setValuesOf } from '../setValues.js';
import { PASSED_OVER } from './body.js';
import { ADJUSTMENTS, applyFormulas } from './formulas.js';

// Tally writes this in place of the party's name.
const CANCELLED_NAME = /^\(?cancell?ed\)?$/i;
const OTHER_DEDUCTION =
  /\b(?:adv|advances?|short|shortage|comm|commission|hamali|mamul|munshiyana|toll|fastag|penalty|damage|claim|charges|others?|misc|round|less|deductions?)\b/i;
const NEVER_BLANK = ['date', 'mode'];

// A column that is all Dr or all Cr only shows its side of the ledger. Anything else leaves a sign to guess.
function usualSideOf({ grid }, records, column) {
  const cells = records.map((index) => grid.rows[index][column.index]);
  const sides = cells.map(sideOf).filter(Boolean);
  if (sides.length === 0 || cells.some((cell) => !sideOf(cell) && hasAmount(cell))) return 'unmarked';
  return sides.filter((side) => side === 'cr').length > sides.length / 2 ? 'cr' : 'dr';
}

function setValueOf(sheet, name) {
  const text = setValuesOf(sheet)[name];
  if (text === undefined || (name === 'paid' && text === FROM_RECEIPTS)) return null;
  return readValue(text, KINDS[sheet.kind].fields[name], { unit: sheet.units[name] });
}

function fieldReader(sheet, records, name, field) {
  const column = sheet.columns.get(name);
  const manner = {
    unit: sheet.units[name],
    order: sheet.dateOrder,
    from1904: sheet.grid.from1904,
    usualSide: column && field.measure === 'money' ? usualSideOf(sheet, records, column) : undefined,
  };
  // A written balance says more about what was paid than a set value does.
  let whenBlank = name === 'paid' ? null : setValueOf(sheet, name);
  if (NEVER_BLANK.includes(name)) whenBlank ??= new Unreadable(`is not a ${name}`);
  if (!column) return { name, read: () => whenBlank };

  const readCell = remembering((cell) => readValue(cell, field, manner) ?? whenBlank);
  return { name, column, read: (cells) => readCell(cells[column.index]) };
}

function report({ grid, problems }, row, { name, column }) {
  const cell = grid.rows[row.row - 1][column.index];
  const what = isEmpty(cell) ? `the ${name} is missing` : `"${briefText(cell)}" ${row[name].reason}`;
  problems.add(grid.name, `cell ${column.letter}${row.row}`, what);
}

/** Each record's values as they are written, with null for a blank. Unreadable cells go to `sheet.problems`. */
export function readRows(sheet, records) {
  const { fields, names } = KINDS[sheet.kind];
  const readers = Object.entries(fields).map(([name, field]) => fieldReader(sheet, records, name, field));
  const blankRow = Object.fromEntries(
    ['row', 'cancelled', ...Object.keys(fields)].map((name) => [name, null]),
  );
  readers.sort((a, b) => (a.column?.index ?? 0) - (b.column?.index ?? 0));

  const rows = [];
  for (const index of records) {
    const row = { ...blankRow, row: index + 1 };
    const failed = [];
    for (const reader of readers) {
      const value = reader.read(sheet.grid.rows[index]);
      row[reader.name] = value;
      if (value instanceof Unreadable) failed.push(reader);
    }
    row.cancelled = row.status === 'cancelled' || names.some((name) => CANCELLED_NAME.test(row[name]));
    for (const reader of failed) {
      if (!row.cancelled) report(sheet, row, reader);
      row[reader.name] = null;
    }
    if (row.cancelled) sheet.tally.passOver(PASSED_OVER.cancelled, row.row);
    // Without its date, a cancelled row matches no row that it could cancel.
    if (row.date !== null) rows.push(row);
  }
  return rows;
}

function valueWhenMissing(sheet, name, field) {
  const zero = (0).toFixed(field.places);
  if (name === 'paid') {
    const fromReceipts = setValuesOf(sheet).paid === FROM_RECEIPTS;
    return fromReceipts ? null : (setValueOf(sheet, name) ?? zero);
  }
  if (field.nullable || field.type === 'mode') return null;
  return field.type === 'number' ? zero : '';
}

// The books have no place for a voucher's advance or shortage, which must not pass for its TDS or diesel.
function zeroBlankDeductions(sheet, rows) {
  const others = freeColumns(sheet).filter(
    ({ header }) => OTHER_DEDUCTION.test(header) && !/tds|diesel|hsd|fuel/i.test(header),
  );
  for (const row of rows) {
    if (!others.some(({ index }) => hasAmount(sheet.grid.rows[row.row - 1][index]))) continue;
    for (const name of ADJUSTMENTS.vouchers) row[name] ??= '0.00';
  }
}

/** Fills what is missing in each row, from the formulas or else with zero or blank. */
export function completeRows(sheet, rows) {
  const { grid, kind, problems, tally } = sheet;
  const { fields } = KINDS[kind];
  const fillers = Object.entries(fields).map(([name, field]) => [name, valueWhenMissing(sheet, name, field)]);
  const setBalance = setValueOf(sheet, 'balance');
  if (kind === 'vouchers') zeroBlankDeductions(sheet, rows);

  for (const row of rows) {
    if (kind === 'invoices') {
      row.balance ??= setBalance;
      if (row.status !== 'non_billed') row.status = 'billed';
    }
    applyFormulas(kind, row, (name, number) => {
      const value = toDecimal(number, fields[name]);
      if (!(value instanceof Unreadable)) row[name] = value;
      if (row.cancelled) return;
      tally.workOut(name);
      if (value instanceof Unreadable) {
        problems.add(grid.name, `row ${row.row}`, `its ${name} of ${number.toFixed()} ${value.reason}`);
      }
    });
    for (const [name, value] of fillers) row[name] ??= value;
  }
}
