import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { ApiError } from '../platform/apiError';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/prepared';
import type { App } from '../platform/http/createApp';
import { networkOf } from '../platform/http/networkOf';
import type { LimitName } from '../platform/rateLimits';
import { endedSessions, isLive, signInEnded } from './sessions';
import { sessions, users } from './tables';
import { readAccessToken, type Caller } from './tokens';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `optional` admits guests, but still refuses a bad token, so that the app knows to refresh it. */
    signIn?: 'required' | 'optional';
    limit?: LimitName;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const signInNeeded = () => new ApiError(401, 'sign_in_needed', 'Sign in to do that');

const liveSessions = prepared('live_session', (db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isLive(sql.placeholder('sessionId'), sql.placeholder('now'))),
);

const isSignedIn = async ({ db, clock }: Context, { sessionId }: Caller) =>
  (await liveSessions(db, { sessionId, now: clock.now() })).length > 0;

/** Asks the database each time, so that signing out ends access at once. Throws a 401. */
export async function verifyAccessToken(context: Context, token: string): Promise<Caller> {
  const caller = await readAccessToken(context, token);
  if (!caller || !(await isSignedIn(context, caller))) throw signInEnded();
  return caller;
}

/** Calls `onEnded` once, when the sign-in ends in any process. Returns the way to stop watching. */
export function watchSignIn(context: Context, caller: Caller, onEnded: () => void): () => void {
  let watching = true;
  const subscriptions = [
    endedSessions(context).subscribe(({ sessionId }) => sessionId === caller.sessionId && end()),
    context.bus.onReconnect(check),
  ];
  function stop() {
    watching = false;
    for (const unsubscribe of subscriptions) unsubscribe();
  }
  function end() {
    if (!watching) return;
    stop();
    onEnded();
  }
  // A sign-in that cannot be confirmed counts as ended, and its client connects again.
  async function check() {
    if (!(await isSignedIn(context, caller).catch(() => false))) end();
  }
  // It may have ended between the check of its token and now.
  void check();
  return stop;
}

/** The signed-in person, on a route whose `signIn` is `required`. */
export function callerOf({ caller }: Pick<FastifyRequest, 'caller'>): Caller {
  if (!caller) throw signInNeeded();
  return caller;
}

/** Gives effect to each route's `config.signIn` and `config.limit`, before its body is read. */
export function guardRoutes(app: App, context: Context) {
  app.decorateRequest('caller', null);
  app.addHook('onRoute', (route) => {
    const { signIn, limit } = route.config ?? {};
    if (!signIn && !limit) return;

    const guard: onRequestAsyncHookHandler = async (request, reply) => {
      const { authorization } = request.headers;
      if (signIn && authorization) {
        request.caller = await verifyAccessToken(context, authorization.replace(/^bearer +/i, ''));
      }
      if (signIn === 'required') callerOf(request);
      if (limit) await context.limits.consume(limit, request.caller?.userId ?? networkOf(request.ip));
      reply.header('cache-control', 'no-store');
    };
    route.onRequest = [guard, ...[route.onRequest ?? []].flat()];
    if (signIn) {
      route.schema = { ...route.schema, security: [{ accessToken: [] }, ...(signIn === 'optional' ? [{}] : [])] };
    }
  });
}
