import { use, useCallback, useEffect, useState } from 'react';
import { ApiError } from '@/services/api/ApiError';
import { showToast } from '@/services/toasts';
import { LaterPartsContext } from './useLaterParts';

/** Opens a sheet that is among the heavy parts, waiting for its code and saying so if that does not come. */
export function useLaterSheet() {
  const { parts, failed, load } = use(LaterPartsContext);
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  // The wish is dropped, or the sheet would spring open whenever its code does come.
  const [failures, setFailures] = useState(0);
  if (open && failed) {
    setOpen(false);
    setFailures(failures + 1);
  }
  useEffect(() => {
    if (failures > 0) showToast(ApiError.unanswered('unreachable').message, { tone: 'error' });
  }, [failures]);

  function show() {
    load?.();
    setOpen(true);
  }

  return { parts, open, waiting: open && !parts, show, close };
}
