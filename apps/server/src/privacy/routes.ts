import { dataExport } from '@horse-marketplace/domain/schemas/privacy';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import { MINUTE } from '../platform/clock';
import type { Feature } from '../platform/context';
import { exportData } from './dataExport';
import { deleteAccount } from './deletion';
import { eraseDeletedAccounts } from './erasure';

const tags = ['Accounts'];

export const privacyRoutes: Feature = async (app, { context }) => {
  context.sweeps.register('deletedAccounts', 15 * MINUTE, () => eraseDeletedAccounts(context));

  app.delete(
    '/me',
    {
      config: { signIn: 'required' },
      schema: { tags, summary: 'Delete your account', response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await deleteAccount(context, callerOf(request).userId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/export',
    {
      config: { signIn: 'required', limit: 'exports' },
      schema: { tags, summary: 'All your data', response: { 200: dataExport } },
    },
    (request) => exportData(context, callerOf(request)),
  );
};
