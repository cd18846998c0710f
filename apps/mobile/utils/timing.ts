import { Animated, Easing, Platform } from 'react-native';
import { motion } from '@/constants/metrics';

const easing = Easing.bezier(...motion.curve);

/** An animation of opacity or a transform, on the product's one curve. */
export const ease = (value: Animated.Value, toValue: number, duration: number = motion.quick) =>
  Animated.timing(value, { toValue, duration, easing, useNativeDriver: Platform.OS !== 'web' });
