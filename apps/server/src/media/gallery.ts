import { and, eq, gt, sql } from 'drizzle-orm';
import { PHOTO_NEEDED } from '@horse-marketplace/domain/listingRules';
import { listings } from '../listings/tables';
import { writeListings, type ListingWrite } from '../listings/writing';
import { conflict, invalid, notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { deleteFiles, markFilesDue } from './dueFiles';
import { fileNamesOf } from './fileNames';
import type { ShownMedia } from './shownMedia';
import { media } from './tables';
import { readMedia } from './views';

/** What a listing's own row holds of its media. The cover is the first photo, even behind a video. */
export function mediaSummary(items: ShownMedia[]) {
  const photos = items.filter(({ kind }) => kind === 'photo');
  const videos = items.filter(({ kind }) => kind === 'video');
  return {
    coverKey: photos[0]?.key ?? null,
    coverThumbhash: photos[0]?.thumbhash ?? null,
    photoCount: photos.length,
    videoCount: videos.length,
    photoKeys: photos.map(({ key }) => key).join(' '),
    videos: videos.map(({ id, kind, key, thumbhash, videoFile, position, width, height, durationSec }) => {
      return { id, kind, key, thumbhash, videoFile, position, width, height, durationSec };
    }),
  };
}

export async function refreshMediaSummary({ tx, stamp }: ListingWrite, listingId: string) {
  const summary = mediaSummary(await readMedia(tx, listingId));
  await tx
    .update(listings)
    .set({ ...summary, ...stamp })
    .where(eq(listings.id, listingId));
}

/** An item that `order` leaves out, such as an upload that has just finished, follows those that it names. */
export async function reorderMedia(tx: Transaction, listingId: string, order: string[]) {
  const unplaced = new Map((await readMedia(tx, listingId)).map((item) => [item.id, item]));
  const named = order.map((id) => {
    const item = unplaced.get(id);
    if (!item) throw invalid({ mediaOrder: "The order must name this listing's photos and videos, once each" });
    unplaced.delete(id);
    return item;
  });
  const items = [...named, ...unplaced.values()];
  for (const [position, item] of items.entries()) {
    if (item.position !== position) await tx.update(media).set({ position }).where(eq(media.id, item.id));
  }
  return mediaSummary(items.map((item, position) => ({ ...item, position })));
}

export async function removeMedia(context: Context, id: string, sellerId: string) {
  const names = await writeListings(context, async (write) => {
    const { tx, stamp } = write;
    const [found] = await tx
      .select({ item: media, status: listings.status, photoCount: listings.photoCount })
      .from(media)
      .innerJoin(listings, eq(listings.id, media.listingId))
      .where(and(eq(media.id, id), eq(listings.sellerId, sellerId)));
    if (!found) throw notFound('This photo or video could not be found');
    const { item, status, photoCount } = found;
    if (item.kind === 'photo' && photoCount === 1 && status !== 'draft') {
      throw conflict('last_photo', `${PHOTO_NEEDED} before removing this one`);
    }

    await tx.delete(media).where(eq(media.id, id));
    // Closing the gap means that an upload sent with the length of the list as its position lands last.
    await tx
      .update(media)
      .set({ position: sql`${media.position} - 1` })
      .where(and(eq(media.listingId, item.listingId), gt(media.position, item.position)));
    await refreshMediaSummary(write, item.listingId);
    await markFilesDue(tx, fileNamesOf(item), stamp.updatedAt);
    return fileNamesOf(item);
  });
  await deleteFiles(context, names);
}
