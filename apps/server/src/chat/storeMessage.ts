import type { Message } from '@horse-marketplace/domain/schemas/chat';
import { and, eq, exists, gt, isNotNull, isNull, notExists, sql } from 'drizzle-orm';
import pg from 'pg';
import { inGoodStanding } from '../accounts/standing';
import { sessions, users } from '../accounts/tables';
import { listings } from '../listings/tables';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database/database';
import type { PushTarget } from '../push/pushSender';
import { conversations, messages, ONCE_PER_CLIENT_ID } from './tables';
import { byRole, closedReason, isOtherParty, isParty } from './views';

export type NewMessage = Pick<Message, 'conversationId' | 'senderId' | 'clientId' | 'body'>;

/** One statement checks, numbers and stores a message, and finds whom to tell: one round trip and one commit. */
function prepareStatement(db: Database) {
  const given = (name: keyof NewMessage | 'id' | 'now', type: string) =>
    sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  const [senderId, clientId, now] = [given('senderId', 'uuid'), given('clientId', 'uuid'), given('now', 'timestamptz')];
  const nextSeq = sql`${conversations.lastSeq} + 1`;
  const userWhere = (...conditions: Parameters<typeof and>) =>
    exists(
      db
        .select({ id: users.id })
        .from(users)
        .where(and(...conditions)),
    );
  const sentBefore = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));

  const numbered = db.$with('numbered').as(
    db
      .update(conversations)
      .set({
        lastSeq: nextSeq,
        buyerSentSeq: byRole(senderId, nextSeq, conversations.buyerSentSeq),
        sellerSentSeq: byRole(senderId, conversations.sellerSentSeq, nextSeq),
        lastMessageAt: now,
      })
      .where(
        and(
          eq(conversations.id, given('conversationId', 'uuid')),
          isParty(senderId),
          userWhere(eq(users.id, senderId), inGoodStanding),
          userWhere(isOtherParty(senderId), isNull(closedReason(senderId))),
          notExists(sentBefore),
        ),
      )
      .returning({
        conversationId: conversations.id,
        listingId: conversations.listingId,
        seq: conversations.lastSeq,
        recipientId: byRole<string>(senderId, conversations.sellerId, conversations.buyerId).as('recipient_id'),
      }),
  );
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, conversation_id, seq, sender_id, client_id, body, sent_at)
    select ${given('id', 'uuid')}, id, last_seq, ${senderId}, ${clientId}, ${given('body', 'text')}, ${now} from numbered
  `);
  const takesPushes = and(
    eq(sessions.userId, users.id),
    users.notificationsOn,
    isNotNull(sessions.pushToken),
    gt(sessions.expiresAt, now),
  );

  return db
    .with(numbered, stored)
    .select({
      seq: numbered.seq,
      recipientId: users.id,
      horseName: listings.name,
      target: { sessionId: sessions.id, token: sessions.pushToken },
    })
    .from(numbered)
    .innerJoin(listings, eq(listings.id, numbered.listingId))
    .innerJoin(users, eq(users.id, numbered.recipientId))
    .leftJoin(sessions, takesPushes)
    .prepare('store_message');
}

const statements = new WeakMap<Database, ReturnType<typeof prepareStatement>>();

/** Two copies that arrive together both pass the check for a repeat, and the index then undoes the later one. */
function noRowsIfRepeated(error: Error): [] {
  if (error.cause instanceof pg.DatabaseError && error.cause.constraint === ONCE_PER_CLIENT_ID) return [];
  throw error;
}

/** Null if nothing was stored: the message is a repeat, or the sender may not write there. */
export async function storeMessage({ db, clock }: Context, draft: NewMessage) {
  if (!statements.has(db)) statements.set(db, prepareStatement(db));
  const [id, sentAt] = [crypto.randomUUID(), clock.now().toISOString()];
  const rows = await statements
    .get(db)!
    .execute({ ...draft, id, now: sentAt })
    .catch(noRowsIfRepeated);
  const [first] = rows;
  if (!first) return null;
  const message: Message = { id, ...draft, seq: first.seq, sentAt };
  const targets = rows.flatMap(({ target }) => target ?? []) as PushTarget[];
  return { message, recipientId: first.recipientId, horseName: first.horseName!, targets };
}
