import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { drawnPhotos, photosFromFolder } from './photos';
import { planListings } from './plan';

const [planned] = planListings(new Date('2027-03-01'), 1);
const coloured = (colour) => ({ ...planned, advert: { ...planned.advert, colour, disciplines: ['allRounder'] } });

async function middleOf(photo) {
  const { data } = await sharp(photo)
    .resize(40, 30)
    .extract({ left: 20, top: 17, width: 1, height: 1 })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [...data];
}

async function folderOf(files) {
  const folder = await mkdtemp(join(tmpdir(), 'photos-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes);
  return folder;
}

const photoOfWidth = (width) =>
  sharp({ create: { width, height: 30, channels: 3, background: 'green' } })
    .png()
    .toBuffer();

test("a drawn horse wears its listing's colour", async () => {
  const coatOf = async (colour) => middleOf(await drawnPhotos(coloured(colour), 0));
  expect(Math.max(...(await coatOf('Black')))).toBeLessThan(100);
  expect(Math.min(...(await coatOf('Grey')))).toBeGreaterThan(200);
  const [red, , blue] = await coatOf('Chestnut');
  expect(red).toBeGreaterThan(blue * 2);
});

test("a folder's photos are matched by the whole colour, then by its last word, then taken as they come", async () => {
  const photoOf = await photosFromFolder(
    await folderOf({
      '1-bay.png': await photoOfWidth(41),
      '2 Dark Bay.PNG': await photoOfWidth(42),
      'grey.png': await photoOfWidth(43),
      'grey.txt': 'notes',
    }),
  );
  const widthsFor = (colour) =>
    Promise.all([0, 1, 2].map(async (at) => (await sharp(await photoOf(coloured(colour), at)).metadata()).width));
  expect(await widthsFor('Dark bay')).toEqual([42, 42, 42]);
  expect(await widthsFor('Dapple grey')).toEqual([43, 43, 43]);
  expect((await widthsFor('Dun')).sort()).toEqual([41, 42, 43]);
});

test('a folder that is missing, empty or holds a broken photo is refused with the reason', async () => {
  const empty = await folderOf({});
  await expect(photosFromFolder(join(empty, 'absent'))).rejects.toThrow('must be a folder');
  await expect(photosFromFolder(empty)).rejects.toThrow('no JPEG, PNG or WebP');
  const photoOf = await photosFromFolder(await folderOf({ 'bay.jpg': 'not a photo' }));
  await expect(photoOf(planned, 0)).rejects.toThrow('bay.jpg');
});
