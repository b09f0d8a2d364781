import { distinctName, groupName, lacksPan } from '../../../../common/exports/rows';
import { t } from '../../i18n/translate';
import { belongingTo, betweenBalances, factsInLine, noteRow, recordRow, totalRow, unlessZero } from './rows';
import { table } from './table';

/**
 * What a spreadsheet repeats down a column, a PDF says once, in a heading or a note. The lead figure shows
 * even a zero, except that "₹0.00 to pay" would tell an owner whose trips have no hire that nothing is due.
 */
function printedColumns({ columns, group, lead, isFolded }) {
  const isSaidOnce = (column) => column === group || column.ofGroup || column.key === 'mismatch';
  const printed = columns
    .filter((column) => isFolded || !isSaidOnce(column))
    .map((column) => ({ ...column, showsZero: column.key === lead.key && lead.key !== 'to_pay' }));
  // Text comes first, since it would run into a right-aligned figure before it.
  return [...printed.filter(({ isFigure }) => !isFigure), ...printed.filter(({ isFigure }) => isFigure)];
}

function printedRows(columns, row, scope) {
  const shown = { ...row };
  if ('label' in row) shown.label = distinctName(row, t);
  if (lacksPan(row, scope.records_pans)) shown.pan = t('export.noPan');
  const notes = row.mismatch ? [noteRow(t('pdf.mismatch', { voucher: row.voucher_no }))] : [];
  return [recordRow(columns, shown), ...notes];
}

function groupRows(layout, columns, group, { scope, groups }) {
  const name = groupName(layout, group, scope.range, t);
  if (layout.isFolded) return [recordRow(columns, group.totals, { ...group, label: name })];

  const rows = group.rows.flatMap((row) => printedRows(columns, row, scope));
  if (!layout.group) return rows;

  // Each row of a day or a month has its date, which is all that a heading would say.
  const isPeriod = ['day', 'month'].includes(layout.group.field);
  const repeatsTotal = isPeriod && groups.length === 1;
  if (group.rows.length > 1 && !repeatsTotal) {
    rows.push(totalRow(columns, t('pdf.subtotal', { group: name }), group.totals));
  } else if (isPeriod) {
    // Without its own rule, a day's only row would look like a part of the next day's subtotal.
    rows.push({ ...rows.pop(), endsGroup: true });
  }
  // Such as a party's money on account, which its subtotal does not take off.
  const note = factsInLine(unlessZero(layout.groupFigures, group.totals), group.totals);
  if (note) rows.push(noteRow(t('pdf.notDeducted', { amounts: note })));

  return isPeriod ? rows : [{ label: name, isBold: true }, ...belongingTo(name, rows)];
}

/** The rows of a list or a report, with their subtotals, balances and total. */
export function reportTable(layout, report) {
  const { scope, totals, groups } = report;
  const columns = printedColumns(layout);
  const rows = groups.flatMap((group) => groupRows(layout, columns, group, report));
  if (layout.hasBalance) return table(columns, betweenBalances(columns, rows, totals, scope.range));
  return table(columns, [...rows, totalRow(columns, t('export.total'), totals)]);
}
