import { readBirthYear } from '@horse-marketplace/domain/age';
import { handsToInches } from '@horse-marketplace/domain/height';
import type { ListingFields } from '@horse-marketplace/domain/schemas/listings';
import { randomBytes } from 'node:crypto';
import slugify from 'slugify';
import { invalid } from '../platform/apiError';
import type { ListingRow } from './tables';

/** The columns to set for the fields that a seller sent. A field that was not sent is left out. */
export function columnsFor(fields: ListingFields, before: ListingRow | undefined, now: Date): Partial<ListingRow> {
  const { heightHands, ...sameAsColumns } = fields;
  const columns: Partial<ListingRow> = sameAsColumns;
  if (heightHands !== undefined) columns.heightInches = heightHands === null ? null : handsToInches(heightHands);

  // Only a new year is checked, so that a horse that has turned 36 stays editable.
  if (fields.birthYear != null && fields.birthYear !== before?.birthYear) {
    const reading = readBirthYear(String(fields.birthYear), now);
    if (!reading.ok) throw invalid({ birthYear: reading.message });
  }

  if (fields.type === 'loan') columns.pricePence = null;
  if (fields.type === 'sale') columns.loanTerms = null;
  if (fields.type === undefined) {
    if (before?.type === 'loan' && fields.pricePence) throw invalid({ pricePence: 'A horse for loan has no price' });
    if (before?.type === 'sale' && fields.loanTerms) throw invalid({ loanTerms: 'A horse for sale has no loan terms' });
  }
  return columns;
}

export function newSlug(name: string): string {
  const words = slugify(name, { lower: true, strict: true }).slice(0, 40).replace(/-$/, '');
  return `${words || 'horse'}-${randomBytes(6).toString('hex')}`;
}
