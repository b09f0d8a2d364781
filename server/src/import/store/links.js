import { foldText } from '../../../../common/text.js';
import { sumOf } from '../amounts.js';
import { remembering } from '../read/cells/cells.js';
import { daysBetween } from './days.js';
import { isCounted } from './entries.js';
import { numberKey } from './identity.js';
import { groupBy, preferring } from './lists.js';

// Numbers restart each year, so a much earlier record of a trip's number is last year's.
const MAX_DAYS_BEFORE_TRIP = 90;

/** Entries by their number, for the functions below. With `perParty`, a number is found only for its party. */
export function indexByNumber(entries, field, { perParty = false } = {}) {
  const numberOf = remembering(numberKey);
  const partyOf = remembering(foldText);
  const keyOf = (row) => (perParty ? `${numberOf(row[field])}\n${partyOf(row.party)}` : numberOf(row[field]));
  const numbered = entries.filter((entry) => numberOf(entry.row[field]) !== '');
  const groups = groupBy(numbered, (entry) => keyOf(entry.row));
  return { field, keyOf, groups: [...groups.values()], namedBy: (row) => groups.get(keyOf(row)) ?? [] };
}

/** The entries nearest to a date, in their order. */
function nearestTo(date, entries) {
  const distances = entries.map((entry) => Math.abs(daysBetween(date, entry.row.date)));
  const least = distances.reduce((a, b) => Math.min(a, b), Infinity);
  return entries.filter((entry, index) => distances[index] === least);
}

/** Leaves out cancelled and replaced records, and then other spellings of the number, where any remain. */
function likeliest(entries, row, field) {
  const spelling = foldText(row[field]);
  return preferring(preferring(entries, isCounted), (entry) => foldText(entry.row[field]) === spelling);
}

/** The bill or voucher that a trip's row names. It may be a cancelled one, if there is no other. */
export function findRecordOfTrip(trip, index) {
  const inTime = index
    .namedBy(trip)
    .filter((entry) => daysBetween(entry.row.date, trip.date) <= MAX_DAYS_BEFORE_TRIP);
  if (inTime.length <= 1) return inTime[0];
  const nearest = nearestTo(trip.date, likeliest(inTime, trip, index.field));
  return preferring(nearest, (entry) => entry.row.date >= trip.date)[0];
}

export function findInvoiceOfReceipt(receipt, index) {
  const nearest = nearestTo(receipt.date, likeliest(index.namedBy(receipt), receipt, index.field));
  return preferring(nearest, (entry) => entry.row.date <= receipt.date)[0];
}

/**
 * Gives a function from each row of a sheet of invoice lines to its invoice. A line has no date or party,
 * so among invoices of one number it takes one in its own file, then one that its lines add up to, then
 * the nearest to the day on which its file was saved.
 */
export function findInvoicesOfLines(sheet, index) {
  const savedOn = sheet.source.savedAt.toISOString().slice(0, 10);
  const isInSameFile = (invoice) => invoice.holders.some((holder) => holder.source === sheet.source);
  const invoices = new Map();
  for (const [number, lines] of groupBy(sheet.rows, (line) => foldText(line.invoice_no))) {
    const liveLines = lines.filter((line) => !line.cancelled);
    const amount = sumOf(liveLines, 'amount');
    const likely = likeliest(preferring(index.namedBy(lines[0]), isInSameFile), lines[0], index.field);
    const addingUp = preferring(likely, (invoice) => invoice.row.taxable === amount);
    invoices.set(number, nearestTo(savedOn, addingUp)[0]);
  }
  return (line) => invoices.get(foldText(line.invoice_no));
}
