export const lengthOf = (cell) => String(cell ?? '').length;

/**
 * Keeps a workbook's rows from when they are read until they are written, so that the database is not
 * held for the slower part. They wait as JSON, which takes a fraction of the memory that arrays would.
 */
export function holdRows() {
  const batches = [];
  // The longest cell of each column.
  const longest = [];
  let count = 0;

  function add(rows) {
    for (const cells of rows) {
      for (const [index, cell] of cells.entries()) {
        if (lengthOf(cell) > lengthOf(longest[index])) longest[index] = cell;
      }
    }
    count += rows.length;
    batches.push(Buffer.from(JSON.stringify(rows)));
  }

  function* release() {
    while (batches.length > 0) yield* JSON.parse(batches.shift());
  }

  return { add, release, longest, count: () => count };
}
