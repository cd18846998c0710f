import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BREED_IDS } from '../breeds';
import { COUNTY_NAMES } from '../counties';
import { searchRequest } from '../schemas/search';
import { searchFromParams, searchFromQuery, searchToParams, searchToQuery } from './params';

test('a search is written in one order, without its defaults', () => {
  const query = 'type=sale&q=M%26M%20%C2%A35k&breeds=cob,fell&ageMin=0&heightMax=15.2&county=East%20Sussex';
  const search = { county: ['East Sussex'], heightMax: 15.2, ageMin: 0, breeds: ['fell', 'cob', 'fell'], sexes: [] };
  expect(searchToQuery({ ...search, q: ' M&M £5k ', sort: 'newest', species: undefined, type: 'sale' })).toBe(query);
});

test('reading keeps the valid parts and drops the rest', () => {
  const query =
    '?type=swap&breeds=cob,unicorn&heightMin=15.5&ageMin=9&ageMax=4&priceMax=500000&withinMiles=50&q=%E0%A4&sexes&__proto__=x';
  expect(searchFromQuery(query)).toEqual({ breeds: ['cob'], priceMax: 500_000 });
  expect(searchFromQuery('q=bay+cob')).toEqual({ q: 'bay cob' });
  expect(searchFromParams(undefined)).toEqual({});
});

test('whatever is read survives an address, and the server reads it the same way', () => {
  const orJunk = (values) => fc.oneof({ arbitrary: values, weight: 4 }, { arbitrary: fc.anything(), weight: 1 });
  const given = fc.record(
    {
      type: orJunk(fc.constantFrom('sale', 'loan')),
      q: orJunk(fc.oneof(fc.string({ unit: 'binary', maxLength: 250, size: 'max' }), fc.constant('a\ud83d\0'))),
      sort: orJunk(fc.constantFrom('newest', 'priceAsc')),
      breeds: orJunk(fc.shuffledSubarray(BREED_IDS)),
      county: orJunk(fc.shuffledSubarray(COUNTY_NAMES)),
      withinMiles: orJunk(fc.nat(1100)),
      heightMin: orJunk(fc.nat(200).map((tenths) => tenths / 10)),
      priceMin: orJunk(fc.nat(60_000_000)),
      priceMax: orJunk(fc.nat(60_000_000)),
      sellerId: orJunk(fc.uuid()),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(given, (params) => {
      const search = searchFromParams(params);
      expect(searchFromQuery(searchToQuery(search))).toEqual(search);
      expect(searchRequest.parse(searchToParams(search))).toEqual(search);
    }),
    { seed: 1, numRuns: 300 },
  );
});
