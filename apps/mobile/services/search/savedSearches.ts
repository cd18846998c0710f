import type { SavedSearch } from '@horse-marketplace/domain/schemas/savedSearches';
import { searchFromParams, searchToQuery } from '@horse-marketplace/domain/search/params';
import type { Search } from '@horse-marketplace/domain/search/query';
import { queryOptions } from '@tanstack/react-query';
import { accountKey } from '../cache/accountKey';
import type { Services } from '../createServices';

const PATH = '/me/searches';

export const savedSearchesQuery = ({ api }: Services, accountId: string | null) =>
  queryOptions({
    queryKey: accountKey(accountId, 'savedSearches'),
    queryFn: async ({ signal }) => (await api.get<{ items: SavedSearch[] }>(PATH, { signal })).items,
    meta: { persist: true },
  });

export const isSaved = (saved: readonly SavedSearch[], search: Search) =>
  saved.some((other) => searchToQuery(other.search) === searchToQuery(search));

/** Each of these rejects with an ApiError, and then changes nothing. */
export function createSavedSearches(services: Services) {
  const { api, queryClient, session } = services;

  function changeList(change: (list: SavedSearch[]) => SavedSearch[]) {
    const { queryKey } = savedSearchesQuery(services, session.accountId());
    queryClient.setQueryData(queryKey, (list) => list && change(list));
    // A reply already on its way would not have the change.
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    async save(search: Search) {
      const saved = await api.post<SavedSearch>(PATH, { search: searchFromParams(search) });
      changeList((list) => [saved, ...list.filter(({ id }) => id !== saved.id)]);
    },
    async remove(id: string) {
      await api.delete(`${PATH}/${id}`);
      changeList((list) => list.filter((saved) => saved.id !== id));
    },
    async markOpened(id: string) {
      await api.post(`${PATH}/${id}/opened`);
      changeList((list) => list.map((saved) => (saved.id === id ? { ...saved, newCount: 0 } : saved)));
    },
  };
}
