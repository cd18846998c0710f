import { sql } from 'drizzle-orm';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import type { Context } from '../platform/context';
import { packagePath } from '../platform/paths';
import type { Environment } from '../platform/settings';

/** Runs the built command with no settings but those given. */
export async function command(env: Environment, args: string[], input?: Buffer) {
  const child = spawn(process.execPath, [packagePath('dist/main.js'), ...args], { env });
  child.stdin.on('error', () => {}).end(input);
  const [bytes, errors, [code]] = await Promise.all([buffer(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code, bytes, output: bytes.toString(), errors };
}

/** Every row of every table that the database has, and a hash of every file. It shares no code with a backup. */
export async function contentsOf({ db, files }: Context) {
  const tables: Record<string, string[]> = {};
  const listed = await db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of listed.rows) {
    const { rows } = await db.execute(sql`select * from ${sql.identifier(tablename)}`);
    tables[tablename] = rows.map((row) => JSON.stringify(row)).sort();
  }
  const hashes: Record<string, string> = {};
  for await (const { key } of files.list()) {
    hashes[key] = createHash('sha256')
      .update(await buffer(await files.read(key)))
      .digest('hex');
  }
  return { tables, files: hashes };
}
