import type { Favourite } from '@horse-marketplace/domain/schemas/stable';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { sellerSummaryColumns, toSellerSummary } from '../accounts/views';
import { conversations } from '../chat/tables';
import { listings } from '../listings/tables';
import { cardColumns, coverOf, shareUrlOf, toHorseCard } from '../listings/views';
import { fileName } from '../media/fileNames';
import { media } from '../media/tables';
import { toMediaItem, type ShownMedia } from '../media/views';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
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
};

/** A full Stable has up to 2,000 photos, which cost far less as one value for each horse than as rows. */
const photoKeys = sql<string>`array_to_string(array(
  select ${media.key} from ${media}
  where ${media.listingId} = ${listings.id} and ${media.kind} = 'photo'
  order by ${media.position}, ${media.arrival}
), ' ')`;

const videos = sql<ShownMedia[] | null>`case when ${listings.videoCount} > 0 then (
  select json_agg(json_build_object(
    'id', ${media.id}, 'kind', ${media.kind}, 'key', ${media.key}, 'thumbhash', ${media.thumbhash},
    'videoFile', ${media.videoFile}, 'position', ${media.position}, 'width', ${media.width},
    'height', ${media.height}, 'durationSec', ${media.durationSec}
  ) order by ${media.position}, ${media.arrival})
  from ${media} where ${media.listingId} = ${listings.id} and ${media.kind} = 'video'
) end`;

const ownerMessaged = and(
  eq(conversations.listingId, favourites.listingId),
  eq(conversations.buyerId, favourites.userId),
  gt(conversations.buyerSentSeq, 0),
);

/** A Stable, newest first, or one horse of it, in one query. */
export async function readFavourites(
  { settings, clock }: Context,
  db: Queryable,
  userId: string,
  onlyListingId?: string,
): Promise<Favourite[]> {
  const chosen = and(
    eq(favourites.userId, userId),
    isNull(favourites.removedAt),
    onlyListingId ? eq(favourites.listingId, onlyListingId) : undefined,
  );
  const rows = await db
    .select({
      createdAt: favourites.createdAt,
      note: favourites.note,
      savedPricePence: favourites.savedPricePence,
      conversationId: conversations.id,
      row: listingColumns,
      seller: sellerSummaryColumns,
      photoKeys,
      videos,
    })
    .from(favourites)
    .innerJoin(listings, eq(listings.id, favourites.listingId))
    .innerJoin(users, eq(users.id, listings.sellerId))
    .leftJoin(conversations, ownerMessaged)
    .where(chosen)
    .orderBy(desc(favourites.createdAt));
  const now = clock.now();

  // Only a published listing can be saved, and publishing needs each fact that is asserted here.
  return rows.map(({ row, seller, photoKeys, videos, createdAt, note, savedPricePence, conversationId }): Favourite => {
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
      photoUrls: (photoKeys.match(/\S+/g) ?? []).map((key) => fileUrl(settings, fileName(key, 'whole'))),
      videos: (videos ?? []).map((video) => toMediaItem(settings, video)),
    });
    return { ...saved, available: true, listing };
  });
}
