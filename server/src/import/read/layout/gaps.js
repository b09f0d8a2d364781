import { ImportError } from '../../errors.js';
import { KINDS } from '../../kinds.js';
import { withoutMonth } from '../cells/dates.js';
import { hasAmount } from '../cells/numbers.js';
import { FROM_RECEIPTS, IGNORED } from '../options.js';
import { setValuesOf } from '../setValues.js';
import { anyOf, columnChoice, firstCells } from '../wording.js';
import { assignColumn, freeColumns, undecidedColumns } from './columns.js';

// Columns of numbers that are plainly not rupees.
const NOT_AN_AMOUNT =
  /%|#|\b(?:no|number|sr|sl|sno|srno|id|code|kms?|days|mobile|phone|ltrs?|litres|bags)\b/i;

// Each way to fill a gap is a question's choice, with `take` to carry it out.
async function askHowToFill(sheet, { cause, query, ways, options }) {
  const option = anyOf(options);
  if (ways.length === 0) throw new ImportError(`${cause} Add one, or run import with ${option}.`);
  const choices = ways.map(({ take, ...choice }) => choice);
  const answer = await sheet.ask({ message: `${cause} ${query}`, choices, option });
  ways.find(({ value }) => value === answer).take();
}

// A column of modes may be written in words that the office has yet to correct, so only figures are left out.
function mayBeOffered(sheet, column, field) {
  const cells = firstCells(sheet, column);
  if (cells.length === 0) return Boolean(column.header);
  return field !== 'mode' || !cells.every(hasAmount);
}

function waysByColumn(sheet, fields) {
  return fields.flatMap((field) =>
    freeColumns(sheet)
      .filter((column) => mayBeOffered(sheet, column, field))
      .map((column) => {
        const way = { ...columnChoice(sheet, column), take: () => assignColumn(sheet, column, field) };
        return fields.length === 1
          ? way
          : { ...way, value: `${way.value}=${field}`, label: `${way.label} is ${field}` };
      }),
  );
}

function wayByValue(sheet, field, value, label) {
  return { value, label, take: () => (sheet.answeredValues[field] = value) };
}

/** A column that has gone would silently zero its figures, so that takes the user's word. */
export async function settleLostColumns(sheet) {
  for (const { field, id, letter, header } of sheet.columnsBefore) {
    const { columns } = sheet.header;
    const successor =
      columns.find((column) => column.id === id) ?? columns.find((column) => column.letter === letter);
    const spokenFor =
      successor && sheet.mapped[successor.id] && (successor.id === id || sheet.options.maps.length > 0);
    if (sheet.columns.has(field) || spokenFor) continue;
    await askHowToFill(sheet, {
      cause: `${sheet.place} has lost the column "${header}", which it was imported with.`,
      query: `Which column holds ${field}?`,
      ways: [
        ...waysByColumn(sheet, [field]),
        { value: 'replace', label: `None: import it without ${field}`, take() {} },
      ],
      options: [`--map "HEADER=${field}"`, '--replace'],
    });
  }
}

// Offices keep a sheet for each truck or party. Left blank, like rows of two such sheets would count once.
function waysBySheetName(sheet, field) {
  const { name } = sheet.grid;
  if (sheet.alone || !['truck', 'party', 'payee'].includes(field) || withoutMonth(name) !== null) return [];
  return [{ ...wayByValue(sheet, field, name, `Every row's ${field} is "${name}"`), value: 'sheet-name' }];
}

export async function settleRequiredFields(sheet) {
  const { required, fields } = KINDS[sheet.kind];
  for (const group of required) {
    const values = setValuesOf(sheet);
    if (group.some((field) => sheet.columns.has(field) || field in values)) continue;

    const [field] = group;
    const modes = fields[field].values ?? [];
    const ways = [
      ...modes.map((mode) => wayByValue(sheet, field, mode, `Every row is ${mode}`)),
      ...waysBySheetName(sheet, field),
      ...waysByColumn(sheet, group),
    ];
    if (fields[field].type === 'text') {
      ways.push({ ...wayByValue(sheet, field, '', `None: leave ${field} blank`), value: 'blank' });
    }
    await askHowToFill(sheet, {
      cause: `${sheet.place} is read as ${sheet.kind}, but has no column for ${anyOf(group)}.`,
      query: modes.length > 0 ? 'How were these paid?' : 'Which column holds it?',
      ways,
      options: [
        ...(modes.length > 0 ? modes.map((mode) => `--set mode=${mode}`) : [`--set "${field}=VALUE"`]),
        ...group.map((name) => `--map "HEADER=${name}"`),
        ...(modes.length > 0 || sheet.options.as ? [] : ['--as KIND']),
        ...sheet.waysToLeaveOut,
      ],
    });
  }
}

/** Offers the ignored columns of amounts for the kind's main one, which would otherwise be worked out or zero. */
export async function offerMainAmount(sheet) {
  const field = KINDS[sheet.kind].mainAmount;
  const wasJustAsked = sheet.columnsBefore.some((column) => column.field === field);
  if (!field || sheet.columns.has(field) || field in sheet.givenValues || wasJustAsked) return;
  const columns = undecidedColumns(sheet).filter(
    (column) => !NOT_AN_AMOUNT.test(column.header) && firstCells(sheet, column).some(hasAmount),
  );
  if (columns.length === 0) return;

  const answer = await sheet.ask({
    message: `${sheet.place} has no column headed ${field}. Does one of these hold it?`,
    choices: [
      { value: IGNORED, label: 'No: work it out from the other columns, or leave it zero' },
      ...columns.map((column) => columnChoice(sheet, column)),
    ],
    isOptional: true,
  });
  const chosen = columns.find(({ letter }) => letter === answer);
  if (chosen) assignColumn(sheet, chosen, field);
  if (answer === IGNORED) columns.forEach((column) => assignColumn(sheet, column, IGNORED));
}

/** Taking an invoice for unpaid when the sheet does not say so would have a settled one chased. */
export async function settlePaid(sheet, rows) {
  const { paid, balance } = setValuesOf(sheet);
  if (sheet.columns.has('paid') || paid || balance) return;
  const open = rows.find((row) => !row.cancelled && row.balance === null);
  if (!open) return;
  const cause = sheet.columns.has('balance')
    ? `has a blank balance in cell ${sheet.columns.get('balance').letter}${open.row}`
    : 'has no column for paid or balance';
  await askHowToFill(sheet, {
    cause: `${sheet.place} ${cause}.`,
    query: 'What has been paid on such invoices?',
    ways: [
      wayByValue(sheet, 'paid', FROM_RECEIPTS, 'The receipts that name the invoice'),
      { ...wayByValue(sheet, 'paid', '0', 'Nothing'), value: 'nothing' },
      { ...wayByValue(sheet, 'balance', '0', 'All of it'), value: 'all' },
    ],
    options: [`--set paid=${FROM_RECEIPTS}`, '--set paid=0', '--set balance=0', '--map "HEADER=paid"'],
  });
}
