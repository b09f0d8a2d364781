import { setImmediate } from 'node:timers/promises';
import { readOverview } from './overview.js';

const byKey = (entries) => new Map(entries.map((entry) => [entry.key, entry]));

/** Gives groups or lines their labels, and whatever further details their grouping has. */
async function describe(grouping, entries) {
  if (entries.length === 0) return [];
  let described = entries.map((entry) => ({ ...entry, label: entry.label ?? grouping.label(entry.key) }));
  for (const readDetails of grouping.details ?? []) {
    const detailsByKey = byKey(await readDetails(described));
    described = described.map((entry) => {
      const details = detailsByKey.get(entry.key);
      return { ...entry, ...details, totals: { ...entry.totals, ...details?.totals } };
    });
  }
  return described;
}

async function readGroups(view, overview) {
  const groups = await describe(view.group, overview.groups);
  return groups.map(({ start, ...group }) => ({ ...group, drill: view.group.drill?.(group.key) }));
}

async function readLines(view, overview) {
  const lines = await describe(view.line, overview.lines);
  return lines.map(({ key, totals, ...line }) => ({
    ...line,
    ...totals,
    drill: view.line.drill?.(key, line.group_key) ?? key,
  }));
}

async function findRecords(trx, view, { groups }, { offset, limit }) {
  // Earlier groups are left out of the query, which need not count its way past their records.
  const withinGroups = { offset: offset - groups[0].start, limit };
  return (await view.findRecords(view, groups, withinGroups).execute(trx)).rows;
}

/** The rows of a slice, each with its `group_key`. */
function findRows(trx, view, overview, groups, slice) {
  if (groups.length === 0) return [];
  if (view.isFolded) return groups.map(({ key, totals }) => ({ ...totals, key, group_key: key }));
  return view.line ? readLines(view, overview) : findRecords(trx, view, overview, slice);
}

/** Yields `rows` as `fill` completes them. The database reads each batch while the caller works on the one before. */
async function* fillInBatches(rows, size, fill) {
  let batch = await fill(rows.splice(0, size));
  while (rows.length > 0) {
    const next = fill(rows.splice(0, size));
    const settled = Promise.allSettled([next]);
    try {
      // Lets the query leave before the caller takes up the thread.
      await setImmediate();
      yield batch;
    } finally {
      // A caller that gives up must not end the transaction under a running query.
      await settled;
    }
    batch = await next;
  }
  if (batch.length > 0) yield batch;
}

/**
 * Opens a slice of a view: its `totals`, its counts, and the `groups` that the slice touches.
 * `batches(size)` then yields the slice's rows as `{ row, group }`, so that an export never holds all its records
 * at once. A folded view's rows are its groups' totals.
 * @param {import('./view.js').View} view
 * @param {import('./view.js').Slice} slice
 */
export async function openView(trx, view, slice) {
  const overview = await readOverview(trx, view, slice);
  const groups = await readGroups(view, overview);
  const groupsByKey = byKey(groups);
  const fill = view.isFolded || view.line ? async (rows) => rows : view.fillRecords;

  async function* batches(size) {
    const rows = await findRows(trx, view, overview, groups, slice);
    for await (const batch of fillInBatches(rows, size, fill)) {
      yield batch.map((row) => ({ row, group: groupsByKey.get(row.group_key) }));
    }
  }

  return {
    totals: overview.totals,
    rowCount: overview.row_count,
    blankCount: overview.blank_count,
    groupCount: overview.group_count,
    groups,
    batches,
  };
}
