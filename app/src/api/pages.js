/** Lists give `items` and reports give `groups`; a list is read as one group without a heading. */
export const groupsOf = (body) => body.groups ?? [{ key: 'all', label: '', rows: body.items }];

export const rowKey = (row) => row.id ?? row.drill ?? row.key;

export const rowsOf = (body) => groupsOf(body).flatMap((group) => group.rows);

/** Whether `next` was read from the same state of the books as the pages before it. */
export function continues(shown, next) {
  const seen = new Set(rowsOf(shown).map(rowKey));
  return (
    shown.as_of === next.as_of &&
    // Lists without totals name the row before the page instead.
    (next.follows === undefined || next.follows === rowKey(rowsOf(shown).at(-1))) &&
    JSON.stringify(shown.totals) === JSON.stringify(next.totals) &&
    !rowsOf(next).some((row) => seen.has(rowKey(row)))
  );
}

export function appendPage(shown, next) {
  if (next.items) return { ...next, items: [...shown.items, ...next.items] };
  const last = shown.groups.at(-1);
  const [first, ...others] = next.groups;
  // A group cut by the page boundary comes again under the same key.
  const groups =
    first?.key === last.key
      ? [...shown.groups.slice(0, -1), { ...first, rows: [...last.rows, ...first.rows] }, ...others]
      : [...shown.groups, ...next.groups];
  return { ...next, groups };
}
