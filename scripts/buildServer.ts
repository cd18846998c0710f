import { build } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const root = join(import.meta.dirname, '..');
const source = join(root, 'apps/server/src');

function bundle(files: string[]) {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as { dependencies: object };
  return build({
    entryPoints: files.map((file) => ({ in: join(source, file), out: basename(file, '.ts') })),
    outdir: join(root, 'apps/server/dist'),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}

/** Threads and child processes load plain JavaScript, so each `*.worker.ts` is built before tests too. */
export const buildWorkers = () =>
  bundle(readdirSync(source, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.worker.ts')));

export const buildServer = () => Promise.all([buildWorkers(), bundle(['cli/main.ts'])]);

if (process.argv[1] === import.meta.filename) await buildServer();
