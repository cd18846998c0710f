import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { verifyAccessToken, watchSignIn } from '../../accounts/access';
import { hasPostgres, startPostgres } from '../../testing/postgres';
import { startTestServer } from '../../testing/testServer';
import { toApiError } from '../http/errors';
import { openContext } from '../openContext';
import { RATE_LIMITS } from '../rateLimits';
import { readSettings } from '../settings';
import { openPostgres } from './postgres';

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

describe.skipIf(!hasPostgres)('two servers on one PostgreSQL', () => {
  let postgres, first, second;
  beforeAll(async () => {
    postgres = await startPostgres();
    const env = { DATABASE_URL: postgres.url, RATE_LIMIT_FACTOR: '1', LOG_LEVEL: 'info' };
    [first, second] = await Promise.all([startTestServer({ env }), startTestServer({ env })]);
  });
  afterAll(async () => {
    await Promise.all([first?.close(), second?.close()]);
    await postgres.remove();
  });

  async function watchOnSecond(user) {
    const ended = vi.fn();
    watchSignIn(second.context, await verifyAccessToken(second.context, user.accessToken), ended);
    return ended;
  }

  test('can start at once on an empty database, and accept each other’s tokens', async () => {
    expect((await second.request('GET', '/me', { as: await first.signUp() })).statusCode).toBe(200);
  });

  test('each hear an event once', async () => {
    const heard = [[], []];
    [first, second].forEach(({ context }, i) => context.bus.channel('news').subscribe((item) => heard[i].push(item)));
    await first.context.bus.channel('news').publish({ n: 1 });
    await eventually(() => expect(heard[1]).toHaveLength(1));
    await second.context.bus.channel('news').publish({ n: 2 });
    await eventually(() => heard.forEach((items) => expect(items).toEqual([{ n: 1 }, { n: 2 }])));
  });

  test('a sign-out on one reaches a watcher on the other', async () => {
    const jo = await first.signUp();
    const ended = await watchOnSecond(jo);
    await first.request('POST', '/auth/logout', { body: jo });
    await eventually(() => expect(ended).toHaveBeenCalledOnce());
  });

  test('a sign-out missed while the listening connection was down is caught up', async () => {
    const [jo, sam] = [await first.signUp(), await first.signUp()];
    const [joEnded, samEnded] = [await watchOnSecond(jo), await watchOnSecond(sam)];
    const { db } = first.context;
    await second.request('GET', '/me', { as: jo });
    // Deleted with no event, as if the event had been sent during the gap.
    await db.execute(sql`delete from sessions where user_id = ${jo.id}`);
    await db.execute(sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where query like 'listen %'`);
    await eventually(() => expect(joEnded).toHaveBeenCalledOnce());
    expect(samEnded).not.toHaveBeenCalled();
  });

  test('share the limit on sign-in attempts', async () => {
    const jo = await first.signUp();
    for (let i = 1; i < RATE_LIMITS.signInToAccount.max; i++) {
      await first.context.limits.consume('signInToAccount', jo.email);
    }
    const attempt = async (server) => (await server.request('POST', '/auth/login', { body: jo })).statusCode;
    expect([await attempt(second), await attempt(first), await attempt(second)]).toEqual([200, 429, 429]);
  });

  test('never run one sweep at the same time', async () => {
    const steps = [];
    const someoneWaits = sql`select 1 from pg_locks where locktype = 'advisory' and not granted`;
    for (const { context } of [first, second]) {
      context.sweeps.register('shared', 1, async () => {
        if (steps.push('start') === 1) {
          await eventually(async () => expect((await context.db.execute(someoneWaits)).rows).toHaveLength(1));
        }
        steps.push('end');
      });
    }
    await Promise.all([first.context.sweeps.run('shared'), second.context.sweeps.run('shared')]);
    expect(steps).toEqual(['start', 'end', 'start', 'end']);
  });

  test('a wrong database, user or owner in DATABASE_URL is named', async () => {
    const open = (url) => openContext(readSettings({ DATABASE_URL: url, DATA_DIR: first.context.settings.dataDir }));
    await first.context.db.execute(sql`create role lodger login`);
    await expect(open(`${postgres.url}_typo`)).rejects.toThrow('does not exist. Create it first');
    await expect(open(postgres.url.replace('postgres@', 'nobody@'))).rejects.toThrow('Check the user and password');
    await expect(open(postgres.url.replace('postgres@', 'lodger@'))).rejects.toThrow('may not create tables');
  });

  test('a query that gets no answer ends in a 503, and its transaction is not handed to the next', async () => {
    const { db, close } = openPostgres(postgres.url, 500);
    await first.context.db.execute(sql`create table half_done (id int)`);
    await first.context.db.transaction(async (holder) => {
      await holder.execute(sql`select pg_advisory_xact_lock(1)`);
      const blocked = db.transaction(async (tx) => {
        await tx.execute(sql`insert into half_done values (1)`);
        await tx.execute(sql`select pg_advisory_xact_lock(1)`);
      });
      expect(await blocked.catch(toApiError)).toMatchObject({ status: 503 });
    });
    await eventually(async () => expect((await db.execute(sql`select from half_done`)).rows).toEqual([]));
    await close();
  });

  test('answer 503 while it is stopped, and recover when it starts', async () => {
    const jo = await first.signUp();
    const interrupted = await first.context.db
      .transaction(async (tx) => {
        await postgres.stop();
        await tx.execute(sql`select 1`);
      })
      .catch(toApiError);
    expect(interrupted.status).toBe(503);

    const statuses = async () => [
      (await first.request('GET', '/health')).statusCode,
      (await first.request('PATCH', '/me', { as: jo, body: { about: 'Back' } })).statusCode,
      (await second.request('POST', '/auth/refresh', { body: jo })).statusCode,
    ];
    expect(await statuses()).toEqual([503, 503, 503]);
    const env = { DATABASE_URL: postgres.url, DATA_DIR: first.context.settings.dataDir };
    await expect(openContext(readSettings(env))).rejects.toThrow('DATABASE_URL cannot be reached');
    await postgres.start();
    expect(await statuses()).toEqual([200, 200, 200]);
  });
});
