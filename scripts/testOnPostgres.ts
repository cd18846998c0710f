import { spawnSync } from 'node:child_process';
import { startPostgres } from '../apps/server/src/testing/postgres';

// The embedded database has one connection, so only a real PostgreSQL can show races and deadlocks.
const postgres = await startPostgres();
const { status } = spawnSync('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
