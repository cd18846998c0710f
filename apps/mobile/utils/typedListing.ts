// Apart from listingForm.ts, so that opening the editor does not wait for its schemas to be built.
import { formatPrice } from '@horse-marketplace/domain/price';
import type { OwnListing } from '@horse-marketplace/domain/schemas/listings';
import type { TypedListing } from './listingForm';

/** The box that sale or loan hides keeps its text, in case of a change of mind, but is neither checked nor sent. */
export const withoutHidden = (typed: TypedListing): TypedListing =>
  typed.type === 'loan' ? { ...typed, pricePence: '' } : { ...typed, loanTerms: '' };

export const typedListingOf = (listing: Partial<OwnListing>): TypedListing => ({
  type: listing.type ?? 'sale',
  name: listing.name ?? '',
  breed: listing.breed ?? null,
  disciplines: listing.disciplines ?? [],
  birthYear: String(listing.birthYear ?? ''),
  heightHands: listing.heightHands?.toFixed(1) ?? '',
  sex: listing.sex ?? null,
  colour: listing.colour ?? '',
  pricePence: listing.pricePence ? formatPrice(listing.pricePence) : '',
  loanTerms: listing.loanTerms ?? '',
  county: listing.county ?? null,
  description: listing.description ?? '',
  traits: listing.traits ?? [],
});
