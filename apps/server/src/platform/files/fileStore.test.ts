import { randomBytes } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { hasS3, startS3 } from '../../testing/s3';
import { toApiError } from '../http/errors';
import { readSettings } from '../settings';
import { openDiskStore, unfinishedFolder } from './diskStore';
import { removeLeftovers } from './leftovers';
import { openS3Store } from './s3Store';

const folder = mkdtempSync(join(tmpdir(), 'files-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function listed(store) {
  const files = [];
  for await (const file of store.list()) files.push(file);
  return files;
}

function behavesAsAStore(open) {
  test('gives back what was put, whole or by range, until it is deleted', async () => {
    const store = await open();
    await store.put('a-card.jpg', Buffer.from('0123456789'));
    expect(await text(await store.read('a-card.jpg'))).toBe('0123456789');
    expect(await text(await store.read('a-card.jpg', { start: 2, end: 4 }))).toBe('234');
    expect(await store.size('a-card.jpg')).toBe(10);
    expect(await listed(store)).toEqual([{ key: 'a-card.jpg', bytes: 10, modifiedAt: expect.any(Date) }]);

    await store.delete('a-card.jpg');
    await store.delete('a-card.jpg');
    expect([await store.size('a-card.jpg'), await listed(store)]).toEqual([null, []]);
    await expect(store.read('a-card.jpg')).rejects.toThrow();
  });

  test('copies a file from a path and leaves it there', async () => {
    const [store, path, bytes] = [await open(), join(folder, 'upload'), randomBytes(3_000_000)];
    writeFileSync(path, bytes);
    await store.put('b.mp4', { path });
    expect((await buffer(await store.read('b.mp4'))).equals(bytes)).toBe(true);
    expect(existsSync(path)).toBe(true);
    await store.delete('b.mp4');
  });

  test.each(['../a.jpg', 'a/b.jpg', '.hidden.jpg', 'a.jpg?x', ''])('refuses the key "%s"', async (key) => {
    await expect((await open()).put(key, Buffer.from('x'))).rejects.toThrow('Not a file key');
  });
}

describe('the store on disk', () => {
  const storeDir = join(folder, 'store');
  behavesAsAStore(() => openDiskStore(storeDir));

  test('keeps nothing of a put that fails', async () => {
    const store = await openDiskStore(storeDir);
    await expect(store.put('c.jpg', { path: folder })).rejects.toThrow();
    expect([await store.size('c.jpg'), readdirSync(unfinishedFolder(storeDir))]).toEqual([null, []]);
  });

  test('old leftovers are removed, and work in progress is not', async () => {
    const working = mkdtempSync(join(folder, 'working-'));
    for (const name of ['old', 'new']) writeFileSync(join(working, name), '');
    utimesSync(join(working, 'old'), new Date('2020-01-01'), new Date('2020-01-01'));
    await removeLeftovers(working, new Date('2020-01-02'));
    expect(readdirSync(working)).toEqual(['new']);
  });
});

describe.skipIf(!hasS3)('the S3 store', () => {
  let s3;
  beforeAll(async () => {
    s3 = await startS3();
    return s3.remove;
  });
  const open = (changes) => openS3Store(readSettings({ ...s3.env, ...changes }).s3, folder);
  behavesAsAStore(open);

  test('lists more files than one page holds', async () => {
    const own = await startS3();
    for (let i = 0; i < 1005; i++) writeFileSync(join(own.bucketDir, `${i}.jpg`), 'x');
    const files = await listed(open(own.env)).finally(own.remove);
    expect([files.length, new Set(files.map(({ key }) => key)).size]).toEqual([1005, 1005]);
  });

  test('a store that refuses us is an outage, never a missing file', async () => {
    const failure = await open({ S3_SECRET_ACCESS_KEY: 'wrong' }).size('a.jpg').catch(toApiError);
    expect(failure.status).toBe(503);
  });
});
