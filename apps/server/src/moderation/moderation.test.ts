import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { changeListing } from '../listings/editing';
import { connect, signInAgain } from '../testing/chat';
import { setScene } from '../testing/scene';
import { download } from '../testing/storedMedia';
import { startTestServer } from '../testing/testServer';
import { listReports, resolveReport, suspendAccount, takeDownListing, unsuspendAccount } from './review';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { CONTACT_EMAIL: 'help@horses.example' } });
});
afterAll(() => server.close());

const inBrowse = async (seller) => (await server.request('GET', `/listings?sellerId=${seller.id}`)).json().total;
const reportsBy = async ({ id }, which) =>
  (await listReports(server.context, which)).filter(({ reporterId }) => reporterId === id);

test('a report keeps the text as it was, once for a target, until it is resolved', async () => {
  const { owner, party, horse, call } = await setScene(server);
  const report = (reason) => call(party, 'POST', '/reports', { listingId: horse.id, reason });
  const [first, repeat] = await Promise.all([report(' Stolen '), report('Stolen')]);
  await call(owner, 'PATCH', `/listings/${horse.id}`, { description: 'Nothing to see' });
  expect([repeat, await report('Again')]).toEqual([first, first]);
  expect(await reportsBy(party)).toMatchObject([
    { reason: 'Stolen', copiedText: expect.stringContaining(horse.description), author: { email: owner.email } },
  ]);

  await resolveReport(server.context, first.id);
  expect(await reportsBy(party)).toEqual([]);
  expect(await reportsBy(party, { resolved: true })).toMatchObject([{ id: first.id, copiedText: null }]);
});

test('a report needs one target and a reason of 1 to 500 characters', async () => {
  const { party, horse, answer } = await setScene(server);
  const faultsOf = async (body) =>
    Object.keys((await server.request('POST', '/reports', { as: party, body })).json().fields ?? {});
  expect(await faultsOf({ reason: 'Rude' })).toEqual(['listingId']);
  expect(await faultsOf({ listingId: horse.id, messageId: answer.id, reason: 'Rude' })).toEqual(['listingId']);
  expect(await faultsOf({ messageId: answer.id, reason: '  ' })).toEqual(['reason']);
  expect(await faultsOf({ messageId: answer.id, reason: '🐴'.repeat(501) })).toEqual(['reason']);
  expect(await faultsOf({ listingId: null, messageId: answer.id, reason: '🐴'.repeat(500) })).toEqual([]);
  expect(await reportsBy(party)).toMatchObject([{ messageId: answer.id, copiedText: answer.body }]);
});

test('a listing that is taken down leaves Browse, loses its files and cannot be resumed', async () => {
  const { owner, horse } = await setScene(server);
  await takeDownListing(server.context, horse.id);
  expect(await inBrowse(owner)).toBe(0);
  expect((await download(server, horse.cover.cardUrl)).statusCode).toBe(404);
  const resumed = await server.request('PATCH', `/listings/${horse.id}`, { as: owner, body: { status: 'active' } });
  expect(resumed.statusCode).toBe(409);
});

test('a suspension ends sign-ins and hides listings, and once it is lifted the seller can resume them', async () => {
  const { owner, horse, call } = await setScene(server);
  const socket = await connect(server, owner);
  expect(await suspendAccount(server.context, owner.id)).toBe(1);
  expect(await socket.closed).toBe(4401);
  expect(await signInAgain(server, owner)).toMatchObject({
    code: 'suspended',
    message: expect.stringContaining('write to help@horses.example'),
  });
  const alreadyAdmitted = changeListing(server.context, horse.id, owner.id, { status: 'active' });
  await expect(alreadyAdmitted).rejects.toMatchObject({ status: 401 });
  expect(await inBrowse(owner)).toBe(0);

  await unsuspendAccount(server.context, owner.id);
  expect((await server.request('GET', '/me', { as: owner })).statusCode).toBe(401);
  await call(await signInAgain(server, owner), 'PATCH', `/listings/${horse.id}`, { status: 'active' });
  expect(await inBrowse(owner)).toBe(1);
});

test('each action refuses an unknown id', async () => {
  for (const act of [resolveReport, takeDownListing, suspendAccount, unsuspendAccount]) {
    await expect(act(server.context, randomUUID())).rejects.toMatchObject({ status: 404 });
  }
});
