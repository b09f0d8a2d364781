import { formatDate, formatMoney, formatNumber, isZero } from '../../../../common/format.js';
import { ImportError } from '../errors.js';
import { MAX_LISTED } from '../read/limits.js';

const NAMING_FIELDS = ['truck', 'challan_no', 'invoice_no', 'party', 'payee', 'description'];
const AMOUNT_FIELDS = ['freight', 'net', 'total', 'amount'];

/** An ImportError that says which source it is about. */
export function refusal(sourceName, message, options) {
  return Object.assign(new ImportError(message, options), { source: sourceName });
}

/** Asks a question, so that a refusal to answer it says which source it is about. */
export async function askAbout(sourceName, ask, question) {
  try {
    return await ask(question);
  } catch (error) {
    if (error instanceof ImportError) error.source = sourceName;
    throw error;
  }
}

export const describeSheet = (sourceName, sheetName) =>
  sheetName ? `${sourceName} (sheet ${sheetName})` : sourceName;

/** Enough to find a row and recognise it: "row 7 (18 Dec 2026, MH 14 GD 7702, 0014, ₹9,000)". */
export function describeRow(row) {
  const names = NAMING_FIELDS.map((field) => row[field]);
  const amounts = AMOUNT_FIELDS.map((field) => row[field]).filter((amount) => amount && !isZero(amount));
  const facts = [row.date && formatDate(row.date), ...names, ...amounts.map((amount) => formatMoney(amount))];
  return `row ${row.row} (${facts.filter(Boolean).join(', ')})`;
}

/** The first of many things, and how many more there are. */
export function describeSome(items, describe) {
  const listed = items.slice(0, MAX_LISTED).map((item) => describe(item));
  if (items.length > MAX_LISTED) listed.push(`and ${formatNumber(items.length - MAX_LISTED)} more`);
  return listed.join('; ');
}
