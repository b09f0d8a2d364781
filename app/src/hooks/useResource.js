import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { cachedReply, fetchAndCache, fetchNextPage, pagesIn } from '../api/replies';
import { isUnreachable } from '../api/http';
import { queryClient } from '../api/queryClient';
import { cacheKeyOf } from '../api/resources';
import { t } from '../i18n/translate';
import { connectedStore } from '../offline/connection';
import { toast } from '../services/toast';

/**
 * A resource's cached figures at once, then fresh ones. They refresh whenever `active` turns true.
 * While a new search or range loads, the last figures of the same kind stand in, marked `outdated`.
 */
export function useResource(resource, { active = true } = {}) {
  const key = cacheKeyOf(resource);
  const kind = `${resource.path} ${resource.params.by}`;
  const connected = connectedStore.useValue();
  const [pulling, setPulling] = useState(false);

  const query = useQuery({
    queryKey: [key],
    queryFn: ({ signal }) =>
      fetchAndCache(resource, { pages: pagesIn(queryClient.getQueryData([key])), signal }),
    enabled: active,
    meta: { kind },
    initialData: () => cachedReply(resource),
    initialDataUpdatedAt: 0,
    placeholderData: (previous, previousQuery) => (previousQuery?.meta.kind === kind ? previous : undefined),
  });

  const more = useMutation({
    mutationKey: [key],
    mutationFn: (shown) => fetchNextPage(resource, shown),
    // A refresh that finished first has replaced the rows that this page follows.
    onSuccess: (longer, shown) =>
      queryClient.setQueryData([key], (now) => (now === shown ? longer : undefined)),
  });

  async function refresh() {
    const { error } = await query.refetch();
    if (error?.code === 'offline') toast(t('offline.refresh'));
  }

  const reply = query.error?.code === 'not_found' ? undefined : query.data;
  const hasMore = Boolean(reply?.body.next_page) && !query.isPlaceholderData;
  return {
    body: reply?.body,
    fetchedAt: reply?.fetchedAt,
    outdated: query.isPlaceholderData,
    loading: query.isFetching,
    error: query.error?.code === 'cancelled' ? null : query.error,
    offline: !connected || query.error?.code === 'offline',
    refresh,
    /** Fresh figures for a paper; those on screen only if the server cannot be reached. */
    async latest() {
      const { data, error } = await query.refetch();
      if (error && !isUnreachable(error)) throw error;
      return data;
    },
    pulling,
    pull() {
      setPulling(true);
      refresh().finally(() => setPulling(false));
    },
    hasMore,
    loadingMore: more.isPending,
    moreError: more.variables === reply ? more.error : null,
    loadMore() {
      if (hasMore && !query.isFetching && !more.isPending) more.mutate(reply);
    },
  };
}
