// The process that reads one file for runReader, which replies to each of its messages.

import { once } from 'node:events';
import { basename } from 'node:path';
import { ImportError } from '../errors.js';
import { KINDS } from '../kinds.js';
import { openFile } from './files/file.js';
import { readGrids } from './source.js';

// Few enough that taking them in holds up the server's requests for only milliseconds.
const ROWS_AT_A_TIME = 2000;

async function tell(type, content) {
  process.send({ type, content });
  const [{ reply }] = await once(process, 'message');
  return reply;
}

async function ask(question) {
  const answer = await tell('question', question);
  if (answer === null && question.isOptional) return null;
  if (question.choices.some(({ value }) => value === answer)) return answer;
  throw new ImportError(`${question.message} "${answer}" is not one of the choices.`);
}

async function handOver({ rows, ...sheet }) {
  const { fields } = KINDS[sheet.kind];
  const sheetOnly = Object.keys(fields).filter((name) => fields[name].sheetOnly);
  await tell('sheet', sheet);
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
    const batch = rows.slice(start, start + ROWS_AT_A_TIME);
    // Messages travel as JSON, which leaves out what is undefined.
    for (const row of batch) for (const name of sheetOnly) row[name] = undefined;
    await tell('rows', { rows: batch, total: rows.length });
  }
}

try {
  const { path, name, options, remembered } = await tell('job');
  const { savedAt, grids } = await openFile(path, name);
  const { sheets, ...source } = await readGrids(grids, {
    name,
    fileName: basename(path),
    options,
    remembered,
    ask,
  });
  for (const sheet of sheets) await handOver(sheet);
  await tell('done', { ...source, savedAt });
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  await tell('refused', { message: error.message, isTransient: error.isTransient });
}
