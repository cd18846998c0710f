import { useEffect, useState } from 'react';
import { useAccountId } from '@/hooks/useAccount';
import type { TabParams } from '@/types/navigation';
import { useLaterCode } from './useLaterCode';

/** Their data is on the device anyway, so drawing them asks for nothing more. */
const HELD_ON_DEVICE: (keyof TabParams)[] = ['Stable', 'Inbox'];
const AFTER_THE_START_MS = 500;

/** The tabs to draw out of sight once the app has settled, so that they open at once. */
export function useTabsReadyAhead() {
  const accountId = useAccountId();
  const hasCode = !!useLaterCode().code;
  const [readyFor, setReadyFor] = useState<string>();
  useEffect(() => {
    if (!accountId || !hasCode) return;
    const timer = setTimeout(setReadyFor, AFTER_THE_START_MS, accountId);
    return () => clearTimeout(timer);
  }, [accountId, hasCode]);
  return readyFor === accountId ? HELD_ON_DEVICE : [];
}
