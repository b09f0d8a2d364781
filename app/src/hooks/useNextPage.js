import { useMutation } from '@tanstack/react-query';
import { queryClient, refetchInView } from '../api/queryClient';
import { fetchNextPage } from '../api/replies';

/** Adds pages to `result`, the query of a resource that is cached under `key`. */
export function useNextPage(resource, key, result) {
  const mutation = useMutation({
    mutationKey: [key],
    mutationFn: (shown) => fetchNextPage(resource, shown),
    onSuccess(longer, shown) {
      // A refresh replaces the rows that this page follows. The list asks for the page again after it.
      const isRefreshing = queryClient.isFetching({ queryKey: [key] }) > 0;
      if (isRefreshing || queryClient.getQueryData([key]) !== shown) return;
      queryClient.setQueryData([key], longer);
      const booksChanged = longer.fetchedAt !== shown.fetchedAt;
      if (booksChanged) refetchInView({ except: key });
    },
  });

  const hasMore = Boolean(result.data?.body.next_page) && !result.isPlaceholderData;
  const pageError = mutation.variables === result.data ? mutation.error : null;
  return {
    hasMore,
    loadingMore: mutation.isPending,
    // A new page under rows that could not be refreshed would make them look current.
    moreError: hasMore ? (result.error ?? pageError) : null,
    loadMore() {
      if (!hasMore || result.isFetching || mutation.isPending) return;
      if (result.error) refetchInView();
      else mutation.mutate(result.data);
    },
  };
}
