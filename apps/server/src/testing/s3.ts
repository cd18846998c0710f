import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { outputMatching } from './outputMatching';

/** Older releases of rclone have no S3 server. */
export const hasS3 = spawnSync('rclone', ['serve', 's3', '--help'], { encoding: 'utf8' }).stdout?.includes(
  '--auth-key',
);

/** A real S3 server with one empty bucket. `env` holds the settings that lead to it. */
export async function startS3() {
  const folder = mkdtempSync(join(tmpdir(), 's3-'));
  const bucketDir = join(folder, 'horses');
  mkdirSync(bucketDir);
  const options = ['--addr', '127.0.0.1:0', '--auth-key', 'test-id,test-secret', '--config', join(folder, 'none.conf')];
  const server = spawn('rclone', ['serve', 's3', folder, ...options]);
  const [address] = await outputMatching(server, /http:\/\/127\.0\.0\.1:\d+/);
  const exited = once(server, 'exit');
  return {
    env: { S3_URL: `${address}/horses`, S3_ACCESS_KEY_ID: 'test-id', S3_SECRET_ACCESS_KEY: 'test-secret' },
    bucketDir,
    async remove() {
      server.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
