import { expect, test } from 'vitest';
import { formatHands, handsToCentimetres, handsToInches, inchesToHands, readHeight, speciesOf } from './height';

test.each([
  '15.2',
  '15.2hh',
  '15.2 HH',
  '15.2h',
  '15.2 hands',
  '15.2 hands high',
  "15'2",
  '15’2hh',
  '15,2',
  '15h2',
  '15 hands 2',
  '15\'2"',
  ' 15.2 h.h. ',
  '１５.２',
  '15·2',
  '15-2hh',
  '62 inches',
  '62"',
])('%s is 15.2 hands', (typed) => expect(readHeight(typed)).toEqual({ ok: true, value: 15.2 }));

test.each([
  ['15', 15],
  ['15hh', 15],
  ['15 hand', 15],
  ['15.', 15],
  ['148cm', 14.2],
  ['148 cm', 14.2],
  ['148cms', 14.2],
  ['1.48m', 14.2],
  ['1m48', 14.2],
  ['34in', 8.2],
])('%s is %d hands', (typed, value) => expect(readHeight(typed)).toEqual({ ok: true, value }));

test.each([
  ...['15.5', '14.4', '14.10'].map((typed) => [typed, 'inches, 0 to 3']),
  ...['6.3', '19.1', '-14.3', '20', '50cm', '3m'].map((typed) => [typed, '7.0 to 19.0 hands']),
  ['152', 'Did you mean 152cm?'],
  ...['', 'tall', '15.2.1', '1e1'].map((typed) => [typed, 'Enter a height']),
])('%s is refused with its cause', (typed, cause) => {
  expect(readHeight(typed)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

test('all 49 heights survive every conversion, and ponies end at 14.2', () => {
  for (let inches = 28; inches <= 76; inches++) {
    const written = `${Math.floor(inches / 4)}.${inches % 4}`;
    const hands = Number(written);
    expect([inchesToHands(inches), handsToInches(hands), formatHands(hands)]).toEqual([hands, inches, `${written}hh`]);
    expect(readHeight(written)).toEqual({ ok: true, value: hands });
    expect(readHeight(`${handsToCentimetres(hands)}cm`)).toEqual({ ok: true, value: hands });
    expect(speciesOf(inches)).toBe(hands <= 14.2 ? 'pony' : 'horse');
  }
});
