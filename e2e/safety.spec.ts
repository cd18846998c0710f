import { readFile } from 'node:fs/promises';
import { freePort } from '../apps/server/src/testing/freePort';
import { startMailServer } from '../apps/server/src/testing/mailServer';
import { expectAccessible, openTab, signIn, submitSignIn, thread } from './support/steps';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a brand new password';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const link = (page, name) => page.getByRole('link', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true });

async function submit(page, label, text) {
  await field(page, label).fill(text);
  await field(page, label).press('Enter');
}

async function sendReport(page, reason) {
  await field(page, 'What is wrong?').fill(reason);
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a buyer reports a listing and a message and downloads their data, and the seller deletes their account', async ({
  page,
  market,
  anotherDevice,
}) => {
  const [seller, buyer] = [await market.signUp('Sam Seller'), await market.signUp('Bea Buyer')];
  const horse = await market.publish(seller);
  await market.call(buyer, 'PUT', `/favourites/${horse.id}`);
  const { id } = await market.call(buyer, 'POST', '/conversations', { listingId: horse.id });
  const sellerPage = await anotherDevice();
  await signIn(sellerPage, seller, `/conversation/${id}`);
  await submit(sellerPage, 'Message', 'Send a deposit today');
  await expect(thread(sellerPage).getByText(/^Sent /)).toBeVisible();
  await expect(button(sellerPage, 'Report this message')).toBeHidden();

  await signIn(page, buyer, `/horse/${horse.id}`);
  await button(page, 'Report this listing').click();
  await sendReport(page, 'These photos are of my horse');
  await page.goto(`/conversation/${id}`);
  await button(page, 'Report this message').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Reason cannot be empty')).toBeVisible();
  await expectAccessible(page);
  await sendReport(page, 'Asks for money first');

  await page.goto('/account');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download my data/ }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: { email: buyer.email },
    conversations: [{ messages: [{ body: 'Send a deposit today' }] }],
    reports: [
      { listingId: horse.id, reason: 'These photos are of my horse' },
      { messageId: expect.any(String), reason: 'Asks for money first' },
    ],
  });

  await sellerPage.goto('/account');
  await link(sellerPage, 'Delete account').click();
  await expectAccessible(sellerPage);
  await button(sellerPage, 'Delete my account').click();
  await expectAccessible(sellerPage);
  await button(sellerPage, 'Keep my account').click();
  expect(await market.call(seller, 'GET', '/me')).toMatchObject({ email: seller.email });
  await button(sellerPage, 'Delete my account').click();
  await button(sellerPage, 'Delete for good').click();
  await expect(sellerPage.getByText('Your account has been deleted')).toBeVisible();
  await expect(sellerPage).toHaveURL('/');
  expect(await sellerPage.evaluate(() => JSON.stringify(localStorage))).not.toContain(seller.email);

  await page.goto(`/conversation/${id}`);
  await expect(page.getByText('This person has deleted their account')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Deleted user' })).toContainText('Send a deposit today');
  await button(page, 'Back').click();
  await openTab(page, 'Stable');
  await expect(page.getByRole('main').getByText('No longer available')).toBeVisible();
});

test('changing the password signs out the other device, whose owner is told how to get a reset link', async ({
  page,
  market,
  anotherDevice,
}) => {
  const member = await market.signUp();
  const other = await anotherDevice();
  await signIn(other, member, '/inbox');
  await signIn(page, member, '/account');
  await link(page, 'Change password').click();
  await field(page, 'Current password').fill('a wrong guess');
  await submit(page, 'New password', NEW_PASSWORD);
  await expect(page.getByText('That is not your current password')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill(member.password);
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page).toHaveURL('/account');

  await expect(other.getByText('Your sign-in has ended')).toBeVisible();
  await link(other, 'Forgot password?').click();
  await expect(other.getByText('This marketplace does not send email')).toBeVisible();
  await expectAccessible(other);
});

const withMail = test.extend({
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.close();
  },
  settings: async ({ mail }, use) => {
    const port = await freePort();
    await use({ ...mail.env, PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` });
  },
});

withMail(
  'a forgotten password is replaced through an emailed link, which works once',
  async ({ page, market, mail }) => {
    const member = await market.signUp();
    await page.goto('/forgot-password');
    await submit(page, 'Email', member.email);
    await expect(page.getByText('a link is on its way')).toBeVisible();
    await expectAccessible(page);

    const { href } = (await mail.next()).link;
    await page.goto(href);
    await submit(page, 'New password', 'too short');
    await expect(page.getByText('Password needs at least 10 characters')).toBeVisible();
    await expectAccessible(page);
    await submit(page, 'New password', NEW_PASSWORD);
    await submitSignIn(page, { ...member, password: NEW_PASSWORD });
    await expect(page).toHaveURL('/');

    await page.goto(href);
    await submit(page, 'New password', 'yet another password');
    await expect(page.getByText('This link no longer works')).toBeVisible();
    await expect(link(page, 'Get a new link')).toBeVisible();
  },
);
