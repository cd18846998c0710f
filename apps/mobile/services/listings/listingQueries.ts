import type { Seller } from '@horse-marketplace/domain/schemas/accounts';
import type { Page } from '@horse-marketplace/domain/schemas/common';
import type { ListingChanges, ListingView, OwnListing } from '@horse-marketplace/domain/schemas/listings';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import { accountKey } from '@/services/cache/accountKey';
import type { Services } from '@/services/createServices';
import { refreshSearches } from '@/services/search/searchQueries';

const fetchListing = ({ api }: Services, id: string, signal: AbortSignal) =>
  api.get<ListingView>(`/listings/${encodeURIComponent(id)}`, { signal });

/** A seller sees more of a listing than others do, so it is kept by account. */
export const listingQuery = (services: Services, accountId: string | null, id: string) =>
  queryOptions({
    queryKey: accountKey(accountId, 'listing', id),
    queryFn: ({ signal }) => fetchListing(services, id, signal),
    staleTime: 0,
    meta: { persist: true },
  });

/** Fetched once for each opening of the editor: saving over a cached copy would undo another device's changes. */
export const listingToEditQuery = (services: Services, accountId: string | null, id: string) =>
  queryOptions({
    queryKey: accountKey(accountId, 'listingToEdit', id),
    queryFn: ({ signal }) => fetchListing(services, id, signal),
    staleTime: Infinity,
    gcTime: 0,
  });

export const sellerQuery = ({ api }: Services, id: string) =>
  queryOptions({
    queryKey: ['seller', id],
    queryFn: ({ signal }) => api.get<Seller>(`/sellers/${encodeURIComponent(id)}`, { signal }),
    staleTime: 0,
    meta: { persist: true },
  });

export const sharedHorseQuery = ({ api }: Services, slug: string) =>
  queryOptions({
    queryKey: ['sharedHorse', slug],
    queryFn: ({ signal }) => api.get<{ id: string }>(`/public/horses/${encodeURIComponent(slug)}/id`, { signal }),
  });

export const ownListingsQuery = ({ api }: Services, accountId: string | null) =>
  infiniteQueryOptions({
    queryKey: accountKey(accountId, 'ownListings'),
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<OwnListing>>('/me/listings', { query: { cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: true },
  });

/** A seller's writes, each of which brings up to date whatever shows the listing. */
export function createListingWrites(services: Services) {
  const { api, queryClient, session } = services;
  const listKey = () => ownListingsQuery(services, session.accountId()).queryKey;
  const keyOf = (id: string) => listingQuery(services, session.accountId(), id).queryKey;

  function refresh(id: string) {
    void queryClient.invalidateQueries({ queryKey: listKey() });
    void queryClient.invalidateQueries({ queryKey: keyOf(id) });
    void refreshSearches(queryClient);
  }

  /** Shows a change in My Listings at once: a yard's many pages are slow to fetch again. */
  function replaceRow(id: string, listing?: OwnListing) {
    queryClient.setQueryData<InfiniteData<Page<OwnListing>>>(
      listKey(),
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({
            ...page,
            items: page.items.flatMap((item) => (item.id === id ? (listing ?? []) : item)),
          })),
        },
    );
  }

  return {
    refresh,

    async change(id: string, changes: ListingChanges) {
      const listing = await api.patch<OwnListing>(`/listings/${id}`, changes);
      queryClient.setQueryData(keyOf(id), listing);
      replaceRow(id, listing);
      void refreshSearches(queryClient);
      return listing;
    },

    async remove(id: string) {
      await api.delete(`/listings/${id}`);
      replaceRow(id);
      refresh(id);
    },
  };
}
