import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { market } from '@/testing/market';
import { createPhone, noReply, replyWith } from '@/testing/phone';
import { settle, until } from '@/testing/until';
import { watchConnection } from './watchConnection';

test('an unreachable server is offline until it answers, with no word from the device, and then the outbox drains', async () => {
  const phone = createPhone({ frozenClock: true });
  const { api, network, outbox } = await phone.launchAs(await market.signUp());
  const RENAME = { name: 'rename', lane: () => 'account' };
  outbox.handle(RENAME, { send: (displayName) => api.patch('/me', { displayName }) });

  await phone.setConnected(false, { quietly: true });
  await expect(api.get('/me')).rejects.toThrow("Can't connect");
  expect([network.isOffline(), onlineManager.isOnline()]).toEqual([true, false]);
  outbox.add(RENAME, 'Renamed');
  phone.clock.advance(3000);
  await settle();
  expect(network.isOffline()).toBe(true);

  await phone.setConnected(true, { quietly: true });
  phone.clock.advance(3000);
  await until(outbox.store, ({ intents }) => intents.length === 0);
  expect([network.isOffline(), onlineManager.isOnline()]).toEqual([false, true]);
  await expect(api.get('/me')).resolves.toMatchObject({ displayName: 'Renamed' });
});

test('neither an unanswered check, an error reply nor one broken request is offline', async () => {
  const phone = createPhone({ frozenClock: true });
  const { api, network } = phone.launch();
  phone.intercept('GET /broken', () => Promise.reject(new TypeError('Reset')));
  const mend = phone.intercept('GET /health', replyWith(503));
  await expect(api.get('/broken')).rejects.toMatchObject({ kind: 'unreachable' });
  expect(network.isOffline()).toBe(false);

  mend();
  phone.intercept('GET /health', noReply);
  const checked = network.check();
  expect(network.isOffline()).toBe(false);
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  phone.clock.advance(8000);
  await checked;
  expect(network.isOffline()).toBe(false);
});

test('netinfo is pointed at our server before anything listens to it', () => {
  watchConnection('https://horses.example', () => {});
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe('https://horses.example/health');
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
