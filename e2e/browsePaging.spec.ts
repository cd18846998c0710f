import {
  button,
  card,
  cardNames,
  expectCards,
  holdSearches,
  keywordField,
  scrollBy,
  scrollUntil,
  search,
  side,
} from './browse/page';
import { submitSignIn } from './support/steps';
import { expect, test } from './support/test';

const numbered = (name, count) => Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

test.use({ hasTouch: true });

test('Acceptance check 6: a guest signs in through a heart far down a list, which pages without losing its place', async ({
  page,
  context,
  market,
}) => {
  const [seller, buyer] = [await market.signUp(), await market.signUp()];
  const [cobs, loans] = [numbered('Bramble', 24), numbered('Lark', 22)];
  for (const name of cobs.toReversed()) await market.publish(seller, { name, breed: 'cob' });
  for (const name of loans.toReversed()) await market.publish(seller, { name, type: 'loan' });
  await market.publish(seller, { name: 'Fern' });
  const lastLine = () => page.getByText('That is every match for now').isVisible();

  await test.step('the first page is asked for once, and the next once however often the end is reached', async () => {
    const asked = [];
    page.on('request', (request) => request.url().includes('/listings?') && asked.push(request.url()));
    const second = await holdSearches(page, (query) => query.has('cursor'));
    await page.goto('/');
    await expect(card(page, 'Fern')).toBeVisible();
    for (let time = 0; time < 3; time++) {
      await scrollUntil(page, (atEnd) => atEnd && second.count() > 0);
      await scrollBy(page, -4000);
    }
    expect(asked).toHaveLength(2);
    await expect(page.getByRole('link', { name: 'Saved searches' })).toBeInViewport();
    await scrollBy(page, 300);
    await expect(page.getByRole('link', { name: 'Saved searches' })).not.toBeInViewport();
    await expect(keywordField(page)).toBeInViewport();

    await search(page, 'fern');
    await expectCards(page, ['Fern']);
    await second.release();
    await expect(page.getByText('1 horse', { exact: true })).toBeVisible();
    await expectCards(page, ['Fern']);
  });

  await test.step('old results stay until new ones arrive, and a late reply is ignored', async () => {
    const late = await holdSearches(page, (query) => query.get('q') === 'cob');
    await keywordField(page).fill('cob');
    await expect.poll(late.count).toBe(1);
    await expectCards(page, ['Fern']);
    await search(page, 'connemara');
    await expect(side(page, 'For loan, 22')).toBeVisible();
    await late.release();
    await expect(page.getByText('1 horse', { exact: true })).toBeVisible();
    await expectCards(page, ['Fern']);
  });

  await test.step('pulling down brings what has been published since', async () => {
    await market.publish(seller, { name: 'Misty' });
    const touch = await context.newCDPSession(page);
    for (const [type, y] of [['touchStart', 400], ['touchMove', 480], ['touchMove', 600], ['touchEnd']]) {
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
    }
    await expectCards(page, ['Misty', 'Fern']);
  });

  await test.step('For loan sets aside a price range and sort, and pages through every loan', async () => {
    await page.goto('/?type=sale&species=horse&sort=priceDesc&breeds=cob,connemara&priceMin=500000');
    await side(page, 'For loan').click();
    await expect(card(page, 'Lark 1')).toBeVisible();
    await expect(button(page, 'Sort: Newest')).toBeVisible();
    await expect(button(page, 'Remove From £5,000')).toBeHidden();
    expect(await scrollUntil(page, async () => (await lastLine()) && card(page, 'Lark 22').isVisible())).toEqual(loans);
    await scrollBy(page, -100_000);
    await side(page, 'Horses for sale').click();
    await expect(button(page, 'Remove From £5,000')).toBeVisible();
    await expect(button(page, 'Sort: Price high to low')).toBeVisible();
  });

  await test.step('opening a horse on page 2 and signing in through its heart leaves the list as it was', async () => {
    await page.goto('/?type=sale&species=horse&breeds=cob');
    await expect(card(page, 'Bramble 1')).toBeVisible();
    await scrollUntil(page, async (atEnd) => atEnd && (await card(page, 'Bramble 24').isVisible()));
    const horse = card(page, 'Bramble 22');
    await horse.scrollIntoViewIfNeeded();
    const [address, place] = [page.url(), await horse.boundingBox()];

    await horse.click();
    await button(page, 'Save Bramble 22').click();
    await submitSignIn(page, buyer);
    await page.goBack();
    await expect(horse).toContainText('Seen');
    await expect(button(page, 'Remove Bramble 22 from Stable')).toBeVisible();
    await expect.poll(async () => Math.abs((await horse.boundingBox()).y - place.y)).toBeLessThan(1);
    await expect(page).toHaveURL(address);
    expect((await cardNames(page)).slice(-5)).toEqual(cobs.slice(-5));

    await page.getByRole('link', { name: 'Stable', exact: true }).click();
    await expect(page.getByRole('checkbox', { name: 'Compare Bramble 22' })).toBeVisible();
  });
});
