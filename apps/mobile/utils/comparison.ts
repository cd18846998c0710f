import { ageOf, formatAge } from '@horse-marketplace/domain/age';
import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { DISCIPLINE_NAMES, DISCIPLINES, SEX_NAMES, TRAIT_NAMES, TRAITS } from '@horse-marketplace/domain/choices';
import { describeDistance, type CountyName } from '@horse-marketplace/domain/counties';
import { formatHands, handsToCentimetres } from '@horse-marketplace/domain/height';
import { formatPrice, priceOrLoan } from '@horse-marketplace/domain/price';
import type { AvailableEntry, SavedHorse } from '@/types/stable';
import { shareLine, timeListed } from './horseWording';

export interface Cell {
  entry: AvailableEntry;
  text: string;
  detail?: string;
  /** The lowest price, or a trait that the seller claims. */
  good?: boolean;
  /** The text stands in for something missing. */
  blank?: boolean;
}

export interface ComparisonRow {
  label: string;
  kind?: 'price' | 'height' | 'note';
  cells: Cell[];
  same: boolean;
}

type Content = Omit<Cell, 'entry'>;

/** A horse hearted on a card while offline has only the card's facts. */
const NOT_LOADED: Content = { text: 'Shown when online', blank: true };
const NOT_STATED: Content = { text: 'Not stated', blank: true };

function priceOf({ pricePence, loanTerms }: SavedHorse, prices: number[]): Content {
  const text = priceOrLoan(pricePence);
  if (pricePence === null) return { text, detail: loanTerms ?? undefined };
  const lowest = Math.min(...prices);
  if (prices.every((price) => price === lowest)) return { text };
  return pricePence === lowest
    ? { text, detail: 'Lowest', good: true }
    : { text, detail: `${formatPrice(pricePence - lowest)} more` };
}

export function compareHorses(entries: AvailableEntry[], home: CountyName | null, now: Date): ComparisonRow[] {
  const prices = entries.flatMap(({ listing }) => listing.pricePence ?? []);

  function row(
    label: string,
    read: (horse: SavedHorse, entry: AvailableEntry) => Content | string | undefined,
    kind?: ComparisonRow['kind'],
  ): ComparisonRow {
    const cells = entries.map((entry) => {
      const content = read(entry.listing, entry) ?? NOT_LOADED;
      return { entry, ...(typeof content === 'string' ? { text: content } : content) };
    });
    const distinct = new Set(cells.map(({ text, detail }) => `${text} ${detail}`.toLowerCase()));
    return { label, kind, cells, same: cells.length > 1 && distinct.size === 1 };
  }

  const claimed = TRAITS.filter((trait) => entries.some(({ listing }) => listing.traits?.includes(trait)));
  const traitRows = claimed.map((trait) =>
    row(
      `Seller says: ${TRAIT_NAMES[trait]}`,
      ({ traits }) => traits && (traits.includes(trait) ? { text: 'Yes', good: true } : NOT_STATED),
    ),
  );

  return [
    row('Price', (horse) => priceOf(horse, prices), 'price'),
    row('Age', ({ birthYear }) => formatAge(ageOf(birthYear, now))),
    row(
      'Height',
      ({ heightHands }) => ({ text: formatHands(heightHands), detail: `${handsToCentimetres(heightHands)} cm` }),
      'height',
    ),
    row('Breed', ({ breed }) => BREED_NAMES[breed]),
    row(
      'Discipline',
      ({ disciplines }) =>
        disciplines &&
        DISCIPLINES.filter((discipline) => disciplines.includes(discipline))
          .map((discipline) => DISCIPLINE_NAMES[discipline])
          .join('\n'),
    ),
    row('Sex', ({ sex }) => SEX_NAMES[sex]),
    row('County', ({ county }) => ({ text: county, detail: home ? describeDistance(home, county) : undefined })),
    row('Colour', ({ colour }) => colour),
    ...(traitRows.length > 0 ? traitRows : [row('Seller says', ({ traits }) => traits && NOT_STATED)]),
    row('Listed', ({ publishedAt }) => timeListed(publishedAt, now)),
    row('Seller', ({ seller }) => seller?.displayName),
    row('Your note', (_, { note }) => note || { text: 'Add a note', blank: true }, 'note'),
  ];
}

/** What is shared with family. It takes horses, not entries, so that no note can find its way in. */
export const comparisonText = (horses: SavedHorse[], now: Date) =>
  horses.map((horse) => [shareLine(horse, now), horse.shareUrl].filter(Boolean).join('\n')).join('\n\n');
