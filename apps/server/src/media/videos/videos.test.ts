import { eq, sql } from 'drizzle-orm';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { listings } from '../../listings/tables';
import { readSchemas } from '../../operator/backup/schema';
import { DAY } from '../../platform/clock';
import { addPhoto, draftHorse, formOf, upload } from '../../testing/horses';
import { addressesOf, bytesAt, colourAt, colourDistance, download, everythingStored } from '../../testing/storedMedia';
import { startTestServer } from '../../testing/testServer';

const LOCATION = '+51.2362-000.5704/';
const picture = (seconds) => `-f lavfi -i color=red:64x48:r=2:d=${seconds},drawbox=x=32:w=32:c=blue:t=fill`;
const SOUND = '-f lavfi -i sine=d=3:r=48000';
const TAGGED = `-metadata location=${LOCATION}`;
const RECIPES = {
  'upright.mp4': `${picture(3)} ${SOUND} -movflags +faststart`,
  'turned.mov': `-i upright.mp4 -c copy -metadata:s:v rotate=270 ${TAGGED} -movflags use_metadata_tags`,
  'clip.webm': `${picture(3)} ${SOUND} -c:v libvpx -c:a libvorbis ${TAGGED}`,
  'longest.mp4': picture(90),
  'overlong.mp4': picture(91),
};

/** In a process of its own, since the WebAssembly ffmpeg sets a global. */
async function makeClips() {
  const script = `
    import { loadWasmFfmpeg } from '${new URL('wasmFfmpeg.ts', import.meta.url)}';
    const ffmpeg = await loadWasmFfmpeg();
    console.log(JSON.stringify(Object.entries(${JSON.stringify(RECIPES)}).map(([name, recipe]) => {
      ffmpeg.exec(...recipe.split(' '), name);
      return [name, Buffer.from(ffmpeg.FS.readFile(name)).toString('base64')];
    })));`;
  const { stdout } = await promisify(execFile)(process.execPath, ['--import=tsx', '--input-type=module', '-e', script]);
  return Object.fromEntries(JSON.parse(stdout).map(([name, data]) => [name, Buffer.from(data, 'base64')]));
}

let server, seller, clips, listingId;
beforeAll(async () => {
  [server, clips] = await Promise.all([startTestServer(), makeClips()]);
  seller = await server.signUp();
});
beforeEach(async () => void ({ id: listingId } = await draftHorse(server, seller)));
afterEach(() => vi.unstubAllEnvs());
afterAll(() => server.close());

const send = (file) => upload(server, seller, { listingId, kind: 'video' }, file);
const storedRow = async () => (await server.context.db.select().from(listings).where(eq(listings.id, listingId)))[0];
const listing = async () => (await server.request('GET', `/listings/${listingId}`, { as: seller })).json();
const hasLocation = (bytes) => bytes.includes(LOCATION);

async function describeVideo(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const codecs = await Promise.all((await input.getTracks()).map((track) => track.getCodec()));
  return { codecs, rotation: await (await input.getPrimaryVideoTrack()).getRotation() };
}

it('keeps the rotation and sound, drops the location, makes an upright poster and serves ranges', async () => {
  const original = clips['turned.mov'];
  expect(hasLocation(original)).toBe(true);
  const item = (await send(original)).json();
  expect(item).toMatchObject({ kind: 'video', durationSec: 3, width: 48, height: 64 });

  const served = await bytesAt(server, item.url);
  expect(hasLocation(served)).toBe(false);
  expect(await describeVideo(served)).toEqual({ codecs: ['avc', 'aac'], rotation: 90 });
  expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));

  const poster = await bytesAt(server, item.thumbUrl);
  expect(colourDistance(await colourAt(poster, 0.9, 0.1), [255, 0, 0])).toBeLessThan(20);
  expect(colourDistance(await colourAt(poster, 0.1, 0.9), [0, 0, 255])).toBeLessThan(20);

  const start = await download(server, item.url, { range: 'bytes=0-1' });
  expect([start.statusCode, start.rawPayload]).toEqual([206, served.subarray(0, 2)]);
  expect(start.headers).toMatchObject({ 'content-type': 'video/mp4', 'content-range': `bytes 0-1/${served.length}` });
});

it('takes 90 seconds and refuses 91, even behind a header that says less', async () => {
  expect((await send(clips['longest.mp4'])).json().durationSec).toBe(90);
  const lying = Buffer.from(clips['overlong.mp4']);
  for (const box of ['mvhd', 'mdhd']) lying.writeUInt32BE(1000, lying.indexOf(box) + 20);
  const before = await everythingStored(server);
  const response = await send(lying);
  expect([response.statusCode, response.json().message]).toEqual([413, 'A video can be at most 90 seconds long']);
  expect(await everythingStored(server)).toEqual(before);
});

it.each(['upright.mp4', 'turned.mov', 'clip.webm'])('refuses a cut-off %s and keeps nothing of it', async (name) => {
  const before = await everythingStored(server);
  const response = await send(clips[name].subarray(0, clips[name].length * 0.6));
  expect([response.statusCode, response.json().code]).toEqual([400, 'damaged_file']);
  expect(await everythingStored(server)).toEqual(before);
});

it('stops at three videos, takes the cover from a photo behind them, and deletes all with the listing', async () => {
  const responses = await Promise.all(Array.from({ length: 4 }, () => send(clips['upright.mp4'])));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 201, 201, 409]);
  expect((await listing()).cover).toBeNull();
  const photo = await addPhoto(server, seller, listingId);
  const { cover, videoCount, media } = await listing();
  expect([cover.cardUrl, videoCount]).toEqual([photo.cardUrl, 3]);

  await server.request('DELETE', `/listings/${listingId}`, { as: seller });
  for (const url of media.flatMap(addressesOf)) expect((await download(server, url)).statusCode).toBe(404);
});

it('refuses a video as an avatar', async () => {
  const body = formOf({ file: clips['upright.mp4'] });
  expect((await server.request('PUT', '/me/avatar', { as: seller, body })).statusCode).toBe(415);
});

it('serves a WebM as it is, without its location, where there is no system ffmpeg', async () => {
  vi.stubEnv('PATH', server.context.settings.tempDir);
  expect(hasLocation(clips['clip.webm'])).toBe(true);
  const item = (await send(clips['clip.webm'])).json();
  await server.context.sweeps.run('videoConversion');
  expect((await listing()).media).toEqual([item]);
  const served = await download(server, item.url);
  expect([served.headers['content-type'], hasLocation(served.rawPayload)]).toEqual(['video/webm', false]);
  expect((await describeVideo(served.rawPayload)).codecs).toEqual(['vp8', 'vorbis']);
});

it('gives a listing from release 0.1.0 the same copy of its media that an upload does', async () => {
  await addPhoto(server, seller, listingId);
  await send(clips['upright.mp4']);
  await addPhoto(server, seller, listingId);
  const uploaded = await storedRow();
  expect([uploaded.photoKeys.split(' ').length, uploaded.videos.length]).toEqual([2, 1]);

  await server.context.db.update(listings).set({ photoKeys: '', videos: [] });
  await server.context.db.execute(sql.raw(readSchemas()[1].statements.at(-1)));
  expect(await storedRow()).toEqual(uploaded);
});

const hasEncoder = spawnSync('ffmpeg', ['-encoders']).stdout?.includes('libx264');
it.runIf(hasEncoder)('converts a WebM to H.264 with a system ffmpeg, and keeps the old address for a day', async () => {
  const first = (await send(clips['clip.webm'])).json();
  await server.context.sweeps.run('videoConversion');
  const [converted] = (await listing()).media;
  expect((await describeVideo(await bytesAt(server, converted.url))).codecs).toEqual(['avc', 'aac']);
  // A Stable plays from the listing's own copy of its videos.
  expect((await storedRow()).videos).toMatchObject([{ id: first.id, videoFile: 'converted' }]);

  const statusesAfterSweep = async () => {
    await server.context.sweeps.run('dueFiles');
    return Promise.all([first, converted].map(async ({ url }) => (await download(server, url)).statusCode));
  };
  expect(await statusesAfterSweep()).toEqual([200, 200]);
  server.clock.advance(DAY);
  expect(await statusesAfterSweep()).toEqual([404, 200]);
});
