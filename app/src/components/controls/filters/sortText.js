import { column } from '../../../../../common/books/columns';
import { t } from '../../../i18n/translate';

const PERIODS = ['date', 'day', 'month', 'quarter'];
// Their titles make no sense after "Highest" or "Most".
const REWORDED = ['min_rate', 'max_rate', 'avg_rate', 'fuel_percent', 'net_wt'];

function sortedColumn({ figures, line, group }, key) {
  if (key === 'label') return line ?? group;
  return figures.find((figure) => figure.key === key) ?? column(key);
}

/** What is compared, which decides the words for the two directions. */
function natureOf({ field, kind, isFigure }) {
  if (PERIODS.includes(field)) return 'date';
  if (!isFigure) return 'name';
  return kind === 'count' ? 'count' : 'amount';
}

export function sortTitle(layout, key) {
  const sorted = sortedColumn(layout, key);
  const nature = natureOf(sorted);
  if (nature === 'name' || nature === 'date') return t(`sort.by.${nature}`);
  return t(key === 'count' ? `list.${layout.types[0]}s` : sorted.titleKey);
}

/** People look for the largest figure, but read names and days from the start. */
export const fallsAtFirst = (layout, key) =>
  key === layout.order?.replace('-', '') ? layout.order.startsWith('-') : key !== 'label';

const directionKey = (layout, { key, falls }) =>
  `${natureOf(sortedColumn(layout, key))}.${falls ? 'falling' : 'rising'}`;

/** "Highest first", "Oldest first", "A to Z" */
export const directionText = (layout, sort) => t(`sort.direction.${directionKey(layout, sort)}`);

// "Freight" loses its capital, and "TDS" keeps it.
const midSentence = (title) => title.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());

/** "Highest freight", "Fewest trips", "Newest first" */
export function sortText(layout, sort) {
  if (!sortedColumn(layout, sort.key).isFigure) return directionText(layout, sort);
  const figure = REWORDED.includes(sort.key)
    ? t(`sort.figure.${sort.key}`)
    : midSentence(sortTitle(layout, sort.key));
  return t(`sort.${directionKey(layout, sort)}`, { figure });
}
