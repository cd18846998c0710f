import { useQuery } from '@tanstack/react-query';
import { isFinalRefusal } from '@/services/api/ApiError';
import { conversationQuery, enquiryQuery } from '@/services/chat/chatQueries';
import { createChat } from '@/services/chat/createChat';
import { MESSAGE, topicKey, topicOf } from '@/services/chat/topics';
import type { Topic } from '@/types/chat';
import { useAccountId } from './useAccount';
import { useInbox } from './useInbox';
import { useIntents } from './useIntents';
import { useService, useServices } from './useServices';

/** The Inbox's copy serves until the conversation's own arrives, and offline. */
export function useConversation(id: string | undefined) {
  const { data, error, isPaused, refetch } = useQuery(conversationQuery(useServices(), useAccountId(), id));
  const { conversations } = useInbox();
  const conversation = data ?? conversations?.find((listed) => listed.id === id);
  const topic: Topic | undefined = conversation && topicOf(conversation);
  const refusal = isFinalRefusal(error) ? error.message : undefined;
  return {
    id,
    conversation,
    topic,
    refusal,
    failed: error !== null,
    offline: isPaused,
    retry: refetch as () => unknown,
  };
}

export type ConversationState = ReturnType<typeof useConversation>;

/** The buyer's conversation about a horse. Until the server has started it, its topic has no `conversationId`. */
export function useEnquiry(listingId: string): ConversationState {
  const buyerId = useAccountId() ?? '';
  const key = topicKey({ listingId, buyerId });
  const { data, error, isPaused, refetch } = useQuery(enquiryQuery(useServices(), useAccountId(), listingId));
  const listed = useInbox().conversations?.find((conversation) => topicKey(conversation) === key);
  const started = useConversation(data ?? listed?.id);

  const pressed = useService(createChat).enquiredAbout.get(listingId);
  const queued = useIntents(MESSAGE, (intents) => intents.find(({ payload }) => topicKey(payload.topic) === key));
  const topic = started.topic ?? (pressed ? { listingId, buyerId, ...pressed } : queued?.payload.topic);

  if (started.id) return { ...started, topic };
  const refusal = isFinalRefusal(error) ? error.message : undefined;
  return { ...started, topic, refusal, failed: error !== null, offline: isPaused, retry: refetch };
}
