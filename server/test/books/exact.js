// Exact decimal arithmetic for expected values, in BigInt ten-thousandths.

export function exact(decimal) {
  const [whole, fraction = ''] = String(decimal).split('.');
  return BigInt(whole + fraction.padEnd(4, '0'));
}

export function written(value, decimals = 2) {
  const digits = String(value < 0n ? -value : value).padStart(5, '0');
  return `${value < 0n ? '-' : ''}${digits.slice(0, -4)}.${digits.slice(-4).slice(0, decimals)}`;
}

export const addUp = (rows, field) => rows.reduce((sum, row) => sum + exact(row[field] ?? 0), 0n);

export const total = (rows, field, decimals) => written(addUp(rows, field), decimals);

/** A quotient, rounded half away from zero. */
export function quotient(dividend, divisor, decimals = 2) {
  const size = (value) => (value < 0n ? -value : value);
  const scale = 10n ** BigInt(decimals);
  const units = (size(dividend) * 2n * scale + size(divisor)) / (size(divisor) * 2n);
  const sign = dividend < 0n === divisor < 0n ? 1n : -1n;
  return written((sign * units * 10000n) / scale, decimals);
}

const compare = (a, b) => Number(a > b) - Number(a < b);

/** A sorted copy, by the values that `keysOf` lists. Ties keep their order. */
export const sorted = (items, keysOf) =>
  items.toSorted((a, b) => keysOf(a).reduce((order, key, i) => order || compare(key, keysOf(b)[i]), 0));

export const groupedBy = (rows, keyOf) =>
  [...new Set(rows.map(keyOf))].map((key) => ({ key, rows: rows.filter((row) => keyOf(row) === key) }));

export const folded = (text) => text.trim().replace(/\s+/g, ' ').toLowerCase();
