import { MAX_PAGE_SIZE, PAGE_SIZE } from '../../../common/limits';
import { COMPANIES_KEY, dropCached, readCached, writeCached } from '../offline/replyCache';
import { getCsv, getJson } from './client';
import { appendPage, continues, rowsOf } from './pages';
import { queryClient } from './queryClient';
import { cacheKeyOf, withParams } from './resources';

// A reply is `{ body, fetchedAt }`: what the server sent, with any later pages joined to it, and when it came.

function leaveCompany(companyId) {
  const { payload, fetched_at } = readCached(COMPANIES_KEY);
  const body = { ...payload, items: payload.items.filter(({ id }) => id !== companyId) };
  writeCached(COMPANIES_KEY, body, fetched_at);
  queryClient.setQueryData([COMPANIES_KEY], { body, fetchedAt: fetched_at });
  queryClient.invalidateQueries({ queryKey: [COMPANIES_KEY] });
}

async function whileMember(resource, request) {
  try {
    return await request;
  } catch (error) {
    if (error.code === 'not_a_member') leaveCompany(resource.companyId);
    if (error.code === 'not_found') dropCached((key) => key === cacheKeyOf(resource));
    throw error;
  }
}

export const fetchCsv = (resource, options) => whileMember(resource, getCsv(resource, options));

/** The first `pages` pages in one request, and so from one state of the books. Nothing is cached. */
export async function fetchFresh(resource, { pages = 1, signal } = {}) {
  const pageSize = Math.min(pages * PAGE_SIZE, MAX_PAGE_SIZE);
  const sized = pages > 1 ? withParams(resource, { page_size: pageSize }) : resource;
  const body = await whileMember(resource, getJson(sized, { signal }));
  return { body, fetchedAt: new Date().toISOString() };
}

export async function fetchAndCache(resource, options) {
  const reply = await fetchFresh(resource, options);
  if (!options.signal.aborted) writeCached(cacheKeyOf(resource), reply.body, reply.fetchedAt);
  return reply;
}

export function cachedReply(resource) {
  const entry = readCached(cacheKeyOf(resource));
  if (entry?.payload?.[resource.expects] === undefined) return undefined;
  return { body: entry.payload, fetchedAt: entry.fetched_at };
}

export function pagesIn(reply) {
  const isPaged = reply?.body.next_page !== undefined;
  return isPaged ? Math.max(1, Math.ceil(rowsOf(reply.body).length / PAGE_SIZE)) : 1;
}

/** `shown` with one more page, read again as a whole if the desktop has written in between. */
export async function fetchNextPage(resource, shown) {
  const pages = pagesIn(shown) + 1;
  const { body } = await fetchFresh(withParams(resource, { page: pages }));
  if (!continues(shown.body, body)) return fetchFresh(resource, { pages });
  return { body: appendPage(shown.body, body), fetchedAt: shown.fetchedAt };
}
