import { DELETED_PERSON, type ClosedReason } from '@horse-marketplace/domain/chatRules';
import type { Person } from '@horse-marketplace/domain/schemas/accounts';
import type { Conversation, Message } from '@horse-marketplace/domain/schemas/chat';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users, type User } from '../accounts/tables';
import { personColumns, toPerson } from '../accounts/views';
import { listings } from '../listings/tables';
import { coverOf } from '../listings/views';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import type { Settings } from '../platform/settings';
import { blocks, conversations, messages, type MessageRow } from './tables';

type UserId = string | SQLWrapper;

export const isParty = (userId: UserId) => sql`${userId} in (${conversations.buyerId}, ${conversations.sellerId})`;

/** One value for a conversation's buyer, and another for its seller. */
export const byRole = <Value>(userId: UserId, asBuyer: SQLWrapper, asSeller: SQLWrapper) =>
  sql<Value>`(case when ${conversations.buyerId} = ${userId} then ${asBuyer} else ${asSeller} end)`;

const hasBlocked = (blockerId: UserId, blockedId: UserId) =>
  sql`exists (select from ${blocks} where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId})`;

/** Why `userId` may not message the row of `users` that the query has joined. Null if they may. */
export const closedReason = (userId: UserId) => sql<ClosedReason | null>`(case
  when ${users.deletionRequestedAt} is not null then 'deleted'
  when ${hasBlocked(userId, users.id)} then 'blockedByYou'
  when ${users.suspendedAt} is not null or ${hasBlocked(users.id, userId)} then 'unavailable'
end)`;

export const isOtherParty = (userId: UserId) =>
  eq(users.id, byRole(userId, conversations.sellerId, conversations.buyerId));

export const partnerColumns = { ...personColumns, deletionRequestedAt: users.deletionRequestedAt };

export const toPartner = (settings: Settings, user: Pick<User, keyof typeof partnerColumns>): Person =>
  user.deletionRequestedAt ? { id: user.id, displayName: DELETED_PERSON, avatarUrl: null } : toPerson(settings, user);

export const toMessage = (row: MessageRow): Message => ({ ...row, sentAt: row.sentAt.toISOString() });

/** The placeholder for the person who asks, in a query given to `conversationReader`. */
export const VIEWER = sql.placeholder('userId');

function selectConversations(db: Queryable, which: SQL | undefined) {
  const latest = alias(messages, 'latest');
  const readSeq = byRole<number>(VIEWER, conversations.buyerReadSeq, conversations.sellerReadSeq);
  return db
    .select({
      id: conversations.id,
      listingId: conversations.listingId,
      buyerId: conversations.buyerId,
      sellerId: conversations.sellerId,
      listing: {
        name: listings.name,
        status: listings.status,
        coverKey: listings.coverKey,
        coverThumbhash: listings.coverThumbhash,
      },
      partner: partnerColumns,
      latest,
      readSeq,
      unread: db.$count(
        messages,
        and(eq(messages.conversationId, conversations.id), gt(messages.seq, readSeq), eq(messages.senderId, users.id)),
      ),
      closed: closedReason(VIEWER),
    })
    .from(conversations)
    .innerJoin(listings, eq(listings.id, conversations.listingId))
    .innerJoin(users, isOtherParty(VIEWER))
    .leftJoin(latest, and(eq(latest.conversationId, conversations.id), eq(latest.seq, conversations.lastSeq)))
    .where(and(isParty(VIEWER), which))
    .orderBy(sql`${conversations.lastMessageAt} desc, ${conversations.id} desc`);
}

/** A reader of the conversations that match and that `userId` is a party to, as that person sees them, latest first. */
export function conversationReader(name: string, which: (db: Queryable) => SQL | undefined) {
  const readRows = prepared(name, (db) => selectConversations(db, which(db)));
  return async ({ db, settings }: Context, userId: string, values?: object): Promise<Conversation[]> =>
    (await readRows(db, { ...values, userId })).map(({ listing, partner, latest, ...facts }) => {
      const lastMessage = latest && toMessage(latest);
      return Object.assign(facts, {
        horse: { name: listing.name!, cover: coverOf(settings, listing), available: listing.status === 'active' },
        person: toPartner(settings, partner),
        lastMessage,
        lastMessageAt: lastMessage?.sentAt ?? null,
        buyerUnread: facts.buyerId === userId ? facts.unread : null,
        sellerUnread: facts.sellerId === userId ? facts.unread : null,
      });
    });
}
