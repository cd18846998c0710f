import { inchesToHands, speciesOf } from '@horse-marketplace/domain/height';
import type {
  HorseCard,
  ListingView,
  OwnListing,
  PublicListing,
  UnavailableListing,
} from '@horse-marketplace/domain/schemas/listings';
import type { Cover } from '@horse-marketplace/domain/schemas/media';
import { eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { sellerSummaryColumns, toSellerSummary } from '../accounts/views';
import { readMedia, toCover, toMediaItem } from '../media/views';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import type { Settings } from '../platform/settings';
import { currentReduction } from './reductions';
import { listings, type ListingRow } from './tables';

/** All that a card needs, with no join. */
export const cardColumns = {
  id: listings.id,
  sellerId: listings.sellerId,
  name: listings.name,
  type: listings.type,
  breed: listings.breed,
  pricePence: listings.pricePence,
  birthYear: listings.birthYear,
  heightInches: listings.heightInches,
  sex: listings.sex,
  county: listings.county,
  coverKey: listings.coverKey,
  coverThumbhash: listings.coverThumbhash,
  photoCount: listings.photoCount,
  videoCount: listings.videoCount,
  publishedAt: listings.publishedAt,
  reducedByPence: listings.reducedByPence,
  reducedAt: listings.reducedAt,
};
export type CardRow = Pick<ListingRow, keyof typeof cardColumns>;

export const coverOf = (settings: Settings, row: Pick<ListingRow, 'coverKey' | 'coverThumbhash'>): Cover | null =>
  row.coverKey && row.coverThumbhash ? toCover(settings, row.coverKey, row.coverThumbhash) : null;

export const shareUrlOf = (settings: Settings, slug: string): string => `${settings.publicUrl}/public/horses/${slug}`;

const cardFacts = (settings: Settings, row: CardRow, now: Date) => ({
  id: row.id,
  sellerId: row.sellerId,
  name: row.name,
  type: row.type,
  species: row.heightInches === null ? null : speciesOf(row.heightInches),
  breed: row.breed,
  pricePence: row.pricePence,
  birthYear: row.birthYear,
  heightHands: row.heightInches === null ? null : inchesToHands(row.heightInches),
  sex: row.sex,
  county: row.county,
  cover: coverOf(settings, row),
  photoCount: row.photoCount,
  videoCount: row.videoCount,
  publishedAt: row.publishedAt?.toISOString() ?? null,
  reducedByPence: currentReduction(row, now),
});

/** For an active listing only: the rules for publishing are what guarantee each fact. */
export const toHorseCard = (settings: Settings, row: CardRow, now: Date) => cardFacts(settings, row, now) as HorseCard;

/** Listings as their sellers see them, in the order asked for, in two queries. */
export async function readOwnListings(context: Context, db: Queryable, ids: string[]): Promise<OwnListing[]> {
  if (ids.length === 0) return [];
  const { settings } = context;
  const now = context.clock.now();
  const rows = await db
    .select({ row: listings, seller: sellerSummaryColumns })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(inArray(listings.id, ids));

  const byId = new Map<string, OwnListing>();
  for (const { row, seller } of rows) {
    byId.set(row.id, {
      ...cardFacts(settings, row, now),
      view: 'own',
      status: row.status,
      disciplines: row.disciplines,
      traits: row.traits,
      colour: row.colour,
      loanTerms: row.loanTerms,
      description: row.description,
      media: [],
      seller: toSellerSummary(settings, seller),
      publicSlug: row.publicSlug,
      shareUrl: row.publicSlug && shareUrlOf(settings, row.publicSlug),
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    });
  }
  for (const item of await readMedia(db, ids)) byId.get(item.listingId)?.media.push(toMediaItem(settings, item));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

function forOthers(listing: OwnListing): PublicListing | UnavailableListing | undefined {
  const { id, name, status, cover, publishedAt } = listing;
  // A draft stays private after it is removed.
  if (status === 'draft' || publishedAt === null || name === null) return undefined;
  if (status === 'active') return { ...listing, view: 'public' } as PublicListing;
  return { view: 'unavailable', id, name, status, cover };
}

export async function readListingAs(context: Context, id: string, viewerId?: string): Promise<ListingView | undefined> {
  const [listing] = await readOwnListings(context, context.db, [id]);
  if (!listing || (listing.sellerId === viewerId && listing.status !== 'removed')) return listing;
  return forOthers(listing);
}
