import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { invalid, notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import { blocks } from './tables';
import { partnerColumns, toPartner } from './views';

export async function block({ db, clock }: Context, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw invalid({ userId: 'You cannot block yourself' });
  if ((await db.$count(users, eq(users.id, blockedId))) === 0) throw notFound('That person was not found');
  await db.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing();
}

export async function unblock({ db }: Context, blockerId: string, blockedId: string) {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function readBlocked({ db, settings }: Context, blockerId: string) {
  const rows = await db
    .select(partnerColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt), users.id);
  return rows.map((row) => toPartner(settings, row));
}
