import { isIsoDate } from '../../../common/dates';
import { formatMonth } from '../../../common/format';
import { foldText } from '../../../common/text';

const MONTH_NUMBERS = Array.from({ length: 12 }, (unused, index) => String(index + 1).padStart(2, '0'));
const SEPARATED = /^(\d{1,2})[ ,./-]+(\d{1,2}|[a-z]{3,})[ ,./-]+(\d{2}|\d{4})$/;
// A phone's number pad may have no separator.
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{2}|\d{4})$/;

function monthNumber(typed) {
  if (/^\d/.test(typed)) return typed.padStart(2, '0');
  return MONTH_NUMBERS.find((month) => foldText(formatMonth(`2000-${month}`)).startsWith(typed));
}

/** A date typed day first (6/1/27, 06012027, 6 Jan 2027) or pasted as YYYY-MM-DD, in that last form. Else blank. */
export function readTypedDate(typed) {
  const text = foldText(typed);
  if (isIsoDate(text)) return text;
  const parts = text.match(SEPARATED) ?? text.match(DIGITS_ONLY);
  if (!parts) return '';
  const [, day, month, year] = parts;
  const date = `${year.padStart(4, '20')}-${monthNumber(month)}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : '';
}

/** 2027-01-06 as 06/01/2027. */
export const dayFirst = (date) => date.split('-').reverse().join('/');
