import { useMutation, useQuery } from '@tanstack/react-query';
import { isUnreachable, RequestError } from '../api/http';
import { pageCount } from '../api/pages';
import { queryClient, refetchInView } from '../api/queryClient';
import { cachedReply, fetchAndCache, fetchNextPage } from '../api/replies';
import { cacheKeyOf } from '../api/resources';
import { t } from '../i18n/translate';
import { connectedStore } from '../offline/connection';
import { toast } from '../services/toast';

// These parameters change what a reply's rows are, so a screen cannot draw one such reply as another.
const SHAPING_PARAMS = ['by', 'rows', 'drill'];

const shapeOf = ({ path, params }) => [path, ...SHAPING_PARAMS.map((name) => params[name])].join(' ');

function failureOf({ data, error }) {
  if (data?.body.deleted) return new RequestError('deleted', t('state.deleted'));
  return error?.code === 'cancelled' ? null : error;
}

function useNextPage(resource, key, query) {
  const mutation = useMutation({
    mutationKey: [key],
    mutationFn: (shown) => fetchNextPage(resource, shown),
    onSuccess(longer, shown) {
      // A refresh replaces the rows that this page follows. The list asks for the page again after it.
      const isSuperseded =
        queryClient.getQueryData([key]) !== shown || queryClient.isFetching({ queryKey: [key] });
      if (isSuperseded) return;
      queryClient.setQueryData([key], longer);
      const booksChanged = longer.fetchedAt !== shown.fetchedAt;
      if (booksChanged) refetchInView({ except: key });
    },
  });
  const hasMore = Boolean(query.data?.body.next_page) && !query.isPlaceholderData;
  return {
    hasMore,
    loadingMore: mutation.isPending,
    moreError: mutation.variables === query.data ? mutation.error : null,
    loadMore() {
      if (hasMore && !query.isFetching && !mutation.isPending) mutation.mutate(query.data);
    },
  };
}

/**
 * A resource's cached reply at once, then a fresh one. It is fetched again whenever `active` turns true.
 * While a new search or range loads, the last reply of the same shape stands in, marked `outdated`.
 * A null resource asks for nothing and has no body. `askAgainAfter(body)` may give a pause in ms,
 * after which it is fetched again.
 *
 * @param {import('../api/resources').Resource | null} resource
 */
export function useResource(resource, { active = true, askAgainAfter } = {}) {
  const key = resource ? cacheKeyOf(resource) : null;
  const shape = resource ? shapeOf(resource) : null;
  const connected = connectedStore.useValue();

  const query = useQuery({
    queryKey: [key],
    queryFn: ({ signal }) => {
      const pages = pageCount(queryClient.getQueryData([key])?.body);
      return fetchAndCache(resource, { pages, signal });
    },
    enabled: active && key !== null,
    refetchInterval: ({ state }) => state.data && askAgainAfter?.(state.data.body),
    meta: { shape },
    initialData: () => (resource ? cachedReply(resource) : undefined),
    initialDataUpdatedAt: 0,
    placeholderData: (previous, previousQuery) =>
      previousQuery?.meta.shape === shape ? previous : undefined,
  });
  const reply = query.data?.body.deleted ? undefined : query.data;

  return {
    body: reply?.body,
    fetchedAt: reply?.fetchedAt,
    outdated: query.isPlaceholderData,
    loading: query.isFetching,
    error: failureOf(query),
    offline: !connected || query.error?.code === 'offline',
    ...useNextPage(resource, key, query),

    /** What the user means by Refresh: this resource, and all else in view with it. */
    async refresh() {
      await refetchInView();
      if (queryClient.getQueryState([key])?.error?.code === 'offline') toast(t('offline.refresh'));
    },

    /** A fresh reply for a document; the one on screen only if the server cannot be reached. */
    async latest() {
      const result = await query.refetch();
      const failure = failureOf(result);
      if (failure && !isUnreachable(failure)) throw failure;
      return result.data;
    },
  };
}
