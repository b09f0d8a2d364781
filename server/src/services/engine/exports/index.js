import { exportFileName } from '../../../../../common/exports/fileName.js';
import { EXPORT_FORMATS } from '../../../../../common/exports/formats.js';
import { formatNumber } from '../../../../../common/format.js';
import { ApiError } from '../../../errors.js';
import { openView } from '../openView.js';
import { readCsv } from './csv.js';
import { readPrint } from './print.js';
import { readWorkbook } from './workbook.js';

const READERS = { csv: readCsv, xlsx: readWorkbook, print: readPrint };

/**
 * Every row of a view, in the request's format. It takes three steps, so that the caller can let a large
 * export wait its turn: this one counts the rows, `read` fetches them from the same snapshot, and
 * its `write` makes the file without the database. `readScope(request, view)` says what the file covers.
 */
export async function openExport(request, view, readScope) {
  const { format } = request.query;
  const { title, maxRows } = EXPORT_FORMATS[format];
  const { layout } = request;
  const opened = await openView(request.trx, view, { offset: 0, limit: maxRows });

  const rowCount = layout.isFolded ? opened.groupCount : opened.rowCount;
  if (rowCount > maxRows) {
    throw new ApiError(
      'export_too_large',
      `${formatNumber(rowCount)} rows match, and a ${title} holds ${formatNumber(maxRows)} at most. ` +
        'Narrow the range or the search.',
    );
  }

  async function read({ signal, now, timeZone }) {
    const scope = await readScope(request, view);
    const write = await READERS[format]({ layout, scope, opened, signal, now, timeZone });
    return { fileName: exportFileName(scope, format), write };
  }
  return { rowCount, has_records: rowCount > 0, read };
}
