import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { connectAlone } from '../platform/database/postgres';
import { freePort } from './freePort';

const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
const binDir = [...(process.env.PATH ?? '').split(delimiter), ...debianFolders].find((folder) =>
  existsSync(join(folder, 'initdb')),
);

export const hasPostgres = binDir !== undefined;

/** PostgreSQL refuses to run as root. */
function runAs() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A real PostgreSQL in a temporary folder. `stop` and `start` keep its data and address; `remove` ends it. */
export async function startPostgres(parent = tmpdir()) {
  if (!binDir) throw new Error('PostgreSQL is not installed: initdb is not on PATH');
  const folder = mkdtempSync(join(parent, 'postgres-'));
  const user = runAs();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = async (program: string, ...options: string[]) =>
    void (await promisify(execFile)(join(binDir, program), ['-D', folder, ...options], { ...user, cwd: folder }));

  const port = await freePort();
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  appendFileSync(
    join(folder, 'postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\n`,
  );

  const start = () => run('pg_ctl', '--wait', '--log', join(folder, 'server.log'), 'start');
  const stop = () => run('pg_ctl', '--wait', '--mode=fast', 'stop');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir: folder,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** An empty database of its own on the PostgreSQL at `serverUrl`. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  async function run(statement: string) {
    const client = await connectAlone(serverUrl);
    await client.query(statement).finally(() => client.end());
  }
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
