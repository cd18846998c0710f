import {
  FILTER_GROUPS,
  MARKETS,
  type FilterGroup,
  type Market,
  type Search,
} from '@horse-marketplace/domain/search/query';
import { describeFilter } from './searchWording';

export function marketOf({ type, species }: Search): Market {
  if (type === 'loan') return 'loans';
  return species === 'pony' ? 'ponies' : 'horses';
}

export const inMarket = (search: Search, market: Market): Search => ({ ...search, ...MARKETS[market] });

/** Loans have no price, so there the price filter is only kept for a return to the other sides. */
export const activeFilters = (search: Search) =>
  (Object.keys(FILTER_GROUPS) as FilterGroup[]).flatMap((group) => {
    const label = describeFilter(search, group);
    return label && !(group === 'price' && search.type === 'loan') ? [{ group, label }] : [];
  });

export const isNarrowed = (search: Search) => !!search.q || activeFilters(search).length > 0;

export function withoutFilter(search: Search, group: FilterGroup): Search {
  const rest = { ...search };
  for (const field of FILTER_GROUPS[group]) delete rest[field];
  return rest;
}

/** Takes away the keywords too, and keeps the side of the switch and the order. */
export const clearFilters = ({ type, species, sort }: Search): Search => ({ type, species, sort });

/** A search's keywords and filters on one line. */
export const summarise = (search: Search) =>
  [search.q && `“${search.q}”`, ...activeFilters(search).map(({ label }) => label)].filter(Boolean).join(' · ') ||
  'Everything';
