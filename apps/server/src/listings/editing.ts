import { canChangeStatus, missingForPublish, type ListingStatus } from '@horse-marketplace/domain/listingRules';
import type { ListingChanges, NewListing } from '@horse-marketplace/domain/schemas/listings';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { signInEnded } from '../accounts/sessions';
import { inGoodStanding } from '../accounts/standing';
import { users } from '../accounts/tables';
import { reorderMedia } from '../media/gallery';
import { conflict, invalid } from '../platform/apiError';
import type { Context } from '../platform/context';
import { columnsFor, newSlug } from './fields';
import { recordPriceChange } from './reductions';
import { listings, type ListingRow } from './tables';
import { editableListing, writeListings } from './writing';

/** A repeat with the same id changes nothing, so a late retry cannot undo later edits. */
export const createDraft = (context: Context, sellerId: string, { id = randomUUID(), ...fields }: NewListing) =>
  writeListings(context, async ({ tx, stamp }) => {
    const [seller] = await tx
      .select({ leftAt: users.deletionRequestedAt, holderId: listings.sellerId })
      .from(users)
      .leftJoin(listings, eq(listings.id, id))
      .where(eq(users.id, sellerId));
    // The account may have been deleted while this request waited for its turn.
    if (!seller || seller.leftAt) throw conflict('account_deleted', 'This account has been deleted');
    if (seller.holderId === sellerId) return id;
    if (seller.holderId) throw conflict('id_taken', 'That id is already in use');

    const now = stamp.updatedAt;
    await tx.insert(listings).values({ ...columnsFor(fields, undefined, now), id, sellerId, createdAt: now, ...stamp });
    return id;
  });

function checkStatusChange(from: ListingStatus, to: ListingStatus) {
  if (canChangeStatus(from, to)) return;
  const message =
    to === 'draft' ? 'A published listing cannot return to draft' : 'Publish this listing before pausing it';
  throw conflict('wrong_status', message);
}

function refusalToPublish(listing: ListingRow) {
  const { media, ...others } = missingForPublish({ ...listing, heightHands: listing.heightInches });
  const missing = media ? { media, ...others } : others;
  return Object.keys(missing).length > 0 ? invalid(missing) : undefined;
}

/** A draft that is not ready to publish keeps the fields sent. A published listing is changed whole or not at all. */
export async function changeListing(context: Context, id: string, sellerId: string, changes: ListingChanges) {
  const { status: wanted, mediaOrder, ...fields } = changes;
  const refusal = await writeListings(context, async ({ tx, stamp }) => {
    const now = stamp.updatedAt;
    const before = await editableListing(tx, id, sellerId);
    // The account may have been suspended while this request waited for its turn.
    if ((await tx.$count(users, and(eq(users.id, sellerId), inGoodStanding))) === 0) throw signInEnded();
    const status = wanted ?? before.status;
    checkStatusChange(before.status, status);

    const columns = { ...columnsFor(fields, before, now), ...(mediaOrder && (await reorderMedia(tx, id, mediaOrder))) };
    const after = { ...before, ...columns };
    const refusal = status === 'draft' ? undefined : refusalToPublish(after);

    if (before.status !== 'draft') {
      if (refusal) throw refusal;
      columns.status = status;
      if (after.pricePence !== before.pricePence) {
        Object.assign(columns, await recordPriceChange(tx, before, after.pricePence, now));
      }
    } else if (status === 'active' && !refusal) {
      Object.assign(columns, { status, publishedAt: now, publicSlug: newSlug(after.name ?? '') });
    }
    await tx
      .update(listings)
      .set({ ...columns, ...stamp })
      .where(eq(listings.id, id));
    return refusal;
  });
  if (refusal) throw refusal;
}
