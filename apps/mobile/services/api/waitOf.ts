import type { UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@/services/api/ApiError';

type Query = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'isFetching' | 'isError'> & { refetch(): unknown };

/** Why a query has nothing to show. An address with a mangled id gives 400, and is just as missing. */
export const waitOf = (query: Query) => ({
  missing: hasStatus(query.error, 404) || hasStatus(query.error, 400),
  offline: query.fetchStatus === 'paused',
  failed: query.isError && !query.isFetching,
  retry: () => query.refetch(),
});
