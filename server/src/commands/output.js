import { isDiskFull } from '../db/outage.js';
import { ImportError } from '../import/errors.js';

const LOG_STATUS_EVERY_MS = 10_000;
const ERASE_LINE = '\r\x1b[K';

// When the status was last written to a log, or undefined while there is none.
let statusSince;

/** Text without the control characters by which a cell or a file name could drive the terminal. */
export const printable = (text) => text.replace(/(?!\n)\p{Cc}/gu, ' ');

/** Says what long work is doing: in place on a terminal, and now and then in a log. */
export function showStatus(text) {
  statusSince ??= Date.now();
  if (process.stderr.isTTY) {
    process.stderr.write(`${ERASE_LINE}${text}`);
  } else if (Date.now() - statusSince >= LOG_STATUS_EVERY_MS) {
    process.stderr.write(`${text}\n`);
    statusSince = Date.now();
  }
}

export function clearStatus() {
  if (statusSince && process.stderr.isTTY) process.stderr.write(ERASE_LINE);
  statusSince = undefined;
}

function writeLine(stream, line) {
  clearStatus();
  stream.write(`${printable(line)}\n`);
}

export const print = (line) => writeLine(process.stdout, line);
export const printProblem = (line) => writeLine(process.stderr, line);

export const oneLine = (text) => text.trim().replace(/\s*[\r\n]\s*/g, ' ');

export function describeFailure(error) {
  // The importer lists unreadable cells one to a line.
  if (error instanceof ImportError) return error.message;
  if (isDiskFull(error)) return 'The disk is full. Free some space and try again; nothing was lost.';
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
