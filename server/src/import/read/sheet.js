import { KINDS } from '../kinds.js';
import { isBlank } from './cells/cells.js';
import { readValue } from './cells/values.js';
import { chooseColumns } from './layout/columns.js';
import { chooseDateOrder } from './layout/dateOrder.js';
import { offerMainAmount, settleLostColumns, settlePaid, settleRequiredFields } from './layout/gaps.js';
import { chooseUnits } from './layout/units.js';
import { suitsKind } from './options.js';
import { findRecords } from './rows/body.js';
import { completeRows, readRows } from './rows/rows.js';
import { checkShape } from './rows/shape.js';
import { summarise, Tally } from './rows/summary.js';

/**
 * A sheet while it is read. Each step adds what it has settled.
 *
 * @typedef {object} Sheet
 * @property {import('./cells/cells.js').Grid} grid
 * @property {ReturnType<import('./layout/headerRow.js').findHeader>} header
 * @property {string} place The file and sheet, for a message.
 * @property {string[]} fileNames The source's name and the file's.
 * @property {boolean} alone The file has no other sheet to read.
 * @property {boolean} wanted It is alone, or was asked for by name, so it is not passed over.
 * @property {string[]} waysToLeaveOut Command-line text that would leave it out.
 * @property {ReturnType<import('./options.js').parseOptions>} options
 * @property {Set<object>} usedOptions
 * @property {import('../errors.js').Ask} ask
 * @property {import('./rows/problems.js').Problems} problems
 * @property {import('./memory.js').Layout} layout Changed in place as answers come.
 * @property {import('./memory.js').SheetMemory} [earlier] The same sheet at the last import.
 * @property {string} kind
 * @property {Record<string, string>} mapped The layout's answers for this kind: fields by column id.
 * @property {import('./memory.js').SheetMemory['columns']} columnsBefore Those that it must not lose.
 * @property {Record<string, string>} givenValues From `--set`, for the file's sheets of this kind.
 * @property {Record<string, string>} answeredValues From questions, for this sheet.
 * @property {Map<string, import('./layout/headerRow.js').Column>} columns By field.
 * @property {Record<string, string>} units By field.
 * @property {'dmy' | 'mdy' | null} dateOrder
 * @property {Tally} tally
 */

function takeSetOptions({ kind, options, usedOptions, givenValues, answeredValues }) {
  for (const set of options.sets.filter((each) => suitsKind(each, kind, options.dates))) {
    const field = KINDS[kind].fields[set.field];
    usedOptions.add(set);
    // A date is kept in a form that reads the same without --dates.
    givenValues[set.field] =
      field.type === 'date' ? (readValue(set.value, field, { order: options.dates }) ?? '') : set.value;
    delete answeredValues[set.field];
    // Paid and balance answer one question, so the later word replaces the earlier.
    const rival = { paid: 'balance', balance: 'paid' }[set.field];
    delete givenValues[rival];
    delete answeredValues[rival];
  }
}

// Nothing is lost with a column that was empty, such as one of the template's that an office has no use for.
function columnsInUse({ grid, columns }, records) {
  return [...columns]
    .filter(([, column]) => records.some((index) => !isBlank(grid.rows[index][column.index])))
    .map(([field, { id, letter, header }]) => ({ field, id, letter, header }));
}

/**
 * Reads a sheet whose header and kind are known, and notes in `memory` what its next import needs.
 *
 * @param {Sheet} sheet
 * @param {import('./memory.js').Memory} memory
 */
export async function readSheet(sheet, memory) {
  const { grid, header, kind, layout, options } = sheet;
  const earlier = memory.predecessorOf(grid.name, kind);
  layout.maps[kind] ??= {};
  Object.assign(sheet, {
    mapped: layout.maps[kind],
    columnsBefore: options.replace ? [] : (earlier?.columns ?? []),
    givenValues: memory.valuesFor(kind),
    answeredValues: memory.answeredValuesFor(grid.name, kind, header.signature),
    columns: new Map(),
    tally: new Tally(),
  });

  takeSetOptions(sheet);
  await chooseColumns(sheet);
  await settleLostColumns(sheet);
  await settleRequiredFields(sheet);
  await offerMainAmount(sheet);

  const records = findRecords(sheet);
  checkShape(sheet, records);
  sheet.units = await chooseUnits(sheet, records);
  sheet.dateOrder = await chooseDateOrder(sheet, records);

  const rows = readRows(sheet, records);
  if (kind === 'invoices' && sheet.problems.count === 0) await settlePaid(sheet, rows);
  completeRows(sheet, rows);

  const { name } = grid;
  const columns = columnsInUse(sheet, records);
  memory.keep({ name, kind, signature: header.signature, columns, values: sheet.answeredValues }, layout);
  return { name, kind, rows, summary: summarise(sheet, rows) };
}
