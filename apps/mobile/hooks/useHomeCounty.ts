import type { CountyName } from '@horse-marketplace/domain/counties';
import { useStore } from 'zustand';
import { createHomeCounty } from '@/services/search/browsingMemory';
import { useService, useServices } from './useServices';

/** Where distances are measured from: the county chosen on this device, or failing that the account's. */
export function useHomeCounty() {
  const store = useService(createHomeCounty);
  const chosen = useStore(store, (state) => state.county);
  const ofAccount = useStore(useServices().session.store, (state) => state.account?.county ?? null);
  return {
    homeCounty: chosen === undefined ? ofAccount : chosen,
    setHomeCounty: (county: CountyName | null) => store.setState({ county }),
  };
}
