import type { ListingType } from './choices';
import { TEXT_LIMITS } from './limits';
import { PRICE_NEEDED } from './price';

export const LISTING_STATUSES = ['draft', 'active', 'paused', 'removed'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

const NEXT_STATUSES: Record<ListingStatus, readonly ListingStatus[]> = {
  draft: ['active', 'removed'],
  active: ['paused', 'removed'],
  paused: ['active', 'removed'],
  removed: [],
};

/** Repeating a change succeeds, so that a retry is harmless. */
export const canChangeStatus = (from: ListingStatus, to: ListingStatus): boolean =>
  from === to || NEXT_STATUSES[from].includes(to);

export const PHOTO_NEEDED = 'Add at least one photo';

const WHEN_MISSING = {
  type: 'Choose for sale or for loan',
  name: 'Enter a name',
  breed: 'Choose a breed or type',
  birthYear: 'Enter the year of birth',
  heightHands: 'Enter a height',
  sex: 'Choose a sex',
  colour: 'Enter a colour',
  county: 'Choose a county',
} as const;

type Publishable = { [Field in keyof typeof WHEN_MISSING | 'pricePence' | 'loanTerms']?: unknown } & {
  type?: ListingType | null;
  disciplines?: readonly string[];
  photoCount: number;
};

/** What still keeps a listing from being published, as a message for each field. Empty when it is ready. */
export function missingForPublish(listing: Publishable): Record<string, string> {
  const missing: Record<string, string> = {};
  for (const [field, message] of Object.entries(WHEN_MISSING)) {
    if (!listing[field as keyof typeof WHEN_MISSING]) missing[field] = message;
  }
  if (!listing.disciplines?.length) missing.disciplines = 'Choose at least one discipline';
  if (listing.type === 'sale' && !listing.pricePence) missing.pricePence = PRICE_NEEDED;
  if (listing.type === 'loan' && !listing.loanTerms) {
    missing.loanTerms = `Describe the loan terms in at least ${TEXT_LIMITS.loanTerms.min} characters`;
  }
  if (listing.photoCount === 0) missing.media = PHOTO_NEEDED;
  return missing;
}
