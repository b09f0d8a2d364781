import { inEnglish } from '../../../../../common/exports/copy.js';
import { balanceRows, groupName } from '../../../../../common/exports/rows.js';

const BATCH_ROWS = 1000;

/** A group as one row of a folded `layout`. */
export function groupCells(layout, group, range) {
  const named = { ...group, label: groupName(layout, group, range, inEnglish) };
  return layout.columns.map((column) => column.value(group.totals, named));
}

/** An export's rows in batches, each row as the values of the layout's columns. CSV and workbook both hold these. */
export async function* readCells({ layout, scope, opened, signal }) {
  const { columns } = layout;
  const balances = layout.hasBalance && balanceRows(opened.totals, scope.range, inEnglish);
  let lastGroupKey;

  function toCells({ row, group }) {
    if (layout.isFolded) return groupCells(layout, group, scope.range);
    const startsGroup = group.key !== lastGroupKey;
    lastGroupKey = group.key;
    return columns.map((column) => (column.ofGroup && !startsGroup ? null : column.value(row, group)));
  }

  if (balances) yield [columns.map(({ key }) => balances.opening[key])];
  for await (const batch of opened.batches(BATCH_ROWS)) {
    signal.throwIfAborted();
    yield batch.map(toCells);
  }
  if (balances) yield [columns.map(({ key }) => balances.closing[key])];
}
