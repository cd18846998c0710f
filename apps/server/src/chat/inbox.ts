import type { InboxPage, inboxQuery } from '@horse-marketplace/domain/schemas/chat';
import { id } from '@horse-marketplace/domain/schemas/common';
import { and, count, desc, eq, gt, or, sql, type Column } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor } from '../platform/cursor';
import { FIRST_PLACE, olderThanPlace } from '../platform/database/newestFirst';
import { prepared } from '../platform/database/prepared';
import { conversations } from './tables';
import { conversationReader, VIEWER } from './views';

const cursorShape = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), id]);

const { buyerId, sellerId, lastMessageAt, buyerReadSeq, sellerReadSeq, buyerSentSeq, sellerSentSeq } = conversations;
const LIMIT = sql.placeholder('limit');

const readPage = conversationReader('inbox_page', (db) => {
  // Each role has an index in Inbox order, so a page reads only its own rows, however long the Inbox is.
  const pageAs = (role: Column) =>
    db
      .select({ id: conversations.id, lastMessageAt })
      .from(conversations)
      .where(and(eq(role, VIEWER), olderThanPlace(lastMessageAt, conversations.id)))
      .orderBy(desc(lastMessageAt), desc(conversations.id))
      .limit(LIMIT);
  const places = unionAll(pageAs(buyerId), pageAs(sellerId))
    .orderBy(sql`last_message_at desc, id desc`)
    .limit(LIMIT);
  return sql`${conversations.id} = any(array(select id from ${places} places))`;
});

const countUnread = prepared('inbox_unread', (db) =>
  db
    .select({ count: count() })
    .from(conversations)
    .where(
      or(
        and(eq(buyerId, VIEWER), gt(sellerSentSeq, buyerReadSeq)),
        and(eq(sellerId, VIEWER), gt(buyerSentSeq, sellerReadSeq)),
      ),
    ),
);

function placeOf(cursor: string) {
  const [time, lastId] = decodeCursor(cursorShape, cursor);
  return [new Date(time).toISOString(), lastId];
}

export async function readInbox(
  context: Context,
  userId: string,
  { cursor, limit }: z.output<typeof inboxQuery>,
): Promise<InboxPage> {
  const [moment, id] = cursor ? placeOf(cursor) : FIRST_PLACE;
  const [found, [unread]] = await Promise.all([
    readPage(context, userId, { moment, id, limit: limit + 1 }),
    countUnread(context.db, { userId }),
  ]);
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: found.slice(0, limit),
    nextCursor: last ? encodeCursor([Date.parse(last.lastMessageAt!), last.id]) : null,
    unreadConversations: unread!.count,
  };
}
