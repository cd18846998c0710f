import { idParams } from '@horse-marketplace/domain/schemas/common';
import { newSavedSearch, savedSearch, savedSearchList } from '@horse-marketplace/domain/schemas/savedSearches';
import { searchRequest, searchResults } from '@horse-marketplace/domain/schemas/search';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import type { Feature } from '../platform/context';
import { SEND_AS_BUILT } from '../platform/http/asBuilt';
import { browse } from './browse';
import { IndexKeeper } from './index/keeper';
import { deleteSavedSearch, markSearchOpened, readSavedSearches, saveSearch, withCounts } from './savedSearches';

const tags = ['Search'];
const config = { signIn: 'required' } as const;
const noContent = { 204: z.undefined() };

export const searchRoutes: Feature = async (app, { context }) => {
  const keeper = new IndexKeeper(context);
  app.addHook('onClose', () => keeper.close());
  await keeper.build();

  app.get(
    '/listings',
    {
      schema: { tags, summary: 'Browse active listings', querystring: searchRequest, response: { 200: searchResults } },
      ...SEND_AS_BUILT,
    },
    (request) => browse(context, keeper, request.query),
  );

  app.get(
    '/me/searches',
    {
      config,
      schema: { tags, summary: 'Your saved searches, newest first', response: { 200: savedSearchList } },
      ...SEND_AS_BUILT,
    },
    async (request) => {
      const rows = await readSavedSearches(context.db, callerOf(request).userId);
      return { items: await withCounts(context, keeper, rows) };
    },
  );

  app.post(
    '/me/searches',
    { config, schema: { tags, summary: 'Save a search', body: newSavedSearch, response: { 201: savedSearch } } },
    async (request, reply) => {
      const row = await saveSearch(context, callerOf(request).userId, request.body.search);
      return reply.code(201).send((await withCounts(context, keeper, [row]))[0]!);
    },
  );

  app.post(
    '/me/searches/:id/opened',
    { config, schema: { tags, summary: 'Count new horses from now', params: idParams, response: noContent } },
    async (request, reply) => {
      await markSearchOpened(context, callerOf(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/searches/:id',
    { config, schema: { tags, summary: 'Remove a saved search', params: idParams, response: noContent } },
    async (request, reply) => {
      await deleteSavedSearch(context, callerOf(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );
};
