import { toIsoDate } from '../../../common/dates';
import { formatDate, formatRange, shortMonthName } from '../../../common/format';
import { isWithinYears, wholeMonthsIn } from '../../../common/ranges';
import { t } from '../i18n/translate';

function clockTime(moment) {
  const hours = moment.getHours();
  return `${hours % 12 || 12}:${String(moment.getMinutes()).padStart(2, '0')} ${hours < 12 ? 'am' : 'pm'}`;
}

export function fullMoment(timestamp) {
  const moment = new Date(timestamp);
  return `${formatDate(toIsoDate(moment))}, ${clockTime(moment)}`;
}

/** The time on the device's clock, with its date unless that is today. */
export function recentMoment(timestamp) {
  const moment = new Date(timestamp);
  return toIsoDate(moment) === toIsoDate(new Date()) ? clockTime(moment) : fullMoment(timestamp);
}

export const rangeText = formatRange;

const yearOf = (date) => date.slice(0, 4);
const dayOf = (date) => String(Number(date.slice(8)));
const dayAndMonth = (date) => `${dayOf(date)} ${shortMonthName(date)}`;
const monthAndYear = (date) => `${shortMonthName(date)} ${yearOf(date)}`;

/** A record's date, without the year when the `range` that it is listed for leaves only one. */
export function dateWithin(date, range) {
  const yearIsKnown = range?.from <= date && date <= range.to && isWithinYears(range, 1);
  return yearIsKnown ? dayAndMonth(date) : formatDate(date);
}

/** "1 – 6 Dec 2026". With `withYear: false` it reads "1 – 6 Dec", unless it runs into another year. */
export function shortRangeText({ from, to }, { withYear = true } = {}) {
  if (yearOf(from) !== yearOf(to)) return rangeText({ from, to });
  const end = withYear ? formatDate(to) : dayAndMonth(to);
  if (from === to) return end;
  const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${isOneMonth ? dayOf(from) : dayAndMonth(from)} – ${end}`;
}

/** The shortest name of a range: "Dec 2026", "Oct – Dec 2026", "FY 2026-27" or its days. */
export function periodName(range, yearStartMonth) {
  const { from, to } = range;
  const months = wholeMonthsIn(range);
  const isOneYear = yearOf(from) === yearOf(to);
  if (months === 0) return shortRangeText(range);
  if (months === 1) return monthAndYear(from);
  if (months === 12 && Number(from.slice(5, 7)) === yearStartMonth) {
    const years = isOneYear ? yearOf(from) : `${yearOf(from)}-${yearOf(to).slice(2)}`;
    return t('range.financialYear', { years });
  }
  return `${isOneYear ? shortMonthName(from) : monthAndYear(from)} – ${monthAndYear(to)}`;
}
