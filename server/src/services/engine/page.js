import { openView } from './openView.js';

export const pageSlice = ({ page, page_size }) => ({ offset: (page - 1) * page_size, limit: page_size });

const keyOf = (row) => row.id ?? row.drill ?? row.key;

function gather(entries, { isFolded }) {
  const groups = new Map();
  for (const { row, group } of entries) {
    if (!groups.has(group.key)) groups.set(group.key, { ...group, rows: [] });
    if (!isFolded) groups.get(group.key).rows.push(row);
  }
  return [...groups.values()];
}

/**
 * One page of a view, as the API sends it.
 * @param {import('./view.js').View} view
 * @param {{page: number, page_size: number}} paging
 */
export async function readPage(trx, view, paging) {
  const { offset, limit } = pageSlice(paging);
  // The row before the page tells a client whether the pages that it holds still join this one.
  const slice = offset === 0 ? { offset, limit } : { offset: offset - 1, limit: limit + 1 };
  const { totals, rowCount, blankCount, groupCount, batches } = await openView(trx, view, slice);
  const { value: entries = [] } = await batches(slice.limit).next();
  const before = offset === 0 ? undefined : entries.shift();
  const hasMore = (view.isFolded ? groupCount : rowCount) > offset + limit;
  return {
    totals,
    row_count: rowCount,
    blank_count: blankCount,
    group_count: groupCount,
    groups: gather(entries, view),
    follows: before ? keyOf(before.row) : null,
    next_page: hasMore ? paging.page + 1 : null,
  };
}
