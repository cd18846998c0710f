import * as z from 'zod';
import { AGE_OUT_OF_RANGE, MAX_AGE } from '../age';
import { MAX_PAGE_SIZE, PAGE_SIZE, TEXT_LIMITS } from '../limits';
import { MAX_PRICE_PENCE } from '../price';
import { MAX_MILES, RANGES, SORTS, type Bounds } from '../search/query';
import { breed, county, discipline, heightHands, id, pageOf, sex, text, trait } from './common';
import { horseCard, listingType, species } from './listings';

const whole = (min: number, max: number, message: string) => z.int(message).min(min, message).max(max, message);
const age = whole(0, MAX_AGE, AGE_OUT_OF_RANGE);
const pence = whole(0, MAX_PRICE_PENCE, 'A price must be in whole pence, up to £500,000');

const words = {
  type: listingType,
  species,
  q: text('Search', TEXT_LIMITS.keywords).describe("The keyword field's text, as typed"),
  sort: z.enum(SORTS, 'Sort by newest, priceAsc or priceDesc'),
  sellerId: id,
};
const lists = {
  disciplines: z.array(discipline),
  breeds: z.array(breed),
  sexes: z.array(sex),
  traits: z.array(trait),
  county: z.array(county),
};
const numbers = {
  ageMin: age,
  ageMax: age,
  heightMin: heightHands,
  heightMax: heightHands,
  priceMin: pence,
  priceMax: pence,
  withinMiles: whole(0, MAX_MILES, `A distance must be in whole miles, up to ${MAX_MILES}`),
};

function checkRanges(bounds: Bounds, context: z.RefinementCtx) {
  for (const [measure, [min, max]] of Object.entries(RANGES)) {
    if ((bounds[min] ?? -Infinity) > (bounds[max] ?? Infinity)) {
      context.addIssue({ code: 'custom', path: [min], message: `The minimum ${measure} is above the maximum` });
    }
  }
}

/** A search as JSON. */
export const search = z
  .object({ ...words, ...lists, ...numbers })
  .partial()
  .superRefine(checkRanges);

/** Fields that arrive as text in an address, where a blank one counts as absent. */
const fromText = <Shape extends Record<string, z.ZodType>>(shape: Shape, convert: (given: unknown) => unknown) =>
  Object.fromEntries(
    Object.entries(shape).map(([field, schema]) => [
      field,
      z.preprocess((given) => (given === '' ? undefined : convert(given)), schema.optional()).optional(),
    ]),
  ) as unknown as { [Field in keyof Shape]: z.ZodOptional<z.ZodType<z.output<Shape[Field]>>> };

const toList = (given: unknown) =>
  String(given)
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
const toNumber = (given: unknown) => (/^-?\d+(?:\.\d+)?$/.test(String(given)) ? Number(given) : given);

/** The parameters of `GET /listings`. Lists are comma-separated. */
export const searchRequest = z
  .object({
    ...fromText(words, (given) => given),
    ...fromText(lists, toList),
    ...fromText(numbers, toNumber),
    ...fromText(
      { limit: whole(1, MAX_PAGE_SIZE, `The limit must be 1 to ${MAX_PAGE_SIZE}`).meta({ default: PAGE_SIZE }) },
      toNumber,
    ),
    cursor: z.string('That is not a valid cursor').optional(),
    ...fromText({ facets: z.stringbool('Facets must be true or false') }, (given) => given),
  })
  .superRefine(checkRanges);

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
export type SearchRequest = z.infer<typeof searchRequest>;
