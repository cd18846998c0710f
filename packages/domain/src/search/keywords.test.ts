import { expect, test } from 'vitest';
import { BREEDS } from '../breeds';
import { COUNTIES } from '../counties';
import { readKeywords, submitKeywords } from './keywords';

const range = (measure, scale) => (min, max) => ({
  [`${measure}Min`]: min && min * scale,
  [`${measure}Max`]: max && max * scale,
});
const [height, age, price] = [range('height', 1), range('age', 1), range('price', 100)];
const rows = (texts, expected) => texts.map((text) => [text, expected]);
const none = undefined;

test.each([
  ...rows(
    [
      '15.2hh',
      '15.2',
      "15'2",
      '15’2hh',
      '15,2',
      '15.2 HH',
      '15.2 hands high',
      '15h2',
      '157cm',
      '1.57m',
      '15 hands 2',
      '15hh2',
      '15 2hh',
      '15\'2"',
    ],
    height(15.2, 15.2),
  ),
  ...rows(
    [
      '15-16hh',
      '15hh–16hh',
      '15 to 16 hands',
      'between 15 and 16hh',
      '16-15hh',
      '152-163cm',
      'over 15hh under 16hh',
      '15hh or 16hh',
    ],
    height(15, 16),
  ),
  ...rows(['15.2 to 16.1hh', '15.2-16.1', 'from 15.2 up to 16.1'], height(15.2, 16.1)),
  ...rows(
    [
      'over 16hh',
      '16hh+',
      '16+hh',
      'from 16hh',
      '16hh and over',
      '16hh plus',
      '>16hh',
      'at least 16 hands',
      'min 16hh',
    ],
    height(16, none),
  ),
  ...rows(['8yo', '8 y/o', '8 yrs', '8 year old', '8-year-old', 'aged 8', 'eight year old'], age(8, 8)),
  ...rows(['6-10 years', '6 to 10 yrs old', 'age 6-10', '6yo-10yo'], age(6, 10)),
  ...rows(['under 10 yrs', 'below 10yo', '10 years or younger', 'no older than 10 years'], age(none, 10)),
  ...rows(
    [
      'under 5k',
      'up to £5,000',
      '£5000',
      '£5 000',
      '£5k ono',
      'max £5000',
      '5k max',
      'budget 5 grand',
      'under 5000',
      '<£5k',
      '£0-£5000',
      '5000 pounds',
    ],
    price(none, 5000),
  ),
  ...rows(
    ['£3,000-£5,000', '3-5k', '£3-5k', '£3k to £5k', '£3000 - 5000', '3000-5000', 'between £3k and £5k'],
    price(3000, 5000),
  ),
  ...rows(['approx 15hh', 'around 15.0', '~15hh', 'c.15hh', '15hh approx', '15hh-ish', '15.0ish'], height(14.3, 15.1)),
  ...rows(['rising 5', 'Rising five', 'rising 5yo', 'rising 5 years old'], age(4, 5)),
  ...rows(['foal', 'weanlings', '6 months old'], age(0, 1)),
  ['138s', height(none, 13.2)],
  ['yearling', age(1, 1)],
  ['18-month-old', age(1, 2)],
  ['youngster', age(0, 4)],
  ['about 8yo', age(7, 9)],
  ['about 19hh', height(18.3, 19)],
  ['about £5k', price(none, 5000)],
  ['fifteen hands', height(15, 15)],
  ['15 hands 2 to 16 hands 1', height(15.2, 16.1)],
  ['15 to 16 hands 2', height(15, 16.2)],
  ['15 hands 2 years old', { ...height(15, 15), ...age(2, 2) }],
  ['15 hands 2-4k', { ...height(15, 15), ...price(2000, 4000) }],
  ['rising 5 15.2hh', { ...height(15.2, 15.2), ...age(4, 5) }],
  ['£500-2k', price(500, 2000)],
  ['12.5-15k', price(12_500, 15_000)],
  ['£5k+', price(5000, none)],
  ['15.2hh max 8k', { ...height(15.2, 15.2), ...price(none, 8000) }],
  ['15.2hh max 8yo', { ...height(15.2, 15.2), ...age(none, 8) }],
  ['15.2, 8yo, £5,000', { ...height(15.2, 15.2), ...age(8, 8), ...price(none, 5000) }],
  ['15.2 - 8yo', { ...height(15.2, 15.2), ...age(8, 8) }],
])('%s is bounds and nothing else', (text, bounds) => {
  expect(readKeywords(text)).toEqual({ bounds, terms: [], hints: [], remainder: '' });
});

test.each([
  '15',
  '5000',
  'BE90',
  '1.10',
  'from 2018',
  'jumps 90cm',
  '100%',
  'under saddle',
  '2 mares',
  'Max',
  'mare in foal',
  'foal at foot',
  '6 month loan',
  'Rising Star',
])('%s has no bounds', (text) =>
  expect(readKeywords(text)).toMatchObject({
    bounds: expect.toSatisfy((bounds) => !Object.keys(bounds).length),
    hints: [],
    remainder: text,
  }),
);

test.each([
  ['15.5hh', 'inches, 0 to 3'],
  ['14.10', 'inches, 0 to 3'],
  ['25hh', '7.0 to 19.0'],
  ['40yo', '0 to 35'],
  ['£900k', '£1 to £500,000'],
])('%s is left out with a hint, and stays in the text to be put right', (text, hint) => {
  const { bounds, terms, hints, remainder } = readKeywords(`${text} cob`);
  expect([bounds, terms.length, hints, remainder]).toEqual([{}, 1, [expect.stringContaining(hint)], `${text} cob`]);
});

test.each([
  ['ISH gelding', [{ breeds: ['irishSportHorse'] }, { sexes: ['gelding'] }]],
  ['a cob for sale in Glos', [{ breeds: ['cob'], words: [] }, { counties: ['Gloucestershire'] }]],
  ['welsh section a', [{ breeds: ['welshSectionA'] }]],
  ['cleveland bay', [{ breeds: ['clevelandBay'], counties: [] }]],
  ['shetland', [{ breeds: ['shetland'], counties: [] }]],
  ['in Shetland', [{ breeds: [], counties: ['Shetland Islands'] }]],
  ['gray filly', [{ words: ['grey', 'gray'] }, { sexes: ['mare'] }]],
  ['eventers', [{ disciplines: ['eventing'] }]],
  ['kent or surrey', [{ counties: ['Kent', 'Surrey'] }]],
  ['connemara x tb', [{ breeds: ['connemaraCross'] }]],
  ['northern ireland', [{ counties: expect.arrayContaining(['County Down', 'County Tyrone']) }]],
  ['16.2 ISH', [{ breeds: ['irishSportHorse'] }]],
  ['NI', [{ counties: expect.arrayContaining(['County Down']) }]],
  ['east anglia', [{ counties: ['Cambridgeshire', 'Essex', 'Norfolk', 'Suffolk'] }]],
  ['north wales', [{ counties: ['Conwy', 'Denbighshire', 'Flintshire', 'Gwynedd', 'Isle of Anglesey', 'Wrexham'] }]],
  ['mid wales', [{ counties: ['Ceredigion', 'Powys'] }]],
  ['S. Wales', [{ counties: expect.arrayContaining(['Cardiff', 'Pembrokeshire']) }]],
  ['the home counties', [{ counties: expect.arrayContaining(['Berkshire', 'Kent', 'West Sussex']) }]],
  ['SW England', [{ counties: expect.arrayContaining(['Devon']) }]],
  ['the midlands', [{ counties: expect.arrayContaining(['Rutland', 'Shropshire']) }]],
  ['west midlands', [{ counties: expect.arrayContaining(['West Midlands', 'Shropshire']) }]],
  ['riding club', [{ words: ['riding'], breeds: [] }, { prefix: 'club' }]],
  [
    'show ju',
    [
      { words: ['show'], disciplines: ['showJumping'] },
      { prefix: 'ju', disciplines: ['showJumping'] },
    ],
  ],
  ['cob under', [{ breeds: ['cob'] }]],
])('%s is read as its terms', (text, terms) => expect(readKeywords(text).terms).toMatchObject(terms));

test('every name and alias of a breed or county is one term that means it', () => {
  const meanings = (text, field) => readKeywords(text).terms.map((term) => term[field]);
  for (const { id, name, aliases } of BREEDS) {
    for (const text of [name, ...aliases].filter((alias) => alias !== 'coloured cob'))
      expect(meanings(text, 'breeds'), text).toEqual([expect.arrayContaining([id])]);
  }
  for (const { name, aliases } of COUNTIES) {
    for (const text of [name, ...aliases]) {
      expect(meanings(`in ${text}`, 'counties'), text).toEqual([expect.arrayContaining([name])]);
    }
  }
});

test('no hint flashes up while a range is being typed', () => {
  const text = '15.2-16.1hh connie mare under 8k kent';
  for (let length = 0; length <= text.length; length++) expect(readKeywords(text.slice(0, length)).hints).toEqual([]);
});

test.each([
  ['ponies', 'ponies'],
  ['Shetland pony', 'ponies'],
  ['pony for loan', 'loans'],
  ['horse to share', 'loans'],
  ['LWVTB', 'loans'],
  ['mother/daughter share', undefined],
  ['polo pony', undefined],
  ['horse', undefined],
])('%s asks for %s', (text, market) => expect(readKeywords(text).market).toBe(market));

test('submitting lifts the bounds into filters and moves the switch', () => {
  const search = { type: 'sale', species: 'horse', ageMin: 4, q: '15.2-16.1hh Connie mare under 8k kent loan' };
  expect(submitKeywords(search)).toEqual({
    type: 'loan',
    q: 'Connie mare kent loan',
    ageMin: 4,
    ...height(15.2, 16.1),
    ...price(none, 8000),
  });
});

test('a submitted bound drops the other end of its range only if they clash', () => {
  expect(submitKeywords({ q: 'over 16hh 5yo+', heightMax: 15, ageMax: 9 })).toEqual({ heightMin: 16, ...age(5, 9) });
});

test.each(['within 50 miles of Kent', '50 miles from kent,', 'under 50miles of KENT'])(
  '"%s" searches the counties in reach, and becomes the county filter',
  (distance) => {
    const q = `first pony ${distance} under £4,000`;
    const { counties } = readKeywords(q).terms.at(-1);
    expect(counties).toEqual(expect.arrayContaining(['Kent', 'Essex']));
    expect(counties).not.toContain('Devon');
    expect(submitKeywords({ q })).toMatchObject({
      q: 'first pony',
      county: ['Kent'],
      withinMiles: 50,
      priceMax: 400_000,
    });
  },
);

test.each([
  ['under 10', 'Say what 10 is, as in 10yo, 10hh or 10k'],
  ['cob over 15 in Kent under 8k', 'Say what 15 is, as in 15yo, 15hh or 15k'],
  ['under 10 yrs', undefined],
  ['jumps over 1.10', undefined],
  ['jumps up to 90 cm', undefined],
  ['Thunder 2', undefined],
])('“%s” leaves the doubt %j', (typed, doubt) => {
  expect(readKeywords(typed)).toMatchObject({ doubt, hints: [] });
});

test('a year of birth is explained', () => {
  expect(readKeywords('mare born in 2019').hints).toEqual(['Give an age and not a year, as in 8yo']);
});

test('a distance from no county is explained', () => {
  expect(readKeywords('horses near me')).toMatchObject({ terms: [], hints: [expect.stringContaining('Measure')] });
  expect(readKeywords('cob within 50 miles of me').hints).toEqual([expect.stringContaining('Measure from a county')]);
});

test.each([
  ['no mares', ['gelding', 'stallion']],
  ['not a mare', ['gelding', 'stallion']],
  ['no mares or stallions', ['gelding']],
  ['I want geldings only', ['gelding']],
])('%s asks for %j', (typed, sexes) => {
  expect(readKeywords(typed).terms).toMatchObject([{ sexes, words: [] }]);
});

test('a breed or colour that is ruled out is not searched for, and other negations stay words', () => {
  expect(readKeywords('not grey')).toMatchObject({ terms: [], hints: [expect.stringContaining('ruled out')] });
  expect(readKeywords('no thoroughbreds')).toMatchObject({ terms: [], hints: [expect.stringContaining('ruled out')] });
  expect(readKeywords('no vices').terms).toMatchObject([{ words: ['no'] }, { words: ['vices'] }]);
});

test("a fence's height and a rider's age are not taken for the horse's", () => {
  expect(readKeywords('1.20m showjumper').bounds).toEqual({});
  expect(readKeywords('90cm show jumper').bounds).toEqual({});
  expect(readKeywords('148cm showjumper').bounds).toEqual({ heightMin: 14.2, heightMax: 14.2 });
  expect(readKeywords('148 jumping pony').bounds).toEqual({ heightMax: 14.2 });
  expect(readKeywords('first pony for 7 year old').bounds).toEqual({});
  expect(readKeywords('first pony for 7 year old').hints).toEqual([expect.stringContaining("rider's age")]);
  expect(readKeywords('looking for a 7 year old').bounds).toEqual({ ageMin: 7, ageMax: 7 });
});

test('a kind of loan finds every loan, not the part-breds, and says so', () => {
  expect(readKeywords('part loan')).toMatchObject({
    terms: [],
    hints: [expect.stringContaining('Every kind of loan')],
  });
});
