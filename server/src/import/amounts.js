import Big from 'big.js';

/** The exact sum of a field over some rows, as decimal text. */
export function sumOf(rows, field, places = 2) {
  return rows.reduce((sum, row) => sum.plus(row[field] ?? 0), new Big(0)).toFixed(places);
}
