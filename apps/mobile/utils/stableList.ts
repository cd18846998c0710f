import { BREEDS } from '@horse-marketplace/domain/breeds';
import { DISCIPLINE_NAMES } from '@horse-marketplace/domain/choices';
import { formatHands } from '@horse-marketplace/domain/height';
import { formatPrice } from '@horse-marketplace/domain/price';
import { matchesAnyName } from '@horse-marketplace/domain/text';
import type { AvailableEntry, SavedHorse, StableEntry } from '@/types/stable';

interface Order {
  label: string;
  /** For the button that shows which is chosen. */
  short: string;
  /** Lowest first. Null goes after every number. */
  rank?: (horse: SavedHorse) => number | null;
}

export const STABLE_ORDERS = {
  newest: { label: 'Newest first', short: 'Newest' },
  priceAsc: { label: 'Price low to high', short: 'Cheapest', rank: ({ pricePence }) => pricePence },
  priceDesc: { label: 'Price high to low', short: 'Dearest', rank: ({ pricePence }) => pricePence && -pricePence },
  heightAsc: { label: 'Height small to tall', short: 'Smallest', rank: ({ heightHands }) => heightHands },
  heightDesc: { label: 'Height tall to small', short: 'Tallest', rank: ({ heightHands }) => -heightHands },
  ageAsc: { label: 'Age young to old', short: 'Youngest', rank: ({ birthYear }) => -birthYear },
  ageDesc: { label: 'Age old to young', short: 'Oldest', rank: ({ birthYear }) => birthYear },
} satisfies Record<string, Order>;

export type StableOrder = keyof typeof STABLE_ORDERS;

const UNRANKED = Number.MAX_SAFE_INTEGER - 1;

/** Ties keep the order that they came in. Loans follow every price, and unavailable horses come last. */
export function inOrder(entries: StableEntry[], order: StableOrder): StableEntry[] {
  const { rank }: Order = STABLE_ORDERS[order];
  if (!rank) return entries;
  const rankOf = (entry: StableEntry) => (entry.available ? (rank(entry.listing) ?? UNRANKED) : UNRANKED + 1);
  return [...entries].sort((a, b) => rankOf(a) - rankOf(b));
}

const BREED_WORDS = new Map(BREEDS.map(({ id, name, aliases }) => [id, [name, ...aliases].join(' ')]));

const factWords = (horse: SavedHorse) => [
  BREED_WORDS.get(horse.breed),
  horse.sex,
  horse.species,
  horse.type,
  horse.county,
  horse.colour,
  ...(horse.disciplines ?? []).map((discipline) => DISCIPLINE_NAMES[discipline]),
];

/** Joins a height into one word, or the "2" of "15.2" would be looked for by itself. */
const joinHeights = (text: string) => text.replace(/(\d)[.,'’](\d)/g, '$1_$2');

/** Keeps the horses whose name, facts or note hold the start of every typed word. */
export function narrowedBy(entries: StableEntry[], typed: string): StableEntry[] {
  if (typed.trim() === '') return entries;
  return entries.filter(({ available, listing, note }) => {
    const facts = available ? [...factWords(listing), formatHands(listing.heightHands)] : [];
    return matchesAnyName(joinHeights(typed), [joinHeights([listing.name, note, ...facts].join(' '))]);
  });
}

export function changeSinceSaved({ savedPricePence: then, listing }: AvailableEntry) {
  const now = listing.pricePence;
  if (then === now) return undefined;
  if (then === null) return { words: 'For loan when saved', good: false };
  if (now === null) return { words: `${formatPrice(then)} when saved`, good: false };
  return {
    words: `${formatPrice(Math.abs(now - then))} ${now < then ? 'less' : 'more'} since saved`,
    good: now < then,
  };
}
