import { idParams, pageOf } from '@horse-marketplace/domain/schemas/common';
import {
  listingChanges,
  listingView,
  newListing,
  ownListing,
  ownListingsQuery,
} from '@horse-marketplace/domain/schemas/listings';
import * as z from 'zod';
import { callerOf } from '../accounts/access';
import type { Feature } from '../platform/context';
import { changeListing, createDraft } from './editing';
import { removeListings } from './removal';
import { readSellerList } from './sellerList';
import { readListingAs, readOwnListing } from './views';
import { noSuchListing, ownedListing } from './writing';

const tags = ['Listings'];
const config = { signIn: 'required' } as const;

export const listingsRoutes: Feature = async (app, { context }) => {
  const readOwn = async (id: string) => (await readOwnListing(context, id))!;

  async function removeOwn(id: string, sellerId: string) {
    await ownedListing(context.db, id, sellerId);
    await removeListings(context, { id });
  }

  app.post(
    '/listings',
    { config, schema: { tags, summary: 'Start a draft', body: newListing, response: { 201: ownListing } } },
    async (request, reply) => {
      const id = await createDraft(context, callerOf(request).userId, request.body);
      return reply.code(201).send(await readOwn(id));
    },
  );

  app.get(
    '/listings/:id',
    {
      config: { signIn: 'optional' },
      schema: {
        tags,
        summary: 'A listing, as the caller may see it',
        params: idParams,
        response: { 200: listingView },
      },
    },
    async ({ params, caller }) => {
      const listing = await readListingAs(context, params.id, caller?.userId);
      if (!listing) throw noSuchListing();
      return listing;
    },
  );

  app.patch(
    '/listings/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Edit, reorder, publish, pause or resume a listing',
        params: idParams,
        body: listingChanges,
        response: { 200: ownListing },
      },
    },
    async (request) => {
      const { params, body } = request;
      const { userId } = callerOf(request);
      await (body.status === 'removed'
        ? removeOwn(params.id, userId)
        : changeListing(context, params.id, userId, body));
      return readOwn(params.id);
    },
  );

  app.delete(
    '/listings/:id',
    {
      config,
      schema: { tags, summary: 'Remove a listing and its media', params: idParams, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await removeOwn(request.params.id, callerOf(request).userId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/listings',
    {
      config,
      schema: {
        tags,
        summary: 'Your listings, newest first',
        querystring: ownListingsQuery,
        response: { 200: pageOf(ownListing) },
      },
    },
    (request) => readSellerList(context, callerOf(request).userId, request.query),
  );
};
