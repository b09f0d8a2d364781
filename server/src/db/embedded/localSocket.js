import { duplexPair } from 'node:stream';
import { readRequests } from './protocol.js';

/** A connection to `session` from within this process, with those methods of a socket that pg calls. */
export function createLocalSocket(session) {
  const [clientEnd, serverEnd] = duplexPair();
  clientEnd.once('close', () => serverEnd.destroy());
  serverEnd.once('close', () => clientEnd.destroy());
  return Object.assign(clientEnd, {
    setNoDelay() {},
    ref() {},
    connect() {
      process.nextTick(() => {
        clientEnd.emit('connect');
        session.accept({ stream: serverEnd, requests: readRequests(serverEnd), isCommand: false });
      });
    },
  });
}
