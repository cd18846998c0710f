import { readBirthYear } from '@horse-marketplace/domain/age';
import { readHeight } from '@horse-marketplace/domain/height';
import { readPrice } from '@horse-marketplace/domain/price';
import { accepted, type Reading } from '@horse-marketplace/domain/reading';
import { listingFields } from '@horse-marketplace/domain/schemas/listings';
import * as z from 'zod';

const rules = listingFields.required().shape;

/** A box left blank is no error in a draft. */
const typedNumber = (read: (text: string) => Reading<number>) =>
  z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue({ code: 'custom', message: reading.message });
    return z.NEVER;
  });

const typedText = (rule: z.ZodType<string | null, string | null>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(rule);

/** From what is in the editor's boxes to what the API takes. A year that is already stored stays valid as the horse ages. */
export const listingFormSchema = (now: Date, storedYear?: number | null) =>
  z.object({
    ...rules,
    name: typedText(rules.name),
    colour: typedText(rules.colour),
    loanTerms: typedText(rules.loanTerms),
    heightHands: typedNumber(readHeight),
    pricePence: typedNumber(readPrice),
    birthYear: typedNumber((text) =>
      storedYear && text === String(storedYear) ? accepted(storedYear) : readBirthYear(text, now),
    ),
  });

export type TypedListing = z.input<ReturnType<typeof listingFormSchema>>;
export type ReadListing = z.output<ReturnType<typeof listingFormSchema>>;
