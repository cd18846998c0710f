import { MAX_AGE } from '../age';
import { handsToInches, inchesToHands, MAX_INCHES, MIN_INCHES } from '../height';
import { accepted, type Reading } from '../reading';
import { evenOut } from '../text';
import { ageWordsAt } from './ageWords';
import { amountAt, inThousands, looksLikeHands, looksLikePounds, readAmount, type Amount } from './amounts';
import { RANGES, type Bounds, type Measure } from './query';

const AT_MOST = String.raw`under|below|max(?:imum)?|up ?to|(?:no|not) (?:more|older|bigger|taller) than|(?:less|younger|smaller|cheaper) than|at most|budget(?: of)?|<=?|≤`;
const AT_LEAST = String.raw`over|above|from|min(?:imum)?|at least|(?:no|not) (?:less|younger|smaller) than|(?:more|older|bigger|taller) than|>=?|≥`;
const LEAD = new RegExp(
  String.raw`(?:(${AT_MOST})|(${AT_LEAST})|(between)|(around|about|approx(?:imately)?|roughly|circa|c\.|~))[.:]? ?`,
  'iy',
);
const TRAIL =
  /(?: (max(?:imum)?|budget|(?:and|or|&) (?:under|below|less|younger|smaller))\b| ?(\+|(?:plus|min(?:imum)?|upwards?|(?:and|or|&) (?:over|above|up|more|older|bigger))\b)| (approx|roughly|or so)\b)/iy;
const JOIN = / ?(?:-|\/|(?:up ?)?to|or|(and|&)) ?/iy;
/** What is left at the end of the text while a bound is still being typed. */
const UNFINISHED = new RegExp(String.raw`(^| )(?:${AT_MOST.replace('max(?:imum)?|', '')}|over|above|between)$`, 'i');
/** "Jumps 90cm" is about fences. "Show jumping 148cm" is about a pony. */
const FENCE = /(?:^| )(show[ -])?jump(?:s|ed|ing)? $/i;
/** So is "1.20m showjumper": fences go up in fives, and the pony classes are 128, 138 and 148. */
const FENCE_FIRST = /(?:\d{1,2}[05] ?cms?|1[.,]\d[05]? ?m) (?:show[ -]?)?jump/iy;
/** A class takes any pony up to its height in centimetres: "138s", "148 jumping pony". */
const PONY_CLASS = /(1[234]8)(?:'?s\b|(?= (?:jump|show|sj|pon)))/iy;
/** "Pony for a 7 year old" gives the rider's age. */
const RIDER = /(?:(?:pony|cob|suitable|safe) for(?: an?)?|for (?:my|our)|to suit(?: an?)?) $/i;
const RIDERS_AGE = "That reads as the rider's age, so it is left out";
/** "Under 10" could be years, hands or thousands of pounds. */
const NO_UNIT = new RegExp(
  String.raw`(?:^| )(?:${AT_MOST}|${AT_LEAST}) ?(\d{1,2})(?![\w%]|[.,']\d| (?:c?m|ft|feet|foot|miles?)\b)`,
  'i',
);
const BIRTH_YEAR = /\b(?:born|foaled)(?: in)? (?:19|20)\d\d\b/i;
const STARTS = /c\.(?=\d)|[\w\u00c0-\u024f]+(?:[.,']\d+)*|[£<>≤≥~]/g;

interface Bound {
  measure: Measure;
  min?: Reading<number>;
  max?: Reading<number>;
  end: number;
}

function matchAt(pattern: RegExp, text: string, start: number): string[] {
  pattern.lastIndex = start;
  return pattern.exec(text) ?? [''];
}

const measureOf = (amount: Amount) => amount.stated ?? (looksLikeHands(amount) ? 'height' : undefined);

function rangeMeasure(low: Amount, high: Amount): Measure | undefined {
  if (!low.stated && inThousands(high.unit) && Number(low.number) < Number(high.number)) return 'price';
  const [first, second] = [measureOf(low), measureOf(high)];
  if (first && second) return first === second ? first : undefined;
  return first ?? second ?? (looksLikePounds(low) && looksLikePounds(high) ? 'price' : undefined);
}

/** One end lends its unit to the other, as in `5-8k`, but the 500 of `£500-2k` is not thousands. */
function unitOf(amount: Amount, other: Amount): string {
  if (amount.unit) return amount.unit;
  if (inThousands(other.unit)) return Number(amount.number) < 100 ? other.unit : '';
  return looksLikeHands(amount) ? '' : other.unit.replace(/ ?\d/, '');
}

function rangeFrom(low: Amount, text: string, between: boolean): Bound | undefined {
  const [join = '', and] = matchAt(JOIN, text, low.end);
  const high = join && (between || !and) ? amountAt(text, low.end + join.length) : undefined;
  const measure = high && rangeMeasure(low, high);
  if (!high || !measure) return undefined;

  const fromNothing = measure === 'price' && low.number === '0';
  const min = fromNothing ? undefined : readAmount(measure, low.number, unitOf(low, high));
  const max = readAmount(measure, high.number, unitOf(high, low));
  const backwards = min?.ok && max.ok && min.value > max.value;
  // The `1` of `15.2-1` is on its way to being 16.
  if (!measureOf(high) && high.end === text.length && (backwards || !max.ok)) return { measure, min, end: high.end };
  return backwards ? { measure, min: max, max: min, end: high.end } : { measure, min, max, end: high.end };
}

/** "About" allows an inch or a year either way. */
function thereabouts(measure: 'height' | 'age', value: number): Pick<Bound, 'min' | 'max'> {
  const moved = (step: number) =>
    measure === 'age'
      ? Math.min(MAX_AGE, Math.max(0, value + step))
      : inchesToHands(Math.min(MAX_INCHES, Math.max(MIN_INCHES, handsToInches(value) + step)));
  return { min: accepted(moved(-1)), max: accepted(moved(1)) };
}

function boundAt(text: string, start: number): Bound | undefined {
  const inWords = ageWordsAt(text, start);
  if (inWords) return { measure: 'age', ...inWords };
  const [ponyClass = '', tallest] = matchAt(PONY_CLASS, text, start);
  if (tallest) return { measure: 'height', max: readAmount('height', tallest, 'cm'), end: start + ponyClass.length };

  const [lead = '', atMost, atLeast, between, about] = matchAt(LEAD, text, start);
  const amount = amountAt(text, start + lead.length);
  if (!amount) return undefined;
  const range = rangeFrom(amount, text, Boolean(between));
  if (range) return range;

  const [trail = '', orLess, orMore, orSo] = matchAt(TRAIL, text, amount.end);
  // In `15.2hh max 8k` the word belongs to what follows it.
  const next = /[a-z]$/i.test(trail) ? amountAt(text, amount.end + trail.length + 1) : undefined;
  const trails = !atMost && !atLeast && !(next && (measureOf(next) || looksLikePounds(next)));
  const upper = Boolean(atMost || (trails && orLess));
  const lower = Boolean(atLeast || amount.open || (trails && orMore));

  const measure = measureOf(amount) ?? ((upper || lower) && looksLikePounds(amount) ? 'price' : undefined);
  if (!measure) return undefined;
  const value = readAmount(measure, amount.number, amount.unit);
  const end = amount.end + (trails ? trail.length : 0);
  const rough = about || amount.rough || (trails && orSo);
  if (rough && !upper && !lower && measure !== 'price' && value.ok) {
    return { measure, ...thereabouts(measure, value.value), end };
  }
  return {
    measure,
    // A price alone is a budget; a height or an age alone is exact.
    min: lower || (!upper && measure !== 'price') ? value : undefined,
    max: upper || !lower ? value : undefined,
    end,
  };
}

function isFence(text: string, start: number, bound: Bound): boolean {
  const before = FENCE.exec(text.slice(Math.max(0, start - 16), start));
  return before !== null && !before[1] && /m$/i.test(text.slice(start, bound.end));
}

const tidy = (pieces: string[]) =>
  pieces
    .map((piece) => piece.replace(/^[ ,;./-]+/, '').replace(/[ ,;/-]{1,4}$/, ''))
    .filter(Boolean)
    .join(' ');

export interface LiftedBounds {
  bounds: Bounds;
  /** Why a height, age or price was left out. */
  hints: string[];
  /** A hint to hold back until typing ends, since "under 8" is mostly on its way to "under 8k". */
  doubt: string | undefined;
  /** The text without the bounds that were read. What was left out stays, so that it can be put right. */
  remainder: string;
  /** The text without either. */
  wording: string;
}

/** Finds the heights, ages and prices in the keyword field's text. */
export function liftBounds(typed: string): LiftedBounds {
  const text = evenOut(typed);
  const bounds: Bounds = {};
  const hints = new Set<string>();
  const remainder: string[] = [];
  const wording: string[] = [];
  let taken = 0;

  for (const { index: start } of text.matchAll(STARTS)) {
    const bound = start < taken ? undefined : boundAt(text, start);
    if (!bound || isFence(text, start, bound) || matchAt(FENCE_FIRST, text, start)[0]) continue;
    const ofRider = bound.measure === 'age' && RIDER.test(text.slice(Math.max(0, start - 20), start));
    const hint = ofRider ? RIDERS_AGE : addBound(bounds, bound);
    if (hint) hints.add(hint);
    wording.push(text.slice(taken, start));
    remainder.push(text.slice(taken, hint ? bound.end : start));
    taken = bound.end;
  }

  const tail = text.slice(taken);
  const words = tidy([...wording, tail.replace(UNFINISHED, '')]);
  const [, bare] = NO_UNIT.exec(words) ?? [];
  const doubt = bare && `Say what ${bare} is, as in ${bare}yo, ${bare}hh or ${bare}k`;
  if (BIRTH_YEAR.test(words)) hints.add('Give an age and not a year, as in 8yo');
  return { bounds, hints: [...hints], doubt, remainder: tidy([...remainder, tail]), wording: words };
}

/** Widens `bounds` to hold this one too, or says why it cannot. */
function addBound(bounds: Bounds, { measure, min, max }: Bound): string | undefined {
  if (min && !min.ok) return min.message;
  if (max && !max.ok) return max.message;
  const [minField, maxField] = RANGES[measure];
  const lowest = min ? Math.min(min.value, bounds[minField] ?? Infinity) : bounds[minField];
  const highest = max ? Math.max(max.value, bounds[maxField] ?? 0) : bounds[maxField];
  if ((lowest ?? 0) > (highest ?? Infinity)) return `The minimum ${measure} is above the maximum`;
  if (lowest !== undefined) bounds[minField] = lowest;
  if (highest !== undefined) bounds[maxField] = highest;
  return undefined;
}
