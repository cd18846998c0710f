import { connectToChat } from '../bench/chat/chatClient';
import { expectAccessible, signIn, submitSignIn, thread } from './support/steps';
import { expect, test } from './support/test';

const input = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
const messageOwner = (page) => page.getByRole('button', { name: 'Message Owner' });

async function send(page, text) {
  await input(page).fill(text);
  await input(page).press('Enter');
}

async function setScene(market) {
  const [seller, buyer] = [await market.signUp('Sam Seller'), await market.signUp('Bea Buyer')];
  return { seller, buyer, horse: await market.publish(seller) };
}

/** Headless Chromium has nowhere to show a notification, so this keeps them where the test can tap one. */
function collectNotifications() {
  window.raised = [];
  window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) {
      window.raised.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

test('Acceptance check 8: two taps on Message Owner give one conversation, and the seller gets one push', async ({
  page,
  market,
  anotherDevice,
}) => {
  const { seller, buyer, horse } = await setScene(market);
  const sellerPage = await anotherDevice();
  await sellerPage.addInitScript(collectNotifications);
  await signIn(sellerPage, seller, '/');
  const registered = sellerPage.waitForResponse((reply) => reply.request().method() === 'PATCH' && reply.ok());
  await sellerPage.goto('/inbox');
  await registered;
  await expect(sellerPage.getByText('No messages yet')).toBeVisible();

  const opened = [];
  page.on('response', (reply) => {
    if (reply.request().method() === 'POST' && reply.url().endsWith('/conversations')) opened.push(reply.json());
  });
  await page.goto(`/horse/${horse.id}`);
  await messageOwner(page).click();
  await submitSignIn(page, buyer);
  await expect(page.getByText('See the horse and its passport before paying anything.')).toBeVisible();
  await expect.poll(() => opened.length).toBe(1);
  await opened[0];
  await page.getByRole('button', { name: 'Back' }).click();
  await messageOwner(page).evaluate((button) => [button.click(), button.click()]);
  await send(page, 'Is she good to box?');
  await expect(page.getByRole('log', { includeHidden: true })).toHaveCount(1);
  await expect(thread(page).getByText(/^Sent \d/)).toBeVisible();

  const { items } = await market.call(seller, 'GET', '/conversations');
  expect(items).toHaveLength(1);
  for (const { id } of await Promise.all(opened)) expect(id).toBe(items[0].id);
  await expect(sellerPage.getByRole('link', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect(sellerPage.getByRole('link', { name: /^Silver Fern, Bea Buyer, 1 unread.*good to box/ })).toBeVisible();
  const raised = () => sellerPage.evaluate(() => window.raised.map(({ title, body }) => ({ title, body })));
  await expect.poll(raised).toEqual([{ title: 'Silver Fern', body: 'Is she good to box?' }]);
  await expectAccessible(sellerPage);

  await sellerPage.evaluate(() => window.raised[0].onclick());
  await expect(thread(sellerPage).getByText('Is she good to box?')).toBeVisible();
  await send(sellerPage, 'She walks <b>straight</b> on.');
  await expect(thread(page).getByText('She walks <b>straight</b> on.')).toBeVisible();
  await expectAccessible(page);
  await sellerPage.getByRole('button', { name: 'Back' }).click();
  await expect(sellerPage.getByRole('link', { name: 'Inbox', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Block Sam Seller' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('You have blocked this person')).toBeVisible();
  await expect(input(page)).toBeHidden();
  await page.goto('/account/blocked');
  await expect(page.getByRole('main').getByText('Sam Seller')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Unblock Sam Seller' }).click();
  await expect(page.getByText('No one is blocked')).toBeVisible();
});

test('Acceptance check 9: a message sent offline is pending, then delivered once on reconnecting', async ({
  page,
  context,
  market,
}) => {
  const { seller, buyer, horse } = await setScene(market);
  const stored = async () => {
    const { items } = await market.call(seller, 'GET', '/conversations');
    expect(items).toHaveLength(1);
    return (await market.call(seller, 'GET', `/conversations/${items[0].id}/messages`)).items.map(({ body }) => body);
  };
  await signIn(page, buyer, `/horse/${horse.id}`);
  await expect(messageOwner(page)).toBeVisible();

  await context.setOffline(true);
  await messageOwner(page).click();
  await expect(page.getByRole('main').getByText('Offline', { exact: true })).toBeVisible();
  await send(page, 'Written in the lorry');
  await expect(thread(page).getByText('Pending')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(thread(page).getByText(/^Sent \d/)).toBeVisible();
  expect(await stored()).toEqual(['Written in the lorry']);

  await market.stop('SIGKILL');
  await send(page, 'Written while the server was away');
  await expect(page.getByRole('main').getByText('Offline', { exact: true })).toBeVisible();
  await expect(thread(page).getByText('Pending')).toBeVisible();
  await market.start();
  await page.reload();
  await expect(thread(page).getByText(/^Sent \d/)).toHaveCount(2);
  await expect(thread(page).getByText(/^Written/)).toHaveText([
    'Written in the lorry',
    'Written while the server was away',
  ]);
  expect(await stored()).toEqual(['Written in the lorry', 'Written while the server was away']);
});

test('a long thread opens at its end, pages back from the keyboard, and keeps the input in view', async ({
  page,
  market,
}) => {
  const { seller, buyer, horse } = await setScene(market);
  const { id } = await market.call(buyer, 'POST', '/conversations', { listingId: horse.id });
  const writer = await connectToChat(market.url, buyer.accessToken);
  for (let count = 1; count <= 120; count++) await writer.send(id, `Message ${count}`);

  await signIn(page, seller, `/conversation/${id}`);
  const message = (count) => thread(page).getByText(`Message ${count}`, { exact: true });
  await expect(message(120)).toBeInViewport();
  await expect(thread(page).getByRole('group')).toHaveCount(50);

  await thread(page).focus();
  await expect(async () => {
    await page.keyboard.press('PageUp');
    await expect(message(1)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect(thread(page).getByRole('group')).toHaveCount(120);
  await writer.send(id, 'Message 121');
  await expect(message(121)).toBeAttached();
  await expect(message(1)).toBeInViewport();
  writer.close();

  // A phone's browser shrinks the page by the height of its keyboard.
  await page.setViewportSize({ width: 360, height: 330 });
  await input(page).pressSequentially('Two');
  await input(page).press('Shift+Enter');
  await input(page).pressSequentially('lines');
  await expect(input(page)).toBeInViewport({ ratio: 1 });
  await input(page).press('Enter');
  await expect(thread(page).getByText('Two\nlines')).toBeInViewport();
  await expect(input(page)).toBeFocused();
});
