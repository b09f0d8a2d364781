import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { formatNumber, safeFileName } from '../../../../../common/format.js';
import { MAX_CSV_ROWS } from '../../../../../common/limits.js';
import { ApiError } from '../../../errors.js';
import { openSlice } from '../page.js';

const BATCH_ROWS = 1000;
const FORMULA_START = /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/;
const EXCEL = { record_delimiter: 'windows', quoted_match: /[\r\n]/ };

// The library's own formula guard would also turn a negative amount into text.
function toCell({ kind, value }, row, group) {
  const cell = value(row, group);
  return kind === 'text' && FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/** Every row of a view as a CSV file, named after `title` and the dates that it covers. */
export async function exportCsv({ trx, range, today }, view, title, columns) {
  const everything = { offset: 0, limit: MAX_CSV_ROWS };
  const { size, locate, complete } = await openSlice(trx, { ...view, groupDetails: undefined }, everything);
  if (size > MAX_CSV_ROWS) {
    throw new ApiError(
      'export_too_large',
      `${formatNumber(size)} rows match, and a CSV holds ${formatNumber(MAX_CSV_ROWS)} at most. ` +
        'Narrow the range or the search.',
    );
  }
  const { rows, owners } = await locate();
  const chunks = [Buffer.from(stringify([columns.map((column) => column.title)], { ...EXCEL, bom: true }))];
  const readBatch = () => complete(rows.splice(0, BATCH_ROWS), { links: false });
  function writeBatch(batch) {
    const groups = owners.splice(0, batch.length);
    const cells = batch.map((row, i) => columns.map((column) => toCell(column, row, groups[i])));
    chunks.push(Buffer.from(stringify(cells, EXCEL)));
  }
  // The database reads the next batch while this one is written.
  for (let batch = await readBatch(); batch.length > 0;) {
    [batch] = await Promise.all([readBatch(), setImmediate(batch).then(writeBatch)]);
  }
  const dates = range ? `${range.from} to ${range.to}` : today;
  return { fileName: safeFileName(`${title} ${dates}`, 'csv'), csv: Buffer.concat(chunks) };
}
