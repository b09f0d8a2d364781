/** The values of `format` that give every matching row at once. `print` is what the app draws a PDF from. */
export const EXPORT_FORMATS = {
  csv: { contentType: 'text/csv', extension: 'csv' },
  xlsx: {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    extension: 'xlsx',
  },
  print: { contentType: 'application/json', extension: 'pdf' },
};
