// A disk that can fill up or lose power, for a process that runs with `disk.env`. Names of files
// survive a power cut, as they do in a journal, but of their contents only what was flushed.
import fs from 'node:fs';
import path from 'node:path';

const fullMarker = (folder) => path.join(folder, 'full');

// By the file's identity, which a rename keeps.
function flushedCopy(folder, file) {
  const { ino, birthtimeNs } = fs.statSync(file, { bigint: true });
  return path.join(folder, `${ino}-${birthtimeNs}`);
}

/** `folder` holds the simulation's own state. */
export function createDisk(folder) {
  fs.mkdirSync(folder);
  return {
    env: { NODE_OPTIONS: `--import=${import.meta.url}`, SIMULATED_DISK: folder },
    fill: () => fs.writeFileSync(fullMarker(folder), ''),
    freeSpace: () => fs.rmSync(fullMarker(folder)),
    loseUnflushedWrites(under) {
      for (const name of fs.readdirSync(under, { recursive: true })) {
        const file = path.join(under, name);
        if (!fs.statSync(file).isFile()) continue;
        const copy = flushedCopy(folder, file);
        fs.writeFileSync(file, fs.existsSync(copy) ? fs.readFileSync(copy) : '');
      }
    },
  };
}

function simulateInThisThread(folder) {
  const { openSync, writeSync } = fs;
  const filesByDescriptor = new Map();
  fs.openSync = (file, ...rest) => {
    const descriptor = openSync(file, ...rest);
    filesByDescriptor.set(descriptor, file);
    return descriptor;
  };
  fs.fsyncSync = (descriptor) => {
    if (!fs.fstatSync(descriptor).isFile()) return;
    const file = filesByDescriptor.get(descriptor);
    const copy = flushedCopy(folder, file);
    fs.copyFileSync(file, `${copy}.draft`);
    fs.renameSync(`${copy}.draft`, copy);
  };
  fs.writeSync = (descriptor, ...rest) => {
    if (filesByDescriptor.has(descriptor) && fs.existsSync(fullMarker(folder))) {
      throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
    }
    return writeSync(descriptor, ...rest);
  };
}

if (process.env.SIMULATED_DISK) simulateInThisThread(process.env.SIMULATED_DISK);
