import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

interface Ffmpeg {
  FS: { writeFile(name: string, data: Uint8Array): void; readFile(name: string): Uint8Array };
  exec(...args: string[]): number;
}

/** Loads ffmpeg's WebAssembly build. It is synchronous and sets a global, so call this only in a worker process. */
export async function loadWasmFfmpeg(): Promise<Ffmpeg> {
  const require = createRequire(import.meta.url);
  // It is built for a web worker, and looks for that worker's address as it starts.
  Object.assign(globalThis, { self: { location: { href: '' } } });
  const create = require('@ffmpeg/core') as (options: { wasmBinary: Buffer }) => Promise<Ffmpeg>;
  return create({ wasmBinary: await readFile(require.resolve('@ffmpeg/core/wasm')) });
}
