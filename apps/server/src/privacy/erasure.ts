import { and, eq, exists, gt, inArray, isNotNull, lte, or } from 'drizzle-orm';
import { sessions, users } from '../accounts/tables';
import { blocks, conversations, messages } from '../chat/tables';
import { isOtherParty, isParty } from '../chat/views';
import { listings } from '../listings/tables';
import { deleteFiles, markFilesDue } from '../media/dueFiles';
import { reports } from '../moderation/tables';
import { DAY, fromNow, HOUR } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { resetLinks } from '../recovery/tables';
import { savedSearches } from '../search/tables';
import { favourites } from '../stable/tables';

/** A request admitted just before a deletion may write after it, so an account is swept until none can be left. */
const SWEPT_FOR_MS = 2 * HOUR;
/** A day short of the 30 that are promised, so that a sweep that runs late still keeps the promise. */
const OPEN_REPORTS_KEPT_MS = 29 * DAY;

const NO_PROFILE = {
  authSubject: null,
  passwordHash: null,
  about: '',
  county: null,
  youtubeUrl: null,
  avatarKey: null,
};

/** Others' Stables and conversations still point at the row. Even the horse's name could identify its owner. */
const NO_HORSE = {
  name: 'Deleted listing',
  publicSlug: null,
  type: null,
  breed: null,
  disciplines: [],
  traits: [],
  birthYear: null,
  heightInches: null,
  sex: null,
  pricePence: null,
  reducedByPence: null,
  reducedAt: null,
};

/** A message is kept only for its recipient, so a conversation goes if it is empty or both parties have left. */
async function eraseUnheldConversations(tx: Transaction, userId: string) {
  const otherHasLeft = exists(
    tx
      .select({ id: users.id })
      .from(users)
      .where(and(isOtherParty(userId), isNotNull(users.deletionRequestedAt))),
  );
  const unheld = and(isParty(userId), or(eq(conversations.lastSeq, 0), otherHasLeft));
  const ids = tx.select({ id: conversations.id }).from(conversations).where(unheld);
  await tx.delete(messages).where(inArray(messages.conversationId, ids));
  await tx.delete(conversations).where(unheld);
}

export async function eraseAccount(context: Context, userId: string) {
  const avatars = await context.db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    await tx.update(users).set(NO_PROFILE).where(eq(users.id, userId));
    await tx.update(listings).set(NO_HORSE).where(eq(listings.sellerId, userId));
    for (const table of [sessions, resetLinks, favourites, savedSearches]) {
      await tx.delete(table).where(eq(table.userId, userId));
    }
    await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
    await eraseUnheldConversations(tx, userId);

    const avatars = user?.avatarKey ? [user.avatarKey] : [];
    await markFilesDue(tx, avatars, context.clock.now());
    return avatars;
  });
  await deleteFiles(context, avatars);
}

/** Leaving does not wipe a report before the operator has had time to read it, whether it is by or about the person. */
function eraseReports({ db, clock }: Context) {
  const due = and(
    or(eq(users.id, reports.reporterId), eq(users.id, reports.authorId)),
    isNotNull(users.deletionRequestedAt),
    or(isNotNull(reports.resolvedAt), lte(users.deletionRequestedAt, fromNow(clock, -OPEN_REPORTS_KEPT_MS))),
  );
  return db.delete(reports).where(exists(db.select({ id: users.id }).from(users).where(due)));
}

/** Erases what is left of each deleted account. It is safe to repeat or interrupt. */
export async function eraseDeletedAccounts(context: Context) {
  const { db, clock } = context;
  const { id, authSubject, deletionRequestedAt } = users;
  const unfinished = or(isNotNull(authSubject), gt(deletionRequestedAt, fromNow(clock, -SWEPT_FOR_MS)));
  const due = await db
    .select({ id })
    .from(users)
    .where(and(isNotNull(deletionRequestedAt), unfinished));
  for (const user of due) await eraseAccount(context, user.id);
  await eraseReports(context);
}
