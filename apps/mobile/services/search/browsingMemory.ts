import type { CountyName } from '@horse-marketplace/domain/counties';
import { foldText } from '@horse-marketplace/domain/text';
import type { Services } from '../createServices';
import { createDeviceStore } from '../storage/storedState';

const SEEN_KEPT = 2000;
const RECENT_KEPT = 6;

/** The query of the search that Browse last showed. public/headStart.js reads it too. */
export const createLastSearch = (services: Services) => createDeviceStore(services, 'lastSearch', { query: '' });

/** Absent until the buyer chooses, and null when they choose to have none. */
export const createHomeCounty = (services: Services) =>
  createDeviceStore<{ county?: CountyName | null }>(services, 'homeCounty', {});

/** The latest distinct entries, newest first. */
function createLatestList(services: Services, name: string, kept: number, identity = (entry: string) => entry) {
  const store = createDeviceStore(services, name, { entries: [] as string[] });

  function add(entry: string) {
    const { entries, restored } = store.getState();
    if (restored) {
      const others = entries.filter((other) => identity(other) !== identity(entry));
      return store.setState({ entries: [entry, ...others].slice(0, kept) });
    }
    // A list changed before the disk has been read would replace the one on the disk.
    const stopWaiting = store.subscribe((state) => {
      if (!state.restored) return;
      stopWaiting();
      add(entry);
    });
  }

  const clear = () => store.setState({ entries: [] });
  // The next person on this device is not to see what the last one looked at.
  services.session.onSignOut(clear);
  return { store, add, clear };
}

export const createSeenHorses = (services: Services) => createLatestList(services, 'seenHorses', SEEN_KEPT);

export const createRecentSearches = (services: Services) =>
  createLatestList(services, 'recentSearches', RECENT_KEPT, foldText);
