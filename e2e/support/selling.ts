import { expect } from '@playwright/test';
import { plainPhoto } from '../../scripts/support/apiClient';

export const photoFile = async (name = 'photo.jpg', colour?) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await plainPhoto(colour),
});

export async function addFiles(page, files, button = 'Add photos') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(files);
}

export async function choose(page, field, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Fills in every field that publishing needs, but adds no photo. */
export async function fillInHorse(page, { name = 'Bramble', height = '15.2hh' } = {}) {
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('£6,500 ono');
  await choose(page, 'County', 'Kent');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await choose(page, 'Breed or type', 'Connemara');
  await page.getByRole('textbox', { name: 'Height', exact: true }).fill(height);
  await page.getByRole('textbox', { name: 'Year of birth' }).fill(String(new Date().getUTCFullYear() - 9));
  await choose(page, 'Sex', 'Mare or filly');
  await page.getByRole('textbox', { name: 'Colour' }).fill('Dun');
  await page.getByRole('checkbox', { name: 'Eventing' }).click();
}

export async function publish(page, name = 'Bramble') {
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}
