import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StableState } from '@/services/stable/createStable';
import { availableAmong, createTicks } from '@/services/stable/createTicks';
import { useService } from './useServices';
import { useStable } from './useStable';

export function useTickedEntries() {
  const ids = useStore(useService(createTicks).store, (state) => state.ids);
  return useStable(useShallow(({ byId }: StableState) => availableAmong(byId, ids)));
}

export function useTick(listingId: string) {
  const ticks = useService(createTicks);
  const ticked = useStore(ticks.store, ({ ids }) => ids.includes(listingId));
  return { ticked, toggle: () => ticks.toggle(listingId) };
}
