import type { Account, Person, Seller, SellerSummary } from '@horse-marketplace/domain/schemas/accounts';
import { eq } from 'drizzle-orm';
import { notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import { fileUrl } from '../platform/files/fileUrl';
import type { Settings } from '../platform/settings';
import { sessions, users, type User } from './tables';
import type { Caller } from './tokens';

export const personColumns = { id: users.id, displayName: users.displayName, avatarKey: users.avatarKey };
export const sellerSummaryColumns = { ...personColumns, county: users.county };

export const toPerson = (settings: Settings, user: Pick<User, keyof typeof personColumns>): Person => ({
  id: user.id,
  displayName: user.displayName,
  avatarUrl: user.avatarKey && fileUrl(settings, user.avatarKey),
});

export const toSellerSummary = (
  settings: Settings,
  user: Pick<User, keyof typeof sellerSummaryColumns>,
): SellerSummary => ({ ...toPerson(settings, user), county: user.county });

export const toSeller = (settings: Settings, user: User): Seller => ({
  ...toSellerSummary(settings, user),
  about: user.about,
  youtubeUrl: user.youtubeUrl,
  createdAt: user.createdAt.toISOString(),
});

export const toAccount = (settings: Settings, user: User, pushToken: string | null): Account => ({
  ...toSeller(settings, user),
  email: user.authSubject ?? '',
  notificationsOn: user.notificationsOn,
  pushToken,
});

/** The caller's own record, with the push token of the sign-in that asks. */
export async function readAccount({ db, settings }: Context, { userId, sessionId }: Caller): Promise<Account> {
  const [found] = await db
    .select({ user: users, pushToken: sessions.pushToken })
    .from(users)
    .leftJoin(sessions, eq(sessions.id, sessionId))
    .where(eq(users.id, userId));
  if (!found) throw notFound('That account no longer exists');
  return toAccount(settings, found.user, found.pushToken);
}
