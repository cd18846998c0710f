import { CLOSED_REASONS, type ClosedReason } from '@horse-marketplace/domain/chatRules';
import type { Page } from '@horse-marketplace/domain/schemas/common';
import type { Message, threadQuery } from '@horse-marketplace/domain/schemas/chat';
import { and, asc, desc, eq, gt, isNotNull, lt, sql, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { conflict, notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import { conversations, messages } from './tables';
import { byRole, closedReason, conversationReader, isParty, toMessage, VIEWER } from './views';

const noConversation = () => notFound('That conversation was not found');
export const conversationClosed = (reason: ClosedReason) => conflict('conversation_closed', CLOSED_REASONS[reason]);

const readById = conversationReader('conversation_by_id', () => eq(conversations.id, sql.placeholder('id')));
const readAsBuyer = conversationReader('conversation_as_buyer', () =>
  and(eq(conversations.listingId, sql.placeholder('listingId')), eq(conversations.buyerId, VIEWER)),
);

export async function readConversation(context: Context, userId: string, id: string) {
  const [found] = await readById(context, userId, { id });
  if (!found) throw noConversation();
  return found;
}

/** The buyer's one conversation about a horse, which is started if need be. */
export async function openConversation(context: Context, buyerId: string, listingId: string) {
  const { db, clock, limits } = context;
  const find = async () => (await readAsBuyer(context, buyerId, { listingId }))[0];
  const existing = await find();
  if (existing) return existing;

  const [listing] = await db
    .select({ sellerId: listings.sellerId, status: listings.status, closed: closedReason(buyerId) })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(and(eq(listings.id, listingId), isNotNull(listings.publishedAt)));
  if (!listing) throw notFound('That horse was not found');
  if (listing.sellerId === buyerId) throw conflict('own_listing', 'This is your own listing');
  if (listing.status !== 'active') throw conflict('listing_unavailable', 'This horse is no longer available');
  if (listing.closed) throw conversationClosed(listing.closed);

  await limits.consume('conversations', buyerId);
  await db
    .insert(conversations)
    .values({ listingId, buyerId, sellerId: listing.sellerId, createdAt: clock.now() })
    .onConflictDoNothing();
  return (await find())!;
}

/** With neither `before` nor `after`, the latest page. `nextCursor` is the `seq` that carries on in the same direction. */
export async function readThread(
  { db }: Context,
  userId: string,
  id: string,
  { before, after, limit }: z.output<typeof threadQuery>,
): Promise<Page<Message>> {
  if ((await db.$count(conversations, and(eq(conversations.id, id), isParty(userId)))) === 0) throw noConversation();
  const forwards = after !== undefined;
  const bound = forwards ? gt(messages.seq, after) : before === undefined ? undefined : lt(messages.seq, before);
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, id), bound))
    .orderBy(forwards ? asc(messages.seq) : desc(messages.seq))
    .limit(limit + 1);

  const items = rows.slice(0, limit).map(toMessage);
  const nextCursor = rows.length > limit ? String(items.at(-1)!.seq) : null;
  return { items: forwards ? items : items.reverse(), nextCursor };
}

/** A read position never goes back, nor past the last message. */
export async function markRead({ db }: Context, userId: string, id: string, seq: number) {
  const { buyerReadSeq, sellerReadSeq, lastSeq } = conversations;
  const advanced = (position: SQLWrapper) => sql`greatest(${position}, least(${seq}, ${lastSeq}))`;
  await db
    .update(conversations)
    .set({
      buyerReadSeq: byRole(userId, advanced(buyerReadSeq), buyerReadSeq),
      sellerReadSeq: byRole(userId, sellerReadSeq, advanced(sellerReadSeq)),
    })
    .where(and(eq(conversations.id, id), isParty(userId)));
}
