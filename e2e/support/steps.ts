import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fills in the Welcome screen that is already open. */
export async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

export async function signIn(page, member, path = '/') {
  await page.goto('/welcome');
  await submitSignIn(page, member);
  await page.goto(path);
}

/** Runs axe on what is showing, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Polled, since contrast is wrong for a moment while something fades in.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`))).toEqual(
        [],
      );
    }).toPass({ timeout: 20_000 });
  }
}

/** A horse's card or row. */
export const horseLink = (page, name) => page.getByRole('link', { name: new RegExp(`^${name}`) });

/** The open conversation. The Inbox, drawn out of sight, holds its last message too. */
export const thread = (page) => page.getByRole('log', { name: 'Messages' });

export const openTab = (page, name) =>
  page
    .getByRole('navigation')
    .getByRole('link', { name: new RegExp(`^${name}`) })
    .click();
