import { idParams } from '@horse-marketplace/domain/schemas/common';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { listings } from '../listings/tables';
import { readListingAs } from '../listings/views';
import { noSuchListing } from '../listings/writing';
import type { Feature } from '../platform/context';
import { appLinkRoutes } from './appLinks';
import { horsePage, unlistedPage } from './pages';
import { createPreviewer } from './previews';
import { toSharedHorse } from './sharedHorse';

const schemaFor = (summary: string) => ({ tags: ['Sharing'], summary, params: z.object({ slug: z.string() }) });

export const shareRoutes: Feature = async (app, { context }) => {
  const { db, settings, clock } = context;
  const previewOf = createPreviewer(context.files);
  await app.register(appLinkRoutes, { context });

  async function findBySlug(typed: string) {
    // A link pasted into a sentence often gains its full stop or bracket.
    const slug = typed.toLowerCase().replace(/[^a-z0-9-]/g, '');
    const [found] = await db
      .select({ id: listings.id, status: listings.status, coverKey: listings.coverKey })
      .from(listings)
      .where(eq(listings.publicSlug, slug));
    return found;
  }

  app.get(
    '/public/horses/:slug',
    { schema: schemaFor("A horse's public page, as HTML") },
    async ({ params }, reply) => {
      const found = await findBySlug(params.slug);
      const listing = found && (await readListingAs(context, found.id));
      // Never cached, so that pausing a listing hides it at once.
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
      if (listing?.view !== 'public') return reply.code(404).send(unlistedPage(settings.publicUrl));
      return horsePage(toSharedHorse(listing, clock.now()), settings.publicUrl);
    },
  );

  app.get(
    '/public/horses/:slug/preview.jpg',
    { schema: schemaFor('The picture that chat apps show for a link') },
    async ({ params }, reply) => {
      const found = await findBySlug(params.slug);
      if (found?.status !== 'active' || !found.coverKey) throw noSuchListing();
      const preview = await previewOf(found.coverKey);
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=86400').send(preview);
    },
  );

  app.get(
    '/public/horses/:slug/id',
    { schema: { ...schemaFor('The listing that a share link names'), response: { 200: idParams } } },
    async ({ params }) => {
      const found = await findBySlug(params.slug);
      if (!found) throw noSuchListing();
      return { id: found.id };
    },
  );
};
