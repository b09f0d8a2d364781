import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { utils, write } from '@e965/xlsx';
import { ImportError, refuseToGuess } from '../../../src/import/errors.js';
import { openFile } from '../../../src/import/read/files/file.js';
import { readGrids } from '../../../src/import/read/source.js';
import { createFolder } from '../../support/command.js';

export const lines = (...rows) => `${rows.join('\n')}\n`;

/** What the reading process does with a file, without the cost of starting one. */
export async function read(name, content, { remembered, ask = refuseToGuess, ...options } = {}) {
  const { folder, remove } = await createFolder();
  try {
    await writeFile(path.join(folder, name), content);
    const { grids } = await openFile(path.join(folder, name), name);
    const source = await readGrids(grids, { name, fileName: name, options, remembered, ask });
    return JSON.parse(JSON.stringify(source));
  } finally {
    await remove();
  }
}

/** For each row of the first sheet, these fields with a space between them. */
export function valuesOf(source, ...fields) {
  return source.sheets[0].rows.map((row) => fields.map((field) => String(row[field])).join(' '));
}

/** The header that each field of the first sheet was read from. */
export function headersOf(source) {
  return Object.fromEntries(source.sheets[0].summary.columns.map(({ field, header }) => [field, header]));
}

export async function assertRefused(reading, expected) {
  await assert.rejects(reading, ImportError);
  await assert.rejects(reading, { message: expected });
}

/** An `ask` that gives these answers in turn, and keeps the questions in `asked`. */
export function answering(...answers) {
  const ask = async (question) => {
    ask.asked.push(question);
    const answer = answers.shift();
    assert.ok(
      question.choices.some(({ value }) => value === answer),
      question.message,
    );
    return answer;
  };
  ask.asked = [];
  return ask;
}

/** A number in one of Excel's formats. Day 46359 is 3 December 2026. */
export const formatted = (number, format) => ({ t: 'n', v: number, z: format });

/** A workbook's bytes. A sheet is its rows, or `{ rows, merges: ['A1:B1'], hidden }`. */
export function book(sheets, { bookType = 'xlsx', date1904 = false } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 }, Sheets: [] } };
  for (const [name, sheet] of Object.entries(sheets)) {
    const { rows = sheet, merges = [], hidden } = sheet;
    const cells = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
    utils.book_append_sheet(workbook, cells, name);
    workbook.Workbook.Sheets.push({ Hidden: hidden ? 1 : 0 });
  }
  return write(workbook, { type: 'buffer', bookType });
}
