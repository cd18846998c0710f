import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { moment } from '../platform/database/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    /** Who wrote the listing or message. */
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: uuid().references(() => listings.id),
    /** No foreign key, since an open report outlives a conversation that both parties have left. */
    messageId: uuid(),
    reason: text().notNull(),
    /** The text as it was when reported, so that editing it hides nothing. Null once resolved. */
    copiedText: text(),
    createdAt: moment().notNull(),
    resolvedAt: moment(),
  },
  (table) => [unique().on(table.reporterId, table.listingId), unique().on(table.reporterId, table.messageId)],
);
