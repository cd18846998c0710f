import { useCallback, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { motion, space } from '@/constants/metrics';
import { ease } from '@/utils/timing';
import { useLessMotion } from './useLessMotion';

/** Less than this is a finger settling, not a change of direction. */
const TURN = space.xl;

/** `tucked` eases to 1 as a list scrolls down, once it is past `clearance`, and back to 0 as it scrolls up. */
export function useTuckOnScroll(clearance: number) {
  const still = useLessMotion();
  const [tucked] = useState(() => new Animated.Value(0));
  const last = useRef({ away: false, furthest: 0 });

  const move = useCallback(
    (away: boolean) => {
      if (last.current.away === away) return;
      last.current.away = away;
      ease(tucked, away ? 1 : 0, still ? 0 : motion.slow).start();
    },
    [tucked, still],
  );

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // iOS lets a list be pulled past its end, and the bounce back is not a scroll up.
    const offset = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
    const { away, furthest } = last.current;
    const turnedBy = away ? furthest - offset : offset - furthest;
    if (offset < clearance) move(false);
    else if (turnedBy > TURN) move(!away);
    else if (turnedBy > 0) return;
    last.current.furthest = offset;
  }

  return { tucked, onScroll, reveal: () => move(false) };
}
