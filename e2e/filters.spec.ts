import { expectAccessible, horseLink } from './support/steps';
import { expect, test } from './support/test';

const openFilters = (page) => page.getByRole('button', { name: /^Filters/ }).click();

test.beforeEach(async ({ market }) => {
  const seller = await market.signUp();
  await market.publish(seller, { name: 'Smaller', heightHands: 15.2, county: 'Kent', traits: ['noviceRide'] });
  await market.publish(seller, {
    name: 'Taller',
    heightHands: 16.3,
    breed: 'hanoverian',
    county: 'Essex',
    sex: 'gelding',
    disciplines: ['dressage'],
    pricePence: 2_000_000,
  });
});

test('Acceptance check 4: height min 16.0 shows only the 16.3 listing', async ({ page }) => {
  await page.goto('/');
  await expect(horseLink(page, 'Smaller')).toBeVisible();
  await openFilters(page);
  await page.getByRole('textbox', { name: 'Min height' }).fill('16.0');
  await page.getByRole('button', { name: 'Apply · 1 horse' }).click();

  await expect(horseLink(page, 'Smaller')).toBeHidden();
  await expect(horseLink(page, 'Taller')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Filters, 1 active' })).toBeVisible();
});

test('ranges work by keyboard, pointer and typing, and closing discards them', async ({ page }) => {
  await page.goto('/');
  await openFilters(page);
  const minHeight = page.getByRole('textbox', { name: 'Min height' });
  const thumb = page.getByRole('slider', { name: 'Minimum height' });
  await thumb.press('ArrowRight');
  await expect(thumb).toHaveAttribute('aria-valuetext', '15.0hh');
  await expect(minHeight).toHaveValue('15.0hh');
  await expect(page.getByText('From 152 cm')).toBeVisible();

  const maxPrice = page.getByRole('slider', { name: 'Maximum price' });
  await maxPrice.hover();
  await page.mouse.down();
  await page.mouse.move(240, (await maxPrice.boundingBox()).y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('textbox', { name: 'Max price' })).toHaveValue(/^£1\d,000$/);
  await expect(page.getByRole('button', { name: 'Apply · 1 horse' })).toBeVisible();

  await minHeight.fill('15.5');
  await page.getByRole('button', { name: /^Apply/ }).click();
  await expect(page.getByText('The part after the point is inches')).toBeVisible();
  await expect(page.getByText('Correct the height to apply these filters')).toBeInViewport();
  await expect(minHeight).toHaveValue('15.5');
  await expectAccessible(page);

  await minHeight.fill('163cm');
  await page.getByRole('textbox', { name: 'Max height' }).fill("15'1");
  await page.keyboard.press('Enter');
  await expect(minHeight).toHaveValue('16.0hh');
  await expect(page.getByText('The minimum height is above the maximum')).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await openFilters(page);
  await expect(minHeight).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Apply · 2 horses' })).toBeVisible();
});

test('on a wide screen each option shows what it would give, and applies at once', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: /^Dressage/ })).toHaveText('Dressage1');

  await page.getByRole('button', { name: /^County/ }).click();
  await page.getByRole('searchbox', { name: 'Search county' }).fill('kent');
  await page.getByRole('checkbox', { name: /^Kent/ }).click();
  await expect(horseLink(page, 'Taller')).toBeHidden();
  await expect(page.getByRole('form', { name: 'Filters' }).getByRole('button', { name: 'Remove Kent' })).toBeVisible();
  await page.getByRole('radio', { name: /^\+ 50 miles\s*2$/ }).click();
  await expect(horseLink(page, 'Taller')).toBeVisible();

  await page.getByRole('button', { name: /^Breed or type/ }).click();
  await page.getByRole('searchbox', { name: 'Search breed or type' }).fill('wb');
  await page.getByRole('checkbox', { name: /^Warmblood\s*1$/ }).click();
  await expect(horseLink(page, 'Smaller')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('form', { name: 'Filters' }).getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: /^Suitability/ }).click();
  await page.getByRole('checkbox', { name: /^Novice ride\s*1$/ }).click();
  await expect(horseLink(page, 'Taller')).toBeHidden();
  await expect(horseLink(page, 'Smaller')).toBeVisible();
});
