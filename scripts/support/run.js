import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '../..');

/**
 * Runs one of our own command lines in view of the user, and stops everything if it fails.
 * @param {string} title
 * @param {string} command
 */
export function step(title, command) {
  console.log(`\n==> ${title}`);
  const started = Date.now();
  const { status } = spawnSync(command, {
    cwd: root,
    shell: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
  console.log(`    done in ${Math.round((Date.now() - started) / 1000)} s`);
}
