import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { INNER_RING } from '@/components/ui/focusStyles';
import { radius, size, space } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { themedStyles } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

interface Props {
  count: number;
  startAt?: number;
  /** It fills the window, so the arrow keys turn it wherever the focus is. */
  alone?: boolean;
  /** Called for the page in view and its neighbours only. */
  renderPage: (page: number, inView: boolean) => ReactNode;
  style: StyleProp<ViewStyle>;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Pages that are swiped through, with dots, and with arrows where there is room for a pointer. */
export function Pager({ count, startAt = 0, alone, renderPage, style }: Props) {
  const styles = useStyles();
  const { compact } = useWidthClass();
  const still = useLessMotion();
  const scroller = useRef<ScrollView>(null);
  const [box, setBox] = useState<{ width: number; height: number }>();
  const [current, setCurrent] = useState(startAt);
  const width = box?.width ?? 0;
  const turnTo = (page: number, animated = !still) => scroller.current?.scrollTo({ x: page * width, animated });
  const keepPlace = useEffectEvent(() => turnTo(current, false));
  useEffect(() => keepPlace(), [width]);
  const turnBy = (step: number) => turnTo((current + count + step) % count);
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const step = KEY_STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    turnBy(step);
  });
  useEffect(() => {
    if (!alone || Platform.OS !== 'web') return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [alone]);
  const pages = Array.from({ length: count }, (_, page) => page);

  return (
    <View
      style={[styles.pager, style]}
      // A hidden screen measures zero on the web, which would lose the page.
      onLayout={({ nativeEvent: { layout } }) => layout.width && setBox({ width: layout.width, height: layout.height })}
    >
      {box ? (
        <ScrollView
          // A page may be a scroll view too. Reused for this one, it would never fill the ref on the web.
          key="pages"
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          style={INNER_RING}
          role="group"
          aria-label="Photos and videos"
          contentOffset={{ x: startAt * width, y: 0 }}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {pages.map((page) => (
            <View key={page} style={box}>
              {Math.abs(page - current) <= 1 && renderPage(page, page === current)}
            </View>
          ))}
        </ScrollView>
      ) : (
        renderPage(current, true)
      )}
      {count > 1 && (
        <View aria-hidden style={styles.dots}>
          {pages.map((page) => (
            <View key={page} style={[styles.dot, page === current && styles.currentDot]} />
          ))}
        </View>
      )}
      {!compact && count > 1 && (
        <>
          <DiscButton
            icon="chevron-back"
            label="Previous"
            variant="onPhoto"
            style={[styles.arrow, { left: space.md }]}
            onPress={() => turnBy(-1)}
          />
          <DiscButton
            icon="chevron-forward"
            label="Next"
            variant="onPhoto"
            style={[styles.arrow, { right: space.md }]}
            onPress={() => turnBy(1)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pager: { overflow: 'hidden' },
  dots: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colours.navIdle },
  currentDot: { width: space.lg, backgroundColor: colours.white },
  arrow: { position: 'absolute', top: '50%', marginTop: -size.target / 2 },
}));
