import type { Page } from '@horse-marketplace/domain/schemas/common';
import type { Favourite } from '@horse-marketplace/domain/schemas/stable';
import { QueryObserver } from '@tanstack/react-query';
import type { StableEntries } from '@/types/stable';
import { accountKey } from '../cache/accountKey';
import type { Services } from '../createServices';
import { withEntry, type Change } from './changes';

/** The Stable as the server last told it, kept in the query cache. */
export function createConfirmedStable({ api, session, queryClient, cache, onStop }: Services) {
  const keyOf = (accountId: string | null) => accountKey(accountId, 'stable');
  /** For each read under way, the writes that were answered meanwhile, which its reply may be too old to hold. */
  const reads = new Set<Map<string, Favourite | undefined>>();

  async function read(): Promise<StableEntries> {
    const overtaking = new Map<string, Favourite | undefined>();
    reads.add(overtaking);
    const { items } = await api.get<Page<Favourite>>('/favourites').finally(() => reads.delete(overtaking));
    let entries: StableEntries = Object.fromEntries(items.map((entry) => [entry.listingId, entry]));
    for (const [listingId, entry] of overtaking) entries = withEntry(entries, listingId, entry);
    return entries;
  }

  const optionsFor = (accountId: string | null) =>
    ({
      queryKey: keyOf(accountId),
      queryFn: read,
      enabled: accountId !== null,
      meta: { persist: 'longest' },
      // Another device may have changed it.
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
    }) as const;
  const observer = new QueryObserver(queryClient, optionsFor(session.accountId()));
  onStop(session.watchAccount((accountId) => observer.setOptions(optionsFor(accountId))));

  async function refresh() {
    if (session.accountId()) await observer.refetch({ cancelRefetch: false });
  }

  async function request(change: Change): Promise<Favourite | undefined> {
    const path = `/favourites/${change.listingId}`;
    if (change.type === 'remove') return api.delete(path).then(() => undefined);
    if (change.type === 'save') return api.put(path);
    // A note on a horse that another device has removed brings it back, so that the words are not lost.
    return api.put(path, { restore: true, note: change.type === 'note' ? change.note : undefined });
  }

  async function send(change: Change) {
    const key = keyOf(session.accountId());
    const entry = await request(change);
    for (const overtaking of reads) overtaking.set(change.listingId, entry);
    if (!queryClient.getQueryData(key)) await refresh();
    queryClient.setQueryData<StableEntries>(key, (entries) => entries && withEntry(entries, change.listingId, entry));
    // The disk must hold the result before it loses the intent.
    await cache.flush();
  }

  return { observer, refresh, send };
}
