// Records what this release stores, in fixtures/<version>. Run it once for each release, before it ships.
import { sql } from 'drizzle-orm';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { sendMessage } from '../apps/server/src/chat/sendMessage';
import { withContext } from '../apps/server/src/operator/installation';
import { readSettings } from '../apps/server/src/platform/settings';
import { contentsOf } from '../apps/server/src/testing/installation';
import { buildServer } from './buildServer';
import { apiClient, plainPhoto } from './support/apiClient';
import { root } from './support/run.js';
import { launchServer } from './support/serverProcess';

const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as { version: string };
const target = join(root, 'fixtures', version);
const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'fixture-')) };

async function setScene(url: string) {
  const { call, signUp, publish, upload } = apiClient(url);
  const [seller, buyer] = [await signUp('Sam Seller'), await signUp('Bea Buyer')];
  const { id } = await publish(seller);
  await upload(seller, id, await plainPhoto('#a67b5b'), { position: 1 });
  await publish(seller, { name: 'Pickle', type: 'loan', heightHands: 12.2 });
  await call(seller, 'POST', '/listings', { name: 'A draft' });
  await call(seller, 'PATCH', `/listings/${id}`, { pricePence: 800_000 });
  const avatar = new FormData();
  avatar.set('file', new Blob([new Uint8Array(await plainPhoto())]), 'avatar');
  await call(seller, 'PUT', '/me/avatar', avatar);
  await call(buyer, 'PUT', `/favourites/${id}`, { note: 'Ring on Friday 🐴' });
  await call(buyer, 'POST', '/me/searches', { search: { breeds: ['connemara'] } });
  await call(buyer, 'POST', '/reports', { listingId: id, reason: 'A made-up report' });
  const conversation = await call<{ id: string }>(buyer, 'POST', '/conversations', { listingId: id });
  return { buyer, conversationId: conversation.id };
}

/** The log of the database's creation is most of a new folder, and is not needed after a checkpoint. */
async function dropSpentLog() {
  const { rows } = await withContext(readSettings(env), async ({ db }) => {
    await db.execute(sql`select pg_switch_wal()`);
    await db.execute(sql`checkpoint`);
    return db.execute(sql`select pg_walfile_name(pg_current_wal_insert_lsn()) as name`);
  });
  const log = join(env.DATA_DIR, 'database/pg_wal');
  for (const name of readdirSync(log))
    if (/^[0-9A-F]{24}$/.test(name) && name !== rows[0]?.name) rmSync(join(log, name));
}

await buildServer();
rmSync(target, { recursive: true, force: true });
mkdirSync(target, { recursive: true });

const server = await launchServer(env);
const { buyer, conversationId } = await setScene(server.url).finally(server.stop);
const contents = await withContext(readSettings(env), async (context) => {
  const message = { conversationId, senderId: buyer.user.id, clientId: crypto.randomUUID() };
  await sendMessage(context, { ...message, body: 'Is she still for sale?' });
  return contentsOf(context);
});
const rows = Object.fromEntries(Object.entries<unknown[]>(contents.tables).map(([name, all]) => [name, all.length]));
const signIn = { email: buyer.email, password: buyer.password };
writeFileSync(join(target, 'server.json'), JSON.stringify({ signIn, conversationId, rows, files: contents.files }));

execFileSync(process.execPath, [join(root, 'apps/server/dist/main.js'), 'backup', join(target, 'backup.tar.gz')], {
  env,
});
await dropSpentLog();
const folder = execFileSync('tar', ['-cf', '-', '-C', env.DATA_DIR, 'database', 'files'], { maxBuffer: Infinity });
// The largest window lets the three near-identical databases of a PostgreSQL folder share their bytes.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
writeFileSync(join(target, 'data.tar.br'), brotliCompressSync(folder, { params }));
rmSync(env.DATA_DIR, { recursive: true });

execFileSync('npx', ['jest', '--selectProjects', 'ios', '--testMatch', '**/testing/recordPhone.ts'], {
  cwd: join(root, 'apps/mobile'),
  env: { ...process.env, FIXTURE_DIR: target },
  stdio: 'inherit',
});
execFileSync('npx', ['prettier', '--write', '--log-level', 'warn', target], { cwd: root, stdio: 'inherit' });
