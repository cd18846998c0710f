import { accepted, refused, type Reading } from './reading';
import { tidyTyped } from './text';

export const MAX_AGE = 35;
export const AGE_OUT_OF_RANGE = `Age must be 0 to ${MAX_AGE} years`;

/** The year in Europe/London, which keeps UTC all through the turn of the year. */
export const currentYear = (now: Date): number => now.getUTCFullYear();

export const ageOf = (birthYear: number, now: Date): number => currentYear(now) - birthYear;

export const formatAge = (age: number): string => (age < 1 ? 'Under 1' : `${age} ${age === 1 ? 'yr' : 'yrs'}`);

/** Reads an age as people type it (`8`, `8yo`, `8-year-old`), giving years. */
export function readAge(typed: string): Reading<number> {
  const text = tidyTyped(typed);
  if (text === 'under 1') return accepted(0);
  const [, years] = /^(?:aged? ?)?(-?\d+)[ -]?(?:y[./]?o|y|(?:yrs?|years?)(?:[ -]?old)?)?\.?$/.exec(text) ?? [];
  if (!years) return refused('Enter an age in whole years, such as 8');
  return !years.startsWith('-') && Number(years) <= MAX_AGE ? accepted(Number(years)) : refused(AGE_OUT_OF_RANGE);
}

/** Reads a year of birth that makes the horse 0 to 35 years old today. */
export function readBirthYear(typed: string, now: Date): Reading<number> {
  const text = tidyTyped(typed);
  const year = currentYear(now);
  if (!/^\d{4}$/.test(text)) return refused(`Enter the year of birth in full, such as ${year - 8}`);
  const age = year - Number(text);
  return age >= 0 && age <= MAX_AGE
    ? accepted(Number(text))
    : refused(`${AGE_OUT_OF_RANGE}, so born ${year - MAX_AGE} to ${year}`);
}
