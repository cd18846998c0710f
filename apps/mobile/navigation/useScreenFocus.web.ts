import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { landOn } from '@/components/ui/landOn';

/** The first screen leaves the focus with the browser, so that Tab starts from the top of the page. */
let navigated = false;

/** Gives the focus to a screen as it comes into view: to the control that it was left by, or else to its top. */
export function useScreenFocus(frame: RefObject<View | null>, showing: boolean) {
  const leftBy = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = frame.current as unknown as HTMLElement | null;
    if (!showing || !screen) return;

    function remember({ target }: FocusEvent) {
      // Going back to a text input would raise a phone's keyboard.
      leftBy.current = (target as HTMLElement).matches('input, textarea') ? null : (target as HTMLElement);
    }

    // Focusing needs the layout, which costs nothing extra just before a paint.
    const pending = requestAnimationFrame(() => {
      const hasFocus = () => screen.contains(document.activeElement);
      if (!navigated || hasFocus()) return;
      leftBy.current?.focus({ preventScroll: true });
      if (!hasFocus()) landOn(screen);
    });

    screen.addEventListener('focusin', remember);
    screen.addEventListener('keyup', revealTabStop);
    return () => {
      navigated = true;
      cancelAnimationFrame(pending);
      screen.removeEventListener('focusin', remember);
      screen.removeEventListener('keyup', revealTabStop);
    };
  }, [frame, showing]);
}

/** A browser leaves a control where it is if any sliver of it shows. */
function revealTabStop({ key, target }: KeyboardEvent) {
  if (key === 'Tab') (target as HTMLElement).scrollIntoView({ block: 'nearest', inline: 'nearest' });
}
