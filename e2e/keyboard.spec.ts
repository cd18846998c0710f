import { button, card, keywordField, side } from './browse/page';
import { expectAccessible } from './support/steps';
import { expect, test } from './support/test';

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

const expectLanded = (page) => expect(page.locator('[data-landing]:focus')).toBeVisible();

test('a keyboard alone filters, opens a horse and comes back to its card', async ({ page, market }) => {
  await market.publish(await market.signUp(), { photos: 2 });
  await page.goto('/');
  await expect(card(page, 'Silver Fern')).toBeVisible();

  await test.step('the dock comes before the list, and still stands at the foot with its ring inside', async () => {
    await press(page, 'Tab');
    const first = page.getByRole('navigation').getByRole('link', { name: 'Browse' });
    await expect(first).toBeFocused();
    await expect(first).toHaveCSS('outline-offset', '-3px');
    const { y, height } = await first.boundingBox();
    expect(y + height).toBe(page.viewportSize().height);
  });

  await test.step('the arrows move through the switch', async () => {
    await side(page, 'Horses for sale').press('ArrowLeft');
    await expect(side(page, 'For loan')).toBeFocused();
  });

  await test.step('the counties are one stop for Tab, and the sheet gives the focus back', async () => {
    await button(page, 'Set your county').press('Enter');
    await expect(button(page, 'Close')).toBeFocused();
    await expect(page.getByRole('dialog').locator('[role=radio][tabindex="0"]')).toHaveCount(1);
    await expectAccessible(page);
    await press(page, 'Tab', 'Tab', 'ArrowDown', 'Space');
    await expect(button(page, 'Your county: From Leicestershire')).toBeFocused();
  });

  await test.step('the chip for nearby horses keeps the focus as it turns into the county', async () => {
    await button(page, 'Filters').press('Enter');
    await button(page, 'County Any').press('Enter');
    await press(page, 'Tab', 'Enter');
    await expect(button(page, 'Remove Leicestershire')).toBeFocused();
    await press(page, 'Escape');
    await expect(button(page, 'Filters')).toBeFocused();
  });

  await test.step('a new screen takes the focus, and the arrows turn its photos', async () => {
    await card(page, 'Silver Fern').press('Enter');
    await expect(page).toHaveTitle(/^Silver Fern/);
    await expectLanded(page);
    await press(page, 'Tab');
    await expect(button(page, 'Back')).toBeFocused();

    const whole = (place) => page.getByRole('img', { name: `Silver Fern, photo ${place} of 2` });
    await button(page, 'Open photo 2 of Silver Fern').press('Enter');
    await expect(whole(2)).toBeInViewport({ ratio: 0.9 });
    await expect(button(page, 'Close')).toBeFocused();
    await expectAccessible(page);
    await press(page, 'ArrowLeft');
    await expect(whole(1)).toBeInViewport({ ratio: 0.9 });
    await press(page, 'Escape');
  });

  await test.step('the keys scroll a screen after a click on its words', async () => {
    await page.setViewportSize({ width: 390, height: 500 });
    const name = page.getByRole('heading', { name: 'Silver Fern', exact: true });
    await name.click();
    await press(page, 'End');
    await expect(name).not.toBeInViewport();
  });

  await test.step('joining starts at the name, and going back finds each control again', async () => {
    await button(page, 'Save Silver Fern').press('Enter');
    await expect(page).toHaveTitle(/^Welcome/);
    await expectLanded(page);
    await press(page, 'End');
    await expect(button(page, 'Continue as guest')).toBeInViewport();
    await button(page, 'Create an account').press('Enter');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await expect(page.getByText('Join to save this horse.')).toBeVisible();
    await button(page, 'Continue as guest').press('Enter');
    await expect(button(page, 'Save Silver Fern')).toBeFocused();
    await button(page, 'Back').press('Enter');
    await expect(card(page, 'Silver Fern')).toBeFocused();
  });

  await test.step('a wide window lets Tab skip the filter column', async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await button(page, 'Skip the filters').press('Enter');
    await press(page, 'Tab');
    await expect(keywordField(page)).toBeFocused();
  });
});

test('at 200% text, no words spill from a card, and the share page’s buttons cover nothing', async ({
  page,
  market,
}) => {
  const seller = await market.signUp();
  const { shareUrl } = await market.publish(seller, { name: 'Glynmeillion Jack', pricePence: 12_500_000 });
  const { id } = await market.call(seller, 'GET', '/me');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  for (const [width, path] of [
    [1280, '/'],
    [360, `/seller/${id}`],
  ] as const) {
    await page.setViewportSize({ width, height: 800 });
    await page.goto(path);
    const tile = card(page, 'Glynmeillion Jack');
    await expect(tile.getByText('Glynmeillion Jack')).toHaveCSS('font-size', '34px');
    expect(await tile.evaluate((link) => link.scrollWidth - link.clientWidth)).toBe(0);
  }

  await page.goto(shareUrl);
  await expect(page.getByRole('main').getByText('£125,000')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in the app' })).not.toBeInViewport();
});
