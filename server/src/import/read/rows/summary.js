import { sumOf } from '../../amounts.js';
import { KINDS } from '../../kinds.js';
import { freeColumns } from '../layout/columns.js';
import { MAX_LISTED } from '../limits.js';
import { setValuesOf } from '../setValues.js';
import { firstCells } from '../wording.js';
import { isAdditive } from './body.js';

/** Counts what happens to a sheet's rows while they are read. */
export class Tally {
  passedOver = new Map();
  workedOut = new Map();

  passOver(reason, row) {
    if (!this.passedOver.has(reason)) this.passedOver.set(reason, { reason, count: 0, rows: [] });
    const entry = this.passedOver.get(reason);
    entry.count += 1;
    if (entry.count <= MAX_LISTED) entry.rows.push(row);
  }

  workOut(field) {
    this.workedOut.set(field, (this.workedOut.get(field) ?? 0) + 1);
  }
}

function findRepeats(rows, fields) {
  const firstRows = new Map();
  const repeats = [];
  for (const row of rows) {
    const values = fields.map((field) => row[field]).join('\0');
    if (firstRows.has(values)) repeats.push({ row: row.row, sameAs: firstRows.get(values) });
    else firstRows.set(values, row.row);
  }
  return { count: repeats.length, rows: repeats.slice(0, MAX_LISTED) };
}

/** @returns {import('../types.js').SheetSummary} */
export function summarise(sheet, allRows) {
  const { columns, tally, units } = sheet;
  const { fields } = KINDS[sheet.kind];
  const rows = allRows.filter((row) => !row.cancelled);
  const values = setValuesOf(sheet);
  const dates = [...new Set(rows.map((row) => row.date))].sort();
  const summed = Object.entries(fields)
    .filter(([, field]) => isAdditive(field) && !field.sheetOnly)
    .filter(
      ([name]) => columns.has(name) || tally.workedOut.has(name) || (name in values && name !== 'paid'),
    );

  return {
    count: rows.length,
    columns: [...columns]
      .sort(([, a], [, b]) => a.index - b.index)
      .map(([field, { header, letter }]) => ({ field, header, letter, unit: units[field] })),
    ignored: freeColumns(sheet)
      .filter((column) => column.header || firstCells(sheet, column).length > 0)
      .map(({ header, letter }) => ({ header, letter })),
    set: Object.entries(values).map(([field, value]) => ({ field, value })),
    dates: sheet.dateOrder,
    passedOver: [...tally.passedOver.values()],
    repeated: findRepeats(rows, Object.keys(fields)),
    workedOut: [...tally.workedOut].map(([field, count]) => ({ field, count })),
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    sums: Object.fromEntries(summed.map(([name, { places }]) => [name, sumOf(rows, name, places)])),
  };
}
