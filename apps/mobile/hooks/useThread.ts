import type { Message } from '@horse-marketplace/domain/schemas/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createChat } from '@/services/chat/createChat';
import { unbroken } from '@/services/chat/threads';
import { MESSAGE, topicKey } from '@/services/chat/topics';
import type { Topic } from '@/types/chat';
import { useAccountId } from './useAccount';
import { useIntents } from './useIntents';
import { useService } from './useServices';

const NONE: Message[] = [];

/** A conversation's messages, oldest first, and then those of this person's that the server has yet to confirm. */
export function useThread(topic: Topic) {
  const { threads } = useService(createChat);
  const accountId = useAccountId();
  const { conversationId } = topic;
  const { data, isError, isPaused, refetch } = useQuery(threads.query(accountId, conversationId));
  const earlier = useMutation({ mutationFn: threads.fetchEarlier });
  const queued = useIntents(MESSAGE, (all) => all.filter(({ payload }) => topicKey(payload.topic) === topicKey(topic)));

  const messages = data ?? NONE;
  const confirmed = new Set(messages.map(({ clientId }) => clientId));
  const hasEarlier = (messages[0]?.seq ?? 1) > 1;
  const unloaded = isPaused ? 'offline' : isError ? 'failed' : 'loading';

  return {
    messages,
    unsent: queued.filter(({ payload }) => !confirmed.has(payload.clientId)),
    status: data || !conversationId ? ('ready' as const) : (unloaded as typeof unloaded),
    retry: () => void refetch(),
    /** The other person's last message that can have been seen along with all before it. */
    seenSeq: unbroken(messages).findLast(({ senderId }) => senderId !== accountId)?.seq ?? 0,
    hasEarlier,
    earlierStatus: earlier.status,
    loadEarlier: () => void (conversationId && hasEarlier && !earlier.isPending && earlier.mutate(conversationId)),
  };
}

export type Thread = ReturnType<typeof useThread>;
