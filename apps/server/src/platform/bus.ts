import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from './database/database';
import { keepListening } from './database/keepListening';
import type { Log } from './log';

type Listener<Payload> = (payload: Payload) => unknown;
type Unsubscribe = () => void;

interface Channel<Payload> {
  /**
   * Tells every process, this one included. Call it after the commit, with ids and not content: PostgreSQL
   * carries under 8,000 bytes. It never rejects, since the write that it announces has already succeeded.
   */
  publish(payload: Payload): Promise<void>;
  subscribe(listener: Listener<Payload>): Unsubscribe;
}

export interface Bus {
  channel<Payload>(name: string): Channel<Payload>;
  /** Events from other processes were missed while the connection was down, so read the database afresh. */
  onReconnect(listener: () => unknown): Unsubscribe;
}

interface Envelope {
  origin: string;
  name: string;
  payload: unknown;
}

const POSTGRES_CHANNEL = 'marketplace';
const RECONNECTED = 'bus reconnected';

/** How many processes have this PostgreSQL database open. */
export async function countListeners(db: Database) {
  const listening = `listen "${POSTGRES_CHANNEL}"`;
  return db.$count(sql`pg_stat_activity`, sql`datname = current_database() and query = ${listening}`);
}

/** With no `databaseUrl` the database is embedded, and there is no other process to tell. */
export async function openBus(db: Database, databaseUrl: string | undefined, log: Log) {
  const origin = randomUUID();
  const listeners = new Map<string, Set<Listener<never>>>();

  async function call(name: string, listener: Listener<never>, payload: unknown) {
    try {
      await listener(payload as never);
    } catch (err) {
      log.error({ err, channel: name }, 'A listener failed');
    }
  }

  function deliver(name: string, payload?: unknown) {
    for (const listener of [...(listeners.get(name) ?? [])]) void call(name, listener, payload);
  }

  function subscribe(name: string, listener: Listener<never>): Unsubscribe {
    const named = listeners.get(name) ?? new Set();
    listeners.set(name, named.add(listener));
    return () => void named.delete(listener);
  }

  async function publish(name: string, payload: unknown) {
    deliver(name, payload);
    if (!databaseUrl) return;
    const envelope: Envelope = { origin, name, payload };
    await db
      .execute(sql`select pg_notify(${POSTGRES_CHANNEL}, ${JSON.stringify(envelope)})`)
      .catch((err: unknown) => log.error({ err, channel: name }, 'Other processes were not told of an event'));
  }

  const stopListening = databaseUrl
    ? await keepListening(databaseUrl, POSTGRES_CHANNEL, log, {
        onReconnect: () => deliver(RECONNECTED),
        onPayload(text) {
          const envelope = JSON.parse(text) as Envelope;
          if (envelope.origin !== origin) deliver(envelope.name, envelope.payload);
        },
      })
    : undefined;

  const bus: Bus = {
    channel: (name) => ({
      publish: (payload) => publish(name, payload),
      subscribe: (listener) => subscribe(name, listener),
    }),
    onReconnect: (listener) => subscribe(RECONNECTED, listener),
  };
  return { bus, close: async () => stopListening?.() };
}
