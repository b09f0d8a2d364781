// How commands reach the embedded database while its server has it open: a Unix socket in a folder that
// only this system user can enter, or a named pipe on Windows, and a password that only that user can read.
import { randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createServer, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fatalError, PASSWORD_REQUEST, passwordMessage, readRequests } from './protocol.js';

// A longer one is silently cut short, at 104 bytes on macOS and 108 on Linux.
const LONGEST_SOCKET_PATH = 100;
const INVALID_PASSWORD = '28P01';

const channelFolder = (dataDir) => path.join(dataDir, 'channel');
const addressFile = (dataDir) => path.join(channelFolder(dataDir), 'address.json');
const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

/** Removes what a server that was killed has left behind. */
export const removeChannel = (dataDir) => removeFolder(channelFolder(dataDir));

const listenAt = (server, address) => once(server.listen(address), 'listening');

async function listenInFolder(server, folder) {
  const address = path.join(folder, 'socket');
  if (Buffer.byteLength(address) > LONGEST_SOCKET_PATH)
    throw new Error(`${address} is too long for a socket.`);
  await listenAt(server, address);
}

/** Gives the temporary folder that it had to make, if any. */
async function listen(server, dataDir) {
  if (process.platform === 'win32') {
    await listenAt(server, `\\\\.\\pipe\\fleet-dashboard-${randomUUID()}`);
    return undefined;
  }
  try {
    await listenInFolder(server, channelFolder(dataDir));
    return undefined;
  } catch {
    // The path is too long, or its drive cannot hold a socket.
    const folder = await mkdtemp(path.join(tmpdir(), 'fleet-'));
    await listenInFolder(server, folder);
    return folder;
  }
}

async function admit(stream, session, password) {
  const requests = readRequests(stream);
  const expected = passwordMessage(password);
  stream.write(PASSWORD_REQUEST);
  const { value: given } = await requests.next();
  if (given?.length === expected.length && timingSafeEqual(given, expected)) {
    await session.accept({ stream, requests, isCommand: true });
  } else {
    stream.write(fatalError(INVALID_PASSWORD, 'The password for the channel is wrong.'));
  }
}

/** Lets commands use `session`, until the function that this gives is called. */
export async function openChannel(dataDir, session) {
  const password = randomBytes(32).toString('hex');
  const server = createServer((stream) => {
    const hangUp = () => stream.destroy();
    // One that never sends its password must not keep the server from exiting.
    stream.unref().on('error', hangUp);
    admit(stream, session, password).then(hangUp, hangUp);
  });
  server.unref();

  await mkdir(channelFolder(dataDir), { mode: 0o700 });
  const temporaryFolder = await listen(server, dataDir);
  // Renamed into place, so that a command never reads half of it.
  const draft = `${addressFile(dataDir)}.draft`;
  await writeFile(draft, JSON.stringify({ address: server.address(), password }), { mode: 0o600 });
  await rename(draft, addressFile(dataDir));

  return async function closeChannel() {
    server.close();
    await removeChannel(dataDir);
    if (temporaryFolder) await removeFolder(temporaryFolder);
  };
}

/** pg's `stream` and `password` for the channel of `dataDir`'s server, or undefined if none is open. */
export async function findChannel(dataDir) {
  let text;
  try {
    text = await readFile(addressFile(dataDir), 'utf8');
  } catch (error) {
    if (error.code === 'ENOENT') return undefined;
    throw error;
  }
  const { address, password } = JSON.parse(text);
  // pg asks for a host and a port, and knows nothing of named pipes.
  class ChannelSocket extends Socket {
    connect() {
      return super.connect(address);
    }
  }
  return { stream: () => new ChannelSocket(), password };
}
