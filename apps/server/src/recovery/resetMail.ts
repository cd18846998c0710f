import { RESET_LINK_MINUTES } from '@horse-marketplace/domain/schemas/recovery';
import { createTransport } from 'nodemailer';
import type { Context } from '../platform/context';
import { issueResetLink } from './resetLinks';

const wording = (link: string) =>
  [
    'Someone asked to reset the password of your account. To choose a new one, open this link:',
    link,
    `It works once, for ${RESET_LINK_MINUTES} minutes. If you did not ask, ignore this email and your password stays as it is.`,
  ].join('\n\n');

/** Sends in the background, so that neither the time taken nor a failure shows who has an account. */
export function createResetMailer(context: Context, { url, from }: { url: string; from: string }) {
  const transport = createTransport(url);
  const sending = new Set<Promise<unknown>>();

  async function deliver(email: string) {
    const link = await issueResetLink(context, email);
    if (link) await transport.sendMail({ from, to: email, subject: 'Reset your password', text: wording(link) });
  }

  return {
    send(email: string) {
      const delivery = deliver(email)
        .catch((err: unknown) => context.log.error({ err }, 'A reset link was not sent'))
        .finally(() => sending.delete(delivery));
      sending.add(delivery);
    },
    finish: () => Promise.all(sending),
  };
}
