import type { Page } from '@horse-marketplace/domain/schemas/common';
import type { OwnListing } from '@horse-marketplace/domain/schemas/listings';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../platform/context';
import { decodeCursor, encodeCursor } from '../platform/cursor';
import { listings } from './tables';
import { readOwnListings } from './views';

const place = z.tuple([z.iso.datetime({ precision: 3 }).refine((moment) => moment >= '1970'), z.uuid()]);

/** Newest first, by when each was created, so that editing a listing does not move it between pages. */
export async function readSellerList(
  context: Context,
  sellerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<OwnListing>> {
  const after = cursor ? decodeCursor(place, cursor) : undefined;
  const rows = await context.db
    .select({ id: listings.id, createdAt: listings.createdAt })
    .from(listings)
    .where(
      and(
        eq(listings.sellerId, sellerId),
        ne(listings.status, 'removed'),
        after && sql`(${listings.createdAt}, ${listings.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(desc(listings.createdAt), desc(listings.id))
    .limit(limit + 1);

  const ids = rows.slice(0, limit).map(({ id }) => id);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await readOwnListings(context, context.db, ids),
    nextCursor: last ? encodeCursor([last.createdAt.toISOString(), last.id]) : null,
  };
}
