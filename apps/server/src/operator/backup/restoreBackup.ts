import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline as connect, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar-stream';
import { users } from '../../accounts/tables';
import { deleteFiles, markFilesDue } from '../../media/dueFiles';
import { withScratchFolder } from '../../media/scratch';
import { dueFiles } from '../../media/tables';
import { countListeners } from '../../platform/bus';
import type { Context } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { isFileKey } from '../../platform/files/fileStore';
import { SetupError } from '../../platform/setupError';
import { CONTENTS, contents, FORMAT, HEADING, heading } from './format';
import { ownedFiles } from './ownedFiles';
import { startLoading } from './rowLoader';

const notABackup = () => new SetupError('That is not a whole backup of a horse marketplace. Nothing was changed.');

/** Refuses a database that a server is using, and one that holds accounts unless there is no `refusal` to give. */
export async function checkTarget({ db, settings }: Context, refusal?: string) {
  // The command's own context is one listener. The embedded database has a lock instead.
  if (settings.databaseUrl && (await countListeners(db)) > 1) {
    throw new SetupError('A server is using the database at DATABASE_URL. Stop every one that does, then try again.');
  }
  if (refusal && (await db.$count(users)) > 0) throw new SetupError(refusal);
}

async function load(context: Context, tx: Transaction, source: Readable, scratch: string, added: string[]) {
  const archive = extract();
  // A fault in any stage destroys the archive, and so is thrown by the loop.
  connect(source, createGunzip(), archive, () => {});
  let headed = false;
  let described: { loader: Awaited<ReturnType<typeof startLoading>>; takenAt: string; unowned: string[] } | undefined;
  let files = 0;

  for await (const entry of archive) {
    const { name, size } = entry.header;
    const [kind, key = ''] = name.split('/');
    if (!headed) {
      if (name !== HEADING) throw notABackup();
      const { format } = heading.parse(JSON.parse(await text(entry)));
      if (format > FORMAT) throw new SetupError('A newer release made this backup. Upgrade, then restore it.');
      headed = true;
    } else if (kind === 'files' && isFileKey(key)) {
      const path = join(scratch, 'file');
      await pipeline(entry, createWriteStream(path));
      // The checksum comes last, so a file that is already there is not overwritten with unchecked bytes.
      const held = await context.files.size(key);
      if (held === null) added.push(key);
      if (held !== size) await context.files.put(key, { path });
      files++;
    } else if (name === CONTENTS) {
      const { schema, ...rest } = contents.parse(JSON.parse(await text(entry)));
      described = { ...rest, loader: await startLoading(tx, schema) };
    } else if (kind === 'rows' && described) {
      await described.loader.add(key, await text(entry));
    } else {
      throw notABackup();
    }
  }
  if (!described) throw notABackup();
  const { loader, takenAt, unowned } = described;
  return { rows: await loader.finish(), files: files - unowned.length, takenAt, unowned };
}

const isDamage = (error: unknown) =>
  error instanceof SyntaxError ||
  (error instanceof Error &&
    (error.name === 'ZodError' ||
      /^Z_/.test((error as NodeJS.ErrnoException).code ?? '') ||
      /^(Invalid tar header|Unexpected end of data)/.test(error.message)));

/** All or nothing: the rows change in one transaction, which commits only once the backup's checksum has passed. */
export async function restoreBackup(context: Context, source: Readable, { replace = false } = {}) {
  const { db, files, clock } = context;
  const inUse = 'This installation already has accounts. Restore into a new one, or add --replace to erase them.';
  await checkTarget(context, replace ? undefined : inUse);
  const earlier = [...(await ownedFiles(db)), ...(await db.select().from(dueFiles)).map(({ name }) => name)];

  const { unwanted, ...restored } = await withScratchFolder(context, (scratch) =>
    db.transaction(async (tx) => {
      const added: string[] = [];
      try {
        const { unowned, ...loaded } = await load(context, tx, source, scratch, added);
        const owned = new Set(await ownedFiles(tx));
        const unwanted = [...new Set([...earlier, ...unowned])].filter((name) => !owned.has(name));
        await markFilesDue(tx, unwanted, clock.now());
        return { ...loaded, unwanted };
      } catch (error) {
        for (const name of added) await files.delete(name);
        throw isDamage(error) ? notABackup() : error;
      }
    }),
  );
  await deleteFiles(context, unwanted);
  return restored;
}
