import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { listings } from '../listings/tables';
import { startTestServer } from '../testing/testServer';
import { sessions, users } from './tables';

const server = await startTestServer();
afterAll(server.close);
const { context, clock, request, signUp } = server;

const change = (as, body) => request('PATCH', '/me', { as, body });
const me = async (as) => (await request('GET', '/me', { as })).json();

describe('changing an account', () => {
  test('a change to the name alone changes nothing else', async () => {
    const jo = await signUp();
    const details = {
      about: 'A small yard',
      county: 'Devon',
      youtubeUrl: 'https://youtu.be/abc',
      notificationsOn: false,
      pushToken: 'first phone',
    };
    await change(jo, details);
    await change(jo, { displayName: '  Jo’s Yard ' });
    expect(await me(jo)).toEqual({ ...jo.user, ...details, displayName: 'Jo’s Yard' });
  });

  test('an empty change succeeds, and fields that are not theirs to set are ignored', async () => {
    const jo = await signUp();
    expect((await change(jo, {})).json()).toEqual(jo.user);
    const notTheirs = { id: randomUUID(), authSubject: 'x@example.com', avatarKey: 'x.jpg' };
    expect((await change(jo, notTheirs)).json()).toEqual(jo.user);
  });

  test('an http link to another site is refused and nothing is saved, while a blank clears the link', async () => {
    const jo = await signUp();
    await change(jo, { youtubeUrl: 'https://www.youtube.com/@yard' });
    const refused = await change(jo, { about: 'New', youtubeUrl: 'http://example.com/videos' });
    expect(refused.statusCode).toBe(400);
    expect(refused.json().fields).toEqual({ youtubeUrl: 'Enter an https link on youtube.com or youtu.be' });
    expect(await me(jo)).toMatchObject({ about: '', youtubeUrl: 'https://www.youtube.com/@yard' });
    expect((await change(jo, { youtubeUrl: ' ' })).json().youtubeUrl).toBeNull();
  });

  test.each([
    ['displayName', 'x'.repeat(41)],
    ['about', 'a\0b'],
    ['about', '🐴'.repeat(1001)],
    ['county', 'Narnia'],
    ['notificationsOn', 'yes'],
  ])('a bad %s is named in the refusal', async (field, value) => {
    const reply = await change(await signUp(), { [field]: value });
    expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([400, [field]]);
  });
});

describe('a push token', () => {
  test('moves to whoever registered it last', async () => {
    const [jo, sam] = [await signUp(), await signUp()];
    await change(jo, { pushToken: 'shared phone' });
    await change(sam, { pushToken: 'shared phone' });
    expect([(await me(jo)).pushToken, (await me(sam)).pushToken]).toEqual([null, 'shared phone']);
  });

  test('has one holder when several register it at once', async () => {
    const people = await Promise.all([signUp(), signUp(), signUp(), signUp()]);
    await Promise.all(people.map((person) => change(person, { pushToken: 'busy phone' })));
    expect(await context.db.$count(sessions, eq(sessions.pushToken, 'busy phone'))).toBe(1);
  });

  test('belongs to one sign-in, and goes when that ends', async () => {
    const phone = await signUp();
    const laptop = (await request('POST', '/auth/login', { body: phone })).json();
    await change(phone, { pushToken: 'own phone' });
    expect((await me(laptop)).pushToken).toBeNull();
    await request('POST', '/auth/logout', { body: phone });
    expect(await context.db.$count(sessions, eq(sessions.pushToken, 'own phone'))).toBe(0);
  });
});

describe('a seller page', () => {
  const pageOf = ({ id }, as) => request('GET', `/sellers/${id}`, { as });
  const addListing = ({ id }, values) =>
    context.db
      .insert(listings)
      .values({ sellerId: id, version: 0, createdAt: clock.now(), updatedAt: clock.now(), ...values });

  test('is seen only by its owner until they publish, and then holds nothing private', async () => {
    const [jo, sam] = [await signUp(), await signUp()];
    await change(jo, { about: 'A small yard', pushToken: 'yard phone' });
    await addListing(jo, { status: 'draft' });
    const statuses = await Promise.all([null, sam, jo].map(async (viewer) => (await pageOf(jo, viewer)).statusCode));
    expect(statuses).toEqual([404, 404, 200]);

    await addListing(jo, { status: 'paused', publishedAt: clock.now() });
    expect((await pageOf(jo)).json()).toEqual({
      id: jo.id,
      displayName: 'Jo Rider',
      avatarUrl: null,
      county: null,
      about: 'A small yard',
      youtubeUrl: null,
      createdAt: clock.now().toISOString(),
    });
  });

  test.each(['suspendedAt', 'deletionRequestedAt'])('is gone once %s is set', async (column) => {
    const jo = await signUp();
    await addListing(jo, { status: 'paused', publishedAt: clock.now() });
    await context.db
      .update(users)
      .set({ [column]: clock.now() })
      .where(eq(users.id, jo.id));
    expect((await pageOf(jo)).statusCode).toBe(404);
  });

  test('refuses a bad token and a malformed id', async () => {
    expect((await pageOf(await signUp(), { accessToken: 'stale' })).statusCode).toBe(401);
    expect((await pageOf({ id: 'nope' })).json().fields).toEqual({ id: 'That is not a valid id' });
  });
});
