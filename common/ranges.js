import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { isIsoDate, toCalendarDate, toIsoDate } from './dates.js';
import { MAX_RANGE_YEARS } from './limits.js';

// TDS returns are filed for quarters of the tax year, whatever year a company keeps its books by.
const TAX_YEAR_START_MONTH = 4;

/** The period of `months` months that holds `today`, or the one `back` periods before it. */
function periodRange(today, { months, startMonth, back = 0 }) {
  const date = toCalendarDate(today);
  const monthsIn = (date.getMonth() + 1 - startMonth + 12) % months;
  const first = addMonths(startOfMonth(date), -monthsIn - back * months);
  return { from: toIsoDate(first), to: toIsoDate(lastDayOfMonth(addMonths(first, months - 1))) };
}

export const monthRange = (today, back) => periodRange(today, { months: 1, startMonth: 1, back });

const quarterRange = (today, back) =>
  periodRange(today, { months: 3, startMonth: TAX_YEAR_START_MONTH, back });

const yearRange = (today, startMonth, back) => periodRange(today, { months: 12, startMonth, back });

const daysAfter = (day, days) => toIsoDate(addDays(toCalendarDate(day), days));

const dayRange = (day) => ({ from: day, to: day });

export function presetRanges(today, fyStartMonth) {
  return {
    today: dayRange(today),
    yesterday: dayRange(daysAfter(today, -1)),
    thisMonth: monthRange(today),
    lastMonth: monthRange(today, 1),
    thisQuarter: quarterRange(today),
    lastQuarter: quarterRange(today, 1),
    thisYear: yearRange(today, fyStartMonth),
    lastYear: yearRange(today, fyStartMonth, 1),
  };
}

/** How many calendar months a range is made of, or 0 if it starts or ends within a month. */
export function wholeMonthsIn({ from, to }) {
  if (monthRange(from).from !== from || monthRange(to).to !== to) return 0;
  return differenceInCalendarMonths(toCalendarDate(to), toCalendarDate(from)) + 1;
}

/** The range of the same length just after `range` (step 1) or just before it (step -1). Months stay whole. */
export function steppedRange(range, step) {
  const { from, to } = range;
  const months = wholeMonthsIn(range);
  if (months > 0) {
    const back = -step * months;
    return { from: monthRange(from, back).from, to: monthRange(to, back).to };
  }
  const days = differenceInCalendarDays(toCalendarDate(to), toCalendarDate(from)) + 1;
  return { from: daysAfter(from, step * days), to: daysAfter(to, step * days) };
}

/** The longest allowed run of whole years that ends with `year`. */
export const longestRangeEnding = (year) => ({
  ...year,
  from: monthRange(year.from, 12 * (MAX_RANGE_YEARS - 1)).from,
});

/** The longest allowed range that starts with a month and ends the day before `day`. */
export function longestRangeBefore(day) {
  const to = daysAfter(day, -1);
  return { from: monthRange(to, 12 * MAX_RANGE_YEARS - 1).from, to };
}

const asDigits = (isoDate) => Number(isoDate.replaceAll('-', ''));

// As YYYYMMDD numbers, the same day one year on is 10,000 more, leap year or not.
export const isWithinYears = ({ from, to }, years) => asDigits(to) - asDigits(from) < years * 10000;

/** The API's error code for a range of two valid dates, or null when the range is allowed. */
export function rangeProblem(from, to) {
  if (from > to) return 'invalid_range';
  return isWithinYears({ from, to }, MAX_RANGE_YEARS) ? null : 'range_too_long';
}

export const isAllowedRange = ({ from, to }) => isIsoDate(from) && isIsoDate(to) && !rangeProblem(from, to);
