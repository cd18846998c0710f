import type { InboxPage, inboxQuery } from '@horse-marketplace/domain/schemas/chat';
import { id } from '@horse-marketplace/domain/schemas/common';
import { and, desc, eq, gt, inArray, isNotNull, or, sql, type Column } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor } from '../platform/cursor';
import { conversations } from './tables';
import { readConversations } from './views';

const cursorShape = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), id]);

function pastCursor(cursor: string) {
  const [time, lastId] = decodeCursor(cursorShape, cursor);
  return sql`(${conversations.lastMessageAt}, ${conversations.id}) < (${new Date(time).toISOString()}, ${lastId})`;
}

export async function readInbox(
  context: Context,
  userId: string,
  { cursor, limit }: z.output<typeof inboxQuery>,
): Promise<InboxPage> {
  const { db } = context;
  const { buyerId, sellerId, lastMessageAt, buyerReadSeq, sellerReadSeq, buyerSentSeq, sellerSentSeq } = conversations;

  // Each role has an index in Inbox order, so a page reads only its own rows, however long the Inbox is.
  const pageAs = (role: Column) =>
    db
      .select({ id: conversations.id, lastMessageAt })
      .from(conversations)
      .where(and(eq(role, userId), cursor ? pastCursor(cursor) : isNotNull(lastMessageAt)))
      .orderBy(desc(lastMessageAt), desc(conversations.id))
      .limit(limit + 1);
  const unread = or(
    and(eq(buyerId, userId), gt(sellerSentSeq, buyerReadSeq)),
    and(eq(sellerId, userId), gt(buyerSentSeq, sellerReadSeq)),
  );

  const [places, unreadConversations] = await Promise.all([
    unionAll(pageAs(buyerId), pageAs(sellerId))
      .orderBy(sql`last_message_at desc, id desc`)
      .limit(limit + 1),
    db.$count(conversations, unread),
  ]);
  const ids = places.slice(0, limit).map((place) => place.id);
  const last = places.length > limit ? places[limit - 1] : undefined;
  return {
    items: await readConversations(context, userId, inArray(conversations.id, ids)),
    nextCursor: last ? encodeCursor([last.lastMessageAt!.getTime(), last.id]) : null,
    unreadConversations,
  };
}
