import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../scripts/buildServer';
import { launchServer } from '../../scripts/support/serverProcess';

/** Makes one empty installation, which each test copies: that is far quicker than creating a database. */
export default async function globalSetup() {
  await buildServer();
  const folder = await mkdtemp(join(tmpdir(), 'horse-e2e-'));
  process.env.EMPTY_DATA_DIR = join(folder, 'empty');
  await (await launchServer({ DATA_DIR: process.env.EMPTY_DATA_DIR })).stop();
  return () => rm(folder, { recursive: true, force: true });
}
