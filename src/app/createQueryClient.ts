import { QueryClient } from '@tanstack/react-query';

/** Stored data changes only through the app's own mutations, and never needs the network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
