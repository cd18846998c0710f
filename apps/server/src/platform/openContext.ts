import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openBus } from './bus';
import { fromNow, HOUR, MINUTE, systemClock, type Clock } from './clock';
import type { Context } from './context';
import { migrateDatabase } from './database/database';
import { maintainEmbedded, openEmbedded, type EmbeddedSource } from './database/embedded';
import { refuseIfMoved } from './database/movedMarker';
import { openPostgres } from './database/postgres';
import { unfinishedFolder } from './files/diskStore';
import { removeLeftovers } from './files/leftovers';
import { filesFolder, openFileStore } from './files/openFileStore';
import { toApiError } from './http/errors';
import { createLog, type Log } from './log';
import { createRateLimits } from './rateLimits';
import { loadSigningSecret } from './secret';
import type { Settings } from './settings';
import { SetupError } from './setupError';
import { createSweeps } from './sweeps';

interface Overrides {
  clock?: Clock;
  log?: Log;
  embedded?: EmbeddedSource;
  /** For PostgreSQL. Zero sets no limit. */
  queryLimitMs?: number;
}

export type OpenContext = Context & { close(): Promise<void> };

/** The mistakes that are usual in setting up PostgreSQL, told by its error codes. */
function faultInDatabaseUrl(error: unknown): string | undefined {
  const { code = '', message, cause } = error as Error & { code?: string };
  if (toApiError(error).status === 503) return 'The database at DATABASE_URL cannot be reached. Is it running?';
  if (code === '3D000') return 'The database named in DATABASE_URL does not exist. Create it first.';
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return 'PostgreSQL refused the sign-in. Check the user and password in DATABASE_URL, and pg_hba.conf.';
  }
  if (code === '42501') return 'The user in DATABASE_URL may not create tables. Make it the database’s owner.';
  return cause instanceof Error ? faultInDatabaseUrl(cause) : undefined;
}

/** Opens and migrates an installation's database, and opens its file store. */
export async function openContext(settings: Settings, overrides: Overrides = {}): Promise<OpenContext> {
  const { dataDir, tempDir, databaseUrl, s3 } = settings;
  const { clock = systemClock, log = createLog(settings.logLevel) } = overrides;
  if (!databaseUrl) refuseIfMoved(dataDir);

  await mkdir(tempDir, { recursive: true, mode: 0o700 });
  const files = await openFileStore(settings);
  const connection = databaseUrl
    ? openPostgres(databaseUrl, overrides.queryLimitMs)
    : await openEmbedded(overrides.embedded ?? { folder: join(dataDir, 'database') }, log);
  const { db } = connection;

  try {
    await migrateDatabase(connection);
    const secret = await loadSigningSecret(db);
    const { bus, close: closeBus } = await openBus(db, databaseUrl, log);

    const sweeps = createSweeps(connection.withLock, log);
    if (!databaseUrl) sweeps.register('databaseUpkeep', 10 * MINUTE, () => maintainEmbedded(db));
    sweeps.register('leftovers', HOUR, async () => {
      const folders = s3 ? [tempDir] : [tempDir, unfinishedFolder(filesFolder(dataDir))];
      for (const folder of folders) await removeLeftovers(folder, fromNow(clock, -6 * HOUR));
    });
    const limits = createRateLimits({ db, clock, sweeps, secret, factor: settings.rateLimitFactor });

    async function close() {
      await sweeps.stop();
      await closeBus();
      await connection.close();
    }
    return { settings, db, files, clock, bus, log, sweeps, limits, secret, close };
  } catch (error) {
    await connection.close();
    const fault = databaseUrl && faultInDatabaseUrl(error);
    throw fault ? new SetupError(fault) : error;
  }
}
