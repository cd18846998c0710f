import type { MediaKind } from '@horse-marketplace/domain/schemas/media';
import { bigint, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { listings } from '../listings/tables';
import { moment } from '../platform/database/columns';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    kind: text().$type<MediaKind>().notNull(),
    position: smallint().notNull(),
    /** The unguessable stem that the names of this item's files share. */
    key: text().notNull(),
    thumbhash: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: smallint(),
    bytes: bigint({ mode: 'number' }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.listingId, table.position)],
);
