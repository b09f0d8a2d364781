import { setImmediate } from 'node:timers/promises';
import { inEnglish } from '../../../../../common/exports/copy.js';
import { balanceRows, groupName, isUnknown } from '../../../../../common/exports/rows.js';

const BATCH_ROWS = 1000;

/** A group as one row of a folded `layout`. */
export function groupCells(layout, group, range) {
  const named = { ...group, label: groupName(layout, group, range, inEnglish) };
  return layout.columns.map((column) =>
    isUnknown(column, group.totals) ? null : column.value(group.totals, named),
  );
}

// The database reads the next batch while this one is used.
async function forEachBatch(batches, use) {
  let current = await batches.next();
  while (!current.done) {
    [current] = await Promise.all([batches.next(), setImmediate(current.value).then(use)]);
  }
}

/** Hands `take` an export's rows in batches, each row as the values of the layout's columns. */
export async function readCells({ layout, scope, opened }, take) {
  const { columns } = layout;
  const balances = layout.hasBalance && balanceRows(opened.totals, scope.range, inEnglish);
  let lastGroupKey;

  function toCells({ row, group }) {
    if (layout.isFolded) return groupCells(layout, group, scope.range);
    const startsGroup = group.key !== lastGroupKey;
    lastGroupKey = group.key;
    return columns.map((column) => (column.ofGroup && !startsGroup ? null : column.value(row, group)));
  }

  if (balances) take([columns.map(({ key }) => balances.opening[key])]);
  await forEachBatch(opened.batches(BATCH_ROWS), (batch) => take(batch.map(toCells)));
  if (balances) take([columns.map(({ key }) => balances.closing[key])]);
}
