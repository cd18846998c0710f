import { randomUUID } from 'node:crypto';
import { listings } from '../../listings/tables';
import { writeListings } from '../../listings/writing';
import type { TestServer } from '../../testing/testServer';

/** Writes rows as the listing routes would, without the cost of a photo each. */
export function marketOn(server: TestServer, sellerId: string) {
  const complete = (facts) => ({
    id: randomUUID(),
    sellerId,
    status: 'active',
    type: 'sale',
    name: 'Fern',
    breed: 'hunter',
    disciplines: ['other'],
    traits: [],
    birthYear: server.clock.now().getUTCFullYear() - 20,
    heightInches: 70,
    sex: 'stallion',
    colour: 'Bay',
    county: 'Fife',
    description: '',
    pricePence: facts.type === 'loan' ? null : 2_000_000,
    coverKey: 'cover',
    coverThumbhash: 'hash',
    photoCount: 1,
    createdAt: server.clock.now(),
    publishedAt: server.clock.now(),
    ...facts,
  });

  const get = (params) => {
    const given = Object.entries(params).filter(([, value]) => value !== undefined);
    return server.request('GET', `/listings?${new URLSearchParams(given)}`);
  };

  return {
    complete,
    get,
    /** Adds these listings, or replaces those with the same ids, in one write. */
    async put(...horses) {
      const rows = horses.map(complete);
      await writeListings(server.context, async ({ tx, stamp }) => {
        const stamped = rows.map((row) => ({ ...row, ...stamp }));
        if (rows.length > 1) return void (await tx.insert(listings).values(stamped));
        await tx.insert(listings).values(stamped).onConflictDoUpdate({ target: listings.id, set: stamped[0] });
      });
      return rows;
    },
    clear: () =>
      writeListings(server.context, ({ tx, stamp }) => tx.update(listings).set({ status: 'removed', ...stamp })),
    async find(params = {}) {
      const response = await get(params);
      if (response.statusCode !== 200) throw new Error(`${response.statusCode}: ${response.body}`);
      return response.json();
    },
  };
}

/** Follows the cursors to the end, and gives every page. */
export async function allPages(find, params, cursor?: string) {
  const pages = [await find({ ...params, cursor })];
  while (pages.at(-1).nextCursor) pages.push(await find({ ...params, cursor: pages.at(-1).nextCursor }));
  return pages;
}

export const idsOf = (pages) => pages.flatMap(({ items }) => items.map(({ id }) => id));
