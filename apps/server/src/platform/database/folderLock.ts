import { tryLock } from 'fs-native-extensions';
import { closeSync, openSync } from 'node:fs';
import { SetupError } from '../setupError';

export class FolderInUseError extends SetupError {}

/** The system's own lock, which it lifts when the process ends, however that happens. Returns the release. */
export function lockFolder(folder: string): () => void {
  const descriptor = openSync(`${folder}.lock`, 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUseError(
    `Another process is using the database in ${folder}. Stop it, or set DATA_DIR to another folder.`,
  );
}
