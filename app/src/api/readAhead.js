import { connectedStore } from '../offline/connection';
import { queryClient } from './queryClient';
import { cachedReply, fetchFresh } from './replies';
import { cacheKeyOf } from './resources';

// What the next tap may need is read ahead into memory, so that it never pushes what the user has seen out of
// the cache. A screen opens on such a reply as it does on a cached one: with its time, and asking again.

const AHEAD = 'ahead';
const AT_ONCE = 4;
// A failed request is held too, so these two also bound the requests: 200 in any three minutes.
const MOST_HELD = 200;
const HELD_FOR_MS = 3 * 60 * 1000;

/**
 * @typedef {object} Request
 * @property {import('./resources').Resource} resource
 * @property {(body: object) => import('./resources').Resource | null} [next] What its screen asks for after it
 */

/** @type {Request[]} */
let waiting = [];
let running = 0;

const queryKeyOf = (resource) => [AHEAD, cacheKeyOf(resource)];

/** The reply that a screen can open on, if there is one. */
export const heldReply = (resource) =>
  cachedReply(resource) ?? queryClient.getQueryData(queryKeyOf(resource));

function mayRead(resource) {
  const savesData = globalThis.navigator?.connection?.saveData;
  if (savesData || !connectedStore.get() || cachedReply(resource)) return false;
  if (queryClient.getQueryState(queryKeyOf(resource))) return false;
  return queryClient.getQueryCache().findAll({ queryKey: [AHEAD] }).length < MOST_HELD;
}

async function read({ resource, next }) {
  running++;
  await queryClient.prefetchQuery({
    queryKey: queryKeyOf(resource),
    queryFn: ({ signal }) => fetchFresh(resource, { signal }),
    gcTime: HELD_FOR_MS,
  });
  running--;
  const body = heldReply(resource)?.body;
  const following = body && next?.(body);
  if (following) waiting.unshift({ resource: following });
  readWaiting();
}

function readWaiting() {
  while (running < AT_ONCE && waiting.length > 0) {
    const request = waiting.shift();
    if (mayRead(request.resource)) read(request);
  }
}

/** Forgets the replies whose cache key `isUnwanted`. */
export function dropReadAhead(isUnwanted) {
  queryClient.removeQueries({ queryKey: [AHEAD], predicate: ({ queryKey }) => isUnwanted(queryKey[1]) });
}

/** Reads `requests` in their order, in place of any that are still waiting. */
export function readAhead(requests) {
  waiting = [...requests];
  readWaiting();
}
