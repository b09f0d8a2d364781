import { foldText } from '../../../../common/text.js';
import { ImportError } from '../errors.js';
import { isEmpty } from './cells/cells.js';
import { findHeader, signatureOf } from './layout/headerRow.js';
import { isKnownHeader, spellingOf } from './layout/headers.js';
import { chooseKind, kindsNamedBy } from './layout/kind.js';
import { Memory } from './memory.js';
import { parseOptions } from './options.js';
import { Problems } from './rows/problems.js';
import { readSheet } from './sheet.js';
import { allOf, anyOf } from './wording.js';

const LEAVE_OUT = { value: 'leave-out', label: 'Leave this sheet out' };
const NOT_A_REGISTER = 'its headers fit no kind of register';
const LEFT_OUT = 'left out when asked';

/** Ends the reading of one sheet. Its message is the reason. */
class SheetSkipped extends Error {}

const sameName = (a, b) => foldText(a) === foldText(b);
const quoted = (names) => names.map((name) => `"${name}"`);
const hasContent = (grid) => grid.rows.some((cells) => !cells.every(isEmpty));

function chooseSheets({ name, grids, options, usedOptions, memory }) {
  const exists = (wanted) => grids.some((grid) => sameName(grid.name, wanted));
  if (options.sheets.length > 0) {
    memory.chosen = options.sheets.map((option) => option.name);
    memory.leftOut = [];
  }
  // A CSV has no sheets to choose from, and may share a command with a workbook that has.
  if (grids[0]?.separator) memory.chosen = [];
  if (memory.chosen.length > 0 && !memory.chosen.some(exists)) {
    const present = allOf(quoted(grids.map((grid) => grid.name)));
    throw new ImportError(
      `${name} has no sheet ${anyOf(quoted(memory.chosen))}. It has ${present}: choose with --sheet.`,
    );
  }
  options.sheets.filter((option) => exists(option.name)).forEach((option) => usedOptions.add(option));
}

function whyNotOpened(grid, { chosen, leftOut }) {
  if (chosen.length > 0 && !chosen.some((name) => sameName(name, grid.name)))
    return 'not chosen with --sheet';
  if (chosen.length === 0 && grid.hidden) return 'hidden';
  if (leftOut.includes(grid.name)) return LEFT_OUT;
  return hasContent(grid) ? null : 'empty';
}

// Headers in the office's own words are known only from --map, in this import or an earlier one.
function countMappedHeaders(headers, { options, memory }) {
  const spellings = [
    ...options.maps.map((map) => spellingOf(map.header)),
    ...memory.mappedIds(signatureOf(headers)).map((id) => id.split(':')[0]),
  ];
  return headers.filter(
    (header) => header && !isKnownHeader(header) && spellings.includes(spellingOf(header)),
  ).length;
}

function askOrLeaveOut({ ask, memory }, grid) {
  return async (question) => {
    const answer = await ask({ ...question, choices: [...question.choices, LEAVE_OUT] });
    if (answer !== LEAVE_OUT.value) return answer;
    memory.leftOut.push(grid.name);
    throw new SheetSkipped(LEFT_OUT);
  };
}

async function readGrid(file, grid) {
  const { name, fileName, grids, memory, options, usedOptions, problems } = file;
  const alone = grids.every((other) => other === grid || other.hidden || !hasContent(other));
  const wanted = alone || memory.chosen.length > 0;
  const place = grid.name ? `${name}, sheet "${grid.name}",` : name;
  const earlier = memory.sheetNamed(grid.name);

  const header = findHeader(grid, (headers) => countMappedHeaders(headers, file));
  if (!header && !wanted && !earlier && kindsNamedBy(grid.name).length === 0)
    throw new SheetSkipped(NOT_A_REGISTER);
  if (!header)
    throw new ImportError(
      `${place} has no row of headers, such as Date, Party and Amount. Add one above its rows.`,
    );

  const sheet = {
    grid,
    header,
    place,
    fileNames: [name, fileName],
    alone,
    wanted,
    waysToLeaveOut: wanted ? [] : ['--sheet NAME for each of the other sheets'],
    options,
    usedOptions,
    ask: wanted ? file.ask : askOrLeaveOut(file, grid),
    problems,
    layout: memory.layoutFor(grid.name, header.signature),
    earlier,
  };
  sheet.kind = await chooseKind(sheet);
  if (!sheet.kind) throw new SheetSkipped(NOT_A_REGISTER);
  return readSheet(sheet, memory);
}

/**
 * Reads the registers among a file's sheets.
 *
 * @param {import('./cells/cells.js').Grid[]} grids
 * @returns {Promise<Omit<import('./types.js').Source, 'name' | 'savedAt'>>}
 */
export async function readGrids(grids, { name, fileName, options: typedOptions, remembered, ask }) {
  const options = parseOptions(typedOptions);
  const memory = new Memory(
    remembered,
    grids.map((grid) => grid.name),
  );
  const file = {
    name,
    fileName,
    grids,
    options,
    usedOptions: new Set(),
    memory,
    ask,
    problems: new Problems(),
  };
  chooseSheets(file);

  const sheets = [];
  const skippedSheets = [];
  for (const grid of grids) {
    try {
      const reason = whyNotOpened(grid, memory);
      if (reason) throw new SheetSkipped(reason);
      sheets.push(await readGrid(file, grid));
    } catch (error) {
      if (!(error instanceof SheetSkipped)) throw error;
      skippedSheets.push({ name: grid.name, reason: error.message });
    }
  }

  if (file.problems.count > 0) throw file.problems.toError(name);
  if (!grids.some(hasContent)) throw new ImportError(`${name} is empty.`);
  if (sheets.length === 0) {
    const reasons = skippedSheets.map((sheet) => `"${sheet.name}": ${sheet.reason}`).join('; ');
    throw new ImportError(
      `${name} has no sheet that can be read (${reasons}). Name one with --sheet NAME and --as KIND.`,
    );
  }
  const unused = [...options.sheets, ...options.maps, ...options.sets].filter(
    (option) => !file.usedOptions.has(option),
  );
  return { sheets, skippedSheets, answers: memory.answers, unusedOptions: unused.map(({ text }) => text) };
}
