import { searchFromQuery, searchToQuery } from '@horse-marketplace/domain/search/params';
import type { Search } from '@horse-marketplace/domain/search/query';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { resultsQuery, shortenResults } from '@/services/search/searchQueries';
import { useServices } from './useServices';

export type Results = ReturnType<typeof useSearchResults>;

/** A search's horses, a page at a time. Those of the search before stay until the new ones arrive. */
export function useSearchResults(search: Search) {
  const services = useServices();
  const { queryClient } = services;
  const query = useInfiniteQuery({ ...resultsQuery(services, search), placeholderData: keepPreviousData });
  const key = searchToQuery(search);
  useEffect(() => () => shortenResults(queryClient, searchFromQuery(key)), [queryClient, key]);

  // A list says only once that its end is near, so the wish is kept until no other request is in the way.
  const [endReached, setEndReached] = useState<string>();
  const end = `${key}#${query.data?.pages.length}`;
  const { fetchNextPage } = query;
  const due = endReached === end && query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError;
  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, end, fetchNextPage]);

  const paused = query.fetchStatus === 'paused';
  // Offline, nothing is coming to replace the last search's horses, and they would pass for this one's.
  const pages = paused && query.isPlaceholderData ? undefined : query.data?.pages;
  // A horse whose price changes between two pages can be on both.
  const horses = useMemo(
    () => [...new Map(pages?.flatMap(({ items }) => items).map((horse) => [horse.id, horse])).values()],
    [pages],
  );
  const waiting = paused ? 'offline' : query.isError && !query.isFetching ? 'failed' : 'loading';

  return {
    horses,
    /** The first page, which carries the total, the facets and any notices. */
    summary: pages?.[0],
    status: pages ? ('ready' as const) : waiting,
    /** What is showing belongs to the search before. */
    outdated: query.isPlaceholderData,
    /** What stands between the last horse and the next page, if there is one. */
    more: query.hasNextPage ? waiting : undefined,
    refreshFailed: query.isRefetchError && !query.isFetching,
    error: query.error,
    loadMore: () => setEndReached(end),
    retryMore: () => void fetchNextPage(),
    refresh() {
      shortenResults(queryClient, search, 1);
      return query.refetch();
    },
  } as const;
}
