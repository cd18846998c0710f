import { sql } from 'drizzle-orm';
import { users } from './tables';

/** True of an account that is neither suspended nor deleted. */
export const inGoodStanding = sql`(${users.suspendedAt} is null and ${users.deletionRequestedAt} is null)`;
