import { DISCIPLINES, SEXES, TRAITS } from '@horse-marketplace/domain/choices';
import { inchesToHands } from '@horse-marketplace/domain/height';
import { searchResults } from '@horse-marketplace/domain/schemas/search';
import { searchFromParams } from '@horse-marketplace/domain/search/params';
import { SORTS } from '@horse-marketplace/domain/search/query';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { browse } from './browse';
import { IndexKeeper } from './index/keeper';
import { allPages, idsOf, marketOn } from './testing/market';
import { naiveFacets, naiveIds } from './testing/naiveSearch';

const YEAR = 2030;
const from = (...values) => fc.constantFrom(...values);
const some = (values) => fc.subarray([...values], { minLength: 1, maxLength: 3 });

const BREEDS = ['cob', 'welshSectionD', 'welsh', 'connemara', 'connemaraCross', 'hanoverian', 'warmblood', 'shetland'];
const COUNTIES = ['Kent', 'Surrey', 'East Sussex', 'North Yorkshire', 'Blaenau Gwent', 'Shetland Islands', 'Torfaen'];
const WORDS = [
  'safe',
  'Safely',
  'Paddy’s',
  'CAFÉ',
  'gray',
  'grey',
  'mare',
  'Connie',
  'New-Forest',
  'a_b',
  'Ærø',
  '100%',
  'M&M',
  '🐴',
  'Straße',
];
const QUERIES = [
  'saf',
  'paddys',
  'cafe',
  'gray',
  'mare',
  'connie',
  'new forest',
  'a_b',
  'aero',
  '100',
  'm&m',
  'cob',
  'sussex',
  'strasse',
  'kent or surrey',
  'under 5k',
  '£1,000-£60,000',
  '14-16hh',
  'over 6yo',
  'eventer',
  'good in traffic',
  'welsh s',
  'pony',
];

const pence = fc.oneof(
  from(100, 49_999, 50_000, 500_000, 500_001, 6_000_000),
  fc.integer({ min: 100, max: 6_000_000 }),
);
const inches = fc.oneof(fc.integer({ min: 55, max: 64 }), fc.integer({ min: 28, max: 76 }));
const phrase = (maxLength) => fc.array(from(...WORDS), { minLength: 1, maxLength }).map((words) => words.join(' '));

const horse = fc
  .record({
    status: from('active', 'active', 'active', 'active', 'paused', 'removed', 'draft'),
    type: from('sale', 'sale', 'loan'),
    seller: from(0, 1),
    name: phrase(2),
    breed: from(...BREEDS),
    disciplines: some(DISCIPLINES),
    traits: fc.subarray([...TRAITS]),
    birthYear: fc.integer({ min: YEAR - 38, max: YEAR }),
    heightInches: inches,
    sex: from(...SEXES),
    colour: from('Grey', 'Bay'),
    county: from(...COUNTIES),
    description: phrase(5),
    pricePence: pence,
    publishedAt: fc.integer({ min: 0, max: 15 }).map((day) => new Date(Date.UTC(YEAR, 0, day))),
  })
  .map((facts) => ({ ...facts, pricePence: facts.type === 'loan' ? null : facts.pricePence }));

const FIELDS = {
  type: from('sale', 'loan'),
  species: from('horse', 'pony'),
  q: fc.array(from(...QUERIES), { minLength: 1, maxLength: 2 }).map((words) => words.join(' ')),
  disciplines: some(DISCIPLINES),
  breeds: some(BREEDS),
  sexes: some(SEXES),
  traits: some(TRAITS),
  ageMin: fc.nat(20),
  ageMax: fc.nat(35),
  heightMin: inches.map(inchesToHands),
  heightMax: inches.map(inchesToHands),
  priceMin: pence,
  priceMax: pence,
  county: some(COUNTIES),
  seller: from(0, 1),
};
const search = fc
  .tuple(
    fc.record({ ...FIELDS, withinMiles: from(0, 25, 60, 150), sort: from(...SORTS) }),
    fc.subarray(['q', 'q', 'type', ...Object.keys(FIELDS)], { maxLength: 5 }),
  )
  .map(([values, kept]) => Object.fromEntries([...kept, 'withinMiles', 'sort'].map((field) => [field, values[field]])));

let server, market, sellerIds;

beforeAll(async () => {
  server = await startTestServer();
  sellerIds = [(await server.signUp()).id, (await server.signUp()).id];
  server.clock.set(Date.UTC(YEAR, 5));
  market = marketOn(server, sellerIds[0]);
});
afterAll(() => server.close());

test('the index and the fallback agree with a naive filter while listings change', async () => {
  const owned = ({ seller, ...rest }) => ({ ...rest, sellerId: sellerIds[seller] });
  const horses = await market.put(...fc.sample(horse, { seed: 1, numRuns: 150 }).map(owned));
  const neverBuilt = new IndexKeeper(server.context);
  await neverBuilt.close();
  const fromDatabase = (request) => browse(server.context, neverBuilt, request);
  let searchesWithResults = 0;

  const writes = fc.array(fc.tuple(fc.nat(200), horse), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(writes, search, fc.integer({ min: 15, max: 100 }), async (changes, drawn, limit) => {
      for (const [slot, facts] of changes) {
        const place = Math.min(slot, horses.length);
        [horses[place]] = await market.put({ ...owned(facts), ...(horses[place] && { id: horses[place].id }) });
      }
      const wanted = searchFromParams(owned(drawn));
      const expected = naiveIds(horses, wanted, YEAR);
      if (expected.length > 0) searchesWithResults++;

      const pages = await allPages(market.find, { ...wanted, limit, facets: true });
      expect(searchResults.parse(pages[0])).toEqual(pages[0]);
      expect(pages[0].correctedQ).toBeUndefined();
      expect(pages[0]).toMatchObject({ total: expected.length, degraded: false });
      expect(idsOf(pages)).toEqual(expected);
      expect(pages[0].facets).toEqual(naiveFacets(horses, wanted, YEAR));

      const simpler = await allPages(fromDatabase, { ...wanted, limit });
      expect(simpler[0]).toMatchObject({ total: expected.length, degraded: true });
      expect(idsOf(simpler)).toEqual(naiveIds(horses, { ...wanted, sort: 'newest' }, YEAR));
    }),
    { seed: 7, numRuns: 100, endOnFailure: true },
  );
  expect(searchesWithResults).toBeGreaterThan(60);
});
