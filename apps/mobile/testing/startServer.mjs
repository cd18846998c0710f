import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';

/** One real server serves the whole run. Tests keep apart by making accounts and horses of their own. */
export default async function startServer() {
  const { buildServer } = await tsImport('../../../scripts/buildServer.ts', import.meta.url);
  const { launchServer } = await tsImport('../../../scripts/support/serverProcess.ts', import.meta.url);
  await buildServer();
  const folder = await mkdtemp(join(tmpdir(), 'horse-app-tests-'));
  const server = await launchServer({ DATA_DIR: folder });
  process.env.TEST_SERVER_URL = server.url;
  globalThis.stopTestServer = async () => {
    await server.stop('SIGKILL');
    await rm(folder, { recursive: true, force: true });
  };
}
