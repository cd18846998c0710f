import { BREED_ROWS } from './data/breedRows';

export type BreedId = (typeof BREED_ROWS)[number][0];
export type BreedGroup = (typeof BREED_ROWS)[number][2];

export interface Breed {
  id: BreedId;
  name: string;
  group: BreedGroup;
  kindOf: readonly BreedId[];
  aliases: readonly string[];
}

export const BREEDS: readonly Breed[] = BREED_ROWS.map(([id, name, group, kindOf, aliases]) => ({
  id,
  name,
  group,
  kindOf,
  aliases,
}));

export const BREED_IDS = BREEDS.map(({ id }) => id);

export const BREED_NAMES = Object.fromEntries(BREEDS.map(({ id, name }) => [id, name])) as Record<BreedId, string>;

export const BREED_GROUP_NAMES: Record<BreedGroup, string> = {
  cob: 'Cobs',
  native: 'Natives',
  sport: 'Sport horses',
  warmblood: 'Warmbloods',
  pony: 'Other ponies',
  arab: 'Arabs',
  iberian: 'Iberian',
  heavy: 'Heavy horses',
  type: 'Types',
  other: 'Other breeds',
};

/** The chosen breeds and every kind of them, so that Warmblood finds a Hanoverian. */
export const breedsCoveredBy = (chosen: readonly BreedId[]): BreedId[] =>
  BREEDS.filter(({ id, kindOf }) => chosen.includes(id) || kindOf.some((parent) => chosen.includes(parent))).map(
    ({ id }) => id,
  );
