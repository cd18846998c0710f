import type { Conversation } from '@horse-marketplace/domain/schemas/chat';
import { topicKey, topicOf } from '@/services/chat/topics';
import type { Intent } from '@/services/outbox/intents';
import type { Outgoing, Topic } from '@/types/chat';
import { timeOrDay } from '@/utils/chatTimes';

export interface InboxEntry {
  key: string;
  topic: Topic;
  preview: string;
  /** When the last message was sent, or what has become of one that is not. */
  when: string;
  failed: boolean;
  unread: number;
}

/** Conversations with something unsent come first, even those that the server has yet to hear of. */
export function inboxRows(conversations: Conversation[], unsent: Intent<Outgoing>[], now: Date): InboxEntry[] {
  const listed = new Map<string, InboxEntry>();
  for (const conversation of conversations) {
    const { lastMessage, person, unread } = conversation;
    if (!lastMessage) continue;
    const key = topicKey(conversation);
    const preview = lastMessage.senderId === person.id ? lastMessage.body : `You: ${lastMessage.body}`;
    const when = timeOrDay(new Date(lastMessage.sentAt), now);
    listed.set(key, { key, topic: topicOf(conversation), preview, when, failed: false, unread });
  }

  const waiting = new Map<string, InboxEntry>();
  for (const { payload, failure } of unsent) {
    const key = topicKey(payload.topic);
    const { topic = payload.topic, unread = 0 } = listed.get(key) ?? {};
    const failed = failure !== null || (waiting.get(key)?.failed ?? false);
    waiting.set(key, {
      key,
      topic,
      preview: `You: ${payload.body}`,
      when: failed ? 'Not sent' : 'Pending',
      failed,
      unread,
    });
  }
  return [...[...waiting.values()].reverse(), ...[...listed.values()].filter(({ key }) => !waiting.has(key))];
}
