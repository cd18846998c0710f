import fc from 'fast-check';
import { market } from '@/testing/market';
import { createPhone, replyWith } from '@/testing/phone';
import { settle, until } from '@/testing/until';
import { hideToast, toastStore } from '../toasts';
import { createStable } from './createStable';
import { createTicks } from './createTicks';

let seller, horses;

beforeAll(async () => {
  seller = await market.signUp();
  horses = await Promise.all(['Ash', 'Bracken', 'Clover', 'Domino'].map((name) => market.publish(seller, { name })));
});
beforeEach(hideToast);

const toast = () => toastStore.getState().toast;
const summary = (entries) => entries.map(({ listing, note }) => `${listing.name}${note && `: ${note}`}`);
const onServer = async (member) => (await market.call(member, 'GET', '/favourites')).items;

async function openApp(member, phone = createPhone({ frozenClock: true })) {
  const app = {
    phone,
    async start(launching) {
      app.services = await launching;
      app.services.queryClient.mount();
      app.services.onStop(() => app.services.queryClient.unmount());
      app.stable = app.services.get(createStable);
      await until(app.services.outbox.store, ({ restored }) => restored);
      await until(app.stable.store, ({ status }) => status === 'ready');
    },
    async restart() {
      // What is on disk a moment after the last tap, and no more.
      await settle();
      await app.start(phone.launch());
    },
    sent: () => until(app.services.outbox.store, ({ intents }) => intents.length === 0),
    shown: () => summary(app.stable.store.getState().entries),
  };
  await app.start(phone.launchAs(member));
  await app.services.cache.flush();
  return app;
}

test('random hearts, notes, disconnections and restarts end with the app and the server on the last intent', async () => {
  const member = await market.signUp();
  const app = await openApp(member);
  const horse = fc.nat(2).map((index) => horses[index]);
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ does: fc.constant('heart'), horse }) },
    {
      weight: 3,
      arbitrary: fc.record({ does: fc.constant('note'), horse, note: fc.constantFrom('', 'Vet', 'Yes 🐴') }),
    },
    {
      weight: 5,
      arbitrary: fc.record({ does: fc.constantFrom('undo', 'toggleConnection', 'restart', 'loseReply', 'wait') }),
    },
  );

  // A killed app's request still lands, so it has to land before the next run's, as it would in the time a restart takes.
  const underWay = new Set();
  let repliesToLose = 0;
  for (const route of horses.flatMap(({ id }) => [`PUT /favourites/${id}`, `DELETE /favourites/${id}`])) {
    app.phone.intercept(route, async (passOn) => {
      const reply = passOn();
      underWay.add(reply);
      await reply;
      if (repliesToLose === 0) return reply;
      repliesToLose -= 1;
      throw new TypeError('Network request failed');
    });
  }
  async function catchUp() {
    await app.phone.setConnected(true);
    while (app.services.outbox.store.getState().intents.length > 0) {
      app.services.outbox.resume();
      await settle();
    }
  }

  let intended = [];
  let saves = 0;
  const expected = () => summary([...intended].sort((a, b) => b.place - a.place));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24 }), async (steps) => {
      let connected = true;
      let undo;
      for (const { does, horse, note } of steps) {
        const entry = intended.find(({ listing }) => listing === horse);
        if (does === 'heart' && entry) {
          app.stable.remove(horse.id);
          intended = intended.filter((other) => other !== entry);
          undo = { entry, press: toast().action.onPress };
          hideToast();
        } else if (does === 'heart') {
          app.stable.save(horse);
          intended.push({ listing: horse, note: '', place: (saves += 1) });
          if (undo?.entry.listing === horse) undo = undefined;
        } else if (does === 'note') {
          app.stable.writeNote(horse.id, note);
          if (entry) entry.note = note;
        } else if (does === 'undo' && undo) {
          undo.press();
          intended.push(undo.entry);
          undo = undefined;
        } else if (does === 'toggleConnection') {
          await app.phone.setConnected((connected = !connected));
        } else if (does === 'restart') {
          await settle();
          app.phone.close();
          await Promise.all(underWay);
          await app.restart();
          undo = undefined;
        } else if (does === 'loseReply') {
          repliesToLose += 1;
        } else if (does === 'wait') {
          await settle();
          await Promise.all(underWay);
        }
        // An unsent horse's place goes by the phone's clock, which here stands still, so order is checked at the end.
        expect(app.shown().sort()).toEqual(expected().sort());
      }

      await catchUp();
      const held = await onServer(member);
      expect(summary(held)).toEqual(expected());
      expect(app.stable.store.getState().entries).toEqual(held);
    }),
    { seed: Number(process.env.SEED ?? 4), numRuns: Number(process.env.RUNS ?? 25), endOnFailure: true },
  );
});

test('a refused heart rolls back and says why, and those behind it still go', async () => {
  const app = await openApp(await market.signUp());
  const withdrawn = await market.publish(seller, { name: 'Rusty' });
  await app.phone.setConnected(false);
  app.stable.save(withdrawn);
  app.stable.save(horses[0]);
  expect(app.shown()).toEqual(['Ash', 'Rusty']);
  expect(app.stable.store.getState().byId[withdrawn.id].listing.photoUrls).toEqual([withdrawn.media[0].url]);

  await market.call(seller, 'PATCH', `/listings/${withdrawn.id}`, { status: 'paused' });
  await app.phone.setConnected(true);
  await app.sent();
  expect(app.shown()).toEqual(['Ash']);
  expect(toast()).toMatchObject({ tone: 'error', message: 'Rusty was not saved. This horse is no longer available' });
});

test('a full Stable refuses another heart at once, with no request to save it', async () => {
  const phone = createPhone({ frozenClock: true });
  const items = Array.from({ length: 200 }, (_, index) => ({ listingId: `${index}`, listing: horses[1] }));
  phone.intercept('GET /favourites', replyWith(200, { items }));
  const app = await openApp(await market.signUp(), phone);
  app.stable.save(horses[0]);
  expect(toast().message).toBe('Stable full – remove one first');
  expect(app.services.outbox.store.getState().intents).toEqual([]);
});

test('a slow read of the Stable does not take back a heart that was confirmed meanwhile', async () => {
  const app = await openApp(await market.signUp());
  let release;
  const held = new Promise((resolve) => {
    app.phone.intercept('GET /favourites', async (passOn) => {
      const reply = await passOn();
      return new Promise((deliver) => resolve((release = () => deliver(reply))));
    });
  });
  const refreshing = app.stable.refresh();
  await held;
  app.stable.save(horses[0]);
  await app.sent();
  release();
  await refreshing;
  expect(app.shown()).toEqual(['Ash']);
});

test('a heart tapped off and straight back on keeps its note and place', async () => {
  const member = await market.signUp();
  const app = await openApp(member);
  app.stable.save(horses[0]);
  app.stable.writeNote(horses[0].id, 'Vet on Friday ');
  app.stable.save(horses[1]);
  app.stable.remove(horses[0].id);
  app.stable.save(horses[0]);
  await app.sent();
  expect(summary(await onServer(member))).toEqual(['Bracken', 'Ash: Vet on Friday']);
});

test("one account's unsent hearts, ticks and Undo never reach the next to sign in", async () => {
  const [first, second] = [await market.signUp(), await market.signUp()];
  const app = await openApp(first);
  const { session } = app.services;
  const ticks = app.services.get(createTicks);
  await app.phone.setConnected(false);
  horses.forEach(app.stable.save);
  ticks.toggle(horses[0].id);
  app.stable.remove(horses[1].id);

  await session.signOut();
  expect([app.shown(), toast(), ticks.store.getState().ids]).toEqual([[], null, []]);
  await app.phone.setConnected(true);
  await session.signIn(second);
  await until(app.stable.store, ({ status }) => status === 'ready');
  app.stable.save(horses[3]);
  await app.sent();
  expect([app.shown(), summary(await onServer(second)), await onServer(first)]).toEqual([['Domino'], ['Domino'], []]);
});

test('a fourth tick explains itself, and a removed horse gives up its tick', async () => {
  const app = await openApp(await market.signUp());
  const ticks = app.services.get(createTicks);
  const [a, b, c, d] = horses.map(({ id }) => id);
  horses.forEach(app.stable.save);
  [a, b, c, d].forEach(ticks.toggle);
  expect(toast().message).toBe('You can compare 3 horses at a time. Untick one first.');
  app.stable.remove(b);
  ticks.toggle(d);
  await app.restart();
  expect((await until(app.services.get(createTicks).store, ({ restored }) => restored)).ids).toEqual([a, c, d]);
});
