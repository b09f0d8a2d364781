import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { toCalendarDate, toIsoDate } from './dates.js';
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

export function presetRanges(today, fyStartMonth) {
  return {
    thisMonth: monthRange(today),
    lastMonth: monthRange(today, 1),
    thisQuarter: quarterRange(today),
    lastQuarter: quarterRange(today, 1),
    thisYear: yearRange(today, fyStartMonth),
    lastYear: yearRange(today, fyStartMonth, 1),
  };
}

/** The longest allowed run of whole years that ends with `year`. */
export const longestRangeEnding = (year) => ({
  ...year,
  from: monthRange(year.from, 12 * (MAX_RANGE_YEARS - 1)).from,
});

const asDigits = (isoDate) => Number(isoDate.replaceAll('-', ''));

/** The API's error code for a range of two valid dates, or null when the range is allowed. */
export function rangeProblem(from, to) {
  if (from > to) return 'invalid_range';
  // As YYYYMMDD numbers, the same day one year on is 10,000 more, leap year or not.
  return asDigits(to) - asDigits(from) >= MAX_RANGE_YEARS * 10000 ? 'range_too_long' : null;
}
