import type { Conversation, Message, ServerFrame } from '@horse-marketplace/domain/schemas/chat';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Outgoing, Topic } from '@/types/chat';
import type { Services } from '../createServices';
import { createPush } from '../push/createPush';
import { createStable } from '../stable/createStable';
import { createAccountStore } from '../storage/storedState';
import { chatKey, conversationQuery, enquiryQuery, inboxQuery, openEnquiry } from './chatQueries';
import { createChatSocket } from './createChatSocket';
import { createRefresher } from './createRefresher';
import { createThreads } from './threads';
import { MESSAGE } from './topics';
import { createUnreadBadge } from './unreadBadge';

const TRIES = 3;

export function createChat(services: Services) {
  const { api, session, outbox, queryClient, cache, onStop } = services;
  const threads = createThreads(services);
  const push = services.get(createPush);
  const badge = services.get(createUnreadBadge);
  const refresh = createRefresher(queryClient);
  const refreshAll = () => refresh(chatKey(session.accountId()));
  const refreshInbox = () => refresh(chatKey(session.accountId(), 'inbox'));

  // Watched for the whole run, for the badge and so that the Inbox is on disk before it is needed offline.
  const inbox = new InfiniteQueryObserver(queryClient, inboxQuery(services, session.accountId()));
  const showUnread = () => badge.setState({ count: inbox.getCurrentResult().data?.pages[0]?.unreadConversations ?? 0 });
  onStop(inbox.subscribe(showUnread));
  onStop(session.watchAccount((accountId) => inbox.setOptions(inboxQuery(services, accountId))));

  function take(message: Message) {
    const id = message.conversationId;
    threads.hold(id, [message]);
    if (threads.hasGap(id)) void refresh(threads.keyOf(id));
  }

  function onFrame(frame: ServerFrame) {
    switch (frame.type) {
      case 'ready':
        outbox.resume();
        void push.register();
        return refreshAll();
      case 'changed':
        return refreshAll();
      case 'message':
        if (threads.isKept(frame.message.conversationId)) take(frame.message);
        return refreshInbox();
      case 'push':
        return push.raise(frame.push);
    }
  }
  const sendFrame = createChatSocket(services, onFrame);

  async function findConversationId(accountId: string, { conversationId, listingId }: Topic) {
    const { queryKey } = enquiryQuery(services, accountId, listingId);
    const known = conversationId ?? queryClient.getQueryData(queryKey);
    if (known) return known;
    const id = await openEnquiry(services, accountId, listingId);
    queryClient.setQueryData(queryKey, id);
    return id;
  }

  async function deliver({ topic, clientId, body }: Outgoing) {
    const senderId = session.accountId()!;
    const conversationId = await findConversationId(senderId, topic);
    const { messageId, seq, sentAt } = await sendFrame({ type: 'send', conversationId, clientId, body });
    take({ id: messageId, conversationId, seq, senderId, body, sentAt, clientId });
    void refreshInbox();
    // The Stable marks the horses whose owners have been messaged.
    if (seq === 1) void services.get(createStable).refresh();
    // The disk must hold the message before it loses the intent.
    await cache.flush();
  }
  // A refusal may mean that the conversation has closed.
  outbox.handle(MESSAGE, { send: deliver, maxTries: TRIES, onRefused: refreshAll });

  return {
    threads,
    refreshInbox,
    /** What is typed and not yet sent, by `topicKey`. */
    drafts: createAccountStore(services, 'chatDrafts', { texts: {} as Record<string, string> }),
    /** Horses whose Message Owner was pressed, by listing, so that their conversations can open offline. */
    enquiredAbout: new Map<string, Pick<Topic, 'horse' | 'personName'>>(),

    send(topic: Topic, typed: string) {
      outbox.add(MESSAGE, { topic, clientId: randomUUID(), body: typed.trim() });
      void push.offer();
    },

    async markRead(id: string, seq: number) {
      const { queryKey } = conversationQuery(services, session.accountId(), id);
      queryClient.setQueryData(queryKey, await api.post<Conversation>(`/conversations/${id}/read`, { seq }));
      await refreshInbox();
    },

    async setBlocked(personId: string, blocked: boolean) {
      await (blocked ? api.put(`/blocks/${personId}`) : api.delete(`/blocks/${personId}`));
      await refreshAll();
    },
  };
}
