import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { root } from './support/run.js';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

if (!lanAddress && !process.env.PUBLIC_URL) {
  console.error('This computer is on no network. Join the one that the phone is on, or set PUBLIC_URL.');
  process.exit(1);
}

const PORT = process.env.PORT ?? '4000';
const PUBLIC_URL = process.env.PUBLIC_URL ?? `http://${lanAddress}:${PORT}`;

const server = spawn(process.execPath, ['apps/server/dist/main.js', 'demo'], {
  cwd: root,
  env: { HOST: '0.0.0.0', ...process.env, PORT, PUBLIC_URL },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// --clear, since Metro's cache would keep the address of an earlier run.
const expo = spawn(
  process.execPath,
  [join(root, 'node_modules/expo/bin/cli'), 'start', '--clear', ...process.argv.slice(2)],
  {
    cwd: join(root, 'apps/mobile'),
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_URL: PUBLIC_URL },
    stdio: 'inherit',
  },
);

const [code] = await Promise.race([once(server, 'exit'), once(expo, 'exit'), once(process, 'SIGTERM').then(() => [0])]);
server.kill();
expo.kill();
process.exitCode = code;
