import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Gives a photo or video that failed to load another go: once straight away, and whenever the connection returns.
 * Use `attempt` as its key, and call `fail` on its error.
 */
export function useReload() {
  const { network } = useServices();
  const [{ attempt, failed, lastGo }, setState] = useState({ attempt: 0, failed: false, lastGo: false });

  useEffect(() => {
    if (!failed) return;
    function again(last: boolean) {
      if (network.isOffline()) return;
      setState((now) => (now.attempt === attempt ? { attempt: attempt + 1, failed: false, lastGo: last } : now));
    }
    void network.check().then(() => lastGo || again(true));
    return network.store.subscribe(() => again(false));
  }, [network, attempt, failed, lastGo]);

  return { attempt, failed, gaveUp: failed && lastGo, fail: () => setState((now) => ({ ...now, failed: true })) };
}
