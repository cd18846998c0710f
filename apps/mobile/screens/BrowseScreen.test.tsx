import { InfiniteQueryObserver } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createRecentSearches, createSeenHorses } from '@/services/search/browsingMemory';
import { resultsQuery } from '@/services/search/searchQueries';
import { market } from '@/testing/market';
import { createPhone, replyWith } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';
import { until } from '@/testing/until';

// Both presets share one server, so each needs a horse that only it will find.
const NAME = `quillon${Platform.OS}`;
const quillon = () => screen.findByRole('link', { name: new RegExp(`^${NAME}, £9,500, 16.1hh`) });

test('a restart with no connection shows the same search and its horses', async () => {
  await market.publish(await market.signUp(), { name: NAME, heightHands: 16.1 });
  const { phone, services } = await renderApp();
  const field = await screen.findByLabelText('Search horses');
  fireEvent.changeText(field, `${NAME} over 16hh`);
  fireEvent(field, 'submitEditing');
  await screen.findByText('1 horse');
  await screen.findByRole('button', { name: 'Remove From 16.0hh' });
  await quillon();
  await act(async () => {
    await services.queryClient.refetchQueries({ type: 'active' });
    await services.cache.flush();
    await phone.setConnected(false);
  });

  await renderApp({ phone });
  expect(await quillon()).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search horses')).toHaveDisplayValue(NAME);
  expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
});

test('after a hundred pages, no stored value is over 500 kB', async () => {
  const horse = await market.publish(await market.signUp());
  const phone = createPhone();
  phone.intercept('GET /listings', replyWith(200, { items: Array(20).fill(horse), nextCursor: 'more', total: 5000 }));
  const services = phone.launch();
  const list = new InfiniteQueryObserver(services.queryClient, resultsQuery(services, {}));
  for (let page = 0; page < 100; page++) await list.fetchNextPage();
  await services.cache.flush();

  const stored = [...phone.disk.values()];
  expect(list.getCurrentResult().data.pages).toHaveLength(100);
  expect(stored.join('')).toContain(horse.id);
  expect(Buffer.byteLength(stored.join(''))).toBeLessThan(500_000);
});

test('a horse opened by a link at launch joins those already seen', async () => {
  const phone = createPhone();
  phone.disk.set('device:seenHorses', JSON.stringify({ entries: ['earlier'] }));
  const seen = phone.launch().get(createSeenHorses);
  seen.add('linked');
  await until(seen.store, ({ restored }) => restored);
  expect(seen.store.getState().entries).toEqual(['linked', 'earlier']);
});

test('signing out forgets the horses seen and the recent searches', async () => {
  const services = await createPhone().launchAs(await market.signUp());
  const lists = [services.get(createSeenHorses), services.get(createRecentSearches)];
  for (const list of lists) {
    list.add('cob');
    await until(list.store, ({ entries }) => entries.length === 1);
  }
  await services.session.signOut();
  expect(lists.map(({ store }) => store.getState().entries)).toEqual([[], []]);
});
