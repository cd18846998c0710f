import closeWithGrace from 'close-with-grace';
import { buildServer } from '../buildServer';
import { serveJobs } from '../operator/localSocket';
import { listen } from '../platform/http/listen';
import type { OpenContext } from '../platform/openContext';

const SHUTDOWN_LIMIT_MS = 30_000;

/** Serves until a signal arrives, then finishes the requests in flight and closes the context. */
export async function runServer(context: OpenContext) {
  const app = await buildServer(context);
  const address = await listen(app, context.settings);
  const stopJobs = context.settings.databaseUrl ? undefined : await serveJobs(context);
  context.sweeps.start();

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: false }, async ({ err }) => {
    if (err) context.log.error({ err }, 'Stopping after an unexpected error');
    await Promise.all([app.close(), stopJobs?.()]);
    await context.close();
  });
  console.log(`Ready at ${address}`);
}
