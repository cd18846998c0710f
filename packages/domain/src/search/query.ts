import type { BreedId } from '../breeds';
import type { Discipline, ListingType, Sex, Trait } from '../choices';
import type { CountyName } from '../counties';
import type { Species } from '../height';

export const SORTS = ['newest', 'priceAsc', 'priceDesc'] as const;
export type Sort = (typeof SORTS)[number];

/** The distances that the county filter offers, in miles. */
export const RADII = [25, 50, 75, 100, 150] as const;

/** One search, named as `GET /listings` takes it. Bounds are inclusive: years, hands and pence. */
export interface Search {
  type?: ListingType;
  species?: Species;
  q?: string;
  sort?: Sort;
  disciplines?: Discipline[];
  breeds?: BreedId[];
  sexes?: Sex[];
  traits?: Trait[];
  ageMin?: number;
  ageMax?: number;
  heightMin?: number;
  heightMax?: number;
  priceMin?: number;
  priceMax?: number;
  county?: CountyName[];
  withinMiles?: number;
  sellerId?: string;
}

/** The fields of each filter. A group is one chip, and counts once in the badge. */
export const FILTER_GROUPS = {
  height: ['heightMin', 'heightMax'],
  price: ['priceMin', 'priceMax'],
  disciplines: ['disciplines'],
  age: ['ageMin', 'ageMax'],
  breeds: ['breeds'],
  county: ['county', 'withinMiles'],
  sexes: ['sexes'],
  traits: ['traits'],
} as const satisfies Record<string, readonly (keyof Search)[]>;
export type FilterGroup = keyof typeof FILTER_GROUPS;

/** The three sides of Browse's type switch. */
export const MARKETS = {
  horses: { type: 'sale', species: 'horse' },
  ponies: { type: 'sale', species: 'pony' },
  loans: { type: 'loan', species: undefined },
} as const satisfies Record<string, Search>;
export type Market = keyof typeof MARKETS;

const steps = (from: number, to: number, step: number) =>
  Array.from({ length: (to - from) / step }, (_, index) => (from + index * step) * 100);

/** Where the price slider stops and each bar of its histogram starts, in pence. Steps widen as prices rise. */
export const PRICE_STOPS = [
  ...steps(0, 5000, 500),
  ...steps(5000, 12_000, 1000),
  ...steps(12_000, 20_000, 2000),
  ...steps(20_000, 40_000, 5000),
  ...steps(40_000, 60_000, 10_000),
];

/** The two ends of each range. */
export const RANGES = { height: FILTER_GROUPS.height, age: FILTER_GROUPS.age, price: FILTER_GROUPS.price };
export type Measure = keyof typeof RANGES;
export type Bounds = Pick<Search, (typeof RANGES)[Measure][number]>;

export const MAX_MILES = 1000;
