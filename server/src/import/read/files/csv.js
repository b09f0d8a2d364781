import Papa from 'papaparse';
import { ImportError } from '../../errors.js';
import { countKnownHeaders } from '../layout/headerRow.js';
import {
  LAST_ROW,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROW_CHARACTERS,
  MAX_ROWS,
  rowTooLong,
  tooManyCells,
  tooManyColumns,
  tooManyRows,
} from '../limits.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;

// Papa Parse's own guess goes by even row lengths, which titles and amounts such as 1,20,000 mislead.
function chooseSeparator(text) {
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n', preview: 100 });
    const wordCells = (cells) => cells.filter((cell) => /^\D+$/.test(cell)).length;
    return {
      delimiter,
      known: Math.max(1, ...data.map(countKnownHeaders)),
      words: Math.max(0, ...data.map(wordCells)),
    };
  });
  return trials.sort((a, b) => b.known - a.known || b.words - a.words)[0].delimiter;
}

function endOfQuotedCell(text, start) {
  let end = text.indexOf('"', start + 1);
  while (end >= 0 && text[end + 1] === '"') end = text.indexOf('"', end + 2);
  return end < 0 ? text.length : end;
}

// Papa Parse holds a whole row before it hands any of it over, which for one endless row takes gigabytes.
function checkRowLengths(text, separator, name) {
  let rowStart = 0;
  for (let at = 0; at < text.length; at++) {
    if (at - rowStart > MAX_ROW_CHARACTERS) throw rowTooLong(name);
    if (text[at] === '\n') rowStart = at + 1;
    // Within a cell, as in 5" pipe, a quotation mark is only text.
    if (text[at] === '"' && (at === 0 || text[at - 1] === separator || text[at - 1] === '\n')) {
      at = endOfQuotedCell(text, at);
    }
  }
}

/** @returns {import('../cells/cells.js').Grid} */
export function csvGrid(savedText, name) {
  // Files that were added to by several programs mix their line endings. Excel shows no "sep=" line.
  const text = savedText.replace(/\r+\n?/g, '\n').replace(/^sep=.\n/i, '');
  const separator = chooseSeparator(text);
  checkRowLengths(text, separator, name);
  const rows = [];
  let count = 0;
  let filled = 0;
  let cellCount = 0;

  Papa.parse(text, {
    delimiter: separator,
    newline: '\n',
    // Its fast mode would split the whole text before the limits are checked.
    fastMode: false,
    step({ data: cells, errors }) {
      if (count > LAST_ROW) throw tooManyRows(name);
      count += 1;
      if (errors.length > 0) {
        throw new ImportError(
          `${name} has a quotation mark out of place in row ${count}, or is cut short there. Mend it, or save it again.`,
        );
      }
      if (cells.length > MAX_COLUMNS) throw tooManyColumns(name);
      if (cells.every((cell) => cell === '')) return;
      filled += 1;
      if (filled > MAX_ROWS + 1) throw tooManyRows(name);
      cellCount += cells.length;
      if (cellCount > MAX_CELLS) throw tooManyCells(name);
      rows[count - 1] = cells;
    },
  });
  return {
    name: '',
    rows,
    merges: [],
    separator,
    endsMidLine: rows.length === count && !text.endsWith('\n'),
  };
}
