import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { constants } from 'node:zlib';
import { MINUTE } from '../clock';
import type { Context } from '../context';
import { serveApiDocs } from './apiDocs';
import { BODY_LIMIT_BYTES, sendError } from './errors';
import { addSecurityHeaders } from './securityHeaders';

/** Fastify with all that every route shares. */
export async function createApp({ settings, log }: Context) {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.trustProxy ?? false,
    // Long enough for the largest video on a slow line, and no client can hold a connection for ever.
    requestTimeout: 60 * MINUTE,
    // The search index is built as its plugin loads, in a time that grows with the listings.
    pluginTimeout: 0,
    // Fastify's own refusal is not in our error form, and a request already sent may as well be answered.
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);

  // Many clients name JSON on every request, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body as string, done),
  );

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
  });
  app.addHook('onResponse', ({ method, routeOptions, log: requestLog }, reply, done) => {
    // The route's pattern and not its address, which may hold a search or a token.
    const ms = Math.round(reply.elapsedTime);
    requestLog.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'Request');
    // A connection that was busy when shutdown began would otherwise be kept alive, and hold it up.
    if (closing) setImmediate(() => app.server.closeIdleConnections());
    done();
  });

  addSecurityHeaders(app, settings);
  // The fastest level gets most of the saving on JSON for a fraction of the work.
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 4096,
    // Handing even a full Stable to the thread pool costs more than compressing it.
    syncThreshold: 512 * 1024,
    zlibOptions: { level: 1 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    globalDecompression: false,
  });
  await serveApiDocs(app);
  return app;
}

export type App = Awaited<ReturnType<typeof createApp>>;
