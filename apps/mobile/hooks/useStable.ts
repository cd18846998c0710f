import { useStore } from 'zustand';
import { createStable, type StableState } from '@/services/stable/createStable';
import { useService } from './useServices';

/** Picks from the Stable, unsent changes included. It never causes a request of its own. */
export const useStable = <Picked>(pick: (state: StableState) => Picked) =>
  useStore(useService(createStable).store, pick);

export const useStableEntry = (listingId: string) => useStable(({ byId }) => byId[listingId]);
