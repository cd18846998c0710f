import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { moment } from '../platform/database/columns';

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    note: text().notNull().default(''),
    savedPricePence: integer(),
    createdAt: moment().notNull(),
    /** A removed row is kept for a while, so that Undo restores our own record and takes no client's word for it. */
    removedAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index()
      .on(table.removedAt)
      .where(sql`removed_at is not null`),
  ],
);
