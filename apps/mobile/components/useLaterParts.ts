import { createContext, use, useEffect } from 'react';
import type { laterParts } from './laterParts';

export const LaterPartsContext = createContext<{ parts?: typeof laterParts; failed?: boolean; load?: () => void }>({});

/** The heavy parts, or undefined until the web has fetched them. `wanted` fetches them now, not when idle. */
export function useLaterParts(wanted: boolean) {
  const { parts, load } = use(LaterPartsContext);
  useEffect(() => {
    if (wanted) load?.();
  }, [wanted, load]);
  return parts;
}
