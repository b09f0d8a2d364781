import { MAX_PAGE_SIZE, PAGE_SIZE } from '../../../common/limits';
import { readCached, writeCached } from '../offline/replyCache';
import { sendSignedIn } from './client';
import { bodyOf, http, RequestError } from './http';
import { appendPage, continues, firstPage, pageCount } from './pages';
import { queryClient } from './queryClient';
import { cacheKeyOf, resources, withParams } from './resources';

/**
 * @typedef {object} Reply
 * @property {object} body What the server sent, with any later pages joined to it
 * @property {string} fetchedAt When it came
 */

// A record that is gone is remembered as this body, so that no later failure can bring it back.
const DELETED = { deleted: true };
const ATTEMPTS_AT_LONG_READ = 3;

const queryKeyOf = (resource) => [cacheKeyOf(resource)];

const replyOf = (body) => ({ body, fetchedAt: new Date().toISOString() });

function replaceReply(resource, reply) {
  writeCached(cacheKeyOf(resource), reply.body, reply.fetchedAt);
  queryClient.setQueryData(queryKeyOf(resource), reply);
}

function leaveCompany(companyId) {
  const reply = queryClient.getQueryData(queryKeyOf(resources.companies()));
  const items = reply.body.items.filter(({ id }) => id !== companyId);
  replaceReply(resources.companies(), { ...reply, body: { ...reply.body, items } });
}

/** Calls `send(headers)` for a resource as the signed-in user, and notices a membership that has ended. */
export async function sendAuthorised(resource, send) {
  try {
    return await sendSignedIn(send);
  } catch (error) {
    if (error.code === 'not_a_member') {
      // A record's address may be another company's, so only the company list can tell what that means.
      if (!resource.isRecord) leaveCompany(resource.companyId);
      queryClient.invalidateQueries({ queryKey: queryKeyOf(resources.companies()) });
    }
    throw error;
  }
}

async function fetchBody(resource, signal) {
  const { path, params, expects } = resource;
  const response = await sendAuthorised(resource, (headers) => http.get(path, { params, headers, signal }));
  return bodyOf(response, expects);
}

async function fetchRecord(resource, signal) {
  try {
    const record = await fetchBody(resource, signal);
    return record.company_id === resource.companyId ? record : DELETED;
  } catch (error) {
    if (['not_found', 'not_a_member', 'invalid_request'].includes(error.code)) return DELETED;
    throw error;
  }
}

/** At least the first `pages` pages, in as few requests as can hold them. Null if the books changed between two. */
async function fetchJoined(resource, pages, signal) {
  const requests = Math.ceil((pages * PAGE_SIZE) / MAX_PAGE_SIZE);
  const sized = withParams(resource, { page_size: Math.ceil(pages / requests) * PAGE_SIZE });
  let body = await fetchBody(sized, signal);
  for (let page = 2; page <= requests && body.next_page; page++) {
    const next = await fetchBody(withParams(sized, { page }), signal);
    if (!continues(body, next)) return null;
    body = appendPage(body, next);
  }
  return body;
}

/** The first `pages` pages, from one state of the books. Nothing is cached. */
export async function fetchFresh(resource, { pages = 1, signal } = {}) {
  if (resource.isRecord) return replyOf(await fetchRecord(resource, signal));
  if (pages === 1) return replyOf(await fetchBody(resource, signal));
  for (let attempt = 1; attempt <= ATTEMPTS_AT_LONG_READ; attempt++) {
    const body = await fetchJoined(resource, pages, signal);
    if (body) return replyOf(body);
  }
  throw new RequestError('books_changing');
}

/** A screen opens at its top, so the cache needs only the first page. */
export async function fetchAndCache(resource, options) {
  const reply = await fetchFresh(resource, options);
  if (!options.signal.aborted) writeCached(cacheKeyOf(resource), firstPage(reply.body), reply.fetchedAt);
  return reply;
}

export function cachedReply(resource) {
  const entry = readCached(cacheKeyOf(resource));
  const isUsable = entry?.payload?.[resource.expects] !== undefined || entry?.payload?.deleted;
  return isUsable ? { body: entry.payload, fetchedAt: entry.fetched_at } : undefined;
}

/** `shown` with one more page, read again as a whole if the desktop has written in between. */
export async function fetchNextPage(resource, shown) {
  const pages = pageCount(shown.body) + 1;
  const next = await fetchBody(withParams(resource, { page: pages }));
  if (!continues(shown.body, next)) return fetchFresh(resource, { pages });
  return { body: appendPage(shown.body, next), fetchedAt: shown.fetchedAt };
}
