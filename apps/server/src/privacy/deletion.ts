import { DELETED_PERSON } from '@horse-marketplace/domain/chatRules';
import { eq } from 'drizzle-orm';
import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { removeListings } from '../listings/removal';
import type { Context } from '../platform/context';
import { eraseAccount } from './erasure';

/** One commit bars the account and removes its listings. Whatever fails after that, the sweeps finish. */
export async function deleteAccount(context: Context, userId: string) {
  const deleted = { deletionRequestedAt: context.clock.now(), displayName: DELETED_PERSON };
  await removeListings(context, { sellerId: userId }, (tx) =>
    tx.update(users).set(deleted).where(eq(users.id, userId)),
  );
  await endSessions(context, userId);
  await eraseAccount(context, userId).catch((err: unknown) =>
    context.log.warn({ err }, 'An account was not fully erased, and will be tried again'),
  );
}
