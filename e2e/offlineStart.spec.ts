import { openTab, signIn } from './support/steps';
import { expect, test } from './support/test';

test('with the server gone, a reload still shows Compare, Browse and an unsent message', async ({ page, market }) => {
  const [seller, buyer] = await Promise.all([market.signUp(), market.signUp()]);
  for (const name of ['Ash', 'Clover']) {
    const { id } = await market.publish(seller, { name });
    await market.call(buyer, 'PUT', `/favourites/${id}`, {});
  }
  await signIn(page, buyer);
  await expect(page.getByText('2 horses')).toBeVisible();
  await openTab(page, 'Stable');
  for (const name of ['Ash', 'Clover']) await page.getByRole('checkbox', { name: `Compare ${name}` }).click();
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);

  await market.stop('SIGKILL');
  await page.getByRole('button', { name: 'Compare 2' }).click();
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByRole('cell', { name: /^Price: Clover/ })).toBeVisible();
  const drawing = page.locator('img[src*="standing-horse"]').first();
  await expect.poll(() => drawing.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Message the owner of Ash' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is she good to box?');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('main').getByText('Pending')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('2 horses')).toBeVisible();

  await market.start();
  const lastMessages = async () =>
    (await market.call(seller, 'GET', '/conversations')).items.map(({ lastMessage }) => lastMessage.body);
  await expect.poll(lastMessages).toEqual(['Is she good to box?']);
});

test('while its code is on the way the app says so, and Filters survives a failed download', async ({
  browser,
  baseURL,
}) => {
  // A page of its own, since the app logs the failure.
  const page = await browser.newPage({ baseURL });
  const hold = (path) => new Promise((resolve) => page.route(path, resolve, { times: 1 }));
  const [firstLoad, laterCode] = [hold('**/index-*.js'), hold('**/laterCode-*.js')];
  const caption = () => page.locator('#root').evaluate((root) => getComputedStyle(root, '::before').content);
  await page.goto('/', { waitUntil: 'commit' });
  await expect.poll(caption).toContain('Loading');
  await (await firstLoad).continue();

  const filters = page.getByRole('button', { name: 'Filters', exact: true });
  const download = await laterCode;
  await filters.click();
  await expect(filters).toHaveAttribute('aria-busy', 'true');
  expect(await caption()).toBe('none');
  await download.abort();
  await expect(page.getByText("Can't connect")).toBeVisible();
  await filters.click();
  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
  await page.close();
});

test('Report says when its code does not come, and opens at the next press', async ({ browser, baseURL, market }) => {
  const [seller, buyer] = await Promise.all([market.signUp(), market.signUp()]);
  const { id } = await market.publish(seller);
  const page = await browser.newPage({ baseURL, serviceWorkers: 'block' });
  await signIn(page, buyer, '/health');
  await page.route('**/laterCode-*.js', (route) => route.abort());
  await page.goto(`/horse/${id}`);
  const report = page.getByRole('button', { name: 'Report this listing' });
  await report.click();
  await expect(page.getByText("Can't connect")).toBeVisible();
  await page.unroute('**/laterCode-*.js');
  await report.click();
  await expect(page.getByRole('dialog', { name: 'Report this listing' })).toBeVisible();
  await page.close();
});
