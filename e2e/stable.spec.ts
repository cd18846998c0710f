import { readFile } from 'node:fs/promises';
import { expectAccessible, signIn, submitSignIn, thread } from './support/steps';
import { expect, test } from './support/test';

const PHONE = { width: 390, height: 844 };
test.use({ viewport: PHONE });

const button = (within, name) => within.getByRole('button', { name, exact: typeof name === 'string' });
const row = (page, name) => page.getByRole('group', { name, exact: true });
const openTab = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();
const expectRows = (page, names) =>
  expect
    .poll(() => page.getByRole('group').evaluateAll((rows) => rows.map((each) => each.getAttribute('aria-label'))))
    .toEqual(names);

async function setScene(market, adverts) {
  const [seller, buyer] = [await market.signUp('Oak Yard'), await market.signUp()];
  const horses = [];
  for (const advert of adverts) horses.push(await market.publish(seller, advert));
  return {
    seller,
    buyer,
    horses,
    save: ({ id }, body) => market.call(buyer, 'PUT', `/favourites/${id}`, body),
    edit: ({ id }, body) => market.call(seller, 'PATCH', `/listings/${id}`, body),
    held: async () =>
      (await market.call(buyer, 'GET', '/favourites')).items.map(({ listing, note }) => `${listing.name}:${note}`),
  };
}

test('a shortlist can be noted, narrowed, sorted, watched, ticked, and thinned with Undo', async ({ page, market }) => {
  const { seller, buyer, horses, save, edit, held } = await setScene(market, [
    { name: 'Bramble', pricePence: 600_000, breed: 'cob' },
    { name: 'Rusty' },
    { name: 'Sold One' },
    { name: 'Sold Two' },
    { name: 'Silver Fern', pricePence: 1_050_000 },
    { name: 'Midnight', type: 'loan' },
    { name: 'Kilbrack Boy', pricePence: 1_100_000, heightHands: 16.1 },
  ]);
  const [, rusty, soldOne, soldTwo, fern, midnight] = horses;
  for (const clip of ['hector', 'domino']) {
    await market.upload(seller, fern.id, await readFile(`apps/server/demo-clips/${clip}.mp4`), { kind: 'video' });
  }
  for (const horse of horses) await save(horse, { note: { Rusty: 'Ring Sam', 'Silver Fern': 'Viewing' }[horse.name] });
  await edit(fern, { pricePence: 950_000 });
  await edit(rusty, { status: 'paused' });
  for (const horse of [soldOne, soldTwo]) await edit(horse, { status: 'removed' });
  const newestFirst = horses.map(({ name }) => name).reverse();

  await test.step('its address opens it while signed in', async () => {
    await signIn(page, buyer, '/stable');
    await expectRows(page, newestFirst);
    await expect(page).toHaveURL('/stable');
    await expect(row(page, 'Silver Fern')).toContainText(
      /£9,500£1,000 less since saved15\.2hh\s·\s8\syrs\s·\sMareConnemara\s·\sSurrey/,
    );
    await expect(row(page, 'Rusty')).toContainText('No longer available');
    await expect(row(page, 'Rusty').getByRole('checkbox')).toHaveCount(0);
  });

  await test.step('a note carries on from its end, and saves as it is typed', async () => {
    await button(page, 'Your note on Silver Fern: Viewing').press('Enter');
    await expect(page.getByRole('textbox', { name: 'Your note' })).toBeFocused();
    await page.keyboard.type(' on Saturday');
    await expect.poll(held).toContain('Silver Fern:Viewing on Saturday');
    await expectAccessible(page);
    await page.keyboard.type(', 10:00');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Your note on Silver Fern: Viewing on Saturday, 10:00')).toBeFocused();
  });

  await test.step('Undo brings back the note, the saved price and the place', async () => {
    await button(page, 'Remove Silver Fern from Stable').click();
    await expect.poll(held).toHaveLength(6);
    await button(page, 'Undo').click();
    await expect.poll(async () => (await held())[2]).toBe('Silver Fern:Viewing on Saturday, 10:00');
    await expectRows(page, newestFirst);
    await expect(row(page, 'Silver Fern')).toContainText('£1,000 less since saved');

    await button(page, 'Clear').click();
    await expectRows(page, ['Kilbrack Boy', 'Midnight', 'Silver Fern', 'Rusty', 'Bramble']);
    await button(page, 'Undo').click();
    await expectRows(page, newestFirst);
  });

  await test.step('videos play over the Stable, and stop when closed', async () => {
    await button(page, 'Play videos of Silver Fern').click();
    const video = page.locator('video');
    const first = await video.getAttribute('src');
    await page.getByRole('radio', { name: 'Video 2' }).click();
    await expect(video).not.toHaveAttribute('src', first);
    await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
    await button(page, 'Close').click();
    await expect(video).toHaveCount(0);
  });

  await test.step('a word narrows it, and it sorts', async () => {
    await page.getByRole('searchbox', { name: 'Search your Stable' }).fill('saturday');
    await expectRows(page, ['Silver Fern']);
    await button(page, 'Clear search').click();
    await button(page, 'Sort: Newest').click();
    await page.getByRole('radio', { name: 'Price low to high' }).click();
    await expectRows(page, ['Bramble', 'Silver Fern', 'Kilbrack Boy', 'Midnight', 'Sold Two', 'Sold One', 'Rusty']);
  });

  await test.step('Compare needs two or three ticks, which survive leaving the tab', async () => {
    const tick = (name) => page.getByRole('checkbox', { name: `Compare ${name}` });
    await tick('Bramble').press('Space');
    await expect(button(page, 'Compare')).toBeDisabled();
    for (const name of ['Silver Fern', 'Midnight', 'Kilbrack Boy']) await tick(name).click();
    await expect(page.getByText('You can compare 3 horses at a time. Untick one first.')).toBeVisible();
    await expect(tick('Kilbrack Boy')).not.toBeChecked();
    await expectAccessible(page);

    await openTab(page, 'Browse');
    await edit(rusty, { status: 'active' });
    await openTab(page, 'Stable');
    await expect(button(page, 'Compare 3')).toBeEnabled();
    await expect(tick('Rusty')).toBeVisible();
    await expect(row(page, 'Rusty')).toContainText('Ring Sam');
  });

  await test.step('a horse whose owner has been messaged leads to that conversation', async () => {
    await button(page, 'Message the owner of Midnight').click();
    await expect(page).toHaveURL(new RegExp(`/enquire/${midnight.id}|/conversation/`));
    await page.getByRole('textbox').fill('Does she hack alone?');
    await button(page, /^Send/).click();
    await button(page, 'Back').click();
    await row(page, 'Midnight')
      .getByRole('link', { name: /^Messaged/ })
      .click();
    await expect(thread(page).getByText('Does she hack alone?')).toBeVisible();
  });
});

test('hearts and notes made offline reach the server and a second device', async ({
  page,
  context,
  market,
  anotherDevice,
}) => {
  const { buyer, horses, save, edit, held } = await setScene(market, [
    { name: 'Ash' },
    { name: 'Clover' },
    { name: 'Rusty' },
  ]);
  const [ash, , rusty] = horses;
  await save(ash);

  // The account holds Ash already, so a heart that resumed as a toggle would remove it.
  const second = await anotherDevice({ viewport: PHONE });
  await second.goto('/welcome');
  await button(second, 'Continue as guest').click();
  await button(second, 'Save Ash').click();
  await submitSignIn(second, buyer);
  await expect(button(second, 'Remove Ash from Stable')).toBeVisible();

  await signIn(page, buyer, '/');
  await expect
    .poll(() => page.evaluate((url) => performance.getEntriesByName(url).length, ash.cover.thumbUrl))
    .toBeGreaterThan(0);
  await expect(button(page, 'Save Rusty')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Save Rusty').click();
  await button(page, 'Save Clover').click();
  await openTab(page, 'Stable');
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expectRows(page, ['Clover', 'Rusty', 'Ash']);
  for (const name of ['Clover', 'Ash']) {
    const photo = row(page, name).locator('img[src^="http"]');
    await expect.poll(() => photo.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  }
  await button(page, 'Add a note on Clover').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('No signal at the yard');
  await button(page, 'Done').click();
  await button(page, 'Remove Rusty from Stable').click();
  await button(page, 'Undo').click();
  await expectRows(page, ['Clover', 'Rusty', 'Ash']);

  await edit(rusty, { status: 'paused' });
  expect(await held()).toEqual(['Ash:']);
  await context.setOffline(false);
  await expect(page.getByText(/^Rusty was not .* This horse is no longer available$/)).toBeVisible();
  await expectRows(page, ['Clover', 'Ash']);
  await expect.poll(held).toEqual(['Clover:No signal at the yard', 'Ash:']);

  await openTab(second, 'Stable');
  await expect(row(second, 'Clover')).toContainText('No signal at the yard');
  for (const name of ['Clover', 'Ash']) await button(second, `Remove ${name} from Stable`).click();
  await expect(second.getByText('Tap the heart on any horse to keep it here.')).toBeVisible();
  await openTab(second, 'Browse');
  await expect(button(second, 'Save Ash')).toBeVisible();
});
