import * as z from 'zod';
import { pageOf } from './common';
import { horseCard } from './listings';

const counts = z.record(z.string(), z.int());

export const facets = z.object({
  types: z
    .object({ horses: z.int(), ponies: z.int(), loans: z.int() })
    .describe('The total on each side of the switch'),
  breeds: counts.describe('The total that choosing only this value in its group would give'),
  disciplines: counts,
  sexes: counts,
  counties: counts.describe('As for breeds, keeping withinMiles'),
  traits: counts.describe('The total with this trait added to those chosen'),
  radii: counts.describe('With a county chosen, the total at 0 miles and at each offered distance'),
  histograms: z
    .object({
      price: z.array(z.int()).describe('One bar from each price stop to the next; the last is open'),
      age: z.array(z.int()).describe('One bar a year from 0 to 35; the last is open'),
      height: z.array(z.int()).describe('One bar an inch from 7.0 to 19.0 hands'),
    })
    .describe('Each leaves out its own filter'),
  without: counts.describe('For q and each filter group in use, the total with only that one removed'),
});

export const searchResults = pageOf(horseCard).extend({
  total: z.int(),
  degraded: z.boolean().describe('The index failed, so this is newest first, from the database, with no facets'),
  correctedQ: z.string().optional(),
  facets: facets.optional(),
});

export type Facets = z.infer<typeof facets>;
export type SearchResults = z.infer<typeof searchResults>;
