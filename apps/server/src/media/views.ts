import type { Cover, MediaItem } from '@horse-marketplace/domain/schemas/media';
import { inArray } from 'drizzle-orm';
import type { Queryable } from '../platform/database/database';
import { fileUrl } from '../platform/files/fileUrl';
import type { Settings } from '../platform/settings';
import { fileName } from './fileNames';
import { media, type MediaRow } from './tables';

export const toCover = (settings: Settings, key: string, thumbhash: string): Cover => ({
  cardUrl: fileUrl(settings, fileName(key, 'card')),
  thumbUrl: fileUrl(settings, fileName(key, 'thumb')),
  thumbhash,
});

export type ShownMedia = Pick<
  MediaRow,
  'id' | 'kind' | 'key' | 'thumbhash' | 'videoFile' | 'position' | 'width' | 'height' | 'durationSec'
>;

export const toMediaItem = (settings: Settings, row: ShownMedia): MediaItem => ({
  ...toCover(settings, row.key, row.thumbhash),
  id: row.id,
  kind: row.kind,
  url: fileUrl(settings, fileName(row.key, row.videoFile ?? 'whole')),
  position: row.position,
  width: row.width,
  height: row.height,
  durationSec: row.durationSec,
});

/** The media of these listings, in the order that their sellers chose. */
export const readMedia = (db: Queryable, listingIds: string[]): Promise<MediaRow[]> =>
  db.select().from(media).where(inArray(media.listingId, listingIds)).orderBy(media.position, media.arrival);
