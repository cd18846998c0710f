import type { MediaItem } from '@horse-marketplace/domain/schemas/media';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { Photo } from '@/components/ui/Photo';
import { space } from '@/constants/metrics';
import { useVideoTurn } from '@/hooks/useVideoTurn';
import { PlayingVideo } from './PlayingVideo';

interface Props {
  video: Pick<MediaItem, 'url' | 'cardUrl' | 'thumbhash'>;
  /** Follows "Play", as in "Play video 2 of Rusty". */
  label?: string;
  autoPlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A poster with a play button. Nothing of the video is loaded until it is this one's turn. */
export function VideoPlayer({ video, label = 'video', autoPlay, style = styles.shape }: Props) {
  const { playing, play } = useVideoTurn(autoPlay);
  return (
    <View style={[styles.frame, style]}>
      <Photo uri={video.cardUrl} thumbhash={video.thumbhash} style={StyleSheet.absoluteFill} />
      {playing ? (
        <PlayingVideo key={video.url} url={video.url} label={label} />
      ) : (
        <DiscButton icon="play" label={`Play ${label}`} variant="onPhoto" style={styles.play} onPress={play} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  shape: { width: '100%', aspectRatio: 4 / 3 },
  play: { width: space.vast, height: space.vast },
});
