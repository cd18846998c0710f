import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { conflict } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { deleteFiles, markFilesDue, storeFiles } from './dueFiles';
import { fileName, newMediaKey } from './fileNames';
import { prepareAvatar } from './photos/preparePhoto';
import type { ReceivedFile } from './receiving';

/** Gives the files that the change has made due for deletion. */
async function swapAvatar(context: Context, tx: Transaction, userId: string, avatarKey: string | null) {
  const living = and(eq(users.id, userId), isNull(users.deletionRequestedAt));
  const [user] = await tx.select({ avatarKey: users.avatarKey }).from(users).where(living).for('no key update');
  if (!user) throw conflict('account_deleted', 'This account has been deleted');
  await tx.update(users).set({ avatarKey }).where(living);
  const replaced = user.avatarKey ? [user.avatarKey] : [];
  await markFilesDue(tx, replaced, context.clock.now());
  return replaced;
}

export async function setAvatar(context: Context, userId: string, file: ReceivedFile) {
  const name = fileName(newMediaKey(), 'avatar');
  const replaced = await storeFiles(context, { [name]: await prepareAvatar(file) }, (keep) =>
    context.db.transaction(async (tx) => {
      await keep(tx);
      return swapAvatar(context, tx, userId, name);
    }),
  );
  await deleteFiles(context, replaced);
}

export async function removeAvatar(context: Context, userId: string) {
  await deleteFiles(context, await context.db.transaction((tx) => swapAvatar(context, tx, userId, null)));
}
