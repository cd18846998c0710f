import { sql } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../platform/context';
import { markMoved } from '../platform/database/movedMarker';
import { statIfPresent } from '../platform/files/diskStore';
import { filesFolder } from '../platform/files/openFileStore';
import { openContext } from '../platform/openContext';
import type { Settings } from '../platform/settings';
import { ownedFiles } from './backup/ownedFiles';
import { checkTarget } from './backup/restoreBackup';
import { startLoading } from './backup/rowLoader';
import { discardSnapshot, takeSnapshot, type Snapshot } from './backup/snapshot';

export interface Destination {
  databaseUrl: string;
  s3?: Settings['s3'];
}

/** Sends files from the data folder to the destination's S3 store. With no such store they stay where they are. */
async function sendFiles({ settings, files }: Context, names: string[], sent: Set<string>) {
  if (!settings.s3) return;
  for (const name of names) {
    const path = join(filesFolder(settings.dataDir), name);
    if (sent.has(name) || !(await statIfPresent(path))) continue;
    try {
      await files.put(name, { path });
      sent.add(name);
    } catch (error) {
      if (await statIfPresent(path)) throw error;
    }
  }
}

const loadSnapshot = ({ db }: Context, { schema, batches }: Snapshot) =>
  db.transaction(async (tx) => {
    const loader = await startLoading(tx, schema);
    for (const { table, path } of batches) await loader.add(table, await readFile(path, 'utf8'));
    return loader.finish();
  });

/** The embedded database has one session, so this holds for every later query. */
const setReadOnly = ({ db }: Context, on: boolean) =>
  db.execute(sql`select set_config('default_transaction_read_only', ${String(on)}, false)`);

/** Copies an embedded installation, which takes no write from then on, since that write would be left behind. */
export async function moveToPostgres(source: Context, { databaseUrl, s3 }: Destination) {
  const target = await openContext({ ...source.settings, databaseUrl, s3 }, { log: source.log, queryLimitMs: 0 });
  let snapshot: Snapshot | undefined;
  try {
    await checkTarget(target, 'The database at DATABASE_URL already has accounts. Give an empty one.');
    const sent = new Set<string>();
    await sendFiles(target, await ownedFiles(source.db), sent);

    try {
      await setReadOnly(source, true);
      snapshot = await takeSnapshot(source);
      await sendFiles(target, snapshot.files, sent);
      const owned = new Set(snapshot.files);
      for (const name of [...sent].filter((name) => !owned.has(name))) {
        await target.files.delete(name);
        sent.delete(name);
      }
      const rows = await loadSnapshot(target, snapshot);
      await markMoved(source.settings.dataDir);
      return { rows, files: sent.size };
    } catch (error) {
      await setReadOnly(source, false);
      throw error;
    }
  } finally {
    if (snapshot) await discardSnapshot(snapshot);
    await target.close();
  }
}
