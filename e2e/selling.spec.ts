import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addFiles, fillInHorse, photoFile, publish } from './support/selling';
import { expectAccessible, horseLink, openTab, signIn, submitSignIn } from './support/steps';
import { expect, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

let seller;
let ownListings;
test.beforeEach(async ({ page, market }) => {
  seller = await market.signUp();
  ownListings = async () => (await market.call(seller, 'GET', '/me/listings')).items;
  await signIn(page, seller, '/sell');
});

test('Acceptance check 2: publishing without a photo says so, and keeps the draft', async ({ page }) => {
  await fillInHorse(page);
  await button(page, 'Publish').click();
  await expect(page.getByText('Add at least one photo')).toBeInViewport();
  expect(await ownListings()).toMatchObject([{ name: 'Bramble', status: 'draft', pricePence: 650_000 }]);

  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Bramble');
});

test('Acceptance check 3: 14.2 hands is listed under Ponies for sale', async ({ page }) => {
  await addFiles(page, await photoFile());
  await fillInHorse(page, { height: '14.2' });
  await expect(page.getByText('14.2hh: listed under Ponies for sale.')).toBeVisible();
  await publish(page);

  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: /^Horses for sale\D*0/ })).toBeChecked();
  await expect(horseLink(page, 'Bramble')).toBeHidden();
  await page.getByRole('radio', { name: /^Ponies for sale/ }).click();
  await expect(horseLink(page, 'Bramble')).toBeVisible();
});

test('Acceptance check 5: 15.5 hands is refused beside the field', async ({ page }) => {
  await field(page, 'Height').fill('15.5');
  await button(page, 'Save draft').click();
  await expect(field(page, 'Height')).toHaveAccessibleDescription(/inches, 0 to 3/);
  await expect(field(page, 'Height')).toHaveValue('15.5');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Height')).toHaveValue('15.5');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await ownListings()).toEqual([]);
});

test('a failed upload blocks Publish and retries without a duplicate, and a reorder changes the cover', async ({
  page,
  context,
}) => {
  await fillInHorse(page);
  await addFiles(page, await photoFile('first.jpg', 'red'));
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();

  // The file arrives, but the app hears a failure in place of the reply.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      XMLHttpRequest.prototype.send = send;
      this.onload = this.onerror;
      send.call(this, body);
    };
  });
  await addFiles(page, await photoFile('second.jpg', 'blue'));
  await expect(button(page, 'Retry photo 2')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Retry photo 2').click();
  await expect(button(page, 'Publish')).toBeEnabled();

  await context.setOffline(true);
  await expect(button(page, 'Publish')).toBeDisabled();
  await context.setOffline(false);

  const [first, second, ...others] = (await ownListings())[0].media;
  expect(others).toEqual([]);
  await button(page, 'Move photo 2 earlier').click();
  await publish(page);
  expect(await ownListings()).toMatchObject([{ cover: { cardUrl: second.cardUrl }, media: [{}, { id: first.id }] }]);
});

test('files that are too large, too many, cut off or not media are explained, and leave the form intact', async ({
  page,
}) => {
  const photo = await photoFile();
  await field(page, 'Name').fill('Bramble');
  await addFiles(page, [
    { ...photo, name: 'huge.jpg', buffer: Buffer.alloc(15 * 2 ** 20 + 1) },
    { ...photo, name: 'cut.jpg', buffer: photo.buffer.subarray(0, photo.buffer.length - 300) },
    { name: 'passport.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7 not a photo at all') },
  ]);
  for (const name of ['huge.jpg', 'cut.jpg', 'passport.pdf']) await expect(page.getByText(`${name}: `)).toBeVisible();
  expect((await ownListings())[0].media).toEqual([]);

  await addFiles(page, Array(11).fill(photo));
  await expect(page.getByText('A listing can have at most 10 photos')).toBeVisible();
  await expect(button(page, 'Publish')).toBeEnabled();
  expect((await ownListings())[0].media).toHaveLength(10);
  await expect(field(page, 'Name')).toHaveValue('Bramble');
});

test('Acceptance check 11: a paused listing leaves Browse and its share page', async ({
  page,
  market,
  anotherDevice,
}) => {
  const { id, shareUrl, media } = await market.publish(seller, { photos: 2 });
  await page.goto('/');
  await expect(horseLink(page, 'Silver Fern')).toBeVisible();
  await openTab(page, 'My Listings');
  await button(page, 'Pause Silver Fern').click();
  await expect(page.getByText('Paused')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Browse');
  await expect(horseLink(page, 'Silver Fern')).toBeHidden();

  const visitor = await anotherDevice();
  await visitor.goto(shareUrl);
  await expect(visitor.getByText('This horse is no longer listed')).toBeVisible();
  await visitor.goto(`/horse/${id}`);
  await expect(visitor.getByText('No longer available')).toBeVisible();

  await openTab(page, 'My Listings');
  await button(page, 'Resume Silver Fern').click();
  await page.getByRole('link', { name: 'Edit Silver Fern' }).click();
  await field(page, 'Price').fill('8.5k');
  // A photo deleted on another device must not stop the save.
  await market.call(seller, 'DELETE', `/media/${media[1].id}`);
  await button(page, 'Save changes').click();
  await expect(horseLink(page, 'Silver Fern')).toContainText(/Active.*£8,500/);
  await button(page, 'Delete Silver Fern').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No listings yet')).toBeVisible();
});

test('real phone files are accepted', async ({ page }) => {
  test.skip(!process.env.SAMPLES_DIR, 'Needs SAMPLES_DIR');
  const folder = join(process.env.SAMPLES_DIR, 'phone-media');
  const files = (pattern) => readdirSync(folder).flatMap((name) => (pattern.test(name) ? join(folder, name) : []));
  await addFiles(page, files(/^(?!orientation-[1-57])[^.]+\.(jpg|heic|png|webp)$/));
  await addFiles(page, files(/\.(mp4|mov)$/), 'Add videos');
  await expect(page.getByText('Video', { exact: true })).toHaveCount(3, { timeout: 120_000 });
  expect((await ownListings())[0]).toMatchObject({ photoCount: 9, videoCount: 3 });
});

test('a stalled upload can be retried, and typing outlasts a sign-in that ends', async ({ page }) => {
  await page.clock.install();
  await page.reload();
  await field(page, 'Name').fill('Bramble');
  await page.route('**/media', () => {}, { times: 1 });
  const stalled = page.waitForRequest('**/media');
  await addFiles(page, await photoFile());
  await stalled;
  await page.clock.fastForward('01:01');
  await button(page, 'Retry photo 1').click();
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();

  for (const path of ['**/listings/*', '**/auth/refresh']) {
    await page.route(path, (route) => route.fulfill({ status: 401, json: {} }), { times: 1 });
  }
  await button(page, 'Save draft').click();
  await submitSignIn(page, seller);
  await expect(field(page, 'Name')).toHaveValue('Bramble');
  await button(page, 'Back').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
});

test('dragging a photo to the front makes it the cover', async ({ page }) => {
  await addFiles(page, [await photoFile('first.jpg', 'red'), await photoFile('second.jpg', 'blue')]);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await expect(button(page, 'Publish')).toBeEnabled();
  const [, second] = (await ownListings())[0].media;
  const tiles = page.locator('div[draggable=true]');
  await tiles.last().dragTo(tiles.first());
  await button(page, 'Save draft').click();
  await expect.poll(ownListings).toMatchObject([{ cover: { cardUrl: second.cardUrl } }]);
});
