import {
  passwordChange,
  passwordReset,
  recoveryMethod,
  resetRequest,
} from '@horse-marketplace/domain/schemas/recovery';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import { HOUR } from '../platform/clock';
import type { Feature } from '../platform/context';
import { changePassword, resetPassword } from './passwordChanges';
import { forgetExpiredLinks } from './resetLinks';
import { createResetMailer } from './resetMail';

const tags = ['Accounts'];
const noContent = { 204: z.undefined() };

export const recoveryRoutes: Feature = async (app, { context }) => {
  const { settings, limits, sweeps } = context;
  const mailer = settings.smtp && createResetMailer(context, settings.smtp);
  const method = { byEmail: mailer !== undefined, contactEmail: settings.contactEmail };
  app.addHook('onClose', async () => mailer?.finish());
  sweeps.register('expiredLinks', HOUR, () => forgetExpiredLinks(context));

  app.put(
    '/me/password',
    {
      config: { signIn: 'required', limit: 'signInToAccount' },
      schema: {
        tags,
        summary: 'Change your password and end your other sign-ins',
        body: passwordChange,
        response: noContent,
      },
    },
    async (request, reply) => {
      await changePassword(context, callerOf(request), request.body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/auth/recovery',
    { schema: { tags, summary: 'How reset links are sent', response: { 200: recoveryMethod } } },
    async () => method,
  );

  app.post(
    '/auth/forgot-password',
    {
      config: { limit: 'passwordResets' },
      schema: {
        tags,
        summary: 'Ask for a reset link. The answer is the same for any email',
        body: resetRequest,
        response: { 202: recoveryMethod },
      },
    },
    async ({ body }, reply) => {
      // Counted for the address too, so that many networks together cannot flood one inbox.
      await limits.consume('passwordResets', body.email);
      mailer?.send(body.email);
      return reply.code(202).send(method);
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: { limit: 'signIn' },
      schema: { tags, summary: 'Use a reset link, which ends every sign-in', body: passwordReset, response: noContent },
    },
    async ({ body }, reply) => {
      await resetPassword(context, body);
      return reply.code(204).send();
    },
  );
};
