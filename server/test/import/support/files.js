import { readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { utils, write } from '@e965/xlsx';
import { readSource } from '../../../src/import/read/index.js';
import { rememberedAnswers } from '../../../src/import/store/sources.js';
import { createFolder } from '../../support/command.js';
import { nextSavingTime } from './sources.js';

export const sampleText = (name) => readFile(new URL(`../sheets/${name}`, import.meta.url), 'utf8');

/** The bytes of a workbook. `sheets` gives the rows of cells for each sheet's name. */
export function workbookBytes(sheets) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

/** Saves a file, later than every one before it, and gives what the reader makes of it. */
export async function readAsFile(name, content, settings) {
  const { folder, remove } = await createFolder();
  try {
    const file = path.join(folder, name);
    const savedAt = nextSavingTime();
    await writeFile(file, content);
    await utimes(file, savedAt, savedAt);
    return await readSource(file, settings);
  } finally {
    await remove();
  }
}

/** Does what the import command does with one file. */
export async function importFile(company, name, content, options = {}) {
  const remembered = await company.db.read((trx) => rememberedAnswers(trx, company.id, name));
  return company.put(await readAsFile(name, content, { options, remembered }), options);
}
