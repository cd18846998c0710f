import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line that it has printed so far. */
  output: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** SERVER_PROGRAM puts an installed package's command in place of the one built here. */
const PROGRAM = process.env.SERVER_PROGRAM ?? fileURLToPath(new URL('../../apps/server/dist/main.js', import.meta.url));

/** Runs the built server on a free loopback port, with no settings but those given, and waits until it is ready. */
export async function launchServer(
  settings: Record<string, string | undefined>,
  { command = 'serve' } = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [PROGRAM, command], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT_FACTOR: '10000', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const output: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        const address = /^Ready at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`The server stopped before it was ready:\n${output.join('\n')}`)), reject);
  });

  return {
    url,
    pid: child.pid as number,
    output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
    },
  };
}
