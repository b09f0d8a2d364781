import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import { EXPORT_FORMATS } from '../../../common/exports/formats.js';
import { MAX_PAGE_SIZE } from '../../../common/limits.js';
import { ApiError } from '../errors.js';
import { createQueues } from './queues.js';

// One user takes at most one of these, so a stuck export never holds up everybody else.
const LARGE_EXPORTS_AT_ONCE = 2;
// Just inside the minute that a phone waits for a download to begin.
const LARGE_EXPORT_DEADLINE_MS = 55_000;
const OPEN_DOWNLOADS_PER_USER = 8;
// No more than reading the file back would hold.
const BYTES_KEPT_IN_MEMORY = 65536;

// The file loses its name before it gains its content, so nothing is left behind however we stop.
async function spool(content, response) {
  const location = path.join(tmpdir(), `fleet-dashboard-${randomUUID()}`);
  const file = await open(location, 'wx+', 0o600);
  try {
    await unlink(location);
    await file.writeFile(content);
  } catch (error) {
    await file.close();
    throw error;
  }
  const stream = file.createReadStream({ start: 0 });
  finished(response, () => stream.destroy());
  return stream;
}

function disposition(fileName) {
  const ascii = fileName.replace(/[^\w.]+/g, '-').replace(/^-/, '');
  const plain = `attachment; filename="${ascii}"`;
  return ascii === fileName ? plain : `${plain}; filename*=UTF-8''${encodeURIComponent(fileName)}`;
}

/**
 * Gives `sendExport(request, reply, openExport)`, where `openExport(trx)` runs in a snapshot from
 * `read(request, work)`. An export no longer than a page is made at once. Larger ones take turns, each user
 * joining the line once. A large file waits on disk, so a slow phone holds no memory and no connection.
 */
export function createDownloads({ read, clock, timeZone }) {
  const enqueueForUser = createQueues(1);
  const enqueueForServer = createQueues(LARGE_EXPORTS_AT_ONCE);
  const openByUser = new Map();

  function countAsOpen(userId, response) {
    const responses = openByUser.get(userId) ?? new Set();
    if (responses.size >= OPEN_DOWNLOADS_PER_USER) {
      throw new ApiError('too_many_attempts', 'Too many downloads are open. Let one finish first.');
    }
    openByUser.set(userId, responses.add(response));
    finished(response, () => responses.delete(response));
  }

  /** The file, or null if it has more than `maxRows`. */
  async function buildUpTo(maxRows, request, openExport) {
    const rows = await read(request, async (trx) => {
      const opened = await openExport(trx);
      if (opened.rowCount > maxRows) return null;
      return opened.read({ signal: request.abandoned, now: clock(), timeZone });
    });
    return rows && { fileName: rows.fileName, content: await rows.write() };
  }

  async function build(request, openExport) {
    const { user, abandoned } = request;
    const small = await buildUpTo(MAX_PAGE_SIZE, request, openExport);
    if (small) return small;
    request.extendDeadline(LARGE_EXPORT_DEADLINE_MS);
    return enqueueForUser(user.id, abandoned, () =>
      enqueueForServer('all', abandoned, () => buildUpTo(Infinity, request, openExport)),
    );
  }

  return async function sendExport(request, reply, openExport) {
    const { format } = request.query;
    const { contentType } = EXPORT_FORMATS[format];
    const { fileName, content } = await build(request, openExport);
    if (format === 'print') {
      reply.type(contentType);
      return content;
    }

    countAsOpen(request.user.id, reply.raw);
    const body = content.length > BYTES_KEPT_IN_MEMORY ? await spool(content, reply.raw) : content;
    request.abandoned.throwIfAborted();
    // Compression would drop the length, by which a client tells that a file was cut short.
    request.headers['x-no-compression'] = 'true';
    reply.headers({
      'content-type': format === 'csv' ? `${contentType}; charset=utf-8` : contentType,
      'content-disposition': disposition(fileName),
      'content-length': content.length,
    });
    return body;
  };
}
