import type { Registration, SignedIn } from '@horse-marketplace/domain/schemas/accounts';
import type { InjectOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../buildServer';
import type { App } from '../platform/http/createApp';
import { listen } from '../platform/http/listen';
import { createLog } from '../platform/log';
import { openContext } from '../platform/openContext';
import { readSettings, type Environment } from '../platform/settings';
import { createDatabase } from './postgres';
import { migratedSnapshot } from './snapshot';

/** Stands still until it is moved. */
function createTestClock() {
  let time = Date.now();
  return {
    now: () => new Date(time),
    set: (moment: Date | string | number) => void (time = new Date(moment).getTime()),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
}

interface RequestOptions {
  as?: { accessToken: string } | null;
  body?: InjectOptions['payload'];
  headers?: InjectOptions['headers'];
}

interface Options {
  env?: Environment;
  /** Runs before the features load, so it can add hooks and routes. */
  prepare?: (app: App) => unknown;
}

const bearer = ({ accessToken }: { accessToken: string }) => ({ authorization: `Bearer ${accessToken}` });

/**
 * The real server on a database of its own: in memory, or on the PostgreSQL at `TEST_DATABASE_URL`.
 * Limits are a thousand times their size unless `env` says otherwise, and sweeps run only when asked.
 */
export async function startTestServer({ env = {}, prepare }: Options = {}) {
  const { TEST_DATABASE_URL } = process.env;
  const database = TEST_DATABASE_URL && !('DATABASE_URL' in env) ? await createDatabase(TEST_DATABASE_URL) : undefined;
  const dataDir = await mkdtemp(join(tmpdir(), 'marketplace-'));
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    WEB_DIR: join(dataDir, 'web'),
    DATABASE_URL: database?.url,
    RATE_LIMIT_FACTOR: '1000',
    ...env,
  });

  const clock = createTestClock();
  const logLines: string[] = [];
  const log = createLog(settings.logLevel, {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":50') && !env.LOG_LEVEL) console.error(line);
    },
  });
  const context = await openContext(settings, { clock, log, embedded: { snapshot: await migratedSnapshot() } });
  const app = await buildServer(context);
  prepare?.(app);
  await app.ready();

  const request = (method: InjectOptions['method'], url: string, { as, body, headers }: RequestOptions = {}) =>
    app.inject({ method, url, payload: body, headers: { ...(as && bearer(as)), ...headers } });

  async function signUp(details: Partial<Registration> = {}) {
    const body = {
      email: `${randomUUID()}@example.com`,
      password: 'a long password',
      displayName: 'Jo Rider',
      ...details,
    };
    const response = await request('POST', '/auth/register', { body });
    if (response.statusCode !== 201) throw new Error(`Could not sign up: ${response.body}`);
    const signedIn = response.json<SignedIn>();
    return { ...signedIn, id: signedIn.user.id, email: body.email, password: body.password, headers: bearer(signedIn) };
  }

  let address: Promise<string> | undefined;
  return {
    app,
    context,
    clock,
    logLines,
    request,
    signUp,
    listen: () => (address ??= listen(app, settings)),
    async close() {
      await app.close();
      await context.close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
