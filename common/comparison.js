import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { isIsoDate, toCalendarDate, toIsoDate } from './dates.js';
import { toPaise } from './paise.js';
import { rangeProblem } from './ranges.js';

/** Moves a date back by the length of a period: in months for whole months, and otherwise in days. */
function onePeriodBack(date, first, last) {
  if (isFirstDayOfMonth(first) && isLastDayOfMonth(last))
    return addMonths(date, -(differenceInCalendarMonths(last, first) + 1));
  return addDays(date, -(differenceInCalendarDays(last, first) + 1));
}

/**
 * The days that a range is fairly compared with: the period just before it and, while the range is
 * still running, only as much of that as has passed of the range. Null if the range has not begun,
 * or if those days cannot be asked for.
 */
export function comparedRange({ from, to }, today) {
  if (from > today) return null;
  const first = toCalendarDate(from);
  const last = toCalendarDate(to);
  const end = today <= to ? onePeriodBack(toCalendarDate(today), first, last) : addDays(first, -1);
  const range = { from: toIsoDate(onePeriodBack(first, first, last)), to: toIsoDate(end) };
  return isIsoDate(range.from) && !rangeProblem(range.from, range.to) ? range : null;
}

/**
 * How a count or an amount has moved since an `earlier` one. `percent` is the size of the move to the
 * nearest whole number, and null unless the earlier figure is above zero.
 *
 * @returns {{ direction: 'up' | 'down' | 'same', percent: number | null }}
 */
export function changeSince(earlier, current) {
  const base = toPaise(earlier);
  const difference = toPaise(current) - base;
  if (difference === 0n) return { direction: 'same', percent: base > 0n ? 0 : null };
  const size = difference > 0n ? difference : -difference;
  return {
    direction: difference > 0n ? 'up' : 'down',
    percent: base > 0n ? Number((200n * size + base) / (2n * base)) : null,
  };
}
