import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../platform/context';

/** Gives `work` a private folder, and deletes it before returning. One left by a kill is swept with other leftovers. */
export async function withScratchFolder<Result>({ settings }: Context, work: (folder: string) => Promise<Result>) {
  const folder = await mkdtemp(join(settings.tempDir, 'media-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
