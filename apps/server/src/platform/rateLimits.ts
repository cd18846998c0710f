import { lte, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import { ApiError } from './apiError';
import { fromNow, HOUR, MINUTE, type Clock } from './clock';
import type { Database } from './database/database';
import type { Sweeps } from './sweeps';
import { rateCounts } from './tables';

/** Set well above honest use. A route counts the signed-in person, or else the network address. */
export const RATE_LIMITS = {
  signIn: { max: 100, windowMs: 15 * MINUTE, what: 'sign-in attempts' },
  signInToAccount: { max: 20, windowMs: 15 * MINUTE, what: 'sign-in attempts for this account' },
  registration: { max: 30, windowMs: HOUR, what: 'new accounts from this network' },
  passwordResets: { max: 10, windowMs: HOUR, what: 'password resets' },
  messages: { max: 120, windowMs: MINUTE, what: 'messages' },
  conversations: { max: 100, windowMs: HOUR, what: 'new conversations' },
  uploads: { max: 600, windowMs: HOUR, what: 'uploads' },
  reports: { max: 30, windowMs: HOUR, what: 'reports' },
  exports: { max: 20, windowMs: HOUR, what: 'downloads of your data' },
} as const;

export type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimits {
  /** Counts one use by `who`, and throws a 429 past the limit. It queries, so call it outside a transaction. */
  consume(name: LimitName, who: string): Promise<void>;
}

function tooOften(what: string, waitMs: number) {
  const minutes = Math.ceil(waitMs / MINUTE);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  const error = new ApiError(429, 'too_often', `Too many ${what}. Try again in ${wait}`);
  error.headers['retry-after'] = String(Math.ceil(waitMs / 1000));
  return error;
}

interface Parts {
  db: Database;
  clock: Clock;
  sweeps: Sweeps;
  secret: Uint8Array;
  factor: number;
}

/** Counts live in the database, so every process shares them and a restart keeps them. */
export function createRateLimits({ db, clock, sweeps, secret, factor }: Parts): RateLimits {
  const lapsed = () => lte(rateCounts.resetsAt, clock.now());
  sweeps.register('rateCounts', 15 * MINUTE, () => db.delete(rateCounts).where(lapsed()));

  return {
    async consume(name, who) {
      const { max, windowMs, what } = RATE_LIMITS[name];
      const key = createHmac('sha256', secret).update(`limit ${name} ${who}`).digest('base64url');
      const [used] = await db
        .insert(rateCounts)
        .values({ key, count: 1, resetsAt: fromNow(clock, windowMs) })
        .onConflictDoUpdate({
          target: rateCounts.key,
          set: {
            count: sql`case when ${lapsed()} then 1 else ${rateCounts.count} + 1 end`,
            resetsAt: sql`case when ${lapsed()} then excluded.resets_at else ${rateCounts.resetsAt} end`,
          },
        })
        .returning();
      const { count, resetsAt } = used!;
      if (count > Math.ceil(max * factor)) throw tooOften(what, resetsAt.getTime() - clock.now().getTime());
    },
  };
}
