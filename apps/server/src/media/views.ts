import type { Cover, MediaItem } from '@horse-marketplace/domain/schemas/media';
import { eq, sql } from 'drizzle-orm';
import { listings } from '../listings/tables';
import type { Queryable } from '../platform/database/database';
import { fileUrl } from '../platform/files/fileUrl';
import type { Settings } from '../platform/settings';
import { fileName } from './fileNames';
import type { ShownMedia } from './shownMedia';
import { media, type MediaRow } from './tables';

export const toCover = (settings: Settings, key: string, thumbhash: string): Cover => ({
  cardUrl: fileUrl(settings, fileName(key, 'card')),
  thumbUrl: fileUrl(settings, fileName(key, 'thumb')),
  thumbhash,
});

export const toMediaItem = (settings: Settings, row: ShownMedia): MediaItem =>
  // Spreading the cover into a new object takes ten times as long, which a page of galleries feels.
  Object.assign(toCover(settings, row.key, row.thumbhash), {
    id: row.id,
    kind: row.kind,
    url: fileUrl(settings, fileName(row.key, row.videoFile ?? 'whole')),
    position: row.position,
    width: row.width,
    height: row.height,
    durationSec: row.durationSec,
  });

/** For a query on listings: each one's media in order, as one value, which is far cheaper than a row for each. */
export const galleryColumn = sql<ShownMedia[] | null>`(
  select json_agg(shown) from (
    select ${media.id}, ${media.kind}, ${media.key}, ${media.thumbhash}, ${media.videoFile} as "videoFile",
      ${media.position}, ${media.width}, ${media.height}, ${media.durationSec} as "durationSec"
    from ${media} where ${media.listingId} = ${listings.id} order by ${media.position}, ${media.arrival}
  ) shown
)`;

/** A listing's media, in the order that its seller chose. */
export const readMedia = (db: Queryable, listingId: string): Promise<MediaRow[]> =>
  db.select().from(media).where(eq(media.listingId, listingId)).orderBy(media.position, media.arrival);
