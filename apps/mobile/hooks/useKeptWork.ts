import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useService, useServices } from './useServices';

const createKeptWork = () => new Map<string, unknown>();

/** A screen is taken down when its sign-in ends. This puts back its unsaved work, if the same person signs in again. */
export function useKeptWork<Work>(name: string, take: () => Work, putBack: (work: Work) => void) {
  const { session } = useServices();
  const kept = useService(createKeptWork);
  const { key } = useRoute();
  const onEnded = useEffectEvent(take);
  const onReturned = useEffectEvent(putBack);

  useEffect(() => {
    const owner = session.accountId();
    const place = `${owner} ${key} ${name}`;
    if (kept.has(place)) onReturned(kept.get(place) as Work);
    kept.delete(place);
    // Not only on expiry: a browser's other tabs see an expiry as a plain sign-out.
    return session.watchAccount((_, previous) => {
      if (previous === owner) kept.set(place, onEnded());
    });
  }, [session, kept, key, name]);
}
