import type { Search } from '@horse-marketplace/domain/search/query';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { countsQuery } from '@/services/search/searchQueries';
import { useServices } from './useServices';

/** The total and facets of a search. The last counts stay, as placeholder data, until the next arrive. */
export const useSearchCounts = (search: Search, enabled = true) =>
  useQuery({ ...countsQuery(useServices(), search), placeholderData: keepPreviousData, enabled });
