import { toIsoDate } from '../../../common/dates';
import { formatDate, shortMonthName } from '../../../common/format';
import { monthRange } from '../../../common/ranges';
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

export const rangeText = ({ from, to }) =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

/** "Dec 2026" for a range that is exactly one month, otherwise null. */
export function wholeMonthText({ from, to }) {
  const month = monthRange(from);
  return month.from === from && month.to === to ? `${shortMonthName(from)} ${from.slice(0, 4)}` : null;
}

/** The range that figures cover or, without one, the day that they stand at. */
export const coverageText = (range, body) =>
  range ? rangeText(range) : body && t('range.asOf', { date: formatDate(body.as_of) });
