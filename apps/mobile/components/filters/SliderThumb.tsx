import { useRef } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { radius, shadow, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  edge: number;
  /** The edges that it may stand on. */
  limits: [number, number];
  barWidth: number;
  onTop: boolean;
  onSlide: (edge: number) => void;
  onSettle: (edge: number) => void;
}

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -4,
  PageUp: 4,
  Home: -Infinity,
  End: Infinity,
};

/** VoiceOver lets a control be adjusted only under the role's older name. */
const ROLE = Platform.OS === 'ios' ? ({ accessibilityRole: 'adjustable' } as const) : ({ role: 'slider' } as const);
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderThumb({ label, valueText, edge, limits, barWidth, onTop, onSlide, onSettle }: Props) {
  const styles = useStyles();
  const grip = useRef({ pageX: 0, edge: 0, moved: false });
  const [lowest, highest] = limits;
  const within = (wanted: number) => Math.min(highest, Math.max(lowest, wanted));

  function drag({ nativeEvent }: GestureResponderEvent) {
    const next = within(grip.current.edge + Math.round((nativeEvent.pageX - grip.current.pageX) / barWidth));
    if (next === edge) return;
    grip.current.moved = true;
    onSlide(next);
  }

  // A touch that goes nowhere must not round a typed value to the nearest edge.
  const release = () => grip.current.moved && onSettle(edge);

  const keys = {
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      onSlide(within(edge + step));
    },
    onKeyUp: (event: KeyboardEvent) => event.key in KEY_STEPS && onSettle(edge),
  };

  return (
    <View
      accessible
      tabIndex={0}
      {...ROLE}
      aria-label={label}
      aria-valuemin={lowest}
      aria-valuemax={highest}
      aria-valuenow={edge}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSettle(within(edge + (nativeEvent.actionName === 'increment' ? 1 : -1)))
      }
      {...(Platform.OS === 'web' && (keys as object))}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = { pageX: nativeEvent.pageX, edge, moved: false };
        // On Android, true keeps the scroll view from taking the drag.
        return true;
      }}
      onResponderTerminationRequest={() => false}
      onResponderMove={drag}
      onResponderRelease={release}
      onResponderTerminate={release}
      style={[styles.target, { left: edge * barWidth - size.target / 2, zIndex: onTop ? 2 : 1 }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    position: 'absolute',
    bottom: 0,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    ...(Platform.OS === 'web' && ({ touchAction: 'pan-y', cursor: 'pointer', userSelect: 'none' } as ViewStyle)),
  },
  knob: {
    width: space.xl + space.xs,
    height: space.xl + space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colours.outline,
    backgroundColor: colours.white,
    boxShadow: shadow.floating,
  },
}));
