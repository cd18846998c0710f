import { useRef, useState, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { radius, shadow, size, space } from '@/constants/metrics';
import { themedStyles, useColours } from '@/hooks/useTheme';

const FULL_PULL = 120;

/** react-native-web's RefreshControl does nothing. Like it, this is wrapped around the scrolling element. */
export function PullToRefresh({ refreshing, onRefresh, progressViewOffset = 0, children }: RefreshControlProps) {
  const styles = useStyles();
  const { accentText } = useColours();
  const startY = useRef<number>(undefined);
  const [pull, setPull] = useState(0);

  function pullOf({ changedTouches: { 0: touch } }: TouchEvent) {
    if (startY.current === undefined || !touch) return 0;
    return Math.max(0, Math.min(1, (touch.clientY - startY.current) / FULL_PULL));
  }

  function letGo() {
    startY.current = undefined;
    setPull(0);
  }

  const gesture = {
    onTouchStart({ currentTarget, target, touches }: TouchEvent) {
      const list = currentTarget.firstElementChild;
      // React also brings the touches of a sheet that was opened from inside the list.
      if (list?.scrollTop === 0 && list.contains(target as Node)) startY.current = touches[0]?.clientY;
    },
    onTouchMove: (event: TouchEvent) => setPull(pullOf(event)),
    onTouchEnd(event: TouchEvent) {
      if (pullOf(event) === 1) onRefresh?.();
      letGo();
    },
    onTouchCancel: letGo,
  };

  const shown = refreshing ? 1 : pull;
  return (
    <View style={styles.frame} {...(gesture as object)}>
      {children}
      {shown > 0 && (
        <View style={[styles.disc, { top: progressViewOffset - size.target + shown * space.vast, opacity: shown }]}>
          {refreshing ? <ActivityIndicator aria-label="Refreshing" color={accentText} /> : <Icon name="refresh" />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1 },
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    boxShadow: shadow.floating,
  },
}));
