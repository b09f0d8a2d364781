import { balanceRows, distinctName, groupName, lacksPan } from '../../../../common/exports/rows';
import { isZero } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { noteRow, printedFacts, recordRow, totalRow, underHeading } from './rows';
import { table } from './table';

/** A group's name is its heading, and its own figures are a note, unless each group is one row. So is a mismatch. */
function printedColumns({ columns, group, lead, isFolded }) {
  return columns
    .filter((column) => isFolded || (column !== group && !column.ofGroup))
    .filter((column) => column.key !== 'mismatch')
    .map((column) => ({ ...column, showsZero: column.key === lead.key || column.key === 'balance' }));
}

function printedRows(columns, row, { records_pans: recordsPans }) {
  const shown = { ...row };
  if ('label' in row) shown.label = distinctName(row, t);
  if (lacksPan(row, recordsPans)) shown.pan = t('export.noPan');
  const notes = row.mismatch ? [noteRow(t('pdf.mismatch', { voucher: row.voucher_no }))] : [];
  return [recordRow(columns, shown), ...notes];
}

/** Such as a party's money on account, which its subtotal does not take off. */
function groupNotes({ groupFigures, lead }, totals) {
  const saysNothingNew = ({ key }) =>
    isZero(totals[key]) || (key === 'payable' && totals[key] === totals[lead.key]);
  const facts = printedFacts(
    groupFigures.filter((figure) => !saysNothingNew(figure)),
    totals,
  );
  return facts.length > 0
    ? [noteRow(joinWithDots(...facts.map(({ label, value }) => `${label} ${value}`)))]
    : [];
}

function groupRows(layout, columns, group, { scope, groups }) {
  const name = groupName(layout, group, scope.range, t);
  if (layout.isFolded) return [recordRow(columns, group.totals, { ...group, label: name })];

  const rows = group.rows.flatMap((row) => printedRows(columns, row, scope));
  if (!layout.group) return rows;
  // A subtotal of one row, or of the only group, would say the same thing twice.
  if (group.rows.length > 1 && groups.length > 1) {
    rows.push(totalRow(columns, t('pdf.subtotal', { group: name }), group.totals));
  }
  rows.push(...groupNotes(layout, group.totals));
  // Each row of a day or a month has its date, which is all that a heading would say.
  return ['day', 'month'].includes(layout.group.field) ? rows : underHeading(name, rows);
}

function balanceRow(columns, { type, ...values }) {
  const { cells } = recordRow(
    columns.filter(({ key }) => key in values),
    values,
  );
  return { cells: { ...cells, type: [type] }, style: 'total', isBold: true };
}

/** The rows of a list or a report, with their subtotals, balances and total. */
export function reportTable(layout, report) {
  const { scope, totals, groups } = report;
  const columns = printedColumns(layout);
  const rows = groups.flatMap((group) => groupRows(layout, columns, group, report));
  rows.push(totalRow(columns, t('export.total'), totals));
  if (!layout.hasBalance) return table(columns, rows);

  const { opening, closing } = balanceRows(totals, scope.range, t);
  const entries = groups.length > 0 ? rows : [];
  return table(columns, [balanceRow(columns, opening), ...entries, balanceRow(columns, closing)]);
}
