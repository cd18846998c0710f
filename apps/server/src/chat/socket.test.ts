import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { HOUR } from '../platform/clock';
import { connect, enquire, openSocket, signInAgain, startConversation } from '../testing/chat';
import { publishHorse } from '../testing/horses';
import { startTestServer } from '../testing/testServer';
import { MAX_FRAME_BYTES } from './routes';
import { HEARTBEAT_MS } from './switchboard';

let server;
beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  server = await startTestServer();
});
afterAll(() => server.close());

const thread = async (id, as) => (await server.request('GET', `/conversations/${id}/messages`, { as })).json().items;

test("a message is acked, stored, and delivered to the other party and the sender's other devices alone", async () => {
  const { id, buyer, seller } = await startConversation(server);
  const people = [buyer, buyer, seller, await server.signUp()];
  const [sender, otherTab, recipient, stranger] = await Promise.all(people.map((person) => connect(server, person)));
  const clientId = randomUUID();

  const ack = await sender.send(id, '  Is she good to box?\n<b>Thanks</b> ', clientId);

  const sentAt = server.clock.now().toISOString();
  expect(ack).toEqual({ type: 'ack', clientId, messageId: expect.any(String), seq: 1, sentAt });
  const body = 'Is she good to box?\n<b>Thanks</b>';
  const message = { id: ack.messageId, conversationId: id, seq: 1, senderId: buyer.id, body, sentAt, clientId };
  expect(await thread(id, seller)).toEqual([message]);
  for (const told of [recipient, otherTab]) expect(await told.all('message')).toEqual([{ type: 'message', message }]);
  for (const untold of [sender, stranger]) expect(await untold.all('message')).toEqual([]);
  expect(await stranger.send(id, 'Hello')).toMatchObject({ type: 'error', code: 'not_found' });
});

test('copies of one message sent at once from several sockets are stored and delivered once', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const recipient = await connect(server, seller);
  const senders = await Promise.all([1, 2, 3, 4].map(() => connect(server, buyer)));

  for (let seq = 1; seq <= 10; seq++) {
    const clientId = randomUUID().toUpperCase();
    const acks = await Promise.all(senders.map((sender) => sender.send(id, 'Hello', clientId)));
    expect(acks[0]).toMatchObject({ type: 'ack', seq, clientId });
    expect(acks).toEqual(senders.map(() => acks[0]));
  }
  expect(await recipient.all('message')).toHaveLength(10);
  expect(await thread(id, buyer)).toHaveLength(10);
});

test("a clientId is the sender's own, and cannot be moved to another conversation", async () => {
  const { id, buyer, seller } = await startConversation(server);
  const other = (await enquire(server, buyer, await publishHorse(server, seller))).json();
  const [asBuyer, asSeller] = await Promise.all([connect(server, buyer), connect(server, seller)]);
  const clientId = randomUUID();
  await asBuyer.send(id, 'Hello', clientId);
  expect(await asSeller.send(id, 'Hello', clientId)).toMatchObject({ type: 'ack', seq: 2 });
  expect(await asBuyer.send(other.id, 'Hello', clientId)).toMatchObject({ type: 'error', code: 'client_id_used' });
});

test('two people who send without waiting each keep their order, and seq has no gaps', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const bodies = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
  const sockets = await Promise.all([connect(server, buyer), connect(server, seller)]);
  await Promise.all(sockets.flatMap((socket) => bodies.map((body) => socket.send(id, body))));

  const stored = await thread(id, buyer);
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
  for (const { id: senderId } of [buyer, seller]) {
    expect(stored.filter((message) => message.senderId === senderId).map(({ body }) => body)).toEqual(bodies);
  }
});

test('2,000 emoji send, even written as escapes, and a bad body is refused with its reason', async () => {
  const { id, buyer } = await startConversation(server);
  const client = await connect(server, buyer);
  const frame = JSON.stringify({ type: 'send', conversationId: id, clientId: randomUUID(), body: '🐴'.repeat(2000) });
  client.write(frame.replaceAll('🐴', '\\ud83d\\udc34'));
  expect(await client.next('ack', 'error')).toMatchObject({ type: 'ack' });

  for (const [body, message] of [
    ['🐴'.repeat(2001), 'Message can have at most 2,000 characters'],
    [' \n ', 'Message cannot be empty'],
    ['a\0b', 'Message has a character that cannot be stored'],
    [7, 'Message must be text'],
  ]) {
    const clientId = randomUUID();
    expect(await client.send(id, body, clientId)).toEqual({
      type: 'error',
      clientId,
      status: 400,
      code: 'invalid',
      message,
    });
  }
  expect(await thread(id, buyer)).toHaveLength(1);
});

test('a malformed frame gets an error, and an oversized one closes only its own socket', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const [client, bystander] = await Promise.all([connect(server, buyer), connect(server, seller)]);
  for (const frame of ['', '{', 'null', '[]', '7', { type: 'shout' }, { type: 'send', conversationId: 'x' }]) {
    client.write(frame);
    expect(await client.next('error')).toMatchObject({ code: 'invalid', message: expect.any(String) });
  }
  expect(await client.send(id, 'Still here')).toMatchObject({ type: 'ack' });

  client.write('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await client.closed).toBe(1009);
  expect(await bystander.send(id, 'So am I')).toMatchObject({ type: 'ack', seq: 2 });
});

test.each([[{ type: 'auth', token: 'made up' }], [{ type: 'ping' }], ['not JSON']])(
  'a socket that opens with %j is closed',
  async (frame) => {
    const client = await openSocket(server);
    client.write(frame);
    expect(await client.closed).toBe(4401);
  },
);

test('a socket outlasts its token and a refresh, but cannot become someone else', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const client = await connect(server, buyer);
  server.clock.advance(HOUR);
  const renewed = await server.request('POST', '/auth/refresh', { body: { refreshToken: buyer.refreshToken } });
  expect(await client.send(id, 'An hour on')).toMatchObject({ type: 'ack' });

  client.write({ type: 'auth', token: renewed.json().accessToken });
  await client.next('ready');
  client.write({ type: 'auth', token: (await signInAgain(server, seller)).accessToken });
  expect(await client.closed).toBe(4401);
});

test('signing out closes that socket and no other, and nothing more is delivered on it', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const people = [seller, await signInAgain(server, seller), buyer];
  const [leaving, staying, sender] = await Promise.all(people.map((person) => connect(server, person)));

  await server.request('POST', '/auth/logout', { body: { refreshToken: seller.refreshToken } });
  await sender.send(id, 'Are you there?');

  expect(await leaving.closed).toBe(4401);
  expect(await leaving.all('message')).toEqual([]);
  expect(await staying.all('message')).toHaveLength(1);
});

test('the heartbeat drops a socket that stops answering or never signs in, and keeps one that answers', async () => {
  const person = await server.signUp();
  const alive = await connect(server, person);
  const dead = await connect(server, person, { autoPong: false });
  const anonymous = await openSocket(server);

  vi.advanceTimersByTime(HEARTBEAT_MS);
  await once(alive.socket, 'ping');
  await alive.all('pong');
  vi.advanceTimersByTime(HEARTBEAT_MS);

  expect(await Promise.all([dead.closed, anonymous.closed])).toEqual([1006, 1006]);
  expect(await alive.all('pong')).toHaveLength(2);
});
