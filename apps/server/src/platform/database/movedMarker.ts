import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../setupError';

const markerIn = (dataDir: string) => join(dataDir, 'MOVED');

export const markMoved = (dataDir: string) =>
  writeFile(markerIn(dataDir), 'The database here was moved to PostgreSQL, and is no longer current.\n', {
    flush: true,
  });

/** Otherwise a start that forgot DATABASE_URL would serve, and add to, the old copy. */
export function refuseIfMoved(dataDir: string) {
  if (!existsSync(markerIn(dataDir))) return;
  throw new SetupError(
    `The database in ${dataDir} was moved to PostgreSQL. Set DATABASE_URL, or delete ${markerIn(dataDir)} ` +
      'to go back to the data as it was before the move.',
  );
}
