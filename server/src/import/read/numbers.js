import Big from 'big.js';
import { foldedText, isBlank, isZeroMark, shownText, Unreadable } from './cells.js';

const RUPEES = /₹|(?<![a-z])(?:rs|inr|re)(?![a-z])\.?/g;
const ONLY_MARK = /\/ ?[-=]+(?=\)?$)/;
const SIDE = /(?<![a-z])(dr|cr)\.?$/;
const NEGATIVE = /^(?:\((.+)\)|\(-\)(.+)|-(.+))$/;
const WHOLE_PART = String.raw`\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}|[1-9]\d{0,2}(?: \d{3})+`;
// A positive exponent is refused: Excel writes 1.23E+05 for a figure whose other digits it has dropped.
const DIGITS = new RegExp(String.raw`^(?:(?:${WHOLE_PART})(?:\.\d*)?|\.\d+)(?:e-\d\d?)?$`);
const LONGEST_NUMBER = 60;

const NOT_A_NUMBER = new Unreadable('is not a number');
const ZERO = new Big(0);

/** `dr` or `cr`, where an accounting program has marked the amount so. */
export function sideOf(cell) {
  if (typeof cell !== 'string') return cell?.side;
  return /r/i.test(cell) ? SIDE.exec(foldedText(cell))?.[1] : undefined;
}

function parseText(cell, measure) {
  let text = foldedText(cell);
  if (text.length > LONGEST_NUMBER) return NOT_A_NUMBER;
  if (measure === 'percent') text = text.replace(/%$/, '');
  if (measure === 'money') text = text.replace(SIDE, '');
  text = text.replace(RUPEES, '').trim().replace(ONLY_MARK, '').trim();
  // Excel's accounting format shows zero as "₹ -".
  if (isZeroMark(text)) return ZERO;

  const negative = NEGATIVE.test(text);
  const digits = (negative ? text.replace(NEGATIVE, '$1$2$3') : text.replace(/^\+/, '')).trim();
  if (!DIGITS.test(digits)) return NOT_A_NUMBER;
  const size = new Big(digits.replace(/[, ]/g, ''));
  return negative ? size.neg() : size;
}

/**
 * A cell's exact number, or null if it is blank. An amount marked Dr or Cr comes without that sign.
 *
 * @returns {Big | null | Unreadable}
 */
export function parseNumber(cell, measure) {
  if (isZeroMark(cell)) return ZERO;
  if (isBlank(cell)) return null;
  if (typeof cell === 'string') return parseText(cell, measure);
  // Excel's own fifteen digits, which make 9702.425 of the binary 9702.424999999999.
  if (typeof cell === 'number') return new Big(shownText(cell));
  if (cell.date) return new Unreadable('is a date, not a number');
  if (cell.number === undefined) return NOT_A_NUMBER;

  const number = parseNumber(cell.number);
  if (!cell.percent) return number;
  return measure === 'percent' ? number.times(100) : new Unreadable('is a percentage, not an amount');
}

/**
 * Decimal text at the field's places, rounded half up.
 *
 * @returns {string | Unreadable}
 */
export function toDecimal(number, { places, digits }) {
  const rounded = number.round(places, Big.roundHalfUp);
  if (rounded.e >= digits)
    return new Unreadable(`is too large: the books hold ${digits} digits before the point`);
  return rounded.toFixed(places);
}

export const isNumber = (value) => value instanceof Big;

export const isNonZero = (decimal) => decimal !== null && /[1-9]/.test(decimal);
