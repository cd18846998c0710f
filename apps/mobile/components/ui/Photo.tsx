import { Image, type ImageProps } from 'expo-image';
import { motion } from '@/constants/metrics';
import { useLessMotion } from '@/hooks/useLessMotion';
import { useColours } from '@/hooks/useTheme';

interface Props extends Omit<ImageProps, 'source' | 'placeholder'> {
  /** Without one, the photo is a plain block. */
  uri: string | null | undefined;
  thumbhash?: string | null;
}

/** Fades in over its blurred preview. Give `alt` unless the words beside it already say what it shows. */
export function Photo({ uri, thumbhash, alt = '', style, ...rest }: Props) {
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
