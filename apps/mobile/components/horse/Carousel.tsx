import { useState } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { INNER_RING } from '@/components/ui/focusStyles';
import { Photo } from '@/components/ui/Photo';
import { VideoPlayer } from '@/components/video/VideoPlayer';
import type { ShownHorse } from '@/hooks/useHorse';
import { Pager } from './Pager';
import { PhotoViewer } from './PhotoViewer';

export function Carousel({
  horse: { name, cover, media },
  style,
}: {
  horse: ShownHorse;
  style?: StyleProp<ViewStyle>;
}) {
  const [opened, setOpened] = useState<number>();
  const photos = media?.filter(({ kind }) => kind === 'photo') ?? [];
  const videos = media?.filter(({ kind }) => kind === 'video') ?? [];

  function renderPage(page: number, inView: boolean) {
    const item = media?.[page];
    if (item?.kind === 'video') {
      const label = `video ${videos.indexOf(item) + 1} of ${name}`;
      // The key replaces the player as it is swiped away, which stops it.
      return <VideoPlayer key={String(inView)} video={item} label={label} style={styles.fill} />;
    }
    const index = item ? photos.indexOf(item) : 0;
    const { cardUrl, thumbhash } = item ?? cover;
    return (
      <Pressable
        role="button"
        aria-label={`Open photo ${index + 1} of ${name}`}
        disabled={!item}
        style={[styles.fill, INNER_RING]}
        onPress={() => setOpened(index)}
      >
        <Photo uri={cardUrl} thumbhash={thumbhash} style={styles.fill} />
      </Pressable>
    );
  }

  return (
    <>
      <Pager count={media?.length ?? 1} renderPage={renderPage} style={[styles.shape, style]} />
      {opened !== undefined && (
        <PhotoViewer
          name={name}
          urls={photos.map(({ url }) => url)}
          startAt={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ shape: { width: '100%', aspectRatio: 4 / 3 }, fill: { flex: 1 } });
