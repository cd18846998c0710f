import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { INNER_RING } from '@/components/ui/focusStyles';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { PlayingVideo } from '@/components/video/PlayingVideo';
import { radius, size, space } from '@/constants/metrics';
import { useCramped } from '@/hooks/useCramped';
import { useOffline } from '@/hooks/useOffline';
import { themedStyles } from '@/hooks/useTheme';
import { useVideoTurn } from '@/hooks/useVideoTurn';
import { useWidthClass } from '@/hooks/useWidthClass';
import { showToast } from '@/services/toasts';
import type { SavedHorse } from '@/types/stable';
import { columns } from './columns';

/** A column's thumbnail. A tap steps through the horse's photos, uncropped, and its first video plays in place. */
export function ColumnMedia({ horse, onDrop }: { horse: SavedHorse; onDrop: () => void }) {
  const styles = useStyles();
  const { compact } = useWidthClass();
  const cramped = useCramped();
  const offline = useOffline();
  const { playing, play, stop } = useVideoTurn();
  const [step, setStep] = useState<number>();
  const { name, cover, photoUrls = [], videos: [video] = [] } = horse;
  const whole = step === undefined ? undefined : photoUrls[step];
  const next = ((step ?? -1) + 1) % photoUrls.length;
  const videoLabel = `video of ${name}`;

  function backToCover() {
    setStep(undefined);
    showToast(offline ? 'More photos need a connection' : "That photo didn't load");
  }

  return (
    <View style={[columns.column, styles.frame, { aspectRatio: compact ? 1.08 : 3 / 2 }]}>
      <Touchable
        aria-label={photoUrls.length ? `Show photo ${next + 1} of ${photoUrls.length} of ${name}` : name}
        disabled={photoUrls.length === 0 || playing}
        style={[StyleSheet.absoluteFill, styles.photo]}
        onPress={() => setStep(next)}
      >
        {whole ? (
          <Photo uri={whole} contentFit="contain" style={styles.fill} onError={backToCover} />
        ) : (
          // The small thumbnail is the one that the Stable keeps for use offline.
          <Photo
            uri={compact || offline ? cover.thumbUrl : cover.cardUrl}
            thumbhash={cover.thumbhash}
            style={styles.fill}
          />
        )}
        {photoUrls.length > 1 && !cramped && (
          <Tag small tone="onPhoto" label={`${(step ?? 0) + 1}/${photoUrls.length}`} style={styles.count} />
        )}
      </Touchable>
      {video &&
        (playing ? (
          <PlayingVideo url={video.url} label={videoLabel} onStop={stop} />
        ) : (
          <DiscButton icon="play" label={`Play ${videoLabel}`} variant="onPhoto" style={styles.play} onPress={play} />
        ))}
      {!playing && (
        <Touchable aria-label={`Drop ${name} from the comparison`} style={styles.drop} onPress={onDrop}>
          <View style={styles.dropDisc}>
            <Icon name="close" size="sm" colour="white" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { overflow: 'hidden', borderRadius: radius.panel, backgroundColor: colours.block },
  photo: { borderRadius: radius.panel, ...INNER_RING },
  fill: { flex: 1 },
  count: { position: 'absolute', right: space.xs, bottom: space.xs, paddingHorizontal: space.sm },
  play: { position: 'absolute', left: space.xs, bottom: space.xs },
  drop: {
    position: 'absolute',
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    borderRadius: radius.panel,
    ...INNER_RING,
  },
  dropDisc: { margin: space.xs, padding: 6, borderRadius: radius.pill, backgroundColor: colours.scrim },
}));
