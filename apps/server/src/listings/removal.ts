import { and, eq, inArray, ne } from 'drizzle-orm';
import { deleteFiles, markFilesDue } from '../media/dueFiles';
import { fileNamesOf } from '../media/fileNames';
import { mediaSummary } from '../media/gallery';
import { media } from '../media/tables';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { listings, pastPrices } from './tables';
import { writeListings } from './writing';

/** The name stays, for the Stables and conversations that show it. The seller's words and whereabouts go. */
const ERASED = { description: '', loanTerms: null, colour: null, county: null, ...mediaSummary([]) };

/**
 * Removes one listing or all of a seller's, deletes their files, and gives the ids removed.
 * `alongside` joins the same transaction, for a change that must commit with the removal.
 */
export async function removeListings(
  context: Context,
  which: { id: string } | { sellerId: string },
  alongside?: (tx: Transaction) => Promise<unknown>,
): Promise<string[]> {
  const chosen = 'id' in which ? eq(listings.id, which.id) : eq(listings.sellerId, which.sellerId);
  const { ids, names } = await writeListings(context, async ({ tx, stamp }) => {
    const chosenIds = tx.select({ id: listings.id }).from(listings).where(chosen);
    const items = await tx.delete(media).where(inArray(media.listingId, chosenIds)).returning();
    await tx.delete(pastPrices).where(inArray(pastPrices.listingId, chosenIds));
    const removed = await tx
      .update(listings)
      .set({ status: 'removed', ...ERASED, ...stamp })
      .where(and(chosen, ne(listings.status, 'removed')))
      .returning({ id: listings.id });
    const names = items.flatMap(fileNamesOf);
    await markFilesDue(tx, names, stamp.updatedAt);
    await alongside?.(tx);
    return { ids: removed.map(({ id }) => id), names };
  });
  await deleteFiles(context, names);
  return ids;
}
