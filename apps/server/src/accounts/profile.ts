import type { accountChanges } from '@horse-marketplace/domain/schemas/accounts';
import { and, eq, exists, isNotNull, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { listings } from '../listings/tables';
import { notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { inGoodStanding } from './standing';
import { sessions, users } from './tables';
import type { Caller } from './tokens';
import { toSeller } from './views';

/** A token names a phone, so whichever sign-in held it before must stop getting its pushes. */
async function movePushToken(tx: Transaction, sessionId: string, pushToken: string | null) {
  if (pushToken !== null) {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${pushToken}))`);
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
  }
  await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}

export const changeAccount = (
  { db }: Context,
  caller: Caller,
  { pushToken, ...profile }: z.output<typeof accountChanges>,
) =>
  db.transaction(async (tx) => {
    if (Object.keys(profile).length > 0) {
      // An edit that races a deletion must not write the name back.
      await tx
        .update(users)
        .set(profile)
        .where(and(eq(users.id, caller.userId), inGoodStanding));
    }
    if (pushToken !== undefined) await movePushToken(tx, caller.sessionId, pushToken);
  });

/** Someone who has never published has no page for others, though they may preview their own. */
export async function readSeller({ db, settings }: Context, id: string, viewerId: string | undefined) {
  const published = db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.sellerId, id), isNotNull(listings.publishedAt)));
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, id), inGoodStanding, viewerId === id ? undefined : exists(published)));
  if (!user) throw notFound('This seller has no page');
  return toSeller(settings, user);
}
