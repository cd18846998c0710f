import { button, card, expectCards, keywordField, search, side } from './browse/page';
import { expectAccessible, submitSignIn } from './support/steps';
import { expect, test } from './support/test';

async function stock(market) {
  const seller = await market.signUp();
  const publish = (facts) => market.publish(seller, facts);
  await publish({ name: 'Titch', breed: 'cob', heightHands: 14.2, pricePence: 250_000, county: 'Devon' });
  await publish({ name: 'Hector', type: 'loan', breed: 'cob', sex: 'gelding' });
  await publish({
    name: 'Major',
    breed: 'cob',
    sex: 'gelding',
    heightHands: 16.3,
    pricePence: 400_000,
    county: 'Devon',
  });
  const fern = await publish({ name: 'Fern', pricePence: 850_000, photos: 2 });
  await market.call(seller, 'PATCH', `/listings/${fern.id}`, { pricePence: 750_000 });
  return { publish };
}

test('Acceptance check 3: a sale at 14.2 hands is under Ponies for sale, and a buyer narrows from there', async ({
  page,
  market,
}) => {
  await stock(market);
  await page.goto('/');

  await test.step('each side of the switch has its own horses and its count', async () => {
    await expectCards(page, ['Fern', 'Major']);
    await side(page, 'Ponies for sale, 1').click();
    await expectCards(page, ['Titch']);
    await side(page, 'For loan, 1').click();
    await expect(card(page, 'Hector')).toContainText('Loan');
    await side(page, 'Horses for sale, 2').click();
  });

  await test.step("a card gives its facts, and the distance from a guest's county", async () => {
    await button(page, 'Set your county').click();
    await page.getByRole('radio', { name: 'Kent' }).click();
    await expect(card(page, 'Fern')).toHaveAccessibleName(
      'Fern, £7,500, 15.2hh, 8 yrs, Mare, Connemara, Surrey, about 50 miles, Reduced by £1,000, New, 2 photos',
    );
    await button(page, 'Sort: Newest').click();
    await page.getByRole('radio', { name: 'Price low to high' }).click();
    await expectCards(page, ['Major', 'Fern']);
  });

  await test.step('keywords work while typing, and their bounds become chips on submit', async () => {
    await keywordField(page).fill('connemra');
    await expect(page.getByText('Showing results for “connemara”')).toBeVisible();
    await keywordField(page).fill('15.5hh');
    await expect(page.getByText(/inches, 0 to 3/)).toBeVisible();
    await keywordField(page).fill('under 10');
    await expect(page.getByText('No horses match')).toBeVisible();
    await expect(page.getByText('Say what 10 is')).toBeHidden();
    await keywordField(page).press('Enter');
    await expect(page.getByText('Say what 10 is')).toBeVisible();
    await keywordField(page).fill('15.2-16.1hh connie mare under 8k');
    await expectCards(page, ['Fern']);
    await keywordField(page).press('Enter');
    await expect(keywordField(page)).toHaveValue('connie mare');
    await expect(button(page, 'Filters, 2 active')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Remove 15.2–16.1hh').click();
    await expect(button(page, 'Filters, 1 active')).toBeVisible();
  });

  await test.step('Back, Forward, a reload and a restart each keep the search', async () => {
    await page.goBack();
    await expect(button(page, 'Remove 15.2–16.1hh')).toBeVisible();
    await page.goForward();
    await expect(button(page, 'Filters, 1 active')).toBeVisible();
    const address = page.url();
    for (const reopen of [() => page.reload(), () => page.goto('/')]) {
      await reopen();
      await expect(keywordField(page)).toHaveValue('connie mare');
      await expect(card(page, 'Fern')).toContainText('about 50 miles');
      await expect(page).toHaveURL(address);
    }
  });

  await test.step('an empty search offers the changes that would find horses', async () => {
    await page.goto('/?q=cob&priceMax=300000&county=Devon&heightMin=nonsense');
    await expect(page.getByText('No horses match these filters')).toBeVisible();
    await expect(button(page, 'See Ponies for sale 1')).toBeVisible();
    await expect(page.getByText('In any county')).toBeHidden();
    await expectAccessible(page);
    await button(page, 'Without the price limit 1').click();
    await expectCards(page, ['Major']);
    await page.goBack();
    await button(page, 'Clear filters').click();
    await expectCards(page, ['Fern', 'Major']);
    await expect(keywordField(page)).toHaveValue('');
  });

  await test.step('a recent search is offered on focus, and the keyboard reaches it', async () => {
    await keywordField(page).focus();
    for (let stop = 0; stop < 3; stop++) await page.keyboard.press('Tab');
    await expect(button(page, '15.2-16.1hh connie mare under 8k')).toBeFocused();
    await page.keyboard.press('Enter');
    await expectCards(page, ['Fern']);
  });

  await test.step('a wide window has the filters beside the cards', async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(page.getByRole('heading', { name: 'Filters' })).toBeVisible();
    await expectAccessible(page);
  });
});

test('a saved search counts its new horses, and Browse is honest when offline or failing', async ({
  page,
  context,
  market,
}) => {
  const { publish } = await stock(market);
  const buyer = await market.signUp();
  await market.call(buyer, 'PATCH', '/me', { county: 'Devon' });
  const saved = page.getByRole('link', { name: /“cob” · From 16.0hh/ });

  await test.step("a guest's search is saved after sign-in, which also brings the account's county", async () => {
    await page.goto('/');
    await search(page, 'cob over 16hh');
    await button(page, 'Save search').click();
    await submitSignIn(page, buyer);
    await expect(button(page, 'Search saved')).toBeVisible();
    await expect(card(page, 'Major')).toContainText('Devon, your county');
    await side(page, 'For loan').click();
  });

  await test.step('a horse is new until the search is opened', async () => {
    await publish({ name: 'Bruno', breed: 'cob', heightHands: 16.1 });
    await page.getByRole('link', { name: 'Saved searches' }).click();
    await expect(saved).toContainText('1 new');
    await expectAccessible(page);
    await saved.click();
    await expectCards(page, ['Bruno', 'Major']);
    await page.getByRole('link', { name: 'Saved searches' }).click();
    await expect(saved).not.toContainText('new');
    await button(page, 'Remove “cob” · From 16.0hh').click();
    await expect(saved).toBeHidden();
    await button(page, 'Undo').click();
    await saved.click();
  });

  await test.step('offline, a search seen before still shows, and another does not claim to be empty', async () => {
    await context.setOffline(true);
    await expect(page.getByRole('main').getByText('Offline', { exact: true })).toBeVisible();
    await side(page, 'Ponies for sale').click();
    await expect(page.getByText('This search needs a connection')).toBeVisible();
    await expectCards(page, []);
    await side(page, 'Horses for sale').click();
    await expectCards(page, ['Bruno', 'Major']);
    await side(page, 'Ponies for sale').click();
    await context.setOffline(false);
    await expect(page.getByText('No horses match these filters')).toBeVisible();
  });

  await test.step('a failed search offers another try, and a simplified one says so', async () => {
    const searches = (url) => url.pathname === '/listings';
    await page.route(searches, (route) => route.fulfill({ status: 500, json: {} }));
    await button(page, 'Remove From 16.0hh').click();
    await expect(page.getByText("The search didn't work")).toBeVisible();
    await page.route(searches, async (route) => {
      const reply = await (await route.fetch()).json();
      await route.fulfill({ json: { ...reply, facets: undefined, degraded: true } });
    });
    await button(page, 'Try again').click();
    await expectCards(page, ['Titch']);
    await expect(page.getByText('Search is simplified')).toBeVisible();
  });
});
