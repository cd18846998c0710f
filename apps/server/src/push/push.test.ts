import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DAY } from '../platform/clock';
import { connect, givePushToken, say, signInAgain, startConversation } from '../testing/chat';
import { startTestServer } from '../testing/testServer';
import { previewOf } from './views';

const relay = createServer();
const relayRequests = on(relay, 'request');
let server;
beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({ env: { PUSH_RELAY_URL: `http://127.0.0.1:${relay.address().port}/secret-path` } });
});
afterAll(async () => {
  await server.close();
  relay.closeAllConnections();
  relay.close();
});

const localToken = () => `local:${randomUUID()}`;
const recorded = async (as) => (await server.request('GET', '/me/pushes', { as })).json().items;

test('a push is the first 80 characters, and never part of one', () => {
  const letters = 'a'.repeat(79);
  expect(previewOf(`${letters}🐴 and more`)).toBe(`${letters}🐴`);
  expect(previewOf(`${letters}👩‍👩‍👧`)).toBe(letters);
  expect(previewOf(`${letters}🇬🇧`)).toBe(letters);
  expect(previewOf(`e${'\u0301'.repeat(200)}`)).toHaveLength(80);

  const graphemes = (text) => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
  const anyText = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(anyText, (body) => {
      const kept = graphemes(previewOf(body));
      expect(graphemes(body).slice(0, kept.length)).toEqual(kept);
      expect([...kept.join('')].length).toBeLessThanOrEqual(80);
    }),
    { seed: 1 },
  );
});

test('a push is recorded and passed to the sign-in that holds the token, once, and forgotten after a day', async () => {
  const { id, buyer, seller } = await startConversation(server);
  for (const party of [buyer, seller]) await givePushToken(server, party, localToken());
  const people = [buyer, seller, await signInAgain(server, seller)];
  const [sender, phone, laptop] = await Promise.all(people.map((person) => connect(server, person)));
  const clientId = randomUUID();

  const { messageId } = await sender.send(id, 'x'.repeat(100), clientId);
  await sender.send(id, 'x'.repeat(100), clientId);

  const push = { title: 'Silver Fern', body: 'x'.repeat(80), conversationId: id, messageId };
  expect(await phone.all('push')).toEqual([{ type: 'push', push }]);
  expect([await laptop.all('push'), await sender.all('push')]).toEqual([[], []]);
  await server.context.sweeps.run('oldPushes');
  expect(await recorded(seller)).toEqual([push]);

  server.clock.advance(DAY + 1);
  await server.context.sweeps.run('oldPushes');
  const renewed = await server.request('POST', '/auth/refresh', { body: { refreshToken: seller.refreshToken } });
  expect(await recorded(renewed.json())).toEqual([]);
});

test('nothing is pushed without a token, with notifications off, or once the phone has passed to someone else', async () => {
  const { id, buyer, seller } = await startConversation(server);
  const switchTo = (notificationsOn) => server.request('PATCH', '/me', { as: seller, body: { notificationsOn } });
  const [token, nextOwner] = [localToken(), await server.signUp()];

  await say(server, buyer, id, 'No token');
  await givePushToken(server, seller, token);
  await switchTo(false);
  await say(server, buyer, id, 'Switched off');
  await switchTo(true);
  await say(server, buyer, id, 'Wanted');
  await givePushToken(server, nextOwner, token);
  await say(server, buyer, id, 'Moved');

  expect(await recorded(seller)).toMatchObject([{ body: 'Wanted' }]);
  expect(await recorded(nextOwner)).toEqual([]);
});

test("a device's token goes to the relay, which can neither delay nor fail the message", async () => {
  const { id, buyer, seller } = await startConversation(server);
  await givePushToken(server, seller, 'a device token');

  const message = await say(server, buyer, id, 'Is she good to shoe?');

  const [request, response] = (await relayRequests.next()).value;
  const data = { conversationId: id, messageId: message.id };
  expect(await json(request)).toEqual({ token: 'a device token', title: 'Silver Fern', body: message.body, data });
  expect(await recorded(seller)).toEqual([]);
  response.destroy();
  await vi.waitFor(() => expect(server.logLines.join()).toContain('The push relay was not reached'), 20_000);
  expect(server.logLines.join()).not.toMatch(/secret-path|good to shoe|a device token/);
});

test('a token that the relay says is gone is forgotten', async () => {
  const { id, buyer, seller } = await startConversation(server);
  await givePushToken(server, seller);
  await say(server, buyer, id, 'Hello');
  const [, response] = (await relayRequests.next()).value;
  response.writeHead(410).end();
  const token = async () => (await server.request('GET', '/me', { as: seller })).json().pushToken;
  await expect.poll(token, { timeout: 20_000 }).toBeNull();
});
