import { waitFor } from '@testing-library/react-native';
import { openChat, relaunch, startConversation } from '@/testing/chat';
import { market } from '@/testing/market';
import { system } from '@/testing/notifications';
import { createPhone } from '@/testing/phone';
import { settle, until } from '@/testing/until';
import { createPush } from './createPush';
import { createLocalGateway } from './localGateway';

beforeEach(() => Object.assign(system, { granted: false, answer: false, asked: 0, shown: [], lastResponse: null }));

const tokenOf = async ({ api }) => (await api.get('/me')).pushToken;

test('permission is asked for once, at the first message, and a refusal leaves the badge working', async () => {
  const { topic, buyer, seller } = await startConversation();
  const phone = createPhone();
  const first = openChat(await phone.launchAs(buyer), topic);
  await first.refreshInbox();
  expect(system.asked).toBe(0);
  first.say('One', 'Two');
  await first.drained();

  const second = openChat(await relaunch(phone), topic);
  second.say('Three');
  await second.drained();
  expect(system.asked).toBe(1);

  openChat(await createPhone().launchAs(seller), topic).say('A reply');
  await until(second.badge, ({ count }) => count === 1);
  expect([system.shown, await tokenOf(second.services)]).toEqual([[], null]);
});

test('with permission, a message raises a notification unless it is being read, and signing out clears them', async () => {
  const { id, topic, buyer, seller } = await startConversation();
  await market.call(buyer, 'PATCH', '/me', { notificationsOn: false });
  const writer = openChat(await createPhone().launchAs(buyer), topic);
  let pushed = 0;
  const reader = openChat(
    await createPhone().launchAs(seller),
    topic,
    ({ type }) => void (pushed += +(type === 'push')),
  );
  const push = reader.services.get(createPush);
  await writer.refreshInbox();
  // Both apps share the stand-in for the system, and so one token, which the writer must not claim.
  writer.services.get(createPush).register = async () => {};
  system.answer = true;
  expect(await push.ask()).toBe(true);
  await push.register();
  expect(await tokenOf(reader.services)).toBe('this-device');

  push.onScreen.add(id);
  writer.say('Seen at once');
  await waitFor(() => expect(pushed).toBe(1));
  push.onScreen.delete(id);
  writer.say('Worth a buzz');
  await waitFor(() => expect(system.shown).toMatchObject([{ title: 'Silver Fern', body: 'Worth a buzz' }]));

  system.granted = false;
  await push.register();
  expect(await tokenOf(reader.services)).toBeNull();
  await reader.services.session.signOut();
  expect(system.shown).toEqual([]);
});

test('a tap that the system repeats, in this run or the next, counts once', async () => {
  const phone = createPhone();
  const opened = [];
  const tap = { conversationId: 'one', messageId: 'first' };
  for (let run = 1; run <= 2; run++) {
    system.tap(tap);
    const stop = phone
      .launch()
      .get(createPush)
      .onTap((id) => opened.push(id));
    system.tap(tap);
    await settle();
    stop();
  }
  expect(opened).toEqual(['one']);
});

test('the local gateway records registrations, and holds a test tap until someone listens', async () => {
  const services = await createPhone().launchAs(await market.signUp());
  const gateway = createLocalGateway(services.api);
  await gateway.register('local:test');
  expect(await tokenOf(services)).toBe('local:test');
  await gateway.unregister();
  expect([gateway.registrations, await tokenOf(services)]).toEqual([['local:test', null], null]);

  const taps = [];
  gateway.fireTap({ conversationId: 'one', messageId: 'first' });
  gateway.onTap((tap) => taps.push(tap))();
  gateway.onTap((tap) => taps.push(tap));
  expect(taps).toEqual([{ conversationId: 'one', messageId: 'first' }]);
});
