import { ageOf, formatAge } from '@horse-marketplace/domain/age';
import { formatHands } from '@horse-marketplace/domain/height';
import { priceOrLoan } from '@horse-marketplace/domain/price';
import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';

const DAY_MS = 24 * 60 * 60 * 1000;

/** How long ago a horse was listed, such as "3 days ago". */
export function timeListed(publishedAt: string, now: Date) {
  const days = Math.floor((now.getTime() - Date.parse(publishedAt)) / DAY_MS);
  if (days < 1) return 'In the last day';
  const [count, unit] = days < 14 ? [days, 'day'] : days < 61 ? [days / 7, 'week'] : [days / 30.4, 'month'];
  return `${Math.floor(count)} ${unit}${count < 2 ? '' : 's'} ago`;
}

/** The words that go with a horse's link when it is shared. */
export const shareLine = ({ name, pricePence, birthYear, heightHands }: HorseCard, now: Date) =>
  `${name}: ${priceOrLoan(pricePence)}, ${formatAge(ageOf(birthYear, now))}, ${formatHands(heightHands)}`;
