import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { packagePath } from '../paths';

/** Both engines are reached through the `pg` driver, so they share one type and one behaviour. */
export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

export interface Connection {
  db: Database;
  /** Runs `work` while no other process holds the lock of that name. Its `db` has no time limit. */
  withLock(name: string, work: (db: Database) => PromiseLike<unknown>): Promise<void>;
  close(): Promise<void>;
}

/** A dropped connection also fails the query that is using it, and an unheard event would end the process. */
export const ignoreDrops = (source: NodeJS.EventEmitter) => source.on('error', () => {});

export const databaseOn = (client: pg.Pool | pg.PoolClient | pg.Client): Database =>
  drizzle(client, { casing: 'snake_case' });

const timedOut = (error: unknown): boolean =>
  error instanceof Error && (error.message === 'Query read timeout' || timedOut(error.cause));

export function openPool(config: pg.PoolConfig) {
  const pool = new pg.Pool(config);
  ignoreDrops(pool);
  const handles = new WeakMap<pg.PoolClient, Database>();
  pool.on('connect', (client) => {
    ignoreDrops(client);
    handles.set(client, databaseOn(client));
  });

  const db = databaseOn(pool);
  // Drizzle never releases a connection whose BEGIN failed, so each outage would shrink the pool for good.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    let stuck = false;
    try {
      return await handles.get(client)!.transaction(work, options);
    } catch (error) {
      // Its rollback may never have been sent, and the next user would carry on inside this transaction.
      stuck = timedOut(error);
      throw error;
    } finally {
      client.release(stuck);
    }
  };
  return { db, close: () => pool.end() };
}

export const migrateDatabase = ({ withLock }: Connection) =>
  withLock('migrations', (db) => migrate(db, { migrationsFolder: packagePath('migrations') }));
