import { expectAccessible, signIn } from './support/steps';
import { expect, test } from './support/test';
import { addVideo, playingVideos } from './support/videos';

test.use({ viewport: { width: 360, height: 740 }, permissions: ['clipboard-read', 'clipboard-write'] });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const row = (page, name) => page.getByRole('row').filter({ has: page.getByRole('rowheader', { name, exact: true }) });

let horses;
test.beforeEach(async ({ page, market }) => {
  const [seller, buyer] = await Promise.all([market.signUp(), market.signUp()]);
  horses = [];
  for (const facts of [
    { name: 'Silver Fern', photos: 2, traits: ['noviceRide'] },
    {
      name: 'Kilbrack Boy of the Long Meadow Stud',
      pricePence: 1_100_000,
      heightHands: 16.1,
      breed: 'irishSportHorse',
    },
    { name: 'Midnight', type: 'loan', county: 'Kent' },
    { name: 'Bramble' },
  ]) {
    const horse = await market.publish(seller, facts);
    if (horses.push(horse) < 3) await addVideo(market, seller, horse.id);
    await market.call(buyer, 'PUT', `/favourites/${horse.id}`, { note: `Private thoughts ${horses.length}` });
  }
  await signIn(page, buyer, '/stable');
  for (const { name } of horses.slice(0, 3)) await page.getByRole('checkbox', { name: `Compare ${name}` }).click();
  await button(page, 'Compare 3').click();
});

test('Acceptance check 7: three ticked horses give three columns with matching rows', async ({ page }) => {
  await expect(page.getByRole('cell', { name: 'Price: Silver Fern, £9,500, Lowest' })).toBeVisible();
  await expect(row(page, 'Price').getByRole('cell')).toHaveText([/£9,500/, /£11,000£1,500 more/, /LoanFull loan/]);

  const edges = new Set();
  for (const name of [
    'Price',
    'Age',
    'Height',
    'Breed',
    'Discipline',
    'Sex',
    'County',
    'Seller says: Novice ride',
    'Your note',
  ]) {
    const boxes = await row(page, name)
      .getByRole('cell')
      .evaluateAll((cells) => cells.map((cell) => cell.getBoundingClientRect().toJSON()));
    expect(boxes).toHaveLength(3);
    expect(new Set(boxes.map(({ top }) => top)).size).toBe(1);
    expect(boxes[2].right).toBeLessThanOrEqual(360);
    edges.add(boxes.map(({ left }) => Math.round(left)).join());
  }
  expect(edges.size).toBe(1);
  await expectAccessible(page);

  await row(page, 'Your note').scrollIntoViewIfNeeded();
  await expect(page.getByRole('link', { name: 'Midnight', exact: true })).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Differences only' }).click();
  await expect(row(page, 'Sex')).toBeHidden();
  await expect(row(page, 'Height')).toBeVisible();
});

test('columns play one video at a time, step through photos, swap, and are shared without notes', async ({ page }) => {
  await expect(button(page, 'Play video of Midnight')).toBeHidden();
  for (const { name } of horses.slice(0, 2)) {
    await button(page, `Play video of ${name}`).click();
    await expect.poll(() => playingVideos(page)).toBe(1);
    await expect(page.locator('video')).toHaveAccessibleName(`video of ${name}`);
  }
  await button(page, 'Show photo 1 of 2 of Silver Fern').click();
  await button(page, 'Show photo 2 of 2 of Silver Fern').click();
  await expect(page.locator(`img[src="${horses[0].media[1].url}"]`)).toHaveCSS('object-fit', 'contain');

  await button(page, 'Share this comparison').click();
  await expect(page.getByText('Copied, ready to paste')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain(`Silver Fern: £9,500, 8 yrs, 15.2hh\n${horses[0].shareUrl}`);
  expect(shared).not.toContain('Private');

  await button(page, 'Swap Midnight').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Bramble/ })
    .click();
  await button(page, 'Drop Silver Fern from the comparison').click();
  await expect(row(page, 'Your note').getByRole('cell')).toHaveText(['Private thoughts 2', 'Private thoughts 4']);

  await button(page, 'Message the owner of Bramble').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a slow video shows that it is loading, and it and a photo recover from a drop-out', async ({ page, context }) => {
  const { cardUrl, thumbUrl } = horses[2].cover;
  const isPicture = ({ href }) => [cardUrl, thumbUrl].includes(href);
  const picture = page.locator(`img[src="${cardUrl}"], img[src="${thumbUrl}"]`).last();
  await context.route(isPicture, (route) => route.abort());
  await page.reload();

  let drop;
  const dropped = new Promise((resolve) => (drop = resolve));
  await context.route('**/*.mp4', (route) => dropped.then(() => route.abort()), { times: 1 });
  await button(page, 'Play video of Silver Fern').click();
  await expect(page.getByRole('progressbar', { name: 'Loading video of Silver Fern' })).toBeVisible();
  await context.setOffline(true);
  drop();
  await expect(page.getByText('Videos need a connection')).toBeVisible();
  await expect(picture).toHaveJSProperty('naturalWidth', 0);
  await context.unroute(isPicture);
  await context.setOffline(false);
  await expect.poll(() => playingVideos(page)).toBe(1);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});

test('at 200% text no price or title breaks across lines, and Account stays in reach', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  const linesOf = (text) =>
    text.evaluate((element) => Math.round(element.offsetHeight / parseFloat(getComputedStyle(element).lineHeight)));
  const price = row(page, 'Price').getByText('£11,000');
  await expect(price).toHaveCSS('font-size', '34px');
  expect(await linesOf(price)).toBe(1);
  expect(await linesOf(page.getByRole('heading', { name: 'Compare' }))).toBe(1);

  await page.goto('/');
  await expect(page.getByRole('link', { name: 'Account' })).toBeInViewport({ ratio: 1 });
});
