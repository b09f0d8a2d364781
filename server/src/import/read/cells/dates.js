import { isIsoDate } from '../../../../../common/dates.js';
import { foldedText, isBlank, remembering, Unreadable } from './cells.js';

const FIRST_YEAR = 1990;
const SECONDS_A_DAY = 86_400;
// Excel counts 29 February 1900, which never was, so its later days count from 30 December 1899.
const DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_ZERO_1904 = Date.UTC(1904, 0, 1);
const LAST_SERIAL = 2_957_003;
// A bare number further off than this is far more likely an amount in the wrong column.
const LAST_BARE_YEAR = 2059;

export const MONTHS =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b/;
const TIME =
  /(?:[ t]\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:z|ist|utc|gmt)? ?(?:[+-]\d\d(?::?\d\d)?)?| \d\d?(?:\.\d\d){0,2} ?[ap]m|(?<=\d{4}) \d\d?(?:\.\d\d){1,2})$/;
const ORDINAL = /(?<=\d)(?:st|nd|rd|th)\b/;
const DATE_CHARACTERS = /^[a-z\d ,./\\'()-]{5,60}$/;
// What a formula that refers to an empty cell leaves in a column of dates.
const ZERO_DATE = /^\s*(?:0|00?\W(?:0?1|jan)\W(?:19)?00|0?1\W00?\W(?:19)?00)\s*$/i;

const NOT_A_DATE = new Unreadable('is not a date');

/** The day of one of Excel's day counts, or null if it has none. */
export function dateOfSerial(serial, from1904) {
  const days = Math.floor(Math.round(serial * SECONDS_A_DAY) / SECONDS_A_DAY);
  if (days < 1 || days > LAST_SERIAL) return null;
  const moment = new Date((from1904 ? DAY_ZERO_1904 : DAY_ZERO) + days * SECONDS_A_DAY * 1000);
  return moment.toISOString().slice(0, 10);
}

function monthNamed(word) {
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

/** What a name such as "Diesel Nov-26" says besides its month and year, or null if it names no month. */
export function withoutMonth(name) {
  const words = foldedText(name).match(/[\p{L}\p{M}]+/gu) ?? [];
  return words.some(monthNamed) ? words.filter((word) => !monthNamed(word)).join(' ') : null;
}

function fullYear(digits) {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year < 70 ? 2000 + year : 1900 + year;
}

function splitDate(text) {
  const bare = text.replace(TIME, '').replace(WEEKDAY, '').replace(ORDINAL, '');
  if (!DATE_CHARACTERS.test(bare)) return [];
  const unbroken =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(bare) ?? /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(bare);
  return unbroken?.slice(1) ?? bare.match(/\d+|[a-z]+/g) ?? [];
}

/**
 * The numbers in a cell that is written like a date, whether or not there is such a day, or else null.
 * They are taken day first; `eitherOrder` says that the writing leaves that open.
 *
 * @type {(cell: import('./cells.js').Cell) => { year: number, month: number, day: number, eitherOrder?: boolean } | null}
 */
export const dateParts = remembering((cell) => {
  const parts = splitDate(cell?.date ?? foldedText(cell));
  const [first, second, third] = parts;
  const shape = parts.map((part) => (monthNamed(part) ? 'month' : part.replace(/\d/g, '9'))).join(' ');

  if (/^9999 (99?|month) 99?$/.test(shape)) {
    return { year: Number(first), month: monthNamed(second) || Number(second), day: Number(third) };
  }
  if (/^99? month (99|9999)$/.test(shape)) {
    return { year: fullYear(third), month: monthNamed(second), day: Number(first) };
  }
  if (/^month 99? (99|9999)$/.test(shape)) {
    return { year: fullYear(third), month: monthNamed(first), day: Number(second) };
  }
  if (/^99? 99? (99|9999)$/.test(shape)) {
    return { year: fullYear(third), month: Number(second), day: Number(first), eitherOrder: true };
  }
  return null;
});

// A date whose cell has lost its format shows as Excel's count of days.
function bareSerialDate(cell, from1904) {
  const text = foldedText(cell);
  if (!/^\d{5}(\.\d+)?$/.test(text)) return null;
  const date = dateOfSerial(Number(text), from1904);
  const year = Number(date?.slice(0, 4));
  return year >= FIRST_YEAR && year <= LAST_BARE_YEAR ? date : null;
}

export function looksLikeDate(cell) {
  return cell?.date !== undefined || dateParts(cell) !== null || bareSerialDate(cell) !== null;
}

/** @returns {string | null | Unreadable} */
export function parseDate(cell, { order, from1904 }) {
  if (isBlank(cell) || cell === 0 || (typeof cell === 'string' && ZERO_DATE.test(cell))) return null;
  const parts = dateParts(cell);
  if (!parts) return bareSerialDate(cell, from1904) ?? NOT_A_DATE;
  if (parts.year < FIRST_YEAR) return new Unreadable(`is before ${FIRST_YEAR}`);

  const turned = parts.eitherOrder && order === 'mdy';
  const monthAndDay = turned ? [parts.day, parts.month] : [parts.month, parts.day];
  const date = [parts.year, ...monthAndDay].map((part) => String(part).padStart(2, '0')).join('-');
  if (isIsoDate(date)) return date;
  if (!parts.eitherOrder || monthAndDay[0] <= 12) return NOT_A_DATE;
  return new Unreadable(`is not a date with the ${turned ? 'month' : 'day'} first`);
}
