import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { ImportError } from '../../errors.js';
import {
  damaged,
  MAX_CELLS,
  MAX_ROWS,
  MAX_UNPACKED_BYTES,
  passwordProtected,
  tooManyCells,
  tooManyRows,
  unpacksTooLarge,
} from '../limits.js';

const ROW_END = /<\/(?:\w{1,8}:)?row>/g;
const CELL_START = /<(?:\w{1,8}:)?c[ />]/g;
// Each is some cell's text, so a workbook needs no more of them than it has cells.
const SHARED_TEXT_START = /<(?:\w{1,8}:)?si[ />]/g;
const LONGEST_TAG = 16;

/** Gives a function that takes a text piece by piece, and says how many of a tag it has had so far. */
function tagCounter(tag) {
  const countIn = (text) => text.match(tag)?.length ?? 0;
  let count = 0;
  let tail = '';
  return (piece) => {
    const text = tail + piece;
    count += countIn(text) - countIn(tail);
    tail = text.slice(-LONGEST_TAG);
    return count;
  };
}

async function checkEntry(zip, entry, { name, countCells }) {
  const countRows = tagCounter(ROW_END);
  const countTexts = tagCounter(SHARED_TEXT_START);
  let checksum = 0;
  // The stream fails as soon as it passes the size that the entry declares.
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    const text = chunk.toString('latin1');
    if (countRows(text) > MAX_ROWS + 1) throw tooManyRows(name);
    if (countCells(text) > MAX_CELLS || countTexts(text) > MAX_CELLS) throw tooManyCells(name);
  }
  if (checksum !== entry.crc32) throw damaged(name);
}

async function checkEntries(bytes, name) {
  const zip = await yauzl.fromBufferPromise(bytes, { decodeStrings: false });
  const entries = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);

  if (entries.some((entry) => entry.isEncrypted())) throw passwordProtected(name);
  const unpacked = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpacked > MAX_UNPACKED_BYTES) throw unpacksTooLarge(name);
  const countCells = tagCounter(CELL_START);
  for (const entry of entries) await checkEntry(zip, entry, { name, countCells });
}

/**
 * Refuses an `.xlsx` that is damaged or past the limits, holding little of it in memory. SheetJS would unpack
 * it whole, and does not compare checksums.
 */
export async function checkArchive(bytes, name) {
  try {
    await checkEntries(bytes, name);
  } catch (error) {
    throw error instanceof ImportError ? error : damaged(name);
  }
}
