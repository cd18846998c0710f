import type { BreedId } from '@horse-marketplace/domain/breeds';
import type { Discipline, ListingType, Sex, Trait } from '@horse-marketplace/domain/choices';
import type { CountyName } from '@horse-marketplace/domain/counties';
import type { ListingStatus } from '@horse-marketplace/domain/listingRules';
import { bigint, boolean, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { ShownMedia } from '../media/shownMedia';
import { moment } from '../platform/database/columns';

/** A removed listing keeps its row, so that search indexes, Stables and conversations learn of its removal. */
export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    sellerId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<ListingStatus>().notNull().default('draft'),
    type: text().$type<ListingType>(),
    name: text(),
    breed: text().$type<BreedId>(),
    disciplines: text().array().$type<Discipline[]>().notNull().default([]),
    traits: text().array().$type<Trait[]>().notNull().default([]),
    birthYear: smallint(),
    heightInches: smallint(),
    sex: text().$type<Sex>(),
    colour: text(),
    pricePence: integer(),
    loanTerms: text(),
    county: text().$type<CountyName>(),
    description: text().notNull().default(''),
    publicSlug: text().unique(),
    reducedByPence: integer(),
    reducedAt: moment(),
    // Copied from the listing's media on each change to it, so that neither cards nor a Stable need a join.
    coverKey: text(),
    coverThumbhash: text(),
    photoCount: smallint().notNull().default(0),
    videoCount: smallint().notNull().default(0),
    /** In order, with spaces between: a full Stable's 2,000 are read far faster so than as arrays. */
    photoKeys: text().notNull().default(''),
    videos: jsonb().$type<ShownMedia[]>().notNull().default([]),
    /** The value of `listingCounter` at the last write. */
    version: bigint({ mode: 'number' }).notNull(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
    publishedAt: moment(),
  },
  (table) => [index().on(table.sellerId, table.createdAt, table.id), index().on(table.version)],
);

/**
 * One row, raised by every listing write. Its row lock makes versions commit in order, which a
 * sequence would not, so a search index that holds version N has missed nothing below N.
 */
export const listingCounter = pgTable('listing_counter', {
  only: boolean().primaryKey().default(true),
  version: bigint({ mode: 'number' }).notNull(),
});

/** The prices that a published listing had before its present one, from which "Reduced" is measured. */
export const pastPrices = pgTable(
  'past_prices',
  {
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    pricePence: integer().notNull(),
    endedAt: moment().notNull(),
  },
  (table) => [index().on(table.listingId)],
);

export type ListingRow = typeof listings.$inferSelect;
