import { and, eq, gt, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { fromNow, HOUR } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Queryable, Transaction } from '../platform/database/database';
import { dueFiles } from './tables';

/** How long new files may wait for their row before they count as left behind by a stopped process. */
const UNCLAIMED_FOR_MS = HOUR;
const PARALLEL_DELETES = 8;

export type NewFiles = Record<string, Buffer | { path: string }>;

// One parameter for any number of names, where a large yard's would pass PostgreSQL's limit on parameters.
const asArray = (names: string[]) => sql`${sql.param(names)}::text[]`;
const named = (names: string[]) => eq(dueFiles.name, sql`any(${asArray(names)})`);

/** Call this in the transaction that drops the files' owner, and `deleteFiles` once it has committed. */
export async function markFilesDue(db: Queryable, names: string[], dueAt: Date) {
  if (names.length === 0) return;
  await db
    .insert(dueFiles)
    .select(sql`select unnest(${asArray(names)}), ${dueAt.toISOString()}::timestamptz`)
    .onConflictDoUpdate({ target: dueFiles.name, set: { dueAt } });
}

/** Deletes files that are marked as due. One that the store cannot delete stays marked, for the sweep. */
export async function deleteFiles({ db, files, log }: Context, names: string[]) {
  const deleted: string[] = [];
  const inTurn = pLimit(PARALLEL_DELETES);
  async function tryToDelete(name: string) {
    try {
      await files.delete(name);
      deleted.push(name);
    } catch (error) {
      log.warn({ err: error }, 'A file could not be deleted, and will be tried again');
    }
  }
  await Promise.all(names.map((name) => inTurn(tryToDelete, name)));
  if (deleted.length > 0) await db.delete(dueFiles).where(named(deleted));
}

export async function deleteDueFiles(context: Context) {
  const due = await context.db.select().from(dueFiles).where(lte(dueFiles.dueAt, context.clock.now()));
  await deleteFiles(
    context,
    due.map(({ name }) => name),
  );
}

/**
 * Stores files so that no failure or kill leaves them behind: they are marked for deletion before they are
 * written, and `commit` calls `keep` in the transaction that gives them an owner. Otherwise they are deleted.
 */
export async function storeFiles<Result>(
  context: Context,
  files: NewFiles,
  commit: (keep: (tx: Transaction) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = context;
  const names = Object.keys(files);
  await markFilesDue(db, names, fromNow(clock, UNCLAIMED_FOR_MS));

  let kept = false;
  async function keep(tx: Transaction) {
    const claimed = await tx
      .delete(dueFiles)
      .where(and(named(names), gt(dueFiles.dueAt, clock.now())))
      .returning();
    if (claimed.length < names.length) throw new Error('The files took so long to store that they were swept');
    kept = true;
  }

  try {
    const writes = await Promise.allSettled(Object.entries(files).map(([name, file]) => context.files.put(name, file)));
    for (const write of writes) if (write.status === 'rejected') throw write.reason;
    return await commit(keep);
  } catch (error) {
    kept = false;
    throw error;
  } finally {
    if (!kept) {
      // A commit whose reply was lost looks like a failure, so only the marks can say which files have no owner.
      const unowned = await db.update(dueFiles).set({ dueAt: clock.now() }).where(named(names)).returning();
      await deleteFiles(
        context,
        unowned.map(({ name }) => name),
      );
    }
  }
}
