import type { Readable } from 'node:stream';

/** Both ends are included, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredFile {
  key: string;
  bytes: number;
  modifiedAt: Date;
}

export interface FileStore {
  /** Resolves once the whole file would survive a power cut. A source path is left in place. */
  put(key: string, source: Uint8Array | { path: string }): Promise<void>;
  /** Succeeds when the file is already gone. */
  delete(key: string): Promise<void>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  list(): AsyncIterable<StoredFile>;
  /** Room left on this machine's disk, which every upload passes through. */
  freeBytes(): Promise<number>;
}

/** A flat name with an extension, which can therefore name nothing outside the store. */
export const isFileKey = (key: string) => /^[\w-][\w.-]{0,150}\.[a-z0-9]{2,5}$/.test(key);

export function checkedKey(key: string): string {
  if (!isFileKey(key)) throw new Error(`Not a file key: ${key}`);
  return key;
}

export class FileStoreUnavailableError extends Error {}
