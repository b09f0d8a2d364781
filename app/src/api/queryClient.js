import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A failure is shown at once, and the app decides what being offline means.
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      // The reply cache keeps what a closed screen showed.
      gcTime: 0,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/**
 * Fetches again all that is in view: the open screen's resources, the company list and the profile.
 * `except` is the cache key of one that is known to be fresh.
 */
export function refetchInView({ except } = {}) {
  return queryClient.refetchQueries({ type: 'active', predicate: ({ queryKey }) => queryKey[0] !== except });
}
