import {
  account,
  accountChanges,
  credentials,
  refreshBody,
  registration,
  seller,
  signedIn,
} from '@horse-marketplace/domain/schemas/accounts';
import { idParams } from '@horse-marketplace/domain/schemas/common';
import * as z from 'zod';
import { HOUR } from '../platform/clock';
import type { Feature } from '../platform/context';
import { callerOf } from './access';
import { changeAccount, readSeller } from './profile';
import { createAccount } from './registration';
import { endExpiredSessions, endSessionOf, renewSession, startSession } from './sessions';
import { signIn } from './signIn';
import { readAccount } from './views';

const tags = ['Accounts'];

export const accountsRoutes: Feature = async (app, { context }) => {
  context.sweeps.register('expiredSessions', HOUR, () => endExpiredSessions(context));

  app.post(
    '/auth/register',
    {
      config: { limit: 'registration' },
      schema: { tags, summary: 'Create an account and sign in', body: registration, response: { 201: signedIn } },
    },
    async ({ body }, reply) => reply.code(201).send(await startSession(context, await createAccount(context, body))),
  );

  app.post(
    '/auth/login',
    {
      config: { limit: 'signIn' },
      schema: { tags, summary: 'Sign in', body: credentials, response: { 200: signedIn } },
    },
    ({ body }) => signIn(context, body),
  );

  app.post(
    '/auth/refresh',
    {
      schema: { tags, summary: 'Swap a refresh token for new tokens', body: refreshBody, response: { 200: signedIn } },
    },
    ({ body }) => renewSession(context, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    { schema: { tags, summary: 'End one sign-in', body: refreshBody, response: { 204: z.undefined() } } },
    async ({ body }, reply) => {
      await endSessionOf(context, body.refreshToken);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    { config: { signIn: 'required' }, schema: { tags, summary: 'Your account', response: { 200: account } } },
    (request) => readAccount(context, callerOf(request)),
  );

  app.patch(
    '/me',
    {
      config: { signIn: 'required' },
      schema: { tags, summary: 'Change only the fields sent', body: accountChanges, response: { 200: account } },
    },
    async (request) => {
      await changeAccount(context, callerOf(request), request.body);
      return readAccount(context, callerOf(request));
    },
  );

  app.get(
    '/sellers/:id',
    {
      config: { signIn: 'optional' },
      schema: { tags, summary: "A seller's page", params: idParams, response: { 200: seller } },
    },
    ({ params, caller }) => readSeller(context, params.id, caller?.userId),
  );
};
