// Run by scripts/makeFixtures.ts, through Jest because the app's services need its stand-ins for the phone.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inboxQuery } from '@/services/chat/chatQueries';
import { topicKey } from '@/services/chat/topics';
import { createStable } from '@/services/stable/createStable';
import { openChat, startConversation } from './chat';
import { market } from './market';
import { createPhone } from './phone';
import { settle, until } from './until';

test('a phone is recorded with a cache, a draft and unsent changes', async () => {
  const { topic, seller, buyer, horse } = await startConversation();
  const pony = await market.publish(seller, { name: 'Pickle' });
  await market.call(buyer, 'PUT', `/favourites/${horse.id}`, { note: 'Ring on Friday' });
  const phone = createPhone();
  const services = await phone.launchAs(buyer);
  const chat = openChat(services, topic);
  const stable = services.get(createStable);
  chat.say('Is she still for sale?');
  await Promise.all([chat.holding(1), until(stable.store, ({ status }) => status === 'ready')]);
  await chat.drained();
  await services.queryClient.fetchInfiniteQuery({ ...inboxQuery(services, buyer.user.id), staleTime: 0 });

  await phone.setConnected(false);
  stable.save(pony);
  stable.writeNote(pony.id, 'Written offline 🐴');
  chat.say('Sent with no signal');
  chat.drafts.setState({ texts: { [topicKey(topic)]: 'Half a thought' } });
  await Promise.all([services.outbox.saved(), services.cache.flush(), settle()]);

  expect(services.outbox.store.getState().intents).toHaveLength(3);
  const tokens = { ...phone.keychain.tokens, accessToken: 'spent', refreshToken: 'spent' };
  const recorded = { topic, tokens, disk: Object.fromEntries(phone.disk) };
  writeFileSync(join(process.env.FIXTURE_DIR, 'phone.json'), JSON.stringify(recorded));
});
