import { Image } from 'expo-image';
import { motion } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { useReload } from '@/hooks/useReload';
import { useColours } from '@/hooks/useTheme';
import type { PhotoProps } from './photoProps';

/** Fades in over its blurred preview. */
export function Photo({ uri, thumbhash, alt = '', style, onError, ...rest }: PhotoProps) {
  const { block } = useColours();
  const still = useLessMotion();
  const { attempt, fail } = useReload();
  return (
    <Image
      key={attempt}
      source={uri ? { uri } : null}
      recyclingKey={uri}
      placeholder={thumbhash ? { thumbhash } : null}
      placeholderContentFit="cover"
      transition={still ? 0 : motion.quick}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      style={[{ backgroundColor: block }, style]}
      onError={() => {
        fail();
        onError?.();
      }}
      {...rest}
    />
  );
}
