import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { notFound } from '../apiError';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** A browser asking for a page. The app shows its own screen for a path that it does not know. */
const wantsPage = ({ method, headers, url }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') && !/^[^?]*\.\w+(\?|$)/.test(url);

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
