import { readAge } from '../age';
import { readHeight } from '../height';
import { readPrice } from '../price';
import type { Reading } from '../reading';
import type { Measure } from './query';

/** A number in the keyword field, with whatever says what it measures. */
export interface Amount {
  number: string;
  unit: string;
  /** From its unit, or a `£` or "aged" before it. */
  stated: Measure | undefined;
  /** Written `10+ years`. */
  open: boolean;
  /** Written `15.2ish`. With a space, ISH is an Irish Sport Horse. */
  rough: boolean;
  end: number;
}

export const SPELT =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen'.split(
    ' ',
  );
const AGE_UNIT = String.raw`(?:years?|yrs?)(?:[ -]?olds?)?|y[./ ]?o|y`;
const PRICE_UNIT = 'k|grand|pounds?|quid|gbp';
/** The 2 of "16 hands 2" is inches, but not that of "16 hands 2 years" or "16 hands 2-4k". */
const HANDS_AND_INCHES = String.raw`(?:hands? |hh)[0-3](?![ -]?(?:${AGE_UNIT}|${PRICE_UNIT})\b| ?(?:-|to) ?\d(?!\d))`;
const HEIGHT_UNIT = String.raw`${HANDS_AND_INCHES}|hands?(?: high)?|h\.?h|h[0-3]?|"|inch(?:es)?|cms?|centimet(?:re|er)s?|met(?:re|er)s?|m`;
const NUMBER = String.raw`1\d [0-3](?= ?(?:hh|hands))|\d{1,9}(?:[.,':]\d{1,3}){0,3}|(?:${SPELT.join('|')})(?=[ -](?:years?|yrs?|yo|hands)\b)`;

const AMOUNT = new RegExp(
  String.raw`(?:(£) ?(\d{1,2} \d{3}\b)?|(aged?):? ?)?(${NUMBER})?(\+(?= ?(?:${AGE_UNIT}|${HEIGHT_UNIT})\b))?` +
    String.raw`(?:[ -]?(?:(${AGE_UNIT})|(${HEIGHT_UNIT})|(${PRICE_UNIT})))?(?: ?o\.?v?\.?n\.?o)?(-?ish)?(?![\w%]|[.,']\d)`,
  'iy',
);

export function amountAt(text: string, start: number): Amount | undefined {
  AMOUNT.lastIndex = start;
  const [all, pound, spaced, aged, plain, plus, years, height, money, ish] = AMOUNT.exec(text) ?? [];
  const number = (spaced ?? plain)?.toLowerCase();
  if (!all || !number) return undefined;
  return {
    number: SPELT.includes(number) ? String(SPELT.indexOf(number) + 1) : number,
    unit: (years ?? height ?? money ?? '').toLowerCase(),
    stated: pound || money ? 'price' : aged || years ? 'age' : height ? 'height' : undefined,
    open: Boolean(plus),
    rough: Boolean(ish),
    end: start + all.length,
  };
}

/** `15.2` needs no unit. Nor does `15.5`, which earns a hint; but `1.10` is a fence and `3.5` is no horse. */
export const looksLikeHands = ({ number }: Amount): boolean => /^(?:[7-9]|1\d)[.,':](?:\d|1[01])$/.test(number);

/** A round sum, which after "under" or in a range can only be pounds. A year such as 2018 is not one. */
export const looksLikePounds = ({ number }: Amount): boolean => /^(?:[2-9]|[1-9]\d?\d?,?\d)[05]0$/.test(number);

export const inThousands = (unit: string): boolean => unit === 'k' || unit === 'grand';

export function readAmount(measure: Measure, number: string, unit: string): Reading<number> {
  if (measure === 'age') return readAge(number);
  if (measure === 'height') return readHeight(number + unit);
  return readPrice(number + (inThousands(unit) ? 'k' : ''));
}
