import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { ImportError } from '../errors.js';
import {
  damaged,
  MAX_ROWS,
  MAX_UNPACKED_BYTES,
  passwordProtected,
  ROOM_FOR_HEADINGS,
  tooManyRows,
  unpacksTooLarge,
} from './limits.js';

const ROW_END = /<\/(?:\w{1,8}:)?row>/g;
const LONGEST_ROW_END = 16;

const countRowEnds = (text) => text.match(ROW_END)?.length ?? 0;

async function checkEntry(zip, entry, name) {
  let checksum = 0;
  let rows = 0;
  let tail = '';
  // The stream fails as soon as it passes the size that the entry declares.
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    const text = tail + chunk.toString('latin1');
    rows += countRowEnds(text) - countRowEnds(tail);
    tail = text.slice(-LONGEST_ROW_END);
    if (rows > MAX_ROWS + ROOM_FOR_HEADINGS) throw tooManyRows(name);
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
  for (const entry of entries) await checkEntry(zip, entry, name);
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
