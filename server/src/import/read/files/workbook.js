import { read, set_cptable as setCodePages, SSF, utils } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import { remembering, shownText, typedText } from '../cells/cells.js';
import { dateOfSerial } from '../cells/dates.js';
import { sideOf } from '../cells/numbers.js';
import {
  damaged,
  LAST_ROW,
  MAX_CELLS,
  MAX_COLUMNS,
  passwordProtected,
  tooManyCells,
  tooManyColumns,
  tooManyRows,
} from '../limits.js';

setCodePages(codePages);

const READ_OPTIONS = {
  dense: true,
  // Only the format tells a date from a number. Formatting every cell as well would double the time.
  cellNF: true,
  cellText: false,
  cellHTML: false,
  // Without stubs, a formula that has no saved result would read as an empty cell.
  sheetStubs: true,
  // An HTML table's text is left as typed, since SheetJS would read its dates month first.
  raw: true,
};

const NO_RESULT = 'is a formula with no saved result: open the file in Excel and save it';
const FORMAT_LITERALS = /"[^"]*"|\\.|[_*].|\[[^\]]*\]/g;

function formatted(format, number, options) {
  try {
    return SSF.format(format, number, options);
  } catch {
    // SheetJS knows fewer formats than Excel does.
    return shownText(number);
  }
}

function dateCell(format, number, from1904) {
  const date = dateOfSerial(number, from1904);
  if (!date) return number;
  // The built-in short date follows the reader's Windows, which in India puts the day first.
  return {
    date,
    text: formatted(format.replace(/^m\/d\/yy\b/, 'dd-mm-yyyy'), number, { date1904: from1904 }),
  };
}

// Tally keeps Dr and Cr in the format. One with a part for negative numbers has shown the sign that way.
function sidedCell(format, number) {
  const sides = format.split(';').map((part) => sideOf(part.replace(/["\\]|_./g, '')));
  const signShown = number < 0 && sides.length > 1;
  const side = sides[signShown ? 1 : 0];
  if (!side || !sides[0]) return number;
  const size = signShown ? -number : number;
  return { number: size, side, text: `${shownText(size)} ${side === 'dr' ? 'Dr' : 'Cr'}` };
}

/** Gives the function that makes a cell of a number in this format. */
function numberConverter(format, from1904) {
  const pattern = format.replace(FORMAT_LITERALS, '');
  if (/(?<![a-z])[dc]r\b/i.test(format.replace(/["\\]/g, ''))) return (number) => sidedCell(format, number);
  if (SSF.is_date(format)) return remembering((number) => dateCell(format, number, from1904));
  if (pattern.includes('%')) return (number) => ({ number, percent: true, text: formatted(format, number) });
  // Formats such as 0000 and "LR-"0 are how a number becomes challan 0012 or LR-12.
  if (/^[0 /-]+$/.test(pattern) && /00|[a-z]/i.test(format.replace(/\[[^\]]*\]/g, ''))) {
    return (number) => (number === 0 ? 0 : { number, text: formatted(format, number) });
  }
  return (number) => number;
}

// Programs that cannot calculate save zero for every formula, and ask Excel to work them out on opening.
function hasUncalculatedFormulas(workbook) {
  if (!['1', 'true'].includes(String(workbook.Workbook?.CalcPr?.fullCalcOnLoad))) return false;
  const hasResult = (cells) => cells.some((cell) => cell.f && cell.v);
  return !Object.values(workbook.Sheets).some((sheet) => sheet['!data']?.some(hasResult));
}

function decodeCharacterReferences(text) {
  return text.replace(/&#(x[\da-f]{1,5}|\d{1,6});/gi, (_, code) =>
    String.fromCodePoint(Number(code.replace(/^x/i, '0x'))),
  );
}

function cellConverter(workbook, from1904) {
  const converterFor = remembering((format) => numberConverter(format, from1904));
  const uncalculated = hasUncalculatedFormulas(workbook);
  return (cell) => {
    const { t: type, v: value, f: formula, z: format } = cell;
    if (formula && (type === 'z' || uncalculated)) return { text: `=${formula}`, fault: NO_RESULT };
    if (type === 'z') return undefined;
    if (type === 's') return workbook.bookType === 'html' ? decodeCharacterReferences(value) : value;
    if (type === 'b') return value ? 'TRUE' : 'FALSE';
    if (type === 'n' && Number.isFinite(value)) return converterFor(String(format ?? 'General'))(value);
    return { text: (type === 'e' && utils.format_cell(cell)) || '#ERROR', fault: 'is an error, not a value' };
  };
}

function parseWorkbook(content, name) {
  try {
    return read(content, { ...READ_OPTIONS, type: typeof content === 'string' ? 'string' : 'buffer' });
  } catch (error) {
    throw /password|encrypt/i.test(error.message) ? passwordProtected(name) : damaged(name);
  }
}

// A cell in a far column takes no room in the file, but every walk along its row passes all the gaps.
function checkSize(workbook, name) {
  let count = 0;
  for (const { '!data': rows = [] } of Object.values(workbook.Sheets)) {
    if (rows.length > LAST_ROW) throw tooManyRows(name);
    rows.forEach((cells) => {
      if (cells.length > MAX_COLUMNS) throw tooManyColumns(name);
      count += cells.length;
    });
  }
  if (count > MAX_CELLS) throw tooManyCells(name);
}

/**
 * @param {Buffer | string} content An `.xlsx` or `.xls`, or the HTML or XML that programs save under those names.
 * @returns {import('../cells/cells.js').Grid[]}
 */
export function workbookGrids(content, name) {
  const workbook = parseWorkbook(content, name);
  const from1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  // SheetJS leaves out a sheet that it cannot parse, and says nothing.
  if (workbook.SheetNames.some((sheetName) => !workbook.Sheets[sheetName])) throw damaged(name);
  checkSize(workbook, name);
  const toCell = cellConverter(workbook, from1904);

  return workbook.SheetNames.map((sheetName, position) => {
    const { '!data': rows = [], '!merges': merges = [] } = workbook.Sheets[sheetName];
    // In place, so that a large sheet is not held twice.
    rows.forEach((cells) => cells.forEach((cell, index) => (cells[index] = toCell(cell))));
    return {
      name: typedText(sheetName),
      rows,
      merges: merges.map(({ s: start, e: end }) => ({
        top: start.r,
        bottom: end.r,
        left: start.c,
        right: end.c,
      })),
      hidden: Boolean(workbook.Workbook?.Sheets?.[position]?.Hidden),
      from1904,
    };
  });
}
