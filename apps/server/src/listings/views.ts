import { inchesToHands, speciesOf } from '@horse-marketplace/domain/height';
import type {
  HorseCard,
  ListingView,
  OwnListing,
  PublicListing,
  UnavailableListing,
} from '@horse-marketplace/domain/schemas/listings';
import type { Cover } from '@horse-marketplace/domain/schemas/media';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { sellerSummaryColumns, toSellerSummary } from '../accounts/views';
import { galleryColumn, toCover, toMediaItem } from '../media/views';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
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

/** The start of a query for whole listings, whose rows `toOwnListing` takes. */
export const selectWholeListings = (db: Queryable) =>
  db
    .select({ row: listings, seller: sellerSummaryColumns, gallery: galleryColumn })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId));

type WholeListing = Awaited<ReturnType<typeof selectWholeListings>>[number];

export const toOwnListing = ({ settings, clock }: Context, { row, seller, gallery }: WholeListing): OwnListing =>
  Object.assign(cardFacts(settings, row, clock.now()), {
    view: 'own' as const,
    status: row.status,
    disciplines: row.disciplines,
    traits: row.traits,
    colour: row.colour,
    loanTerms: row.loanTerms,
    description: row.description,
    media: (gallery ?? []).map((item) => toMediaItem(settings, item)),
    seller: toSellerSummary(settings, seller),
    publicSlug: row.publicSlug,
    shareUrl: row.publicSlug && shareUrlOf(settings, row.publicSlug),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  });

const listingById = prepared('listing_by_id', (db) =>
  selectWholeListings(db).where(eq(listings.id, sql.placeholder('id'))),
);

/** A listing in any state, as its seller sees it. */
export async function readOwnListing(context: Context, id: string): Promise<OwnListing | undefined> {
  const [found] = await listingById(context.db, { id });
  return found && toOwnListing(context, found);
}

function forOthers(listing: OwnListing): PublicListing | UnavailableListing | undefined {
  const { id, name, status, cover, publishedAt } = listing;
  // A draft stays private after it is removed.
  if (status === 'draft' || publishedAt === null || name === null) return undefined;
  if (status === 'active') return { ...listing, view: 'public' } as PublicListing;
  return { view: 'unavailable', id, name, status, cover };
}

export async function readListingAs(context: Context, id: string, viewerId?: string): Promise<ListingView | undefined> {
  const listing = await readOwnListing(context, id);
  if (!listing || (listing.sellerId === viewerId && listing.status !== 'removed')) return listing;
  return forOthers(listing);
}
