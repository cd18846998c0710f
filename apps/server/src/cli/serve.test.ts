import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { outputMatching } from '../testing/outputMatching';
import { claimForDemo } from './demoFolder';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'serve-'));
const started = [];
afterAll(() => {
  for (const child of started) child.kill('SIGKILL');
  rmSync(DATA_DIR, { recursive: true, maxRetries: 5 });
});

async function serve(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'main.ts'), 'serve'], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR, ...env },
  });
  started.push(child);
  const [, url] = await outputMatching(child, /^Ready at (http:\/\/127\.0\.0\.1:\d+)\n/m);
  return { child, url };
}

const json = { 'content-type': 'application/json' };

test('a server keeps its folder to itself, loses nothing when killed, and finishes its requests when stopped', async () => {
  const first = await serve();
  await expect(serve()).rejects.toThrow(/^Exited with 1: Another process is using the database/);

  const body = JSON.stringify({ email: 'jo@example.com', password: 'a long password', displayName: 'Jo' });
  const { accessToken } = await (
    await fetch(`${first.url}/auth/register`, { method: 'POST', headers: json, body })
  ).json();
  first.child.kill('SIGKILL');
  await once(first.child, 'exit');

  const { child, url } = await serve();
  const headers = { ...json, authorization: `Bearer ${accessToken}`, expect: '100-continue' };
  const inFlight = request(`${url}/me`, { method: 'PATCH', headers });
  await once(inFlight, 'continue');
  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 20_000 });

  const [response] = await once(inFlight.end(JSON.stringify({ about: 'Still here' })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toEqual([0, null]);

  expect(() => claimForDemo(DATA_DIR)).toThrow('holds a real installation');
});

test('the demo’s folder is refused for real use', async () => {
  const demoDir = join(DATA_DIR, 'demo');
  claimForDemo(demoDir);
  await expect(serve({ DATA_DIR: demoDir })).rejects.toThrow(/^Exited with 1: .* holds the demo/);
});
