import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaKind } from '@horse-marketplace/domain/schemas/media';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useWidthClass } from '@/hooks/useWidthClass';
import type { MediaTray } from '@/services/uploads/createMediaTray';
import { pickFiles } from '@/services/uploads/pickFiles';
import { MediaTile } from './MediaTile';
import { ReorderGrid } from './ReorderGrid';

const { photo, video } = MEDIA_LIMITS;

const SOURCES = [
  { label: 'Add photos', icon: 'images-outline', kind: 'photo', camera: false },
  { label: 'Add videos', icon: 'play-circle-outline', kind: 'video', camera: false },
  { label: 'Take a photo', icon: 'camera-outline', kind: 'photo', camera: true },
  { label: 'Film a video', icon: 'videocam-outline', kind: 'video', camera: true },
] as const;

export function MediaPanel({ tray }: { tray: MediaTray }) {
  const { items, problems } = useStore(tray.store);
  const { compact } = useWidthClass();
  // A phone's browser offers its camera in the file chooser, and a desktop's has none to offer.
  const sources = SOURCES.filter(({ camera }) => !camera || Platform.OS !== 'web');

  const pick = (kind: MediaKind, camera: boolean) =>
    pickFiles({ kind, camera, most: tray.roomFor(kind) }).then(tray.add, () =>
      tray.report(camera ? "The camera didn't open" : "That file couldn't be opened"),
    );

  return (
    <Panel title="Photos and videos">
      <Text variant="small" colour="muted">
        {`Up to ${photo.count} photos, and ${video.count} videos of up to ${video.seconds} seconds. `}
        The first photo is the cover: hold and drag to reorder. Locations are removed from every file.
      </Text>
      {items.length > 0 && (
        <ReorderGrid
          items={items}
          columns={compact ? 3 : 4}
          gap={space.sm}
          renderItem={(item) => <MediaTile tray={tray} items={items} item={item} />}
          onMove={tray.move}
        />
      )}
      {problems.map((problem) => (
        <Notice key={problem} tone="error" message={problem} />
      ))}
      <View style={styles.sources}>
        {sources.map(({ kind, camera, ...look }) => (
          <Button
            key={look.label}
            {...look}
            small
            variant="outline"
            disabled={items.filter((item) => item.kind === kind).length >= MEDIA_LIMITS[kind].count}
            style={styles.source}
            onPress={() => pick(kind, camera)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1 },
});
