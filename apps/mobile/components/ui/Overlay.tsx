import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { motion, space } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { useColours } from '@/hooks/useTheme';
import { ease } from '@/utils/timing';
import { FullWindow } from './FullWindow';

interface Props {
  label: string;
  onClose: () => void;
  centred: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface over a veil. `Modal` traps and restores the focus, and closes on Escape or Android's back button. */
export function Overlay({ label, onClose, centred, style, children }: Props) {
  const { veil } = useColours();
  const still = useLessMotion();
  const [drop] = useState(() => new Animated.Value(still ? 0 : space.xxl));
  useEffect(() => ease(drop, 0, motion.slow).start(), [drop]);
  return (
    <FullWindow transparent aria-label={label} onRequestClose={onClose}>
      <View style={[styles.screen, centred && styles.centred]}>
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: veil }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View style={[styles.surface, style, { transform: [{ translateY: drop }] }]}>{children}</Animated.View>
      </View>
    </FullWindow>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: space.xxl, overflow: 'hidden' },
  centred: { justifyContent: 'center', padding: space.xl },
  surface: { width: '100%', flexShrink: 1, overflow: 'hidden' },
});
