import type { MediaKind } from '@horse-marketplace/domain/schemas/media';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { listings } from '../listings/tables';
import { moment } from '../platform/database/columns';
import type { VideoFile } from './fileNames';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    kind: text().$type<MediaKind>().notNull(),
    position: smallint().notNull(),
    /** Breaks a tie in `position`: the later upload goes after. */
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The unguessable stem that the names of this item's files share. */
    key: text().notNull(),
    thumbhash: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: smallint(),
    /** Which of a video's files is played. */
    videoFile: text().$type<VideoFile>(),
    awaitsConversion: boolean().notNull().default(false),
    bytes: bigint({ mode: 'number' }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.listingId, table.position),
    index()
      .on(table.createdAt)
      .where(sql`awaits_conversion`),
  ],
);

/** Files that no row owns, or soon will not. Each is deleted from the store once it is due. */
export const dueFiles = pgTable('due_files', {
  name: text().primaryKey(),
  dueAt: moment().notNull(),
});

export type MediaRow = typeof media.$inferSelect;
