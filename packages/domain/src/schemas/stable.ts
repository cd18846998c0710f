import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { id, instant, text } from './common';
import { horseCard, publicListing, unavailableListing } from './listings';
import { mediaItem } from './media';

export const favouriteParams = z.object({ listingId: id });

export const favouriteChanges = z.object({
  note: text('Note', TEXT_LIMITS.note).nullish().describe('Without it, a note stays. Blank or null clears it'),
  restore: z
    .boolean('Restore must be true or false')
    .optional()
    .describe('Undoes a removal of the last week, with the note, saved price and place that the horse had'),
});

/** What Compare shows beyond a card. The description and each photo's other sizes would triple a full Stable's reply. */
const stableDetails = publicListing
  .pick({ disciplines: true, traits: true, colour: true, loanTerms: true, seller: true, shareUrl: true })
  .extend({
    photoUrls: z.array(z.string()).describe('Each whole photo, uncropped, in order'),
    videos: z.array(mediaItem),
  });

const stableListing = horseCard.extend({ ...stableDetails.shape, status: z.literal('active') });

const saved = z.object({
  listingId: id,
  createdAt: instant,
  note: z.string(),
  savedPricePence: z.int().nullable().describe('Null if the horse was for loan when it was saved'),
  conversationId: id.nullable().describe('Set once the owner has been messaged about this horse'),
});

export const favourite = z.discriminatedUnion('available', [
  saved.extend({ available: z.literal(true), listing: stableListing }),
  saved.extend({ available: z.literal(false), listing: unavailableListing }),
]);

export type FavouriteChanges = z.infer<typeof favouriteChanges>;
export type StableDetails = z.infer<typeof stableDetails>;
export type Favourite = z.infer<typeof favourite>;
