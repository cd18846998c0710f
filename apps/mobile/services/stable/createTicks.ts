import { COMPARE_SIZE } from '@horse-marketplace/domain/stableRules';
import type { AvailableEntry, StableEntries } from '@/types/stable';
import type { Services } from '../createServices';
import { createAccountStore } from '../storage/storedState';
import { showToast } from '../toasts';
import { createStable } from './createStable';

/** Those of `ids` that can be compared. A tick outlasts its horse's removal, so that Undo brings it back too. */
export const availableAmong = (byId: StableEntries, ids: string[]): AvailableEntry[] =>
  ids.map((id) => byId[id]).filter((entry) => entry?.available === true);

/** The horses ticked for Compare, in the order that they were ticked. */
export function createTicks(services: Services) {
  const stable = services.get(createStable);
  const store = createAccountStore(services, 'ticks', { ids: [] as string[] });
  const set = (ids: string[]) => store.setState({ ids });

  function toggle(listingId: string) {
    const ids = availableAmong(stable.store.getState().byId, store.getState().ids).map((entry) => entry.listingId);
    if (ids.includes(listingId)) set(ids.filter((id) => id !== listingId));
    else if (ids.length < COMPARE_SIZE.max) set([...ids, listingId]);
    else showToast(`You can compare ${COMPARE_SIZE.max} horses at a time. Untick one first.`);
  }

  return { store, set, toggle };
}
