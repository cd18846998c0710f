import type { Push } from '@horse-marketplace/domain/schemas/chat';
import { eq } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import type { Context } from '../platform/context';
import type { PushSender } from './pushSender';

const TIMEOUT_MS = 10_000;
/** The relay's answer when Apple or Google no longer knows a token. */
const GONE = 410;

/** Posts each push, once, to a gateway that the operator runs. */
export function relaySender({ db, log }: Context, url: string): PushSender {
  async function post(token: string, { title, body, ...data }: Push) {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token, title, body, data }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (reply.status === GONE) await db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
    else if (!reply.ok) log.warn({ status: reply.status }, 'The push relay refused a push');
  }

  return {
    async send(_userId, { token }, push) {
      // Only the cause's code is logged: an error's text may quote the address, and that may hold the relay's secret.
      post(token, push).catch(({ name, cause }: Error & { cause?: { code?: string } }) =>
        log.warn({ reason: cause?.code ?? name }, 'The push relay was not reached'),
      );
    },
  };
}
