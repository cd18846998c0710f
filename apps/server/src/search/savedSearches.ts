import { MAX_SAVED_SEARCHES } from '@horse-marketplace/domain/limits';
import type { SavedSearch } from '@horse-marketplace/domain/schemas/savedSearches';
import { searchFromParams, searchToQuery } from '@horse-marketplace/domain/search/params';
import type { Search } from '@horse-marketplace/domain/search/query';
import { and, desc, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { conflict, notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { countMatches } from './browse';
import type { IndexKeeper } from './index/keeper';
import { savedSearches } from './tables';

type SavedRow = typeof savedSearches.$inferSelect;

const savedRows = prepared('saved_searches', (db) =>
  db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.userId, sql.placeholder('userId')))
    .orderBy(desc(savedSearches.createdAt), savedSearches.id),
);

export const readSavedSearches = (db: Queryable, userId: string): Promise<SavedRow[]> => savedRows(db, { userId });

export async function withCounts(context: Context, keeper: IndexKeeper, rows: SavedRow[]): Promise<SavedSearch[]> {
  // Read again, in case a breed or county has since left the lists.
  const asked = rows.map((row) => ({ search: searchFromParams(row.search), since: row.openedAt }));
  const counts = await countMatches(context, keeper, asked);
  return rows.map(({ id, createdAt }, at) => ({
    id,
    search: asked[at]!.search,
    ...counts[at]!,
    createdAt: createdAt.toISOString(),
  }));
}

const identityOf = (search: Search) => searchToQuery({ ...search, q: search.q?.toLowerCase().replace(/\s+/g, ' ') });

/** Saves a search, or gives back the same one if it is already saved. */
export const saveSearch = ({ db, clock }: Context, userId: string, search: Search): Promise<SavedRow> =>
  db.transaction(async (tx) => {
    // One account's saves take turns, so that two at once cannot both find room.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const saved = await readSavedSearches(tx, userId);
    const same = saved.find((row) => identityOf(row.search) === identityOf(search));
    if (same) return same;
    if (saved.length >= MAX_SAVED_SEARCHES) {
      throw conflict('saved_searches_full', `You can keep ${MAX_SAVED_SEARCHES} searches – remove one first`);
    }

    const now = clock.now();
    const [row] = await tx
      .insert(savedSearches)
      .values({ userId, search: searchFromParams(search), createdAt: now, openedAt: now })
      .returning();
    return row!;
  });

const owned = (userId: string, id: string) => and(eq(savedSearches.id, id), eq(savedSearches.userId, userId));

export async function markSearchOpened({ db, clock }: Context, userId: string, id: string) {
  const changed = await db
    .update(savedSearches)
    .set({ openedAt: clock.now() })
    .where(owned(userId, id))
    .returning({ id: savedSearches.id });
  if (changed.length === 0) throw notFound('This saved search could not be found');
}

export async function deleteSavedSearch({ db }: Context, userId: string, id: string) {
  await db.delete(savedSearches).where(owned(userId, id));
}
