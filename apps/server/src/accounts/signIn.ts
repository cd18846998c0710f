import type { Credentials } from '@horse-marketplace/domain/schemas/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../platform/apiError';
import type { Context } from '../platform/context';
import { checkPassword } from './passwords';
import { startSession } from './sessions';
import { users } from './tables';

export async function signIn(context: Context, { email, password }: Credentials) {
  await context.limits.consume('signInToAccount', email);
  const [user] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.authSubject, email), isNull(users.deletionRequestedAt)));
  const matches = await checkPassword(user?.passwordHash, password);
  if (!user || !matches) throw new ApiError(401, 'wrong_credentials', 'That email or password is not right');
  if (user.suspendedAt) {
    const { contactEmail } = context.settings;
    const recourse = contactEmail ? `. To ask why, write to ${contactEmail}` : '';
    throw new ApiError(403, 'suspended', `This account has been suspended${recourse}`);
  }
  return startSession(context, user);
}
