import { Image } from 'expo-image';
import { useEffect } from 'react';
import { createStable } from '@/services/stable/createStable';
import { useOffline } from './useOffline';
import { useService } from './useServices';

/** Sends what an earlier run left unsent, and fetches every thumbnail so that the whole Stable shows offline. */
export function useStableLifecycle(): void {
  const { store } = useService(createStable);
  const offline = useOffline();

  useEffect(() => {
    if (offline) return;
    const asked = new Set<string>();
    let stopped = false;
    // One at a time, so that they never crowd out what is on the screen.
    let inTurn: Promise<unknown> = Promise.resolve();

    function fetchThumbnails() {
      for (const { listing } of store.getState().entries) {
        const url = listing.cover?.thumbUrl;
        if (!url || asked.has(url)) continue;
        asked.add(url);
        inTurn = inTurn.then(() => stopped || Image.prefetch(url, 'disk'));
      }
    }

    fetchThumbnails();
    const unsubscribe = store.subscribe(fetchThumbnails);
    return () => {
      stopped = true;
      unsubscribe();
    };
  }, [store, offline]);
}
