import { crc32 } from 'node:zlib';
import { utils } from '@e965/xlsx';
import yauzl from 'yauzl';
import { ImportError } from '../../errors.js';
import {
  damaged,
  MAX_CELLS,
  MAX_LINKED_CELLS,
  MAX_ROWS,
  MAX_UNPACKED_BYTES,
  passwordProtected,
  tooManyCells,
  tooManyLinkedCells,
  tooManyRows,
  unpacksTooLarge,
} from '../limits.js';

const ROW_END = /<\/(?:\w{1,8}:)?row>/g;
const CELL_START = /<(?:\w{1,8}:)?c[ />]/g;
// Each is some cell's text, so a workbook needs no more of them than it has cells.
const SHARED_TEXT_START = /<(?:\w{1,8}:)?si[ />]/g;
const LINKED_RANGE = /<(?:\w{1,8}:)?hyperlink\s(?:[^<>]*?\s)?ref=["'][^"'<>]*["']/g;
// Excel allows about 2,000 characters in a link's address.
const LONGEST_TAG = 4096;

function cellsLinkedBy(tag) {
  const { s: start, e: end } = utils.decode_range(tag.split(/["']/).at(-2));
  return Math.abs((end.r - start.r + 1) * (end.c - start.c + 1)) || 1;
}

/** Gives a function that takes a text piece by piece, and says how many of a tag it has had so far. */
function tagCounter(tag, countsAs = () => 1) {
  const countIn = (text) => (text.match(tag) ?? []).reduce((sum, found) => sum + countsAs(found), 0);
  let count = 0;
  let tail = '';
  return (piece) => {
    const text = tail + piece;
    count += countIn(text) - countIn(tail);
    tail = text.slice(-LONGEST_TAG);
    return count;
  };
}

async function checkEntry(zip, entry, { name, countCells, countLinked }) {
  const countRows = tagCounter(ROW_END);
  const countTexts = tagCounter(SHARED_TEXT_START);
  let checksum = 0;
  // The stream fails as soon as it passes the size that the entry declares.
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    const text = chunk.toString('latin1');
    if (countRows(text) > MAX_ROWS + 1) throw tooManyRows(name);
    if (countCells(text) > MAX_CELLS || countTexts(text) > MAX_CELLS) throw tooManyCells(name);
    if (countLinked(text) > MAX_LINKED_CELLS) throw tooManyLinkedCells(name);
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
  const countLinked = tagCounter(LINKED_RANGE, cellsLinkedBy);
  for (const entry of entries) await checkEntry(zip, entry, { name, countCells, countLinked });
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
