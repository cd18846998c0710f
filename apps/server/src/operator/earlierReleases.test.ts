import { execFileSync } from 'node:child_process';
import { createReadStream, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildServer } from '../buildServer';
import { packagePath } from '../platform/paths';
import { readSettings } from '../platform/settings';
import { contentsOf } from '../testing/installation';
import { startTestServer } from '../testing/testServer';
import { restoreBackup } from './backup/restoreBackup';
import { withContext } from './installation';

const FIXTURES = packagePath('../../fixtures');

describe.for(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const fixture = (name) => join(FIXTURES, release, name);
  const recorded = JSON.parse(readFileSync(fixture('server.json'), 'utf8'));

  async function expectWhole(context) {
    const { tables, files } = await contentsOf(context);
    const rows = Object.fromEntries(Object.entries(tables).map(([name, all]) => [name, all.length]));
    expect(rows).toMatchObject(recorded.rows);
    expect(files).toEqual(recorded.files);

    const app = await buildServer(context);
    const { accessToken } = (await app.inject({ method: 'POST', url: '/auth/login', body: recorded.signIn })).json();
    const items = async (url) =>
      (await app.inject({ url, headers: { authorization: `Bearer ${accessToken}` } })).json().items;
    const horses = await items('/listings');
    expect(horses).toMatchObject([
      { name: 'Pickle', type: 'loan', heightHands: 12.2 },
      { name: 'Silver Fern', pricePence: 800_000 },
    ]);
    const { media } = (await app.inject({ url: `/listings/${horses[1].id}` })).json();
    const listing = { photoUrls: media.map(({ url }) => url), videos: [] };
    expect(await items('/favourites')).toMatchObject([{ note: 'Ring on Friday 🐴', listingId: horses[1].id, listing }]);
    expect(await items('/me/searches')).toMatchObject([{ search: { breeds: ['connemara'] } }]);
    const messages = await items(`/conversations/${recorded.conversationId}/messages`);
    expect(messages).toMatchObject([{ seq: 1, body: 'Is she still for sale?' }]);
    await app.close();
  }

  test('its data folder opens whole', async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'release-'));
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    const input = brotliDecompressSync(readFileSync(fixture('data.tar.br')));
    execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input });
    await withContext(readSettings({ DATA_DIR }), expectWhole);
  });

  test('its backup restores whole', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await restoreBackup(server.context, createReadStream(fixture('backup.tar.gz')));
    await expectWhole(server.context);
  });
});
