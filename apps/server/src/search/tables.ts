import type { Search } from '@horse-marketplace/domain/search/query';
import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    search: jsonb().$type<Search>().notNull(),
    createdAt: moment().notNull(),
    /** Horses published after this are new. */
    openedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
