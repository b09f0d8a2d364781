import { CELL } from './style';
import { textWidth, toLines } from './textSize';

// In points.
const LARGEST_TYPE = 8.5;
const SMALLEST_TYPE = 7;
export const CELL_PADDING = 2 * CELL.paddingX;

// In ems. A longer word is broken and longer text wraps, so that one odd name cannot squeeze the table.
const LONGEST_WHOLE_WORD = 10;
const LONGEST_UNWRAPPED_TEXT = 16;
// A column is made wide enough for this share of its rows, and the rest wrap.
const USUAL_SHARE = 0.9;
const SLACK = 0.05;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The ems that a column needs at `least`, for its `usual` rows, and for all of them in `full`. */
function measure({ key, title, isFigure }, rows) {
  let least = Math.max(...title.split(' ').map((word) => textWidth(word, true)));
  const widths = [];
  for (const { cells, isBold } of rows) {
    for (const words of cells?.[key] ? toLines(cells[key]) : []) {
      const wordWidths = words.map((word) => textWidth(word, isBold));
      least = Math.max(
        least,
        ...wordWidths.map((width) => (isFigure ? width : Math.min(width, LONGEST_WHOLE_WORD))),
      );
      widths.push(textWidth(words.join(' '), isBold));
    }
  }
  widths.sort((a, b) => b - a);
  const usual = Math.min(widths[Math.floor(rows.length * (1 - USUAL_SHARE))] ?? 0, LONGEST_UNWRAPPED_TEXT);
  return {
    least: least + SLACK,
    usual: Math.max(usual, least) + SLACK,
    full: Math.max(widths[0] ?? 0, least) + SLACK,
  };
}

/** `widths`, each grown by the same share of its way to its target, as far as `room` allows. */
function grow(widths, targets, room) {
  const wanted = sum(targets) - sum(widths);
  if (wanted <= 0) return widths;
  const share = Math.min(1, (room - sum(widths)) / wanted);
  return widths.map((width, index) => width + (targets[index] - width) * share);
}

/** Gives a table's `minWidth`, and `fit(width)` for its font size and the ems of text that each column holds. */
export function measureColumns(columns, rows) {
  const needs = columns.map((column) => measure(column, rows));
  const least = needs.map((need) => need.least);
  const usual = needs.map((need) => need.usual);
  const full = needs.map((need) => need.full);
  const padding = columns.length * CELL_PADDING;

  function fit(width) {
    const forText = width - padding;
    const comfortable = Math.min(Math.max(forText / sum(usual), SMALLEST_TYPE), LARGEST_TYPE);
    const fontSize = Math.min(comfortable, forText / sum(least));
    const room = forText / fontSize;
    const widths = grow(grow(least, usual, room), full, room);
    const spare = (room - sum(widths)) / columns.length;
    return { fontSize, widths: widths.map((ems) => ems + spare) };
  }
  return { minWidth: sum(least) * SMALLEST_TYPE + padding, fit };
}
