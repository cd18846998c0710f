import { addFiles, choose, photoFile } from './support/selling';
import { expectAccessible, horseLink, signIn } from './support/steps';
import { expect, test } from './support/test';
import { addVideo, playingVideos } from './support/videos';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Acceptance check 10: the shared link shows the cover, price and 3 photos, and no way to message', async ({
  page,
  market,
  anotherDevice,
}) => {
  const { id, media } = await market.publish(await market.signUp('Sam Seller'), { photos: 4 });
  await page.goto(`/horse/${id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();

  const desktop = await anotherDevice({ viewport: { width: 1280, height: 800 } });
  await desktop.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(desktop.getByText('£9,500')).toBeVisible();
  const shown = await desktop.locator('img').evaluateAll((images) => images.map(({ src }) => src).join());
  expect(media.map(({ cardUrl }) => shown.includes(cardUrl.replace(/-card\.\w+$/, '')))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  await expect(desktop.locator('body')).not.toContainText(/message|Sam Seller/i);
  await expectAccessible(desktop);

  await desktop.goto('/public/horses/no-such-horse');
  await expect(desktop.getByText('This horse is no longer listed')).toBeVisible();
  await expectAccessible(desktop);
});

test('a profile opens from what the card knows, shows photos whole, and stops its video', async ({ page, market }) => {
  const seller = await market.signUp();
  const { id } = await market.publish(seller, { traits: ['hacksAlone'], disciplines: ['allRounder', 'showJumping'] });
  await addVideo(market, seller, id);
  await page.goto('/');

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(`**/listings/${id}`, (route) => held.then(() => route.continue()));
  await horseLink(page, 'Silver Fern').click();
  await expect(page.getByText('15.2hh (157 cm)')).toBeVisible();
  await expect(page.getByText('Hacks alone')).toBeHidden();
  release();
  await expect(page.getByText('Hacks alone')).toBeVisible();
  await expectAccessible(page);
  const [colour, discipline] = await Promise.all(
    ['Colour', 'Discipline'].map((label) => page.getByText(label, { exact: true }).boundingBox()),
  );
  expect(discipline.y).toBe(colour.y);

  await page.getByRole('button', { name: 'Open photo 1 of Silver Fern' }).click();
  await expect(page.getByRole('img', { name: 'Silver Fern, photo 1 of 1' })).toHaveCSS('object-fit', 'contain');
  await page.keyboard.press('Escape');

  const carousel = page.getByRole('group', { name: 'Photos and videos' });
  const swipeTo = (place) => carousel.evaluate((pages, to) => (pages.scrollLeft = to * pages.clientWidth), place);
  for (const leave of [() => swipeTo(0), () => page.getByRole('link', { name: /Test Rider/ }).click()]) {
    await swipeTo(1);
    await page.getByRole('button', { name: 'Play video 1 of Silver Fern' }).click();
    await expect.poll(() => playingVideos(page)).toBe(1);
    await leave();
    await expect(page.locator('video')).toHaveCount(0);
  }
});

test('Acceptance check 12: an http link to another site is rejected as the YouTube link', async ({ page, market }) => {
  const seller = await market.signUp();
  await market.publish(seller);
  await signIn(page, seller, '/account');
  await page.getByRole('switch', { name: /Notifications/ }).click();
  await expect.poll(async () => (await market.call(seller, 'GET', '/me')).notificationsOn).toBe(false);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Edit seller page' }).click();
  const link = page.getByRole('textbox', { name: 'YouTube link' });
  await link.fill('http://example.com/my-horses');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(link).toHaveAccessibleDescription('Enter an https link on youtube.com or youtu.be');
  expect((await market.call(seller, 'GET', '/me')).youtubeUrl).toBeNull();

  await link.fill('https://www.youtube.com/@yard');
  await page.getByRole('textbox', { name: 'About' }).fill('A small family yard.');
  await choose(page, 'County', 'Devon');
  await addFiles(page, await photoFile(), 'Add a photo');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('link', { name: 'View seller page' }).click();
  await expect(page.getByText('A small family yard.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'YouTube' })).toBeVisible();
  await expect(horseLink(page, 'Silver Fern')).toBeVisible();
  await expectAccessible(page);
});
