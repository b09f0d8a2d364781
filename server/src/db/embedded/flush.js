import fs from 'node:fs';
import path from 'node:path';

/** Forces an open file or folder to the disk. */
export function flushDescriptor(descriptor) {
  // Windows cannot flush a folder. NTFS keeps changes to names in its own journal.
  if (process.platform === 'win32' && fs.fstatSync(descriptor).isDirectory()) return;
  fs.fsyncSync(descriptor);
}

function flush(location) {
  // Windows flushes only a file that is open for writing.
  const descriptor = fs.openSync(location, fs.statSync(location).isDirectory() ? 'r' : 'r+');
  try {
    flushDescriptor(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished file or folder its name, so that after a power cut it is either whole or absent. */
export function flushAndRename(draft, destination) {
  if (fs.statSync(draft).isDirectory()) {
    for (const name of fs.readdirSync(draft, { recursive: true })) flush(path.join(draft, name));
  }
  flush(draft);
  fs.renameSync(draft, destination);
  flush(path.dirname(destination));
}
