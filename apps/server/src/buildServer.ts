import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { guardRoutes } from './accounts/access';
import { accountsRoutes } from './accounts/routes';
import { chatRoutes } from './chat/routes';
import { listingsRoutes } from './listings/routes';
import { mediaRoutes } from './media/routes';
import { moderationRoutes } from './moderation/routes';
import type { Context, Feature } from './platform/context';
import { fileRoutes } from './platform/files/fileRoutes';
import { createApp } from './platform/http/createApp';
import { serveWebApp } from './platform/http/webApp';
import { privacyRoutes } from './privacy/routes';
import { pushRoutes } from './push/routes';
import { recoveryRoutes } from './recovery/routes';
import { searchRoutes } from './search/routes';
import { shareRoutes } from './share/routes';
import { stableRoutes } from './stable/routes';

/** Nothing is answered until every plugin has loaded, so an answer means that the search index is built. */
const healthRoutes: Feature = async (app, { context }) => {
  const response = { 200: z.object({ status: z.literal('ok') }) };
  app.get('/health', { schema: { tags: ['Server'], summary: 'Ready to serve', response } }, async (_request, reply) => {
    await context.db.execute(sql`select 1`);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
};

const FEATURES = [
  healthRoutes,
  fileRoutes,
  accountsRoutes,
  recoveryRoutes,
  privacyRoutes,
  listingsRoutes,
  mediaRoutes,
  searchRoutes,
  shareRoutes,
  stableRoutes,
  chatRoutes,
  pushRoutes,
  moderationRoutes,
];

/** The whole server, not yet listening. Its features load on `ready`, `listen` or the first `inject`. */
export async function buildServer(context: Context) {
  const app = await createApp(context);
  guardRoutes(app, context);
  await serveWebApp(app, context.settings.webDir);
  for (const feature of FEATURES) void app.register(feature, { context });
  return app;
}
