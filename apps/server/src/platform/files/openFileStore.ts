import { join } from 'node:path';
import type { Settings } from '../settings';
import { openDiskStore } from './diskStore';
import { openS3Store } from './s3Store';

export const filesFolder = (dataDir: string) => join(dataDir, 'files');

export const openFileStore = async ({ s3, dataDir, tempDir }: Settings) =>
  s3 ? openS3Store(s3, tempDir) : openDiskStore(filesFolder(dataDir));
