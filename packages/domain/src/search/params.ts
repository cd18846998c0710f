import { readAge } from '../age';
import { BREED_IDS } from '../breeds';
import { DISCIPLINES, LISTING_TYPES, SEXES, TRAITS } from '../choices';
import { COUNTY_NAMES } from '../counties';
import { readHeight } from '../height';
import { TEXT_LIMITS } from '../limits';
import { MAX_PRICE_PENCE } from '../price';
import type { Reading } from '../reading';
import { MAX_MILES, RANGES, SORTS, type Search } from './query';

const valueOf = (reading: Reading<number>) => (reading.ok ? reading.value : undefined);

const oneOf =
  <Value extends string>(values: readonly Value[]) =>
  (text: string) =>
    values.find((value) => value === text);

const someOf =
  <Value extends string>(values: readonly Value[]) =>
  (text: string) => {
    const given = new Set(text.split(',').map((part) => part.trim()));
    const known = values.filter((value) => given.has(value));
    return known.length ? known : undefined;
  };

const wholeUpTo = (max: number) => (text: string) =>
  /^\d+$/.test(text) && Number(text) <= max ? Number(text) : undefined;

/** Half of a surrogate pair cannot be put in an address, and NUL cannot be stored. */
const isWhole = (character: string) => character.length > 1 || !/[\0\ud800-\udfff]/.test(character);

const keywords = (text: string) =>
  Array.from(text).filter(isWhole).slice(0, TEXT_LIMITS.keywords.max).join('').trim() || undefined;

/** In the order in which parameters are written. */
const READERS: { [Field in keyof Required<Search>]: (text: string) => Search[Field] } = {
  type: oneOf(LISTING_TYPES),
  species: oneOf(['horse', 'pony']),
  q: keywords,
  sort: oneOf(SORTS.filter((sort) => sort !== 'newest')),
  disciplines: someOf(DISCIPLINES),
  breeds: someOf(BREED_IDS),
  sexes: someOf(SEXES),
  traits: someOf(TRAITS),
  ageMin: (text) => valueOf(readAge(text)),
  ageMax: (text) => valueOf(readAge(text)),
  heightMin: (text) => valueOf(readHeight(text)),
  heightMax: (text) => valueOf(readHeight(text)),
  priceMin: wholeUpTo(MAX_PRICE_PENCE),
  priceMax: wholeUpTo(MAX_PRICE_PENCE),
  county: someOf(COUNTY_NAMES),
  withinMiles: (text) => wholeUpTo(MAX_MILES)(text) || undefined,
  sellerId: (text) => (/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text) ? text.toLowerCase() : undefined),
};

function asText(value: unknown): string {
  if (Array.isArray(value)) return value.filter((part) => typeof part === 'string').join(',');
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

/**
 * Reads parameters, or a stored search, leaving out whatever is invalid, empty or the default.
 * Two searches that mean the same come out equal, with their fields and lists in one order.
 */
export function searchFromParams(params: object | null | undefined): Search {
  const given = (params ?? {}) as Record<string, unknown>;
  const search: Search = Object.fromEntries(
    Object.entries(READERS)
      .map(([field, read]) => [field, read(asText(given[field]))])
      .filter(([, value]) => value !== undefined),
  );
  for (const [min, max] of Object.values(RANGES)) {
    if ((search[min] ?? 0) > (search[max] ?? Infinity)) {
      delete search[min];
      delete search[max];
    }
  }
  if (!search.county) delete search.withinMiles;
  return search;
}

export const searchToParams = (search: Search): Record<string, string> =>
  Object.fromEntries(Object.entries(searchFromParams(search)).map(([field, value]) => [field, asText(value)]));

/** A query string with no `?`. Searches that mean the same give the same string, so it also serves as a key. */
export const searchToQuery = (search: Search): string =>
  Object.entries(searchToParams(search))
    .map(([field, value]) => `${field}=${encodeURIComponent(value).replace(/%2C/g, ',')}`)
    .join('&');

function decode(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    return '';
  }
}

/** Reads a query string, with or without its `?`. */
export const searchFromQuery = (query: string): Search =>
  searchFromParams(
    Object.fromEntries(
      query
        .replace(/^\?/, '')
        .split('&')
        .map((pair) => pair.split('='))
        .map(([field, ...value]) => [field, decode(value.join('='))]),
    ),
  );
