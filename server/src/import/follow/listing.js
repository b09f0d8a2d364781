import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { isSpreadsheet } from '../read/index.js';

// Excel's lock files start with ~$, and LibreOffice's and macOS's own files with a dot.
const isRegister = (name) => isSpreadsheet(name) && !name.startsWith('~$') && !name.startsWith('.');

/** Text that changes whenever a file is written, or undefined if there is no such file. */
export async function fingerprintOf(folder, name) {
  try {
    const stats = await stat(path.join(folder, name));
    return stats.isFile() ? `${stats.size} ${stats.mtimeMs}/${stats.ctimeMs}` : undefined;
  } catch (error) {
    // A file that cannot be looked at is still there, so it keeps its records. Reading it names the cause.
    return error.code === 'ENOENT' ? undefined : error.code;
  }
}

/** Whether two fingerprints are of one file that was renamed, which changes only the part after the slash. */
export const isSameContent = (one, other) => one.split('/')[0] === other.split('/')[0];

/** The spreadsheets in a folder, as a Map from name to fingerprint. */
export async function listRegisters(folder) {
  const names = (await readdir(folder)).filter(isRegister).sort();
  const entries = await Promise.all(names.map(async (name) => [name, await fingerprintOf(folder, name)]));
  return new Map(entries.filter(([, fingerprint]) => fingerprint));
}
