import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/metrics';
import { useGo } from '@/hooks/useGo';
import { useColours } from '@/hooks/useTheme';
import type { StableEntry } from '@/types/stable';

interface Props {
  entry: StableEntry;
  side: number;
  onPlay: () => void;
}

export function RowThumbnail({ entry: { available, listing }, side, onPlay }: Props) {
  const { block, scrim } = useColours();
  const go = useGo();
  const square = [styles.rounded, { width: side, height: side }];
  const { id, name, cover } = listing;
  // Thumbnails are fetched ahead, so decoding a blurred preview for each would only slow the first screen.
  const photo = cover && <Photo uri={cover.thumbUrl} style={square} />;

  if (!available) {
    return (
      <View style={[square, styles.centred, { backgroundColor: block }]}>
        {photo ? <View style={styles.greyed}>{photo}</View> : <Icon name="image-outline" size="xl" colour="outline" />}
      </View>
    );
  }
  return (
    <View>
      {/* The words beside it lead to the same place, so a keyboard or screen reader need not stop twice. */}
      <Touchable aria-hidden tabIndex={-1} onPress={() => go({ screen: 'Horse', params: { id } })}>
        {photo}
      </Touchable>
      {!!listing.videos?.length && (
        <Touchable aria-label={`Play videos of ${name}`} style={[styles.play, styles.centred]} onPress={onPlay}>
          <View style={[styles.disc, styles.centred, { backgroundColor: scrim }]}>
            <Icon name="play" size="sm" colour="white" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.row },
  centred: { alignItems: 'center', justifyContent: 'center' },
  greyed: { opacity: 0.4, filter: 'grayscale(1)' },
  play: { position: 'absolute', right: 0, bottom: 0, width: size.target, height: size.target },
  disc: { width: space.xxl, height: space.xxl, borderRadius: radius.pill },
});
