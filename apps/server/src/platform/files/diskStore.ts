import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, open, opendir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkedKey, isFileKey, type FileStore } from './fileStore';
import { syncPath } from './syncPath';

export async function freeBytesAt(folder: string) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

export const statIfPresent = (path: string) =>
  stat(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });

/** Where files wait until they are whole. It is inside the store, since a rename cannot cross disks. */
export const unfinishedFolder = (folder: string) => join(folder, '.unfinished');

export async function openDiskStore(folder: string): Promise<FileStore> {
  await mkdir(unfinishedFolder(folder), { recursive: true });
  const pathOf = (key: string) => join(folder, checkedKey(key));

  return {
    async put(key, source) {
      const unfinished = join(unfinishedFolder(folder), randomUUID());
      try {
        await ('path' in source ? copyFile(source.path, unfinished) : writeFile(unfinished, source));
        await syncPath(unfinished, 'file');
        await rename(unfinished, pathOf(key));
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await syncPath(folder, 'folder');
    },
    delete: async (key) => rm(pathOf(key), { force: true }),
    size: async (key) => (await statIfPresent(pathOf(key)))?.size ?? null,
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    async *list() {
      for await (const { name } of await opendir(folder)) {
        const found = isFileKey(name) && (await statIfPresent(pathOf(name)));
        if (found) yield { key: name, bytes: found.size, modifiedAt: found.mtime };
      }
    },
    freeBytes: () => freeBytesAt(folder),
  };
}
