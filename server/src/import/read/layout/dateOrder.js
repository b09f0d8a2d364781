import { ImportError } from '../../errors.js';
import { KINDS } from '../../kinds.js';
import { briefText } from '../cells/cells.js';
import { dateParts } from '../cells/dates.js';

/** Each different date in a column, with the first cell that holds it. */
function datesIn({ grid }, records, column) {
  const dates = new Map();
  for (const index of records) {
    const cell = grid.rows[index][column.index];
    if (cell === undefined || dates.has(cell)) continue;
    dates.set(cell, { ...dateParts(cell), cell, address: `${column.letter}${index + 1}` });
  }
  return [...dates.values()].filter((date) => date.year);
}

const onlyDayFirst = ({ day, month }) => day > 12 && day <= 31 && month <= 12;
const onlyMonthFirst = ({ day, month }) => onlyDayFirst({ day: month, month: day });
const turned = (date) => ({ ...date, day: date.month, month: date.day });

function spanOf(dates) {
  const times = dates.map(({ year, month, day }) => Date.UTC(year, month - 1, day)).sort((a, b) => a - b);
  return times.at(-1) - times[0];
}

// An Excel that is set to month first takes 03/12 for 12 March, and leaves 18/12 as text.
function checkNotTurnedByExcel(sheet, dates) {
  const typed = dates.filter((date) => date.eitherOrder);
  const converted = dates.filter((date) => date.cell.date);
  if (typed.length === 0 || !typed.every(onlyDayFirst) || converted.some(({ day }) => day > 12)) return;
  if (spanOf([...typed, ...converted.map(turned)]) >= spanOf([...typed, ...converted])) return;
  const { address, cell } = converted.find(({ day, month }) => day !== month);
  throw new ImportError(
    `${sheet.place} has dates whose day and month Excel seems to have swapped: cell ${address} holds ${cell.date} ` +
      `(year, month, day), while ${typed[0].address} is the text "${briefText(typed[0].cell)}". ` +
      'In Excel, select the column and choose Data, Text to Columns, Date: DMY. Then check the dates and save.',
  );
}

function askOrder(sheet, odd) {
  return sheet.ask({
    message:
      `${sheet.place} has "${briefText(odd.cell)}" in cell ${odd.address}, with day and month the other way round ` +
      'from earlier sheets with these headers. Correct it if it is a slip. Otherwise, which comes first?',
    choices: [
      { value: 'dmy', label: 'The day', hint: '03/12 is 3 December' },
      { value: 'mdy', label: 'The month', hint: '03/12 is 12 March' },
    ],
    option: '--dates dmy or --dates mdy',
  });
}

async function provenOrder(sheet, dates) {
  const dayFirst = dates.filter(onlyDayFirst);
  const monthFirst = dates.filter(onlyMonthFirst);
  const known = sheet.layout.dates;
  if (dayFirst.length === monthFirst.length) return known;
  const [order, proofs] = dayFirst.length > monthFirst.length ? ['dmy', dayFirst] : ['mdy', monthFirst];
  // One slip of the hand must not turn every other date round.
  const open = dates.filter(({ day, month }) => day <= 12 && month <= 12 && day !== month);
  if (known && known !== order && proofs.length === 1 && open.length > 1) return askOrder(sheet, proofs[0]);
  return order;
}

/** `dmy` or `mdy`, or null if no date depends on it. The layout remembers one that was given or proved. */
export async function chooseDateOrder(sheet, records) {
  const { columns, kind, layout, options } = sheet;
  const dates = [...columns]
    .filter(([field]) => KINDS[kind].fields[field].type === 'date')
    .flatMap(([, column]) => {
      const found = datesIn(sheet, records, column);
      checkNotTurnedByExcel(sheet, found);
      return found.filter((date) => date.eitherOrder);
    });
  layout.dates = options.dates ?? (await provenOrder(sheet, dates));
  return dates.length > 0 ? (layout.dates ?? 'dmy') : null;
}
