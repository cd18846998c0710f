import { readAge } from '../age';
import { accepted, type Reading } from '../reading';
import { SPELT } from './amounts';

const RISING = String.raw`rising (\d{1,2}|${SPELT.join('|')})(?:[ -]?(?:(?:years?|yrs?)(?:[ -]?old)?|y[./]?o))?`;
const MONTHS = String.raw`(\d{1,2})[ -]?(?:months?|mths?)[ -]?old`;
const AGE_WORDS = new RegExp(
  String.raw`(?:${RISING}|${MONTHS}|(?:(foal|weanling)|(yearling)|youngster)s?(?! at foot))(?![\w.]?\d|\w)`,
  'iy',
);
/** "In foal" and "with a foal" describe a mare. */
const OF_A_MARE = /(?:^| )(?:in|with|and|&|had)(?: an?)?[ -]$/i;
const OLDEST_YOUNGSTER = 4;

/**
 * An age given in words. Ages here go up on 1 January and not on the birthday, so a horse that is rising 5 shows as 4
 * in autumn and 5 in spring, and a foal shows as 1 once the year turns. Both are found.
 */
export function ageWordsAt(
  text: string,
  start: number,
): { min: Reading<number>; max: Reading<number>; end: number } | undefined {
  AGE_WORDS.lastIndex = start;
  const [all, rising, months, foal, yearling] = AGE_WORDS.exec(text) ?? [];
  if (!all || (foal && OF_A_MARE.test(text.slice(Math.max(0, start - 8), start)))) return undefined;
  const between = (min: number, max: number) => ({
    min: accepted(Math.max(0, min)),
    max: readAge(String(max)),
    end: start + all.length,
  });

  if (rising) {
    const next = SPELT.indexOf(rising.toLowerCase()) + 1 || Number(rising);
    return between(next - 1, next);
  }
  if (months) return between(Math.floor(Number(months) / 12), Math.ceil(Number(months) / 12));
  return yearling ? between(1, 1) : between(0, foal ? 1 : OLDEST_YOUNGSTER);
}
