import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Everything kept for an account starts with this, so that signing out can erase it all. */
export const accountPrefix = (accountId: string) => `account:${accountId}:`;

export const keysUnder = async (storage: KeyValueStorage, prefix: string) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function removeKeys(storage: KeyValueStorage, keys: string[]) {
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** A value that cannot be read or parsed counts as absent. */
export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

/** With a full or broken disk, the app carries on from memory. */
export const warnOfStorage = (error: unknown) => console.warn('Could not use the storage on this device', error);

export const writeJson = (storage: KeyValueStorage, key: string, value: unknown) =>
  storage.setItem(key, JSON.stringify(value)).catch(warnOfStorage);
