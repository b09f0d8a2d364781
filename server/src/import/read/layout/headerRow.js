import { createHash } from 'node:crypto';
import { columnLetter, foldedText, isBlank, typedText } from '../cells/cells.js';
import { looksLikeDate } from '../cells/dates.js';
import { isNumber, parseNumber } from '../cells/numbers.js';
import { isKnownHeader, spellingOf } from './headers.js';

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} letter
 * @property {string} header
 * @property {string} id Stays the same when other columns come, go or move.
 */

const ROWS_SEARCHED = 100;
const LEDGER_MARKS = ['to', 'by', 'dr', 'cr'];
// Under "CGST" or "Toll", these do not mean what they would alone.
const DEPENDENT_WORD = /^(?:rate|amount|amt|value|total|no|number|date|name|qty|quantity)\b\W*(?:\(.*)?$/i;

const isValue = (cell) => !isBlank(cell) && (looksLikeDate(cell) || isNumber(parseNumber(cell, 'money')));
const headerText = (cell) => (isBlank(cell) ? '' : typedText(cell).replace(/\s+/g, ' '));
const countFilled = (headers) => headers.filter(Boolean).length;

export const countKnownHeaders = (headers) => new Set(headers.filter(isKnownHeader)).size;

/** The key under which a company's answers about these headers are kept. */
export function signatureOf(headers) {
  const spellings = headers.map(spellingOf).filter(Boolean).sort();
  return createHash('sha256').update(spellings.join('\n')).digest('hex').slice(0, 32);
}

function joinHeader(above, below, { alone, certain }) {
  if (!above || !below || above === below) return below || above;
  const known = [`${above} ${below}`, `${below} ${above}`].find(isKnownHeader);
  if (known) return known;
  const qualifies = certain && DEPENDENT_WORD.test(below) && (alone || isKnownHeader(above));
  return isKnownHeader(below) && !qualifies ? below : `${above} ${below}`;
}

/** One header from two rows, where "Weight" stands over "Gross", "Tare" and "Net". */
function joinRows(upper, lower, merges) {
  let caption = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const below = lower[index] ?? '';
    // A CSV has no merges, so a caption is taken to run on until the next one or a gap.
    if (upper[index] || !below) caption = upper[index] ?? '';
    const merged = merges.some(({ left, right }) => left < index && index <= right);
    const alone = Boolean(upper[index]) && (Boolean(upper[index + 1]) || !lower[index + 1]);
    const certain = Boolean(upper[index]) || merged;
    const header = joinHeader(caption, below, { alone, certain });
    return certain || isKnownHeader(header) ? header : below;
  });
}

function topLines(grid) {
  const lines = [];
  for (let index = 0; index < grid.rows.length && lines.length < ROWS_SEARCHED; index++) {
    const cells = grid.rows[index];
    if (!cells || cells.every(isBlank)) continue;
    lines.push({
      first: index,
      last: index,
      headers: Array.from(cells, headerText),
      hasValues: cells.some(isValue),
    });
  }
  return lines;
}

function joinLines(upper, lower, grid, scoreOf) {
  if (!upper || upper.last + 1 !== lower.first || upper.hasValues || lower.hasValues) return null;
  const merges = grid.merges.filter(({ top }) => top === upper.first);
  const headers = joinRows(upper.headers, lower.headers, merges);
  const score = scoreOf(headers);
  const gain = score - Math.max(upper.score, lower.score);
  const upperIsHeader = upper.score > 0 && countFilled(upper.headers) > 1;
  if (gain < 0 || (gain === 0 && !upperIsHeader)) return null;
  return { first: upper.first, last: lower.last, headers, score };
}

function outranks(line, best) {
  if (line.score < 2 && (line.hasValues || countFilled(line.headers) < 2)) return false;
  if (!best || line.score > best.score) return true;
  if (line.score < best.score) return false;
  // Of equals the first is the header, unless this one continues it, or neither has a known word.
  return (
    line.first === best.first || (line.score === 0 && countFilled(line.headers) > countFilled(best.headers))
  );
}

// Under "Particulars", Tally puts To or By in one column and the name in the next, which has no header.
function stepPastLedgerMarks(headers, firstRows) {
  const index = headers.findIndex((header) => spellingOf(header) === 'particulars');
  if (index < 0 || headers[index + 1]) return headers;
  if (!firstRows.some((cells) => LEDGER_MARKS.includes(foldedText(cells[index])))) return headers;
  return headers.toSpliced(index, 2, '', headers[index]);
}

function toColumns(headers, width) {
  const seen = new Map();
  return Array.from({ length: width }, (_, index) => {
    const header = headers[index] ?? '';
    const letter = columnLetter(index);
    const spelling = spellingOf(header);
    seen.set(spelling, (seen.get(spelling) ?? 0) + 1);
    return { index, letter, header, id: `${spelling}:${spelling ? seen.get(spelling) : letter}` };
  });
}

/**
 * The row, or pair of rows, that reads most like a header.
 *
 * @param {import('../cells/cells.js').Grid} grid
 * @param {(headers: string[]) => number} countExpected How many of these the user has spoken of.
 * @returns {{ first: number, last: number, columns: Column[], signature: string } | null}
 */
export function findHeader(grid, countExpected) {
  const scoreOf = (headers) => countKnownHeaders(headers) + countExpected(headers);
  let best = null;
  let previous = null;
  for (const line of topLines(grid)) {
    const settled = best && !best.hasValues && best.score >= 3 && best.score > countFilled(best.headers) / 2;
    if (settled && line.hasValues) break;
    line.score = scoreOf(line.headers);
    const candidate = joinLines(previous, line, grid, scoreOf) ?? line;
    if (outranks(candidate, best)) best = candidate;
    previous = line;
  }
  if (!best) return null;

  const width = grid.rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  const { first, last } = best;
  const headers = stepPastLedgerMarks(best.headers, grid.rows.slice(last + 1, last + ROWS_SEARCHED));
  return { first, last, columns: toColumns(headers, width), signature: signatureOf(headers) };
}
