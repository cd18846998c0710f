import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import type { Favourite, StableDetails } from '@horse-marketplace/domain/schemas/stable';

/** The details are missing only from a horse hearted on a card, until the server answers. */
export type SavedHorse = HorseCard & Partial<StableDetails>;

export type AvailableEntry = Omit<Extract<Favourite, { available: true }>, 'listing'> & { listing: SavedHorse };
export type UnavailableEntry = Extract<Favourite, { available: false }>;
export type StableEntry = AvailableEntry | UnavailableEntry;

/** By listing id, so that a change to one entry leaves every other the same object. */
export type StableEntries = Record<string, StableEntry>;
