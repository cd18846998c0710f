import { market } from '@/testing/market';
import { createPhone } from '@/testing/phone';
import { settle } from '@/testing/until';
import { ApiError } from '../api/ApiError';

const MESSAGE = { name: 'message', lane: ({ to }) => `chat:${to}` };
const HEART = {
  name: 'heart',
  lane: () => 'stable',
  subject: ({ horse }) => horse,
  merge: (earlier, later) => ({ ...earlier, ...later }),
};
let installed;

beforeAll(async () => {
  installed = createPhone();
  await installed.launchAs(await market.signUp());
});

/** A signed-in app whose messages and hearts arrive in `delivered`, unless `obstacle` throws. */
async function start(obstacle = async (_payload) => {}) {
  const phone = createPhone({ frozenClock: true });
  phone.disk = new Map(installed.disk);
  phone.keychain = installed.keychain;
  const delivered = [];
  const onRefused = jest.fn();
  const send = async (payload) => {
    await obstacle(payload);
    delivered.push(payload.text ?? payload);
  };
  const app = {
    phone,
    delivered,
    onRefused,
    async restart() {
      const { outbox, session } = phone.launch();
      outbox.handle(MESSAGE, { send, onRefused, maxTries: 3 });
      outbox.handle(HEART, { send, onRefused });
      app.outbox = outbox;
      await session.restored;
    },
    say: (to, ...texts) => texts.forEach((text) => app.outbox.add(MESSAGE, { to, text })),
    intents: () => app.outbox.store.getState().intents,
    async pass(...waits) {
      await settle();
      for (const ms of waits) {
        phone.clock.advance(ms);
        await settle();
      }
    },
  };
  await app.restart();
  return app;
}

const noAnswer = () => Promise.reject(ApiError.unanswered('timeout'));

test('intents keep their order through a frozen clock, a restart and a failed try', async () => {
  let failures = 1;
  const app = await start(({ text }) => text === 'B' && failures-- > 0 && noAnswer());
  await app.phone.setConnected(false);
  app.say('ann', 'A', 'B', 'C');
  await app.outbox.saved();
  await app.phone.setConnected(true, { quietly: true });
  await app.restart();
  app.say('ann', 'D');

  await app.pass();
  expect(app.delivered).toEqual(['A']);
  await app.pass(1000);
  expect(app.delivered).toEqual(['A', 'B', 'C', 'D']);
  await app.restart();
  await app.pass();
  expect(app.delivered).toHaveLength(4);
});

test('the last intent for a horse wins, even over one that is on its way', async () => {
  let failFirst;
  const app = await start(() => !failFirst && new Promise((_, reject) => (failFirst = reject)));
  app.outbox.add(HEART, { horse: 'fern', saved: true, note: 'Call Jo' });
  await app.pass();
  app.outbox.add(HEART, { horse: 'fern', saved: false });
  app.outbox.add(HEART, { horse: 'fern', saved: true });
  failFirst(ApiError.refused(409));

  await app.pass();
  expect(app.delivered).toEqual([{ horse: 'fern', saved: true, note: 'Call Jo' }]);
  expect(app.onRefused).not.toHaveBeenCalled();
});

test('three unanswered tries fail a conversation and hold up nothing else, and a retry keeps its order', async () => {
  let stuck = true;
  const app = await start(({ to }) => to === 'ann' && stuck && noAnswer());
  app.say('ann', 'A', 'B');
  app.say('bob', 'Hello');
  app.outbox.add(HEART, { horse: 'fern' });

  await app.pass(1000);
  expect(new Set(app.delivered)).toEqual(new Set(['Hello', { horse: 'fern' }]));
  expect(app.intents().map(({ failure }) => failure)).toEqual([null, null]);
  await app.pass(2000);
  expect(app.intents().map(({ failure }) => failure.refused)).toEqual([false, false]);

  stuck = false;
  app.outbox.retry(app.intents()[1].id);
  await app.pass();
  expect(app.delivered.slice(2)).toEqual(['A', 'B']);
});

test('a refusal says why; a heart is dropped, and a message stays until discarded', async () => {
  const refusal = ApiError.refused(409, { code: 'full', message: 'Stable full – remove one first' });
  const app = await start(({ text }) => text !== 'Fine' && Promise.reject(refusal));
  app.outbox.add(HEART, { horse: 'fern' });
  app.say('ann', 'Refused', 'Fine');
  await app.pass();

  expect(app.onRefused).toHaveBeenCalledWith({ horse: 'fern' }, refusal);
  expect(app.delivered).toEqual(['Fine']);
  await app.restart();
  await app.pass();
  expect(app.intents()).toMatchObject([{ payload: { text: 'Refused' }, failure: { refused: true } }]);
  app.outbox.discard(app.intents()[0].id);
  expect(app.intents()).toEqual([]);
});

test('offline, an intent stays pending however long it waits', async () => {
  const app = await start();
  await app.phone.setConnected(false);
  app.say('ann', 'A');
  await app.pass(60_000, 60_000, 60_000, 60_000);
  expect(app.intents()).toMatchObject([{ failure: null }]);

  await app.phone.setConnected(true);
  await app.pass();
  expect(app.delivered).toEqual(['A']);
});

test('one damaged intent loses no other', async () => {
  const app = await start();
  await app.phone.setConnected(false);
  app.say('ann', 'A', 'B');
  await app.outbox.saved();
  const [key] = [...app.phone.disk].find(([, value]) => value.includes('"A"'));
  app.phone.disk.set(key, '{"id":');

  await app.phone.setConnected(true, { quietly: true });
  await app.restart();
  await app.pass();
  expect(app.delivered).toEqual(['B']);
});
