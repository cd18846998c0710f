import { changeSinceSaved, inOrder, narrowedBy } from './stableList';

const entry = (name, pricePence, heightHands, birthYear, more = {}, note = '') => ({
  available: true,
  note,
  listing: { name, pricePence, heightHands, birthYear, breed: 'cob', sex: 'gelding', county: 'Kent', ...more },
});
const entries = [
  { available: false, note: 'Sold to Sam', listing: { name: 'Rusty' } },
  entry('Midnight', null, 15, 2015, { type: 'loan' }, 'Ask about 2 days'),
  entry('Paddy’s Boy', 1_100_000, 16.1, 2020),
  entry('Fern', 950_000, 15.2, 2019, { breed: 'connemara', sex: 'mare', colour: 'Grey' }),
];
const names = (listed) => listed.map(({ listing }) => listing.name[0]).join('');

test.each([
  ['newest', 'RMPF'],
  ['priceAsc', 'FPMR'],
  ['priceDesc', 'PFMR'],
  ['heightAsc', 'MFPR'],
  ['heightDesc', 'PFMR'],
  ['ageAsc', 'PFMR'],
  ['ageDesc', 'MFPR'],
])('sorting by %s gives %s, with loans after prices and the unavailable last', (order, expected) => {
  expect(names(inOrder(entries, order))).toBe(expected);
});

test.each([
  [' ', 'RMPF'],
  ['PADDYS', 'P'],
  ['connie grey mare', 'F'],
  ['kent cob', 'MP'],
  ['15.2', 'F'],
  ["15'2hh", 'F'],
  ['loan', 'M'],
  ['sam', 'R'],
  ['fern gelding', ''],
])('narrowing by "%s" keeps %s', (typed, expected) => {
  expect(names(narrowedBy(entries, typed))).toBe(expected);
});

test.each([
  [950_000, 850_000, '£1,000 less since saved'],
  [950_000, 975_050, '£250.50 more since saved'],
  [950_000, null, '£9,500 when saved'],
  [null, 950_000, 'For loan when saved'],
  [950_000, 950_000, undefined],
  [null, null, undefined],
])('saved at %s and now %s reads %s', (savedPricePence, pricePence, words) => {
  expect(changeSinceSaved({ savedPricePence, listing: { pricePence } })?.words).toBe(words);
});
