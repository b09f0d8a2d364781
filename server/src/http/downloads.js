import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import { ApiError } from '../errors.js';
import { createQueues } from './queues.js';

// One user takes at most one of these, so a stuck export never holds up everybody else.
const BUILDS_AT_ONCE = 2;
const OPEN_DOWNLOADS_PER_USER = 8;

// The file loses its name before it gains its content, so nothing is left behind however we stop.
async function spool({ fileName, csv }) {
  const location = path.join(tmpdir(), `fleet-dashboard-${randomUUID()}`);
  const file = await open(location, 'wx+', 0o600);
  try {
    await unlink(location);
    await file.writeFile(csv);
  } catch (error) {
    await file.close();
    throw error;
  }
  return { fileName, size: csv.length, stream: file.createReadStream({ start: 0 }) };
}

/**
 * Gives `sendCsv(request, reply, build)`. Builds take turns, each user joining the line once, and a
 * finished file waits on disk, so a slow phone holds neither memory nor a database connection.
 */
export function createDownloads() {
  const enqueueForUser = createQueues(1);
  const enqueueForServer = createQueues(BUILDS_AT_ONCE);
  const openByUser = new Map();

  function track(userId, stream, response) {
    const streams = openByUser.get(userId) ?? new Set();
    openByUser.set(userId, streams.add(stream));
    finished(response, () => {
      stream.destroy();
      streams.delete(stream);
    });
  }

  return async function sendCsv({ user, abandoned, headers }, reply, build) {
    const { fileName, size, stream } = await enqueueForUser(user.id, abandoned, async () => {
      if (openByUser.get(user.id)?.size >= OPEN_DOWNLOADS_PER_USER) {
        throw new ApiError('too_many_attempts', 'Too many downloads are open. Let one finish first.');
      }
      const download = await enqueueForServer('all', abandoned, async () => spool(await build()));
      track(user.id, download.stream, reply.raw);
      return download;
    });
    abandoned.throwIfAborted();
    // Compression would drop the length, by which a client tells that a file was cut short.
    headers['x-no-compression'] = 'true';
    reply.headers({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
      'content-length': size,
    });
    return stream;
  };
}
