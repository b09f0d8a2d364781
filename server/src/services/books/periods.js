import { isIsoDate } from '../../../../common/dates.js';
import { formatDate, formatMonth } from '../../../../common/format.js';
import { monthRange } from '../../../../common/ranges.js';
import { between } from './request.js';

/** A grouping by periods, whose first and last days `bounds(key)` gives. */
function byPeriod({ key, label, bounds }) {
  /** The days of a period that lie in a range, and whether the range cuts it short. */
  function span(period, range) {
    const whole = bounds(period);
    const from = whole.from > range.from ? whole.from : range.from;
    const to = whole.to < range.to ? whole.to : range.to;
    return { from, to, partial: from !== whole.from || to !== whole.to };
  }
  const narrow = (keys) => ({ where: between(bounds(keys[0]).from, bounds(keys.at(-1)).to) });
  return { column: 'date', key, label, span, narrow };
}

const formatted = (date, pattern) => `to_char(${date}::timestamp, '${pattern}') collate "C"`;

export const byDay = {
  ...byPeriod({
    key: formatted('date', 'YYYY-MM-DD'),
    label: formatDate,
    bounds: (day) => ({ from: day, to: day }),
  }),
  isKey: isIsoDate,
};

export const byMonth = byPeriod({
  key: formatted('date', 'YYYY-MM'),
  label: formatMonth,
  bounds: (month) => monthRange(`${month}-01`),
});

// Three months back, the tax year's quarters are the calendar's.
const SHIFTED = "(date - interval '3 months')";
const YEAR_AFTER = "(date + interval '9 months')";

export const byQuarter = byPeriod({
  key: `${formatted(SHIFTED, 'YYYY-')} || ${formatted(YEAR_AFTER, 'YY')} || ${formatted(SHIFTED, ' "Q"Q')}`,
  label: (quarter) => quarter,
  bounds(quarter) {
    const april = `${quarter.slice(0, 4)}-04-01`;
    const monthsIn = 3 * (quarter.at(-1) - 1);
    return { from: monthRange(april, -monthsIn).from, to: monthRange(april, -monthsIn - 2).to };
  },
});
