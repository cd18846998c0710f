import { push } from '@horse-marketplace/domain/schemas/chat';
import { pageOf } from '@horse-marketplace/domain/schemas/common';
import { callerOf } from '../accounts/access';
import { HOUR } from '../platform/clock';
import type { Feature } from '../platform/context';
import { forgetOldPushes } from './recordingSender';
import { readPushes } from './views';

export const pushRoutes: Feature = async (app, { context }) => {
  context.sweeps.register('oldPushes', HOUR, () => forgetOldPushes(context));

  app.get(
    '/me/pushes',
    {
      config: { signIn: 'required' },
      schema: {
        tags: ['Chat'],
        summary: "The last day's pushes to this sign-in that went by no relay, latest first",
        response: { 200: pageOf(push) },
      },
    },
    async (request) => ({ items: await readPushes(context, callerOf(request).sessionId), nextCursor: null }),
  );
};
