import { foldText } from '../../../../../common/text.js';

/**
 * A cell of any file type. It is an object where a workbook knows more than the bare value: `text` is what
 * Excel shows, and `fault` says why it has no value.
 *
 * @typedef {undefined | string | number | {
 *   text: string, number?: number, date?: string, percent?: boolean, side?: 'dr' | 'cr', fault?: string
 * }} Cell
 */

/**
 * @typedef {object} Grid
 * @property {string} name
 * @property {Cell[][]} rows Either level may have holes.
 * @property {{ top: number, bottom: number, left: number, right: number }[]} merges
 * @property {boolean} [hidden]
 * @property {boolean} [from1904] Its dates count days from 1904, not 1900.
 * @property {string} [separator] What parts a CSV's cells.
 * @property {boolean} [endsMidLine] A CSV's last row has no line ending.
 */

/** Stands in for the value of a cell that cannot be read. `reason` follows the cell's text in a message. */
export class Unreadable {
  constructor(reason) {
    this.reason = reason;
  }
}

const GAP = String.raw`[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*`;
const NOTHING = new RegExp(`^${GAP}$`, 'u');
const ZERO_MARK = new RegExp(String.raw`^${GAP}(?:[\p{Pd}\u2212]+|nill?)${GAP}$`, 'iu');
const BLANK_MARK = new RegExp(String.raw`^${GAP}(?:\.|null|n/?a|n\.a\.?)${GAP}$`, 'iu');
const ERROR_TEXT = /^\s*(?:#(?:N\/A|NAME\?|[A-Z/0]+!)|#{3,}|Err:\d+)\s*$/;
// The two ways that programs keep Excel from turning a CSV's 0012 into 12.
const TEXT_GUARD = /^(?:="(.*)"|'([\d=+@-].*))$/s;
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
const LONGEST_QUOTE = 40;

export function shownText(cell) {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return cell?.text ?? cell ?? '';
}

export const isEmpty = (cell) => cell === undefined || (typeof cell === 'string' && NOTHING.test(cell));

/** `-` or `nil`: zero among numbers, and blank elsewhere. */
export const isZeroMark = (cell) => typeof cell === 'string' && ZERO_MARK.test(cell);

export function isBlank(cell) {
  if (typeof cell !== 'string') return cell === undefined;
  return isEmpty(cell) || isZeroMark(cell) || BLANK_MARK.test(cell);
}

export function faultOf(cell) {
  if (typeof cell === 'string') return ERROR_TEXT.test(cell) ? 'is an error, not a value' : undefined;
  return cell?.fault;
}

export function typedText(cell) {
  const text = shownText(cell).replace(CONTROL_CHARACTERS, '').trim();
  return text.replace(TEXT_GUARD, '$1$2').toWellFormed();
}

export const foldedText = (cell) => foldText(typedText(cell));

/** A cell's text on one short line, for a message. */
export function briefText(cell) {
  const text = typedText(cell).replace(/\s+/g, ' ');
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).toWellFormed()}…` : text;
}

export function columnLetter(index) {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}

const MOST_REMEMBERED = 5000;

/** A register repeats its dates, names and rates thousands of times, so each is read once. */
export function remembering(read) {
  const known = new Map();
  return (cell) => {
    let value = known.get(cell);
    if (value === undefined) {
      value = read(cell);
      if (known.size < MOST_REMEMBERED) known.set(cell, value);
    }
    return value;
  };
}
