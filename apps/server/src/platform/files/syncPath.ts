import { open } from 'node:fs/promises';

/** Forces a file's bytes, or a folder's list of names, on to the disk. */
export async function syncPath(path: string, kind: 'file' | 'folder') {
  // Windows cannot flush a folder, and journals its names without being asked.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(path, kind === 'file' ? 'r+' : 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
