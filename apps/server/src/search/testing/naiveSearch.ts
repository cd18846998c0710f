import { BREEDS, BREED_IDS } from '@horse-marketplace/domain/breeds';
import { DISCIPLINES, SEXES, TRAITS } from '@horse-marketplace/domain/choices';
import { COUNTY_NAMES, milesBetween } from '@horse-marketplace/domain/counties';
import { inchesToHands } from '@horse-marketplace/domain/height';
import { readKeywords } from '@horse-marketplace/domain/search/keywords';
import { FILTER_GROUPS, MARKETS, PRICE_STOPS, RADII } from '@horse-marketplace/domain/search/query';
import { foldText } from '@horse-marketplace/domain/text';

// The rules of Browse said as plainly as possible, sharing nothing with the index or the fallback.

const PARENTS = new Map(BREEDS.map(({ id, kindOf }) => [id, [id, ...kindOf]]));
const isKindOf = (breed, chosen) => PARENTS.get(breed).some((id) => chosen.includes(id));
const within = (value, min, max) =>
  (min === undefined && max === undefined) || (value !== null && value >= (min ?? 0) && value <= (max ?? Infinity));

function meetsTerm(horse, term) {
  const text = ` ${foldText(`${horse.name} ${horse.colour} ${horse.description}`)} `;
  return (
    isKindOf(horse.breed, term.breeds) ||
    term.sexes.includes(horse.sex) ||
    term.counties.includes(horse.county) ||
    term.disciplines.some((discipline) => horse.disciplines.includes(discipline)) ||
    term.traits.some((trait) => horse.traits.includes(trait)) ||
    term.names.some((name) => ` ${foldText(horse.name)} `.includes(` ${name} `)) ||
    term.words.some((word) => text.includes(` ${word} `)) ||
    (term.prefix !== undefined && text.includes(` ${term.prefix}`))
  );
}

/** Remembers the last answer, since the counts ask the same thing hundreds of times. */
let lastRead = { q: '', keywords: readKeywords('') };
const keywordsOf = (q = '') => (lastRead = lastRead.q === q ? lastRead : { q, keywords: readKeywords(q) }).keywords;

function filter(horses, search, year) {
  const { bounds, terms } = keywordsOf(search.q);
  const near = (county) => (centre) =>
    centre === county || (search.withinMiles > 0 && milesBetween(centre, county) <= search.withinMiles);
  return horses.filter(
    (horse) =>
      horse.status === 'active' &&
      (!search.type || horse.type === search.type) &&
      (!search.species || horse.heightInches <= 58 === (search.species === 'pony')) &&
      (!search.sellerId || horse.sellerId === search.sellerId) &&
      (!search.breeds || isKindOf(horse.breed, search.breeds)) &&
      (!search.sexes || search.sexes.includes(horse.sex)) &&
      (!search.disciplines || search.disciplines.some((value) => horse.disciplines.includes(value))) &&
      (!search.traits || search.traits.every((value) => horse.traits.includes(value))) &&
      (!search.county || search.county.some(near(horse.county))) &&
      [search, bounds].every(
        (range) =>
          within(year - horse.birthYear, range.ageMin, range.ageMax) &&
          within(inchesToHands(horse.heightInches), range.heightMin, range.heightMax) &&
          (search.type === 'loan' || within(horse.pricePence, range.priceMin, range.priceMax)),
      ) &&
      terms.every((term) => meetsTerm(horse, term)),
  );
}

export function naiveIds(horses, search, year) {
  const sort = search.type === 'loan' ? 'newest' : (search.sort ?? 'newest');
  const key = ({ publishedAt, pricePence }) =>
    sort === 'newest' ? -publishedAt : pricePence === null ? 1e12 : sort === 'priceAsc' ? pricePence : -pricePence;
  return filter(horses, search, year)
    .sort((a, b) => key(a) - key(b) || (a.id < b.id ? 1 : -1))
    .map(({ id }) => id);
}

/** Each count is the total of the search that it promises. */
export function naiveFacets(horses, search, year) {
  const found = (change) => filter(horses, { ...search, ...change }, year);
  const totals = (values, change) => Object.fromEntries(values.map((value) => [value, found(change(value)).length]));
  const cleared = (group) => Object.fromEntries((FILTER_GROUPS[group] ?? ['q']).map((field) => [field, undefined]));
  const bars = (group, length, barOf) => {
    const places = found(cleared(group)).map(barOf);
    return Array.from({ length }, (_, bar) => places.filter((place) => place === bar).length);
  };
  const inUse = Object.keys(FILTER_GROUPS).filter(
    (group) =>
      FILTER_GROUPS[group].some((field) => field !== 'withinMiles' && search[field] !== undefined) &&
      !(group === 'price' && search.type === 'loan'),
  );

  return {
    types: totals(Object.keys(MARKETS), (market) => MARKETS[market]),
    breeds: totals(BREED_IDS, (breed) => ({ breeds: [breed] })),
    disciplines: totals(DISCIPLINES, (discipline) => ({ disciplines: [discipline] })),
    sexes: totals(SEXES, (sex) => ({ sexes: [sex] })),
    counties: totals(COUNTY_NAMES, (county) => ({ county: [county] })),
    traits: totals(TRAITS, (trait) => ({ traits: [...(search.traits ?? []), trait] })),
    radii: totals(search.county ? [0, ...RADII] : [], (withinMiles) => ({ withinMiles })),
    histograms: {
      price: bars('price', PRICE_STOPS.length, ({ pricePence }) =>
        PRICE_STOPS.findLastIndex((stop) => pricePence !== null && stop <= pricePence),
      ),
      age: bars('age', 36, ({ birthYear }) => Math.min(35, year - birthYear)),
      height: bars('height', 49, ({ heightInches }) => heightInches - 28),
    },
    without: totals(search.q ? ['q', ...inUse] : inUse, cleared),
  };
}
