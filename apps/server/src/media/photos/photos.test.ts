import fc from 'fast-check';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addPhoto, draftHorse, formOf, testPhoto } from '../../testing/horses';
import { addressesOf, bytesAt, colourAt, colourDistance, download } from '../../testing/storedMedia';
import { startTestServer } from '../../testing/testServer';
import { frameAround } from './framing';

let server, seller;
beforeAll(async () => {
  server = await startTestServer();
  seller = await server.signUp();
});
afterAll(() => server.close());

const add = async (file) => addPhoto(server, seller, (await draftHorse(server, seller)).id, file);
const drawing = (width, height, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`));
const block = (fill, x, y, width, height) =>
  `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;

async function expectColour(url, colour, x?, y?, tolerance = 12) {
  expect(colourDistance(await colourAt(await bytesAt(server, url), x, y), colour)).toBeLessThan(tolerance);
}

async function locatedPhoto() {
  return sharp(await testPhoto())
    .withExif({ IFD0: { Artist: 'Home Farm' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Home Farm</x:xmpmeta>')
    .toBuffer();
}

async function expectNoMetadata(url) {
  const bytes = await bytesAt(server, url);
  const { format, exif, xmp, iptc } = await sharp(bytes).metadata();
  expect({ format, exif, xmp, iptc }).toEqual({ format: 'jpeg' });
  expect(bytes.includes('Home Farm')).toBe(false);
}

it('serves no location in any size of a photo', async () => {
  const file = await locatedPhoto();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  for (const url of addressesOf(await add(file))) await expectNoMetadata(url);
});

it('serves an avatar with no location, and deletes it when it is replaced or removed', async () => {
  const put = async () =>
    (await server.request('PUT', '/me/avatar', { as: seller, body: formOf({ file: await locatedPhoto() }) })).json();
  const first = await put();
  await expectNoMetadata(first.avatarUrl);
  const second = await put();
  expect((await download(server, first.avatarUrl)).statusCode).toBe(404);
  expect((await server.request('DELETE', '/me/avatar', { as: seller })).json()).toEqual({ ...second, avatarUrl: null });
  expect((await download(server, second.avatarUrl)).statusCode).toBe(404);
});

// Where the stored top left and top right corners belong once upright, as the EXIF standard defines each value.
const [TL, TR, BL, BR] = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.1, 0.9],
  [0.9, 0.9],
];
it.each([
  [1, TL, TR],
  [2, TR, TL],
  [3, BR, BL],
  [4, BL, BR],
  [5, TL, BL],
  [6, TR, BR],
  [7, BR, TR],
  [8, BL, TL],
])('turns EXIF orientation %i upright', async (orientation, red, blue) => {
  const stored = drawing(
    120,
    80,
    block('white', 0, 0, 120, 80) + block('red', 0, 0, 60, 40) + block('blue', 60, 0, 60, 40),
  );
  const item = await add(await stored.withMetadata({ orientation }).jpeg().toBuffer());
  expect([item.width, item.height]).toEqual(orientation < 5 ? [120, 80] : [80, 120]);
  await expectColour(item.url, [255, 0, 0], ...red);
  await expectColour(item.url, [0, 0, 255], ...blue);
});

const CHESTNUT = [180, 80, 40];
it.each([
  ['Display P3', (image) => image.withIccProfile('p3').jpeg({ quality: 100 }), CHESTNUT, 5],
  ['CMYK', (image) => image.withIccProfile('cmyk').toColourspace('cmyk').jpeg(), CHESTNUT, 20],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png(), CHESTNUT, 5],
  ['WebP', (image) => image.webp(), CHESTNUT, 8],
  ['greyscale', (image) => image.toColourspace('b-w').jpeg(), [110, 110, 110], 8],
  ['transparent PNG', (image) => image.ensureAlpha(0).png(), [255, 255, 255], 3],
])('keeps the look of a %s picture', async (_name, encode, colour, tolerance) => {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: `rgb(${CHESTNUT})` } });
  const item = await add(await encode(image).toBuffer());
  for (const url of addressesOf(item)) await expectColour(url, colour, 0.5, 0.5, tolerance);
});

it('makes a whole photo, a sharp card, a square and a placeholder, and never enlarges', async () => {
  const sizesOf = (item) =>
    Promise.all(
      addressesOf(item).map(async (url) => {
        const { width, height } = await sharp(await bytesAt(server, url)).metadata();
        return `${width}x${height}`;
      }),
    );
  const large = await add(await testPhoto({ width: 3000, height: 2000, background: 'red' }));
  expect(await sizesOf(large)).toEqual(['2048x1365', '1080x810', '360x360']);
  expect(thumbHashToAverageRGBA(Buffer.from(large.thumbhash, 'base64')).r).toBeGreaterThan(0.9);
  expect(await sizesOf(await add(await testPhoto()))).toEqual(['80x60', '80x60', '60x60']);
  expect((await add(await testPhoto({ width: 5000, height: 1 }))).width).toBe(2048);
});

it.each([80, 500])('keeps the top of a subject that starts %i pixels down a portrait photo', async (top) => {
  const scene = block('white', 0, 0, 600, 1000) + block('black', 200, top, 200, 480) + block('red', 200, top, 200, 120);
  const { cardUrl } = await add(await drawing(600, 1000, scene).jpeg().toBuffer());
  await expectColour(cardUrl, [255, 0, 0], 0.5, 0.2);
});

it('frames any picture within its edges, as large as the shape allows', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const edge = fc.integer({ min: 1, max: 2048 });
  const property = fc.property(
    share,
    share,
    edge,
    edge,
    fc.constantFrom(1, 4 / 3),
    (top, centreX, width, height, aspect) => {
      const frame = frameAround({ top, centreX }, { width, height }, aspect);
      expect(Math.min(frame.left, frame.top, frame.width - 1, frame.height - 1)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width - frame.left - frame.width, height - frame.top - frame.height)).toBe(0);
    },
  );
  fc.assert(property, { seed: 1 });
});
