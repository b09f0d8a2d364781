import { readFile, stat } from 'node:fs/promises';
import { decodeText } from '../../../text.js';
import { ImportError } from '../../errors.js';
import { damaged, fileTooLarge, MAX_FILE_BYTES } from '../limits.js';
import { csvGrid } from './csv.js';

const ZIP_START = /^504b0[357]/;
// A compound file, or the bare records of Excel 2 to 4, which old accounting programs still write.
const XLS_START = /^(?:d0cf11e0|090[0248]..00)/;
const MARKUP_START = /^\s*<[?!a-z]/i;
const MARKUP_END = /<\/(?:table|(?:\w+:)?workbook)>/i;

const IN_USE = 'another program has locked it, or this user may not read it';
const FILE_FAULTS = {
  ENOENT: 'there is no such file',

  EBUSY: IN_USE,
  EACCES: IN_USE,
  EPERM: IN_USE,
};

async function readWhole(path, name) {
  try {
    const before = await stat(path);
    if (!before.isFile()) throw new ImportError(`${name} is not a file.`);
    if (before.size > MAX_FILE_BYTES) throw fileTooLarge(name);
    const bytes = await readFile(path);
    const after = await stat(path);
    if (after.mtimeMs !== before.mtimeMs || after.size !== bytes.length) {
      throw new ImportError(`${name} is still being saved. Try again when that is done.`, {
        isTransient: true,
      });
    }
    return { bytes, savedAt: after.mtime };
  } catch (error) {
    if (!error.code) throw error;
    // The system's own message holds the path.
    throw new ImportError(`${name} cannot be opened: ${FILE_FAULTS[error.code] ?? error.code}.`, {
      isTransient: true,
    });
  }
}

function decode(bytes, name) {
  try {
    return decodeText(bytes, name);
  } catch {
    throw new ImportError(
      `${name} is not a workbook or UTF-8 text. Open it in Excel, and save it as CSV UTF-8 or .xlsx.`,
    );
  }
}

// SheetJS takes longer to load than most CSV files take to read.
async function readWorkbook(content, name) {
  const { workbookGrids } = await import('./workbook.js');
  return workbookGrids(content, name);
}

// The content decides, since programs give the name .xls to any of these.
async function gridsOf(bytes, name) {
  const start = bytes.toString('hex', 0, 4);
  if (XLS_START.test(start)) return readWorkbook(bytes, name);
  if (ZIP_START.test(start)) {
    const { checkArchive } = await import('./archive.js');
    await checkArchive(bytes, name);
    return readWorkbook(bytes, name);
  }

  const text = decode(bytes, name);
  if (!MARKUP_START.test(text)) return [csvGrid(text, name)];
  const lastTable = text.toLowerCase().lastIndexOf('<table');
  if (!MARKUP_END.test(text.slice(Math.max(lastTable, 0)))) throw damaged(name);
  return readWorkbook(text.trimStart(), name);
}

/** @returns {Promise<{ savedAt: Date, grids: import('../cells/cells.js').Grid[] }>} */
export async function openFile(path, name) {
  const { bytes, savedAt } = await readWhole(path, name);
  return { savedAt, grids: await gridsOf(bytes, name) };
}
