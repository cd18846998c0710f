import { launchServer } from '../scripts/support/serverProcess';
import { expectAccessible, openTab, signIn } from './support/steps';
import { expect, test } from './support/test';
import { playingVideos } from './support/videos';

test.use({
  market: async ({}, use) => {
    const settings = { DATA_DIR: `${process.env.EMPTY_DATA_DIR}-demo`, WEB_DIR: process.env.WEB_DIR };
    const demo = await launchServer(settings, { command: 'demo' });
    await use(demo);
    await demo.stop();
  },
});

test('the demo prints a sign-in whose buyer has horses to browse, a Stable and a reply', async ({ page, market }) => {
  const printed = () => /Buyer: (\S+)\s+(\S+)/.exec(market.output.join('\n'));
  await expect.poll(printed).toBeTruthy();
  const [, email, password] = printed();
  await signIn(page, { email, password });
  await expect(page.getByText(/^\d{3} horses$/)).toBeVisible();

  await openTab(page, 'Stable');
  await expect(page.getByText('£1,000 less since saved')).toBeVisible();
  await page.getByRole('button', { name: /^Play .*Silver Fern/ }).click();
  await expect.poll(() => playingVideos(page)).toBe(1);
  await page.keyboard.press('Escape');

  await openTab(page, 'Inbox');
  await expect(page.getByRole('link', { name: /Silver Fern/ })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/docs');
  await expect(page.getByText('/listings/{id}').first()).toBeVisible();
});
