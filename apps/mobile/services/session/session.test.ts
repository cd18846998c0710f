import { QueryObserver } from '@tanstack/react-query';
import { market } from '@/testing/market';
import { createPhone, noReply, replyWith } from '@/testing/phone';
import { settle, until } from '@/testing/until';
import { accountKey } from '../cache/accountKey';
import { createAccountStore, createDeviceStore } from '../storage/storedState';

const NOTE = { name: 'note', lane: () => 'notes' };
const REFRESH = 'POST /auth/refresh';
let ann;
let bob;

beforeAll(async () => {
  [ann, bob] = await Promise.all([market.signUp('Ann'), market.signUp('Bob')]);
});

async function signedIn() {
  const phone = createPhone({ frozenClock: true });
  return { phone, ...(await phone.launchAs(ann)) };
}

/** Ann, with an unsent note and an access token that the server no longer takes. */
async function withExpiredAccess() {
  const app = await signedIn();
  app.phone.keychain.tokens.accessToken = 'expired';
  await app.session.restore();
  app.outbox.add(NOTE, 'unsent');
  await app.outbox.saved();
  return app;
}

const unsent = (outbox) => outbox.store.getState().intents.map(({ payload }) => payload);

describe('renewing access', () => {
  test('five requests and a socket share one refresh', async () => {
    const { phone, api, session } = await withExpiredAccess();
    const requests = Array.from({ length: 5 }, () => api.get('/me'));
    const [token, ...replies] = await Promise.all([session.renew('expired'), ...requests]);

    expect(replies.map(({ displayName }) => displayName)).toEqual(Array(5).fill('Ann'));
    expect(phone.requests.filter((route) => route === REFRESH)).toHaveLength(1);
    expect(phone.keychain.tokens.accessToken).toBe(token);
  });

  test('a refresh whose reply was lost works when tried again', async () => {
    const { phone, api } = await withExpiredAccess();
    const mend = phone.intercept(REFRESH, (passOn) => passOn().then(() => Promise.reject(new TypeError('Reset'))));
    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'unreachable' });
    mend();
    await expect(api.get('/me')).resolves.toMatchObject({ displayName: 'Ann' });
  });

  test.each([
    ['times out', (phone) => noReply(phone.clock.advance(15_000)), { kind: 'timeout' }],
    ['gets a 503', replyWith(503), { status: 503 }],
  ])('a refresh that %s keeps the tokens and the outbox', async (_name, answer, failure) => {
    const { phone, api, outbox } = await withExpiredAccess();
    const mend = phone.intercept(REFRESH, () => settle().then(() => answer(phone)));
    await expect(api.get('/me')).rejects.toMatchObject(failure);
    expect(unsent(outbox)).toEqual(['unsent']);
    mend();
    await expect(phone.launch().api.get('/me')).resolves.toMatchObject({ displayName: 'Ann' });
  });

  test('a refused refresh signs out, and the outbox waits for that account to return', async () => {
    const { phone, api, session, outbox } = await withExpiredAccess();
    await market.call(null, 'POST', '/auth/logout', { refreshToken: phone.keychain.tokens.refreshToken });
    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'dropped' });
    expect(session.store.getState()).toEqual({ status: 'guest', account: null, expiredEmail: ann.email });
    expect(phone.keychain.tokens).toBeNull();

    await session.signIn(bob);
    await outbox.saved();
    expect(unsent(outbox)).toEqual([]);
    await session.signIn(ann);
    await outbox.saved();
    expect(unsent(outbox)).toEqual(['unsent']);
  });

  test('tokens that another tab has renewed are used without a second refresh', async () => {
    const { phone, api } = await withExpiredAccess();
    const { refreshToken } = phone.keychain.tokens;
    const renewed = await market.call(null, 'POST', '/auth/refresh', { refreshToken });
    phone.keychain.tokens = { accountId: ann.user.id, ...renewed };

    await expect(api.get('/me')).resolves.toMatchObject({ displayName: 'Ann' });
    expect(phone.requests).not.toContain(REFRESH);
  });
});

describe('starting', () => {
  test('a start with no connection is signed in', async () => {
    const { phone } = await signedIn();
    await phone.setConnected(false);
    const { session } = phone.launch();
    await session.restored;
    expect(session.store.getState()).toMatchObject({ status: 'signedIn', account: { displayName: 'Ann' } });
  });

  test('a reinstall that leaves tokens in the keychain starts signed out', async () => {
    const { phone } = await signedIn();
    phone.disk.clear();
    const { session } = phone.launch();
    await session.restored;
    expect(session.store.getState().status).toBe('guest');
    expect(phone.keychain.tokens).toBeNull();
  });
});

describe('signing out', () => {
  test("nothing of one account's is sent, shown or kept for the next", async () => {
    const { phone, api, session, outbox, queryClient, cache } = await signedIn();
    const inbox = { queryKey: accountKey(ann.user.id, 'inbox'), meta: { persist: 'longest' } };
    await queryClient.fetchQuery({ ...inbox, queryFn: () => api.get('/me') });
    await cache.flush();
    const arrived = { reply: null, letThrough: null };
    phone.intercept('GET /me', (passOn) => {
      arrived.reply = passOn();
      return new Promise((resolve) => (arrived.letThrough = () => resolve(arrived.reply)));
    });
    const lateReply = api.get('/me');
    await arrived.reply;
    const send = jest.fn(async () => {});
    await phone.setConnected(false);
    outbox.handle(NOTE, { send });
    outbox.add(NOTE, 'private');

    await session.signOut();
    await phone.setConnected(true);
    await session.signIn(bob);
    arrived.letThrough();

    await expect(lateReply).rejects.toMatchObject({ kind: 'dropped' });
    await outbox.saved();
    expect(send).not.toHaveBeenCalled();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(JSON.stringify([...phone.disk])).not.toContain(ann.user.id);
  });

  test('a sign-out made offline reaches the server on reconnecting', async () => {
    const { phone, session } = await signedIn();
    const { refreshToken } = phone.keychain.tokens;
    const heard = new Promise((resolve) => phone.intercept('POST /auth/logout', (passOn) => passOn().finally(resolve)));
    await phone.setConnected(false);
    await session.signOut();
    await settle();
    await phone.setConnected(true);
    await heard;
    await expect(market.call(null, 'POST', '/auth/refresh', { refreshToken })).rejects.toThrow('401');
  });

  test("a device's preferences stay, and an account's go", async () => {
    const { phone } = await signedIn();
    const open = async () => {
      const services = phone.launch();
      const stores = [createDeviceStore, createAccountStore].map((create) => create(services, 'view', { sort: 'new' }));
      await Promise.all(stores.map((store) => until(store, ({ restored }) => restored)));
      return { ...services, stores, sorts: () => stores.map((store) => store.getState().sort) };
    };
    for (const store of (await open()).stores) store.setState({ sort: 'price' });

    const { session, sorts } = await open();
    expect(sorts()).toEqual(['price', 'price']);
    await session.signOut();
    await session.signIn(ann);
    await settle();
    expect(sorts()).toEqual(['price', 'new']);
  });
});

test("a guest's public results survive signing in, with no reload", async () => {
  const { session, queryClient } = createPhone().launch();
  const results = { queryKey: ['browse'], queryFn: jest.fn(async () => ['Silver Fern']), meta: { persist: true } };
  await queryClient.fetchQuery(results);
  const observer = new QueryObserver(queryClient, results);
  const unsubscribe = observer.subscribe(() => {});

  await session.signIn(ann);
  expect(observer.getCurrentResult().data).toEqual(['Silver Fern']);
  expect(results.queryFn).toHaveBeenCalledTimes(1);
  unsubscribe();
});
