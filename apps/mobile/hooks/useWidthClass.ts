import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoint, space } from '@/constants/metrics';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function countColumns() {
  const { width } = Dimensions.get('window');
  if (width >= breakpoint.wide) return 3;
  return width >= breakpoint.medium ? 2 : 1;
}

/** Renders again only when the window crosses a breakpoint. */
export function useWidthClass() {
  const columns = useSyncExternalStore(subscribe, countColumns);
  const wide = columns === 3;
  return { columns, wide, compact: columns === 1, gutter: wide ? space.xxl : space.lg };
}
