import { accepted, refused, type Reading } from './reading';
import { groupDigits, tidyTyped } from './text';

export const MIN_PRICE_PENCE = 100;
export const MAX_PRICE_PENCE = 50_000_000;
export const PRICE_NEEDED = 'Enter a price of £1 to £500,000';

export function formatPrice(pence: number): string {
  const odd = pence % 100;
  return `£${groupDigits(Math.floor(pence / 100))}${odd ? `.${String(odd).padStart(2, '0')}` : ''}`;
}

/** What a listing shows where its price goes. */
export const priceOrLoan = (pricePence: number | null): string =>
  pricePence === null ? 'Loan' : formatPrice(pricePence);

const DECORATION = /^(?:£|gbp) ?| ?(?:£|gbp|pounds?)?(?: ?(?:o\.?v?\.?n\.?o\.?|or near(?:est)? offer))?\.?$/g;
const POUNDS = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d{1,2}))?$/;
const THOUSANDS = /^(\d+)(?:\.(\d{1,3}))? ?(?:k|grand)$/;

/** Joins digits as text, since `19.99 * 100` is not a whole number. */
const scale = (whole: string, fraction: string | undefined, places: number): number =>
  Number(whole.replace(/\D/g, '') + (fraction ?? '').padEnd(places, '0'));

/** Reads a price as people type it (`£12,500 ono`, `12.5k`), giving pence. */
export function readPrice(typed: string): Reading<number> {
  const text = tidyTyped(typed).replace(DECORATION, '');
  if (!/\d/.test(text) || text.startsWith('-')) return refused(PRICE_NEEDED);

  const inPounds = POUNDS.exec(text);
  const [, whole, fraction] = inPounds ?? THOUSANDS.exec(text) ?? [];
  if (!whole) return refused('That price is unclear. Enter it in pounds, such as 12,500 or 12.5k');

  const pence = scale(whole, fraction, inPounds ? 2 : 5);
  return pence >= MIN_PRICE_PENCE && pence <= MAX_PRICE_PENCE ? accepted(pence) : refused(PRICE_NEEDED);
}
