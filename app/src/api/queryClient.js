import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A failure is shown at once, and the app decides what being offline means.
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      // The figure cache keeps what a closed screen showed.
      gcTime: 0,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
