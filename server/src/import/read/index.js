import { fork } from 'node:child_process';
import { on } from 'node:events';
import { basename, extname } from 'node:path';
import { text } from 'node:stream/consumers';
import { ImportError, refuseToGuess } from '../errors.js';
import { MAX_HEAP_MEGABYTES, needsTooMuchMemory } from './limits.js';

const EXTENSIONS = ['.xlsx', '.xls', '.csv', '.tsv'];

export const isSpreadsheet = (path) => EXTENSIONS.includes(extname(path).toLowerCase());

// A process, because a worker thread that passes its memory limit can take the whole server down with it.
function startReader() {
  return fork(new URL('./reader.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
}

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
  const reader = startReader();
  const complaints = text(reader.stderr);
  const sheets = [];
  try {
    for await (const [message] of on(reader, 'message', { signal, close: ['close'] })) {
      signal?.throwIfAborted();
      let reply = null;
      if (message.type === 'ready') reply = { path, name, options, remembered };
      if (message.type === 'question') reply = await ask(message.question);
      if (message.type === 'sheet') sheets.push({ ...message.sheet, rows: [] });
      if (message.type === 'rows') {
        const sheet = sheets.at(-1);
        sheet.rows.push(...message.rows);
        onProgress?.({ step: 'reading', sheet: sheet.name, done: sheet.rows.length, total: message.total });
      }
      if (message.type === 'refused')
        throw new ImportError(message.reason, { isTransient: message.isTransient });
      if (message.type === 'done') {
        return { ...message.source, name, savedAt: new Date(message.source.savedAt), sheets };
      }
      reader.send({ reply });
    }
    if ((await complaints).includes('out of memory')) throw needsTooMuchMemory(name);
    throw new Error(`The reading of ${name} was cut short.`, { cause: await complaints });
  } finally {
    reader.kill();
  }
}
