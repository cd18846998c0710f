/** @jest-environment ./testing/ownServerEnvironment.js */
import { uniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { Platform } from 'react-native';
import { openChat, relaunch, startConversation } from '@/testing/chat';
import { market } from '@/testing/market';
import { createPhone } from '@/testing/phone';
import { until } from '@/testing/until';

const EACH_WAY = 1000;
const SEED = Number(process.env.SEED ?? 6);
/** Nothing here differs by platform, and it is too slow to run twice. */
const testOnce = Platform.OS === 'ios' ? test : test.skip;

/** Says whether a thing happens, one time in so many. */
function seededChance(seed) {
  let generator = xoroshiro128plus(seed);
  return (oneIn) => {
    const [roll, next] = uniformIntDistribution(1, oneIn, generator);
    generator = next;
    return roll === 1;
  };
}

/** Someone on a bad line, who presses retry whenever it shows. */
async function joinOnBadLine(member, topic, seed) {
  const chance = seededChance(seed);
  const phone = createPhone();
  const side = { phone, member, app: null, faults: { lostAcks: 0, lostMessages: 0, drops: 0 } };

  function meddle({ type }, socket) {
    const fault = type === 'ack' ? 'lostAcks' : type === 'message' && 'lostMessages';
    const lost = fault && chance(100);
    if (!lost && !chance(200)) return false;
    side.faults[lost ? fault : 'drops'] += 1;
    socket.removeAllListeners('message');
    socket.once('close', () => phone.clock.advance(500)).terminate();
    return Boolean(lost);
  }

  function open(services) {
    side.app = openChat(services, topic, meddle);
    const { store, retry } = services.outbox;
    store.subscribe(({ intents }) => intents[0]?.failure && retry(intents[0].id));
  }
  open(await phone.launchAs(member));
  return Object.assign(side, { restart: async () => open(await relaunch(phone)) });
}

testOnce('a message whose ack is lost to a crash is stored, pushed and counted once, under the same id', async () => {
  const { id, topic, buyer, seller } = await startConversation();
  await market.call(seller, 'PATCH', '/me', { pushToken: 'local:the seller' });
  const phone = createPhone();
  const acks = [];
  let onFirstAck;
  const committed = new Promise((resolve) => (onFirstAck = resolve));
  const app = openChat(await phone.launchAs(buyer), topic, (frame) => {
    if (frame.type !== 'ack' || acks.push(frame) > 1) return false;
    onFirstAck();
    return true;
  });

  app.say('Just the once');
  await committed;
  await market.crashAndRestart();
  await phone.setConnected(true);
  await app.drained();

  expect(acks).toEqual([acks[0], acks[0]]);
  const { items } = await market.call(seller, 'GET', `/conversations/${id}/messages`);
  expect(items).toMatchObject([{ id: acks[0].messageId }]);
  expect(await app.holding(1)).toEqual(items);
  expect((await market.call(seller, 'GET', '/me/pushes')).items).toHaveLength(1);
  expect((await market.call(seller, 'GET', `/conversations/${id}`)).unread).toBe(1);
});

testOnce(
  '1,000 messages each way survive dropped sockets, lost acks and restarts, each once and in order',
  async () => {
    const { id, topic, buyer, seller } = await startConversation();
    const sides = [await joinOnBadLine(buyer, topic, SEED), await joinOnBadLine(seller, topic, SEED + 1)];
    const bodiesFrom = ({ member }) => Array.from({ length: EACH_WAY }, (_, index) => `${member.email} ${index}`);
    const downTo = (left) =>
      until(sides[0].app.services.outbox.store, ({ intents, restored }) => restored && intents.length <= left);
    async function crashServer() {
      await market.crashAndRestart();
      for (const { phone } of sides) await phone.setConnected(true);
    }

    for (const side of sides) side.app.say(...bodiesFrom(side));
    await downTo(900);
    await sides[0].restart();
    await downTo(750);
    await crashServer();
    await downTo(600);
    await sides[1].restart();
    await downTo(300);
    await crashServer();
    await Promise.all(sides.map(({ app }) => app.drained()));

    const threads = [];
    for (const { app } of sides) {
      while (await app.threads.fetchEarlier(id));
      threads.push(await app.holding(2 * EACH_WAY));
    }
    const [thread] = threads;
    expect(threads[1]).toEqual(thread);
    expect(thread.map(({ seq }) => seq)).toEqual(Array.from({ length: 2 * EACH_WAY }, (_, index) => index + 1));

    for (const side of sides) {
      const { member, app, faults } = side;
      const isOwn = ({ senderId }) => senderId === member.user.id;
      const unread = async () => (await market.call(member, 'GET', `/conversations/${id}`)).unread;
      expect(thread.filter(isOwn).map(({ body }) => body)).toEqual(bodiesFrom(side));
      expect(Math.min(...Object.values(faults))).toBeGreaterThan(0);
      expect(await unread()).toBe(EACH_WAY);
      await until(app.badge, ({ count }) => count === 1);
      await app.markRead(id, thread.filter((message) => !isOwn(message))[399].seq);
      expect(await unread()).toBe(EACH_WAY - 400);
      await app.markRead(id, 2 * EACH_WAY);
      await until(app.badge, ({ count }) => count === 0);
    }
  },
  400_000,
);
