import { useDeferredValue, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { INNER_RING } from '@/components/ui/focusStyles';
import { space } from '@/constants/metrics';
import type { ThreadScrollProps } from './ThreadScroll';

const NEAR = 400;
const ROWS_ON_A_SCREEN = 12;

/** The offset runs from 0 at the latest message to a negative number at the top. */
const distanceToTop = ({ contentSize, layoutMeasurement, contentOffset }: NativeScrollEvent) =>
  contentSize.height - layoutMeasurement.height + contentOffset.y;

/**
 * A reversed column is anchored at its foot. An inverted list would be too, but it also reverses
 * the order of reading, selecting and the arrow keys.
 */
export function ThreadScroll({ rows, top, onNearTop, ref }: ThreadScrollProps) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({ showLatest: () => scroller.current?.scrollTo({ y: 0, animated: false }) }));
  // The rows above the screen follow the first paint.
  const whole = useDeferredValue(rows.length > 0, false);
  return (
    <ScrollView
      ref={scroller}
      role={'log' as 'list'}
      aria-label="Messages"
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => distanceToTop(nativeEvent) < NEAR && onNearTop()}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {top}
      {whole ? rows : rows.slice(-ROWS_ON_A_SCREEN)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexDirection: 'column-reverse', flexBasis: 0, ...INNER_RING },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
