import { readFile } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { pack, type Pack } from 'tar-stream';
import type * as z from 'zod';
import type { FileStore } from '../../platform/files/fileStore';
import { CONTENTS, FORMAT, HEADING, type contents, type heading } from './format';
import { discardSnapshot, type Snapshot } from './snapshot';

export interface BackupSource {
  files: FileStore;
  ownedFiles(): Promise<string[]>;
  takeSnapshot(): Promise<Snapshot>;
}

/** Null if there is no such file, as when it is deleted between the look at its size and its opening. */
async function openFile(files: FileStore, name: string) {
  const size = await files.size(name);
  if (size === null) return null;
  try {
    return { size, bytes: await files.read(name) };
  } catch (error) {
    if ((await files.size(name)) === null) return null;
    throw error;
  }
}

async function fill(archive: Pack, source: BackupSource) {
  const addBytes = (name: string, bytes: Buffer) => pipeline([bytes], archive.entry({ name, size: bytes.length }));
  const addJson = (name: string, value: object) => addBytes(name, Buffer.from(JSON.stringify(value)));
  const copied = new Set<string>();
  const absent = new Set<string>();

  /** True unless it met an absence that it had not met before. */
  async function copyNewFiles(names: string[]) {
    const known = absent.size;
    for (const name of names) {
      if (copied.has(name) || absent.has(name)) continue;
      const file = await openFile(source.files, name);
      try {
        if (file) await pipeline(file.bytes, archive.entry({ name: `files/${name}`, size: file.size }));
      } finally {
        // An archive whose reader has gone refuses the entry before anything reads the file.
        file?.bytes.destroy();
      }
      (file ? copied : absent).add(name);
    }
    return absent.size === known;
  }

  await addJson(HEADING, { product: 'horse-marketplace', format: FORMAT } satisfies z.infer<typeof heading>);
  // A file's bytes never change, so nearly all can be copied before the rows are read.
  await copyNewFiles(await source.ownedFiles());
  for (;;) {
    const snapshot = await source.takeSnapshot();
    const takenAt = new Date().toISOString();
    try {
      // A file deleted since the snapshot calls for a later one. If that still owns the file, the store has lost it.
      if (!(await copyNewFiles(snapshot.files))) continue;

      const owned = new Set(snapshot.files);
      const unowned = [...copied].filter((name) => !owned.has(name));
      await addJson(CONTENTS, { schema: snapshot.schema, takenAt, unowned } satisfies z.infer<typeof contents>);
      for (const [index, { table, path }] of snapshot.batches.entries()) {
        await addBytes(`rows/${table}/${index}.json`, await readFile(path));
      }
      archive.finalize();
      const missing = snapshot.files.filter((name) => absent.has(name));
      return { rows: snapshot.rows, files: owned.size - missing.length, missing };
    } finally {
      await discardSnapshot(snapshot);
    }
  }
}

/** Streams the rows of one instant, with every file that they point at, while the installation goes on changing. */
export async function writeBackup(source: BackupSource, destination: Writable) {
  const archive = pack();
  // Photos do not shrink, so the quickest level. Its checksum is what reveals a damaged backup.
  const written = pipeline(archive, createGzip({ level: 1 }), destination);
  const filled = fill(archive, source);
  try {
    return (await Promise.all([filled, written]))[0];
  } catch (error) {
    archive.destroy(error as Error);
    await Promise.allSettled([filled, written]);
    throw error;
  }
}
