import { SORTS } from '@horse-marketplace/domain/search/query';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { listingCounter } from '../listings/tables';
import { publishHorse } from '../testing/horses';
import { startTestServer } from '../testing/testServer';
import { browse } from './browse';
import { IndexKeeper } from './index/keeper';
import { ListingIndex } from './index/listingIndex';
import { allPages, idsOf, marketOn } from './testing/market';

let server, market, seller;
const many = (length, facts) => Array.from({ length }, (_, index) => facts(index));
const names = async (params) => (await market.find(params)).items.map(({ name }) => name);

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'error' } });
  seller = await server.signUp();
  market = marketOn(server, seller.id);
});
beforeEach(() => market.clear());
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

test('a publish, an edit and a pause each show in the very next request', async () => {
  const { id, cover } = await publishHorse(server, seller, { name: 'Mattie', heightHands: 14.2 });
  const change = (body) => server.request('PATCH', `/listings/${id}`, { as: seller, body });
  expect((await market.find({ type: 'sale', species: 'pony' })).items).toMatchObject([
    { id, cover, heightHands: 14.2 },
  ]);
  expect(await names({ species: 'horse' })).toEqual([]);

  await change({ name: 'Matilda', heightHands: 14.3 });
  expect(await names({ species: 'horse', q: 'matilda' })).toEqual(['Matilda']);
  expect(await names({ q: 'mattie' })).toEqual([]);

  await change({ status: 'paused' });
  expect(await names()).toEqual([]);
  await change({ status: 'active' });
  expect(await names()).toEqual(['Matilda']);
});

test('requests that arrive together all see a write that spans several batches', async () => {
  await market.put(...many(1100, () => ({})));
  const replies = await Promise.all(many(4, () => market.find({ limit: 1 })));
  expect(replies.map(({ total }) => total)).toEqual([1100, 1100, 1100, 1100]);
});

describe.each(SORTS)('paging by %s', (sort) => {
  test.each([
    ['differ', (index) => ({ pricePence: 100_000 + index, publishedAt: new Date(1e12 + index) })],
    ['all share one price and time', () => ({})],
  ])('gives each horse once through a publish and a pause, when they %s', async (_, facts) => {
    const horses = await market.put(...many(45, facts));
    const first = await market.find({ sort });
    expect(first.items).toHaveLength(20);
    const [newcomer] = await market.put({});
    await market.put({ ...horses.find(({ id }) => id === first.items.at(-1).id), status: 'paused' });

    const seen = idsOf([first, ...(await allPages(market.find, { sort }, first.nextCursor))]);
    expect(seen.filter((id) => id !== newcomer.id).sort()).toEqual(horses.map(({ id }) => id).sort());
  });
});

test('loans ignore a price sort, range and keyword, and page to the end', async () => {
  const loans = await market.put(...many(45, (index) => ({ type: 'loan', publishedAt: new Date(1e12 - index) })));
  const pages = await allPages(market.find, { type: 'loan', sort: 'priceAsc', priceMin: 100, priceMax: 200, q: '£50' });
  expect(idsOf(pages)).toEqual(loans.map(({ id }) => id));
  expect(pages.map(({ degraded }) => degraded)).toEqual([false, false, false]);
});

test.each([
  [{ heightMin: '15.5' }, 'heightMin'],
  [{ heightMin: '16', heightMax: '15.3' }, 'heightMin'],
  [{ ageMax: '36' }, 'ageMax'],
  [{ priceMin: '1e3' }, 'priceMin'],
  [{ priceMax: '-1' }, 'priceMax'],
  [{ breeds: 'cob,unicorn' }, 'breeds'],
  [{ county: 'Narnia' }, 'county'],
  [{ withinMiles: 'far' }, 'withinMiles'],
  [{ sellerId: '12' }, 'sellerId'],
  [{ sort: 'oldest' }, 'sort'],
  [{ limit: '101' }, 'limit'],
  [{ limit: '0' }, 'limit'],
  [{ facets: 'perhaps' }, 'facets'],
  [{ q: 'a'.repeat(201) }, 'q'],
  [{ q: 'a\0' }, 'q'],
  [{ cursor: 'nonsense' }, 'cursor'],
])('%j is refused, naming the field', async (params, field) => {
  const response = await market.get(params);
  expect([response.statusCode, Object.keys(response.json().fields)]).toEqual([400, [field]]);
});

test('blank parameters count as absent, and a list may be repeated', async () => {
  await market.put({ name: 'Cob', breed: 'cob' }, { name: 'Fell', breed: 'fell' }, { name: 'Other' });
  expect(await names({ type: '', q: '', breeds: '', ageMin: '', cursor: '', limit: '', facets: '' })).toHaveLength(3);
  expect((await server.request('GET', '/listings?breeds=cob&breeds=fell')).json().total).toBe(2);
});

test('a cursor from one price sort is refused by another', async () => {
  await market.put({}, {});
  const { nextCursor } = await market.find({ sort: 'priceAsc', limit: 1 });
  expect((await market.get({ sort: 'priceDesc', cursor: nextCursor })).statusCode).toBe(400);
});

describe('an index in another process', () => {
  let keeper;
  const find = (request) => browse(server.context, keeper, request);
  const fail = (method) =>
    vi.spyOn(ListingIndex.prototype, method).mockImplementation(() => {
      throw new Error('Broken');
    });
  const priced = () =>
    market.put(
      ...many(9, (index) => ({ pricePence: 1000 + (index % 3), sex: 'mare', publishedAt: new Date(1e12 - index) })),
      { type: 'loan', sex: 'mare', publishedAt: new Date(0) },
      { type: 'loan', sex: 'mare', publishedAt: new Date(1e6) },
      { sex: 'gelding' },
    );
  const request = { sexes: ['mare'], sort: 'priceDesc', limit: 2, facets: true };

  beforeEach(async () => {
    keeper = new IndexKeeper(server.context);
    await keeper.build();
  });
  afterEach(() => keeper.close());

  test('falls back to newest first with the filters kept, and keeps that order once it recovers', async () => {
    await priced();
    const newestFirst = idsOf([await find({ sexes: ['mare'] })]);
    const broken = fail('matching');
    const first = await find(request);
    expect(first).toMatchObject({ degraded: true, total: 11 });
    expect(first.facets).toBeUndefined();

    broken.mockRestore();
    await keeper.build();
    expect(idsOf([first, ...(await allPages(find, request, first.nextCursor))])).toEqual(newestFirst);
    expect(await find(request)).toMatchObject({ degraded: false, facets: { sexes: { gelding: 1 } } });
  });

  test.each(['priceAsc', 'priceDesc'])('finishes a list by %s in that order if it fails midway', async (sort) => {
    await priced();
    const pages = await allPages(find, { ...request, sort });
    fail('matching');
    const rest = await allPages(find, { ...request, sort }, pages[0].nextCursor);
    expect(idsOf(rest)).toEqual(idsOf(pages.slice(1)));
    expect(rest.every(({ degraded }) => degraded)).toBe(true);
  });

  test('waits before it tries a failed build again', async () => {
    await market.put({});
    const broken = fail('put');
    expect(await find({})).toMatchObject({ degraded: true, total: 1 });
    await keeper.build();
    broken.mockRestore();
    await keeper.build();
    expect((await find({})).degraded).toBe(true);

    server.clock.advance(10_000);
    await expect.poll(() => find({})).toMatchObject({ degraded: false, total: 1 });
  });

  test('reclaims dead rows without ceasing to answer', async () => {
    await market.put(...many(300, () => ({})));
    await find({});
    await market.clear();
    await market.put({});
    expect(await keeper.use((index) => index.deadCount)).toBe(300);
    expect(await find({})).toMatchObject({ degraded: false, total: 1 });
    await expect.poll(() => keeper.use((index) => [index.deadCount, index.liveCount])).toEqual([0, 1]);
  });

  test('does not trust itself once the database has gone back in time', async () => {
    const { db } = server.context;
    const [{ version }] = await db.select().from(listingCounter);
    await db.update(listingCounter).set({ version: version - 1 });
    expect((await find({})).degraded).toBe(true);
    await db.update(listingCounter).set({ version });
  });
});
