import { SEXES, type Trait } from '../choices';
import { countiesWithin } from '../counties';
import { foldedWords, foldText } from '../text';
import { liftBounds, type LiftedBounds } from './bounds';
import { liftDistance, type Distance } from './distance';
import { alternativesTo } from './jargon';
import { completionsOf, noMeaning, phraseBook, phrasesAt, type Meaning } from './phrases';
import { MARKETS, RANGES, type Market, type Search } from './query';

/** One thing that a horse must match, in any of these ways. All text is folded. */
export interface Term extends Meaning {
  /** Whole phrases of the horse's name. */
  names: string[];
  /** Whole words of its name, colour or description. */
  words: string[];
  /** The start of such a word. */
  prefix?: string;
  /** What its seller has ticked. */
  traits: Trait[];
}

export interface Keywords extends Pick<LiftedBounds, 'bounds' | 'hints' | 'doubt'> {
  distance: Distance | undefined;
  terms: Term[];
  /** The side of the type switch that "pony" or "loan" asks for. */
  market: Market | undefined;
  /** The text without its bounds and distance. */
  remainder: string;
}

const FILLER = new Set(
  'a an the in near for on to of and or with sale buy wanted looking horse horses pony ponies loan loans i want my our only please suit suitable'.split(
    ' ',
  ),
);

const NEAR_ME = /\b(?:near me|nearby|close to me)\b/i;
/** Kinds of loan, which only the loan terms tell apart. A "mother daughter share" is bought. */
const LOAN_KINDS = /\b(?:(?:full|part|permanent|long term) loans?|lwvtb|(daughter )?share)\b/g;
const COLOURS = /^(?:gr[ae]y|chest?nut|colou?red|bay|black|dun|palomino|piebald|skewbald)s?$/;

const emptyTerm = (): Term => ({ ...noMeaning(), names: [], words: [], traits: [] });

function widen(term: Term, more: Partial<Term>) {
  for (const field of ['breeds', 'disciplines', 'sexes', 'counties', 'names', 'words', 'traits'] as const) {
    const values: string[] = term[field];
    for (const value of more[field] ?? []) if (!values.includes(value)) values.push(value);
  }
}

/** Highland and Shetland name both a breed and a place, and are breeds unless they follow "in". */
function meaningAfter(before: readonly string[], meaning: Meaning): Meaning {
  if (!meaning.breeds.length || !meaning.counties.length) return meaning;
  const isPlace = /(?:^| )(?:in|near)(?: the)?$/.test(before.join(' '));
  return isPlace ? { ...meaning, breeds: [] } : { ...meaning, counties: [] };
}

function readTerms(words: readonly string[]): Term[] {
  const placed: { term: Term; start: number }[] = [];
  const before = (start: number) => words.slice(Math.max(0, start - 2), start);
  const alternatives = alternativesTo(words);
  let endsInPhrase = false;

  for (let start = 0, length = 1; start < words.length; start += length) {
    const word = words[start] ?? '';
    const [phrase] = phrasesAt(words, start);
    const meaning = phrase === undefined ? undefined : phraseBook().get(phrase);
    length = phrase?.split(' ').length ?? 1;
    endsInPhrase = meaning !== undefined;
    if (!meaning && FILLER.has(word)) continue;

    const previous = placed[placed.length - 1]?.term;
    // A listing has one breed, so the second parent in "Connemara x TB" cannot be asked for.
    if (meaning?.breeds.length && previous?.breeds.length && /^(?:x|cross)$/.test(words[start - 1] ?? '')) continue;

    const term = previous && words[start - 1] === 'or' ? previous : emptyTerm();
    if (term !== previous) placed.push({ term, start });
    if (phrase && meaning) widen(term, { ...meaningAfter(before(start), meaning), names: [phrase] });
    else for (const more of [alternatives[start] ?? {}, { words: [word] }]) widen(term, more);
    if (!meaning && start === words.length - 1) term.prefix = word;
  }

  // "irish sp" is either two words or the start of a name, so each of them may be met by that name.
  for (const completion of endsInPhrase ? [] : completionsOf(words)) {
    const meaning = meaningAfter(before(completion.start), completion.meaning);
    placed.forEach(({ term, start }, index) => {
      if (start >= completion.start || (term.prefix && index === placed.length - 1)) widen(term, meaning);
    });
  }
  return placed.map(({ term }) => term);
}

const NEGATION = /^(?:no|not|without|except)$/;

/** Takes out "no mares" and the like, which would otherwise ask for the very thing that is not wanted. */
function liftNegations(words: readonly string[]) {
  const kept: string[] = [];
  const unwanted = emptyTerm();
  for (let at = 0; at < words.length;) {
    let end = at;
    for (let lead = NEGATION; lead.test(words[end] ?? ''); lead = /^n?or$/) {
      const start = end + (/^(?:an?|in)$/.test(words[end + 1] ?? '') ? 2 : 1);
      const [phrase = words[start] ?? ''] = phrasesAt(words, start);
      const meaning = phraseBook().get(phrase) ?? (COLOURS.test(phrase) && { words: [phrase] });
      if (!meaning) break;
      widen(unwanted, meaning);
      end = start + phrase.split(' ').length;
    }
    if (end === at) kept.push(words[end++] ?? '');
    at = end;
  }
  return { kept, unwanted };
}

function marketOf(words: readonly string[]): Market | undefined {
  if (words.includes('loan') || words.includes('loans')) return 'loans';
  // Polo ponies are mostly over 14.2.
  const asksForPony = words.some((word, index) => /^pon(?:y|ies)$/.test(word) && words[index - 1] !== 'polo');
  return asksForPony ? 'ponies' : undefined;
}

/** Reads the keyword field: `15.2-16.1hh connie mare under 8k kent`. */
export function readKeywords(typed: string): Keywords {
  const { distance, rest } = liftDistance(typed);
  const { wording, ...lifted } = liftBounds(rest);
  const folded = foldText(wording.replace(NEAR_ME, ''));
  const simplified = folded.replace(LOAN_KINDS, (kind, bought) => (bought ? kind : 'loan'));
  if (simplified !== folded) lifted.hints.push('Every kind of loan is shown. Each profile gives its terms');
  const words = foldedWords(simplified);
  const { kept, unwanted } = liftNegations(words);
  const terms = readTerms(kept);
  if (unwanted.sexes.length)
    terms.push({ ...emptyTerm(), sexes: SEXES.filter((sex) => !unwanted.sexes.includes(sex)) });
  if (unwanted.breeds.length || unwanted.disciplines.length || unwanted.counties.length || unwanted.words.length) {
    lifted.hints.push('Only a sex can be ruled out. For anything else, ask for what you do want');
  }
  if (distance) terms.push({ ...emptyTerm(), counties: countiesWithin(distance.county, distance.withinMiles) });
  if (NEAR_ME.test(wording) || /\d ?miles\b/i.test(wording))
    lifted.hints.push('Measure from a county, as in “within 50 miles of Kent”');
  return { ...lifted, distance, terms, market: marketOf(words) };
}

/** The search once its keywords are submitted: their bounds become filters, and "pony" or "loan" moves the switch. */
export function submitKeywords(search: Search): Search {
  const { bounds, distance, market, remainder } = readKeywords(search.q ?? '');
  const next = { ...search, ...bounds, ...distance, ...(market && MARKETS[market]), q: remainder || undefined };
  for (const [min, max] of Object.values(RANGES)) {
    if ((next[min] ?? 0) > (next[max] ?? Infinity)) delete next[min in bounds ? max : min];
  }
  return next;
}
