import { ImportError } from '../../errors.js';
import { KINDS } from '../../kinds.js';
import { Unreadable } from '../cells/cells.js';
import { readValue } from '../cells/values.js';
import { columnsNamed, IGNORED } from '../options.js';
import { ADJUSTMENTS } from '../rows/formulas.js';
import { allOf, anyOf, columnChoice, describeColumn, firstCells, mapOption } from '../wording.js';
import { claimsOf, doubtfulAmount } from './headers.js';

/** Gives a field its column, overruling any other column's claim to it, now and for the same headers. */
export function assignColumn(sheet, column, field) {
  const { mapped, columns } = sheet;
  for (const [other, taken] of columns) if (taken === column) columns.delete(other);
  if (field !== IGNORED) {
    for (const id of Object.keys(mapped)) if (mapped[id] === field) delete mapped[id];
    columns.set(field, column);
  }
  mapped[column.id] = field;
}

export function freeColumns({ header, columns }) {
  const taken = new Set(columns.values());
  return header.columns.filter((column) => !taken.has(column));
}

export const undecidedColumns = (sheet) => freeColumns(sheet).filter(({ id }) => !sheet.mapped[id]);

async function askWhichColumn(sheet, field, rivals) {
  const letter = await sheet.ask({
    message: `${sheet.place} has ${rivals.length} columns for ${field}: ${allOf(rivals.map(describeColumn))}. Which one is it?`,
    choices: rivals.map((column) => columnChoice(sheet, column)),
    option: anyOf(rivals.map((column) => mapOption(sheet, column, field))),
  });
  assignColumn(
    sheet,
    rivals.find((column) => column.letter === letter),
    field,
  );
}

async function takeMapped(sheet) {
  for (const column of sheet.header.columns) {
    const field = sheet.mapped[column.id];
    if (field && field !== IGNORED) sheet.columns.set(field, column);
  }

  const given = new Map();
  for (const map of sheet.options.maps) {
    const { field, header, text } = map;
    const named = columnsNamed(header, sheet.header.columns);
    if (named.length === 0 || (field !== IGNORED && !KINDS[sheet.kind].fields[field])) continue;
    sheet.usedOptions.add(map);
    if (field !== IGNORED && given.has(field) && !named.includes(sheet.columns.get(field))) {
      throw new ImportError(
        `${given.get(field)} and ${text} give two columns of ${sheet.place} to one field.`,
      );
    }
    given.set(field, text);
    if (field !== IGNORED && named.length > 1) await askWhichColumn(sheet, field, named);
    else named.forEach((column) => assignColumn(sheet, column, field));
  }
}

/** Gives each field that has no column the one that `fieldOf` finds for it. */
async function takeClaimed(sheet, fieldOf) {
  const claims = undecidedColumns(sheet).map((column) => ({ column, field: fieldOf(column) }));
  for (const field of Object.keys(KINDS[sheet.kind].fields)) {
    if (sheet.columns.has(field)) continue;
    const rivals = claims.filter((claim) => claim.field === field).map(({ column }) => column);
    if (rivals.length === 1) sheet.columns.set(field, rivals[0]);
    if (rivals.length > 1) await askWhichColumn(sheet, field, rivals);
  }
}

function plainField(sheet, column) {
  return claimsOf(column.header, sheet.kind).find((claim) => !claim.vague)?.field;
}

function mayTakeVaguely(sheet, column, { field, vague, beside }) {
  if (!vague || sheet.columns.has(field) || (beside && !sheet.columns.has(beside))) return false;
  // When "Freight" is retyped, "Total" must not slip into its place unasked.
  const before = sheet.columnsBefore.find((earlier) => earlier.field === field);
  if (before && before.id !== column.id) return false;
  const cells = firstCells(sheet, column);
  const declared = KINDS[sheet.kind].fields[field];
  return cells.length === 0 || cells.some((cell) => !(readValue(cell, declared) instanceof Unreadable));
}

function vagueField(sheet, column) {
  const claims = claimsOf(column.header, sheet.kind).filter((claim) => mayTakeVaguely(sheet, column, claim));
  // "Amount" may be before or after tax or deductions, which is all one only where there are none.
  const allOne = ADJUSTMENTS[sheet.kind]?.every((field) => !sheet.columns.has(field));
  return claims.length === 1 || allOne ? claims[0]?.field : undefined;
}

// Such a header is not taken for rupees, but passing over "CGST @ 9%" unasked would understate every total.
async function askAboutDoubtfulAmounts(sheet) {
  for (const column of undecidedColumns(sheet)) {
    const field = doubtfulAmount(column.header, sheet.kind);
    if (!field || sheet.columns.has(field) || firstCells(sheet, column).length === 0) continue;
    const answer = await sheet.ask({
      message: `${sheet.place} has ${describeColumn(column)}, whose header does not read as rupees. Does it hold ${field} in rupees?`,
      choices: [
        { ...columnChoice(sheet, column), value: field, label: 'Yes, it holds rupees' },
        { value: IGNORED, label: 'No, ignore it' },
      ],
      option: anyOf([mapOption(sheet, column, field), mapOption(sheet, column, IGNORED)]),
    });
    assignColumn(sheet, column, answer);
  }
}

/** Fills `sheet.columns`: first as the user has said, then by plain headers, then by vague ones. */
export async function chooseColumns(sheet) {
  await takeMapped(sheet);
  await takeClaimed(sheet, (column) => plainField(sheet, column));
  await askAboutDoubtfulAmounts(sheet);
  await takeClaimed(sheet, (column) => vagueField(sheet, column));
  // One vague header can settle what another means.
  await takeClaimed(sheet, (column) => vagueField(sheet, column));
}
