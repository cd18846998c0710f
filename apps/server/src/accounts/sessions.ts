import { and, eq, gt, lte, ne, or, type Placeholder, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../platform/apiError';
import { DAY, fromNow, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import { inGoodStanding } from './standing';
import { sessions, users, type User } from './tables';
import { firstRefreshToken, hashToken, nextRefreshToken, sessionIdOf, signAccessToken } from './tokens';
import { toAccount } from './views';

const REFRESH_LIFE_MS = 60 * DAY;
/** How long a replaced refresh token still works, for a client that never got the reply. */
const REFRESH_GRACE_MS = 5 * MINUTE;

type Session = typeof sessions.$inferSelect;

export const signInEnded = () => new ApiError(401, 'signed_out', 'Your sign-in has ended. Sign in again');

export const endedSessions = ({ bus }: Context) => bus.channel<{ sessionId: string }>('endedSessions');

/** For a query that joins `sessions` to `users`. */
export const isLive = (sessionId: string | Placeholder, now: Date | Placeholder) =>
  and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now), inGoodStanding);

const signedIn = async (context: Context, user: User, session: Session, refreshToken: string) => ({
  accessToken: await signAccessToken(context, { userId: user.id, sessionId: session.id }),
  refreshToken,
  user: toAccount(context.settings, user, session.pushToken),
});

const lifeFromNow = ({ clock }: Context) => ({ rotatedAt: clock.now(), expiresAt: fromNow(clock, REFRESH_LIFE_MS) });

/** `user` is the row whose password was checked, so a password changed since then starts nothing. */
export async function startSession(context: Context, user: User) {
  const id = randomUUID();
  const refreshToken = firstRefreshToken(id);
  const [session] = await context.db.transaction(async (tx) => {
    const [current] = await tx
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), inGoodStanding))
      .for('share');
    if (!current || current.passwordHash !== user.passwordHash) throw signInEnded();
    return tx
      .insert(sessions)
      .values({ id, userId: user.id, refreshHash: hashToken(refreshToken), ...lifeFromNow(context) })
      .returning();
  });
  return signedIn(context, user, session!, refreshToken);
}

export async function renewSession(context: Context, refreshToken: string) {
  const { db, clock } = context;
  const id = sessionIdOf(refreshToken);
  if (!id) throw signInEnded();
  const next = nextRefreshToken(context, refreshToken);
  const [givenHash, nextHash] = [hashToken(refreshToken), hashToken(next)];

  await db
    .update(sessions)
    .set({ refreshHash: nextHash, previousRefreshHash: givenHash, ...lifeFromNow(context) })
    .where(and(eq(sessions.id, id), eq(sessions.refreshHash, givenHash), gt(sessions.expiresAt, clock.now())));

  // This finds the rotation just made, or the same one made a moment ago.
  const justRotated = and(
    eq(sessions.refreshHash, nextHash),
    gt(sessions.rotatedAt, fromNow(clock, -REFRESH_GRACE_MS)),
  );
  const [found] = await db
    .select()
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isLive(id, clock.now()), justRotated));
  if (found) return signedIn(context, found.users, found.sessions, next);

  // A replaced token that comes back late may have been copied, and either holder may be the thief.
  await endSessionOf(context, refreshToken);
  throw signInEnded();
}

async function endWhere(context: Context, condition: SQL | undefined) {
  const ended = await context.db.delete(sessions).where(condition).returning({ sessionId: sessions.id });
  for (const session of ended) await endedSessions(context).publish(session);
}

export async function endSessionOf(context: Context, refreshToken: string) {
  const id = sessionIdOf(refreshToken);
  if (!id) return;
  const hash = hashToken(refreshToken);
  const holdsToken = or(eq(sessions.refreshHash, hash), eq(sessions.previousRefreshHash, hash));
  await endWhere(context, and(eq(sessions.id, id), holdsToken));
}

/** Ends a person's sign-ins at once, sockets included, in every process. Call it outside a transaction. */
export const endSessions = (context: Context, userId: string, exceptSessionId?: string) =>
  endWhere(context, and(eq(sessions.userId, userId), exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined));

export const endExpiredSessions = (context: Context) => endWhere(context, lte(sessions.expiresAt, context.clock.now()));
