import { MAX_STABLE_SIZE } from '@horse-marketplace/domain/limits';
import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { STABLE_FULL } from '@horse-marketplace/domain/stableRules';
import { createStore } from 'zustand/vanilla';
import type { StableEntries, StableEntry } from '@/types/stable';
import { messageOf, type ApiError } from '../api/ApiError';
import type { Services } from '../createServices';
import { hideToast, showToast, toastStore, type Toast } from '../toasts';
import { asSavedHorse, HEART, isStableIntent, newestFirst, NOTE, withUnsent, type Change } from './changes';
import { createConfirmedStable } from './confirmedStable';

export interface StableState {
  byId: StableEntries;
  /** Newest first. */
  entries: StableEntry[];
  /** Until it is `ready`, the entries are only those hearted on this device. */
  status: 'loading' | 'offline' | 'failed' | 'ready';
  failure?: string;
}

const NO_ENTRIES: StableEntries = {};

const about = ({ listingId, listing }: StableEntry) => ({ listingId, name: listing.name });

function explainRefusal({ type, name }: Change, { code, message }: ApiError) {
  const outcome = { save: 'saved', restore: 'put back', remove: 'removed' };
  const what = type === 'note' ? `Your note on ${name} was not saved` : `${name} was not ${outcome[type]}`;
  showToast(code === 'stable_full' ? message : `${what}. ${message}`, { tone: 'error' });
}

export function createStable(services: Services) {
  const { outbox, session, onStop } = services;
  const { observer, refresh, send } = createConfirmedStable(services);
  const store = createStore<StableState>(() => ({ byId: NO_ENTRIES, entries: [], status: 'loading' }));
  const entryFor = (listingId: string) => store.getState().byId[listingId];
  let lastRemoval: { listingId?: string; undo: NonNullable<Toast['action']> } | undefined;

  function publish() {
    const { data, error, isPaused, isFetching } = observer.getCurrentResult();
    const byId = withUnsent(data ?? NO_ENTRIES, outbox.store.getState().intents.filter(isStableIntent));
    const unread = isPaused ? 'offline' : error && !isFetching ? 'failed' : 'loading';
    store.setState((before) => ({
      byId,
      entries: byId === before.byId ? before.entries : newestFirst(byId),
      status: data ? 'ready' : unread,
      failure: error ? messageOf(error) : undefined,
    }));
  }

  const undoIsShowing = () => !!lastRemoval && toastStore.getState().toast?.action === lastRemoval.undo;

  function save(horse: HorseCard) {
    if (entryFor(horse.id)) return;
    // A heart tapped off by mistake and straight back on should not cost the note.
    if (undoIsShowing() && lastRemoval?.listingId === horse.id) {
      hideToast();
      return lastRemoval.undo.onPress();
    }
    if (store.getState().entries.length >= MAX_STABLE_SIZE) {
      showToast(STABLE_FULL, { tone: 'error' });
      return void refresh();
    }
    outbox.add(HEART, { type: 'save', listingId: horse.id, name: horse.name, horse: asSavedHorse(horse) });
  }

  /** Offers Undo. */
  function remove(...listingIds: string[]) {
    const leaving = listingIds.flatMap((listingId) => entryFor(listingId) ?? []);
    if (leaving.length === 0) return;
    for (const entry of leaving) outbox.add(HEART, { type: 'remove', ...about(entry) });

    const onPress = () => leaving.forEach((entry) => outbox.add(HEART, { type: 'restore', ...about(entry), entry }));
    const only = leaving.length === 1 ? leaving[0] : undefined;
    lastRemoval = { listingId: only?.listingId, undo: { label: 'Undo', onPress } };
    showToast(`${only?.listing.name ?? `${leaving.length} horses`} removed`, { action: lastRemoval.undo });
  }

  function writeNote(listingId: string, typed: string) {
    const entry = entryFor(listingId);
    const note = typed.trim();
    if (entry && entry.note !== note) outbox.add(NOTE, { type: 'note', ...about(entry), note });
  }

  for (const kind of [HEART, NOTE]) outbox.handle(kind, { send, onRefused: explainRefusal });
  onStop(observer.subscribe(publish));
  onStop(outbox.store.subscribe(publish));
  onStop(session.watchAccount(() => undoIsShowing() && hideToast()));
  publish();

  return { store, save, remove, writeNote, refresh };
}
