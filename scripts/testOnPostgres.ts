import { spawnSync } from 'node:child_process';
import { startPostgres } from '../apps/server/src/testing/postgres';

/** These choose their own databases, so `npm test` has already run them as they would run here. */
const SELF_CONTAINED = ['--exclude', '**/cli/**', '--exclude', '**/platform/database/**'];

// The embedded database has one connection, so only a real PostgreSQL can show races and deadlocks.
const postgres = await startPostgres();
const { status } = spawnSync('vitest', ['run', '--project', 'server', ...SELF_CONTAINED, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
