import { briefText, isBlank } from './cells/cells.js';

const SAMPLES = 3;
const ROWS_SAMPLED = 2000;

const alternatives = new Intl.ListFormat('en-IN', { type: 'disjunction' });
const together = new Intl.ListFormat('en-IN', { type: 'conjunction' });

export const anyOf = (items) => alternatives.format(items);
export const allOf = (items) => together.format(items);

export function describeColumn({ header, letter }) {
  return header ? `"${briefText(header)}" (column ${letter})` : `column ${letter}`;
}

/** The first few cells of a column that are not blank. */
export function firstCells({ grid, header }, column) {
  const cells = [];
  const end = Math.min(grid.rows.length, header.last + ROWS_SAMPLED);
  for (let index = header.last + 1; index < end && cells.length < SAMPLES; index++) {
    const cell = grid.rows[index]?.[column.index];
    if (!isBlank(cell)) cells.push(cell);
  }
  return cells;
}

export const firstValues = (sheet, column) => firstCells(sheet, column).map(briefText).join(' | ') || 'empty';

export function columnChoice(sheet, column) {
  return { value: column.letter, label: describeColumn(column), hint: firstValues(sheet, column) };
}

/** The `--map` for a column: by its header, unless another shares that or a shell would change it. */
export function mapOption(sheet, column, field) {
  const sharing = sheet.header.columns.filter(({ header }) => header === column.header);
  const byHeader = sharing.length === 1 && /^[^"$`!\\]{1,40}$/.test(column.header);
  return `--map "${byHeader ? column.header : column.letter}=${field}"`;
}
