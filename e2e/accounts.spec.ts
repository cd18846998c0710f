import { expectAccessible, signIn, submitSignIn } from './support/steps';
import { expect, test } from './support/test';

const STABLE_IS_EMPTY = 'Tap the heart on any horse to keep it here.';

const spoilAccessToken = (page) =>
  page.evaluate(() => {
    const tokens = JSON.parse(localStorage.tokens);
    localStorage.tokens = JSON.stringify({ ...tokens, accessToken: 'expired' });
    return tokens;
  });

test('a guest creates an account from the Stable, through a typing error and a lost connection', async ({
  page,
  context,
}) => {
  await page.goto('/stable');
  await page.getByRole('link', { name: 'Sign in' }).last().click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Jo Rider');
  await page.getByRole('textbox', { name: 'Email' }).fill('jo at example.com');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveAccessibleDescription(/Enter an email address/);
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Email' }).fill('Jo@Example.com ');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText("Can't connect")).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(STABLE_IS_EMPTY)).toBeVisible();
  await page.reload();
  await expect(page.getByText(STABLE_IS_EMPTY)).toBeVisible();
  await expect(page).toHaveURL('/stable');
});

test('two tabs share a sign-in, renew it once between them, and return to Welcome when it ends', async ({
  page,
  context,
  market,
}) => {
  const member = await market.signUp();
  const otherTab = await context.newPage();
  await otherTab.goto('/stable');
  await signIn(page, member, '/stable');
  await expect(otherTab.getByText(STABLE_IS_EMPTY)).toBeVisible();

  let refreshes = 0;
  context.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));
  await spoilAccessToken(page);
  await Promise.all(
    [page, otherTab].map(async (tab) => {
      await tab.reload();
      await expect(tab.getByText(STABLE_IS_EMPTY)).toBeVisible();
    }),
  );
  await expect.poll(() => page.evaluate(() => localStorage.tokens)).not.toContain('"expired"');
  expect(refreshes).toBe(1);
  await otherTab.close();

  // A running app would hear of the ending through its socket.
  await page.goto('/health');
  const { refreshToken } = await spoilAccessToken(page);
  await market.call(null, 'POST', '/auth/logout', { refreshToken });
  await page.goto('/stable');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await submitSignIn(page, member);
  await expect(page.getByText(STABLE_IS_EMPTY)).toBeVisible();
});

test.describe('with no mail server', () => {
  test.use({ settings: { CONTACT_EMAIL: 'help@horses.example' } });

  test('someone who has forgotten their password is given the operator’s address', async ({ page }) => {
    await page.goto('/forgot-password');
    await expect(page.getByText('Write to help@horses.example')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Write an email' })).toBeVisible();
  });
});
