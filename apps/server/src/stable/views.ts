import type { Favourite } from '@horse-marketplace/domain/schemas/stable';
import { and, desc, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { sellerSummaryColumns, toSellerSummary } from '../accounts/views';
import { conversations } from '../chat/tables';
import { listings } from '../listings/tables';
import { cardColumns, coverOf, shareUrlOf, toHorseCard } from '../listings/views';
import { fileName } from '../media/fileNames';
import { toMediaItem } from '../media/views';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { fileUrl } from '../platform/files/fileUrl';
import { favourites } from './tables';

const listingColumns = {
  ...cardColumns,
  status: listings.status,
  disciplines: listings.disciplines,
  traits: listings.traits,
  colour: listings.colour,
  loanTerms: listings.loanTerms,
  publicSlug: listings.publicSlug,
  photoKeys: listings.photoKeys,
  videos: listings.videos,
};

const ownerMessaged = and(
  eq(conversations.listingId, favourites.listingId),
  eq(conversations.buyerId, favourites.userId),
  gt(conversations.buyerSentSeq, 0),
);

const favouriteRows = (name: string, which?: SQL) =>
  prepared(name, (db) =>
    db
      .select({
        createdAt: favourites.createdAt,
        note: favourites.note,
        savedPricePence: favourites.savedPricePence,
        conversationId: conversations.id,
        row: listingColumns,
        seller: sellerSummaryColumns,
      })
      .from(favourites)
      .innerJoin(listings, eq(listings.id, favourites.listingId))
      .innerJoin(users, eq(users.id, listings.sellerId))
      .leftJoin(conversations, ownerMessaged)
      .where(and(eq(favourites.userId, sql.placeholder('userId')), isNull(favourites.removedAt), which))
      .orderBy(desc(favourites.createdAt)),
  );

const wholeStable = favouriteRows('whole_stable');
const oneFavourite = favouriteRows('one_favourite', eq(favourites.listingId, sql.placeholder('listingId')));

/** A Stable, newest first, or one horse of it, in one query. */
export async function readFavourites(
  { settings, clock }: Context,
  db: Queryable,
  userId: string,
  listingId?: string,
): Promise<Favourite[]> {
  const rows = await (listingId ? oneFavourite : wholeStable)(db, { userId, listingId });
  const now = clock.now();

  // Only a published listing can be saved, and publishing needs each fact that is asserted here.
  return rows.map(({ row, seller, createdAt, note, savedPricePence, conversationId }): Favourite => {
    const { id, status } = row;
    const saved = { listingId: id, createdAt: createdAt.toISOString(), note, savedPricePence, conversationId };
    if (status === 'paused' || status === 'removed') {
      const cover = coverOf(settings, row);
      return { ...saved, available: false, listing: { view: 'unavailable', id, name: row.name!, status, cover } };
    }
    const listing = Object.assign(toHorseCard(settings, row, now), {
      status: 'active' as const,
      disciplines: row.disciplines,
      traits: row.traits,
      colour: row.colour!,
      loanTerms: row.loanTerms,
      seller: toSellerSummary(settings, seller),
      shareUrl: shareUrlOf(settings, row.publicSlug!),
      photoUrls: (row.photoKeys.match(/\S+/g) ?? []).map((key) => fileUrl(settings, fileName(key, 'whole'))),
      videos: row.videos.map((video) => toMediaItem(settings, video)),
    });
    return Object.assign(saved, { available: true as const, listing });
  });
}
