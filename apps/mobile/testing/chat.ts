import { QueryObserver } from '@tanstack/react-query';
import { createChat } from '@/services/chat/createChat';
import { topicOf } from '@/services/chat/topics';
import { createUnreadBadge } from '@/services/chat/unreadBadge';
import { market } from './market';
import { until } from './until';

export async function startConversation() {
  const [seller, buyer] = await Promise.all([market.signUp('Sam Seller'), market.signUp('Bea Buyer')]);
  const horse = await market.publish(seller);
  const conversation = await market.call(buyer, 'POST', '/conversations', { listingId: horse.id });
  return { id: conversation.id, topic: topicOf(conversation), seller, buyer, horse };
}

export const storedBodies = async (member, id) =>
  (await market.call(member, 'GET', `/conversations/${id}/messages?limit=100`)).items.map(({ body }) => body);

/**
 * Starts the app's chat service with a conversation open, as its screen would have it. `meddle` sees each
 * frame that arrives, with its socket, and loses the frame by returning true.
 */
export function openChat(services, topic, meddle = (_frame, _socket) => false) {
  const { openSocket } = services;
  services.openSocket = (url) => {
    const socket = openSocket(url);
    const emit = socket.emit.bind(socket);
    socket.emit = (event, ...given) =>
      (event === 'message' && meddle(JSON.parse(String(given[0])), socket)) || emit(event, ...given);
    return socket;
  };

  // As the app's provider does. Without it, a read that paused while offline never carries on.
  services.queryClient.mount();
  services.onStop(() => services.queryClient.unmount());
  const chat = services.get(createChat);
  const query = chat.threads.query(services.session.accountId(), topic.conversationId);
  const observer = new QueryObserver(services.queryClient, query);
  const thread = { subscribe: (listener) => observer.subscribe(listener), getState: () => observer.getCurrentResult() };
  services.onStop(observer.subscribe(() => {}));

  return {
    ...chat,
    services,
    badge: services.get(createUnreadBadge),
    say: (...bodies) => bodies.forEach((body) => chat.send(topic, body)),
    /** Resolves to the thread once it has this many messages. */
    holding: async (count) => (await until(thread, ({ data }) => data?.length >= count)).data,
    drained: () => until(services.outbox.store, ({ intents, restored }) => restored && intents.length === 0),
  };
}

/** Opens the app again on a phone that is signed in. */
export async function relaunch(phone) {
  const services = phone.launch();
  await services.session.restored;
  return services;
}
