import websocket from '@fastify/websocket';
import { person } from '@horse-marketplace/domain/schemas/accounts';
import {
  blockParams,
  conversation,
  inboxPage,
  inboxQuery,
  message,
  newConversation,
  readPosition,
  threadQuery,
} from '@horse-marketplace/domain/schemas/chat';
import { idParams, pageOf } from '@horse-marketplace/domain/schemas/common';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import type { Feature } from '../platform/context';
import { block, readBlocked, unblock } from './blocks';
import { markRead, openConversation, readConversation, readThread } from './conversations';
import { inboxChanges } from './events';
import { readInbox } from './inbox';
import { openSwitchboard } from './switchboard';

/** Room for the longest message with every character written as an escape. */
export const MAX_FRAME_BYTES = 32 * 1024;

const tags = ['Chat'];
const config = { signIn: 'required' } as const;

const socketRoute: Feature = async (app, { context }) => {
  const switchboard = openSwitchboard(context);
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    preClose: switchboard.close,
    // These are a client's breaches of the protocol, for which `ws` has already closed the socket with a reason.
    errorHandler: (err) => context.log.debug({ err }, 'A socket broke the protocol'),
  });
  app.get('/chat', { websocket: true }, switchboard.connect);
};

const conversationRoutes: Feature = async (app, { context }) => {
  const one = { tags, params: idParams, response: { 200: conversation } };

  app.post(
    '/conversations',
    {
      config,
      schema: {
        tags,
        summary: 'Get or start your conversation about a horse',
        body: newConversation,
        response: { 200: conversation },
      },
    },
    (request) => openConversation(context, callerOf(request).userId, request.body.listingId),
  );

  app.get(
    '/conversations',
    {
      config,
      schema: { tags, summary: 'Your Inbox, latest first', querystring: inboxQuery, response: { 200: inboxPage } },
    },
    (request) => readInbox(context, callerOf(request).userId, request.query),
  );

  app.get('/conversations/:id', { config, schema: { ...one, summary: 'One conversation' } }, (request) =>
    readConversation(context, callerOf(request).userId, request.params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      config,
      schema: {
        ...one,
        summary: 'The latest messages, or those before or after a seq, oldest first',
        querystring: threadQuery,
        response: { 200: pageOf(message) },
      },
    },
    (request) => readThread(context, callerOf(request).userId, request.params.id, request.query),
  );

  app.post(
    '/conversations/:id/read',
    { config, schema: { ...one, summary: 'Mark it read up to a seq', body: readPosition } },
    async (request) => {
      const caller = callerOf(request);
      await markRead(context, caller.userId, request.params.id, request.body.seq);
      const read = await readConversation(context, caller.userId, request.params.id);
      await inboxChanges(context).publish(caller);
      return read;
    },
  );
};

const blockRoutes: Feature = async (app, { context }) => {
  app.get(
    '/blocks',
    { config, schema: { tags, summary: 'Everyone you have blocked, latest first', response: { 200: pageOf(person) } } },
    async (request) => ({ items: await readBlocked(context, callerOf(request).userId), nextCursor: null }),
  );

  const changes = [
    ['PUT', 'Block a person, which stops messages and pushes both ways', block],
    ['DELETE', 'Unblock a person', unblock],
  ] as const;
  for (const [method, summary, change] of changes) {
    app.route({
      method,
      url: '/blocks/:userId',
      config,
      schema: { tags, summary, params: blockParams, response: { 204: z.undefined() } },
      async handler(request, reply) {
        const caller = callerOf(request);
        await change(context, caller.userId, request.params.userId);
        await inboxChanges(context).publish(caller);
        return reply.code(204).send();
      },
    });
  }
};

export const chatRoutes: Feature = async (app, { context }) => {
  for (const routes of [socketRoute, conversationRoutes, blockRoutes]) await app.register(routes, { context });
};
