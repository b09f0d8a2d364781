import { KINDS } from '../../../src/import/kinds.js';
import { exact, written } from '../../books/exact.js';

// Sources as the reader gives them, for tests of the rules that apply once a file has been read.

const USUAL = {
  date: '2026-12-10',
  truck: 'MH 12 AB 1234',
  party: 'Konkan Cement',
  payee: 'Patil Transport',
  description: 'Freight',
  mode: 'cash',
  status: 'billed',
  paid: 0,
};

function typedValue(field, value) {
  if (value === null || (value === undefined && field.nullable)) return null;
  return field.type === 'number' ? written(exact(value ?? 0), field.places) : (value ?? '');
}

function typedRow(kind, { cancelled = false, ...given }, index) {
  const row = { row: index + 2, cancelled };
  const values = { ...USUAL, ...given };
  for (const [name, field] of Object.entries(KINDS[kind].fields)) {
    if (!field.sheetOnly) row[name] = typedValue(field, values[name]);
  }
  return row;
}

export function sheet(kind, rows, name = kind) {
  return { name, kind, rows: rows.map((row, index) => typedRow(kind, row, index)) };
}

let minutes = 0;

export function nextSavingTime() {
  minutes += 1;
  return new Date(Date.UTC(2027, 0, 1, 0, minutes));
}

/** A workbook that was saved after every one before it. */
export function workbook(name, ...sheets) {
  return { name, savedAt: nextSavingTime(), sheets, answers: { source: null, layouts: {} } };
}

export const csv = (name, kind, rows) => workbook(name, sheet(kind, rows, ''));

/** Trips with the challans `first` to `last`. */
export function challans(first, last, fields) {
  return Array.from({ length: last - first + 1 }, (_, i) => ({ challan_no: `${first + i}`, ...fields }));
}
