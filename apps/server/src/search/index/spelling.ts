import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { readKeywords, type Term } from '@horse-marketplace/domain/search/keywords';
import { phraseBook } from '@horse-marketplace/domain/search/phrases';
import { evenOut, foldText } from '@horse-marketplace/domain/text';
import { termCondition } from '../filters';
import type { ListingIndex } from './listingIndex';

const CORRECTABLE = /^[a-z]{5,30}$/;
/** Spelt rightly, though a small market may have no advert with them: "weight carrier" is no "wight farrier". */
const TRADE_WORDS = new Set('weight carrier mother share white month months driving project'.split(' '));
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const PHRASE_WORDS = new Set([...phraseBook().keys()].flatMap((phrase) => phrase.split(' ')));
/** Some aliases are misspellings themselves, and a correction should not offer one if the name is as near. */
const BREED_WORDS = new Set(Object.values(BREED_NAMES).map(foldText));

/** Every spelling that is one letter added, lost, changed or swapped away. */
function neighboursOf(word: string): string[] {
  const found: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    if (tail.length > 0) found.push(head + tail.slice(1));
    if (tail.length > 1) found.push(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of LETTERS) found.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return found;
}

/** A breed or a county is likelier than a word of someone's advert. Among those, the commonest wins. */
function nearestWord(index: ListingIndex, word: string): string | undefined {
  const rank = (text: string) =>
    index.count({ kind: 'word', text }) +
    (index.liveCount + 1) * [PHRASE_WORDS, phraseBook(), BREED_WORDS].filter((known) => known.has(text)).length;
  const [best] = neighboursOf(word)
    .filter((text) => PHRASE_WORDS.has(text) || index.words.has(text))
    .map((text) => ({ text, rank: rank(text) }))
    .sort((a, b) => b.rank - a.rank || a.text.length - b.text.length);
  return best?.rank ? best.text : undefined;
}

/** The start of a breed or county is spelt well enough, even if none is listed today. */
const namesSomething = ({ breeds, disciplines, sexes, counties, traits }: Term) =>
  breeds.length + disciplines.length + sexes.length + counties.length + traits.length > 0;

/** The keywords with each word that matches no listing corrected by one edit, or nothing if none was. */
export function correctSpelling(index: ListingIndex, q: string): string | undefined {
  const corrections = new Map<string, string>();
  for (const term of readKeywords(q).terms) {
    const suspects = term.words.filter(
      (word) => CORRECTABLE.test(word) && !PHRASE_WORDS.has(word) && !TRADE_WORDS.has(word),
    );
    if (suspects.length === 0 || namesSomething(term) || index.count(termCondition(term)) > 0) continue;
    for (const word of suspects) corrections.set(word, nearestWord(index, word) ?? word);
  }
  if (corrections.size === 0) return undefined;

  const typed = evenOut(q);
  const corrected = typed.replace(/[\p{L}\p{M}\d_']+/gu, (word) => {
    const folded = foldText(word);
    const correction = corrections.get(folded) ?? folded;
    return correction === folded ? word : correction;
  });
  return corrected === typed ? undefined : corrected;
}
