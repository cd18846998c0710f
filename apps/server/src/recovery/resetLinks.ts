import { RESET_LINK_MINUTES } from '@horse-marketplace/domain/schemas/recovery';
import { and, eq, lte } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { inGoodStanding } from '../accounts/standing';
import { users } from '../accounts/tables';
import { hashToken } from '../accounts/tokens';
import { fromNow, MINUTE } from '../platform/clock';
import type { Context } from '../platform/context';
import { resetLinks } from './tables';

/** Takes an email in lower case. Null unless it is that of an account in good standing. */
export async function issueResetLink({ db, clock, settings }: Context, email: string): Promise<string | null> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.authSubject, email), inGoodStanding));
  if (!user) return null;

  // Hex, since mail apps leave a closing hyphen or underscore out of a link.
  const token = randomBytes(24).toString('hex');
  const expiresAt = fromNow(clock, RESET_LINK_MINUTES * MINUTE);
  await db.insert(resetLinks).values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return `${settings.publicUrl}/reset-password?token=${token}`;
}

export const forgetExpiredLinks = ({ db, clock }: Context) =>
  db.delete(resetLinks).where(lte(resetLinks.expiresAt, clock.now()));
