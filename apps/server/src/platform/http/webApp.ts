import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { notFound } from '../apiError';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** The app's own sections, which also open for a client that does not ask for HTML, such as a link preview. */
const APP_PATH =
  /^\/(horse|stable|compare|inbox|conversation|enquire|my-listings|sell|seller|saved-searches|account|welcome|(forgot|reset)-password)(\/|$)/;

/** A browser gets the app at any other path too, and the app shows its own "not found" screen. */
function wantsPage({ method, headers, url }: FastifyRequest) {
  const [path = ''] = url.split('?');
  if ((method !== 'GET' && method !== 'HEAD') || extname(path)) return false;
  return APP_PATH.test(path) || headers.accept?.includes('text/html');
}

/** Serves the exported web app, where there is one, and answers whatever no route matched. */
export async function serveWebApp(app: FastifyInstance, webDir: string) {
  const built = existsSync(join(webDir, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    if (built && wantsPage(request)) return reply.sendFile('index.html');
    throw notFound('There is nothing at this address');
  });
}
