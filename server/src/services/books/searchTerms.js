import { sql } from 'kysely';
import { MAX_SEARCH_LENGTH } from '../../../../common/limits.js';
import { compactText, foldText, phoneDigits } from '../../../../common/text.js';
import { ApiError } from '../../errors.js';

// A searched table has its searched columns twice over, parted by line breaks:
// folded in search_text, and without spaces and punctuation in compact_text, which has the trigram index.
// A folded search holds no line break, so it cannot match across two columns.

/**
 * @typedef {object} Term Something to look for, as the SQL condition for each place that can hold it.
 * @property inRecord any searched column of the table's row
 * @property inNumber a document's own number
 * @property inTruck a row of trucks
 * @property {Function} inText any expression of text
 * @property [inInvoiceContact] an invoice's contact, if the term is a phone number
 * @property [inPartyContact] a party's contact, likewise
 */

const TRUCK_PUNCTUATION = /[ .-]/g;
// A number that is still being typed has too few digits to tell its prefix by their count.
const COUNTRY_CODE = /^\(?(?:\+91|0091\D)/;
const AMOUNT = /^(-?)(?:₹|rs\.?|inr)? ?(-?)((?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.\d+)?)(?: ?\/-)?$/;

const contains = (text, part) => sql`strpos(${text}, ${part}) > 0`;

/** The column of compact_text at a position, counted from 1. */
const compactColumn = (position) => sql`split_part(compact_text, E'\\n', ${sql.lit(position + 1)})`;

// The planner would try the trigram index for any LIKE, even one with no trigram, and then read all of it.
const hasTrigram = (compact) => compact.length >= 3;

// Compact text holds none of LIKE's special characters, which are all punctuation.
const compactTextLike = (compact) => sql`compact_text like ${`%${compact}%`}`;

/** A `condition` that can hold only where compact_text has `compact`, found through the index. */
const indexed = (compact, condition) =>
  hasTrigram(compact) ? sql`(${compactTextLike(compact)} and ${condition})` : condition;

/** What was typed in a search box, folded. It is empty when nothing is searched for. */
export function readSearchText(q = '') {
  if ([...q.trim()].length > MAX_SEARCH_LENGTH) {
    throw new ApiError('invalid_request', `q may have ${MAX_SEARCH_LENGTH} characters at most`);
  }
  return foldText(q);
}

/** The digits of a search that is written as a phone number, or as the start of one, or else null. */
export const searchedPhone = (text) => phoneDigits(text.replace(COUNTRY_CODE, ''));

/** The decimal of a search that is written as an amount of rupees, or else undefined. */
export function searchedAmount(text) {
  const found = AMOUNT.exec(text);
  if (!found) return undefined;
  const [, signBefore, signAfter, digits] = found;
  return (signBefore || signAfter) + digits.replaceAll(',', '');
}

/** @returns {Term} the whole of a folded search, as a part of one column */
export function exactTerm(text) {
  const compact = compactText(text);
  const inRecord = indexed(compact, contains(sql`search_text`, text));
  const plate = text.replace(TRUCK_PUNCTUATION, '');
  const phone = searchedPhone(text);
  return {
    inRecord,
    inNumber: indexed(compact, contains(sql`split_part(search_text, E'\\n', 1)`, text)),
    inTruck: plate ? contains(sql`plate_text`, plate) : inRecord,
    inText: (value) => contains(sql`fleet_fold(${value})`, text),
    inInvoiceContact: phone && indexed(phone, contains(compactColumn(3), phone)),
    inPartyContact: phone && contains(sql`fleet_compact(contact)`, phone),
  };
}

/** @returns {Term[]} each word of a folded search, whatever spaces and punctuation are within it */
export function wordTerms(text) {
  const words = new Set(text.split(' ').map(compactText).filter(Boolean));
  return [...words].map((word) => {
    const inRecord = hasTrigram(word) ? compactTextLike(word) : contains(sql`compact_text`, word);
    return {
      inRecord,
      inNumber: indexed(word, contains(compactColumn(1), word)),
      inTruck: inRecord,
      inText: (value) => contains(sql`fleet_compact(${value})`, word),
    };
  });
}

/** The condition that a record's own number is all of a search. A trip has two: its challan and its slip. */
export function isOwnNumber(type, text) {
  const number = compactText(text);
  if (!number) return sql`false`;
  const columns = type === 'trip' ? [compactColumn(1), compactColumn(2)] : [compactColumn(1)];
  const isEqual = sql`${number} in (${sql.join(columns)})`;
  // Between its line breaks, even a number of one digit has trigrams.
  return sql`(${compactTextLike(`\n${number}\n`)} and ${isEqual})`;
}
