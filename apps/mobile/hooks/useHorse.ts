import type { HorseCard, ListingView, PublicListing } from '@horse-marketplace/domain/schemas/listings';
import { useQuery } from '@tanstack/react-query';
import { waitOf } from '@/services/api/waitOf';
import { listingQuery } from '@/services/listings/listingQueries';
import { useAccountId, useSessionStatus } from './useAccount';
import { useKnownCard } from './useKnownCard';
import { useServices } from './useServices';
import { useStableEntry } from './useStable';

/** A published horse: at first only what its card knew, and then all of it. */
export type ShownHorse = HorseCard & Partial<Omit<PublicListing, keyof HorseCard | 'view' | 'status'>>;

export function useHorse(id: string) {
  const accountId = useAccountId();
  const query = useQuery({
    ...listingQuery(useServices(), accountId, id),
    enabled: useSessionStatus() !== 'restoring',
    // Signing in from the profile changes the key, and must not empty the page.
    placeholderData: (before: ListingView | undefined) => (before?.view === 'public' ? before : undefined),
  });
  const card = useKnownCard(id);
  const saved = useStableEntry(id);
  const wait = waitOf(query);
  const listing = wait.missing ? undefined : query.data;
  const gone = listing ? listing.view === 'unavailable' && listing : saved?.available === false && saved.listing;
  const status = listing?.status;

  let horse: ShownHorse | undefined;
  // Only a draft can lack a fact.
  if (listing) horse = gone || status === 'draft' ? undefined : (listing as ShownHorse);
  else if (!wait.missing && !gone) horse = saved?.available ? saved.listing : card;

  return { horse, goneName: gone ? gone.name : undefined, status, mine: horse?.sellerId === accountId, wait };
}
