import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Transaction } from '../../platform/database/database';
import { packagePath } from '../../platform/paths';

/** What drizzle-kit records of the schema beside each migration. */
interface SchemaRecord {
  tables: Record<string, TableRecord>;
}

interface TableRecord {
  name: string;
  columns: Record<string, { name: string; identity?: object }>;
  foreignKeys: Record<string, { tableTo: string }>;
}

function inReferenceOrder({ tables }: SchemaRecord) {
  const seen = new Set<string>();
  function visit(name: string): TableRecord[] {
    if (seen.has(name)) return [];
    seen.add(name);
    const table = tables[`public.${name}`]!;
    return [...Object.values(table.foreignKeys).flatMap(({ tableTo }) => visit(tableTo)), table];
  }
  return Object.values(tables).flatMap(({ name }) => visit(name));
}

/** Every schema that a release has had, oldest first. A table comes after those that it refers to. */
export function readSchemas(migrationsFolder = packagePath('migrations')) {
  const meta = join(migrationsFolder, 'meta');
  const records = readdirSync(meta)
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort();
  return readMigrationFiles({ migrationsFolder }).map((migration, index) => ({
    id: migration.folderMillis,
    statements: migration.sql,
    tables: inReferenceOrder(JSON.parse(readFileSync(join(meta, records[index]!), 'utf8')) as SchemaRecord),
  }));
}

export type Schema = ReturnType<typeof readSchemas>[number];

export async function applySchemas(tx: Transaction, schemas: Schema[]) {
  for (const statement of schemas.flatMap(({ statements }) => statements)) await tx.execute(sql.raw(statement));
}
