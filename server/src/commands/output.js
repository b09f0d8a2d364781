export const print = (line) => process.stdout.write(`${line}\n`);

export const oneLine = (text) => text.trim().replace(/\s*[\r\n]\s*/g, ' ');

export function describeFailure(error) {
  // Node reports a host with several addresses, such as localhost, with no message of its own.
  const { message, detail } = error instanceof AggregateError ? error.errors[0] : error;
  return oneLine(detail ? `${message} (${detail})` : message);
}

/** Rows of text as aligned columns, or `whenEmpty`. */
export function printTable(rows, whenEmpty) {
  if (rows.length === 0) return print(whenEmpty);
  const widths = rows[0].map((_, column) =>
    rows.reduce((most, row) => Math.max(most, row[column].length), 0),
  );
  for (const row of rows) print(oneLine(row.map((cell, column) => cell.padEnd(widths[column])).join('  ')));
}
