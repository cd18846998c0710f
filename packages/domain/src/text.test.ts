import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAge } from './age';
import { readHeight } from './height';
import { readPrice } from './price';
import { readKeywords } from './search/keywords';
import { searchFromQuery } from './search/params';
import { countCharacters, foldText, matchesAnyName } from './text';

test.each([
  ['Paddy’s  BOY', 'paddys boy'],
  ['Selle Français', 'selle francais'],
  ['all–rounder', 'all rounder'],
  ['Tyne & Wear', 'tyne and wear'],
  ['Søren 🐴 Straße', 'soren strasse'],
  ['"100%"', '100'],
])('%s folds to %s', (text, folded) => expect(foldText(text)).toBe(folded));

test('a list narrows by the starts of words in any one name', () => {
  const names = ['Isle of Anglesey', 'Ynys Môn'];
  const typed = ['', 'angle', 'YNYS mo', 'sey', 'isle mon'];
  expect(typed.map((text) => matchesAnyName(text, names))).toEqual([true, true, true, false, false]);
});

test('characters are code points, after trimming', () => expect(countCharacters(' a🐴 ')).toBe(2));

const READERS = [readHeight, readPrice, readAge, readKeywords, searchFromQuery, foldText];
const PIECES = [
  '1',
  '15',
  '000',
  '.',
  ',',
  "'",
  ' ',
  '-',
  '£',
  'k',
  'hh',
  'yo',
  'to',
  'under',
  '+',
  'or',
  'in',
  'cob',
  '%',
  '&',
  '=',
  'q',
];

test('no reader throws, and whatever one accepts is in range', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...PIECES), { maxLength: 8 }).map((pieces) => pieces.join('')),
  );
  const isValid = {
    height: (hands) => /^(?:(?:[7-9]|1[0-8])(?:\.[1-3])?|19)$/.test(String(hands)),
    price: (pence) => Number.isInteger(pence) && pence >= 100 && pence <= 50_000_000,
    age: (years) => Number.isInteger(years) && years >= 0 && years <= 35,
  };
  fc.assert(
    fc.property(typed, (text) => {
      const [height, price, age, { bounds }] = READERS.map((read) => read(text));
      for (const [measure, reading] of Object.entries({ height, price, age })) {
        const values = [reading.value, bounds[`${measure}Min`], bounds[`${measure}Max`]];
        expect(values.filter((value) => value !== undefined && !isValid[measure](value))).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

// A reader that was quadratic would take minutes over these, and so run out of time.
test.each(['1', '1 ', '1,', '1-', '- ', ', ', '£', 'under ', 'cob or '])(
  'every reader gets through a very long run of "%s"',
  (piece) => {
    const text = `x${piece.repeat(100_000 / piece.length)}x`;
    for (const read of READERS) expect([read(text), read(text.slice(1))]).not.toContain(undefined);
  },
  20_000,
);
