import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { FileStore } from './files/fileStore';
import type { Log } from './log';
import type { RateLimits } from './rateLimits';
import type { Settings } from './settings';
import type { Sweeps } from './sweeps';

/** All that a feature may use of the world outside it. */
export interface Context {
  settings: Settings;
  db: Database;
  files: FileStore;
  clock: Clock;
  bus: Bus;
  log: Log;
  sweeps: Sweeps;
  limits: RateLimits;
  /** Signs tokens. Every process of an installation reads the same one. */
  secret: Uint8Array;
}

export type Feature = FastifyPluginAsyncZod<{ context: Context }>;
