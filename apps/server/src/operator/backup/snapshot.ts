import { sql } from 'drizzle-orm';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { SetupError } from '../../platform/setupError';
import { ownedFiles } from './ownedFiles';
import { readSchemas } from './schema';

const ROWS_IN_A_BATCH = 500;

/** The whole database at one instant. Each batch is a file in `folder`, holding a JSON array of one table's rows. */
export interface Snapshot {
  schema: number;
  folder: string;
  batches: { table: string; path: string }[];
  rows: number;
  files: string[];
}

async function currentSchema(tx: Transaction) {
  const { rows } = await tx.execute(sql`select max(created_at) as id from drizzle.__drizzle_migrations`);
  const schema = readSchemas().find(({ id }) => id === Number(rows[0]?.id));
  if (!schema) throw new SetupError('A newer release has used this database. Use that release’s command.');
  return schema;
}

async function spool(tx: Transaction, folder: string): Promise<Snapshot> {
  const schema = await currentSchema(tx);
  const batches: Snapshot['batches'] = [];
  let count = 0;
  for (const { name: table } of schema.tables) {
    await tx.execute(sql`declare spooled cursor for select to_jsonb(t)::text as json from ${sql.identifier(table)} t`);
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(sql.raw(`fetch ${ROWS_IN_A_BATCH} from spooled`));
      if (rows.length === 0) break;
      const path = join(folder, `${batches.length}.json`);
      await writeFile(path, `[${rows.map(({ json }) => json).join(',\n')}]\n`);
      batches.push({ table, path });
      count += rows.length;
    }
    await tx.execute(sql`close spooled`);
  }
  return { schema: schema.id, folder, batches, rows: count, files: await ownedFiles(tx) };
}

export const discardSnapshot = ({ folder }: Pick<Snapshot, 'folder'>) => rm(folder, { recursive: true, force: true });

/** Goes to the local disk first, since the embedded database serves nobody else until the transaction ends. */
export async function takeSnapshot({ db, settings }: Context): Promise<Snapshot> {
  const folder = await mkdtemp(join(settings.tempDir, 'snapshot-'));
  try {
    return await db.transaction((tx) => spool(tx, folder), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  } catch (error) {
    await discardSnapshot({ folder });
    throw error;
  }
}
