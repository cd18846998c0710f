import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { workerPath } from '../platform/paths';

const TIME_LIMIT_MS = 120_000;

/**
 * Runs a `*.worker.ts` as a process of its own, and gives what it printed. WebAssembly decoders block their
 * thread and never give memory back, and a file that crashes or hangs one then costs only its own upload.
 */
export async function runWorker(name: string, args: string[]): Promise<string> {
  const options = { timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL' } as const;
  const { stdout } = await promisify(execFile)(process.execPath, [workerPath(name), ...args], options);
  return stdout;
}
