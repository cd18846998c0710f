/** Length as every limit counts it: code points, after trimming. */
export const countCharacters = (text: string): number => Array.from(text.trim()).length;

/** Groups thousands with commas. `Intl` would do, but it is slow to start on a phone. */
export const groupDigits = (whole: number): string => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** Evens out what keyboards and pasting vary: width, quotes, dashes, spaces and invisible marks. */
export const evenOut = (text: string): string =>
  text
    .replace(/[‘’‛′`´ʼ]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

export const tidyTyped = (text: string): string => evenOut(text).toLowerCase();

/**
 * The steps of `foldText`, as character classes that JavaScript and PostgreSQL read alike.
 * They are ranges because a `\p{L}` is compiled into kilobytes of them for phones.
 */
export const FOLDING = {
  apostrophes: "['‘’‛′`´ʼ]",
  marks: '[\\u0300-\\u036f\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060\\ufeff]',
  gaps: '[^a-z0-9_\\u00df-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7a3]+',
  /** Signs and letters that Unicode does not take apart. */
  respellings: { '&': ' and ', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ð: 'd', þ: 'th' } as Record<string, string>,
};

const APOSTROPHES = new RegExp(FOLDING.apostrophes, 'g');
const MARKS = new RegExp(FOLDING.marks, 'g');
const GAPS = new RegExp(FOLDING.gaps, 'g');
const RESPELT = new RegExp(`[${Object.keys(FOLDING.respellings).join('')}]`, 'g');

/** Lower-case words between single spaces, so that case, accents, apostrophes and punctuation never matter. */
export const foldText = (text: string): string =>
  text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(RESPELT, (letter) => FOLDING.respellings[letter] ?? letter)
    .replace(GAPS, ' ')
    .trim();

export function foldedWords(text: string): string[] {
  const folded = foldText(text);
  return folded ? folded.split(' ') : [];
}

/** For narrowing a list as someone types: whether each typed word starts a word of one of these names. */
export function matchesAnyName(typed: string, names: readonly string[]): boolean {
  const words = foldedWords(typed);
  return names.some((name) => {
    const folded = ` ${foldText(name)}`;
    return words.every((word) => folded.includes(` ${word}`));
  });
}
