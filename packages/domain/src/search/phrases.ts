import { BREEDS, type BreedId } from '../breeds';
import type { Discipline, Sex } from '../choices';
import { COUNTIES, type CountyName } from '../counties';
import { foldText } from '../text';
import { areas } from './areas';

/** The values that a phrase names. It matches a horse with any of them. */
export interface Meaning {
  breeds: BreedId[];
  disciplines: Discipline[];
  sexes: Sex[];
  counties: CountyName[];
}

export const noMeaning = (): Meaning => ({ breeds: [], disciplines: [], sexes: [], counties: [] });

const DISCIPLINE_PHRASES: Partial<Record<Discipline, string[]>> = {
  allRounder: ['all rounder', 'allrounder', 'all round', 'allround'],
  eventing: ['eventing', 'eventer', 'event horse', 'event pony'],
  showJumping: ['show jumping', 'showjumping', 'show jumper', 'showjumper', 'sj', 'bsja'],
  dressage: ['dressage'],
};

const SEX_PHRASES: Record<Sex, string[]> = {
  mare: ['mare', 'filly', 'fillies'],
  gelding: ['gelding'],
  stallion: ['stallion', 'colt'],
};

/** Everyday words: the "Riding" of "Riding / Show Pony", and a colour that would otherwise find every bay cob. */
const EVERYDAY = ['Riding', 'Other', 'Unknown', 'coloured cob'];

function buildPhrases(): Map<string, Meaning> {
  const phrases = new Map<string, Meaning>();
  function add<Field extends keyof Meaning>(field: Field, value: Meaning[Field][number], names: readonly string[]) {
    for (const phrase of new Set(names.map(foldText))) {
      const meaning = phrases.get(phrase) ?? noMeaning();
      const values: string[] = meaning[field];
      if (!values.includes(value)) values.push(value);
      phrases.set(phrase, meaning);
    }
  }

  for (const { id, name, aliases } of BREEDS) {
    const names = [name, ...name.split(' / '), ...aliases];
    add(
      'breeds',
      id,
      names.filter((text) => !EVERYDAY.includes(text)),
    );
  }
  for (const [value, names] of Object.entries(DISCIPLINE_PHRASES)) add('disciplines', value as Discipline, names);
  for (const [value, names] of Object.entries(SEX_PHRASES)) add('sexes', value as Sex, names);
  const singulars = [...phrases].filter(([phrase]) => /(?:\w{3}[^sxy]|cob|tb)$/.test(phrase));

  for (const { name, aliases } of COUNTIES) add('counties', name, [name, ...aliases]);
  for (const [names, holds] of areas()) {
    for (const { name } of COUNTIES.filter(holds)) add('counties', name, names);
  }

  for (const [phrase, meaning] of singulars) if (!phrases.has(`${phrase}s`)) phrases.set(`${phrase}s`, meaning);
  return phrases;
}

let built: Map<string, Meaning> | undefined;

/** Every name and alias of a breed, discipline, sex, county or region, folded. Built on first use. */
export const phraseBook = (): ReadonlyMap<string, Meaning> => (built ??= buildPhrases());

const LONGEST_PHRASE_WORDS = 4;

/** The phrases that start at this word, longest first. */
export function phrasesAt(words: readonly string[], start: number): string[] {
  const found: string[] = [];
  for (let end = Math.min(words.length, start + LONGEST_PHRASE_WORDS); end > start; end--) {
    const phrase = words.slice(start, end).join(' ');
    if (phraseBook().has(phrase)) found.push(phrase);
  }
  return found;
}

/** The phrases that the last words could be the start of, with the word at which each would start. */
export function completionsOf(words: readonly string[]): { start: number; meaning: Meaning }[] {
  const found = [];
  for (let start = Math.max(0, words.length - LONGEST_PHRASE_WORDS); start < words.length; start++) {
    const typed = words.slice(start).join(' ');
    for (const [phrase, meaning] of phraseBook()) if (phrase.startsWith(typed)) found.push({ start, meaning });
  }
  return found;
}
