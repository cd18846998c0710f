import { LOCAL_TOKEN_PREFIX } from '@horse-marketplace/domain/chatRules';
import type { Message } from '@horse-marketplace/domain/schemas/chat';
import type { Context } from '../platform/context';
import type { PushSender, PushTarget } from './pushSender';
import { recordingSender } from './recordingSender';
import { relaySender } from './relaySender';
import { toPush } from './views';

interface Occasion {
  message: Message;
  horseName: string;
  recipientId: string;
  targets: PushTarget[];
}

function senderFor(context: Context, { token }: PushTarget): PushSender {
  const url = context.settings.pushRelayUrl;
  return url && !token.startsWith(LOCAL_TOKEN_PREFIX) ? relaySender(context, url) : recordingSender(context);
}

/** Never rejects, since the message is already stored. */
export async function pushMessage(context: Context, { message, horseName, recipientId, targets }: Occasion) {
  for (const target of targets) {
    await senderFor(context, target)
      .send(recipientId, target, toPush(horseName, message))
      .catch((err: unknown) => context.log.warn({ err }, 'A push was not sent'));
  }
}
