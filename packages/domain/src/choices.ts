/** The short fixed lists that describe a horse, each with the labels that screens show. */

export const LISTING_TYPES = ['sale', 'loan'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const DISCIPLINES = ['allRounder', 'eventing', 'showJumping', 'dressage', 'other'] as const;
export type Discipline = (typeof DISCIPLINES)[number];
export const DISCIPLINE_NAMES: Record<Discipline, string> = {
  allRounder: 'All-rounder',
  eventing: 'Eventing',
  showJumping: 'Show jumping',
  dressage: 'Dressage',
  other: 'Other',
};

export const SEXES = ['mare', 'gelding', 'stallion'] as const;
export type Sex = (typeof SEXES)[number];
export const SEX_NAMES: Record<Sex, string> = { mare: 'Mare', gelding: 'Gelding', stallion: 'Stallion' };

export const TRAITS = [
  'noviceRide',
  'childsRide',
  'hacksAlone',
  'goodInTraffic',
  'goodToLoad',
  'openToVetting',
] as const;
export type Trait = (typeof TRAITS)[number];
export const TRAIT_NAMES: Record<Trait, string> = {
  noviceRide: 'Novice ride',
  childsRide: "Child's ride",
  hacksAlone: 'Hacks alone',
  goodInTraffic: 'Good in traffic',
  goodToLoad: 'Good to load',
  openToVetting: 'Open to vetting',
};
