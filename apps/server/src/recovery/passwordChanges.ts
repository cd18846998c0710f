import type { PasswordChange, PasswordReset } from '@horse-marketplace/domain/schemas/recovery';
import { and, eq, gt, ne } from 'drizzle-orm';
import { checkPassword, hashPassword } from '../accounts/passwords';
import { endedSessions } from '../accounts/sessions';
import { inGoodStanding } from '../accounts/standing';
import { sessions, users, type User } from '../accounts/tables';
import { hashToken, type Caller } from '../accounts/tokens';
import { ApiError, invalid } from '../platform/apiError';
import type { Context } from '../platform/context';
import { resetLinks } from './tables';

/**
 * Sets the password, cancels reset links and ends sign-ins in one commit. It does nothing, and gives false, if the
 * password has changed since `user` was read, which is what holds a link to one use when two requests race.
 */
async function replacePassword(context: Context, user: User, password: string, keptSessionId?: string) {
  const passwordHash = await hashPassword(password);
  const ended = await context.db.transaction(async (tx) => {
    const changed = await tx
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash!), inGoodStanding))
      .returning({ id: users.id });
    if (changed.length === 0) return null;
    await tx.delete(resetLinks).where(eq(resetLinks.userId, user.id));
    return tx
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), keptSessionId ? ne(sessions.id, keptSessionId) : undefined))
      .returning({ sessionId: sessions.id });
  });
  for (const session of ended ?? []) await endedSessions(context).publish(session);
  return ended !== null;
}

/** A wrong password is a 400, since a 401 would tell the app that its sign-in had ended. */
export async function changePassword(context: Context, { userId, sessionId }: Caller, change: PasswordChange) {
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  const known = await checkPassword(user?.passwordHash, change.currentPassword);
  if (!user || !known || !(await replacePassword(context, user, change.newPassword, sessionId))) {
    throw invalid({ currentPassword: 'That is not your current password' });
  }
}

export async function resetPassword(context: Context, { token, newPassword }: PasswordReset) {
  const { db, clock } = context;
  const [found] = await db
    .select({ user: users })
    .from(resetLinks)
    .innerJoin(users, eq(users.id, resetLinks.userId))
    .where(and(eq(resetLinks.tokenHash, hashToken(token)), gt(resetLinks.expiresAt, clock.now())));
  if (!found || !(await replacePassword(context, found.user, newPassword))) {
    const message = 'This link has expired or has already been used';
    throw new ApiError(400, 'link_spent', message, { token: message });
  }
}
