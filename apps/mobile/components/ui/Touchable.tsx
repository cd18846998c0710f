import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { motion } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { toggleKeys } from './toggleKeys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const TOGGLES: readonly unknown[] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a button, unless given another role, that shrinks while pressed. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps) {
  const still = useLessMotion();
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && TOGGLES.includes(role) && !rest.disabled && toggleKeys(rest.onPress))}
      style={({ pressed }) => [styles.base, style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
      {...rest}
    />
  );
}

const eased = {
  transitionProperty: 'transform, opacity',
  transitionDuration: `${motion.quick}ms`,
  transitionTimingFunction: `cubic-bezier(${motion.curve.join()})`,
};

const styles = StyleSheet.create({
  base: Platform.OS === 'web' ? (eased as ViewStyle) : {},
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
});
