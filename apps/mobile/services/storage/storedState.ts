import { createStore } from 'zustand/vanilla';
import type { Session } from '../session/createSession';
import { accountPrefix, readJson, writeJson, type KeyValueStorage } from './storage';

function createStoredState<State extends object>(storage: KeyValueStorage, initial: State) {
  const blank = (restored: boolean) => ({ ...initial, restored });
  const store = createStore(() => blank(false));
  let currentKey: string | null = null;

  store.subscribe(({ restored, ...state }) => {
    if (restored && currentKey) void writeJson(storage, currentKey, state);
  });

  async function bind(key: string | null) {
    currentKey = key;
    store.setState(blank(key === null), true);
    if (key === null) return;
    const stored = await readJson<State>(storage, key);
    if (currentKey !== key) return;
    // What the person changed while the disk was being read is newer than what it held.
    const changed = Object.entries(store.getState()).filter(([name, value]) => value !== initial[name as keyof State]);
    store.setState({ ...initial, ...stored, ...Object.fromEntries(changed), restored: true }, true);
  }

  return { store, bind };
}

/** A zustand store of plain JSON that outlives restarts and sign-outs. `restored` turns true once it is read. */
export function createDeviceStore<State extends object>(
  { storage }: { storage: KeyValueStorage },
  name: string,
  initial: State,
) {
  const { store, bind } = createStoredState(storage, initial);
  void bind(`device:${name}`);
  return store;
}

/** The same for whoever is signed in. Signing out erases it, and a guest's lasts only in memory. */
export function createAccountStore<State extends object>(
  { storage, session }: { storage: KeyValueStorage; session: Session },
  name: string,
  initial: State,
) {
  const { store, bind } = createStoredState(storage, initial);
  session.watchAccount((accountId) => void bind(accountId && accountPrefix(accountId) + name));
  return store;
}
