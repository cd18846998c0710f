import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { LaterPartsContext } from '@/components/useLaterParts';
import { useOffline } from '@/hooks/useOffline';
import { EVERY_SEARCH } from '@/services/search/searchQueries';
import { useLaterCode } from './useLaterCode';

const QUIET_MS = 700;

/** Waits for a lull, so that the rest of the app never competes with the first horses and their photos. */
function FetchWhenQuiet({ load }: { load: () => void }) {
  const busy = useIsFetching({ queryKey: EVERY_SEARCH }) > 0;
  const offline = useOffline();
  useEffect(() => {
    if (busy || offline) return;
    const timer = setTimeout(load, QUIET_MS);
    return () => clearTimeout(timer);
  }, [busy, offline, load]);
  return null;
}

export function LaterCodeProvider({ children }: { children: ReactNode }) {
  const { code, failed, load } = useLaterCode();
  const value = useMemo(() => ({ parts: code?.parts, failed, load }), [code, failed, load]);
  return (
    <LaterPartsContext value={value}>
      {children}
      {code ? <code.Lifecycles /> : <FetchWhenQuiet load={load} />}
    </LaterPartsContext>
  );
}
