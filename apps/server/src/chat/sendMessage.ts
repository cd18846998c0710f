import type { Message } from '@horse-marketplace/domain/schemas/chat';
import { and, eq } from 'drizzle-orm';
import { conflict } from '../platform/apiError';
import type { Context } from '../platform/context';
import { pushMessage } from '../push/pushMessage';
import { conversationClosed, readConversation } from './conversations';
import { IN_THIS_PROCESS, newMessages } from './events';
import { storeMessage, type NewMessage } from './storeMessage';
import { messages } from './tables';
import { toMessage } from './views';

/** A repeat is answered as it was the first time, even if the conversation has closed since. */
async function repeatOrRefuse(context: Context, { conversationId, senderId, clientId }: NewMessage) {
  const [earlier] = await context.db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
  if (earlier?.conversationId === conversationId) return toMessage(earlier);

  const { closed } = await readConversation(context, senderId, conversationId);
  if (earlier) throw conflict('client_id_used', 'That clientId belongs to a message in another conversation');
  throw conversationClosed(closed ?? 'unavailable');
}

/** Stores a validated message once, then tells both parties' sockets, all but `origin`, and pushes it. */
export async function sendMessage(context: Context, draft: NewMessage, origin?: object): Promise<Message> {
  await context.limits.consume('messages', draft.senderId);
  const stored = await storeMessage(context, draft);
  if (!stored) return repeatOrRefuse(context, draft);

  const { message, recipientId } = stored;
  const event = { messageId: message.id, senderId: message.senderId, recipientId };
  await newMessages(context).publish({ ...event, [IN_THIS_PROCESS]: { message, origin } });
  await pushMessage(context, stored);
  return message;
}
