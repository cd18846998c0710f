import { timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, as a JavaScript date holds, so that a value in a cursor compares equal to its row's. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
