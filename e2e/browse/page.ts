import { expect } from '@playwright/test';

/** Not the Stable's links, which are drawn ahead and out of sight. */
const cards = (page) => page.locator('a[href^="/horse/"]').filter({ visible: true });

export const card = (page, name) => page.getByRole('link', { name: new RegExp(`^${name},`) });
export const keywordField = (page) => page.getByRole('searchbox', { name: 'Search horses' });
export const side = (page, name) => page.getByRole('radio', { name });
export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** The names on the cards that are mounted, in the order that Tab reaches them. */
export const cardNames = (page) =>
  cards(page).evaluateAll((links) => links.map((link) => link.ariaLabel.split(',')[0]));

export const expectCards = (page, names) => expect.poll(() => cardNames(page)).toEqual(names);

export async function search(page, words) {
  await keywordField(page).fill(words);
  await keywordField(page).press('Enter');
}

/** Scrolls the list of cards, lets it draw, and says whether it can go no further down. */
export const scrollBy = (page, distance) =>
  cards(page).evaluateAll(async ([list], by) => {
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    list.scrollTop += by;
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    return list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
  }, distance);

/** Scrolls down until `done` holds, and gives the name of every card passed on the way. */
export async function scrollUntil(page, done) {
  const passed = new Set();
  await expect
    .poll(
      async () => {
        const finished = await done(await scrollBy(page, 1200));
        for (const name of await cardNames(page)) passed.add(name);
        return finished;
      },
      { intervals: [60], timeout: 60_000 },
    )
    .toBe(true);
  return [...passed];
}

/** Keeps back the replies to searches that pass `test`, until `release`. */
export async function holdSearches(page, test) {
  const held = [];
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  const matches = (url) => url.pathname === '/listings' && test(url.searchParams);
  await page.route(matches, (route) => {
    const answered = route.fetch().then(async (response) => {
      await gate;
      await route.fulfill({ response });
    });
    held.push(answered);
    return answered;
  });
  return {
    count: () => held.length,
    async release() {
      open();
      await Promise.all(held);
      await page.unroute(matches);
    },
  };
}
