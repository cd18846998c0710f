import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const CLIPS = join(import.meta.dirname, '../../apps/server/demo-clips');

export const addVideo = (market, seller, listingId) =>
  market.upload(seller, listingId, readFileSync(join(CLIPS, readdirSync(CLIPS)[0])), { kind: 'video', position: 9 });

/** Counts the videos that are showing moving pictures, and keeps them going so that they cannot end mid-test. */
export const playingVideos = (page) =>
  page
    .locator('video')
    .evaluateAll(
      (videos) => videos.filter((video) => (video.loop = true) && !video.paused && video.currentTime > 0).length,
    );
