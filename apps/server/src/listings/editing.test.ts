import { inchesToHands } from '@horse-marketplace/domain/height';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY } from '../platform/clock';
import { addPhoto, draftHorse, publishHorse, testPhoto, upload } from '../testing/horses';
import { startTestServer } from '../testing/testServer';
import { listingCounter, listings } from './tables';

let server, seller, stranger;
beforeAll(async () => {
  server = await startTestServer();
  [seller, stranger] = [await server.signUp(), await server.signUp()];
});
afterAll(() => server.close());

const create = (body, as = seller) => server.request('POST', '/listings', { as, body });
const change = ({ id }, body, as = seller) => server.request('PATCH', `/listings/${id}`, { as, body });
const read = ({ id }, as = seller) => server.request('GET', `/listings/${id}`, { as });
const remove = ({ id }, as = seller) => server.request('DELETE', `/listings/${id}`, { as });

async function travel(moment) {
  server.clock.set(moment);
  const { email, password } = seller;
  Object.assign(seller, (await server.request('POST', '/auth/login', { body: { email, password } })).json());
}
const wait = (ms) => travel(server.clock.now().getTime() + ms);

describe('drafts', () => {
  it('may be empty, and a retry with the same id makes no second one', async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all([create({ id }), create({ id })]);
    expect(first.json()).toMatchObject({ id, status: 'draft', name: null, species: null, publicSlug: null, media: [] });
    expect(second.json()).toEqual(first.json());
    await change({ id }, { name: 'Later' });
    expect((await create({ id, name: 'Late retry' })).json().name).toBe('Later');
    expect((await create({ id }, stranger)).statusCode).toBe(409);
  });

  it.each([
    { heightHands: 15.5 },
    { heightHands: 19.1 },
    { pricePence: 99 },
    { birthYear: 1900 },
    { birthYear: 1e12 },
    { name: 'x'.repeat(41) },
    { name: 'a\0b' },
    { loanTerms: 'Too short' },
    { breed: 'unicorn' },
    { disciplines: ['polo'] },
  ])('refuse %j and name the field', async (body) => {
    const response = await create(body);
    expect(response.statusCode).toBe(400);
    expect(Object.keys(response.json().fields)).toEqual(Object.keys(body));
  });

  it('keep every valid height, and are ponies up to 14.2', async () => {
    const draft = await draftHorse(server, seller);
    for (let inches = 28; inches <= 76; inches++) {
      const heightHands = inchesToHands(inches);
      const species = heightHands <= 14.2 ? 'pony' : 'horse';
      expect((await change(draft, { heightHands })).json()).toMatchObject({ heightHands, species });
    }
  });

  it('cannot be read or changed by anyone else, even once removed', async () => {
    const draft = await draftHorse(server, seller);
    const photo = await addPhoto(server, seller, draft.id);
    const before = (await read(draft)).json();
    const attempts = await Promise.all([
      read(draft, stranger),
      read(draft, null),
      change(draft, { name: 'Mine' }, stranger),
      change(draft, { status: 'removed' }, stranger),
      remove(draft, stranger),
      upload(server, stranger, { listingId: draft.id }, await testPhoto()),
      server.request('DELETE', `/media/${photo.id}`, { as: stranger }),
    ]);
    expect(attempts.map(({ statusCode }) => statusCode)).toEqual(attempts.map(() => 404));
    expect((await change(draft, { name: 'Mine' }, null)).statusCode).toBe(401);
    expect((await read(draft)).json()).toEqual(before);
    await remove(draft);
    expect((await read(draft, stranger)).statusCode).toBe(404);
  });

  it('stay drafts when published without a photo, and keep the fields sent', async () => {
    const draft = await draftHorse(server, seller);
    const response = await change(draft, { name: 'Renamed', status: 'active' });
    expect([response.statusCode, response.json().message]).toEqual([400, 'Add at least one photo']);
    expect((await read(draft)).json()).toMatchObject({ status: 'draft', name: 'Renamed', publishedAt: null });
  });
});

describe('published listings', () => {
  it('change only the fields sent, and keep their slug', async () => {
    const horse = await publishHorse(server, seller, { name: 'Éowyn’s Boy', traits: ['hacksAlone'] });
    expect(horse.publicSlug).toMatch(/^eowyns-boy-[0-9a-f]{12}$/);
    expect((await change(horse, { name: 'Other' })).json()).toEqual({ ...horse, name: 'Other' });
    expect((await publishHorse(server, seller, { name: '🐴' })).publicSlug).toMatch(/^horse-/);
  });

  it('refuse the whole of an edit that would leave them incomplete', async () => {
    const horse = await publishHorse(server, seller);
    const response = await change(horse, { name: 'Other', colour: null, disciplines: [] });
    expect(Object.keys(response.json().fields)).toEqual(['colour', 'disciplines']);
    expect((await read(horse)).json()).toEqual(horse);
  });

  it('lose the price on becoming a loan, and the terms on returning to sale', async () => {
    const horse = await publishHorse(server, seller);
    const loanTerms = 'Part loan, three days a week.';
    expect((await change(horse, { type: 'loan' })).json().fields).toHaveProperty('loanTerms');
    expect((await change(horse, { type: 'loan', loanTerms })).json()).toMatchObject({ pricePence: null, loanTerms });
    expect((await change(horse, { pricePence: 100 })).statusCode).toBe(400);
    expect((await change(horse, { type: 'sale', pricePence: 100 })).json()).toMatchObject({ loanTerms: null });
  });

  it('show others only a name and a cover while paused, and no cover once removed', async () => {
    const horse = await publishHorse(server, seller);
    expect((await read(horse, null)).json()).toEqual({ ...horse, view: 'public' });
    const unavailable = { view: 'unavailable', id: horse.id, name: horse.name };
    await change(horse, { status: 'paused' });
    expect((await read(horse, null)).json()).toEqual({ ...unavailable, status: 'paused', cover: horse.cover });
    await remove(horse);
    expect((await read(horse, null)).json()).toEqual({ ...unavailable, status: 'removed', cover: null });
  });

  it('each take their own version under parallel writes', async () => {
    const horses = await Promise.all(Array.from({ length: 6 }, () => publishHorse(server, seller)));
    const [before] = await server.context.db.select().from(listingCounter);
    await Promise.all(horses.map((horse, index) => (index % 2 ? remove(horse) : change(horse, { colour: 'Bay' }))));
    const versions = (await server.context.db.select().from(listings)).map(({ version }) => version - before.version);
    expect(versions.filter((version) => version > 0).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('are paged for their seller once each, when created at one moment', async () => {
    const yard = await server.signUp();
    const drafts = await Promise.all(Array.from({ length: 8 }, () => draftHorse(server, yard)));
    await remove(drafts.pop(), yard);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = (await server.request('GET', `/me/listings?limit=3&cursor=${cursor}`, { as: yard })).json();
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(seen.sort()).toEqual(drafts.map(({ id }) => id).sort());
    expect((await server.request('GET', '/me/listings?cursor=junk', { as: yard })).statusCode).toBe(400);
  });
});

describe('as time passes', () => {
  it('measures a cut from the lowest price of the last 30 days, and shows it for two weeks', async () => {
    const horse = await publishHorse(server, seller, { pricePence: 1000_00 });
    const reductionAt = async (pricePence) => (await change(horse, { pricePence })).json().reducedByPence;
    expect(await reductionAt(2000_00)).toBeNull();
    expect(await reductionAt(1500_00)).toBeNull();
    expect(await reductionAt(900_00)).toBe(100_00);
    await wait(13 * DAY);
    expect(await reductionAt(900_00)).toBe(100_00);
    await wait(DAY);
    expect((await read(horse)).json().reducedByPence).toBeNull();
    await reductionAt(3000_00);
    await wait(31 * DAY);
    expect(await reductionAt(2500_00)).toBe(500_00);
  });

  it('keeps a horse of 36 editable, and its first date of publishing', async () => {
    const year = server.clock.now().getUTCFullYear();
    const horse = await publishHorse(server, seller, { birthYear: year - 35 });
    await change(horse, { status: 'paused' });
    await travel(Date.UTC(year + 1, 5));
    const resumed = await change(horse, { birthYear: horse.birthYear, status: 'active' });
    expect(resumed.json()).toMatchObject({ status: 'active', publishedAt: horse.publishedAt });
    expect((await create({ birthYear: horse.birthYear })).statusCode).toBe(400);
  });
});
