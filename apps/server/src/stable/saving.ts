import { MAX_STABLE_SIZE } from '@horse-marketplace/domain/limits';
import type { FavouriteChanges } from '@horse-marketplace/domain/schemas/stable';
import { nextSavedAt, STABLE_FULL } from '@horse-marketplace/domain/stableRules';
import { and, count, desc, eq, inArray, isNotNull, isNull, lte, max } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { noSuchListing } from '../listings/writing';
import { conflict } from '../platform/apiError';
import { DAY, fromNow } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { favourites } from './tables';

/** Long enough for an Undo that was queued offline to arrive. */
const RESTORABLE_FOR_MS = 7 * DAY;

interface Pair {
  userId: string;
  listingId: string;
}

const ofUser = (userId: string) => eq(favourites.userId, userId);
const ofPair = ({ userId, listingId }: Pair) => and(ofUser(userId), eq(favourites.listingId, listingId));

/** Changes to one Stable take turns, which is what holds its limit when saves arrive together. */
export const inTurn = <Result>({ db }: Context, userId: string, change: (tx: Transaction) => Promise<Result>) =>
  db.transaction(async (tx) => {
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    return change(tx);
  });

async function priceOnOffer(tx: Transaction, listingId: string) {
  const [listing] = await tx
    .select({ status: listings.status, pricePence: listings.pricePence })
    .from(listings)
    .where(and(eq(listings.id, listingId), isNotNull(listings.publishedAt)));
  if (!listing) throw noSuchListing();
  if (listing.status !== 'active') throw conflict('listing_unavailable', 'This horse is no longer available');
  return listing.pricePence;
}

export async function saveHorse(tx: Transaction, pair: Pair, changes: FavouriteChanges, now: Date) {
  const [earlier] = await tx.select().from(favourites).where(ofPair(pair));
  const kept = earlier && (earlier.removedAt === null || changes.restore) ? earlier : undefined;
  const savedPricePence = kept ? kept.savedPricePence : await priceOnOffer(tx, pair.listingId);

  const [stable] = await tx
    .select({ rows: count(), removed: count(favourites.removedAt), newest: max(favourites.createdAt) })
    .from(favourites)
    .where(ofUser(pair.userId));
  const { rows, removed, newest } = stable!;
  if (kept?.removedAt !== null && rows - removed >= MAX_STABLE_SIZE) throw conflict('stable_full', STABLE_FULL);

  const row = {
    savedPricePence,
    note: (changes.note === undefined ? kept?.note : changes.note) ?? '',
    createdAt: kept?.createdAt ?? nextSavedAt(now.getTime(), newest),
    removedAt: null,
  };
  await tx
    .insert(favourites)
    .values({ ...pair, ...row })
    .onConflictDoUpdate({ target: [favourites.userId, favourites.listingId], set: row });
}

export async function removeHorse(tx: Transaction, pair: Pair, now: Date) {
  await tx
    .update(favourites)
    .set({ removedAt: now })
    .where(and(ofPair(pair), isNull(favourites.removedAt)));

  // No Undo reaches back further than one whole Stable, so an account's rows stay bounded.
  const beyondUndo = tx
    .select({ listingId: favourites.listingId })
    .from(favourites)
    .where(and(ofUser(pair.userId), isNotNull(favourites.removedAt)))
    .orderBy(desc(favourites.removedAt), desc(favourites.createdAt))
    .offset(MAX_STABLE_SIZE);
  await tx.delete(favourites).where(and(ofUser(pair.userId), inArray(favourites.listingId, beyondUndo)));
}

export const forgetRemovedHorses = ({ db, clock }: Context) =>
  db.delete(favourites).where(lte(favourites.removedAt, fromNow(clock, -RESTORABLE_FOR_MS)));
