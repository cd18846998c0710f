import type pg from 'pg';
import type { Log } from '../log';
import { connectAlone } from './postgres';

const RETRY_MS = 500;

interface Handlers {
  onPayload(payload: string): void;
  onReconnect(): void;
}

/** Holds a LISTEN connection, and makes a new one whenever it drops. Returns the way to stop. */
export async function keepListening(url: string, channel: string, log: Log, { onPayload, onReconnect }: Handlers) {
  let current: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function listen() {
    const client = await connectAlone(url);
    current = client;
    client.on('notification', ({ payload }) => payload && onPayload(payload));
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    if (stopped) return client.end();
    client.once('end', () => {
      if (!stopped) log.warn('Lost the connection that hears from other processes');
      retryLater();
    });
  }

  function retryLater() {
    if (!stopped) retry = setTimeout(() => void listen().then(onReconnect, retryLater), RETRY_MS);
  }

  await listen();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await current.end();
  };
}
