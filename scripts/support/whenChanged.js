import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { root } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

/** @type {(path: string) => string[]} */
const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !NOT_SOURCE.test(name))
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/**
 * Does `work` unless `output` exists and was made from these very sources.
 * @param {{ sources: string[], output: string }} paths
 * @param {() => unknown} work
 */
export async function whenChanged({ sources, output }, work) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesUnder(join(root, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(root, output, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  await work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
