import { currentYear } from '@horse-marketplace/domain/age';
import { breedsCoveredBy } from '@horse-marketplace/domain/breeds';
import { countiesWithin } from '@horse-marketplace/domain/counties';
import { handsToInches } from '@horse-marketplace/domain/height';
import { readKeywords, type Term } from '@horse-marketplace/domain/search/keywords';
import type { FilterGroup, Search } from '@horse-marketplace/domain/search/query';

export type ChoiceField = 'type' | 'species' | 'breed' | 'sex' | 'county';
export type SetField = 'disciplines' | 'traits';
export type RangeField = 'birthYear' | 'heightInches' | 'pricePence' | 'publishedAt';

/** What a listing must satisfy. The index and the SQL fallback each know these few kinds, and no filter by name. */
export type Condition =
  | { kind: 'all' | 'any'; of: Condition[] }
  | { kind: 'is'; field: ChoiceField; value: string }
  | { kind: 'has'; field: SetField; value: string }
  | { kind: 'between'; field: RangeField; min?: number; max?: number }
  | { kind: 'seller' | 'word' | 'wordStart' | 'namePhrase'; text: string };

const all = (of: (Condition | undefined)[]): Condition | undefined =>
  of.some(Boolean) ? { kind: 'all', of: of.filter((condition) => condition !== undefined) } : undefined;
const any = (of: Condition[]): Condition | undefined => (of.length ? { kind: 'any', of } : undefined);
const is = (field: ChoiceField, values: readonly string[] = []) =>
  values.map((value): Condition => ({ kind: 'is', field, value }));
const has = (field: SetField, values: readonly string[] = []) =>
  [...new Set(values)].map((value): Condition => ({ kind: 'has', field, value }));
const between = (field: RangeField, min?: number, max?: number): Condition | undefined =>
  min === undefined && max === undefined ? undefined : { kind: 'between', field, min, max };
const mapped = (value: number | undefined, convert: (value: number) => number) =>
  value === undefined ? undefined : convert(value);

export const marketCondition = ({ type, species }: Search) =>
  all([...is('type', type && [type]), ...is('species', species && [species])]);

/** Every filter, declared once. */
const FILTERS: Record<FilterGroup | 'market' | 'seller', (search: Search, year: number) => Condition | undefined> = {
  market: marketCondition,
  seller: ({ sellerId }) => (sellerId ? { kind: 'seller', text: sellerId } : undefined),
  height: ({ heightMin, heightMax }) =>
    between('heightInches', mapped(heightMin, handsToInches), mapped(heightMax, handsToInches)),
  price: ({ priceMin, priceMax }) => between('pricePence', priceMin, priceMax),
  age: ({ ageMin, ageMax }, year) =>
    between(
      'birthYear',
      mapped(ageMax, (age) => year - age),
      mapped(ageMin, (age) => year - age),
    ),
  disciplines: ({ disciplines }) => any(has('disciplines', disciplines)),
  breeds: ({ breeds }) => any(is('breed', breeds && breedsCoveredBy(breeds))),
  county: ({ county, withinMiles }) =>
    any(is('county', county && withinMiles ? countiesWithin([...new Set(county)], withinMiles) : county)),
  sexes: ({ sexes }) => any(is('sex', sexes)),
  traits: ({ traits }) => all(has('traits', traits)),
};

export const termCondition = (term: Term): Condition => ({
  kind: 'any',
  of: [
    ...is('breed', breedsCoveredBy(term.breeds)),
    ...is('sex', term.sexes),
    ...is('county', term.counties),
    ...has('disciplines', term.disciplines),
    ...has('traits', term.traits),
    ...term.names.map((text): Condition => ({ kind: 'namePhrase', text })),
    ...term.words.filter((word) => word !== term.prefix).map((text): Condition => ({ kind: 'word', text })),
    ...(term.prefix ? [{ kind: 'wordStart', text: term.prefix } as const] : []),
  ],
});

/** A price typed among the keywords is a part of its own, since loans ignore it and keep the rest. */
export type Part = keyof typeof FILTERS | 'q' | 'qPrice';
export type Parts = Map<Part, Condition>;

export const PRICE_PARTS: readonly Part[] = ['price', 'qPrice'];

/** The parts that a search has but does not apply: loans have no price. */
export const ignoredParts = (search: Search): readonly Part[] => (search.type === 'loan' ? PRICE_PARTS : []);

export function partsOf(search: Search, now: Date): Parts {
  const year = currentYear(now);
  const parts: Parts = new Map();
  const put = (part: Part, condition: Condition | undefined) => condition && parts.set(part, condition);

  for (const [part, declare] of Object.entries(FILTERS)) put(part as Part, declare(search, year));
  if (search.q) {
    const { bounds, terms } = readKeywords(search.q);
    put('q', all([FILTERS.height(bounds, year), FILTERS.age(bounds, year), ...terms.map(termCondition)]));
    put('qPrice', FILTERS.price(bounds, year));
  }
  return parts;
}

/** The whole of a search, as one condition. */
export const conditionOf = (search: Search, now: Date): Condition => ({
  kind: 'all',
  of: [...partsOf(search, now)].flatMap(([part, condition]) => (ignoredParts(search).includes(part) ? [] : condition)),
});
