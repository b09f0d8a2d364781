import { KINDS } from '../kinds.js';
import { faultOf, foldedText, isBlank, isEmpty, remembering } from './cells.js';
import { looksLikeDate } from './dates.js';
import { isNumber, parseNumber } from './numbers.js';

export const PASSED_OVER = {
  title: 'above the header',
  empty: 'empty',
  header: 'a repeated header or title',
  total: 'a total or balance',
  nameless: 'neither a date nor a name',
  dateOnly: 'nothing but a date',
  cancelled: 'cancelled',
};

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?';
// Listed, because "Total Logistics" is somebody's name.
const AFTER_TOTAL = `(?:for|of|as on|up ?to|till|\\d+) .*|(?:(?:\\d+|amount|amt|rs|freight|weight|qty|trips?|paid|payments?|receipts?|received|bills?|invoices?|vouchers?|diesel|fuel|sales|value|[bc] [fd]|${MONTH}) ?)+`;
const TOTAL = new RegExp(
  `^(?:(?:grand|g|sub|page|net|day|daily|month|monthly|running) ?)?(?:totals?|कुल|योग|कुल योग|एकूण)(?: (?:${AFTER_TOTAL}))?$`,
);
const BALANCE =
  /^(?:(?:opening|closing) balance|(?:balance )?(?:(?:carried|brought) (?:forward|over|down)|[bc] [fd]))$/;
const SUBTOTAL = / (?:sub ?)?total$/;
const SIGN_OFF =
  /^(?:page \d|continued|contd|(?:printed|generated|exported|prepared|checked|approved) |authori[sz]ed sign|signature|for |notes? |e o e|end of )/;
const DITTO = /^\s*(?:-+ ?do ?-+|do|ditto|["“”〃]|''|,,)\s*$/i;
const LONGEST_LABEL = 80;

const labelOf = remembering((cell) => {
  if (typeof cell !== 'string') return '';
  return foldedText(cell)
    .slice(0, LONGEST_LABEL)
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
});
const isTotalLabel = remembering((cell) => TOTAL.test(labelOf(cell)) || BALANCE.test(labelOf(cell)));

// Formulas that are filled down below the last entry give zeros and errors.
const isWritten = (cell) => !isBlank(cell) && cell !== 0 && cell !== '0' && !faultOf(cell);

function isFigure(cell) {
  const number = parseNumber(cell, 'money');
  return isNumber(number) ? !number.eq(0) : isWritten(cell);
}

/** Amounts, weights and quantities add up; rates do not. */
export const isAdditive = ({ measure }) => ['money', 'weight', 'litres', 'quantity'].includes(measure);

function spreadMerges({ grid, header, columns, kind }) {
  for (const { top, bottom, left, right } of grid.merges) {
    if (top <= header.last) continue;
    const value = grid.rows[top]?.[left];
    for (const [field, { index }] of columns) {
      if (index < left || index > right) continue;
      const below = isAdditive(KINDS[kind].fields[field]) && !isEmpty(value) ? 0 : value;
      for (let row = index === left ? top + 1 : top; row <= Math.min(bottom, grid.rows.length - 1); row++) {
        if (grid.rows[row]) grid.rows[row][index] = index === left ? below : undefined;
      }
    }
  }
}

/** Gives a function that says why a row is no record, or null if it is one. */
function rowJudge({ grid, header, columns, kind }) {
  const { fields, names } = KINDS[kind];
  const indexesOf = (wanted) => [...columns].filter(([field]) => wanted(field)).map(([, { index }]) => index);
  const all = indexesOf(() => true);
  const nameIndexes = indexesOf((field) => names.includes(field));
  const textIndexes = indexesOf((field) => fields[field].type === 'text');
  const figureIndexes = indexesOf((field) => isAdditive(fields[field]));
  const dateIndex = columns.get('date')?.index;
  // Total is also a brand of fuel.
  const pumpIndex = columns.get('pump')?.index;

  const textOf = (cells) => all.map((index) => foldedText(cells[index])).join('\n');
  const headings = new Set(grid.rows.slice(0, header.last + 1).map(textOf));
  const banners = new Set(grid.merges.filter(({ left, right }) => right - left >= 2).map(({ top }) => top));

  return (cells, rowIndex) => {
    const dateCell = cells[dateIndex];
    const dated = dateCell !== undefined && looksLikeDate(dateCell);
    const named = nameIndexes.some((index) => isWritten(cells[index]));
    if (nameIndexes.some((index) => isTotalLabel(cells[index]))) return PASSED_OVER.total;
    if (dated && named) return null;
    if (headings.has(textOf(cells)) && all.some((index) => isWritten(cells[index])))
      return PASSED_OVER.header;

    const texts = textIndexes.filter((index) => isWritten(cells[index])).length;
    const hasFigures = figureIndexes.some((index) => isFigure(cells[index]));
    const mayBeTotal = dateIndex !== undefined || texts < 2;
    if (mayBeTotal && cells.some((cell, index) => index !== pumpIndex && isTotalLabel(cell)))
      return PASSED_OVER.total;
    if (faultOf(dateCell)) return null;
    if (dated) return texts > 0 || hasFigures ? null : PASSED_OVER.dateOnly;

    const says = (pattern) => texts < 2 && cells.some((cell) => pattern.test(labelOf(cell)));
    if (says(SUBTOTAL)) return PASSED_OVER.total;
    const isNote =
      texts < 2 && !hasFigures && (dateIndex === undefined || banners.has(rowIndex) || says(SIGN_OFF));
    return named && !isNote ? null : PASSED_OVER.nameless;
  };
}

function repeatDittos(cells, above, indexes) {
  for (const index of indexes) {
    if (typeof cells[index] === 'string' && DITTO.test(cells[index])) cells[index] = above[index];
  }
}

/**
 * The indexes of the rows that are records. Merged cells and ditto marks are written out in the grid, and
 * the other rows are counted in the sheet's tally.
 */
export function findRecords(sheet) {
  const { grid, header, tally } = sheet;
  // A row that only continues merged cells is the lower half of a tall row, not a record of its own.
  const empty = Array.from(grid.rows, (cells) => !cells || cells.every(isEmpty));
  spreadMerges(sheet);
  const whyPassedOver = rowJudge(sheet);
  const indexes = [...sheet.columns.values()].map(({ index }) => index);

  const records = [];
  const end = empty.lastIndexOf(false);
  for (let index = 0; index <= end; index++) {
    if (index >= header.first && index <= header.last) continue;
    const cells = grid.rows[index];
    let reason = index < header.first ? PASSED_OVER.title : PASSED_OVER.empty;
    if (index > header.last && !empty[index]) {
      if (records.length > 0) repeatDittos(cells, grid.rows[records.at(-1)], indexes);
      reason = whyPassedOver(cells, index);
    }
    if (reason) tally.passOver(reason, index + 1);
    else records.push(index);
  }
  return records;
}
