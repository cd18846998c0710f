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

  await test.step('uploads that a drop-out stopped go on by themselves', async () => {
    await context.setOffline(true);
    await expect(button(page, 'Publish')).toBeDisabled();
    await addFiles(page, [await photoFile('third.jpg'), await photoFile('fourth.jpg')]);
    await expect(button(page, 'Retry photo 4')).toBeVisible();
    await expect(page.getByText("Can't connect")).toHaveCount(1);
    await context.setOffline(false);
    await expect(button(page, 'Publish')).toBeEnabled();
  });

  const [first, second, ...others] = (await ownListings())[0].media;
  expect(others).toHaveLength(2);
  await button(page, 'Move photo 2 earlier').press('Enter');
  await expect(button(page, 'Move photo 1 later')).toBeFocused();
  await publish(page);
  expect((await ownListings())[0].media.map(({ id }) => id)).toEqual([second, first, ...others].map(({ id }) => id));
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
  await expect(page.getByText('Video', { exact: true })).toHaveCount(3);
  await expect(button(page, 'Publish')).toBeEnabled({ timeout: 120_000 });
  expect((await ownListings())[0]).toMatchObject({ photoCount: 9, videoCount: 3 });
});

test('a stalled upload can be retried, and unsaved work outlasts a sign-in that ends', async ({ page }) => {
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

  async function endSignInAt(path) {
    for (const refused of [path, '**/auth/refresh']) {
      await page.route(refused, (route) => route.fulfill({ status: 401, json: {} }), { times: 1 });
    }
  }

  await addFiles(page, await photoFile('second.jpg', 'blue'));
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await expect(button(page, 'Publish')).toBeEnabled();
  const [first, second] = (await ownListings())[0].media;
  await button(page, 'Move photo 2 earlier').click();
  await endSignInAt('**/media');
  await addFiles(page, await photoFile('unsent.jpg', 'red'));
  await submitSignIn(page, seller);
  await expect(field(page, 'Name')).toHaveValue('Bramble');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Publish')).toBeEnabled();
  await button(page, 'Save draft').click();
  await expect.poll(ownListings).toMatchObject([{ name: 'Bramble', media: [{ id: second.id }, { id: first.id }, {}] }]);

  await page.getByRole('link', { name: 'Account' }).click();
  await page.getByRole('link', { name: 'Edit seller page' }).click();
  await field(page, 'About').fill('A family yard.');
  await endSignInAt('**/me');
  await button(page, 'Save').click();
  await submitSignIn(page, seller);
  await expect(field(page, 'About')).toHaveValue('A family yard.');
  await button(page, 'Back').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
});

test('what is typed during a slow save is kept, and the next horse starts in the same county', async ({ page }) => {
  await addFiles(page, await photoFile());
  await fillInHorse(page);
  const eventing = page.getByRole('checkbox', { name: 'Eventing' });
  await eventing.click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('checkbox', { name: 'All-rounder' })).toBeFocused();
  await eventing.click();

  const description = field(page, 'Description (optional)');
  const { height } = await description.boundingBox();
  const text = 'Bold and careful.\n'.repeat(9) + 'Good to shoe.';
  await page.route('**/listings/*', (route) => description.fill(text).then(() => route.continue()), { times: 1 });
  await button(page, 'Publish').click();
  await expect(button(page, 'Save changes')).toBeEnabled();
  expect((await description.boundingBox()).height).toBeGreaterThan(height);
  await button(page, 'Save changes').click();
  await expect.poll(ownListings).toMatchObject([{ status: 'active', description: text }]);

  await openTab(page, 'Sell');
  await button(page, 'County: Kent').click();
  await page.getByRole('searchbox', { name: 'Search county' }).fill('glos');
  await page.keyboard.press('Enter');
  await expect(button(page, 'County: Gloucestershire')).toBeFocused();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('photos are dragged into order by a mouse or a held finger, and a swipe scrolls', async ({ page, context }) => {
    await addFiles(page, await Promise.all(['red', 'green', 'blue'].map((colour) => photoFile('a.jpg', colour))));
    await expect(page.getByText('Cover', { exact: true })).toBeVisible();
    await expect(button(page, 'Publish')).toBeEnabled();
    const [red, green, blue] = (await ownListings())[0].media.map(({ id }) => ({ id }));
    const onPhoto = async (number) => {
      const { x, y } = await button(page, `Remove photo ${number}`).boundingBox();
      return { x: x - 20, y: y + 50 };
    };
    const [one, two, three] = await Promise.all([1, 2, 3].map(onPhoto));

    await page.mouse.move(two.x, two.y);
    await page.mouse.down();
    await page.mouse.move(one.x, one.y, { steps: 3 });
    await page.mouse.up();

    const device = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', three);
    await expect.poll(() => onPhoto(3)).not.toEqual(three);
    for (const point of [{ ...three, y: three.y - 80 }, two, one]) await touch('touchMove', point);
    await touch('touchEnd');

    // Sent together, so that a busy machine cannot turn the swipe into a hold.
    const swipe = [30, 60, 90].map((up) => ({ ...two, y: two.y - up }));
    await Promise.all([
      touch('touchStart', two),
      ...swipe.map((point) => touch('touchMove', point)),
      touch('touchEnd'),
    ]);
    await expect.poll(async () => (await onPhoto(1)).y).toBeLessThan(one.y);

    await button(page, 'Save draft').click();
    await expect.poll(ownListings).toMatchObject([{ media: [blue, green, red] }]);
  });
});
