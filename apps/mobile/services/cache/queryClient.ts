import { QueryClient } from '@tanstack/react-query';
import { ApiError, isFinalRefusal } from '../api/ApiError';
import type { Network } from '../network/createNetwork';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query on disk for use offline. When room runs out, `longest` is the last to go. */
      persist?: true | 'longest';
      /** Picks the part to keep, of data that can grow without limit. */
      forDisk?: (data: never) => unknown;
    };
  }
}

export function createQueryClient(network: Network) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: 30 * 60_000,
        retryDelay: 300,
        retry(failures, error) {
          // A retry while offline waits for the connection, so the query reads as paused and not as failed.
          if (network.isOffline()) return true;
          const waitedLongEnough = error instanceof ApiError && error.kind === 'timeout';
          return failures < 1 && !isFinalRefusal(error) && !waitedLongEnough;
        },
      },
      // Only the outbox queues writes. Any other fails at once, and its form keeps the input.
      mutations: { networkMode: 'always' },
    },
  });
}
