import type { Registration } from '@horse-marketplace/domain/schemas/accounts';
import { ApiError } from '../platform/apiError';
import type { Context } from '../platform/context';
import { hashPassword } from './passwords';
import { users, type User } from './tables';

const EMAIL_TAKEN = 'There is already an account with this email. Sign in instead';

/** Takes details that the `registration` schema has passed, so the email is in lower case. */
export async function createAccount(
  { db, clock }: Context,
  { email, password, displayName }: Registration,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const [user] = await db
    .insert(users)
    .values({ authSubject: email, passwordHash, displayName, createdAt: clock.now() })
    .onConflictDoNothing({ target: users.authSubject })
    .returning();
  if (!user) throw new ApiError(409, 'email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });
  return user;
}
