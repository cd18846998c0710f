import { useMemo } from 'react';
import { findKnownCard } from '@/services/search/searchQueries';
import { useServices } from './useServices';

/** What a card has already shown of a horse, to fill its profile until the rest arrives. */
export function useKnownCard(id: string) {
  const { queryClient } = useServices();
  return useMemo(() => findKnownCard(queryClient, id), [queryClient, id]);
}
