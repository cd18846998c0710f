import type { Push } from '@horse-marketplace/domain/schemas/chat';
import { and, eq, exists, lt } from 'drizzle-orm';
import { IN_THIS_PROCESS } from '../chat/events';
import { messages } from '../chat/tables';
import { DAY, fromNow } from '../platform/clock';
import type { Context } from '../platform/context';
import type { PushSender } from './pushSender';
import { pushes } from './tables';

interface PushEvent {
  userId: string;
  sessionId: string;
  messageId: string;
  [IN_THIS_PROCESS]?: Push;
}

export const localPushes = ({ bus }: Context) => bus.channel<PushEvent>('localPushes');

/** Records each push and passes it to the app, if that is running, which raises a notification of its own. */
export const recordingSender = (context: Context): PushSender => ({
  async send(userId, { sessionId }, push) {
    const { messageId } = push;
    await context.db.insert(pushes).values({ sessionId, messageId });
    await localPushes(context).publish({ userId, sessionId, messageId, [IN_THIS_PROCESS]: push });
  },
});

export function forgetOldPushes({ db, clock }: Context) {
  const old = and(eq(messages.id, pushes.messageId), lt(messages.sentAt, fromNow(clock, -DAY)));
  return db.delete(pushes).where(exists(db.select({ id: messages.id }).from(messages).where(old)));
}
