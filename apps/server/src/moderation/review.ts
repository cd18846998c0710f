import { and, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { removeListings } from '../listings/removal';
import { listings } from '../listings/tables';
import { noSuchListing, writeListings } from '../listings/writing';
import { notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import { reports } from './tables';

/** Open reports, or else resolved ones, oldest first. */
export function listReports({ db }: Context, { resolved = false } = {}) {
  const [reporter, author] = [alias(users, 'reporter'), alias(users, 'author')];
  return db
    .select({
      ...getTableColumns(reports),
      reporter: { displayName: reporter.displayName, email: reporter.authSubject },
      author: { displayName: author.displayName, email: author.authSubject },
      authorSuspended: sql<boolean>`${author.suspendedAt} is not null`,
      listingStatus: listings.status,
    })
    .from(reports)
    .innerJoin(reporter, eq(reporter.id, reports.reporterId))
    .innerJoin(author, eq(author.id, reports.authorId))
    .leftJoin(listings, eq(listings.id, reports.listingId))
    .where((resolved ? isNotNull : isNull)(reports.resolvedAt))
    .orderBy(reports.createdAt, reports.id);
}

export async function resolveReport({ db, clock }: Context, id: string) {
  const found = await db
    .update(reports)
    .set({ copiedText: null, resolvedAt: sql`coalesce(${reports.resolvedAt}, ${clock.now().toISOString()})` })
    .where(eq(reports.id, id))
    .returning({ id: reports.id });
  if (found.length === 0) throw notFound('There is no report with that id');
}

/** The same as its seller deleting it, so it cannot be undone. */
export async function takeDownListing(context: Context, id: string) {
  if ((await context.db.$count(listings, eq(listings.id, id))) === 0) throw noSuchListing();
  await removeListings(context, { id });
}

async function setSuspension(db: Queryable, userId: string, suspendedAt: Date | null) {
  const found = await db
    .update(users)
    .set({ suspendedAt })
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .returning({ id: users.id });
  if (found.length === 0) throw notFound('There is no such account');
}

/** Ends a person's sign-ins, bars new ones and pauses their active listings. Gives how many it paused. */
export async function suspendAccount(context: Context, userId: string): Promise<number> {
  const paused = await writeListings(context, async ({ tx, stamp }) => {
    await setSuspension(tx, userId, stamp.updatedAt);
    return tx
      .update(listings)
      .set({ status: 'paused', ...stamp })
      .where(and(eq(listings.sellerId, userId), eq(listings.status, 'active')))
      .returning({ id: listings.id });
  });
  await endSessions(context, userId);
  return paused.length;
}

/** Their listings stay paused until they resume them, since a horse may have been sold meanwhile. */
export const unsuspendAccount = ({ db }: Context, userId: string) => setSuspension(db, userId, null);
