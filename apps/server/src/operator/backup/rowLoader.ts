import { sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/database';
import { SetupError } from '../../platform/setupError';
import { applySchemas, readSchemas } from './schema';

/**
 * Replaces all the rows of a migrated database. The tables are made again as they were at `schemaId`, and
 * `finish` runs the later migrations over the loaded rows, just as an upgrade would have done.
 */
export async function startLoading(tx: Transaction, schemaId: number, schemas = readSchemas()) {
  const position = schemas.findIndex(({ id }) => id === schemaId);
  if (position < 0) throw new SetupError('A newer release made this backup. Upgrade, then restore it.');

  const names = schemas.at(-1)!.tables.map(({ name }) => sql.identifier(name));
  await tx.execute(sql`drop table ${sql.join(names, sql`, `)}`);
  await applySchemas(tx, schemas.slice(0, position + 1));

  let rows = 0;
  return {
    async add(table: string, json: string) {
      const name = sql.identifier(table);
      const { rowCount } = await tx.execute(
        sql`insert into ${name} overriding system value
            select * from jsonb_populate_recordset(null::${name}, ${json}::jsonb)`,
      );
      rows += rowCount ?? 0;
    },

    /** Gives the number of rows loaded. */
    async finish() {
      for (const { name: table, columns } of schemas[position]!.tables) {
        for (const { name } of Object.values(columns).filter(({ identity }) => identity)) {
          await tx.execute(
            sql`select setval(pg_get_serial_sequence(${table}, ${name}), max(${sql.identifier(name)}))
                from ${sql.identifier(table)}`,
          );
        }
      }
      await applySchemas(tx, schemas.slice(position + 1));
      return rows;
    },
  };
}
