import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { moment } from '../platform/database/columns';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);
const position = () => integer().notNull().default(0);

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    buyerId: userId(),
    sellerId: userId(),
    /** Raised by each message. Its row lock makes a conversation's messages commit in order, with no gaps. */
    lastSeq: position(),
    // Each party's latest message and read position, so that "has unread" needs no look at the messages.
    buyerSentSeq: position(),
    sellerSentSeq: position(),
    buyerReadSeq: position(),
    sellerReadSeq: position(),
    /** Null until the first message, and until then the conversation is in neither Inbox. */
    lastMessageAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.listingId, table.buyerId),
    index().on(table.buyerId, table.lastMessageAt, table.id),
    index().on(table.sellerId, table.lastMessageAt, table.id),
  ],
);

export const ONCE_PER_CLIENT_ID = 'messages_once_per_client_id';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    seq: integer().notNull(),
    senderId: userId(),
    clientId: uuid().notNull(),
    body: text().notNull(),
    sentAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.conversationId, table.seq),
    unique(ONCE_PER_CLIENT_ID).on(table.senderId, table.clientId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userId(), blockedId: userId(), createdAt: moment().notNull() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);

export type MessageRow = typeof messages.$inferSelect;
