import { ImportError } from '../../errors.js';
import { KINDS } from '../../kinds.js';
import { briefText, isEmpty, Unreadable } from '../cells/cells.js';
import { readValue } from '../cells/values.js';
import { MAX_ROWS, tooManyRows } from '../limits.js';

const SPLIT_AMOUNT = /,[^\d,]{0,5}\d{1,3},\d{3}(?!\d)/;

// Sorting a sheet together with its header leaves records above it, where they would pass for titles.
function checkNothingAbove({ grid, header, columns, kind, place }) {
  const { fields, names } = KINDS[kind];
  const isRecord = (cells) => {
    const values = [...columns].map(([field, { index }]) => ({
      field,
      value: readValue(cells[index], fields[field]),
    }));
    const written = values.filter(({ value }) => value !== null).map(({ field }) => field);
    const needed = ['date', ...names].filter((field) => columns.has(field));
    return (
      !values.some(({ value }) => value instanceof Unreadable) &&
      needed.every((field) => written.includes(field)) &&
      written.some((field) => fields[field].type === 'number')
    );
  };
  const stray = grid.rows.slice(0, header.first).findIndex((cells) => cells && isRecord(cells));
  if (stray < 0) return;
  throw new ImportError(
    `${place} has a record in row ${stray + 1}, above its header in row ${header.first + 1}. Move the header to the top.`,
  );
}

// An unquoted 12,000 is two cells, and pushes the rest of its row under the wrong headers.
function checkRowLengths({ grid, header, place }, records) {
  const width = Math.max(grid.rows[header.first].length, grid.rows[header.last].length);
  const someFit = records.some((index) => grid.rows[index].length <= width);
  const isSplit = (cells) => someFit && grid.separator === ',' && SPLIT_AMOUNT.test(cells.join());
  const overlong = records.find((index) => {
    const cells = grid.rows[index];
    return cells.length > width && (!cells.slice(width).every(isEmpty) || isSplit(cells));
  });
  if (overlong === undefined) return;
  const cells = grid.rows[overlong];
  throw new ImportError(
    `${place} has ${cells.length} cells in row ${overlong + 1} ("${briefText(cells.join(grid.separator))}"), but ${width} headers. ` +
      `Put quotes around any value that holds "${grid.separator}", or give every column a header.`,
  );
}

function checkLastLine({ grid, header, place }, records) {
  const last = grid.rows.length - 1;
  if (!grid.endsMidLine || last <= header.last) return;
  const lengths = records.filter((index) => index < last).map((index) => grid.rows[index].length);
  const shortest = lengths.reduce((a, b) => Math.min(a, b), grid.rows[header.last].length);
  // A line that starts with a figure may be a record that stops before its date and names.
  const mayBeRecord = records.at(-1) === last || /^\d/.test(grid.rows[last][0]);
  if (mayBeRecord && grid.rows[last].length < shortest) {
    throw new ImportError(`${place} is cut short in row ${last + 1}. Save or copy it again.`);
  }
}

/** Refuses a sheet whose rows are too many, or are not where its header says. */
export function checkShape(sheet, records) {
  if (records.length > MAX_ROWS) throw tooManyRows(sheet.place);
  checkNothingAbove(sheet);
  if (!sheet.grid.separator) return;
  checkRowLengths(sheet, records);
  checkLastLine(sheet, records);
}
