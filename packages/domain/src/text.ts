/** Length as every limit counts it: code points, after trimming. */
export const countCharacters = (text: string): number => Array.from(text.trim()).length;

/** Groups thousands with commas. `Intl` would do, but it is slow to start on a phone. */
export const groupDigits = (whole: number): string => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** Evens out what keyboards and pasting vary: case, width, quotes, dashes and invisible marks. */
export const tidyTyped = (text: string): string =>
  text
    .replace(/[‘’‛′`´ʼ]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
