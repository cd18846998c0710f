import type { Conversation } from '@horse-marketplace/domain/schemas/chat';
import type { Outgoing, Topic } from '@/types/chat';
import type { IntentKind } from '../outbox/intents';

/** Names a conversation in the same way before and after it has an id. */
export const topicKey = ({ listingId, buyerId }: Pick<Topic, 'listingId' | 'buyerId'>) => `${listingId}:${buyerId}`;

export const topicOf = ({ id, listingId, buyerId, horse, person }: Conversation): Topic => ({
  listingId,
  buyerId,
  horse,
  personName: person.displayName,
  conversationId: id,
});

export const MESSAGE: IntentKind<Outgoing> = { name: 'message', lane: ({ topic }) => `chat:${topicKey(topic)}` };
