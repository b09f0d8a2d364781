import { CELL } from './style';
import { textWidth, toLines } from './textSize';

// In points. A table that runs over a page is set smaller, to save paper.
const SHORT_TABLE_TYPE = 8.5;
const LONG_TABLE_TYPE = 7.5;
const SMALLEST_TYPE = 7;
const SHORT_TABLE_ROWS = 40;
export const CELL_PADDING = 2 * CELL.paddingX;

// In ems. A longer word is broken and longer text wraps, so that one odd name cannot squeeze the table.
const LONGEST_WHOLE_WORD = 11;
const BROKEN_WORD = 5;
const LONGEST_UNWRAPPED_TEXT = 16;
const WIDEST_COLUMN = 28;
const SLACK = 0.05;

// A column is made wide enough for all but this share of its rows.
const WRAPPED_SHARE = 0.1;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function roomForWord(word, { isFigure }, isBold) {
  const width = textWidth(word, isBold);
  return isFigure || width <= LONGEST_WHOLE_WORD ? width : BROKEN_WORD;
}

/** The ems that a column needs at `least`, for its `usual` rows, and for all of them in `full`. */
function measure(column, rows) {
  let least = Math.max(...column.title.split(' ').map((word) => textWidth(word, true)));
  const lineWidths = [];
  for (const { cells, isBold } of rows) {
    for (const words of toLines(cells?.[column.key] ?? '')) {
      least = Math.max(least, ...words.map((word) => roomForWord(word, column, isBold)));
      lineWidths.push(textWidth(words.join(' '), isBold));
    }
  }

  lineWidths.sort((a, b) => b - a);
  const usual = lineWidths[Math.floor(lineWidths.length * WRAPPED_SHARE)] ?? 0;
  return {
    least: least + SLACK,
    usual: Math.max(Math.min(usual, LONGEST_UNWRAPPED_TEXT), least) + SLACK,
    full: Math.max(Math.min(lineWidths[0] ?? 0, WIDEST_COLUMN), textWidth(column.title, true), least) + SLACK,
  };
}

/** `widths` grown to their `targets` as far as `room` allows, those that need least first. */
function grow(widths, targets, room) {
  const grown = [...widths];
  const needOf = (index) => targets[index] - widths[index];
  for (const index of [...widths.keys()].sort((a, b) => needOf(a) - needOf(b))) {
    grown[index] += Math.min(needOf(index), room - sum(grown));
  }
  return grown;
}

/** Gives a table's `minWidth`, and `fit(width)` for its font size and the ems of text that each column holds. */
export function measureColumns(columns, rows) {
  const needs = columns.map((column) => measure(column, rows));
  const least = needs.map((need) => need.least);
  const usual = needs.map((need) => need.usual);
  const full = needs.map((need) => need.full);
  const padding = columns.length * CELL_PADDING;
  const largestType = rows.length > SHORT_TABLE_ROWS ? LONG_TABLE_TYPE : SHORT_TABLE_TYPE;

  function fit(width) {
    const forText = width - padding;
    const comfortable = Math.max(forText / sum(usual), SMALLEST_TYPE);
    const fontSize = Math.min(largestType, comfortable, forText / sum(least));
    const room = forText / fontSize;
    const widths = grow(grow(least, usual, room), full, room);
    const spare = (room - sum(widths)) / columns.length;
    return { fontSize, widths: widths.map((ems) => ems + spare) };
  }
  return { minWidth: sum(least) * SMALLEST_TYPE + padding, fit };
}
