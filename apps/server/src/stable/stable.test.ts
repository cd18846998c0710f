import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { sendMessage } from '../chat/sendMessage';
import { listings } from '../listings/tables';
import { DAY } from '../platform/clock';
import { packagePath } from '../platform/paths';
import { addPhoto, draftHorse, publishHorse, upload } from '../testing/horses';
import { hasPostgres, startPostgres } from '../testing/postgres';
import { startTestServer } from '../testing/testServer';
import { favourites } from './tables';

const engines = hasPostgres ? ['PGlite', 'PostgreSQL'] : ['PGlite'];

describe.each(engines)('The Stable on %s', (engine) => {
  let postgres, server, seller, template;

  beforeAll(async () => {
    if (engine === 'PostgreSQL') postgres = await startPostgres();
    server = await startTestServer({ env: { DATABASE_URL: postgres?.url } });
    seller = await server.signUp({ displayName: 'Oak Yard' });
    await publishHorse(server, seller);
    [template] = await server.context.db.select().from(listings);
  });
  afterAll(async () => {
    await server.close();
    await postgres?.remove();
  });

  /** Copies of one published listing, since uploading a photo for each of hundreds would be slow. */
  async function horses(count) {
    const rows = Array.from({ length: count }, () => ({ ...template, id: randomUUID(), publicSlug: randomUUID() }));
    await server.context.db.insert(listings).values(rows);
    return rows.map(({ id }) => id);
  }
  async function newBuyer() {
    const as = await server.signUp();
    const read = async () => (await server.request('GET', '/favourites', { as })).json().items;
    return {
      as,
      read,
      ids: async () => (await read()).map(({ listingId }) => listingId),
      save: (id, body) => server.request('PUT', `/favourites/${id}`, { as, body }),
      remove: (id) => server.request('DELETE', `/favourites/${id}`, { as }),
      fill: (ids) =>
        server.context.db
          .insert(favourites)
          .values(ids.map((listingId, index) => ({ userId: as.id, listingId, createdAt: new Date(index) }))),
    };
  }
  const edit = (id, body) => server.request('PATCH', `/listings/${id}`, { as: seller, body });

  test('lists the newest first even when the clock stands still, and a second save changes nothing', async () => {
    const buyer = await newBuyer();
    const ids = await horses(4);
    for (const id of ids) await buyer.save(id, { note: 'First look' });
    const before = await buyer.read();
    await Promise.all([buyer.save(ids[1]), buyer.save(ids[1], {}), buyer.save(ids[1], { restore: true })]);
    expect(await buyer.ids()).toEqual(ids.toReversed());
    expect(await buyer.read()).toEqual(before);
  });

  test('gives all that Compare shows, with the media in the order that the seller chose', async () => {
    const buyer = await newBuyer();
    const { id, shareUrl, media } = await publishHorse(server, seller, { type: 'loan', traits: ['hacksAlone'] });
    const second = await addPhoto(server, seller, id);
    const clip = await readFile(packagePath('demo-clips/hector.mp4'));
    const video = (await upload(server, seller, { listingId: id }, clip)).json();
    await edit(id, { mediaOrder: [video.id, second.id, media[0].id] });

    const saved = (await buyer.save(id)).json();
    expect(await buyer.read()).toEqual([saved]);
    expect(saved).toMatchObject({ listingId: id, note: '', savedPricePence: null, available: true });
    expect(saved.listing).toMatchObject({
      heightHands: 15.2,
      colour: 'Grey',
      disciplines: ['allRounder'],
      traits: ['hacksAlone'],
      loanTerms: 'Full loan for a year, to stay local.',
      shareUrl,
      photoUrls: [second.url, media[0].url],
      videos: [{ url: video.url, durationSec: video.durationSec, position: 0 }],
    });
    expect(saved.listing.seller).toEqual({ id: seller.id, displayName: 'Oak Yard', avatarUrl: null, county: null });
  });

  test('keeps a note of up to 1,000 characters, and refuses a bad one without losing the last', async () => {
    const buyer = await newBuyer();
    const [id] = await horses(1);
    const note = '🐴'.repeat(1000);
    await buyer.save(id, { note: ` ${note}\n` });
    for (const bad of [`${note}!`, 'a\0b', 7]) {
      const refusal = await buyer.save(id, { note: bad });
      expect([refusal.statusCode, Object.keys(refusal.json().fields)]).toEqual([400, ['note']]);
    }
    expect((await buyer.save(id)).json().note).toBe(note);
    expect((await buyer.save(id, { note: null })).json().note).toBe('');
  });

  test('is private to its owner', async () => {
    const [buyer, other] = [await newBuyer(), await newBuyer()];
    const [id] = await horses(1);
    await buyer.save(id, { note: 'Offer 8,000' });
    await other.remove(id);
    expect(await other.read()).toEqual([]);
    expect((await other.save(id, { restore: true })).json().note).toBe('');
    expect(await buyer.ids()).toEqual([id]);
    expect((await server.request('GET', `/listings/${id}`, { as: seller })).body).not.toContain('Offer 8,000');
    for (const [method, url] of [
      ['GET', ''],
      ['PUT', `/${id}`],
      ['DELETE', `/${id}`],
    ]) {
      expect((await server.request(method, `/favourites${url}`)).statusCode).toBe(401);
    }
  });

  test('never saves a draft, an unknown horse or one that is not on offer, even as an Undo', async () => {
    const buyer = await newBuyer();
    const [paused, removed] = await horses(2);
    const [draft, removedDraft] = [await draftHorse(server, seller), await draftHorse(server, seller)];
    await edit(paused, { status: 'paused' });
    for (const id of [removed, removedDraft.id]) await edit(id, { status: 'removed' });
    for (const body of [undefined, { restore: true }]) {
      const ids = [draft.id, removedDraft.id, randomUUID(), paused, removed, 'dobbin'];
      const replies = await Promise.all(ids.map((id) => buyer.save(id, body)));
      expect(replies.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 409, 409, 400]);
    }
    expect(await buyer.read()).toEqual([]);
  });

  test('shows only the name of a paused or removed horse, and a resumed one returns with its note', async () => {
    const buyer = await newBuyer();
    const { id, cover, name } = await publishHorse(server, seller);
    await buyer.save(id, { note: 'Ask about hacking' });
    const [whole] = await buyer.read();
    const greyed = (listing) => [
      { ...whole, available: false, listing: { view: 'unavailable', id, name, ...listing } },
    ];

    await edit(id, { status: 'paused' });
    expect(await buyer.read()).toEqual(greyed({ status: 'paused', cover }));
    await edit(id, { status: 'active' });
    expect(await buyer.read()).toEqual([whole]);
    await edit(id, { status: 'removed' });
    await buyer.remove(id);
    await buyer.save(id, { restore: true });
    expect(await buyer.read()).toEqual(greyed({ status: 'removed', cover: null }));
  });

  test('Undo restores the note, saved price and place from its own record, and a plain save starts afresh', async () => {
    const buyer = await newBuyer();
    const { id } = await publishHorse(server, seller);
    const [older, newer] = await horses(2);
    for (const each of [older, id, newer]) await buyer.save(each, { note: 'Lovely' });
    await edit(id, { pricePence: 850_000 });
    const before = await buyer.read();
    expect(before[1]).toMatchObject({ savedPricePence: 950_000, listing: { pricePence: 850_000 } });

    expect([(await buyer.remove(id)).statusCode, (await buyer.remove(id)).statusCode]).toEqual([204, 204]);
    expect(await buyer.ids()).toEqual([newer, older]);
    await buyer.save(id, { restore: true, savedPricePence: 1, createdAt: new Date(0) });
    expect(await buyer.read()).toEqual(before);

    await buyer.remove(id);
    await buyer.save(id);
    expect((await buyer.read())[0]).toMatchObject({ listingId: id, note: '', savedPricePence: 850_000 });
  });

  test('leads to the conversation once the owner has been messaged, and only for the buyer who did', async () => {
    const [buyer, other] = [await newBuyer(), await newBuyer()];
    const [listingId] = await horses(1);
    const { id } = (await server.request('POST', '/conversations', { as: buyer.as, body: { listingId } })).json();
    expect((await buyer.save(listingId)).json().conversationId).toBeNull();
    await sendMessage(server.context, {
      conversationId: id,
      senderId: buyer.as.id,
      clientId: randomUUID(),
      body: 'Hi',
    });
    expect((await buyer.read())[0].conversationId).toBe(id);
    expect((await other.save(listingId)).json().conversationId).toBeNull();
  });

  test('holds 200 at most when saves and an Undo arrive together', async () => {
    const buyer = await newBuyer();
    const ids = await horses(220);
    await buyer.fill(ids.slice(0, 198));
    await buyer.remove(ids[0]);
    const racing = [ids[0], ...ids.slice(198)];
    const replies = await Promise.all(racing.map((id) => buyer.save(id, { restore: true })));

    const refusals = replies.filter(({ statusCode }) => statusCode !== 200);
    expect(refusals).toHaveLength(racing.length - 3);
    for (const refusal of refusals) {
      expect([refusal.statusCode, refusal.json().message]).toEqual([409, 'Stable full – remove one first']);
    }
    expect(await buyer.ids()).toHaveLength(200);
    expect((await buyer.save(ids[1], { note: 'Still editable' })).statusCode).toBe(200);
  });

  test('reads 200 horses in as many queries as one', async () => {
    const queriesFor = async (count) => {
      const buyer = await newBuyer();
      await buyer.fill(await horses(count));
      const query = vi.spyOn(pg.Client.prototype, 'query');
      expect(await buyer.read()).toHaveLength(count);
      const { length } = query.mock.calls;
      query.mockRestore();
      return length;
    };
    expect([await queriesFor(1), await queriesFor(200)]).toEqual([2, 2]);
  });

  test('forgets a removed horse after a week, or after 200 later removals', async () => {
    const buyer = await newBuyer();
    const [kept, last, ...earlier] = await horses(202);
    const { db } = server.context;
    const rows = async () => (await db.select().from(favourites)).filter(({ userId }) => userId === buyer.as.id);
    const removedAt = new Date(server.clock.now().getTime() - DAY);
    await db
      .insert(favourites)
      .values(earlier.map((listingId) => ({ userId: buyer.as.id, listingId, createdAt: removedAt, removedAt })));
    await buyer.fill([kept, last]);
    await buyer.remove(last);
    expect(await rows()).toHaveLength(201);

    server.clock.advance(6 * DAY);
    await server.context.sweeps.run('removed favourites');
    expect((await rows()).map(({ listingId }) => listingId).sort()).toEqual([kept, last].sort());
  });
});
