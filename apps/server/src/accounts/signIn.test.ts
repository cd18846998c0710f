import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '../platform/clock';
import { startTestServer } from '../testing/testServer';
import { verifyAccessToken, watchSignIn } from './access';
import { endSessions, startSession } from './sessions';
import { sessions, users } from './tables';

const server = await startTestServer();
afterAll(server.close);
const { context, clock, request, signUp } = server;

const post = (path, body) => request('POST', `/auth/${path}`, { body });
const logIn = ({ email, password }) => post('login', { email, password });
const refresh = ({ refreshToken }) => post('refresh', { refreshToken });
const statusOfMe = async (as) => (await request('GET', '/me', { as })).statusCode;
const setOnUser = ({ id }, values) => context.db.update(users).set(values).where(eq(users.id, id));

describe('registering and signing in', () => {
  test('an email is one account whatever its case and surrounding spaces', async () => {
    const jo = await signUp({ email: 'Jo@Example.com ' });
    expect(jo.user.email).toBe('jo@example.com');
    expect((await logIn({ ...jo, email: ' JO@example.COM' })).json().user.id).toBe(jo.id);

    const again = await post('register', { email: 'jo@example.com', password: jo.password, displayName: 'Jo' });
    expect(again.statusCode).toBe(409);
    expect(again.json().fields.email).toMatch(/already an account/);
  });

  test('two registrations of one email at once make one account', async () => {
    const body = { email: 'twice@example.com', password: 'a long password', displayName: 'Jo' };
    const replies = await Promise.all([post('register', body), post('register', body)]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([201, 409]);
  });

  test('each bad field gets its own message', async () => {
    const reply = await post('register', { email: 'jo', password: 'short', displayName: ' J ' });
    expect(reply.statusCode).toBe(400);
    expect(reply.json().fields).toEqual({
      email: 'Enter an email address, such as jo@example.com',
      password: 'Password needs at least 10 characters',
      displayName: 'Name must have at least 2 characters',
    });
  });

  test('a wrong email and a wrong password get the same answer', async () => {
    const jo = await signUp();
    const wrongPassword = await logIn({ ...jo, password: 'not the password' });
    const wrongEmail = await logIn({ ...jo, email: 'nobody@example.com' });
    expect([wrongPassword.statusCode, wrongEmail.statusCode]).toEqual([401, 401]);
    expect(wrongEmail.body).toBe(wrongPassword.body);
  });

  test('a password works however the keyboard composes its accents', async () => {
    const jo = await signUp({ password: 'sí, señor pony'.normalize('NFC') });
    expect((await logIn({ ...jo, password: jo.password.normalize('NFD') })).statusCode).toBe(200);
  });

  test('passwords and refresh tokens are stored only as hashes', async () => {
    const jo = await signUp();
    const [row] = await context.db
      .select()
      .from(users)
      .innerJoin(sessions, eq(sessions.userId, users.id))
      .where(eq(users.id, jo.id));
    expect(row.users.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    expect(JSON.stringify(row)).not.toContain(jo.refreshToken.split('.')[1]);
  });

  test('a password changed while the old one was being checked starts no sign-in', async () => {
    const jo = await signUp();
    const [checked] = await context.db.select().from(users).where(eq(users.id, jo.id));
    await setOnUser(jo, { passwordHash: 'another' });
    await expect(startSession(context, checked)).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['suspended', 'suspendedAt', 403],
    ['deleted', 'deletionRequestedAt', 401],
  ])('a %s account cannot act, refresh or sign in', async (_state, column, status) => {
    const jo = await signUp();
    await setOnUser(jo, { [column]: clock.now() });
    expect(await statusOfMe(jo)).toBe(401);
    expect((await refresh(jo)).statusCode).toBe(401);
    expect((await logIn(jo)).statusCode).toBe(status);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh gives a new one', async () => {
    const jo = await signUp();
    clock.advance(14 * MINUTE);
    expect(await statusOfMe(jo)).toBe(200);
    clock.advance(MINUTE);
    expect(await statusOfMe(jo)).toBe(401);

    const renewed = (await refresh(jo)).json();
    expect(renewed.refreshToken).not.toBe(jo.refreshToken);
    expect(await statusOfMe(renewed)).toBe(200);
  });

  test('a missing, altered or wrong kind of token is refused', async () => {
    const [jo, sam] = [await signUp(), await signUp()];
    const mixed = [...jo.accessToken.split('.').slice(0, 2), sam.accessToken.split('.')[2]].join('.');
    for (const as of [null, { accessToken: mixed }, { accessToken: jo.refreshToken }]) {
      expect(await statusOfMe(as)).toBe(401);
    }
    for (const refreshToken of [jo.accessToken, '\0', `${jo.refreshToken.split('.')[0]}.${'a'.repeat(43)}`]) {
      expect((await refresh({ refreshToken })).statusCode).toBe(401);
    }
    expect(await statusOfMe(jo)).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated, and the person stays signed in', async () => {
    const jo = await signUp();
    await refresh(jo);
    clock.advance(4 * MINUTE);
    const retried = (await refresh(jo)).json();
    clock.advance(DAY);
    expect(await statusOfMe((await refresh(retried)).json())).toBe(200);
  });

  test('five refreshes at once all get the same new token', async () => {
    const jo = await signUp();
    const replies = await Promise.all(Array.from({ length: 5 }, () => refresh(jo)));
    expect(replies.map((reply) => reply.statusCode)).toEqual([200, 200, 200, 200, 200]);
    expect(new Set(replies.map((reply) => reply.json().refreshToken)).size).toBe(1);
  });

  test('a replaced token used after its grace ends the sign-in', async () => {
    const jo = await signUp();
    const renewed = (await refresh(jo)).json();
    clock.advance(5 * MINUTE);
    expect((await refresh(jo)).statusCode).toBe(401);
    expect((await refresh(renewed)).statusCode).toBe(401);
  });

  test('a sign-in lasts 60 days from its last use, and is then swept away', async () => {
    const [jo, sam] = [await signUp(), await signUp()];
    clock.advance(59 * DAY);
    const renewed = (await refresh(jo)).json();
    clock.advance(DAY);
    await context.sweeps.run('expiredSessions');
    expect(await context.db.$count(sessions, eq(sessions.userId, sam.id))).toBe(0);
    const last = await refresh(renewed);
    expect(last.statusCode).toBe(200);
    clock.advance(60 * DAY);
    expect((await refresh(last.json())).statusCode).toBe(401);
  });
});

describe('signing out', () => {
  test('ends that sign-in at once, tells its watcher, and leaves the others', async () => {
    const phone = await signUp();
    const laptop = (await logIn(phone)).json();
    const [phoneEnded, laptopEnded] = [vi.fn(), vi.fn()];
    watchSignIn(context, await verifyAccessToken(context, phone.accessToken), phoneEnded);
    watchSignIn(context, await verifyAccessToken(context, laptop.accessToken), laptopEnded);

    const logOut = () => post('logout', { refreshToken: phone.refreshToken });
    expect([(await logOut()).statusCode, (await logOut()).statusCode]).toEqual([204, 204]);
    expect([await statusOfMe(phone), await statusOfMe(laptop)]).toEqual([401, 200]);
    expect((await refresh(phone)).statusCode).toBe(401);
    expect(phoneEnded).toHaveBeenCalledOnce();
    expect(laptopEnded).not.toHaveBeenCalled();
  });

  test("a person's other sign-ins can be ended, keeping one", async () => {
    const [phone, someoneElse] = [await signUp(), await signUp()];
    const laptop = (await logIn(phone)).json();
    const { sessionId } = await verifyAccessToken(context, laptop.accessToken);
    await endSessions(context, phone.id, sessionId);
    expect(await Promise.all([phone, laptop, someoneElse].map(statusOfMe))).toEqual([401, 200, 200]);
  });
});
