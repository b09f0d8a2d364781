// Exact arithmetic on amounts, which the API sends as text with two decimals.

/** "-12.5" gives -1250n. */
export function toPaise(amount) {
  const [whole, fraction = ''] = String(amount).split('.');
  return BigInt(whole + fraction.padEnd(2, '0'));
}

/** -1250n gives "-12.50". */
export function fromPaise(paise) {
  const digits = String(paise < 0n ? -paise : paise).padStart(3, '0');
  return `${paise < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
