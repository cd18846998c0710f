import { sql, type Column } from 'drizzle-orm';

/** For a prepared query that pages newest first: the rows past the place given as `moment` and `id`. */
export const olderThanPlace = (moment: Column, id: Column) =>
  sql`(${moment}, ${id}) < (${sql.placeholder('moment')}::timestamptz, ${sql.placeholder('id')}::uuid)`;

/** A place ahead of every row, so that the first page needs no query of its own. */
export const FIRST_PLACE = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;
