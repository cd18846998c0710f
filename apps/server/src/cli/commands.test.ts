import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../../../scripts/support/apiClient';
import { launchServer } from '../../../../scripts/support/serverProcess';
import { withContext } from '../operator/installation';
import { readSettings } from '../platform/settings';
import { command, contentsOf } from '../testing/installation';
import { createDatabase, hasPostgres, startPostgres } from '../testing/postgres';
import { hasS3, startS3 } from '../testing/s3';

const folder = mkdtempSync(join(tmpdir(), 'commands-'));
const live = { DATA_DIR: join(folder, 'live') };
const archive = join(folder, 'horses.tar.gz');
const read = (env) => withContext(readSettings(env), contentsOf);
let server, api, seller, buyer;

beforeAll(async () => {
  server = await launchServer(live);
  api = apiClient(server.url);
  [seller, buyer] = await Promise.all([api.signUp('Sam Seller'), api.signUp('Bea Buyer')]);
});
afterAll(async () => {
  await server.stop('SIGKILL');
  rmSync(folder, { recursive: true });
});

test('the operator moderates a running server that has its database locked', async () => {
  const run = async (...args) => (await command(live, args)).output;
  const total = async () => (await api.call(null, 'GET', '/listings')).total;
  const [reported] = [await api.publish(seller), await api.publish(seller)];
  const reason = 'A scam\u001b[2J\nReport forged';
  const report = await api.call(buyer, 'POST', '/reports', { listingId: reported.id, reason });

  const listed = await run('reports');
  expect(listed).toContain(`Listing   ${reported.id}  ${server.url}/horse/${reported.id}`);
  expect(listed).toMatch(/> A scam ?\[2J\n {4}> Report forged/);
  expect(await run('take-down', `${server.url}/public/horses/${reported.publicSlug}?x=1`)).toContain('Silver Fern');
  expect(await total()).toBe(1);
  await run('resolve', report.id);
  expect(JSON.parse(await run('reports', '--resolved', '--json'))).toMatchObject([{ id: report.id, copiedText: null }]);

  expect(await run('suspend', ` ${seller.email.toUpperCase()}`)).toContain('paused 1 listing');
  expect(await total()).toBe(0);
  expect(await run('reports', '--resolved')).toMatch(/Listing .*\(removed\)\n +Author .*\(suspended\)/);
  await expect(api.call(seller, 'GET', '/me')).rejects.toThrow('401');
  await run('unsuspend', seller.user.id);
  expect(await run('reset-link', seller.email)).toContain(`${server.url}/reset-password?token=`);

  expect(await command(live, ['suspend', 'nobody@example.com'])).toMatchObject({
    code: 1,
    errors: expect.stringContaining('no such account'),
  });
  expect((await command({ DATA_DIR: join(folder, 'typo') }, ['reports'])).errors).toContain('There is no database');
  expect(statSync(join(live.DATA_DIR, 'operator')).mode & 0o077).toBe(0);
});

test('a backup is private and overwrites nothing, and a restore keeps off a running server', async () => {
  expect(await command(live, ['backup', archive])).toMatchObject({ code: 0 });
  expect(statSync(archive).mode & 0o077).toBe(0);
  expect((await command(live, ['backup', archive])).errors).toContain('already exists');
  expect((await command(live, ['restore', archive, '--replace'])).errors).toContain('Another process is using');
  expect((await command(live, ['restore', `${archive}.typo`])).errors).toContain('There is no file');
});

test.skipIf(!hasPostgres || !hasS3)('every row and file moves to PostgreSQL and S3, and back again', async () => {
  const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
  onTestFinished(() => Promise.all([postgres.remove(), s3.remove()]));
  const moved = { ...live, ...s3.env, DATABASE_URL: postgres.url };

  const taken = { ...live, DATABASE_URL: (await createDatabase(postgres.url)).url };
  expect(await command({ ...taken, DATA_DIR: join(folder, 'taken') }, ['restore', archive])).toMatchObject({ code: 0 });
  expect((await command(taken, ['move-to-postgres'])).errors).toContain('already has accounts');
  await api.publish(buyer);

  expect(await command(moved, ['move-to-postgres'])).toMatchObject({ code: 0 });
  await expect(api.call(buyer, 'PATCH', '/me', { about: 'Left behind' })).rejects.toThrow('503');
  expect((await api.call(null, 'GET', '/listings')).total).toBe(1);
  await server.stop('SIGKILL');
  await expect(launchServer(live)).rejects.toThrow('was moved to PostgreSQL');
  rmSync(join(live.DATA_DIR, 'MOVED'));
  expect((await command(live, ['reports'])).output).toBe('0 open reports\n');
  const before = await read(live);
  expect(await read(moved)).toEqual(before);

  server = await launchServer(moved);
  expect(await apiClient(server.url).call(buyer, 'GET', '/me')).toMatchObject({ displayName: 'Bea Buyer' });
  expect((await command(moved, ['restore', archive, '--replace'])).errors).toContain('A server is using');
  const { bytes } = await command(moved, ['backup', '-']);
  await server.stop();
  const back = { DATA_DIR: join(folder, 'back') };
  expect(await command(back, ['restore', '-'], bytes)).toMatchObject({ code: 0 });
  expect(await read(back)).toEqual(before);
});
