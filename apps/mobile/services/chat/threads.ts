import { THREAD_PAGE_SIZE } from '@horse-marketplace/domain/chatRules';
import { MAX_PAGE_SIZE } from '@horse-marketplace/domain/limits';
import type { Message } from '@horse-marketplace/domain/schemas/chat';
import type { Page } from '@horse-marketplace/domain/schemas/common';
import { queryOptions, skipToken } from '@tanstack/react-query';
import type { Services } from '../createServices';
import { intentsOf } from '../outbox/intents';
import { chatKey, untilItWorks } from './chatQueries';
import { MESSAGE } from './topics';

const KEPT_ON_DISK = 200;

/** A message never changes, so every write to a thread is a union, and no late reply can take one away. */
function union(held: Message[] = [], arriving: Message[]): Message[] {
  const known = new Set(held.map(({ seq }) => seq));
  const added = arriving.filter(({ seq }) => !known.has(seq));
  return added.length > 0 ? [...held, ...added].sort((a, b) => a.seq - b.seq) : held;
}

/** The messages up to the first gap. Those past it came by socket, ahead of some that are still to be fetched. */
export function unbroken(messages: Message[]): Message[] {
  const gap = messages.findIndex(({ seq }, index) => seq !== messages[0]!.seq + index);
  return gap < 0 ? messages : messages.slice(0, gap);
}

const KEEPING = {
  structuralSharing: (held: unknown, arriving: unknown) => union(held as Message[], arriving as Message[]),
  meta: { persist: true, forDisk: (messages: Message[]) => messages.slice(-KEPT_ON_DISK) },
} as const;

/** Each conversation's messages, oldest first, in the query cache. */
export function createThreads({ api, session, outbox, queryClient, onStop }: Services) {
  const keyOf = (id?: string, accountId = session.accountId()) => chatKey(accountId, 'thread', id);
  const held = (id: string) => queryClient.getQueryData<Message[]>(keyOf(id)) ?? [];

  // A thread that no screen has opened is still merged and stored in the same way.
  onStop(session.watchAccount((accountId) => queryClient.setQueryDefaults(chatKey(accountId, 'thread'), KEEPING)));

  function hold(id: string, messages: Message[]) {
    queryClient.setQueryData(keyOf(id), messages);
    // One that looked failed had arrived after all, and only its acks were lost.
    for (const intent of intentsOf(outbox.store.getState().intents, MESSAGE)) {
      if (intent.failure && messages.some(({ clientId }) => clientId === intent.payload.clientId)) {
        outbox.discard(intent.id);
      }
    }
  }

  async function fetchPage(id: string, query: { before?: number; after?: number; limit?: number }) {
    const page = await api.get<Page<Message>>(`/conversations/${encodeURIComponent(id)}/messages`, { query });
    hold(id, page.items);
    return page.nextCursor !== null;
  }

  const hasGap = (id: string) => unbroken(held(id)).length < held(id).length;

  async function catchUp(id: string) {
    const lacksFirstPage = held(id).length < THREAD_PAGE_SIZE && held(id)[0]?.seq !== 1;
    if (lacksFirstPage) await fetchPage(id, {});
    let more = !lacksFirstPage || hasGap(id);
    while (more) more = await fetchPage(id, { after: unbroken(held(id)).at(-1)?.seq, limit: MAX_PAGE_SIZE });
    return held(id);
  }

  return {
    keyOf,
    hold,
    hasGap,
    isKept: (id: string) => queryClient.getQueryState(keyOf(id)) !== undefined,
    fetchEarlier: (id: string) => fetchPage(id, { before: held(id)[0]?.seq }),
    query: (accountId: string | null, id: string | undefined) =>
      queryOptions({
        queryKey: keyOf(id, accountId),
        queryFn: id && accountId ? () => catchUp(id) : skipToken,
        staleTime: 0,
        refetchInterval: untilItWorks,
      }),
  };
}
