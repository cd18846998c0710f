import { sql } from 'drizzle-orm';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { HOUR } from '../clock';
import { networkOf } from './networkOf';

const webDir = mkdtempSync(join(tmpdir(), 'web-'));
const BUNDLE = `/js/index-${'a1'.repeat(16)}.js`;
mkdirSync(join(webDir, 'js'));
writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
writeFileSync(join(webDir, BUNDLE), 'start()');
writeFileSync(join(webDir, `${BUNDLE}.br`), brotliCompressSync('start()'));

const LONG_LIST = Array.from({ length: 2000 }, (_, n) => ({ n }));
const server = await startTestServer({
  env: { WEB_DIR: webDir, RATE_LIMIT_FACTOR: '0.1', LOG_LEVEL: 'info', PUBLIC_URL: 'http://horses.test:4000' },
  prepare: (app) =>
    app.register(async (routes) => {
      routes.get('/test/limited', { config: { signIn: 'optional', limit: 'reports' } }, async () => ({}));
      routes.get('/test/long', async () => LONG_LIST);
      routes.post('/test/query', ({ body }) => server.context.db.execute(sql`select ${body.text}::int`));
      routes.get('/test/full', async () => {
        throw new Error('Could not save', { cause: Object.assign(new Error('No space'), { code: 'ENOSPC' }) });
      });
    }),
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});
const { request, context } = server;
const get = (url, headers) => request('GET', url, { headers });

describe('errors', () => {
  test.each([
    ['broken JSON', 'application/json', '{"email":', 400, 'invalid'],
    ['no body', 'application/json', '', 400, 'invalid'],
    ['a list', 'application/json', '[]', 400, 'invalid'],
    ['XML', 'application/xml', '<a/>', 415, 'wrong_type'],
    ['a body past the limit', 'application/json', JSON.stringify('x'.repeat(65_536)), 413, 'too_large'],
  ])('%s is refused in the usual form', async (_name, type, body, status, code) => {
    const reply = await request('POST', '/auth/refresh', { body, headers: { 'content-type': type } });
    expect([reply.statusCode, reply.json()]).toMatchObject([status, { code, message: expect.any(String) }]);
  });

  test('a malformed address is refused in the usual form', async () => {
    const reply = await get('/sellers/%E0%A4%A');
    expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid']);
  });

  test('a full disk is named', async () => {
    const reply = await get('/test/full');
    expect([reply.statusCode, reply.json().code]).toEqual([507, 'storage_full']);
  });

  test('neither logs nor replies hold a token, password, email or query parameter', async () => {
    const jo = await server.signUp();
    await request('GET', '/me?q=private-search', { as: jo });
    const failed = await request('POST', '/test/query', { body: { text: 'private\n    at "words"' } });
    context.log.error(Object.assign(new Error(`Mail to <${jo.email}> was refused`), { rejected: [jo.email] }));

    expect([failed.statusCode, failed.json().code]).toEqual([500, 'server_error']);
    const written = server.logLines.join('') + failed.body;
    for (const secret of [jo.email, jo.password, jo.accessToken, jo.refreshToken, 'private', 'words']) {
      expect(written).not.toContain(secret);
    }
    const lines = server.logLines.map((line) => JSON.parse(line));
    expect(lines).toContainEqual(expect.objectContaining({ route: '/me', status: 200 }));
    expect(lines.find(({ route, err }) => err && route === '/test/query').err.cause.code).toBe('22P02');
  });
});

describe('rate limits', () => {
  test('count each person apart, say how long to wait, and lapse', async () => {
    const [jo, sam] = [await server.signUp(), await server.signUp()];
    const use = (as) => request('GET', '/test/limited', { as });
    const replies = await Promise.all([use(jo), use(jo), use(jo), use(jo)]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 200, 200, 429]);
    expect((await use(sam)).statusCode).toBe(200);

    const refused = await use(jo);
    expect(refused.json()).toEqual({ code: 'too_often', message: 'Too many reports. Try again in 60 minutes' });
    expect(refused.headers['retry-after']).toBe('3600');
    server.clock.advance(HOUR);
    await expect(context.limits.consume('reports', jo.id)).resolves.toBeUndefined();
  });

  test('take no notice of a forwarded address unless a proxy is trusted', async () => {
    const statuses = [];
    for (const n of [1, 2, 3, 4])
      statuses.push((await get('/test/limited', { 'x-forwarded-for': `192.0.2.${n}` })).statusCode);
    expect(statuses).toEqual([200, 200, 200, 429]);
  });

  test('count an IPv6 subscriber once, and IPv4 addresses apart', () => {
    expect(networkOf('2001:db8:0:1::a')).toBe(networkOf('2001:db8:0:1:ffff::b'));
    expect(networkOf('2001:db8:0:1::a')).not.toBe(networkOf('2001:db8:0:2::a'));
    expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });
});

describe('stored files', () => {
  test('are served whole or by range, and are gone once deleted', async () => {
    await context.files.put('clip.mp4', Buffer.from('0123456789'));
    const whole = await get('/files/clip.mp4');
    expect([whole.body, whole.headers['content-type']]).toEqual(['0123456789', 'video/mp4']);
    expect((await get('/files/clip.mp4', { 'if-none-match': whole.headers.etag })).statusCode).toBe(304);
    expect((await request('HEAD', '/files/clip.mp4')).headers['content-length']).toBe('10');

    const start = await get('/files/clip.mp4', { range: 'bytes=0-1' });
    expect([start.statusCode, start.body, start.headers['content-range']]).toEqual([206, '01', 'bytes 0-1/10']);
    expect((await get('/files/clip.mp4', { range: 'bytes=-3' })).body).toBe('789');
    expect((await get('/files/clip.mp4', { range: 'bytes=10-' })).statusCode).toBe(416);

    await context.files.delete('clip.mp4');
    expect((await get('/files/clip.mp4', { 'if-none-match': whole.headers.etag })).statusCode).toBe(404);
  });

  test('cannot be named from outside the store', async () => {
    writeFileSync(join(context.settings.dataDir, 'outside.jpg'), 'x');
    expect((await get('/files/..%2Foutside.jpg')).statusCode).toBe(404);
  });
});

describe('the web app', () => {
  test.each(['/', '/stable', '/horse/abc?from=v1.2'])('opens at %s, and is never cached', async (path) => {
    const reply = await get(path);
    expect([reply.statusCode, reply.body, reply.headers['cache-control']]).toEqual([
      200,
      '<title>App</title>',
      'no-cache',
    ]);
  });

  test.each([
    ['/nothing', 'application/json'],
    ['/js/old-bundle.js', '*/*'],
    ['/auth/nothing', '*/*'],
  ])('%s is a JSON 404', async (path, accept) => {
    const reply = await get(path, { accept });
    expect([reply.statusCode, reply.json().code]).toEqual([404, 'not_found']);
  });

  test('a browser gets the app at an unknown path, to be told so there', async () => {
    expect((await get('/no/such/page', { accept: 'text/html' })).body).toBe('<title>App</title>');
  });

  test('a hashed file is cached for good, and sent ready compressed', async () => {
    const { headers } = await get(BUNDLE, { 'accept-encoding': 'gzip, br' });
    expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable' });
    expect((await get(BUNDLE)).body).toBe('start()');
  });

  test('may run only its own scripts, and works over plain http', async () => {
    const { headers } = await get('/', { host: 'elsewhere.test' });
    const policy = headers['content-security-policy'].split(';');
    expect(policy).toContain("script-src 'self'");
    expect(policy).toContain("connect-src 'self' http://horses.test:4000 blob: data: ws://horses.test:4000");
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers).not.toHaveProperty('strict-transport-security');
  });
});

test('long JSON is compressed and short JSON is not', async () => {
  const accept = { 'accept-encoding': 'gzip' };
  expect(JSON.parse(gunzipSync((await get('/test/long', accept)).rawPayload))).toEqual(LONG_LIST);
  const withBrotli = await get('/test/long', { 'accept-encoding': 'gzip, deflate, br' });
  expect(JSON.parse(brotliDecompressSync(withBrotli.rawPayload))).toEqual(LONG_LIST);
  expect((await get('/health', accept)).json()).toEqual({ status: 'ok' });
});

test('the OpenAPI page describes the routes, and loads nothing from another host', async () => {
  const { paths } = (await get('/docs/json')).json();
  expect(paths['/me'].get.security).toEqual([{ accessToken: [] }]);
  expect(paths['/auth/login'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
  ]);
  const page = await get('/docs');
  expect([page.statusCode, /https?:\/\//.test(page.body)]).toEqual([200, false]);
});
