import type { Clock } from '../clock';
import { accountPrefix, keysUnder, readJson, removeKeys, type KeyValueStorage } from '../storage/storage';

/** Raise this when a persisted reply changes shape. Entries of other versions are never read. */
const VERSION = 1;
/** Android allows 6 MB for all that the app stores, and browsers about 5. */
const MAX_TOTAL_BYTES = 3_000_000;
const MAX_ENTRIES = 150;
/** At three bytes for each UTF-16 unit, the most that UTF-8 takes, a part stays under 500 kB. */
const PART_LENGTH = 160_000;

interface Header {
  version: number;
  parts: number;
  bytes: number;
  keepLongest: boolean;
  updatedAt: number;
  usedAt: number;
}

export interface Place {
  owner: string | null;
  name: string;
}

const folderOf = (owner: string | null) => `${owner ? accountPrefix(owner) : 'public:'}cache:`;
const headerKey = ({ owner, name }: Place) => `${folderOf(owner)}${name}#head`;
const CACHE_KEY = /^(public|account:[^:]+):cache:/;
const partKeys = (key: string, count: number) =>
  Array.from({ length: count }, (_, index) => key.replace(/head$/, String(index)));

function split(text: string) {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of an emoji would not survive being stored.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** JSON values on disk, within a budget. Each has a header of its own, so two tabs have no index to fight over. */
export function createDiskCache(storage: KeyValueStorage, clock: Clock) {
  async function readHeader(key: string) {
    const header = await readJson<Header>(storage, key);
    return header?.version === VERSION ? header : null;
  }

  return {
    async read(place: Place): Promise<{ data: unknown; updatedAt: number } | null> {
      const key = headerKey(place);
      const header = await readHeader(key);
      if (!header) return null;
      try {
        const parts = await storage.multiGet(partKeys(key, header.parts));
        if (parts.some(([, part]) => part === null)) return null;
        return { data: JSON.parse(parts.map(([, part]) => part).join('')), updatedAt: header.updatedAt };
      } catch {
        return null;
      }
    },

    async write(place: Place, data: unknown, details: Pick<Header, 'keepLongest' | 'updatedAt'>) {
      const key = headerKey(place);
      const text = JSON.stringify(data);
      const bytes = new TextEncoder().encode(text).length;
      if (bytes > MAX_TOTAL_BYTES) return storage.removeItem(key);
      const parts = split(text);
      const header: Header = { version: VERSION, parts: parts.length, bytes, usedAt: clock.now(), ...details };
      const keys = partKeys(key, parts.length);
      await storage.multiSet([
        ...parts.map((part, index): [string, string] => [keys[index]!, part]),
        [key, JSON.stringify(header)],
      ]);
    },

    /** Removes what does not fit, least recently used first, and anything that no valid header accounts for. */
    async trim() {
      const keys = (await storage.getAllKeys()).filter((key) => CACHE_KEY.test(key));
      const headers = await Promise.all(
        keys
          .filter((key) => key.endsWith('#head'))
          .map(async (key) => {
            const header = await readHeader(key);
            return header ? [{ key, ...header }] : [];
          }),
      );
      const ranked = headers.flat().sort((a, b) => +b.keepLongest - +a.keepLongest || b.usedAt - a.usedAt);
      const unwanted = new Set(keys);
      let room = MAX_TOTAL_BYTES;
      for (const { key, parts, bytes } of ranked.slice(0, MAX_ENTRIES)) {
        if (bytes > room) continue;
        room -= bytes;
        for (const wanted of [key, ...partKeys(key, parts)]) unwanted.delete(wanted);
      }
      await removeKeys(storage, [...unwanted]);
    },

    forget: async (owner: string) => removeKeys(storage, await keysUnder(storage, folderOf(owner))),
  };
}
