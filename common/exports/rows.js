import { formatRange, isZero } from '../format.js';
import { monthRange } from '../ranges.js';
import { foldText } from '../text.js';

export const nameOrBlank = (name, t) => (foldText(name ?? '') ? name : t('export.blank'));

/** A group's or a summary line's name, numbered when another has the same. */
export function distinctName({ label, namesake }, t) {
  return namesake ? `${nameOrBlank(label, t)} (${namesake})` : nameOrBlank(label, t);
}

/** The rows that go before and after a running balance, each as its cells by the key of their column. */
export function balanceRows(totals, range, t) {
  return {
    opening: { date: range.from, type: t('export.opening'), balance: totals.opening },
    closing: { date: range.to, type: t('export.closing'), balance: totals.closing },
  };
}

/** The name that goes with a group's subtotal. A month that the range cuts short says which days it has. */
export function groupName(layout, group, range, t) {
  if (layout.group?.field !== 'month') return distinctName(group, t);
  const month = monthRange(`${group.key}-01`);
  if (range.from <= month.from && range.to >= month.to) return group.label;
  const from = range.from > month.from ? range.from : month.from;
  const to = range.to < month.to ? range.to : month.to;
  return `${group.label} (${t('export.only')} ${formatRange({ from, to })})`;
}

/** Whether `totals` are of unpaid trips that all lack a hire, so that what is to pay is unknown and not zero. */
export const knowsNoHire = (totals) =>
  totals.trips_without_hire > 0 && totals.trips_without_hire === totals.trips;

/** Whether a column's zero in `totals` stands for an amount that the books do not record. */
export const isUnknown = ({ key }, totals) => ['hire', 'to_pay'].includes(key) && knowsNoHire(totals);

/** The columns that `totals` has a figure for. */
export const totalledColumns = (columns, totals) =>
  columns.filter(
    (column) =>
      column.isFigure && !column.ofGroup && totals[column.key] !== undefined && !isUnknown(column, totals),
  );

/** Whether a voucher or a payee had TDS deducted with no PAN to report it under, in books that record PANs. */
export const lacksPan = (row, recordsPans) => recordsPans && row.pan === null && !isZero(row.tds);
