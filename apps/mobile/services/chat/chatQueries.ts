import type { Person } from '@horse-marketplace/domain/schemas/accounts';
import type { Conversation, InboxPage } from '@horse-marketplace/domain/schemas/chat';
import type { Page } from '@horse-marketplace/domain/schemas/common';
import { infiniteQueryOptions, queryOptions, skipToken } from '@tanstack/react-query';
import { isFinalRefusal } from '../api/ApiError';
import { accountKey } from '../cache/accountKey';
import type { Services } from '../createServices';

const RETRY_MS = 5000;

/** Everything under this key is read again whenever the socket may have missed something. */
export const chatKey = (accountId: string | null, ...parts: unknown[]) => accountKey(accountId, 'chat', ...parts);

/** A read that fails while the socket stays open would otherwise wait for the next message. */
export const untilItWorks = ({ state }: { state: { error: Error | null } }) =>
  state.error !== null && !isFinalRefusal(state.error) && RETRY_MS;

export const inboxQuery = ({ api }: Services, accountId: string | null) =>
  infiniteQueryOptions({
    queryKey: chatKey(accountId, 'inbox'),
    queryFn: ({ pageParam }) => api.get<InboxPage>('/conversations', { query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: accountId !== null,
    refetchInterval: untilItWorks,
    meta: { persist: 'longest' },
  });

export const conversationQuery = ({ api }: Services, accountId: string | null, id: string | undefined) =>
  queryOptions({
    queryKey: chatKey(accountId, 'conversation', id),
    queryFn: id && accountId ? () => api.get<Conversation>(`/conversations/${encodeURIComponent(id)}`) : skipToken,
    staleTime: 0,
    meta: { persist: true },
  });

/** Gets or starts the buyer's conversation about a horse, and gives its id. */
export async function openEnquiry(services: Services, accountId: string | null, listingId: string) {
  const conversation = await services.api.post<Conversation>('/conversations', { listingId });
  services.queryClient.setQueryData(conversationQuery(services, accountId, conversation.id).queryKey, conversation);
  return conversation.id;
}

export const enquiryQuery = (services: Services, accountId: string | null, listingId: string) =>
  queryOptions({
    queryKey: accountKey(accountId, 'enquiry', listingId),
    queryFn: () => openEnquiry(services, accountId, listingId),
    enabled: accountId !== null,
    staleTime: Infinity,
    meta: { persist: true },
  });

export const blockedQuery = ({ api }: Services, accountId: string | null) =>
  queryOptions({
    queryKey: chatKey(accountId, 'blocked'),
    queryFn: async () => (await api.get<Page<Person>>('/blocks')).items,
    enabled: accountId !== null,
  });
