import { formatPrice } from '@horse-marketplace/domain/price';
import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';

const NEW_FOR_MS = 3 * 24 * 60 * 60 * 1000;

export interface Flag {
  label: string;
  /** For a small card, where the label is too long. */
  brief?: string;
  tone: 'good' | 'dark' | 'onPhoto';
}

/** A horse that has been seen is no longer new to this buyer. */
export function flagsOf({ reducedByPence, publishedAt }: HorseCard, seen: boolean, now: Date): Flag[] {
  const flags: Flag[] = [];
  if (reducedByPence)
    flags.push({ label: `Reduced by ${formatPrice(reducedByPence)}`, brief: 'Reduced', tone: 'good' });
  if (seen) flags.push({ label: 'Seen', tone: 'onPhoto' });
  else if (now.getTime() - Date.parse(publishedAt) < NEW_FOR_MS) flags.push({ label: 'New', tone: 'dark' });
  return flags;
}

const count = (amount: number, thing: string) => `${amount} ${thing}${amount === 1 ? '' : 's'}`;

export const describeMedia = ({ photoCount, videoCount }: HorseCard) =>
  count(photoCount, 'photo') + (videoCount > 0 ? ` and ${count(videoCount, 'video')}` : '');
