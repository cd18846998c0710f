import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOUR } from '../platform/clock';
import { startTestServer } from '../testing/testServer';
import { loadDemo } from './loadDemo';

const LISTING_COUNT = 12;
const quietly = { listingCount: LISTING_COUNT, report() {} };

let server;
let signIns;
let buyer;
let seller;

const read = async (url, as) => (await server.request('GET', url, { as })).json();
const signIn = async ({ email, password }) =>
  (await server.request('POST', '/auth/login', { body: { email, password } })).json();

// Every test reads a demo that failed part of the way through, and was then loaded again.
beforeAll(async () => {
  server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '0.02', LOG_LEVEL: 'silent' } });
  const { files } = server.context;
  let filesLeft = 50;
  const put = (...file) => (filesLeft-- > 0 ? files.put(...file) : Promise.reject(new Error('The disk failed')));
  await expect(loadDemo({ ...server.context, files: { ...files, put } }, quietly)).rejects.toThrow('/media');

  signIns = await loadDemo(server.context, quietly);
  buyer = await signIn(signIns[0]);
  seller = await signIn(signIns[1]);
});
afterAll(() => server.close());

test('an interrupted load ends with each horse listed once, with its photos and clip', async () => {
  const { items } = await read('/listings?limit=100');
  expect(items).toHaveLength(LISTING_COUNT - 1);
  expect(new Set(items.map(({ name }) => name)).size).toBe(items.length);
  expect(items[0]).toMatchObject({ name: 'Silver Fern', photoCount: 4, videoCount: 1, reducedByPence: 100_000 });
  expect(server.clock.now() - new Date(items[0].publishedAt)).toBe(9 * HOUR);
});

test('its people are labelled as demo, and sellers have a page', async () => {
  expect(buyer.user).toMatchObject({ displayName: 'Alex Morgan (demo)', county: 'Kent' });
  expect(await read(`/sellers/${seller.user.id}`)).toMatchObject({
    displayName: 'Larkmead Sport Horses (demo)',
    about: expect.stringContaining('demo account'),
    avatarUrl: expect.any(String),
  });
});

test("the buyer's Stable has notes, a price cut since saving and a paused horse", async () => {
  const { items } = await read('/favourites', buyer);
  expect(items).toHaveLength(6);
  expect(items[0]).toMatchObject({
    note: expect.stringContaining('Favourite'),
    savedPricePence: 1_050_000,
    listing: { pricePence: 950_000 },
  });
  expect(items.filter(({ available }) => !available).map(({ listing }) => listing.name)).toEqual(['Midnight Rambler']);
});

test('the buyer has one conversation, with an unread reply', async () => {
  expect(await read('/conversations', buyer)).toMatchObject({
    unreadConversations: 1,
    items: [{ horse: { name: 'Silver Fern' }, unread: 1, lastMessage: { senderId: seller.user.id } }],
  });
  expect(await read('/conversations', seller)).toMatchObject({ unreadConversations: 0 });
});

test('a later start loads nothing and gives the same passwords, which only their owner can read', async () => {
  const progress = [];
  expect(await loadDemo(server.context, { report: (line) => progress.push(line) })).toEqual(signIns);
  expect(progress).toEqual([]);
  expect(signIns[0].password).not.toBe(signIns[1].password);
  expect((await stat(join(server.context.settings.dataDir, 'demo.json'))).mode & 0o777).toBe(0o600);
});
