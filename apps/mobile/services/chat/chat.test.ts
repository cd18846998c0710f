import { openChat, relaunch, startConversation, storedBodies } from '@/testing/chat';
import { market } from '@/testing/market';
import { createPhone } from '@/testing/phone';
import { settle, until } from '@/testing/until';

const bodiesOf = (messages) => messages.map(({ body }) => body);

function signal() {
  let raise;
  return Object.assign(new Promise((resolve) => (raise = resolve)), { raise });
}

test('messages queued offline with the clock frozen keep their order through a restart and a failed try', async () => {
  const { topic, buyer, seller } = await startConversation();
  const phone = createPhone({ frozenClock: true });
  const before = openChat(await phone.launchAs(buyer), topic);
  await phone.setConnected(false);
  before.say('A', 'B', 'C', 'D');
  await before.services.outbox.saved();

  const recipient = openChat(await createPhone().launchAs(seller), topic);
  const services = await relaunch(phone);
  const { openSocket } = services;
  let failed = false;
  services.openSocket = (url) => {
    const socket = openSocket(url);
    const send = socket.send.bind(socket);
    socket.send = (text) => {
      if (failed || JSON.parse(text).body !== 'B') return send(text);
      failed = true;
      socket.terminate();
    };
    return socket;
  };
  await phone.setConnected(true);
  const sender = openChat(services, topic);
  await keepAdvancing(phone, sender.drained());

  expect(failed).toBe(true);
  for (const side of [sender, recipient]) expect(bodiesOf(await side.holding(4))).toEqual(['A', 'B', 'C', 'D']);
});

/** Moves a frozen clock past each wait between tries, one answered request apart. */
async function keepAdvancing(phone, finished) {
  let done = false;
  void finished.then(() => (done = true));
  while (!done) {
    phone.clock.advance(100);
    await market.call(null, 'GET', '/health');
  }
}

test('more than a page that arrives while the socket is down shows once, and is there offline after a restart', async () => {
  const { id, topic, buyer, seller } = await startConversation();
  const phone = createPhone();
  const reader = openChat(await phone.launchAs(seller), topic);
  const writer = openChat(await createPhone().launchAs(buyer), topic);
  const bodies = Array.from({ length: 211 }, (_, index) => `Message ${index}`);
  writer.say(bodies[0]);
  await reader.holding(1);

  await phone.setConnected(false);
  writer.say(...bodies.slice(1));
  await writer.drained();
  await phone.setConnected(true);
  expect(bodiesOf(await reader.holding(211))).toEqual(bodies);
  await until(reader.badge, ({ count }) => count === 1);

  await reader.services.cache.flush();
  await phone.setConnected(false);
  const later = openChat(await relaunch(phone), topic);
  expect(bodiesOf(await later.holding(1))).toEqual(bodies.slice(-200));
  await until(later.badge, ({ count }) => count === 1);

  await phone.setConnected(true);
  await later.threads.fetchEarlier(id);
  expect(bodiesOf(await later.holding(211))).toEqual(bodies);
  await later.markRead(id, 211);
  await until(later.badge, ({ count }) => count === 0);
});

test("one person's unsent message and late Inbox never reach the next to sign in", async () => {
  const { id, topic, buyer, seller } = await startConversation();
  const writer = openChat(await createPhone().launchAs(seller), topic);
  writer.say('For the buyer alone');
  await writer.drained();

  const phone = createPhone();
  const [asked, released] = [signal(), signal()];
  const mend = phone.intercept('GET /conversations', async (passOn) => {
    const reply = await passOn();
    asked.raise();
    return released.then(() => reply);
  });
  const readies = [signal(), signal()];
  let turn = 0;
  const app = openChat(
    await phone.launchAs(buyer),
    topic,
    ({ type }) => void (type === 'ready' && readies[turn].raise()),
  );
  const { session, queryClient, outbox, cache } = app.services;
  await asked;
  mend();
  await phone.setConnected(false);
  app.say('Never sent');
  await session.signOut();

  turn = 1;
  await phone.setConnected(true);
  await session.signIn(await market.signUp());
  await readies[1];
  released.raise();
  await app.refreshInbox();
  await cache.flush();

  expect(await storedBodies(seller, id)).toEqual(['For the buyer alone']);
  expect([outbox.store.getState().intents, app.badge.getState().count]).toEqual([[], 0]);
  const held = JSON.stringify([queryClient.getQueriesData({}), [...phone.disk]]);
  expect(held).not.toMatch(/For the buyer alone|Never sent/);
});

test('a first message written offline starts the conversation on reconnecting, once', async () => {
  const { seller, horse } = await startConversation();
  const buyer = await market.signUp();
  const phone = createPhone();
  const app = openChat(await phone.launchAs(buyer), { listingId: horse.id, buyerId: buyer.user.id, horse });
  await phone.setConnected(false);
  app.say('Is she sold?', 'If not, may I visit?');

  await phone.setConnected(true);
  await app.drained();

  const { items } = await market.call(seller, 'GET', '/conversations');
  expect(items).toHaveLength(1);
  expect(await storedBodies(seller, items[0].id)).toEqual(['Is she sold?', 'If not, may I visit?']);
});

test('five refused requests and a refused socket share one refresh, and chat carries on', async () => {
  const { topic, buyer } = await startConversation();
  const phone = createPhone();
  await phone.launchAs(buyer);
  phone.keychain.tokens = { ...phone.keychain.tokens, accessToken: 'out of date' };

  const app = openChat(await relaunch(phone), topic);
  app.say('Hello');
  await Promise.all([1, 2, 3, 4, 5].map(() => app.services.api.get('/me')));
  await app.drained();

  expect(phone.requests.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a failed health check does not mean offline while the socket answers', async () => {
  const { topic, buyer } = await startConversation();
  const phone = createPhone({ frozenClock: true });
  const ready = signal();
  const app = openChat(await phone.launchAs(buyer), topic, ({ type }) => void (type === 'ready' && ready.raise()));
  await ready;
  const failing = signal();
  phone.intercept('GET /health', () => failing.then(() => Promise.reject(new TypeError('Network request failed'))));

  const checked = app.services.network.check();
  app.say('Still here');
  await app.drained();
  failing.raise();
  await checked;

  expect(app.services.network.isOffline()).toBe(false);
});

test('a socket that goes silent is pinged, given up and opened again', async () => {
  const { topic, buyer } = await startConversation();
  const phone = createPhone({ frozenClock: true });
  const [first, ponged, second] = [signal(), signal(), signal()];
  const readies = [first, second];
  openChat(await phone.launchAs(buyer), topic, ({ type }) => {
    (type === 'pong' ? ponged : readies.shift()).raise();
    return type === 'pong';
  });
  await first;
  await settle();

  phone.clock.advance(25_000);
  await ponged;
  phone.clock.advance(10_000);

  await keepAdvancing(phone, second);
  expect(readies).toEqual([]);
});
