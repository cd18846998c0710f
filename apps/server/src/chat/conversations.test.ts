import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { connect, enquire, say, signInAgain, startConversation } from '../testing/chat';
import { draftHorse, publishHorse } from '../testing/horses';
import { startTestServer } from '../testing/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const get = async (as, url) => (await server.request('GET', url, { as })).json();
const read = async (as, id, seq) =>
  (await server.request('POST', `/conversations/${id}/read`, { as, body: { seq } })).json();
const refusal = (response) => [response.statusCode, response.json().code];

test('taps that arrive together start one conversation, which is in neither Inbox until it has a message', async () => {
  const { seller, horse } = await startConversation(server);
  const buyer = await server.signUp({ displayName: 'Kit Keen' });
  const taps = await Promise.all([1, 2, 3, 4].map(() => enquire(server, buyer, horse)));
  const { id } = taps[0].json();
  expect(taps.map((tap) => tap.json().id)).toEqual([id, id, id, id]);
  for (const party of [buyer, seller]) expect((await get(party, '/conversations')).items).toEqual([]);

  const message = await say(server, buyer, id, 'Is she still available?');

  const inbox = await get(seller, '/conversations');
  expect(inbox).toMatchObject({ nextCursor: null, unreadConversations: 1, items: [{ id, lastMessage: message }] });
  expect(inbox.items[0]).toMatchObject({ unread: 1, sellerUnread: 1, buyerUnread: null, closed: null });
  expect(inbox.items[0].horse).toEqual({ name: 'Silver Fern', cover: horse.cover, available: true });
  expect(inbox.items[0].person).toEqual({ id: buyer.id, displayName: 'Kit Keen', avatarUrl: null });
});

test("none starts on a draft, a paused or removed horse or one's own, and those that exist stay open", async () => {
  const { id, buyer, seller, horse } = await startConversation(server);
  const latecomer = await server.signUp();
  expect(refusal(await enquire(server, seller, horse))).toEqual([409, 'own_listing']);
  expect(refusal(await enquire(server, buyer, await draftHorse(server, seller)))).toEqual([404, 'not_found']);

  for (const [method, body] of [['PATCH', { status: 'paused' }], ['DELETE']]) {
    await server.request(method, `/listings/${horse.id}`, { as: seller, body });
    expect(refusal(await enquire(server, latecomer, horse))).toEqual([409, 'listing_unavailable']);
    expect((await enquire(server, buyer, horse)).json()).toMatchObject({ id, horse: { available: false } });
    await say(server, buyer, id, 'Has she gone?');
  }
  expect((await get(seller, `/conversations/${id}/messages`)).items).toHaveLength(2);
});

test('a conversation is not found by anyone but its two parties', async () => {
  const { id, buyer, seller } = await startConversation(server);
  await say(server, buyer, id, 'Private');
  const stranger = await server.signUp();
  for (const [method, path, body] of [
    ['GET', ''],
    ['GET', '/messages'],
    ['POST', '/read', { seq: 1 }],
  ]) {
    const url = `/conversations/${id}${path}`;
    expect((await server.request(method, url, { as: stranger, body })).statusCode).toBe(404);
    expect((await server.request(method, url, { body })).statusCode).toBe(401);
  }
  expect((await get(seller, `/conversations/${id}`)).unread).toBe(1);
});

test("reading up to the third message leaves the fourth unread, and one's own never count", async () => {
  const { id, buyer, seller } = await startConversation(server);
  const otherPhone = await connect(server, await signInAgain(server, seller));
  for (const body of ['One', 'Two', 'Three']) await say(server, buyer, id, body);
  await Promise.all([read(seller, id, 3), say(server, buyer, id, 'Four')]);
  await say(server, seller, id, 'Five');

  expect(await get(seller, `/conversations/${id}`)).toMatchObject({ readSeq: 3, unread: 1 });
  expect(await get(buyer, `/conversations/${id}`)).toMatchObject({ readSeq: 0, unread: 1 });
  expect(await otherPhone.all('changed')).toHaveLength(1);

  expect(await read(seller, id, 1)).toMatchObject({ readSeq: 3, unread: 1 });
  expect(await read(seller, id, 4)).toMatchObject({ unread: 0 });
  expect((await get(seller, '/conversations')).unreadConversations).toBe(0);
  await read(seller, id, 1000);
  await say(server, buyer, id, 'Six');
  expect(await get(seller, `/conversations/${id}`)).toMatchObject({ readSeq: 5, unread: 1 });
});

test('a thread pages backwards and forwards, oldest first', async () => {
  const { id, buyer } = await startConversation(server);
  for (let sent = 0; sent < 7; sent++) await say(server, buyer, id, 'Hello');
  async function page(query) {
    const { items, nextCursor } = await get(buyer, `/conversations/${id}/messages?limit=3&${query}`);
    return [items.map(({ seq }) => seq), nextCursor];
  }
  expect(await page('')).toEqual([[5, 6, 7], '5']);
  expect(await page('before=5')).toEqual([[2, 3, 4], '2']);
  expect(await page('before=2')).toEqual([[1], null]);
  expect(await page('after=0')).toEqual([[1, 2, 3], '3']);
  expect(await page('after=4')).toEqual([[5, 6, 7], null]);
  for (const query of ['before=x', 'before=1&after=1', 'after=-1', 'after=99999999999', 'limit=101']) {
    expect((await get(buyer, `/conversations/${id}/messages?${query}`)).code).toBe('invalid');
  }
});

test('the Inbox pages through buying and selling together, latest first, with each conversation once', async () => {
  const [dealer, other] = [await server.signUp(), await server.signUp()];
  const ids = [];
  for (let made = 0; made < 7; made++) {
    const [buyer, seller] = made % 3 === 0 ? [dealer, other] : [other, dealer];
    const { id } = (await enquire(server, buyer, await publishHorse(server, seller))).json();
    await say(server, other, id, 'Hello');
    ids.push(id);
  }
  server.clock.advance(1);
  await say(server, dealer, ids[2], 'Latest');

  const pages = [await get(dealer, '/conversations?limit=2')];
  while (pages.at(-1).nextCursor)
    pages.push(await get(dealer, `/conversations?limit=2&cursor=${pages.at(-1).nextCursor}`));

  const tied = ids.toSpliced(2, 1).sort().reverse();
  expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual([ids[2], ...tied]);
  expect(pages[0].unreadConversations).toBe(7);
  expect((await get(dealer, '/conversations?cursor=nonsense')).code).toBe('invalid');
});

test('a block stops messages and new conversations both ways, until it is lifted', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const [theirs, ours] = [await publishHorse(server, seller), await publishHorse(server, buyer)];
  const [asBuyer, asSeller] = await Promise.all([connect(server, buyer), connect(server, seller)]);
  const clientId = randomUUID();
  const ack = await asBuyer.send(id, 'Before', clientId);
  const change = async (method, as, userId) => (await server.request(method, `/blocks/${userId}`, { as })).statusCode;

  expect([await change('PUT', seller, buyer.id), await change('PUT', seller, buyer.id)]).toEqual([204, 204]);
  expect(await change('DELETE', buyer, seller.id)).toBe(204);

  expect((await get(seller, '/blocks')).items).toEqual([{ id: buyer.id, displayName: 'Bea Buyer', avatarUrl: null }]);
  expect((await get(buyer, '/blocks')).items).toEqual([]);
  expect((await get(seller, `/conversations/${id}`)).closed).toBe('blockedByYou');
  expect((await get(buyer, `/conversations/${id}`)).closed).toBe('unavailable');
  for (const socket of [asBuyer, asSeller]) expect((await socket.send(id, 'During')).code).toBe('conversation_closed');
  expect(refusal(await enquire(server, buyer, theirs))).toEqual([409, 'conversation_closed']);
  expect(refusal(await enquire(server, seller, ours))).toEqual([409, 'conversation_closed']);
  expect(await asBuyer.send(id, 'Before', clientId)).toEqual(ack);

  await change('DELETE', seller, buyer.id);
  expect(await asBuyer.send(id, 'After')).toMatchObject({ type: 'ack', seq: 2 });
  expect([await change('PUT', seller, seller.id), await change('PUT', seller, randomUUID())]).toEqual([400, 404]);
});

test.each([
  ['deletionRequestedAt', 'Deleted user', 'deleted'],
  ['suspendedAt', 'Sam Seller', 'unavailable'],
])("once the seller has a %s, the buyer's Inbox and thread still load, read-only", async (column, name, closed) => {
  const { id, buyer, seller } = await startConversation(server);
  await say(server, seller, id, 'She hacks alone');
  await server.context.db
    .update(users)
    .set({ [column]: server.clock.now() })
    .where(eq(users.id, seller.id));

  expect((await get(buyer, '/conversations')).items).toMatchObject([{ person: { displayName: name }, closed }]);
  expect((await get(buyer, `/conversations/${id}/messages`)).items).toMatchObject([{ body: 'She hacks alone' }]);
  for (const party of [buyer, seller]) {
    await expect(say(server, party, id, 'Hello?')).rejects.toMatchObject({ code: 'conversation_closed' });
  }
});
