import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { market } from '@/testing/market';
import { createPhone, noReply } from '@/testing/phone';
import { settle } from '@/testing/until';
import { accountKey } from './accountKey';

const kept = (queryKey, data, persist = true) => ({ queryKey, queryFn: async () => data, meta: { persist } });

/** What a screen would be given on a start with no connection. */
async function offlineResults(phone, ...queries) {
  await phone.setConnected(false);
  const { queryClient, network } = phone.launch();
  await network.check();
  const observers = queries.map((query) => new QueryObserver(queryClient, { ...query, queryFn: noReply }));
  const subscriptions = observers.map((observer) => observer.subscribe(() => {}));
  await settle();
  const results = observers.map((observer) => observer.getCurrentResult());
  subscriptions.forEach((unsubscribe) => unsubscribe());
  return results;
}

test('only marked queries come back, and having nothing differs from an empty result', async () => {
  const phone = createPhone({ frozenClock: true });
  const { queryClient } = phone.launch();
  const queries = [kept(['empty'], []), { queryKey: ['unmarked'], queryFn: async () => ['secret'] }];
  await Promise.all(queries.map((query) => queryClient.fetchQuery(query)));
  phone.clock.advance(1000);
  await settle();

  const [empty, unmarked] = await offlineResults(phone, ...queries);
  expect(empty).toMatchObject({ data: [], status: 'success' });
  expect(unmarked).toMatchObject({ data: undefined, fetchStatus: 'paused' });
});

test('a full Stable outlasts heavy browsing, with no value over 500 kB and the oldest searches gone', async () => {
  const phone = createPhone({ frozenClock: true });
  const member = await market.signUp();
  const { queryClient, cache } = await phone.launchAs(member);
  const horses = Array.from({ length: 200 }, (_, index) => ({ index, note: '🐴'.repeat(1000) }));
  const stable = kept(accountKey(member.user.id, 'stable'), horses, 'longest');
  const searches = Array.from({ length: 40 }, (_, index) => kept(['search', index], 'x'.repeat(100_000)));
  for (const query of [stable, ...searches]) {
    await queryClient.fetchQuery(query);
    await cache.flush();
    phone.clock.advance(1000);
  }
  const scrolling = new InfiniteQueryObserver(queryClient, {
    ...kept(['pages'], 'x'.repeat(10_000)),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  for (let page = 0; page < 100; page++) await scrolling.fetchNextPage();
  await cache.flush();

  const values = [...phone.disk.values()];
  const sizes = values.map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_100_000);
  expect(values.every((value) => value.isWellFormed())).toBe(true);
  const results = await offlineResults(phone, stable, searches[0], searches[39], kept(['pages']));
  expect(results[0].data).toEqual(horses);
  expect(results.slice(1, 3).map(({ status }) => status)).toEqual(['pending', 'success']);
  expect(results[3].data.pageParams).toEqual([0, 1, 2]);
});

test('an unreadable cache loses neither the outbox nor the sign-in', async () => {
  const phone = createPhone({ frozenClock: true });
  const before = await phone.launchAs(await market.signUp());
  before.outbox.add({ name: 'note', lane: () => 'notes' }, 'unsent');
  await before.queryClient.fetchQuery(kept(['search'], 'old'));
  await Promise.all([before.cache.flush(), before.outbox.saved()]);
  for (const key of phone.disk.keys()) if (key.includes(':cache:')) phone.disk.set(key, '{"cut off');

  const { session, outbox, queryClient } = phone.launch();
  await expect(queryClient.fetchQuery(kept(['search'], 'new'))).resolves.toBe('new');
  await settle();
  expect(session.store.getState().status).toBe('signedIn');
  expect(outbox.store.getState().intents).toMatchObject([{ payload: 'unsent' }]);
});
