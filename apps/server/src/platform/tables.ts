import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './database/columns';

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const rateCounts = pgTable('rate_counts', {
  /** A keyed hash of the limit's name and of whom it counts, so that no address or email is kept. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});
