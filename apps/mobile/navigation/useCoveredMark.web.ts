import { useEffect, useState } from 'react';

const MARK = { dataSet: { covered: 'true' } };
/** Hiding restyles all of a screen, so it waits until the one above has been painted. */
const HIDE_AFTER_MS = 400;

/** Props by which public/index.html takes a covered screen's controls out of the tab order. */
export function useCoveredMark(showing: boolean): object | undefined {
  const [hidden, setHidden] = useState(!showing);
  if (showing && hidden) setHidden(false);
  useEffect(() => {
    if (showing) return;
    const timer = setTimeout(setHidden, HIDE_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, [showing]);
  return hidden ? MARK : undefined;
}
