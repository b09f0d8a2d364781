import { basename, extname } from 'node:path';
import { ImportError, refuseToGuess } from '../errors.js';
import { runReader } from './runReader.js';

const EXTENSIONS = ['.xlsx', '.xls', '.csv', '.tsv'];

export const isSpreadsheet = (path) => EXTENSIONS.includes(extname(path).toLowerCase());

/**
 * Reads a spreadsheet into typed rows. It rejects with an `ImportError` when the file is refused, with
 * whatever `ask` throws, or with an `AbortError`.
 *
 * @param {string} path
 * @param {object} [settings]
 * @param {string} [settings.name] The source's name, by default the file's.
 * @param {import('./types.js').ReadOptions} [settings.options]
 * @param {import('./types.js').Answers} [settings.remembered]
 * @param {import('../errors.js').Ask} [settings.ask]
 * @param {(progress: import('./types.js').Progress) => void} [settings.onProgress]
 * @param {AbortSignal} [settings.signal]
 * @returns {Promise<import('./types.js').Source>}
 */
export async function readSource(path, settings = {}) {
  const {
    name = basename(path),
    options = {},
    remembered,
    ask = refuseToGuess,
    onProgress,
    signal,
  } = settings;
  if (!isSpreadsheet(path)) {
    throw new ImportError(
      `${basename(path)} is not a spreadsheet. Save it as one of ${EXTENSIONS.join(', ')}.`,
    );
  }

  onProgress?.({ step: 'opening' });
  const sheets = [];
  const handlers = {
    job: () => ({ path, name, options, remembered }),
    question: ask,
    sheet(sheet) {
      sheets.push({ ...sheet, rows: [] });
    },
    rows({ rows, total }) {
      const sheet = sheets.at(-1);
      sheet.rows.push(...rows);
      onProgress?.({ step: 'reading', sheet: sheet.name, done: sheet.rows.length, total });
    },
  };
  const source = await runReader(handlers, { name, signal });
  return { ...source, name, savedAt: new Date(source.savedAt), sheets };
}
