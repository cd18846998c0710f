import * as z from 'zod';
import { LISTING_TYPES } from '../choices';
import { MAX_PAGE_SIZE, MEDIA_LIMITS, PAGE_SIZE, TEXT_LIMITS } from '../limits';
import { LISTING_STATUSES } from '../listingRules';
import { sellerSummary } from './accounts';
import { breed, county, discipline, heightHands, id, instant, pricePence, sex, text, trait } from './common';
import { cover, mediaItem } from './media';

export const listingType = z.enum(LISTING_TYPES, 'Choose for sale or for loan');
export const species = z.enum(['horse', 'pony'], 'Choose horse or pony');

const setOf = <Value extends z.ZodType>(value: Value) => z.array(value).overwrite((values) => [...new Set(values)]);

/** What a seller writes. Any field may be left out of a draft, and null clears one. */
export const listingFields = z
  .object({
    type: listingType.nullable(),
    name: text('Name', TEXT_LIMITS.horseName).nullable(),
    breed: breed.nullable(),
    disciplines: setOf(discipline),
    birthYear: z.int('Enter the year of birth').nullable(),
    heightHands: heightHands.nullable(),
    sex: sex.nullable(),
    colour: text('Colour', TEXT_LIMITS.colour).nullable(),
    pricePence: pricePence.nullable(),
    loanTerms: text('Loan terms', TEXT_LIMITS.loanTerms).nullable(),
    county: county.nullable(),
    description: text('Description', TEXT_LIMITS.description),
    traits: setOf(trait),
  })
  .partial();

export const newListing = listingFields.extend({ id: id.optional() });

export const listingChanges = listingFields.extend({
  status: z.enum(LISTING_STATUSES, 'Status must be active or paused').optional(),
  mediaOrder: z
    .array(id)
    .max(MEDIA_LIMITS.photo.count + MEDIA_LIMITS.video.count)
    .optional(),
});

const BAD_LIMIT = `The limit must be 1 to ${MAX_PAGE_SIZE}`;

export const ownListingsQuery = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number(BAD_LIMIT).int(BAD_LIMIT).min(1, BAD_LIMIT).max(MAX_PAGE_SIZE, BAD_LIMIT).default(PAGE_SIZE),
});

/** An active listing as a Browse card shows it. */
export const horseCard = z.object({
  id,
  sellerId: id,
  name: z.string(),
  type: listingType,
  species,
  breed,
  pricePence: z.int().nullable(),
  birthYear: z.int(),
  heightHands: z.number(),
  sex,
  county,
  cover,
  photoCount: z.int(),
  videoCount: z.int(),
  publishedAt: instant,
  reducedByPence: z.int().nullable().describe('Set for two weeks after a cut in price'),
});

const beyondTheCard = {
  disciplines: z.array(discipline),
  traits: z.array(trait),
  loanTerms: z.string().nullable(),
  description: z.string(),
  media: z.array(mediaItem),
  seller: sellerSummary,
  createdAt: instant,
  updatedAt: instant,
};

/** An active listing, as anyone but its seller sees it. */
export const publicListing = horseCard.extend({
  ...beyondTheCard,
  view: z.literal('public'),
  status: z.literal('active'),
  colour: z.string(),
  publicSlug: z.string(),
  shareUrl: z.string(),
});

/** A listing in any state, as its seller sees it. A draft may lack any fact. */
export const ownListing = horseCard.extend({
  ...beyondTheCard,
  view: z.literal('own'),
  status: z.enum(LISTING_STATUSES),
  name: z.string().nullable(),
  type: listingType.nullable(),
  species: species.nullable(),
  breed: breed.nullable(),
  birthYear: z.int().nullable(),
  heightHands: z.number().nullable(),
  sex: sex.nullable(),
  colour: z.string().nullable(),
  county: county.nullable(),
  cover: cover.nullable(),
  publishedAt: instant.nullable(),
  publicSlug: z.string().nullable(),
  shareUrl: z.string().nullable(),
});

/** All that others see of a paused or removed listing. A removed one has no cover. */
export const unavailableListing = z.object({
  view: z.literal('unavailable'),
  id,
  name: z.string(),
  status: z.enum(['paused', 'removed']),
  cover: cover.nullable(),
});

export const listingView = z.discriminatedUnion('view', [publicListing, ownListing, unavailableListing]);

export type ListingFields = z.infer<typeof listingFields>;
export type NewListing = z.infer<typeof newListing>;
export type ListingChanges = z.infer<typeof listingChanges>;
export type HorseCard = z.infer<typeof horseCard>;
export type PublicListing = z.infer<typeof publicListing>;
export type OwnListing = z.infer<typeof ownListing>;
export type UnavailableListing = z.infer<typeof unavailableListing>;
export type ListingView = z.infer<typeof listingView>;
