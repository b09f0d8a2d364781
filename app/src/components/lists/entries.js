/**
 * Flattens sections of `{ key, heading, rows }` into a list's entries. Each row is what RecordRow
 * takes, with a `key` that is unique in its section.
 */
export function toEntries(sections) {
  return sections.flatMap(({ key, heading, rows }, position) => [
    ...(heading ? [{ key, heading }] : []),
    ...rows.map(({ key: rowKey, ...row }, index) => ({
      key: `${key}/${rowKey}`,
      row,
      first: index === 0,
      // Without a heading between them, two sections' cards would touch.
      apart: index === 0 && position > 0 && !heading,
      last: index === rows.length - 1,
    })),
  ]);
}
