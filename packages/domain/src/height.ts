import { accepted, refused, type Reading } from './reading';
import { tidyTyped } from './text';

// Hands are not decimals: 14.3 is followed by 15.0. All sums are therefore done in whole inches.
export const MIN_INCHES = 28;
export const MAX_INCHES = 76;
export const TALLEST_PONY_INCHES = 58;

const CM_PER_INCH = 2.54;
const OUT_OF_RANGE = 'Height must be 7.0 to 19.0 hands';
const NOT_INCHES = 'The part after the point is inches, 0 to 3, as in 15.2';

export type Species = 'horse' | 'pony';

export const speciesOf = (inches: number): Species => (inches <= TALLEST_PONY_INCHES ? 'pony' : 'horse');

export const inchesToHands = (inches: number): number => (Math.floor(inches / 4) * 10 + (inches % 4)) / 10;

/** For a height that is known to be valid. Use `readHeight` for any other. */
export function handsToInches(hands: number): number {
  const tenths = Math.round(hands * 10);
  return Math.floor(tenths / 10) * 4 + (tenths % 10);
}

export const formatHands = (hands: number): string => `${hands.toFixed(1)}hh`;

export const handsToCentimetres = (hands: number): number => Math.round(handsToInches(hands) * CM_PER_INCH);

const inRange = (inches: number): Reading<number> =>
  inches >= MIN_INCHES && inches <= MAX_INCHES ? accepted(inchesToHands(inches)) : refused(OUT_OF_RANGE);

const METRIC = /^(-?\d+(?:[.,]\d+)?) ?(cms?|centimet(?:re|er)s?|m|metres?|meters?)\.?$/;
/** Shetlands and miniatures are measured in inches. */
const INCHES = /^(\d{2}) ?(?:"|''|ins?|inch(?:es)?)\.?$/;
const HANDS = /^(-?\d+)(?:(?: ?(?:[.,':·-]|hh?|hands?) ?| )(\d+) ?(?:"|''|in)?)? ?(?:h\.?h?|hands?(?: high)?)?\.?$/;

/** Reads a height as people type it (`15.2hh`, `15'2`, `148cm`), giving hands. */
export function readHeight(typed: string): Reading<number> {
  const text = tidyTyped(typed).replace(/^(\d)m(\d\d)$/, '$1.$2m');

  const [, wholeInches] = INCHES.exec(text) ?? [];
  if (wholeInches) return inRange(Number(wholeInches));

  const [, measure, unit] = METRIC.exec(text) ?? [];
  if (measure && unit) {
    const centimetres = Number(measure.replace(',', '.')) * (unit.startsWith('m') ? 100 : 1);
    return inRange(Math.round(centimetres / CM_PER_INCH));
  }

  const [, hands, inches] = HANDS.exec(text) ?? [];
  if (!hands) return refused('Enter a height in hands, such as 15.2, or in centimetres, such as 148cm');
  if (hands === text && inRange(Math.round(Number(hands) / CM_PER_INCH)).ok) {
    return refused(`Did you mean ${hands}cm? Add cm, or enter hands, such as 15.2`);
  }
  if (inches && !/^[0-3]$/.test(inches)) return refused(NOT_INCHES);
  return inRange(Number(hands) * 4 + Number(inches ?? 0));
}
