import { KINDS } from '../../kinds.js';
import { faultOf, foldedText, isBlank, isEmpty } from '../cells/cells.js';
import { looksLikeDate } from '../cells/dates.js';
import { isNumber, parseNumber } from '../cells/numbers.js';
import { isSignOff, saysBalance, saysIdleDay, saysSubtotal, saysTotal } from './labels.js';
import { otherTypeTest } from './voucherTypes.js';

export const PASSED_OVER = {
  title: 'above the header',
  empty: 'empty',
  header: 'a repeated header or title',
  total: 'a total or balance',
  nameless: 'neither a date nor a name',
  dateOnly: 'nothing but a date',
  idle: 'a day without work',
  otherType: 'another type of voucher',
  cancelled: 'cancelled',
};

const DITTO = /^\s*(?:-+ ?do ?-+|do|ditto|["“”〃]|''|,,)\s*$/i;
const PART_OF_A_DATE = /^\d+[/.-]\d/;

// Formulas that are filled down below the last entry give zeros and errors.
const isWritten = (cell) => !isBlank(cell) && cell !== 0 && cell !== '0' && !faultOf(cell);

function isFigure(cell) {
  if (typeof cell === 'number') return cell !== 0;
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

  const countTexts = (cells) => textIndexes.filter((index) => isWritten(cells[index])).length;
  const hasFigures = (cells) => figureIndexes.some((index) => isFigure(cells[index]));
  const isIdleDay = (cells) =>
    !hasFigures(cells) && countTexts(cells) === 1 && textIndexes.some((index) => saysIdleDay(cells[index]));

  function judgeUndated(cells, rowIndex, named) {
    const texts = countTexts(cells);
    if (texts < 2 && cells.some(saysSubtotal)) return PASSED_OVER.total;
    if (hasFigures(cells)) {
      const dateBegun =
        typeof cells[dateIndex] === 'string' && PART_OF_A_DATE.test(foldedText(cells[dateIndex]));
      // Where the names come from --set, any text stands in for them.
      if (dateBegun || (nameIndexes.length === 0 && texts > 0)) return null;
    } else if (texts < 2 && (dateIndex === undefined || banners.has(rowIndex) || cells.some(isSignOff))) {
      return PASSED_OVER.nameless;
    }
    return named ? null : PASSED_OVER.nameless;
  }

  return (cells, rowIndex) => {
    const isTotalAt = (index) => index !== pumpIndex && saysTotal(cells[index]);
    if (textIndexes.some(isTotalAt) || nameIndexes.some((index) => saysBalance(cells[index])))
      return PASSED_OVER.total;
    const dated = cells[dateIndex] !== undefined && looksLikeDate(cells[dateIndex]);
    const named = nameIndexes.some((index) => isWritten(cells[index]));
    if (dated && isIdleDay(cells)) return PASSED_OVER.idle;
    if (dated && named) return null;

    if (headings.has(textOf(cells)) && all.some((index) => isWritten(cells[index])))
      return PASSED_OVER.header;
    const mayBeTotal = dateIndex !== undefined || countTexts(cells) < 2;
    if (mayBeTotal && cells.some((cell, index) => isTotalAt(index) || saysBalance(cell)))
      return PASSED_OVER.total;
    if (faultOf(cells[dateIndex])) return null;
    if (!dated) return judgeUndated(cells, rowIndex, named);
    return countTexts(cells) > 0 || hasFigures(cells) ? null : PASSED_OVER.dateOnly;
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
  const isOtherType = otherTypeTest(sheet);
  const indexes = [...sheet.columns.values()].map(({ index }) => index);

  const records = [];
  const end = empty.lastIndexOf(false);
  for (let index = 0; index <= end; index++) {
    if (index >= header.first && index <= header.last) continue;
    const cells = grid.rows[index];
    let reason = index < header.first ? PASSED_OVER.title : PASSED_OVER.empty;
    if (index > header.last && !empty[index]) {
      if (records.length > 0) repeatDittos(cells, grid.rows[records.at(-1)], indexes);
      reason = isOtherType(cells) ? PASSED_OVER.otherType : whyPassedOver(cells, index);
    }
    if (reason) tally.passOver(reason, index + 1);
    else records.push(index);
  }
  return records;
}
