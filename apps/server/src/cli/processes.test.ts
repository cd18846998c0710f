import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { apiClient } from '../../../../scripts/support/apiClient';
import { launchServer } from '../../../../scripts/support/serverProcess';
import { connectAlone } from '../platform/database/postgres';
import { RATE_LIMITS } from '../platform/rateLimits';
import { connect } from '../testing/chat';
import { command } from '../testing/installation';
import { hasPostgres, startPostgres } from '../testing/postgres';
import { hasS3, startS3 } from '../testing/s3';

describe.skipIf(!hasPostgres || !hasS3)('three processes on one PostgreSQL and one S3 store', () => {
  let folder, postgres, s3, shared, servers, a, b, c;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'processes-'));
    [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
    shared = { ...s3.env, DATABASE_URL: postgres.url, RATE_LIMIT_FACTOR: '1' };
    servers = await Promise.all([...'abc'].map((name) => launchServer({ ...shared, DATA_DIR: join(folder, name) })));
    [a, b, c] = servers.map(({ url }) => ({ url, listen: () => url, ...apiClient(url) }));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([postgres.remove(), s3.remove()]);
    rmSync(folder, { recursive: true });
  });

  async function startConversation(name) {
    const [seller, buyer] = await Promise.all([a.signUp(), b.signUp()]);
    const horse = await c.publish(seller, { name });
    const { id } = await a.call(buyer, 'POST', '/conversations', { listingId: horse.id });
    return { id, seller, buyer, horse };
  }
  const pricesOf = (name) =>
    Promise.all(
      [a, b, c].map(async (one) => {
        const { items, degraded } = await one.call(null, 'GET', `/listings?q=${name}`);
        expect(degraded).toBe(false);
        return items[0]?.pricePence;
      }),
    );
  const signOut = (one, { refreshToken }) => one.call(null, 'POST', '/auth/logout', { refreshToken });

  test('a change to a listing shows in each one’s next search, and each serves its photo', async () => {
    const { seller, horse } = await startConversation('Juniper');
    expect(await pricesOf('Juniper')).toEqual([950_000, 950_000, 950_000]);
    const photoAt = async ({ url }) => (await fetch(url + new URL(horse.media[0].url).pathname)).status;
    expect(await Promise.all([a, b].map(photoAt))).toEqual([200, 200]);

    await b.call(seller, 'PATCH', `/listings/${horse.id}`, { pricePence: 800_000 });
    expect(await pricesOf('Juniper')).toEqual([800_000, 800_000, 800_000]);
    await a.call(seller, 'DELETE', `/listings/${horse.id}`);
    expect(await pricesOf('Juniper')).toEqual([undefined, undefined, undefined]);
    expect(await photoAt(c)).toBe(404);
  });

  test('messages, sign-outs and the operator’s suspensions reach sockets on the others', async () => {
    const { id, seller, buyer } = await startConversation('Marlow');
    const [sender, recipient, otherTab] = await Promise.all([connect(a, buyer), connect(b, seller), connect(c, buyer)]);

    await sender.send(id, 'Is she still for sale?');
    for (const socket of [recipient, otherTab]) {
      expect((await socket.next('message')).message.body).toBe('Is she still for sale?');
    }
    await signOut(b, buyer);
    expect(await Promise.all([sender.closed, otherTab.closed])).toEqual([4401, 4401]);
    await command({ ...shared, DATA_DIR: join(folder, 'command') }, ['suspend', seller.email]);
    expect(await recipient.closed).toBe(4401);
  });

  test('what happens while the LISTEN connections are down is caught up with', async () => {
    const { id, seller, buyer, horse } = await startConversation('Pickle');
    const leaver = await a.signUp();
    const [sender, recipient, leaving] = await Promise.all([connect(a, buyer), connect(b, seller), connect(c, leaver)]);
    await pricesOf('Pickle');
    const admin = await connectAlone(postgres.url);
    const listeners = "from pg_stat_activity where query like 'listen %'";

    // Stopped processes cannot reconnect, so these two are deaf for all of what follows.
    for (const { pid } of servers.slice(1)) process.kill(pid, 'SIGSTOP');
    try {
      await admin.query(`select pg_terminate_backend(pid) ${listeners}`);
      await sender.closed;
      await (await connect(a, buyer)).send(id, 'Missed');
      await signOut(a, leaver);
      await a.call(seller, 'PATCH', `/listings/${horse.id}`, { pricePence: 700_000 });
    } finally {
      for (const { pid } of servers.slice(1)) process.kill(pid, 'SIGCONT');
    }

    expect(await Promise.all([recipient.closed, leaving.closed])).toEqual([1012, 1012]);
    await expect(c.call(leaver, 'GET', '/me')).rejects.toThrow('401');
    expect((await b.call(seller, 'GET', `/conversations/${id}/messages?after=0`)).items[0].body).toBe('Missed');
    expect(await pricesOf('Pickle')).toEqual([700_000, 700_000, 700_000]);

    await vi.waitFor(async () => expect((await admin.query(`select ${listeners}`)).rowCount).toBe(3), 20_000);
    await admin.end();
    const back = await connect(b, seller);
    await (await connect(c, buyer)).send(id, 'Heard');
    expect((await back.next('message')).message.body).toBe('Heard');
  });

  test('attempts to sign in count against one limit', async () => {
    const { email } = await a.signUp();
    const { max } = RATE_LIMITS.signInToAccount;
    const attempt = (_, index) =>
      [a, b, c][index % 3]
        .call(null, 'POST', '/auth/login', { email, password: 'not the password' })
        .catch(({ message }) => /gave (\d+)/.exec(message)[1]);

    const statuses = await Promise.all(Array.from({ length: max + 4 }, attempt));

    expect(statuses.sort()).toEqual([...Array(max).fill('401'), ...Array(4).fill('429')]);
    expect(servers.flatMap(({ output }) => output).join('\n')).not.toMatch(/@example|not the password|still for|eyJ/);
  });
});
