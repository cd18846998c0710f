import { currentYear, MAX_AGE } from '@horse-marketplace/domain/age';
import { BREED_IDS, breedsCoveredBy } from '@horse-marketplace/domain/breeds';
import { DISCIPLINES, SEXES, TRAITS } from '@horse-marketplace/domain/choices';
import { COUNTY_NAMES, milesBetween, type CountyName } from '@horse-marketplace/domain/counties';
import type { Facets } from '@horse-marketplace/domain/schemas/search';
import { FILTER_GROUPS, MARKETS, RADII, type FilterGroup, type Market } from '@horse-marketplace/domain/search/query';
import { marketCondition, PRICE_PARTS } from '../filters';
import { countRows, type Bits } from './bits';
import type { Matches } from './matches';
import { tally } from './tally';

const KINDS_OF_BREED = BREED_IDS.map((breed) => breedsCoveredBy([breed]).map((kind) => BREED_IDS.indexOf(kind)));
const MILES = COUNTY_NAMES.map((from) => COUNTY_NAMES.map((to) => milesBetween(from, to)));

const COUNTED = {
  breeds: 'breed',
  disciplines: 'disciplines',
  sexes: 'sex',
  county: 'county',
  traits: 'traits',
  age: 'birthYear',
  height: 'heightInches',
  price: 'pricePence',
} as const satisfies Record<FilterGroup, string>;
const GROUPS = Object.keys(FILTER_GROUPS) as FilterGroup[];

function named(names: readonly (string | number)[], counts: readonly number[]): Record<string, number> {
  const record: Record<string, number> = {};
  names.forEach((name, place) => (record[name] = counts[place]!));
  return record;
}

function sumWithin(distances: readonly number[], miles: number, counts: readonly number[]): number {
  let sum = 0;
  for (let place = 0; place < counts.length; place++) if (distances[place]! <= miles) sum += counts[place]!;
  return sum;
}

function countRadii(chosen: readonly CountyName[], counts: readonly number[]): Facets['radii'] {
  const places = [...new Set(chosen)].map((county) => COUNTY_NAMES.indexOf(county));
  const nearest = MILES.map((distances) => Math.min(...places.map((place) => distances[place]!)));
  return {
    // Neighbours can share a centre, so "no distance" counts by name.
    0: places.reduce((sum, place) => sum + counts[place]!, 0),
    ...named(
      RADII,
      RADII.map((miles) => sumWithin(nearest, miles, counts)),
    ),
  };
}

const MARKET_CONDITIONS = Object.fromEntries(
  Object.entries(MARKETS).map(([market, search]) => [market, marketCondition(search)!]),
);

function countMarkets(matches: Matches): Facets['types'] {
  const priced = matches.allBut(['market']);
  const unpriced = PRICE_PARTS.some((part) => matches.has(part)) ? matches.allBut(['market', ...PRICE_PARTS]) : priced;
  const count = (market: Market, among: Bits) => countRows(among, matches.index.matching(MARKET_CONDITIONS[market]!));
  return { horses: count('horses', priced), ponies: count('ponies', priced), loans: count('loans', unpriced) };
}

function ageBars(years: readonly number[], counts: readonly number[], thisYear: number): number[] {
  const bars = new Array<number>(MAX_AGE + 1).fill(0);
  years.forEach((year, band) => (bars[Math.min(MAX_AGE, Math.max(0, thisYear - year))]! += counts[band]!));
  return bars;
}

/** Every count that the filters show. `found` lists the rows of `matches.all`, and is overwritten. */
export function countFacets(matches: Matches, found: Int32Array): Facets {
  const { index, search, now } = matches;
  const counts = {} as Record<FilterGroup, number[]>;
  const without: Facets['without'] = {};

  // Traits narrow each other, so they are counted among the results. Other groups leave their own filter out.
  const amongResults = GROUPS.filter((group) => group === 'traits' || !matches.applies(group));
  const columnOf = (group: FilterGroup) => index.columns[COUNTED[group]];
  tally(found, amongResults.map(columnOf)).forEach((tallied, place) => (counts[amongResults[place]!] = tallied));
  for (const group of GROUPS.filter((group) => matches.applies(group))) {
    const wider = index.workspace.list(matches.without(group));
    without[group] = wider.length;
    counts[group] ??= tally(wider, [columnOf(group)])[0]!;
  }
  if (search.q) {
    const wider = matches.without('q', 'qPrice');
    without.q = countRows(wider, wider);
  }

  const { county, withinMiles } = search;
  const counties = withinMiles ? MILES.map((miles) => sumWithin(miles, withinMiles, counts.county)) : counts.county;
  return {
    types: countMarkets(matches),
    breeds: named(
      BREED_IDS,
      KINDS_OF_BREED.map((kinds) => kinds.reduce((sum, kind) => sum + counts.breeds[kind]!, 0)),
    ),
    disciplines: named(DISCIPLINES, counts.disciplines),
    sexes: named(SEXES, counts.sexes),
    counties: named(COUNTY_NAMES, counties),
    traits: named(TRAITS, counts.traits),
    radii: county?.length ? countRadii(county, counts.county) : {},
    histograms: {
      price: counts.price,
      age: ageBars(index.columns.birthYear.stops, counts.age, currentYear(now)),
      height: counts.height,
    },
    without,
  };
}
