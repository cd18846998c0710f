import type { CountyName } from '@horse-marketplace/domain/counties';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';

/** A deleted account keeps its row, emptied, so that the messages it sent still have a sender. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The email address, in lower case. */
  authSubject: text().unique(),
  passwordHash: text(),
  displayName: text().notNull(),
  about: text().notNull().default(''),
  county: text().$type<CountyName>(),
  youtubeUrl: text(),
  avatarKey: text(),
  notificationsOn: boolean().notNull().default(true),
  createdAt: moment().notNull(),
  suspendedAt: moment(),
  deletionRequestedAt: moment(),
});

/** One row for each sign-in. The push token lives here, since it belongs to one phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshHash: text().notNull(),
    previousRefreshHash: text(),
    rotatedAt: moment().notNull(),
    expiresAt: moment().notNull(),
    pushToken: text(),
  },
  (table) => [index().on(table.userId), index().using('hash', table.pushToken)],
);

export type User = typeof users.$inferSelect;
