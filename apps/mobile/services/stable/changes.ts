import type { HorseCard, PublicListing } from '@horse-marketplace/domain/schemas/listings';
import { nextSavedAt } from '@horse-marketplace/domain/stableRules';
import type { SavedHorse, StableEntries, StableEntry } from '@/types/stable';
import type { Intent, IntentKind } from '../outbox/intents';

/** Each carries the name, to say which horse a refusal is about. */
export type Change = { listingId: string; name: string } & (
  | { type: 'save'; horse: SavedHorse }
  | { type: 'remove' }
  | { type: 'restore'; entry: StableEntry }
  | { type: 'note'; note: string }
);

/** Hearts replay one by one, since their order decides each horse's place, its note, and whether there is room. */
export const HEART: IntentKind<Change> = { name: 'heart', lane: () => 'stable' };

export const NOTE: IntentKind<Change> = { name: 'note', lane: () => 'stable', subject: ({ listingId }) => listingId };

export const isStableIntent = (intent: Intent): intent is Intent<Change> => intent.lane === 'stable';

export const newestFirst = (entries: StableEntries): StableEntry[] =>
  Object.values(entries).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

/** As much of an entry as the screen that was hearted knows. */
export function asSavedHorse(horse: HorseCard | PublicListing): SavedHorse {
  // The card's picture has just been shown, so it is cached, which its thumbnail may not be.
  const cover = { ...horse.cover, thumbUrl: horse.cover.cardUrl };
  if (!('media' in horse)) return { ...horse, cover };
  const { media, ...facts } = horse;
  return {
    ...facts,
    cover,
    photoUrls: media.filter(({ kind }) => kind === 'photo').map(({ url }) => url),
    videos: media.filter(({ kind }) => kind === 'video'),
  };
}

export function withEntry(entries: StableEntries, listingId: string, entry: StableEntry | undefined): StableEntries {
  const changed = { ...entries };
  if (entry) changed[listingId] = entry;
  else delete changed[listingId];
  return changed;
}

/** What the server will hold for a horse once a change reaches it. */
function foresee(entries: StableEntries, { payload: change, queuedAt }: Intent<Change>): StableEntry | undefined {
  const entry = entries[change.listingId];
  if (change.type === 'remove') return undefined;
  if (change.type === 'note') return entry && { ...entry, note: change.note };
  if (change.type === 'restore') return entry ?? change.entry;
  return (
    entry ?? {
      listingId: change.listingId,
      createdAt: nextSavedAt(queuedAt, newestFirst(entries)[0]?.createdAt).toISOString(),
      note: '',
      savedPricePence: change.horse.pricePence,
      conversationId: null,
      available: true,
      listing: change.horse,
    }
  );
}

/** The Stable as its owner sees it: what the server last said, with all that is unsent played over it. */
export const withUnsent = (confirmed: StableEntries, unsent: Intent<Change>[]): StableEntries =>
  unsent.reduce((entries, intent) => withEntry(entries, intent.payload.listingId, foresee(entries, intent)), confirmed);
