import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { draftHorse, upload } from '../testing/horses';
import { addressesOf, bytesAt } from '../testing/storedMedia';
import { startTestServer } from '../testing/testServer';

const { SAMPLES_DIR } = process.env;
const folder = SAMPLES_DIR && join(SAMPLES_DIR, 'phone-media');
const named = (pattern) => (folder ? readdirSync(folder).filter((name) => pattern.test(name)) : []);

describe.runIf(folder)('files from real phones', () => {
  let server, seller;
  beforeAll(async () => {
    server = await startTestServer();
    seller = await server.signUp();
  });
  afterAll(() => server.close());

  const read = (name) => readFileSync(join(folder, name));
  const send = async (file) => upload(server, seller, { listingId: (await draftHorse(server, seller)).id }, file);
  const sketchOf = (picture) =>
    sharp(picture, { autoOrient: true })
      .flatten({ background: 'white' })
      .resize(8, 8, { fit: 'fill' })
      .raw()
      .toBuffer();

  it.each(named(/\.(jpg|png|webp|heic)$/))('%s is served upright in sRGB, with no metadata', async (name) => {
    const original = read(name);
    const item = (await send(original)).json();
    const { width, height } = (await sharp(original).metadata()).autoOrient;
    expect(item.width / item.height).toBeCloseTo(width / height, 2);
    for (const url of addressesOf(item)) {
      const { format, space, exif, xmp, iptc, icc } = await sharp(await bytesAt(server, url)).metadata();
      expect({ format, space, exif, xmp, iptc, icc }).toEqual({ format: 'jpeg', space: 'srgb' });
    }
  });

  it('shows the same picture for all eight orientations', async () => {
    const names = named(/^orientation-/);
    expect(names).toHaveLength(8);
    const upright = await sketchOf(read('orientation-1.jpg'));
    for (const name of names) {
      const served = await sketchOf(await bytesAt(server, (await send(read(name))).json().url));
      expect(Math.max(...served.map((value, at) => Math.abs(value - upright[at])))).toBeLessThan(20);
    }
  });

  it.each(named(/\.(mp4|mov)$/))('%s keeps its rotation and sound, and loses its location', async (name) => {
    const original = read(name);
    const served = await bytesAt(server, (await send(original)).json().url);
    const [before, after] = [original, served].map(
      (bytes) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS }),
    );
    const summarise = async (input) => ({
      rotation: await (await input.getPrimaryVideoTrack()).getRotation(),
      frames: (await (await input.getPrimaryVideoTrack()).computePacketStats()).packetCount,
      sound: (await (await input.getPrimaryAudioTrack()).computePacketStats()).packetCount,
    });
    expect(await summarise(after)).toEqual(await summarise(before));
    const coordinates = /[+-]\d\d\.\d{4}[+-]\d{3}\.\d{4}/;
    expect([original, served].map((bytes) => coordinates.test(bytes.toString('latin1')))).toEqual([true, false]);
  });

  it.each(named(/\.(heic|mp4|mov)$/))('%s is refused when cut off', async (name) => {
    const original = read(name);
    expect((await send(original.subarray(0, original.length / 2))).json().code).toBe('damaged_file');
  });
});
