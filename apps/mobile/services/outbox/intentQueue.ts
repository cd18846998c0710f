import { createStore } from 'zustand/vanilla';
import type { Clock } from '../clock';
import { accountPrefix, keysUnder, readJson, warnOfStorage, writeJson, type KeyValueStorage } from '../storage/storage';
import { intentsOf, type Intent, type IntentKind } from './intents';

export interface OutboxState {
  /** Oldest first. */
  intents: Intent[];
  restored: boolean;
}

/**
 * One account's intents, in memory and on disk. Each has a key of its own, so that one damaged value
 * loses nothing else and two tabs never overwrite each other's.
 */
export function createIntentQueue(storage: KeyValueStorage, clock: Clock) {
  const store = createStore<OutboxState>(() => ({ intents: [], restored: false }));
  const all = () => store.getState().intents;
  let folder: string | null = null;
  let addedEarly: (() => void)[] = [];
  let diskWork: Promise<unknown> = Promise.resolve();

  const inTurn = (task: () => Promise<unknown>) => (diskWork = diskWork.then(task).catch(warnOfStorage));

  /** Puts and removes in one step, so that no screen sees a gap between an intent and its replacement. */
  function change(put: Intent[], removed: Intent[] = []) {
    const leaving = new Set([...put, ...removed].map(({ id }) => id));
    const intents = [...all().filter(({ id }) => !leaving.has(id)), ...put].sort((a, b) => a.order - b.order);
    if (store.getState().restored) {
      const prefix = folder;
      for (const intent of put) inTurn(() => writeJson(storage, prefix + intent.id, intent));
      for (const { id } of removed) inTurn(() => storage.removeItem(prefix + id));
    }
    store.setState({ intents });
  }

  function add<Payload>(kind: IntentKind<Payload>, payload: Payload) {
    if (!folder) throw new Error('Only a signed-in account has an outbox');
    if (!store.getState().restored) addedEarly.push(() => add(kind, payload));
    const subject = kind.subject?.(payload);
    const replaced = subject === undefined ? [] : intentsOf(all(), kind).filter((other) => other.subject === subject);
    const earlier = replaced.at(-1);
    const order = Math.max(clock.now(), (all().at(-1)?.order ?? 0) + 1);
    const intent: Intent = {
      id: `${order}-${Math.random().toString(36).slice(2)}`,
      kind: kind.name,
      lane: kind.lane(payload),
      subject,
      payload: earlier && kind.merge ? kind.merge(earlier.payload, payload) : payload,
      queuedAt: clock.now(),
      order,
      failure: null,
    };
    change([intent], replaced);
  }

  async function read(prefix: string) {
    const keys = await keysUnder(storage, prefix).catch(() => []);
    const stored = await Promise.all(keys.map((key) => readJson<Intent>(storage, key)));
    return stored.filter((intent): intent is Intent => intent?.id !== undefined).sort((a, b) => a.order - b.order);
  }

  function open(accountId: string | null) {
    const prefix = accountId && `${accountPrefix(accountId)}outbox:`;
    const early: (() => void)[] = [];
    folder = prefix;
    addedEarly = early;
    store.setState({ intents: [], restored: prefix === null });
    if (!prefix) return;
    inTurn(async () => {
      const intents = await read(prefix);
      if (addedEarly !== early) return;
      // What was added during the read is added again, so that it follows or replaces what was stored.
      store.setState({ intents, restored: true });
      for (const addAgain of early) addAgain();
    });
  }

  /** Resolves once the disk holds every change so far. */
  async function saved(): Promise<void> {
    const awaited = diskWork;
    await awaited;
    if (diskWork !== awaited) await saved();
  }

  return { store, all, add, change, open, saved };
}
