import { compareText } from './lists.js';

/**
 * One of a company's files, as it is to be after an import.
 *
 * @typedef {object} HeldSource
 * @property {string} name
 * @property {Date} savedAt
 * @property {{ name: string, kind: string, rows: import('../read/types.js').Row[] }[]} sheets
 * @property {boolean} isNew Whether this import brings it, for the first time or again.
 * @property {boolean} keep Whether it was imported with `--keep`.
 * @property {Set<string>} dropped The ids of its rows that a newer version replaced.
 * @property {Set<string>} kept The ids of its rows that count although a newer version lacks them.
 */

/**
 * @typedef {object} Sheet
 * @property {HeldSource} source
 * @property {string} name
 * @property {string} kind
 * @property {import('../read/types.js').Row[]} rows
 * @property {Entry[]} entries The entry of each row.
 */

/**
 * A row of the books, however many sheets hold it.
 *
 * @typedef {object} Entry
 * @property {string} id
 * @property {import('../read/types.js').Row} row As the file saved last has it.
 * @property {Sheet[]} holders Newest first.
 * @property {Entry} [invoice] The invoice of an invoice line, if it has one.
 */

/** @typedef {Record<string, { sheets: Sheet[], entries: Entry[] }>} Merged By kind. */

/** Orders sources oldest first. The name settles a tie, so that the order of importing cannot. */
export const compareSaved = (a, b) => a.savedAt - b.savedAt || compareText(a.name, b.name);

/** Whether an entry is in the books on account of this sheet. */
export const countsIn = (sheet, entry) => !entry.row.cancelled && !sheet.source.dropped.has(entry.id);

export const isCounted = (entry) => entry.holders.some((sheet) => countsIn(sheet, entry));

export const isInImport = (entry) => entry.holders.some((sheet) => sheet.source.isNew);
