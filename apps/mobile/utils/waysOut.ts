import type { Facets } from '@horse-marketplace/domain/schemas/search';
import { MARKETS, RADII, type FilterGroup, type Market, type Search } from '@horse-marketplace/domain/search/query';
import { activeFilters, inMarket, marketOf, withoutFilter } from './searchEdits';
import { describeFilter } from './searchWording';

const TO_MARKET: Record<Market, string> = {
  horses: 'See Horses for sale',
  ponies: 'See Ponies for sale',
  loans: 'See those for loan',
};

const WITHOUT: Record<FilterGroup, string> = {
  height: 'Of any height',
  price: 'Without the price limit',
  disciplines: 'For any discipline',
  age: 'Of any age',
  breeds: 'Of any breed or type',
  county: 'In any county',
  sexes: 'Of any sex',
  traits: 'Without the suitability filter',
};

/** The single changes to a search that would find horses, each with how many. */
export function waysOut(search: Search, { types, radii, without }: Facets) {
  const otherSides = (Object.keys(MARKETS) as Market[])
    .filter((market) => market !== marketOf(search))
    .map((market) => ({ label: TO_MARKET[market], count: types[market], search: inMarket(search, market) }));

  const centre = describeFilter({ county: search.county }, 'county');
  const nearestRadius = RADII.filter((miles) => centre && miles > (search.withinMiles ?? 0) && radii[miles])
    .slice(0, 1)
    .map((withinMiles) => ({
      label: `Within ${withinMiles} miles of ${centre}`,
      count: radii[withinMiles] ?? 0,
      search: { ...search, withinMiles },
    }));

  const fewerFilters = activeFilters(search).map(({ group }) => ({
    label: WITHOUT[group],
    count: without[group] ?? 0,
    search: withoutFilter(search, group),
  }));

  const noKeywords = search.q
    ? [{ label: `Without “${search.q}”`, count: without.q ?? 0, search: { ...search, q: undefined } }]
    : [];

  return [...otherSides, ...nearestRadius, ...fewerFilters, ...noKeywords].filter(({ count }) => count > 0);
}
