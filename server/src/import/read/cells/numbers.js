import Big from 'big.js';
import { foldedText, isBlank, isZeroMark, shownText, Unreadable } from './cells.js';
import { suitsMeasure, unitOf } from './unitWords.js';

const RUPEES = /₹|(?<![a-z])(?:rs|inr|re)(?![a-z])\.?/g;
const ONLY_MARK = /\/ ?[-=]+(?=\)?$)/;
const SIDE = /(?<![a-z])(dr|cr)\.?$/;
const NEGATIVE = /^(?:\((.+)\)|\(-\)(.+)|-(.+))$/;
const WHOLE_PART = String.raw`\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}|[1-9]\d{0,2}(?: \d{3})+`;
const DIGITS = new RegExp(String.raw`^(?:(?:${WHOLE_PART})(?:\.\d*)?|\.\d+)(?:e[+-]?\d\d?)?$`);
const LARGE_EXPONENT = /(?:\.(\d*))?e\+?(\d+)$/;
const UNIT_AT_END = /(?:\/ ?|per )?([a-z][a-z.]*|%)$/;
const LONGEST_NUMBER = 60;

const NOT_A_NUMBER = new Unreadable('is not a number');
const SHORTENED = new Unreadable('has lost digits to scientific notation: write it in full');
const ZERO = new Big(0);

/** `dr` or `cr`, where an accounting program has marked the amount so. */
export function sideOf(cell) {
  if (typeof cell !== 'string') return cell?.side;
  return /r/i.test(cell) ? SIDE.exec(foldedText(cell))?.[1] : undefined;
}

/** The unit that a cell such as "24 MT" or "500/ton" gives itself, if it suits the measure. */
export function unitInCell(cell, measure) {
  if (typeof cell !== 'string' || cell.length > LONGEST_NUMBER || /\d$/.test(cell)) return undefined;
  const unit = unitOf(UNIT_AT_END.exec(foldedText(cell))?.[1].replaceAll('.', '') ?? '');
  return unit !== 'rupees' && suitsMeasure(unit, measure) ? unit : undefined;
}

// Excel writes 1.23E+05 into a CSV for 123,456 in a narrow column.
function hasLostDigits(digits) {
  const [, decimals = '', exponent = 0] = LARGE_EXPONENT.exec(digits) ?? [];
  return Number(exponent) > decimals.length;
}

function parseText(cell, measure) {
  let text = foldedText(cell);
  if (text.length > LONGEST_NUMBER) return NOT_A_NUMBER;
  if (unitInCell(cell, measure)) text = text.replace(UNIT_AT_END, '');
  if (measure === 'money') text = text.replace(SIDE, '');
  text = text.replace(RUPEES, '').trim().replace(ONLY_MARK, '').trim();
  // Excel's accounting format shows zero as "₹ -".
  if (isZeroMark(text)) return ZERO;

  const negative = NEGATIVE.test(text);
  const digits = (negative ? text.replace(NEGATIVE, '$1$2$3') : text.replace(/^\+/, '')).trim();
  if (!DIGITS.test(digits)) return NOT_A_NUMBER;
  if (hasLostDigits(digits)) return SHORTENED;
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

/** Whether a cell holds an amount other than zero. */
export function hasAmount(cell) {
  const number = parseNumber(cell, 'money');
  return isNumber(number) && !number.eq(0);
}

export const isNonZero = (decimal) => decimal !== null && /[1-9]/.test(decimal);
