import { expect, test } from 'vitest';
import { ageOf, formatAge, readAge, readBirthYear } from './age';

const now = new Date('2030-06-01');

test.each([
  '8',
  '8yo',
  '8 YO',
  '8 y/o',
  '8 y.o.',
  '8yrs',
  '8 yr old',
  '8 years',
  '8 years old',
  '8-year-old',
  'aged 8',
])('%s is 8 years', (typed) => expect(readAge(typed)).toEqual({ ok: true, value: 8 }));

test.each([
  ['36', '0 to 35'],
  ['-1', '0 to 35'],
  ['8.5', 'whole years'],
  ['old', 'whole years'],
])('the age %s is refused with its cause', (typed, cause) => {
  expect(readAge(typed)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

test('every age reads back from the way that it is shown', () => {
  for (let value = 0; value <= 35; value++) expect(readAge(formatAge(value))).toEqual({ ok: true, value });
  expect([0, 1, 2].map(formatAge)).toEqual(['Under 1', '1 yr', '2 yrs']);
});

test('every horse is a year older at midnight in London on New Year', () => {
  expect(ageOf(2022, new Date('2029-12-31T23:59:59Z'))).toBe(7);
  expect(ageOf(2022, new Date('2030-01-01T00:00:00Z'))).toBe(8);
});

test('a year of birth is written in full, and makes the horse 0 to 35', () => {
  const accepted = ['1994', '1995', ' 2030 ', '2031', '22'].map((typed) => readBirthYear(typed, now).ok);
  expect(accepted).toEqual([false, true, true, false, false]);
});
