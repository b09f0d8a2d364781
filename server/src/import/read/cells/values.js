import { faultOf, foldedText, isBlank, typedText, Unreadable } from './cells.js';
import { parseDate } from './dates.js';
import { isNumber, parseNumber, sideOf, toDecimal, unitInCell } from './numbers.js';

const TONNES_IN = { kg: '0.001', quintal: '0.1' };

const CASH = /\bcash\b/;
const BANK =
  /\b(?:bank|neft|rtgs|imps|upi|cheque|check|chq|dd|draft|ecs|nach|online|net ?banking|transfer|card|g ?pay|google pay|phone ?pe|paytm)\b/;
const CREDIT = /\b(?:credit|cr|udhaa?r|on account)\b/;
const CANCELLED = /(?<!\b(?:not|non|un) )\b(?:cancel|cancell?ed|void|voided)\b/;
const LUMP_SUM = /^\s*(?:fix|fixed|ftl|lump ?sum|l\.?s\.?)\s*$/i;
const NON_BILLED = /^(?:non|not|un) ?billed$/;

function wordsOf(cell) {
  return foldedText(cell)
    .replaceAll('.', '')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function readMode(cell, { values }) {
  const words = wordsOf(cell);
  const [cash, other] = values;
  const saysCash = CASH.test(words);
  const saysOther = BANK.test(words) || (other === 'credit' && CREDIT.test(words));
  if (saysCash === saysOther) return new Unreadable(`is not a mode: write ${cash} or ${other}`);
  return saysCash ? cash : other;
}

function readStatus(cell) {
  const words = wordsOf(cell);
  if (CANCELLED.test(words)) return 'cancelled';
  return NON_BILLED.test(words) ? 'non_billed' : 'billed';
}

function readNumber(cell, field, { unit, usualSide }) {
  if (field.measure === 'rate' && LUMP_SUM.test(cell)) return null;
  let number = parseNumber(cell, field.measure);
  if (!isNumber(number)) return number;

  const side = sideOf(cell);
  if (side === 'cr' && field.creditIsNegative) number = number.neg();
  if (side && usualSide && side !== usualSide && !field.creditIsNegative && !number.eq(0)) {
    return new Unreadable('is marked unlike others in its column: write it as a plain or a minus amount');
  }

  const tonnes = TONNES_IN[unitInCell(cell, field.measure) ?? unit];
  if (tonnes) number = field.measure === 'rate' ? number.div(tonnes) : number.times(tonnes);
  return toDecimal(number, field);
}

/**
 * A cell as a row holds it, or null if it is blank.
 *
 * @param {import('./cells.js').Cell} cell
 * @param {import('../../kinds.js').Field} field
 * @param {{ unit?: string, usualSide?: string, order?: string, from1904?: boolean }} [manner] How its
 *   column is written.
 * @returns {string | null | Unreadable}
 */
export function readValue(cell, field, manner = {}) {
  const fault = faultOf(cell);
  if (fault) return new Unreadable(fault);
  if (field.type === 'number') return readNumber(cell, field, manner);
  if (field.type === 'date') return parseDate(cell, manner);
  // A formula that refers to an empty cell gives zero.
  if (isBlank(cell) || cell === 0) return null;
  if (field.type === 'mode') return readMode(cell, field);
  if (field.type === 'status') return readStatus(cell);
  return typedText(cell) || null;
}
