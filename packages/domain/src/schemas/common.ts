import * as z from 'zod';
import { BREED_IDS } from '../breeds';
import { DISCIPLINES, SEXES, TRAITS } from '../choices';
import { COUNTY_NAMES } from '../counties';
import { readHeight } from '../height';
import { MAX_PRICE_PENCE, MIN_PRICE_PENCE, PRICE_NEEDED } from '../price';
import { countCharacters, groupDigits } from '../text';

export const id = z.uuid('That is not a valid id').toLowerCase();
export const idParams = z.object({ id });
/** An ISO 8601 instant in a response. */
export const instant = z.string().meta({ format: 'date-time' });

export const breed = z.enum(BREED_IDS, 'Choose a breed or type from the list');
export const county = z.enum(COUNTY_NAMES, 'Choose a county from the list');
export const discipline = z.enum(DISCIPLINES, 'Choose a discipline from the list');
export const sex = z.enum(SEXES, 'Choose mare, gelding or stallion');
export const trait = z.enum(TRAITS, 'Choose a trait from the list');

export const heightHands = z.number('Enter a height in hands, such as 15.2').superRefine((hands, context) => {
  const reading = readHeight(`${hands}hh`);
  if (!reading.ok) context.addIssue({ code: 'custom', message: reading.message });
});

export const pricePence = z.int(PRICE_NEEDED).min(MIN_PRICE_PENCE, PRICE_NEEDED).max(MAX_PRICE_PENCE, PRICE_NEEDED);

/** NUL and half of a surrogate pair, neither of which the database can hold. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text with a length in code points. `label` names the field in its messages. */
export const text = (label: string, { min, max }: { min: number; max: number }) =>
  z
    .string(`${label} must be text`)
    .trim()
    .refine((value) => !UNSTORABLE.test(value), `${label} has a character that cannot be stored`)
    .refine(
      (value) => countCharacters(value) >= min,
      min > 1 ? `${label} must have at least ${min} characters` : `${label} cannot be empty`,
    )
    .refine((value) => countCharacters(value) <= max, `${label} can have at most ${groupDigits(max)} characters`)
    .meta({ minLength: min, maxLength: max });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const problem = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each field at fault'),
});
export type Problem = z.infer<typeof problem>;
