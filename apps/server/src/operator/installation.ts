import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Context } from '../platform/context';
import { createLog } from '../platform/log';
import { openContext } from '../platform/openContext';
import type { Settings } from '../platform/settings';
import { SetupError } from '../platform/setupError';
import { jobsOn, type RunJob } from './jobs';
import { jobsOfServer } from './localSocket';

/** Opens the installation in this process. Its log stays off the standard output, which may be carrying a backup. */
export async function withContext<Result>(settings: Settings, work: (context: Context) => Promise<Result>) {
  // Restoring a large backup runs its migrations, which may take minutes.
  const context = await openContext(settings, { log: createLog('warn', process.stderr), queryLimitMs: 0 });
  try {
    return await work(context);
  } finally {
    await context.close();
  }
}

/** Reaches an existing installation: through its server if that has the database locked, and otherwise directly. */
export async function withJobs<Result>(settings: Settings, work: (run: RunJob) => Promise<Result>) {
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl) {
    if (!existsSync(join(dataDir, 'database'))) {
      throw new SetupError(
        `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has them, or add --demo.`,
      );
    }
    const run = await jobsOfServer(dataDir);
    if (run) return work(run);
  }
  return withContext(settings, (context) => work(jobsOn(context)));
}
