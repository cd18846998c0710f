import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addPhoto, draftHorse, publishHorse, testPhoto } from '../testing/horses';
import { addressesOf, bytesAt, colourAt, colourDistance, download } from '../testing/storedMedia';
import { startTestServer } from '../testing/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');
const env = {
  PUBLIC_URL: 'https://horses.example',
  IOS_APP_ID: 'ABCDE12345.example.horses',
  ANDROID_PACKAGE: 'example.horses',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
};

let server, seller;
beforeAll(async () => {
  server = await startTestServer({ env });
  seller = await server.signUp({ displayName: 'Home Farm Yard' });
});
afterAll(() => server.close());

const change = async ({ id }, body) => (await server.request('PATCH', `/listings/${id}`, { as: seller, body })).json();
const pageOf = async ({ shareUrl }) => (await download(server, shareUrl)).body;
const tag = (page, property) => new RegExp(`property="${property}"\\s+content="([^"]*)"`).exec(page)?.[1];

it('shows the facts and three photos, and nothing of the rest, in a small page with no script', async () => {
  const horse = await publishHorse(server, seller, { photos: 4, disciplines: ['eventing', 'dressage'] });
  const response = await download(server, horse.shareUrl, { host: 'elsewhere.example' });
  const page = response.body;
  expect([response.statusCode, response.headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);

  const shown = ['<title>Silver Fern · £9,500</title>', 'Connemara', '8 yrs', '15.2hh', 'Eventing, Dressage'];
  const links = [`horsemarketplace://horse/${horse.id}`, `https://horses.example/horse/${horse.id}`];
  const photos = [horse.cover.cardUrl, ...horse.media.slice(0, 3).map(({ thumbUrl }) => thumbUrl)];
  for (const text of [...shown, ...links, ...photos]) expect(page).toContain(text);

  const withheld = [...addressesOf(horse.media[3]), horse.description, horse.county, 'Home Farm', seller.id];
  for (const text of [...withheld, '<script', 'elsewhere.example']) expect(page).not.toContain(text);
  expect(response.rawPayload.length).toBeLessThan(15_000);
});

it('keeps a name that holds HTML as text, in the page and in its preview tags', async () => {
  const page = await pageOf(await publishHorse(server, seller, { type: 'loan', name: `"></title><b x='$&'>` }));
  expect(page).not.toContain('<b x');
  expect(tag(page, 'og:title')).toBe('&quot;&gt;&lt;/title&gt;&lt;b x=&#39;$&amp;&#39;&gt; · Loan');
});

it('has an absolute 1200 x 630 preview under 300 kB even of noise, which follows the cover', async () => {
  const draft = await draftHorse(server, seller);
  const raw = { width: 1200, height: 630, channels: 3 };
  await addPhoto(
    server,
    seller,
    draft.id,
    await sharp(randomBytes(1200 * 630 * 3), { raw })
      .jpeg()
      .toBuffer(),
  );
  const red = await addPhoto(server, seller, draft.id, await testPhoto({ width: 60, height: 90, background: 'red' }));
  const horse = await change(draft, { status: 'active' });

  const first = tag(await pageOf(horse), 'og:image');
  expect(first).toMatch(/^https:\/\/horses\.example\//);
  const preview = await bytesAt(server, first);
  expect(await sharp(preview).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  expect(preview.length).toBeLessThan(300_000);

  await change(horse, { mediaOrder: [red.id] });
  const page = await pageOf(horse);
  expect(page).toContain(red.cardUrl);
  expect(tag(page, 'og:image')).not.toBe(first);
  expect(colourDistance(await colourAt(await bytesAt(server, tag(page, 'og:image'))), [255, 0, 0])).toBeLessThan(10);
});

it('gives a paused horse, a removed one and an unknown link the same notice, and no preview', async () => {
  const horse = await publishHorse(server, seller);
  const notice = await pageOf({ shareUrl: 'https://horses.example/public/horses/no%00such' });
  expect(notice).toContain('This horse is no longer listed');
  for (const status of ['paused', 'removed']) {
    await change(horse, { status });
    expect(await pageOf(horse)).toBe(notice);
    expect((await download(server, `${horse.shareUrl}/preview.jpg`)).statusCode).toBe(404);
  }
});

it('resolves a link to its listing, also when a sentence has added to it', async () => {
  const horse = await publishHorse(server, seller);
  expect((await download(server, `${horse.shareUrl}/id`)).json()).toEqual({ id: horse.id });
  expect((await download(server, `${horse.shareUrl}).`)).statusCode).toBe(200);
  expect((await server.request('GET', '/public/horses/unknown/id')).statusCode).toBe(404);
});

it('publishes the link-association files for the configured apps', async () => {
  const read = async (name) => (await server.request('GET', `/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details[0].appIDs).toEqual([env.IOS_APP_ID]);
  expect((await read('assetlinks.json'))[0].target).toEqual({
    namespace: 'android_app',
    package_name: env.ANDROID_PACKAGE,
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
