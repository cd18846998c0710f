import { and, eq, sql } from 'drizzle-orm';
import { conflict, notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Queryable, Transaction } from '../platform/database/database';
import { listingCounter, listings, type ListingRow } from './tables';

export interface ListingWrite {
  tx: Transaction;
  /** To be set on every listing that the transaction changes. */
  stamp: { version: number; updatedAt: Date };
}

/**
 * Runs a change to listings or their media. The counter is the first lock that it takes, so these
 * transactions run one at a time: they cannot deadlock, and a count that one reads stays true until it commits.
 */
export const writeListings = <Result>(context: Context, change: (write: ListingWrite) => Promise<Result>) =>
  context.db.transaction(async (tx) => {
    const [counter] = await tx
      .insert(listingCounter)
      .values({ version: 1 })
      .onConflictDoUpdate({ target: listingCounter.only, set: { version: sql`${listingCounter.version} + 1` } })
      .returning();
    return change({ tx, stamp: { version: counter!.version, updatedAt: context.clock.now() } });
  });

export const noSuchListing = () => notFound('This listing could not be found');

/** Another person's listing gets the same answer as one that does not exist. */
export async function ownedListing(db: Queryable, id: string, sellerId: string): Promise<ListingRow> {
  const [row] = await db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), eq(listings.sellerId, sellerId)));
  if (!row) throw noSuchListing();
  return row;
}

export async function editableListing(db: Queryable, id: string, sellerId: string): Promise<ListingRow> {
  const row = await ownedListing(db, id, sellerId);
  if (row.status === 'removed') throw conflict('listing_removed', 'This listing was deleted, and cannot be restored');
  return row;
}
