import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { countMatches } from './browse';
import { IndexKeeper } from './index/keeper';
import { marketOn } from './testing/market';

let server, market;
const save = (as, search) => server.request('POST', '/me/searches', { as, body: { search } });
const list = async (as) => (await server.request('GET', '/me/searches', { as })).json().items;

beforeAll(async () => {
  server = await startTestServer();
  market = marketOn(server, (await server.signUp()).id);
});
afterAll(() => server.close());

test('a saved search counts the horses that are new since it was last opened', async () => {
  const buyer = await server.signUp();
  const search = { type: 'sale', q: 'cob', heightMin: 15 };
  const [old] = await market.put({ breed: 'cob' });
  const savedAt = server.clock.now();
  const saved = (await save(buyer, search)).json();
  expect(saved).toEqual({ id: saved.id, search, newCount: 0, total: 1, createdAt: savedAt.toISOString() });

  server.clock.advance(1000);
  await market.put({ breed: 'cob' }, { breed: 'cob', heightInches: 50 }, { breed: 'fell' });
  await market.put({ ...old, name: 'Edited, not new' });
  expect(await list(buyer)).toMatchObject([{ newCount: 1, total: 2 }]);

  server.clock.advance(1000);
  const later = (await save(buyer, { ...search, ageMax: 35 })).json();
  expect(await list(buyer)).toMatchObject([
    { newCount: 0, total: 2 },
    { newCount: 1, total: 2 },
  ]);
  await server.request('DELETE', `/me/searches/${later.id}`, { as: buyer });

  const neverBuilt = new IndexKeeper(server.context);
  await neverBuilt.close();
  expect(await countMatches(server.context, neverBuilt, [{ search, since: savedAt }])).toEqual([
    { newCount: 1, total: 2 },
  ]);

  expect((await server.request('POST', `/me/searches/${saved.id}/opened`, { as: buyer })).statusCode).toBe(204);
  expect(await list(buyer)).toMatchObject([{ newCount: 0, total: 2 }]);
});

test('saving the same search again, however it is written, keeps one', async () => {
  const buyer = await server.signUp();
  const replies = await Promise.all([
    save(buyer, { breeds: ['fell', 'cob'], q: 'Bay' }),
    save(buyer, { q: ' bay ', breeds: ['cob', 'fell'], sort: 'newest', sexes: [] }),
  ]);
  expect(replies[0].json().id).toBe(replies[1].json().id);
  expect(await list(buyer)).toHaveLength(1);
});

test('an account keeps at most 20, even when saves race, and removing one makes room', async () => {
  const buyer = await server.signUp();
  const replies = await Promise.all(Array.from({ length: 26 }, (_, ageMin) => save(buyer, { ageMin })));
  expect(replies.filter(({ statusCode }) => statusCode === 409)).toHaveLength(6);
  const items = await list(buyer);
  expect(items).toHaveLength(20);
  expect((await save(buyer, items[0].search)).json().id).toBe(items[0].id);

  await server.request('DELETE', `/me/searches/${items[0].id}`, { as: buyer });
  expect((await save(buyer, { ageMin: 30 })).statusCode).toBe(201);
});

test('saved searches are private to their account', async () => {
  const [buyer, other] = [await server.signUp(), await server.signUp()];
  const { id } = (await save(buyer, { type: 'loan' })).json();
  expect(await list(other)).toEqual([]);
  expect((await server.request('POST', `/me/searches/${id}/opened`, { as: other })).statusCode).toBe(404);
  await server.request('DELETE', `/me/searches/${id}`, { as: other });
  expect(await list(buyer)).toHaveLength(1);
  expect((await server.request('GET', '/me/searches')).statusCode).toBe(401);
});

test('a search that Browse would refuse cannot be saved', async () => {
  const response = await save(await server.signUp(), { ageMin: 9, ageMax: 4 });
  expect(response.json().fields).toEqual({ search: 'The minimum age is above the maximum' });
});
