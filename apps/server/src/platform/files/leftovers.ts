import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { statIfPresent } from './diskStore';

/** Removes what a killed process left in a working folder. Newer entries may be another process's work. */
export async function removeLeftovers(folder: string, before: Date) {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const found = await statIfPresent(path);
    if (found && found.mtime < before) await rm(path, { recursive: true, force: true });
  }
}
