import { join } from 'node:path';
import { addFiles, fillInHorse, photoFile, publish } from './support/selling';
import { horseLink, openTab, signIn, submitSignIn, thread } from './support/steps';
import { expect, test } from './support/test';

const samples = process.env.SAMPLES_DIR;

test('a seller lists a horse, a buyer finds, saves and asks about it, and all survives a restart', async ({
  page: seller,
  anotherDevice,
  market,
}) => {
  await signIn(seller, await market.signUp('Sam Seller'));
  await openTab(seller, 'Sell');
  await addFiles(seller, samples ? join(samples, 'phone-media/display-p3-gps-vivo.jpg') : await photoFile());
  await fillInHorse(seller);
  await publish(seller);
  await seller.getByRole('button', { name: 'Back' }).click();
  await openTab(seller, 'Inbox');

  const buyer = await anotherDevice();
  await buyer.goto('/');
  await expect(horseLink(buyer, 'Bramble')).toHaveAccessibleName(/£6,500, 15\.2hh, 9 yrs, Mare, Connemara, Kent/);
  await horseLink(buyer, 'Bramble').click();
  await buyer.getByRole('button', { name: 'Save Bramble' }).click();
  const bea = await market.signUp('Bea Buyer');
  await submitSignIn(buyer, bea);
  await expect(buyer.getByRole('button', { name: 'Remove Bramble from Stable' })).toBeVisible();

  await buyer.getByRole('button', { name: 'Message Owner' }).click();
  await buyer.getByRole('textbox', { name: 'Message' }).fill('Could I see her on Saturday?');
  await buyer.getByRole('button', { name: 'Send' }).click();

  await seller.getByRole('link', { name: /Could I see her on Saturday\?/ }).click();
  await seller.getByRole('textbox', { name: 'Message' }).fill('Yes, come at ten.');
  await seller.getByRole('button', { name: 'Send' }).click();
  await expect(thread(buyer).getByText('Yes, come at ten.')).toBeVisible();

  await market.stop('SIGKILL');
  await market.start();
  const newPhone = await anotherDevice();
  await signIn(newPhone, bea, '/stable');
  await expect(newPhone.getByRole('checkbox', { name: 'Compare Bramble' })).toBeVisible();
  await openTab(newPhone, 'Inbox');
  await expect(newPhone.getByRole('link', { name: /Yes, come at ten\./ })).toBeVisible();
});

test('Acceptance check 1: a new user sees the empty Stable, Inbox and My Listings', async ({ page, market }) => {
  await signIn(page, await market.signUp(), '/stable');
  await expect(page.getByText('Tap the heart on any horse to keep it here.')).toBeVisible();
  await openTab(page, 'Inbox');
  await expect(page.getByRole('heading', { name: /^No messages/ })).toBeVisible();
  await openTab(page, 'My Listings');
  await expect(page.getByRole('heading', { name: 'No listings yet' })).toBeVisible();
});
