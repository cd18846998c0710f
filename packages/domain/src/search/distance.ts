import type { CountyName } from '../counties';
import { evenOut, foldText } from '../text';
import { phraseBook } from './phrases';

const MILES = /(?:\b(?:within|under|up to|max) |\+ ?|\b)([1-9]\d{0,2}) ?miles? (?:radius )?(?:of|from) (?:the )?/i;
const LONGEST_PLACE_WORDS = 5;

export interface Distance {
  county: CountyName[];
  withinMiles: number;
}

/** Finds "within 50 miles of Kent" in the keyword field's text, and gives the text without it. */
export function liftDistance(typed: string): { distance?: Distance; rest: string } {
  const text = evenOut(typed);
  const found = MILES.exec(text);
  if (!found) return { rest: text };

  const after = text.slice(found.index + found[0].length).split(' ');
  for (let length = Math.min(after.length, LONGEST_PLACE_WORDS); length > 0; length--) {
    const county = phraseBook().get(foldText(after.slice(0, length).join(' ')))?.counties;
    if (!county?.length) continue;
    return {
      distance: { county: [...county], withinMiles: Number(found[1]) },
      rest: [text.slice(0, found.index).trim(), ...after.slice(length)].join(' '),
    };
  }
  return { rest: text };
}
