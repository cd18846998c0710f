import { clientFrame } from '@horse-marketplace/domain/schemas/chat';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connect, openSocket } from '../testing/chat';
import { dumpTables, setScene } from '../testing/scene';
import { ACCESS_TABLE, FRAME_TABLE, ROLES } from './testing/accessTable';
import { ask, outcomeOf, startWithRoutes } from './testing/asking';

let server;
let scene;
beforeAll(async () => {
  server = await startWithRoutes();
  scene = await setScene(server);
});
afterAll(() => server.close());

const rowNames = (table) => new Set(table.map(([name]) => name));

/** What nobody in `role` may ever be sent. */
function hiddenFrom(role) {
  const others = ['stranger', 'party', 'owner'].filter((other) => other !== role).map((other) => scene[other]);
  return [
    '$argon2',
    ...others.flatMap(({ email, pushToken, refreshToken }) => [email, pushToken, refreshToken]),
    ...(role === 'owner' ? [] : [scene.draft.name, scene.savedSearch.search.q]),
    ...(role === 'party' ? [] : [scene.note]),
    ...(role === 'owner' || role === 'party' ? [] : [scene.question.body, scene.answer.body]),
  ];
}

/** The rows that hold the owner's id, or that of anything of theirs. */
async function ownersRows() {
  const { owner, horse, draft, conversation } = scene;
  const ids = [owner.id, horse.id, draft.id, conversation.id];
  return (await dumpTables(server)).filter((row) => ids.some((id) => row.includes(id)));
}

test('every route and every kind of frame has a row', () => {
  expect(new Set([...rowNames(ACCESS_TABLE), 'GET /chat'])).toEqual(new Set(server.schemas.keys()));
  expect(rowNames(FRAME_TABLE)).toEqual(new Set(clientFrame.options.map(({ shape }) => shape.type.value)));
});

test.each(FRAME_TABLE)('the frame %s gives guest, stranger, party and owner %j', async (type, expected, frameFor) => {
  const outcomes = [];
  for (const role of ROLES) {
    const client = await (scene[role] ? connect(server, scene[role]) : openSocket(server));
    outcomes.push(await outcomeOf(client, { type, ...frameFor(scene, scene[role]) }));
    client.socket.close();
  }
  expect(outcomes).toEqual(expected);
});

test('a message reaches the socket of the other party, and of nobody else', async () => {
  const guest = await openSocket(server);
  const [stranger, party, owner] = await Promise.all(ROLES.slice(1).map((role) => connect(server, scene[role])));
  await owner.send(scene.conversation.id, 'For you alone');
  expect(await party.all('message')).toMatchObject([{ message: { body: 'For you alone' } }]);
  expect([...(await stranger.all('message')), ...(await stranger.all('push'))]).toEqual([]);
  await outcomeOf(guest, { type: 'ping' });
  expect(await guest.all('message')).toEqual([]);
});

test.each(ACCESS_TABLE.map(([route, statuses, request]) => ({ route, statuses, request })))(
  '$route gives guest, stranger, party and owner $statuses, and leaks and harms nothing',
  async ({ route, statuses, request }) => {
    const before = await ownersRows();
    const given = [];
    for (const role of ROLES) {
      const { statusCode, body } = await ask(server, route, scene[role], request?.(scene));
      given.push(statusCode);
      expect(hiddenFrom(role).filter((secret) => body.includes(secret))).toEqual([]);
      if (role !== 'stranger') continue;
      const own = (row) => row.includes(scene.stranger.id);
      const after = await ownersRows();
      expect(after.filter((row) => !own(row))).toEqual(before.filter((row) => !own(row)));
    }
    expect(given).toEqual(statuses);
  },
);

test('the log of all those requests and frames holds no token, password, email or message text', () => {
  const log = server.logLines.join('');
  const { owner, party, stranger, question, answer } = scene;
  const secrets = [owner, party, stranger].flatMap((member) =>
    ['email', 'password', 'accessToken', 'refreshToken', 'pushToken'].map((name) => member[name]),
  );
  expect(log).toContain('"route":"/auth/login"');
  const texts = [question.body, answer.body, 'For you alone', 'another long password', 'a wrong guess', '@'];
  expect([...secrets, ...texts].filter((secret) => log.includes(secret))).toEqual([]);
});
