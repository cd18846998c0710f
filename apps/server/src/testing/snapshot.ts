import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { packagePath } from '../platform/paths';

/** A migrated, empty database as a tar file. It is named after what made it, so runs can share it. */
export async function migratedSnapshot(): Promise<string> {
  const config = { migrationsFolder: packagePath('migrations') };
  const engine = readFileSync(packagePath('../../node_modules/@electric-sql/pglite/package.json'));
  const name = createHash('sha256')
    .update(engine)
    .update(JSON.stringify(readMigrationFiles(config)))
    .digest('hex');
  const path = packagePath('../../.cache/databases', `${name.slice(0, 16)}.tar`);
  if (existsSync(path)) return path;

  const database = await PGlite.create();
  await migrate(drizzle(database), config);
  const tar = await database.dumpDataDir('none');
  await database.close();

  const unfinished = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(unfinished, Buffer.from(await tar.arrayBuffer()));
  await rename(unfinished, path);
  return path;
}
