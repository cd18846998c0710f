import type { Page } from '@horse-marketplace/domain/schemas/common';
import type { OwnListing } from '@horse-marketplace/domain/schemas/listings';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor } from '../platform/cursor';
import { FIRST_PLACE, olderThanPlace } from '../platform/database/newestFirst';
import { prepared } from '../platform/database/prepared';
import { listings } from './tables';
import { selectWholeListings, toOwnListing } from './views';

const place = z.tuple([z.iso.datetime({ precision: 3 }).refine((moment) => moment >= '1970'), z.uuid()]);

const pageOfListings = prepared('seller_list', (db) =>
  selectWholeListings(db)
    .where(
      and(
        eq(listings.sellerId, sql.placeholder('sellerId')),
        ne(listings.status, 'removed'),
        olderThanPlace(listings.createdAt, listings.id),
      ),
    )
    .orderBy(desc(listings.createdAt), desc(listings.id))
    .limit(sql.placeholder('limit')),
);

/** Newest first, by when each was created, so that editing a listing does not move it between pages. */
export async function readSellerList(
  context: Context,
  sellerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<OwnListing>> {
  const [moment, id] = cursor ? decodeCursor(place, cursor) : FIRST_PLACE;
  const rows = await pageOfListings(context.db, { sellerId, moment, id, limit: limit + 1 });
  const items = rows.slice(0, limit).map((row) => toOwnListing(context, row));
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? encodeCursor([last.createdAt, last.id]) : null };
}
