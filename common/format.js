// Decimals arrive as text and are formatted as text, so no figure is ever rounded by a float.
// Digit grouping is done here because Intl's en-IN support on phones varies by OS.

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const MINUS = '−';

export const isZero = (decimal) => !/[1-9]/.test(decimal);
export const isNegative = (decimal) => String(decimal).startsWith('-') && !isZero(decimal);
export const unsigned = (decimal) => String(decimal).replace('-', '');
const signOf = (decimal) => (isNegative(decimal) ? MINUS : '');

function digits(decimal, minDecimals) {
  const [whole, fraction = ''] = unsigned(decimal).split('.');
  const grouped = whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  const shown = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
  return shown ? `${grouped}.${shown}` : grouped;
}

/** Indian grouping, with every significant decimal and at least `minDecimals` of them. */
export const formatNumber = (decimal, minDecimals = 0) => signOf(decimal) + digits(decimal, minDecimals);

/** Paise show when they are not zero, or always with `paise`. */
export function formatMoney(decimal, { paise = false } = {}) {
  const hasPaise = /\.\d*[1-9]/.test(decimal);
  return `${signOf(decimal)}₹${digits(decimal, paise || hasPaise ? 2 : 0)}`;
}

/** An amount that is taken away: 200 reads −₹200. */
export function formatDeduction(decimal, options) {
  return formatMoney(isNegative(decimal) ? unsigned(decimal) : `-${decimal}`, options);
}

function formatBalance(decimal, options) {
  const amount = formatMoney(unsigned(decimal), options);
  return isZero(decimal) ? amount : `${amount} ${isNegative(decimal) ? 'Cr' : 'Dr'}`;
}

const monthName = (isoMonth) => MONTHS[Number(isoMonth.slice(5, 7)) - 1];
export const shortMonthName = (isoMonth) => monthName(isoMonth).slice(0, 3);

/** 2026-12 reads December 2026. */
export const formatMonth = (isoMonth) => `${monthName(isoMonth)} ${isoMonth.slice(0, 4)}`;

/** 2027-01-06 reads 6 Jan 2027. */
export const formatDate = (isoDate) =>
  `${Number(isoDate.slice(8))} ${shortMonthName(isoDate)} ${isoDate.slice(0, 4)}`;

export const formatRange = ({ from, to }) =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

const BY_KIND = {
  text: String,
  date: formatDate,
  count: (value) => formatNumber(value),
  quantity: (value) => formatNumber(value),
  percent: (value) => `${formatNumber(value)}%`,
  weight: (value) => `${formatNumber(value, 3)} t`,
  litres: (value) => `${formatNumber(value)} L`,
  money: formatMoney,
  rate: formatMoney,
  balance: formatBalance,
};

/** A value of one of the column kinds; a missing one is the empty string. */
export const formatValue = (kind, value, options) =>
  value === null || value === undefined ? '' : BY_KIND[kind](value, options);
