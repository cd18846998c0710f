import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connect, givePushToken, say, startConversation } from '../testing/chat';
import { hasPostgres, startPostgres } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';

describe.skipIf(!hasPostgres)('two servers on one PostgreSQL', () => {
  let postgres, here, there;
  const startServer = () => startTestServer({ env: { DATABASE_URL: postgres.url, LOG_LEVEL: 'silent' } });
  beforeAll(async () => {
    postgres = await startPostgres();
    [here, there] = [await startServer(), await startServer()];
  });
  afterAll(async () => {
    await Promise.all([here.close(), there.close()]);
    await postgres.remove();
  });

  test('messages, however long, cross in order, and so do pushes and sign-outs', async () => {
    const { id, buyer, seller } = await startConversation(here);
    await givePushToken(here, seller);
    const [sender, recipient] = await Promise.all([connect(here, buyer), connect(there, seller)]);
    const bodies = ['🐴'.repeat(2000), ...Array.from({ length: 20 }, (_, index) => `Message ${index}`)];

    await Promise.all(bodies.map((body) => sender.send(id, body)));

    for (const body of bodies) expect((await recipient.next('message')).message.body).toBe(body);
    expect((await recipient.next('push')).push).toMatchObject({ title: 'Silver Fern', body: '🐴'.repeat(80) });
    await here.request('POST', '/auth/logout', { body: { refreshToken: seller.refreshToken } });
    expect(await recipient.closed).toBe(4401);
  });

  test('a server that was deaf for a while has its clients catch up', async () => {
    const { id, buyer, seller } = await startConversation(here);
    const recipient = await connect(there, seller);
    const heardAgain = new Promise((resolve) => here.context.bus.onReconnect(resolve));

    await here.context.db.execute(
      sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where query like 'listen %'`,
    );
    await say(here, buyer, id, 'Missed');

    expect(await recipient.closed).toBe(1012);
    await heardAgain;
    const { items } = (await there.request('GET', `/conversations/${id}/messages?after=0`, { as: seller })).json();
    expect(items).toMatchObject([{ body: 'Missed' }]);
  });

  test('while the database is down a message gets an error worth retrying and goes once it is back', async () => {
    const { id, buyer } = await startConversation(here);
    const socket = await connect(here, buyer);
    const clientId = randomUUID();
    await socket.send(id, 'Before');

    await postgres.stop();
    expect(await socket.send(id, 'During', clientId)).toMatchObject({ type: 'error', status: 503, clientId });
    await postgres.start();

    expect(await socket.closed).toBe(1012);
    expect(await (await connect(here, buyer)).send(id, 'During', clientId)).toMatchObject({ type: 'ack', seq: 2 });
  });
});
