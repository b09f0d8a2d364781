import { PAGE_SIZE } from '../../../common/limits';

/** Lists give `items` and reports give `groups`; a list is read as one group without a heading. */
const groupsOf = (body) => body.groups ?? [{ key: 'all', label: '', rows: body.items }];

export const rowKey = (row) => row.id ?? row.drill ?? row.key;

export const rowsOf = (body) => groupsOf(body).flatMap((group) => group.rows);

const isFolded = (body) => body.groups?.every((group) => group.rows.length === 0);

/** The keys of what pages count: a folded report's groups, and otherwise rows. */
const pagedKeys = (body) => (isFolded(body) ? body.groups.map(({ key }) => key) : rowsOf(body).map(rowKey));

export function pageCount(body) {
  const isPaged = body?.next_page !== undefined;
  return isPaged ? Math.max(1, Math.ceil(pagedKeys(body).length / PAGE_SIZE)) : 1;
}

const haveSameTotals = (one, other) => JSON.stringify(one.totals) === JSON.stringify(other.totals);

/** A group that a page boundary cuts comes again on the next page, under the same key. */
const cutsGroup = (shown, next) => next.groups?.length > 0 && next.groups[0].key === shown.groups.at(-1).key;

/** Whether `next` was read from the same state of the books as the pages before it. */
export function continues(shown, next) {
  const shownKeys = pagedKeys(shown);
  const seen = new Set(shownKeys);
  return (
    shown.as_of === next.as_of &&
    shown.row_count === next.row_count &&
    haveSameTotals(shown, next) &&
    (!cutsGroup(shown, next) || haveSameTotals(shown.groups.at(-1), next.groups[0])) &&
    // A row that moves leaves the totals as they were, but shifts the row that this page follows.
    (next.follows === undefined || next.follows === shownKeys.at(-1)) &&
    !pagedKeys(next).some((key) => seen.has(key))
  );
}

export function appendPage(shown, next) {
  if (next.items) return { ...next, items: [...shown.items, ...next.items] };
  if (!cutsGroup(shown, next)) return { ...next, groups: [...shown.groups, ...next.groups] };
  const [rest, ...laterGroups] = next.groups;
  const joined = { ...rest, rows: [...shown.groups.at(-1).rows, ...rest.rows] };
  return { ...next, groups: [...shown.groups.slice(0, -1), joined, ...laterGroups] };
}

/** What a body of several pages began with. */
export function firstPage(body) {
  if (pageCount(body) === 1) return body;
  if (body.items) return { ...body, items: body.items.slice(0, PAGE_SIZE), next_page: 2 };
  const groups = [];
  let room = PAGE_SIZE;
  for (const group of body.groups) {
    if (room <= 0) break;
    groups.push({ ...group, rows: group.rows.slice(0, room) });
    room -= Math.max(group.rows.length, 1);
  }
  return { ...body, groups, next_page: 2 };
}
