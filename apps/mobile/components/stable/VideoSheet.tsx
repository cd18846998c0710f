import type { MediaItem } from '@horse-marketplace/domain/schemas/media';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { VideoPlayer } from '@/components/video/VideoPlayer';
import { radius, space } from '@/constants/metrics';
import { useStableEntry } from '@/hooks/useStable';

/** Plays a saved horse's videos over the Stable. Open while it has a `listingId`. */
export function VideoSheet({ listingId = '', onClose }: { listingId?: string; onClose: () => void }) {
  const entry = useStableEntry(listingId);
  if (!entry?.available || !entry.listing.videos?.length) return null;
  const { name, videos } = entry.listing;
  return (
    <Sheet open title={name} onClose={onClose}>
      <Playlist name={name} videos={videos} />
    </Sheet>
  );
}

function Playlist({ name, videos }: { name: string; videos: MediaItem[] }) {
  const [chosenId, setChosenId] = useState<string>();
  const video = videos.find(({ id }) => id === chosenId) ?? videos[0]!;
  // A clip filmed upright gets a square, which is as tall as a sheet has room for.
  const aspectRatio = Math.max(1, video.width / video.height);
  return (
    <>
      <VideoPlayer
        key={video.id}
        video={video}
        label={`video of ${name}`}
        autoPlay
        style={[styles.player, { aspectRatio }]}
      />
      {videos.length > 1 && (
        <View role="radiogroup" aria-label="Videos" style={styles.choices}>
          {videos.map(({ id }, index) => (
            <Chip
              key={id}
              role="radio"
              label={`Video ${index + 1}`}
              selected={id === video.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { width: '100%', borderRadius: radius.row },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
