// How a value of each kind goes into a workbook's cell.

// Excel keeps this many digits of a number and characters of a text, and knows no earlier date.
const EXACT_DIGITS = 15;
const LONGEST_TEXT = 32767;
const EARLIEST_DATE = '1900-03-01';

// A column of dates also holds the label of the totals.
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

const DECIMALS = { count: '', weight: '.000', quantity: '.000', litres: '.00#', rate: '.00##' };
const PAISE = '.00';
const DIGITS_BELOW_100_CRORES = 9;

// Excel reads _x0041_ as a letter, and refuses a file that has either of the last two code points.
const ESCAPE_OR_NONCHARACTER = /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi;

/** The pattern that puts Indian commas in a number of that many whole digits. */
function patternFor(digits, decimals) {
  if (digits <= 5) return `#,##0${decimals}`;
  return `${'##\\,'.repeat(Math.ceil((digits - 3) / 2))}##0${decimals}`;
}

function numberFormat(kind, decimal) {
  const decimals = DECIMALS[kind] ?? PAISE;
  const digits = decimal.match(/\d+/)[0].length;
  if (decimal.startsWith('-') || digits > DIGITS_BELOW_100_CRORES) return patternFor(digits, decimals);
  // A format has room for two conditions. With them it stays right when the cell is edited or summed.
  const [crores, lakhs, less] = [9, 7, 5].map((length) => patternFor(length, decimals));
  return `[>=10000000]${crores};[>=100000]${lakhs};${less}`;
}

function textCell(text) {
  const escape = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  return { value: text.slice(0, LONGEST_TEXT).replace(ESCAPE_OR_NONCHARACTER, escape), format: '@' };
}

/** A cell's `value` and number `format`. What Excel would round or misdate goes in as text. */
export function toWorkbookCell({ kind, isFigure }, value) {
  const text = String(value ?? '');
  if (text === '') return { value: null, format: 'General' };
  // The library reads a Date in UTC, which is also how this text is parsed.
  const isDate = kind === 'date' && ISO_DATE.test(text) && text >= EARLIEST_DATE;
  if (isDate) return { value: new Date(text), format: 'd mmm yyyy' };
  if (isFigure && text.replace(/\D/g, '').length <= EXACT_DIGITS) {
    return { value: Number(text), format: numberFormat(kind, text) };
  }
  return textCell(text);
}
