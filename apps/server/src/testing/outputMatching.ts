import type { ChildProcess } from 'node:child_process';

/** Waits for a process to print something. If it ends first, the error holds all that it printed. */
export const outputMatching = (child: ChildProcess, pattern: RegExp) =>
  new Promise<RegExpExecArray>((resolve, reject) => {
    let output = '';
    let found: RegExpExecArray | null = null;
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk: Buffer) => {
        found ??= pattern.exec((output += chunk.toString()));
        if (found) resolve(found);
      });
    }
    child.on('error', reject).on('close', (code) => reject(new Error(`Exited with ${code}: ${output}`)));
  });
