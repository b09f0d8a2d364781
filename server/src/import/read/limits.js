import { ImportError } from '../errors.js';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 500 * MEGABYTE;
/** Besides the header. */
export const MAX_ROWS = 500_000;
/** The most rows and columns that Excel has. */
export const LAST_ROW = 1_048_576;
export const MAX_COLUMNS = 16_384;
/** In a CSV. */
export const MAX_ROW_CHARACTERS = 1_000_000;
export const MAX_HEAP_MEGABYTES = 2048;
/** About as many as fit in that memory. Empty cells count, up to the last one of each row. */
export const MAX_CELLS = 15_000_000;
/** A link takes one line of the file, but SheetJS makes a cell for all that it covers. A whole column fits. */
export const MAX_LINKED_CELLS = 2_000_000;
export const MAX_MINUTES = 10;

/** How many cells or rows a message or summary lists. */
export const MAX_LISTED = 20;

const tooLarge = (cause) => new ImportError(`${cause}. Split it into smaller files, such as one a year.`);

export const fileTooLarge = (name) =>
  tooLarge(`${name} is over the limit of ${MAX_FILE_BYTES / MEGABYTE} MB`);

export const unpacksTooLarge = (name) =>
  tooLarge(`${name} unpacks to over the limit of ${MAX_UNPACKED_BYTES / MEGABYTE} MB`);

export const tooManyRows = (name) =>
  new ImportError(
    `${name} is over the limit of ${MAX_ROWS.toLocaleString('en-US')} rows a sheet. ` +
      'Delete any empty rows below the last entry, or split it into smaller files.',
  );

export const tooManyCells = (name) =>
  new ImportError(
    `${name} is over the limit of ${MAX_CELLS.toLocaleString('en-US')} cells. ` +
      'Delete any empty columns after the last one in use, or split it into smaller files.',
  );

export const tooManyLinkedCells = (name) =>
  new ImportError(
    `${name} has hyperlinks on over the limit of ${MAX_LINKED_CELLS.toLocaleString('en-US')} cells. ` +
      'In Excel, select the whole sheet, choose Remove Hyperlinks, and save.',
  );

export const takesTooLong = (name) =>
  tooLarge(`${name} takes over the limit of ${MAX_MINUTES} minutes to read`);

export const needsTooMuchMemory = (name) =>
  tooLarge(`${name} needs over the limit of ${MAX_HEAP_MEGABYTES} MB of memory to read`);

export const tooManyColumns = (name) =>
  new ImportError(
    `${name} has a row of over ${MAX_COLUMNS.toLocaleString('en-US')} cells, which no spreadsheet holds.`,
  );

export const rowTooLong = (name) =>
  new ImportError(
    `${name} has a row of over ${MAX_ROW_CHARACTERS.toLocaleString('en-US')} characters. Export or save it again.`,
  );

export const damaged = (name) =>
  new ImportError(
    `${name} is damaged, half-written or not a workbook. Open it in Excel and save it again as .xlsx.`,
  );

export const passwordProtected = (name) =>
  new ImportError(`${name} is password-protected. Save a copy without the password, and import that.`);
