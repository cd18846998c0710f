import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

export function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  // A page may be opened by another name, such as localhost, while its media and socket use the public one.
  const publicOrigin = () => settings.publicUrl;
  const socketOrigin = () => settings.publicUrl.replace(/^http/, 'ws');
  const local = ["'self'", publicOrigin, 'blob:', 'data:'];
  const secure = settings.publicUrl.startsWith('https:');

  // Fastify's plugin for helmet parses these options again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to https, which a phone on the local network cannot follow.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its style sheet into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: local,
        mediaSrc: local,
        connectSrc: [...local, socketOrigin],
        manifestSrc: ["'self'"],
        workerSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Chat apps show a shared horse's photo on their own pages.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
}
