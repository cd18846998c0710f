import { pageOf } from '@horse-marketplace/domain/schemas/common';
import { favourite, favouriteChanges, favouriteParams } from '@horse-marketplace/domain/schemas/stable';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import { HOUR } from '../platform/clock';
import type { Feature } from '../platform/context';
import { SEND_AS_BUILT } from '../platform/http/asBuilt';
import { forgetRemovedHorses, inTurn, removeHorse, saveHorse } from './saving';
import { readFavourites } from './views';

const tags = ['Stable'];
const config = { signIn: 'required' } as const;

export const stableRoutes: Feature = async (app, { context }) => {
  context.sweeps.register('removed favourites', HOUR, () => forgetRemovedHorses(context));

  app.get(
    '/favourites',
    {
      config,
      schema: { tags, summary: 'Your whole Stable, newest first', response: { 200: pageOf(favourite) } },
      ...SEND_AS_BUILT,
    },
    async (request) => ({
      items: await readFavourites(context, context.db, callerOf(request).userId),
      nextCursor: null,
    }),
  );

  app.put(
    '/favourites/:listingId',
    {
      config,
      schema: {
        tags,
        summary: 'Save a horse, write its note, or undo its removal',
        params: favouriteParams,
        body: favouriteChanges.nullish(),
        response: { 200: favourite },
      },
    },
    (request) => {
      const { userId } = callerOf(request);
      const { listingId } = request.params;
      return inTurn(context, userId, async (tx) => {
        await saveHorse(tx, { userId, listingId }, request.body ?? {}, context.clock.now());
        return (await readFavourites(context, tx, userId, listingId))[0]!;
      });
    },
  );

  app.delete(
    '/favourites/:listingId',
    {
      config,
      schema: { tags, summary: 'Remove a horse', params: favouriteParams, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      const { userId } = callerOf(request);
      await inTurn(context, userId, (tx) => removeHorse(tx, { userId, ...request.params }, context.clock.now()));
      return reply.code(204).send();
    },
  );
};
