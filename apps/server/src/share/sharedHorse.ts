import { ageOf, formatAge } from '@horse-marketplace/domain/age';
import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { DISCIPLINE_NAMES } from '@horse-marketplace/domain/choices';
import { formatHands } from '@horse-marketplace/domain/height';
import { priceOrLoan } from '@horse-marketplace/domain/price';
import type { PublicListing } from '@horse-marketplace/domain/schemas/listings';
import { basename } from 'node:path/posix';

const SHARED_PHOTOS = 3;

/** All that a link shows to someone without the app. The page is given nothing else, so it can leak nothing else. */
export function toSharedHorse(listing: PublicListing, now: Date) {
  const photos = listing.media.filter(({ kind }) => kind === 'photo').slice(0, SHARED_PHOTOS);
  return {
    id: listing.id,
    name: listing.name,
    price: priceOrLoan(listing.pricePence),
    breed: BREED_NAMES[listing.breed],
    age: formatAge(ageOf(listing.birthYear, now)),
    height: formatHands(listing.heightHands),
    disciplines: listing.disciplines.map((discipline) => DISCIPLINE_NAMES[discipline]).join(', '),
    url: listing.shareUrl,
    coverUrl: listing.cover.cardUrl,
    // Chat apps keep a preview by its address, so a new cover needs a new one.
    previewUrl: `${listing.shareUrl}/preview.jpg?v=${basename(listing.cover.cardUrl).slice(0, 8)}`,
    photos: photos.map(({ url, thumbUrl }) => ({ url, thumbUrl })),
  };
}

export type SharedHorse = ReturnType<typeof toSharedHorse>;
