import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { listReports, resolveReport } from '../moderation/review';
import { DAY, HOUR } from '../platform/clock';
import { issueResetLink } from '../recovery/resetLinks';
import { favourites } from '../stable/tables';
import { connect, enquire } from '../testing/chat';
import { formOf, publishHorse, testPhoto, upload } from '../testing/horses';
import { dumpTables, setScene } from '../testing/scene';
import { addressesOf, download, everythingStored } from '../testing/storedMedia';
import { startTestServer } from '../testing/testServer';

const CLIPS = join(import.meta.dirname, '../../demo-clips');

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const leave = (as) => server.request('DELETE', '/me', { as });
const sweep = () => server.context.sweeps.run('deletedAccounts');
const storedFiles = async () => (await everythingStored(server)).files;
const rowsWith = async (...texts) => (await dumpTables(server)).filter((row) => texts.some((t) => row.includes(t)));
const tablesOf = (rows) => [...new Set(rows.map((row) => row.split(' ')[0]))];

/** A scene whose owner has also used every other part of the product. `traces` are their own words and tokens. */
async function setFullScene() {
  const scene = await setScene(server);
  const { owner, stranger, horse, draft, call } = scene;
  const profile = { about: `about ${owner.id}`, youtubeUrl: `https://youtube.com/@${owner.id}`, county: 'Rutland' };
  await call(owner, 'PATCH', '/me', profile);
  await call(owner, 'PATCH', `/listings/${horse.id}`, { pricePence: 876_500 });
  const { avatarUrl } = await call(owner, 'PUT', '/me/avatar', formOf({ file: await testPhoto() }));
  const wanted = await publishHorse(server, stranger);
  const { note } = await call(owner, 'PUT', `/favourites/${wanted.id}`, { note: `note ${owner.id}` });
  await enquire(server, owner, wanted);
  await call(owner, 'PUT', `/blocks/${stranger.id}`);
  await issueResetLink(server.context, owner.email);

  const { email, pushToken, user } = owner;
  const listed = [horse.name, horse.description, horse.publicSlug, draft.name, '876500,'];
  const traces = [email, pushToken, user.displayName, ...Object.values(profile), ...listed, note];
  return { ...scene, avatarUrl, wanted, traces: [...traces, scene.savedSearch.search.q] };
}

test('after a deletion, no table and no file holds anything of the person but the messages that others hold', async () => {
  const { owner, horse, answer, wanted, avatarUrl, traces } = await setFullScene();
  const clip = await readFile(join(CLIPS, (await readdir(CLIPS))[0]));
  const video = (await upload(server, owner, { listingId: horse.id }, clip)).json();
  const addresses = [avatarUrl, `${horse.shareUrl}/preview.jpg`, ...[...horse.media, video].flatMap(addressesOf)];
  const statuses = () => Promise.all(addresses.map(async (url) => (await download(server, url)).statusCode));
  for (const trace of traces) expect(await rowsWith(trace), trace).not.toEqual([]);
  expect(new Set(await statuses())).toEqual(new Set([200]));

  expect((await leave(owner)).statusCode).toBe(204);

  expect(await rowsWith(...traces)).toEqual([]);
  expect(tablesOf(await rowsWith(owner.id))).toEqual(['conversations', 'listings', 'messages', 'users']);
  expect(await rowsWith(`"buyer_id":"${owner.id}"`)).toEqual([]);
  expect((await rowsWith(`users {"id":"${owner.id}"`))[0]).toContain('"password_hash":null');
  expect(tablesOf(await rowsWith(answer.body))).toEqual(['messages']);
  expect(new Set(await statuses())).toEqual(new Set([404]));
  expect(await storedFiles()).toEqual(
    addressesOf(wanted.media[0])
      .map((url) => url.split('/').at(-1))
      .sort(),
  );
});

test('a deletion ends every sign-in at once, takes the horses out of Browse and frees the email', async () => {
  const { owner } = await setScene(server);
  const socket = await connect(server, owner);
  await leave(owner);

  const { email, password, refreshToken } = owner;
  expect(await socket.closed).toBe(4401);
  expect((await server.request('GET', '/me', { as: owner })).statusCode).toBe(401);
  expect((await server.request('POST', '/auth/refresh', { body: { refreshToken } })).statusCode).toBe(401);
  expect((await server.request('POST', '/auth/login', { body: { email, password } })).statusCode).toBe(401);
  expect((await server.request('GET', `/listings?sellerId=${owner.id}`)).json().total).toBe(0);
  expect((await server.signUp({ email })).id).not.toBe(owner.id);
});

test("after a seller leaves, the buyer's Inbox, thread and Stable still load, until the buyer leaves too", async () => {
  const { owner, party, conversation, question, answer, note, call } = await setScene(server);
  await leave(owner);

  expect((await call(party, 'GET', '/conversations')).items).toMatchObject([
    { person: { displayName: 'Deleted user' }, closed: 'deleted', horse: { name: 'Deleted listing', cover: null } },
  ]);
  expect((await call(party, 'GET', `/conversations/${conversation.id}/messages`)).items).toEqual([question, answer]);
  expect((await call(party, 'GET', '/favourites')).items).toMatchObject([{ available: false, note }]);
  expect(await (await connect(server, party)).send(conversation.id, 'Hello?')).toMatchObject({ status: 409 });

  await leave(party);
  expect(await rowsWith(conversation.id, question.body, answer.body, note)).toEqual([]);
});

test('the sweeps finish a deletion that was cut short, however much later they run', async () => {
  const { owner, avatarUrl, horse, traces } = await setFullScene();
  const { db, files, sweeps } = server.context;
  const { transaction } = db;
  vi.spyOn(db, 'transaction').mockImplementationOnce(transaction).mockRejectedValue(new Error('Stopped'));
  vi.spyOn(files, 'delete').mockRejectedValue(new Error('Stopped'));
  await leave(owner);
  vi.restoreAllMocks();
  expect(await rowsWith(owner.email)).toHaveLength(1);

  server.clock.advance(3 * DAY);
  await sweep();
  await sweeps.run('dueFiles');
  expect(await rowsWith(...traces)).toEqual([]);
  for (const url of [avatarUrl, horse.cover.cardUrl]) expect((await download(server, url)).statusCode).toBe(404);
});

test('the sweep erases a write that was under way when the account went', async () => {
  const { stranger, horse } = await setScene(server);
  await leave(stranger);
  const late = { userId: stranger.id, listingId: horse.id, note: 'a late note', createdAt: server.clock.now() };
  await server.context.db.insert(favourites).values(late);
  server.clock.advance(HOUR);
  await sweep();
  expect(await rowsWith('a late note')).toEqual([]);
});

test.each(['owner', 'party'])('reports go once resolved, or within 30 days, after the %s leaves', async (role) => {
  const scene = await setScene(server);
  const { party, horse, answer, call } = scene;
  const open = await call(party, 'POST', '/reports', { listingId: horse.id, reason: 'Stolen' });
  const dealtWith = await call(party, 'POST', '/reports', { messageId: answer.id, reason: 'Rude' });
  await leave(scene[role]);
  await resolveReport(server.context, dealtWith.id);

  server.clock.advance(28 * DAY);
  await sweep();
  expect(await rowsWith(dealtWith.id)).toEqual([]);
  expect(await listReports(server.context)).toMatchObject([{ copiedText: expect.stringContaining(horse.name) }]);
  server.clock.advance(DAY);
  await sweep();
  expect(await rowsWith(open.id)).toEqual([]);
});

test('the export holds all that the person wrote, and no empty conversation or report about them', async () => {
  const { owner, party, stranger, horse, draft, wanted, question, answer, traces, call } = await setFullScene();
  const report = await call(owner, 'POST', '/reports', { messageId: question.id, reason: 'Spam' });
  await call(party, 'POST', '/reports', { listingId: horse.id, reason: 'Stolen' });

  const data = await call(owner, 'GET', '/me/export');
  expect(traces.filter((trace) => !JSON.stringify(data).includes(trace))).toEqual([]);
  expect(data.listings.map(({ id }) => id).sort()).toEqual([horse.id, draft.id].sort());
  expect(data).toMatchObject({
    stable: [{ listingId: wanted.id }],
    conversations: [{ messages: [question, answer] }],
    blocked: [{ id: stranger.id }],
    reports: [report],
  });
});
