import pg from 'pg';
import { databaseOn, ignoreDrops, openPool, type Connection } from './database';

const configFor = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

/** A connection outside the pool, for what must be held a long time. */
export async function connectAlone(url: string) {
  const client = new pg.Client(configFor(url));
  ignoreDrops(client);
  await client.connect();
  return client;
}

/** The limit is kept on this side, so that it also holds when the database has frozen or the network has gone quiet. */
export function openPostgres(url: string, queryLimitMs = 30_000): Connection {
  return {
    ...openPool({ ...configFor(url), max: 10, query_timeout: queryLimitMs }),
    async withLock(name, work) {
      // The lock ends with its connection, so a process that dies cannot keep it.
      const client = await connectAlone(url);
      try {
        await client.query('select pg_advisory_lock(hashtext($1))', [name]);
        await work(databaseOn(client));
      } finally {
        await client.end();
      }
    },
  };
}
