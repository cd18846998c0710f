import { useQuery } from '@tanstack/react-query';
import { savedSearchesQuery } from '@/services/search/savedSearches';
import { useAccountId } from './useAccount';
import { useServices } from './useServices';

/** Asked for afresh wherever it appears, since its counts of new horses are what people come for. */
export function useSavedSearches() {
  const accountId = useAccountId();
  return useQuery({ ...savedSearchesQuery(useServices(), accountId), enabled: accountId !== null, staleTime: 0 });
}
