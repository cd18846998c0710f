import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import { randomUUID } from 'node:crypto';
import { request as httpRequest } from 'node:http';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR } from '../platform/clock';
import { addPhoto, draftHorse, formOf, publishHorse, testPhoto, upload } from '../testing/horses';
import { addressesOf, download, everythingStored } from '../testing/storedMedia';
import { startTestServer } from '../testing/testServer';
import { storeFiles } from './dueFiles';

let server, seller, photo, listingId;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'error' } });
  seller = await server.signUp();
  photo = await testPhoto();
});
beforeEach(async () => void ({ id: listingId } = await draftHorse(server, seller)));
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const send = (fields = {}, file = photo) => upload(server, seller, { listingId, ...fields }, file);
const call = (method, path, body?) => server.request(method, path, { as: seller, body });
const listing = async () => (await call('GET', `/listings/${listingId}`)).json();
const order = async () => (await listing()).media.map(({ id }) => id);
const padded = (bytes) => Buffer.concat([photo], bytes);
const statusesOf = (item) =>
  Promise.all(addressesOf(item).map(async (url) => (await download(server, url)).statusCode));

async function expectNoTrace(attempt, status, message) {
  const before = await everythingStored(server);
  const response = await attempt();
  expect([response.statusCode, response.json().message]).toEqual([status, expect.stringContaining(message)]);
  expect(await everythingStored(server)).toEqual(before);
}

describe('a refused upload leaves no row and no file', () => {
  it('when it is one byte over the limit', async () => {
    expect((await send({}, padded(MEDIA_LIMITS.photo.bytes))).statusCode).toBe(201);
    await expectNoTrace(() => send({}, padded(MEDIA_LIMITS.photo.bytes + 1)), 413, 'at most 15 MB');
  });

  it('when it has too many pixels', async () => {
    const vast = Buffer.from(photo);
    const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
    vast.writeUInt16BE(11_000, frameHeader + 5);
    vast.writeUInt16BE(11_000, frameHeader + 7);
    await expectNoTrace(() => send({}, vast), 413, '120 megapixels');
  });

  it.each(['', 'hi', '<svg xmlns="http://www.w3.org/2000/svg"/>'])('when it is the text %j', (text) =>
    expectNoTrace(() => send({}, Buffer.from(text)), 415, 'Choose a photo'),
  );

  it.each(['jpeg', 'png', 'webp'])('when it is a %s that was cut off', async (format) => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const whole = await sharp({ create: { width: 300, height: 300, channels: 3, noise } })
      .toFormat(format)
      .toBuffer();
    await expectNoTrace(() => send({}, whole.subarray(0, whole.length * 0.7)), 400, 'damaged or cut off');
  });

  it('when its form is wrong', async () => {
    await expectNoTrace(() => send({ kind: 'video' }), 415, 'a photo, not a video');
    await expectNoTrace(() => send({ position: -1 }), 400, 'Position');
    await expectNoTrace(() => send({ listingId: 'x' }), 400, 'valid id');
    await expectNoTrace(() => send({ another: photo }), 400, 'one file');
    await expectNoTrace(() => call('POST', '/media', formOf({ listingId })), 400, 'Choose a file');
    await expectNoTrace(() => call('POST', '/media', { listingId }), 415, 'multipart');
  });

  it('when the account or the disk is full', async () => {
    vi.spyOn(server.context.settings, 'storageQuotaBytes', 'get').mockReturnValue(100);
    await expectNoTrace(send, 413, 'storage is full');
    vi.spyOn(server.context.files, 'freeBytes').mockResolvedValue(100_000_000);
    await expectNoTrace(send, 507, 'no room');
  });

  it('when the store fails on one of its files', async () => {
    vi.spyOn(server.context.files, 'put').mockRejectedValueOnce(new Error('The store is broken'));
    await expectNoTrace(send, 500, 'went wrong');
  });

  it('when its listing is deleted while it is being stored', async () => {
    const { files } = server.context;
    const put = files.put;
    vi.spyOn(files, 'put').mockImplementationOnce(async (...args) => {
      await call('DELETE', `/listings/${listingId}`);
      await put(...args);
    });
    await expectNoTrace(send, 409, 'deleted');
  });

  it('when the connection drops part of the way through', async () => {
    const before = await everythingStored(server);
    const headers = { ...seller.headers, 'content-type': 'multipart/form-data; boundary=b' };
    const request = httpRequest(`${await server.listen()}/media`, { method: 'POST', headers }).on('error', () => {});
    request.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
    request.write(padded(100_000));
    await expect.poll(async () => (await everythingStored(server)).scratch, { timeout: 30_000 }).toHaveLength(1);
    request.destroy();
    await expect.poll(() => everythingStored(server), { timeout: 30_000 }).toEqual(before);
  });
});

it('gives its refusal to a client that is still sending', async () => {
  const body = formOf({ listingId, file: padded(2 * MEDIA_LIMITS.photo.bytes) });
  const response = await fetch(`${await server.listen()}/media`, { method: 'POST', headers: seller.headers, body });
  expect([response.status, (await response.json()).code]).toEqual([413, 'file_too_large']);
});

it('takes fields after the file as well as before it', async () => {
  const response = await call('POST', '/media', formOf({ file: photo, listingId, kind: 'photo', position: 4 }));
  expect(response.json()).toMatchObject({ kind: 'photo', position: 4, durationSec: null });
});

it('stops at ten photos when thirteen arrive at once', async () => {
  const before = await everythingStored(server);
  const responses = await Promise.all(Array.from({ length: 13 }, () => send()));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([...Array(10).fill(201), 409, 409, 409]);
  expect((await listing()).photoCount).toBe(10);
  expect((await everythingStored(server)).files).toHaveLength(before.files.length + 30);
});

it('stores one item for repeats of an id, together or later', async () => {
  const before = await everythingStored(server);
  const id = randomUUID();
  const replies = [...(await Promise.all([send({ id }), send({ id })])), await send({ id })].map((r) => r.json());
  expect(replies).toEqual(Array(3).fill((await listing()).media[0]));
  expect((await everythingStored(server)).files).toHaveLength(before.files.length + 3);
  expect((await send({ id, listingId: (await draftHorse(server, seller)).id })).statusCode).toBe(409);
});

it('orders uploads by position, whichever finishes first, and then as the seller asks', async () => {
  const items = [];
  for (const position of [2, 0, 1]) items[position] = (await send({ position })).json();
  const [a, b, c] = items.map(({ id }) => id);
  expect(await order()).toEqual([a, b, c]);
  expect((await listing()).cover.cardUrl).toBe(items[0].cardUrl);

  const reorder = (mediaOrder) => call('PATCH', `/listings/${listingId}`, { mediaOrder });
  expect((await reorder([c, a])).json().cover.cardUrl).toBe(items[2].cardUrl);
  expect((await reorder([a, a])).statusCode).toBe(400);
  expect((await reorder([randomUUID()])).statusCode).toBe(400);
  expect(await order()).toEqual([c, a, b]);

  for (const id of [c, a]) await call('DELETE', `/media/${id}`);
  const added = (await send({ position: 1 })).json();
  expect(await order()).toEqual([b, added.id]);
});

describe('deleting', () => {
  it('takes a photo and its files, but not the last photo of a published listing', async () => {
    const { media } = await publishHorse(server, seller, { photos: 2 });
    const responses = await Promise.all(media.map(({ id }) => call('DELETE', `/media/${id}`)));
    const outcomes = await Promise.all(
      media.map(async (item, at) => [responses[at].statusCode, ...(await statusesOf(item))]),
    );
    expect(outcomes.sort()).toEqual([
      [204, 404, 404, 404],
      [409, 200, 200, 200],
    ]);
  });

  it("takes a listing's files before the reply, and the sweep retries one that failed", async () => {
    const item = await addPhoto(server, seller, listingId);
    vi.spyOn(server.context.files, 'delete').mockRejectedValueOnce(new Error('The store is busy'));
    expect((await call('DELETE', `/listings/${listingId}`)).statusCode).toBe(204);
    expect(await statusesOf(item)).toEqual([200, 404, 404]);
    await server.context.sweeps.run('dueFiles');
    expect(await statusesOf(item)).toEqual([404, 404, 404]);
  });

  it('takes the files of a process that stopped before it committed, but not while it may still commit', async () => {
    const { context } = server;
    const before = await everythingStored(server);
    await new Promise(
      (stored) => void storeFiles(context, { 'orphan.jpg': photo }, () => new Promise(() => stored(null))),
    );
    await context.sweeps.run('dueFiles');
    expect(await context.files.size('orphan.jpg')).toBe(photo.length);
    server.clock.advance(HOUR);
    await context.sweeps.run('dueFiles');
    expect(await everythingStored(server)).toEqual(before);
  });
});
