import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { join, relative } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Context } from '../platform/context';
import { SetupError } from '../platform/setupError';
import { explainFailure } from './failure';
import { jobsOn, type JobName, type RunJob } from './jobs';

/** The least that any system allows. Node cuts a longer path short, which would put the socket somewhere else. */
const MAX_PATH_BYTES = 103;

const folderIn = (dataDir: string) => join(dataDir, 'operator');

function socketPath(dataDir: string) {
  if (process.platform === 'win32') {
    return `\\\\.\\pipe\\horse-marketplace-${createHash('sha256').update(dataDir).digest('hex')}`;
  }
  const path = join(folderIn(dataDir), 'socket');
  const fitting = [path, relative('.', path)].find((form) => Buffer.byteLength(form) <= MAX_PATH_BYTES);
  if (!fitting) throw new SetupError(`The path of ${dataDir} is too long for a socket. Run from a folder nearer it.`);
  return fitting;
}

/**
 * Lets the command reach an embedded database, which its server keeps locked. The folder's permissions admit
 * only the server's own user, who could read the database anyway. Returns the way to stop.
 */
export async function serveJobs(context: Context) {
  const run = jobsOn(context);
  const server = createServer(async (incoming, reply) => {
    try {
      const { name, input } = (await json(incoming)) as { name: JobName; input: never };
      reply.end(JSON.stringify({ result: await run(name, input) }));
    } catch (error) {
      reply.end(JSON.stringify({ failure: explainFailure(error) }));
    }
  });

  const { dataDir } = context.settings;
  try {
    // This process holds the database's lock, so whatever is there was left by one that died.
    await rm(folderIn(dataDir), { recursive: true, force: true });
    await mkdir(folderIn(dataDir), { mode: 0o700 });
    await once(server.listen(socketPath(dataDir)), 'listening');
  } catch (err) {
    context.log.warn({ err }, 'Operator commands will work only while this server is stopped');
  }
  return () => new Promise((resolve) => server.close(resolve));
}

/** Null when no server answers for that data folder. */
export async function jobsOfServer(dataDir: string): Promise<RunJob | null> {
  try {
    const probe = connect(socketPath(dataDir));
    await once(probe, 'connect');
    probe.destroy();
  } catch {
    return null;
  }
  return (async (name: JobName, input: unknown) => {
    const sent = request({ socketPath: socketPath(dataDir), method: 'POST', agent: false });
    const [reply] = (await once(sent.end(JSON.stringify({ name, input })), 'response')) as [IncomingMessage];
    const { result, failure } = (await json(reply)) as { result?: unknown; failure?: string };
    if (failure !== undefined) throw new SetupError(failure);
    return result;
  }) as RunJob;
}
