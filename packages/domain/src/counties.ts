import { COUNTY_ROWS } from './data/countyRows';

export type CountyName = (typeof COUNTY_ROWS)[number][0];

export interface County {
  name: CountyName;
  region: string;
  lat: number;
  lon: number;
  aliases: readonly string[];
}

export const COUNTIES: readonly County[] = COUNTY_ROWS.map(([name, region, lat, lon, aliases]) => ({
  name,
  region,
  lat,
  lon,
  aliases,
}));

export const COUNTY_NAMES = COUNTIES.map(({ name }) => name);

const BY_NAME = Object.fromEntries(COUNTIES.map((county) => [county.name, county])) as Record<CountyName, County>;
const EARTH_RADIUS_MILES = 3958.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Straight-line miles between two counties' centres. */
export function milesBetween(from: CountyName, to: CountyName): number {
  const [a, b] = [BY_NAME[from], BY_NAME[to]];
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

/** The chosen counties and those whose centres lie within `miles` of one of them. */
export const countiesWithin = (chosen: readonly CountyName[], miles: number): CountyName[] =>
  COUNTY_NAMES.filter((name) => chosen.some((centre) => centre === name || milesBetween(centre, name) <= miles));

export function describeDistance(home: CountyName, county: CountyName): string {
  if (home === county) return 'your county';
  return `about ${Math.max(10, Math.round(milesBetween(home, county) / 10) * 10)} miles`;
}
