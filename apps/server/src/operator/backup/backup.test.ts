import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { markFilesDue } from '../../media/dueFiles';
import { packagePath } from '../../platform/paths';
import { issueResetLink } from '../../recovery/resetLinks';
import { givePushToken, say, startConversation } from '../../testing/chat';
import { addPhoto, formOf, publishHorse, testPhoto, upload } from '../../testing/horses';
import { contentsOf } from '../../testing/installation';
import { startTestServer } from '../../testing/testServer';
import { ownedFiles } from './ownedFiles';
import { restoreBackup } from './restoreBackup';
import { startLoading } from './rowLoader';
import { readSchemas } from './schema';
import { takeSnapshot } from './snapshot';
import { writeBackup } from './writeBackup';

let source, target, seller, horse;

beforeAll(async () => {
  [source, target] = await Promise.all([startTestServer(), startTestServer()]);
  const scene = await startConversation(source);
  const { buyer, id } = scene;
  ({ seller, horse } = scene);
  await givePushToken(source, seller);
  await say(source, buyer, id, 'Quotes \' " \\ and\nlines \u2028 🐴');
  await upload(source, seller, { listingId: horse.id }, readFileSync(packagePath('demo-clips/domino.mp4')));
  for (const [as, method, url, body] of [
    [seller, 'PUT', '/me/avatar', formOf({ file: await testPhoto() })],
    [seller, 'PATCH', `/listings/${horse.id}`, { pricePence: 800_000 }],
    [buyer, 'PUT', `/favourites/${horse.id}`, { note: 'Ring on Friday' }],
    [buyer, 'POST', '/me/searches', { search: { breeds: ['connemara'] } }],
    [buyer, 'POST', '/reports', { listingId: horse.id, reason: 'Not a mare' }],
    [buyer, 'PUT', `/blocks/${seller.id}`],
  ]) {
    await source.request(method, url, { as, body });
  }
  await issueResetLink(source.context, buyer.email);
  await markFilesDue(source.context.db, ['left-behind.jpg'], source.clock.now());
  await source.context.db.execute(sql`insert into rate_counts select n, n, now() from generate_series(1, 1200) n`);
});
afterAll(() => Promise.all([source.close(), target.close()]));

async function backUp(overrides = {}) {
  const { context } = source;
  const parts = { files: context.files, ownedFiles: () => ownedFiles(context.db) };
  const stream = new PassThrough();
  const [bytes, summary] = await Promise.all([
    buffer(stream),
    writeBackup({ ...parts, takeSnapshot: () => takeSnapshot(context), ...overrides }, stream),
  ]);
  return { bytes, ...summary };
}

const restore = (bytes, options = { replace: true }) => restoreBackup(target.context, Readable.from([bytes]), options);

test('a restore gives back every row and file, and uploads carry on from there', async () => {
  const before = await contentsOf(source.context);
  expect(Object.keys(before.tables).filter((name) => before.tables[name].length === 0)).toEqual([]);
  const { bytes, rows, files } = await backUp();

  expect(await restore(bytes, { replace: false })).toMatchObject({ rows, files });

  expect(await contentsOf(target.context)).toEqual(before);
  expect(rows).toBe(Object.values(before.tables).flat().length);
  const next = await target.context.db.execute(sql`select nextval('media_arrival_seq') > max(arrival) ok from media`);
  expect(next.rows).toEqual([{ ok: true }]);
});

test('a restore that is refused, cut short or damaged changes nothing', async () => {
  await addPhoto(source, seller, horse.id);
  const { bytes } = await backUp();
  const before = await contentsOf(target.context);
  const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));

  await expect(restore(bytes, { replace: false })).rejects.toThrow('already has accounts');
  const cut = [bytes.subarray(0, bytes.length / 2), bytes.subarray(0, -1), Buffer.alloc(0)];
  for (const bad of [...cut, flipped(5000), flipped(bytes.length - 6), Buffer.from('hello'), gzipSync('hello')]) {
    await expect(restore(bad)).rejects.toThrow('not a whole backup');
  }
  expect(await contentsOf(target.context)).toEqual(before);
});

test('rows and files agree though listings come and go during a backup, and a replaced one leaves no file', async () => {
  const remove = ({ id }) => source.request('DELETE', `/listings/${id}`, { as: seller });
  await source.context.sweeps.run('dueFiles');
  let snapshots = 0;
  const { bytes, missing } = await backUp({
    async takeSnapshot() {
      await remove(horse);
      const brief = await publishHorse(source, seller);
      const snapshot = await takeSnapshot(source.context);
      if (++snapshots === 1) await remove(brief);
      return snapshot;
    },
  });

  await restore(bytes);

  expect({ snapshots, missing }).toEqual({ snapshots: 2, missing: [] });
  expect(await contentsOf(target.context)).toEqual(await contentsOf(source.context));
});

test('a file that the store has lost is named, and a destination that fails ends the backup', async () => {
  const [lost] = await ownedFiles(source.context.db);
  await source.context.files.delete(lost);
  expect((await backUp()).missing).toEqual([lost]);

  const { context } = source;
  const full = new PassThrough({ transform: (_chunk, _encoding, done) => done(new Error('No room')) });
  const parts = { ownedFiles: () => ownedFiles(context.db), takeSnapshot: () => takeSnapshot(context) };
  await expect(writeBackup({ ...parts, files: context.files }, full)).rejects.toThrow('No room');
});

test('later migrations run over an earlier release’s rows, and a later release’s are refused', async () => {
  const schemas = readSchemas();
  const { id, tables } = schemas.at(-1);
  const later = { id: id + 1, tables, statements: ['alter table secrets rename value to text'] };
  await target.context.db.transaction(async (tx) => {
    await expect(startLoading(tx, later.id)).rejects.toThrow('A newer release');
    const loader = await startLoading(tx, id, [...schemas, later]);
    await loader.add('secrets', '[{"name": "old", "value": "kept"}]');
    await loader.finish();
    expect((await tx.execute(sql`select * from secrets`)).rows).toEqual([{ name: 'old', text: 'kept' }]);
  });
});
