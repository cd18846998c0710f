import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useOffline } from '@/hooks/useOffline';
import { themedStyles } from '@/hooks/useTheme';
import type { SurfaceHandle } from './surfaceProps';
import { VideoSurface } from './VideoSurface';

interface Props {
  url: string;
  label: string;
  /** When given, the video is too small for the system's controls and has just Stop and Full screen. */
  onStop?: () => void;
}

/** Covers its parent with a playing video, or with the reason why it cannot play. */
export function PlayingVideo({ url, label, onStop }: Props) {
  const styles = useStyles();
  const offline = useOffline();
  const surface = useRef<SurfaceHandle>(null);
  const [failure, setFailure] = useState<string>();
  const onFail = () => setFailure(offline ? 'Videos need a connection' : "This device can't play this video");
  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      {failure ? (
        <Text role="alert" variant={onStop ? 'micro' : 'body'} colour="white" centred style={styles.failure}>
          {failure}
        </Text>
      ) : (
        <VideoSurface ref={surface} url={url} label={label} controls={!onStop} onEnd={onStop} onFail={onFail} />
      )}
      {onStop && (
        <DiscButton icon="pause" label={`Stop ${label}`} variant="onPhoto" style={styles.stop} onPress={onStop} />
      )}
      {onStop && !failure && (
        <DiscButton
          icon="expand-outline"
          label="Full screen"
          variant="onPhoto"
          style={styles.expand}
          onPress={() => surface.current?.enterFullscreen()}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  stage: { justifyContent: 'center', backgroundColor: colours.nav },
  failure: { paddingHorizontal: space.sm, paddingBottom: space.xxl },
  stop: { position: 'absolute', left: space.xs, bottom: space.xs },
  expand: { position: 'absolute', right: space.xs, bottom: space.xs },
}));
