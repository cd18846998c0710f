import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { draftHorse, testPhoto, upload } from '../testing/horses';
import { startTestServer } from '../testing/testServer';

let server, seller, photo;
beforeAll(async () => {
  server = await startTestServer();
  seller = await server.signUp();
  photo = await testPhoto();
});
afterAll(() => server.close());

const ALLOWED = { draft: ['draft', 'active'], active: ['active', 'paused'], paused: ['active', 'paused'], removed: [] };
const SEEN_BY_OTHERS = { draft: undefined, active: 'public', paused: 'unavailable', removed: 'unavailable' };

/** Takes one step on the server and on the model, and gives the status code of each. */
async function take(step, id, model) {
  const call = (method, path, body?) => server.request(method, path, { as: seller, body });
  if (step === 'addPhoto') {
    const response = await upload(server, seller, { listingId: id }, photo);
    if (model.status === 'removed') return [response.statusCode, 409];
    model.photos.push(response.json().id);
    return [response.statusCode, 201];
  }
  if (step === 'dropPhoto') {
    const { statusCode } = await call('DELETE', `/media/${model.photos[0] ?? id}`);
    if (model.photos.length === 0) return [statusCode, 404];
    if (model.photos.length === 1 && model.status !== 'draft') return [statusCode, 409];
    model.photos.shift();
    return [statusCode, 204];
  }
  if (step === 'delete') {
    Object.assign(model, { status: 'removed', photos: [] });
    return [(await call('DELETE', `/listings/${id}`)).statusCode, 204];
  }
  const { statusCode } = await call('PATCH', `/listings/${id}`, { status: step });
  if (!ALLOWED[model.status].includes(step)) return [statusCode, 409];
  if (step === 'active' && model.photos.length === 0) return [statusCode, 400];
  Object.assign(model, { status: step, published: model.published || step === 'active' });
  return [statusCode, 200];
}

it('follows the table of states through any run of changes', async () => {
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('addPhoto', 'active') },
    { weight: 7, arbitrary: fc.constantFrom('paused', 'draft', 'dropPhoto') },
    { weight: 1, arbitrary: fc.constant('delete') },
  );
  const reached = new Set();
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 10 }), async (steps) => {
    const { id } = await draftHorse(server, seller);
    const model = { status: 'draft', photos: [], published: false };
    for (const next of steps) {
      const [actual, expected] = await take(next, id, model);
      expect(actual).toBe(expected);
      reached.add(model.status);

      const seen = (await server.request('GET', `/listings/${id}`)).json();
      expect(seen.view).toBe(model.published ? SEEN_BY_OTHERS[model.status] : undefined);
      if (model.published) expect(seen.status).toBe(model.status);
      if (model.status === 'active') expect(seen.media.map((item) => item.id)).toEqual(model.photos);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
  expect(reached.size).toBe(4);
});
