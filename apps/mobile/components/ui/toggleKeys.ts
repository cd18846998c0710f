import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const STEPS: Record<string, number> = { ArrowUp: -1, ArrowLeft: -1, ArrowDown: 1, ArrowRight: 1 };

function neighbourOf({ currentTarget, key }: KeyboardEvent) {
  const step = STEPS[key];
  const group = currentTarget.closest('[role=radiogroup], [role=group]');
  if (!step || !group) return;
  const members = [...group.querySelectorAll<HTMLElement>(`[role=${currentTarget.role}]:not([aria-disabled=true])`)];
  return members.at((members.indexOf(currentTarget as HTMLElement) + step) % members.length);
}

/**
 * What keyboard users expect of a toggle, and react-native-web leaves out: Space presses it, and the arrows
 * move through its group. They do not choose, since a choice may close the sheet that holds it.
 */
export const toggleKeys = (onPress: PressableProps['onPress']) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.altKey || event.metaKey) return;
    const neighbour = neighbourOf(event);
    if (neighbour || event.key === ' ') event.preventDefault();
    neighbour?.focus();
    if (event.key === ' ' && !event.repeat) onPress?.(event as unknown as GestureResponderEvent);
  },
});
