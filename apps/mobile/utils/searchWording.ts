import { formatAge } from '@horse-marketplace/domain/age';
import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { DISCIPLINE_NAMES, SEX_NAMES, TRAIT_NAMES } from '@horse-marketplace/domain/choices';
import { formatHands } from '@horse-marketplace/domain/height';
import { formatPrice } from '@horse-marketplace/domain/price';
import type { FilterGroup, Market, Search, Sort } from '@horse-marketplace/domain/search/query';
import { groupDigits } from '@horse-marketplace/domain/text';

export const MARKET_NAMES: Record<Market, string> = {
  horses: 'Horses for sale',
  ponies: 'Ponies for sale',
  loans: 'For loan',
};

export const SORT_NAMES: Record<Sort, string> = {
  newest: 'Newest',
  priceAsc: 'Price low to high',
  priceDesc: 'Price high to low',
};

export function countHorses(count: number, search: Search) {
  const [one, many] = search.species === 'pony' ? ['pony', 'ponies'] : ['horse', 'horses'];
  return `${groupDigits(count)} ${count === 1 ? one : many}`;
}

type Format = (value: number) => string;

/** `bare` writes the lower end of a range, where the unit would only be repeated. */
function range(min: number | undefined, max: number | undefined, full: Format, bare = full) {
  if (max === undefined) return min === undefined ? undefined : `From ${full(min)}`;
  if (min === undefined) return `Up to ${full(max)}`;
  return min === max ? full(max) : `${bare(min)}–${full(max)}`;
}

function list<Value extends string>(values: readonly Value[] = [], names?: Record<Value, string>) {
  const [first, ...others] = values.map((value) => names?.[value] ?? value);
  return others.length > 1 ? `${first} and ${others.length} more` : first && [first, ...others].join(', ');
}

const years: Format = (age) => (age === 0 ? '0 yrs' : formatAge(age));

const WORDING: Record<FilterGroup, (search: Search) => string | undefined> = {
  height: ({ heightMin, heightMax }) => range(heightMin, heightMax, formatHands, (hands) => hands.toFixed(1)),
  price: ({ priceMin, priceMax }) => range(priceMin, priceMax, formatPrice),
  age: ({ ageMin, ageMax }) => (ageMax === 0 ? formatAge(0) : range(ageMin, ageMax, years, String)),
  disciplines: ({ disciplines }) => list(disciplines, DISCIPLINE_NAMES),
  breeds: ({ breeds }) => list(breeds, BREED_NAMES),
  sexes: ({ sexes }) => list(sexes, SEX_NAMES),
  traits: ({ traits }) => list(traits, TRAIT_NAMES),
  county({ county, withinMiles }) {
    const counties = list(county);
    return counties && withinMiles ? `${counties} + ${withinMiles} miles` : counties;
  },
};

/** A filter in a few words, such as "15.0–16.1hh", or nothing when it is not set. */
export const describeFilter = (search: Search, group: FilterGroup) => WORDING[group](search);
