import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { DiscButton } from '@/components/ui/DiscButton';
import { radius, size, space } from '@/constants/metrics';
import { useCramped } from '@/hooks/useCramped';
import { useService } from '@/hooks/useServices';
import { useTick } from '@/hooks/useTicks';
import { createStable } from '@/services/stable/createStable';
import type { StableEntry } from '@/types/stable';
import { HeartButton } from './HeartButton';
import { RowActions } from './RowActions';
import { AvailableFacts, UnavailableFacts } from './RowFacts';
import { RowThumbnail } from './RowThumbnail';

interface Props {
  entry: StableEntry;
  thumbnailSize: number;
  onNote: (listingId: string) => void;
  onPlay: (listingId: string) => void;
}

function Tick({ entry: { listingId, listing } }: { entry: StableEntry }) {
  const { ticked, toggle } = useTick(listingId);
  return <Checkbox boxOnly label={`Compare ${listing.name}`} checked={ticked} onChange={toggle} style={styles.fill} />;
}

export const StableRow = memo(function StableRow({ entry, thumbnailSize, onNote, onPlay }: Props) {
  const { remove } = useService(createStable);
  const { listingId } = entry;
  const cramped = useCramped();
  return (
    <View role="group" aria-label={entry.listing.name} style={[styles.row, cramped && styles.stacked]}>
      <View style={styles.picture}>
        <View style={styles.tick}>{entry.available && <Tick entry={entry} />}</View>
        <RowThumbnail entry={entry} side={thumbnailSize} onPlay={() => onPlay(listingId)} />
      </View>
      <View style={cramped ? styles.beneath : styles.words}>
        {entry.available ? <AvailableFacts entry={entry} /> : <UnavailableFacts entry={entry} />}
        <RowActions entry={entry} onNote={() => onNote(listingId)} />
        {entry.available ? (
          <HeartButton horse={entry.listing} look="plain" style={styles.corner} />
        ) : (
          <DiscButton
            icon="trash-outline"
            label={`Remove ${entry.listing.name} from Stable`}
            colour="muted"
            style={styles.corner}
            onPress={() => remove(listingId)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md, marginVertical: -space.xs },
  picture: { flexDirection: 'row', alignSelf: 'flex-start' },
  tick: { width: size.target },
  fill: { flex: 1, borderRadius: radius.field },
  stacked: { flexDirection: 'column', gap: space.sm, paddingVertical: space.lg },
  words: { flex: 1 },
  beneath: { paddingLeft: space.md },
  corner: { position: 'absolute', top: -10, right: -10 },
});
