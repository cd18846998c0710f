import type { ImageStyle, StyleProp } from 'react-native';

export interface PhotoProps {
  /** Without one, the photo is a plain block. */
  uri: string | null | undefined;
  thumbhash?: string | null;
  /** Give it unless the words beside the photo already say what it shows. */
  alt?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onError?: () => void;
}
