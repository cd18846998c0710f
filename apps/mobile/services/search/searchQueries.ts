import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import type { SearchResults } from '@horse-marketplace/domain/schemas/search';
import { searchToParams, searchToQuery } from '@horse-marketplace/domain/search/params';
import type { Search } from '@horse-marketplace/domain/search/query';
import { infiniteQueryOptions, queryOptions, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import type { Services } from '../createServices';
import { takeHeadStart } from './headStart';

type Pages = InfiniteData<SearchResults, string | null>;

export const EVERY_SEARCH = ['search'];
const RESULTS = [...EVERY_SEARCH, 'results'];
/** Refetching asks for every page held, one after another, so it is never done unasked to a longer list. */
const SHORT_LIST_PAGES = 3;

const resultsKey = (search: Search) => [...RESULTS, searchToQuery(search)];
const isShort = ({ state }: { state: { data?: Pages } }) => (state.data?.pages.length ?? 0) <= SHORT_LIST_PAGES;

/** Results are the same for everyone, so they are asked for with no token and never wait for a sign-in. */
const ask = ({ network }: Services, search: Search, more: Record<string, string>, signal: AbortSignal) =>
  network.transport<SearchResults>('GET', '/listings', { query: { ...searchToParams(search), ...more }, signal });

export const resultsQuery = (services: Services, search: Search) =>
  infiniteQueryOptions<SearchResults, Error, Pages, string[], string | null>({
    queryKey: resultsKey(search),
    async queryFn({ pageParam: cursor, signal }) {
      if (cursor) return ask(services, search, { cursor }, signal);
      return (await takeHeadStart(searchToQuery(search))?.reply) ?? ask(services, search, { facets: 'true' }, signal);
    },
    // A reply that is already here goes into the very first render, which saves drawing the loading blocks.
    initialData() {
      const arrived = globalThis.headStart?.results && takeHeadStart(searchToQuery(search))?.results;
      return arrived && { pages: [arrived], pageParams: [null] };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: isShort,
    refetchOnReconnect: isShort,
    meta: { persist: true },
  });

/** A search that Browse has already made starts with the counts that came with its first page. */
export function countsQuery(services: Services, search: Search) {
  const browsed = services.queryClient.getQueryState<Pages>(resultsKey(search));
  return queryOptions({
    queryKey: [...EVERY_SEARCH, 'counts', searchToQuery({ ...search, sort: undefined })],
    queryFn: ({ signal }) => ask(services, search, { facets: 'true', limit: '1' }, signal),
    initialData: browsed?.isInvalidated ? undefined : browsed?.data?.pages[0],
    initialDataUpdatedAt: browsed?.dataUpdatedAt,
    gcTime: 60_000,
  });
}

/** Lets go of a search's later pages, without making the rest look any fresher than it is. */
export function shortenResults(client: QueryClient, search: Search, keep = SHORT_LIST_PAGES) {
  const { data, dataUpdatedAt: updatedAt } = client.getQueryState<Pages>(resultsKey(search)) ?? {};
  if (!data || data.pages.length <= keep) return;
  const shortened = { pages: data.pages.slice(0, keep), pageParams: data.pageParams.slice(0, keep) };
  client.setQueryData<Pages>(resultsKey(search), shortened, { updatedAt });
}

/** For after a change to a listing. */
export const refreshSearches = (client: QueryClient) => client.invalidateQueries({ queryKey: EVERY_SEARCH });

/** A horse as the latest search that found it described it. */
export const findKnownCard = (client: QueryClient, id: string): HorseCard | undefined =>
  client
    .getQueryCache()
    .findAll({ queryKey: RESULTS })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pages | undefined)?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((horse) => horse.id === id);
