import { useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { isUnreachable, RequestError } from '../api/http';
import { pageCount } from '../api/pages';
import { queryClient, refetchInView } from '../api/queryClient';
import { heldReply } from '../api/readAhead';
import { fetchAndCache } from '../api/replies';
import { cacheKeyOf } from '../api/resources';
import { t } from '../i18n/translate';
import { connectedStore } from '../offline/connection';
import { toast } from '../services/toast';
import { useNextPage } from './useNextPage';

/** @typedef {import('../api/resources').Resource} Resource */

// These parameters change what a reply's rows are, so a screen cannot draw one such reply as another.
const SHAPING_PARAMS = ['by', 'rows', 'drill'];

const shapeOf = ({ path, params }) => [path, ...SHAPING_PARAMS.map((name) => params[name])].join(' ');

function queryOptionsFor(resource) {
  const queryKey = [resource && cacheKeyOf(resource)];
  const shape = resource && shapeOf(resource);
  return {
    queryKey,
    queryFn: ({ signal }) => {
      const pages = pageCount(queryClient.getQueryData(queryKey)?.body);
      return fetchAndCache(resource, { pages, signal });
    },
    meta: { shape },
    initialData: () => (resource ? heldReply(resource) : undefined),
    initialDataUpdatedAt: 0,
    placeholderData: (previous, previousQuery) =>
      previousQuery?.meta.shape === shape ? previous : undefined,
  };
}

/** Asks for what a screen is about to need. Its own query then joins this request. */
export const startFetching = (resource) => queryClient.prefetchQuery(queryOptionsFor(resource));

function failureOf({ data, error }) {
  if (data?.body.deleted) return new RequestError('deleted', t('state.deleted'));
  return error?.code === 'cancelled' ? null : error;
}

/** What a screen draws from. `settledAt` changes each time that a request ends, well or badly. */
function stateOf(result, connected) {
  const reply = result.data?.body.deleted ? undefined : result.data;
  return {
    body: reply?.body,
    fetchedAt: reply?.fetchedAt,
    outdated: result.isPlaceholderData,
    loading: result.isFetching,
    error: failureOf(result),
    offline: !connected || result.error?.code === 'offline',
    settledAt: result.isFetching ? null : Math.max(result.dataUpdatedAt, result.errorUpdatedAt),
  };
}

/** The query behind useResource and useBody, which fetches when their options say so. */
function useReply(resource, { active = true, screen, after, askAgainAfter, select } = {}) {
  const options = queryOptionsFor(resource);
  const [key] = options.queryKey;
  const isWanted = active && Boolean(resource);
  const goesFirst = isWanted && !after;
  // The focus is asked for when it matters, so that covering a screen does not draw it again.
  const isInView = useCallback(() => screen?.isFocused() ?? true, [screen]);

  const result = useQuery({
    ...options,
    select,
    enabled: goesFirst && isInView,
    refetchInterval: ({ state }) => state.data && askAgainAfter?.(state.data.body),
  });

  const { refetch } = result;
  const turn = isWanted && after?.settledAt;
  useEffect(() => {
    if (turn && isInView()) refetch();
  }, [isInView, key, refetch, turn]);

  useEffect(() => {
    if (!goesFirst) return undefined;
    return screen?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [goesFirst, refetch, screen]);

  return result;
}

/**
 * A resource's cached reply at once, then a fresh one. While a new search or range loads, the last
 * reply of the same shape stands in, marked `outdated`.
 *
 * @param {Resource | null} resource Null asks for nothing, and has no body
 * @param {object} [options]
 * @param {boolean} [options.active] It is fetched again whenever this turns true, and rests while it is false
 * @param {object} [options.screen] A screen's `navigation`. It is active only while that has the focus.
 * @param {object} [options.after] Another query, which must not be kept waiting: this one is fetched after each
 *   time that one is
 * @param {(body: object) => number | false} [options.askAgainAfter] The pause in ms before it is fetched again
 */
export function useResource(resource, options) {
  const connected = connectedStore.useValue();
  const result = useReply(resource, options);
  const { refetch } = result;
  const key = resource && cacheKeyOf(resource);

  return {
    ...stateOf(result, connected),
    ...useNextPage(resource, key, result),

    /** What the user means by Refresh: this resource, and all else in view with it. */
    async refresh() {
      await refetchInView();
      if (queryClient.getQueryState([key])?.error?.code === 'offline') toast(t('offline.refresh'));
    },

    /** A fresh reply for a document; the one on screen only if the server cannot be reached. */
    async latest() {
      const fresh = await refetch();
      const failure = failureOf(fresh);
      if (failure && !isUnreachable(failure)) throw failure;
      return fresh.data;
    },
  };
}

const bodyIn = (reply) => reply.body;

/** Only the body that useResource would give, so that a refresh which changes nothing draws nothing. */
export const useBody = (resource, options) => useReply(resource, { ...options, select: bodyIn }).data;

/** The states of any number of resources that have no pages. */
export function useResources(resourceList) {
  const connected = connectedStore.useValue();
  const results = useQueries({ queries: resourceList.map(queryOptionsFor) });
  return results.map((result) => stateOf(result, connected));
}
