import { BREED_GROUP_NAMES, BREEDS, type BreedId } from '@horse-marketplace/domain/breeds';
import { COUNTIES, type CountyName } from '@horse-marketplace/domain/counties';
import { tidyTyped } from '@horse-marketplace/domain/text';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  group?: string;
  aliases?: readonly string[];
}

export const BREED_CHOICES: readonly Choice<BreedId>[] = BREEDS.map(({ id, name, group, aliases }) => ({
  value: id,
  label: name,
  group: BREED_GROUP_NAMES[group],
  aliases,
}));

export const COUNTY_CHOICES: readonly Choice<CountyName>[] = COUNTIES.map(({ name, region, aliases }) => ({
  value: name,
  label: name,
  group: region,
  aliases,
})).sort((a, b) => (a.group === b.group ? 0 : a.group < b.group ? -1 : 1));

const wordsOf = (text: string) =>
  tidyTyped(text)
    .normalize('NFD')
    .replace(/['\u0300-\u036f]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The choices whose name or alias has a word starting with each typed word; failing that, whose group has. */
export function groupMatches<Value extends string>(choices: readonly Choice<Value>[], typed: string) {
  const wanted = wordsOf(typed);
  const fits = (name: string) => {
    const words = wordsOf(name);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
  const named = choices.filter(({ label, aliases = [] }) => fits(label) || aliases.some(fits));
  const groups = new Map<string, Choice<Value>[]>();
  for (const choice of named.length > 0 ? named : choices.filter(({ group = '' }) => fits(group))) {
    const { group = '' } = choice;
    groups.set(group, [...(groups.get(group) ?? []), choice]);
  }
  return [...groups].map(([title, members]) => ({ title, members }));
}

/** The choice that typing leaves in no doubt: the one so named, or else the only match. */
export function onlyMatch<Value extends string>(choices: readonly Choice<Value>[], typed: string): Value | undefined {
  const isTyped = (name: string) => wordsOf(name).join() === wordsOf(typed).join();
  const matches = groupMatches(choices, typed).flatMap(({ members }) => members);
  const closestFirst = [
    matches.filter(({ label }) => isTyped(label)),
    matches.filter(({ aliases }) => aliases?.some(isTyped)),
    matches,
  ];
  return closestFirst.find(({ length }) => length === 1)?.[0]?.value;
}
