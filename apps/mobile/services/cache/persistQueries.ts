import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Clock } from '../clock';
import type { Session } from '../session/createSession';
import { warnOfStorage, type KeyValueStorage } from '../storage/storage';
import { accountKey, ownerOf } from './accountKey';
import { createDiskCache } from './diskCache';

const SAVE_DELAY_MS = 250;
const PAGES_KEPT = 3;

const placeOf = (query: Query) => ({ owner: ownerOf(query.queryKey), name: query.queryHash });

function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
    : data;
}

/**
 * Keeps queries marked `meta.persist` on disk. Each is read back when it is first used, beside its
 * request and never ahead of it, so the size of the cache has no bearing on how fast the app starts.
 */
export function persistQueries(client: QueryClient, session: Session, storage: KeyValueStorage, clock: Clock) {
  const disk = createDiskCache(storage, clock);
  const lookedUp = new WeakSet<Query>();
  const unsaved = new Set<Query>();
  let cancelSave: (() => void) | undefined;
  let diskWork = Promise.resolve();

  const inTurn = (task: () => Promise<void>) => (diskWork = diskWork.then(task).catch(warnOfStorage));

  async function restore(query: Query) {
    lookedUp.add(query);
    const kept = await disk.read(placeOf(query));
    if (kept && query.state.data === undefined && client.getQueryCache().get(query.queryHash) === query) {
      client.setQueryData(query.queryKey, kept.data, { updatedAt: kept.updatedAt });
    }
  }

  async function save(query: Query) {
    const place = placeOf(query);
    const { data, dataUpdatedAt: updatedAt } = query.state;
    if (data === undefined || (place.owner && place.owner !== session.accountId())) return;
    const { forDisk = firstPages } = query.meta ?? {};
    await disk.write(place, forDisk(data as never), { keepLongest: query.meta?.persist === 'longest', updatedAt });
  }

  /** Writes now what is waiting to be written. */
  function flush() {
    cancelSave?.();
    cancelSave = undefined;
    const queries = [...unsaved];
    unsaved.clear();
    for (const query of queries) inTurn(() => save(query));
    return queries.length > 0 ? inTurn(disk.trim) : diskWork;
  }

  client.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!query.meta?.persist || event.type === 'removed') return;
    if (query.state.data === undefined) {
      if (!lookedUp.has(query)) void restore(query);
    } else if (event.type === 'observerAdded' || (event.type === 'updated' && event.action.type === 'success')) {
      unsaved.add(query);
      cancelSave ??= clock.after(SAVE_DELAY_MS, flush);
    }
  });

  session.watchAccount((_accountId, previousId) => {
    if (!previousId) return;
    client.removeQueries({ queryKey: accountKey(previousId) });
    inTurn(() => disk.forget(previousId));
  });
  session.onSignOut(() => diskWork);

  return { flush };
}
