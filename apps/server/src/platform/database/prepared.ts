import type { Queryable } from './database';

interface Statement<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>;
}

/**
 * A frequent query, written once for each handle and planned once for each connection: for a join, those
 * two cost more than running it. `values` fills its `sql.placeholder`s, and `name` must be its alone.
 */
export function prepared<Rows>(name: string, build: (db: Queryable) => { prepare(name: string): Statement<Rows> }) {
  const statements = new WeakMap<Queryable, Statement<Rows>>();
  return (db: Queryable, values: Record<string, unknown> = {}): Promise<Rows> => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}
