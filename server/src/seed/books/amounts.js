// The generator counts in BigInt: paise for money and rates, thousandths for tonnes and litres.

export const rupees = (whole) => BigInt(whole) * 100n;

export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0n);

const roundedShare = (value, parts, whole) => (value * parts + whole / 2n) / whole;

/** The price in paise of some thousandths at a rate, rounded half up. */
export const priceOf = (thousandths, rate) => roundedShare(thousandths, rate, 1000n);

export const percentOf = (paise, percent) => roundedShare(paise, BigInt(percent), 100n);

export const roundDown = (paise, wholeRupees) => paise - (paise % rupees(wholeRupees));

const IN_THOUSANDTHS = ['gross_wt', 'tare_wt', 'net_wt', 'quantity', 'litres'];

/** A replacer for JSON.stringify that writes these counts as exact decimals. */
export function asDecimal(field, value) {
  return typeof value === 'bigint' ? `${value}e-${IN_THOUSANDTHS.includes(field) ? 3 : 2}` : value;
}
