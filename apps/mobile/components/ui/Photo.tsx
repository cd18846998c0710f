import { Image } from 'expo-image';
import { motion } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { useColours } from '@/hooks/useTheme';
import type { PhotoProps } from './photoProps';

/** Fades in over its blurred preview. */
export function Photo({ uri, thumbhash, alt = '', style, ...rest }: PhotoProps) {
  const { block } = useColours();
  const still = useLessMotion();
  return (
    <Image
      source={uri ? { uri } : null}
      recyclingKey={uri}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit="cover"
      transition={still ? 0 : motion.quick}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      style={[{ backgroundColor: block }, style]}
      {...rest}
    />
  );
}
