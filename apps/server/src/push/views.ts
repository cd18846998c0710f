import { MAX_PAGE_SIZE } from '@horse-marketplace/domain/limits';
import type { Message, Push } from '@horse-marketplace/domain/schemas/chat';
import { and, desc, eq } from 'drizzle-orm';
import { conversations, messages } from '../chat/tables';
import { listings } from '../listings/tables';
import type { Context } from '../platform/context';
import { pushes } from './tables';

const PREVIEW_CHARACTERS = 80;
const graphemes = new Intl.Segmenter();

/** The first 80 code points, less any part of a letter or emoji that the cut would leave. */
export function previewOf(body: string): string {
  const opening = Array.from(body).slice(0, PREVIEW_CHARACTERS).join('');
  const straddling = graphemes.segment(body).containing(opening.length);
  return opening.slice(0, straddling?.index || undefined);
}

export const toPush = (horseName: string, message: Pick<Message, 'id' | 'conversationId' | 'body'>): Push => ({
  title: horseName,
  body: previewOf(message.body),
  conversationId: message.conversationId,
  messageId: message.id,
});

/** The latest pushes recorded for a sign-in, or one of them. */
export async function readPushes({ db }: Context, sessionId: string, onlyMessageId?: string): Promise<Push[]> {
  const rows = await db
    .select({ horseName: listings.name, message: messages })
    .from(pushes)
    .innerJoin(messages, eq(messages.id, pushes.messageId))
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .innerJoin(listings, eq(listings.id, conversations.listingId))
    .where(and(eq(pushes.sessionId, sessionId), onlyMessageId ? eq(pushes.messageId, onlyMessageId) : undefined))
    .orderBy(desc(messages.sentAt), desc(messages.seq))
    .limit(MAX_PAGE_SIZE);
  return rows.map(({ horseName, message }) => toPush(horseName!, message));
}
