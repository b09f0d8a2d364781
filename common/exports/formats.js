import { MAX_CSV_ROWS, MAX_PAGE_SIZE } from '../limits.js';

/** The values of `format` that give every matching row at once. `print` is what the app draws a PDF from. */
export const EXPORT_FORMATS = {
  csv: { title: 'CSV', contentType: 'text/csv', extension: 'csv', maxRows: MAX_CSV_ROWS },
  xlsx: {
    title: 'workbook',
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    extension: 'xlsx',
    maxRows: MAX_CSV_ROWS,
  },
  print: { title: 'PDF', contentType: 'application/json', extension: 'pdf', maxRows: MAX_PAGE_SIZE },
};
