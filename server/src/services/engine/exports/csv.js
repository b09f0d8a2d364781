import { stringify } from 'csv-stringify/sync';
import { readCells } from './cells.js';

const FORMULA_START = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
const EXCEL = { record_delimiter: 'windows', quoted_match: /[\r\n]/ };

// The library's own formula guard would also turn a negative amount into text.
const guarded = (column, cell) => (!column.isFigure && FORMULA_START.test(cell) ? `'${cell}` : cell);

/** Reads an export's rows, and gives the function that returns them as a CSV file. */
export async function readCsv(source) {
  const { columns } = source.layout;
  const chunks = [Buffer.from(stringify([columns.map(({ title }) => title)], { ...EXCEL, bom: true }))];
  await readCells(source, (rows) => {
    const safeRows = rows.map((cells) => cells.map((cell, index) => guarded(columns[index], cell)));
    chunks.push(Buffer.from(stringify(safeRows, EXCEL)));
  });
  return () => Buffer.concat(chunks);
}
