import { expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../platform/clock';
import { connect, enquire, startConversation } from '../testing/chat';
import { publishHorse } from '../testing/horses';
import { startTestServer } from '../testing/testServer';

test('messages and new conversations are limited, and opening a conversation that exists is not', async () => {
  // Six messages a minute, and five new conversations an hour.
  const server = await startTestServer({ env: { RATE_LIMIT_FACTOR: '0.05' } });
  onTestFinished(() => server.close());
  const { id, buyer, seller, horse } = await startConversation(server);

  const statuses = [];
  for (let tried = 0; tried < 5; tried++) {
    statuses.push((await enquire(server, buyer, await publishHorse(server, seller))).statusCode);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 429]);
  expect((await enquire(server, buyer, horse)).statusCode).toBe(200);

  const socket = await connect(server, buyer);
  for (let sent = 0; sent < 6; sent++) await socket.send(id, 'Hello');
  const message = 'Too many messages. Try again in a minute';
  expect(await socket.send(id, 'Seventh')).toMatchObject({ type: 'error', status: 429, code: 'too_often', message });
  server.clock.advance(MINUTE);
  expect(await socket.send(id, 'Seventh')).toMatchObject({ type: 'ack', seq: 7 });
});
