import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { motion } from '@/constants/metrics';
import { useHeart } from '@/hooks/useHeart';
import { useLessMotion } from '@/hooks/useLessMotion';
import { ease } from '@/utils/timing';

const LOOKS = {
  onPhoto: { idle: 'white', saved: 'accent' },
  plain: { idle: 'text', saved: 'accentText' },
} as const;
const BEAT_SCALE = 1.2;

interface Props {
  /** Give the whole listing where it is at hand: a horse hearted offline then has its photos and videos. */
  horse: HorseCard;
  look?: keyof typeof LOOKS;
  style?: StyleProp<ViewStyle>;
}

export function HeartButton({ horse, look = 'onPhoto', style }: Props) {
  const { saved, toggle } = useHeart(horse);
  const still = useLessMotion();
  const [scale] = useState(() => new Animated.Value(1));

  function onPress() {
    toggle();
    if (saved || still) return;
    scale.setValue(BEAT_SCALE);
    ease(scale, 1, motion.slow).start();
  }

  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      <DiscButton
        icon={saved ? 'heart' : 'heart-outline'}
        label={saved ? `Remove ${horse.name} from Stable` : `Save ${horse.name}`}
        variant={look}
        colour={LOOKS[look][saved ? 'saved' : 'idle']}
        onPress={onPress}
      />
    </Animated.View>
  );
}
