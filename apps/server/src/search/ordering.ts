import { SORTS, type Search, type Sort } from '@horse-marketplace/domain/search/query';
import * as z from 'zod';
import type { CardRow } from '../listings/views';
import { invalid } from '../platform/apiError';
import { decodeCursor, encodeCursor } from '../platform/cursor';

/** Listings with no price come last, and ties go to the higher id. */
export const ORDERS = {
  newest: { field: 'publishedAt', descending: true },
  priceAsc: { field: 'pricePence', descending: false },
  priceDesc: { field: 'pricePence', descending: true },
} as const satisfies Record<Sort, object>;

export interface PageRequest {
  order: Sort;
  /** The last listing of the page before. It need not still be listed. */
  after?: { value: number | null; id: string };
  limit: number;
}

export const sortOf = (search: Search): Sort => (search.type === 'loan' ? 'newest' : (search.sort ?? 'newest'));

const LATEST_INSTANT = Date.UTC(9999, 0);
const cursorValues = z
  .tuple([z.enum(SORTS), z.int().min(0).max(LATEST_INSTANT).nullable(), z.uuid().toLowerCase()])
  .refine(([order, value]) => (order === 'newest' ? value !== null : (value ?? 0) < 2 ** 31));

/**
 * A cursor carries its order, so a list that the fallback began newest first stays in that order when the index
 * comes back, and one that the index began by price stays by price when it fails. Neither repeats or skips a horse.
 */
export function readPageRequest(sort: Sort, cursor: string | undefined, limit: number): PageRequest {
  if (!cursor) return { order: sort, limit };
  const [order, value, id] = decodeCursor(cursorValues, cursor);
  if (order !== sort && order !== 'newest') throw invalid({ cursor: 'That cursor belongs to a different sort' });
  return { order, after: { value, id }, limit };
}

export function cursorAfter(row: CardRow, order: Sort): string {
  const value = row[ORDERS[order].field];
  return encodeCursor([order, value === null ? null : Number(value), row.id]);
}
