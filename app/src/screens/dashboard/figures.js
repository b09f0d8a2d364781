import { DASH } from '../../../../common/books/columns';
import { changeSince } from '../../../../common/comparison';
import { formatMoney, formatNumber, formatValue } from '../../../../common/format';
import { t } from '../../i18n/translate';

/** The dashboard's eight figures, each with the screen that has the same total for the same dates. */
const FIGURES = {
  trip_income: { kind: 'money', screen: 'report', name: 'trip-income' },
  trip_count: { kind: 'count', screen: 'list', name: 'trips' },
  fuel_spend: { kind: 'money', screen: 'report', name: 'diesel' },
  fuel_entry_count: { kind: 'count', screen: 'report', name: 'diesel' },
  voucher_total: { kind: 'money', screen: 'vouchers' },
  bill_total: { kind: 'money', screen: 'report', name: 'bill-register' },
  trucks_used: { kind: 'count', screen: 'report', name: 'transport-summary' },
  // No screen counts drivers, so this leads to the trips that name them.
  drivers: { kind: 'count', screen: 'list', name: 'trips' },
};

export const figureText = (field, dashboard) =>
  dashboard ? formatValue(FIGURES[field].kind, dashboard[field]) : DASH;

export function linkBehind(field, range) {
  const { screen, name } = FIGURES[field];
  return [screen, { name, ...range }];
}

function wordsOfChange(field, percent, earlier, current) {
  if (FIGURES[field].kind === 'count') return { text: formatNumber(Math.abs(current - earlier)) };
  const from = t('change.from', { amount: formatMoney(earlier) });
  if (percent === null) return { text: from };
  const brief = percent === 0 ? '<1%' : `${formatNumber(percent)}%`;
  return { text: `${brief} ${from}`, brief };
}

function changeBetween(field, earlier, current) {
  const { direction, percent } = changeSince(earlier, current);
  if (direction === 'same') return { direction, text: t('change.same') };
  return { direction, ...wordsOfChange(field, percent, earlier, current) };
}

/**
 * A figure's change as `{ direction, text }`: "12% from ₹2,39,650" for an amount, and "2" for a count.
 * A percentage also comes alone, as `brief`. The earlier days end with today's match, so records dated after
 * today take no part, and a change that is not the whole figure's says so.
 */
export function changeOf(field, earlierDashboard, dashboard) {
  const current = (dashboard.up_to_today ?? dashboard)[field];
  const change = changeBetween(field, earlierDashboard[field], current);
  if (current === dashboard[field]) return change;
  return {
    direction: change.direction,
    text: t('change.asOfToday', { change: change.brief ?? change.text }),
  };
}
