import type { Trait } from '../choices';

/** Other ways in which an advert may say what was typed: any of these words, or a seller's tick. */
export interface Alternatives {
  words: string[];
  traits: Trait[];
}

/** Each row: what is typed, the words that an advert may use for it if they differ, and the tick that means it. */
const JARGON: [typed: string, written?: string, trait?: Trait][] = [
  ['grey|gray'],
  ['coloured|colored', 'coloured|colored|piebald|skewbald'],
  ['black and white', 'piebald'],
  ['chestnut|chesnut'],
  ['first|1st'],
  ['happy hack|happy hacker', 'hacker|hacks|hacking'],
  ['hacks alone|hack alone', '', 'hacksAlone'],
  ['hack|hacks|hacker|hacking'],
  ['jump|jumps|jumper|jumping'],
  ['lead rein', 'leadrein|lr'],
  ['leadrein|lr', 'leadrein|lr|rein'],
  ['bomb proof', 'bombproof'],
  ['bombproof', 'bomb'],
  ['school master|schoolmaster|schoolmistress', 'schoolmaster|schoolmistress'],
  ['pc|rc', 'club'],
  ['novice ride|novice rider|novice|novices|beginner|beginners', 'beginner|beginners', 'noviceRide'],
  ['childs ride|child|childs|children|childrens|kid|kids', 'child|childs|children|childrens|kids', 'childsRide'],
  ['good in traffic', '', 'goodInTraffic'],
  ['good to load|good to box', '', 'goodToLoad'],
  ['open to vetting', '', 'openToVetting'],
];

/** For each word, the alternatives to the piece of jargon that it is part of. */
export function alternativesTo(words: readonly string[]): (Alternatives | undefined)[] {
  const found: Alternatives[] = [];
  for (const [typed, written = typed, trait] of JARGON) {
    for (const phrase of typed.split('|').map((text) => text.split(' '))) {
      words.forEach((_, start) => {
        if (!phrase.every((word, at) => words[start + at] === word)) return;
        const alternatives = { words: written ? written.split('|') : [], traits: trait ? [trait] : [] };
        phrase.forEach((_, at) => (found[start + at] ??= alternatives));
      });
    }
  }
  return found;
}
