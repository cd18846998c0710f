import { expectAccessible } from './support/steps';
import { expect, test } from './support/test';

const LATER_CODE = '**/laterCode-*.js';

test('a guest moves between tabs and links, and Browse keeps its search', async ({ page, context }) => {
  const link = (name) => page.getByRole('navigation').getByRole('link', { name, exact: true });
  const laterCode = page.waitForResponse(LATER_CODE);
  await page.goto('/?q=cob');
  await (await laterCode).finished();

  await link('Stable').click();
  await expect(page).toHaveTitle('Stable · Horse Marketplace');
  await expect(link('Stable')).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('heading', { name: 'Sign in to keep a Stable' })).toBeVisible();
  await expect(page.getByRole('main')).toHaveCount(1);
  await expectAccessible(page);

  await context.route(LATER_CODE, (route) => route.abort());
  await page.getByRole('link', { name: 'Sign in' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
  await context.unroute(LATER_CODE);
  await page.goBack();

  await link('Browse').click();
  await expect(page).toHaveURL(/\/\?q=cob$/);

  await page.goto('/no-such-page');
  await expect(page.getByRole('heading', { name: 'There is nothing here' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(link('Browse')).toHaveAttribute('aria-current', 'page');
});
