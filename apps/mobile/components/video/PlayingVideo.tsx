import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useOffline } from '@/hooks/useOffline';
import { useReload } from '@/hooks/useReload';
import { themedStyles, useColours } from '@/hooks/useTheme';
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
  const { white } = useColours();
  const { attempt, failed, gaveUp, fail } = useReload();
  const [waiting, setWaiting] = useState(true);
  const failure = failed && offline ? 'Videos need a connection' : gaveUp && "This device can't play this video";
  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      {failure ? (
        <Text role="alert" variant={onStop ? 'micro' : 'body'} colour="white" centred style={styles.failure}>
          {failure}
        </Text>
      ) : (
        <VideoSurface
          key={attempt}
          ref={surface}
          url={url}
          label={label}
          controls={!onStop}
          onEnd={onStop}
          onFail={fail}
          onWaiting={setWaiting}
        />
      )}
      {onStop && waiting && !failure && (
        <ActivityIndicator aria-label={`Loading ${label}`} color={white} style={styles.spinner} />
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
  spinner: { marginBottom: space.lg },
  stop: { position: 'absolute', left: space.xs, bottom: space.xs },
  expand: { position: 'absolute', right: space.xs, bottom: space.xs },
}));
