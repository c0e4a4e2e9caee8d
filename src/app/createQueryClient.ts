import { MutationCache, QueryClient } from '@tanstack/react-query';

/** Stored data changes only through the app's own mutations, and never needs the network. */
export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({ onError: onMutationError }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
