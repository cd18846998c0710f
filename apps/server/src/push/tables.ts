import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';
import { messages } from '../chat/tables';

/** The record of pushes made with no relay. It holds no text, and goes with the sign-in that it was for. */
export const pushes = pgTable(
  'pushes',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.messageId] })],
);
