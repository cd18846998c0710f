import { clientFrame } from '@horse-marketplace/domain/schemas/chat';
import { problem } from '@horse-marketplace/domain/schemas/common';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connect } from '../testing/chat';
import { setScene } from '../testing/scene';
import { ACCESS_TABLE, FRAME_TABLE } from './testing/accessTable';
import { ask, outcomeOf, startWithRoutes } from './testing/asking';
import { brokenBodies, faultsIn, forgedCursors } from './testing/badValues';

const SEED = Number(process.env.SEED ?? 1);
const BAD_REQUESTS = 7500;
const BAD_FRAMES = 2500;
/** Some generated requests turn out to be valid, and may delete what the later ones name. */
const REQUESTS_A_SCENE = 1500;

let server;
beforeAll(async () => {
  server = await startWithRoutes();
});
afterAll(() => server.close());

function* endless(arbitrary) {
  for (let batch = 0; ; batch++) yield* fc.sample(arbitrary, { seed: SEED * 1000 + batch, numRuns: 1000 });
}

const printable = (value) => (typeof value === 'object' && value !== null ? JSON.stringify(value) : value);
const asText = (fields) =>
  Object.fromEntries(Object.entries(fields).flatMap(([name, v]) => (v === undefined ? [] : [[name, printable(v)]])));

/** Ways to spoil a well-formed request, for each part that has a schema. A part with more fields gets more of them. */
function spoilersOf({ params, querystring, body, consumes }) {
  const overlay = (part, schema, convert = (fields) => fields) => ({
    weight: 1 + Object.keys(schema.shape ?? {}).length,
    spoilers: faultsIn(schema).map((faults) => (request) => ({
      ...request,
      [part]: { ...request[part], ...convert(faults) },
    })),
  });
  return [
    params && overlay('params', params, asText),
    querystring && overlay('query', querystring, asText),
    body && (consumes ? overlay('form', body, asText) : overlay('body', body)),
    body && { weight: consumes ? 4 : 1, spoilers: brokenBodies.map((raw) => (request) => ({ ...request, raw })) },
  ].filter(Boolean);
}

const errorsLogged = () => server.logLines.splice(0).filter((line) => line.startsWith('{"level":50'));

test('bad requests made from every schema are refused in the usual form, and none is a server error', async () => {
  const cases = ACCESS_TABLE.flatMap(([route, , request]) =>
    spoilersOf(server.schemas.get(route)).map(({ weight, spoilers }) => ({
      weight,
      arbitrary: spoilers.map((spoil) => ({ route, request, spoil })),
    })),
  );
  const failures = new Map();
  let [sent, refused, scene] = [0, 0];

  for (const { route, request, spoil } of endless(fc.oneof(...cases))) {
    if (sent++ % REQUESTS_A_SCENE === 0) scene = await setScene(server);
    const spoilt = spoil(request?.(scene) ?? {});
    const response = await ask(server, route, sent % 3 ? scene.owner : scene.party, spoilt);
    const { statusCode, headers, body } = response;
    if (statusCode < 400) continue;
    const explained = headers['content-type'].startsWith('text/html') || problem.safeParse(response.json()).success;
    if (statusCode >= 500 || !explained) failures.set(`${route} ${body}`, JSON.stringify(spoilt).slice(0, 400));
    if (++refused === BAD_REQUESTS) break;
  }
  expect(failures).toEqual(new Map());
  expect(errorsLogged()).toEqual([]);
  expect((await server.request('GET', '/listings')).json()).toMatchObject({ degraded: false });
}, 300_000);

test('bad frames get an error or a closed socket, and chat still works after them', async () => {
  const scene = await setScene(server);
  const spoilt = FRAME_TABLE.map(([type, , frameFor]) =>
    faultsIn(clientFrame.options.find(({ shape }) => shape.type.value === type)).map((faults) =>
      JSON.stringify({ type, ...frameFor(scene, scene.owner), ...faults }),
    ),
  );
  const outcomes = new Set();
  let [refused, client] = [0];

  for (const frame of endless(
    fc.oneof(
      ...spoilt,
      brokenBodies.map(({ body }) => String(body)),
    ),
  )) {
    client ??= await connect(server, scene.owner);
    const outcome = await outcomeOf(client, frame);
    if (outcome.startsWith('closed')) client = undefined;
    if (!/^(closed|error)/.test(outcome)) continue;
    outcomes.add(outcome);
    if (++refused === BAD_FRAMES) break;
  }
  // 1009 is the protocol's code for a frame that is too large.
  expect([...outcomes].sort()).toEqual(['closed 1009', 'closed 4401', 'error 400', 'error 404']);
  expect(errorsLogged()).toEqual([]);
  expect(await (await connect(server, scene.party)).send(scene.conversation.id, 'Hi')).toMatchObject({ type: 'ack' });
});

test.each(['/listings', '/me/listings', '/conversations'])(
  'a forged cursor for %s gives a page, or a 400 that names the cursor',
  async (path) => {
    const { owner } = await setScene(server);
    const outcomes = new Set();
    for (const cursor of fc.sample(forgedCursors, { seed: SEED, numRuns: 300 })) {
      const response = await ask(server, `GET ${path}`, owner, { query: { cursor, sort: 'priceAsc' } });
      outcomes.add(`${response.statusCode} ${Object.keys(response.json().fields ?? {})}`.trim());
    }
    expect(errorsLogged()).toEqual([]);
    expect([...outcomes].sort()).toEqual(['200', '400 cursor']);
  },
);
