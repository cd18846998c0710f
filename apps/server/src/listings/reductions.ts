import { and, eq, lte, min } from 'drizzle-orm';
import { DAY } from '../platform/clock';
import type { Transaction } from '../platform/database/database';
import { pastPrices, type ListingRow } from './tables';

const SHOWN_FOR_MS = 14 * DAY;
const LOOK_BACK_MS = 30 * DAY;

type Reduction = Pick<ListingRow, 'reducedByPence' | 'reducedAt'>;

export const currentReduction = ({ reducedByPence, reducedAt }: Reduction, now: Date): number | null =>
  reducedAt && now.getTime() - reducedAt.getTime() < SHOWN_FOR_MS ? reducedByPence : null;

/** A cut is measured from the lowest price of the last 30 days, so raising and then cutting earns nothing. */
export async function recordPriceChange(
  tx: Transaction,
  listing: ListingRow,
  newPricePence: number | null,
  now: Date,
): Promise<Reduction> {
  const ofListing = eq(pastPrices.listingId, listing.id);
  await tx.delete(pastPrices).where(and(ofListing, lte(pastPrices.endedAt, new Date(now.getTime() - LOOK_BACK_MS))));
  if (listing.pricePence !== null) {
    await tx.insert(pastPrices).values({ listingId: listing.id, pricePence: listing.pricePence, endedAt: now });
  }
  const [past] = await tx
    .select({ lowest: min(pastPrices.pricePence) })
    .from(pastPrices)
    .where(ofListing);
  const cut = past?.lowest && newPricePence ? past.lowest - newPricePence : 0;
  return cut > 0 ? { reducedByPence: cut, reducedAt: now } : { reducedByPence: null, reducedAt: null };
}
