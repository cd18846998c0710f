import { InfiniteQueryObserver } from '@tanstack/react-query';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openChat, relaunch } from '@/testing/chat';
import { createPhone, noReply } from '@/testing/phone';
import { withStandInSocket } from '@/testing/standInSocket';
import { until } from '@/testing/until';
import { inboxQuery } from '../chat/chatQueries';
import { createChat } from '../chat/createChat';
import { createStable } from '../stable/createStable';

const FIXTURES = join(__dirname, '../../../../fixtures');

test.each(readdirSync(FIXTURES))('what release %s left on a phone opens offline, and is then sent', async (release) => {
  const { topic, tokens, disk } = JSON.parse(readFileSync(join(FIXTURES, release, 'phone.json'), 'utf8'));
  const phone = createPhone();
  for (const [key, value] of Object.entries(disk)) phone.disk.set(key, value);
  phone.keychain.tokens = tokens;
  await phone.setConnected(false);

  const services = await relaunch(phone);
  expect(services.session.store.getState().account.displayName).toBe('Bea Buyer');
  const chat = openChat(services, topic);
  const stable = services.get(createStable);
  const { intents } = await until(services.outbox.store, ({ restored }) => restored);
  const { entries } = await until(stable.store, ({ status }) => status === 'ready');
  const inbox = new InfiniteQueryObserver(services.queryClient, inboxQuery(services, tokens.accountId));
  const { data } = await until(
    { subscribe: (listener) => inbox.subscribe(listener), getState: () => inbox.getCurrentResult() },
    (result) => result.data,
  );

  expect(intents).toHaveLength(3);
  expect(entries.map(({ listing, note }) => [listing.name, note])).toEqual([
    ['Pickle', 'Written offline 🐴'],
    ['Silver Fern', 'Ring on Friday'],
  ]);
  expect(data.pages[0].items).toMatchObject([{ horse: { name: 'Silver Fern' } }]);
  expect(await chat.holding(1)).toMatchObject([{ body: 'Is she still for sale?' }]);
  expect(Object.values((await until(chat.drafts, ({ restored }) => restored)).texts)).toEqual(['Half a thought']);

  // The server that knew this account is long gone, so the test sees only what is sent.
  const socket = withStandInSocket(phone);
  phone.intercept('POST /auth/refresh', noReply);
  phone.close();
  await phone.setConnected(true);
  const hearted = new Promise((resolve) =>
    phone.intercept(`PUT /favourites/${entries[0].listingId}`, () => (resolve(true), noReply())),
  );
  const online = await relaunch(phone);
  online.get(createStable);
  online.get(createChat);
  await until(online.outbox.store, (outbox) => outbox.restored && outbox.intents.length < 3);

  expect(await hearted).toBe(true);
  expect(socket.sent).toMatchObject([{ conversationId: topic.conversationId, body: 'Sent with no signal' }]);
});
