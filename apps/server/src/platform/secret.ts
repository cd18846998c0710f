import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { Database } from './database/database';
import { secrets } from './tables';

/** Made on the first start. Of several processes starting at once, one wins and all read its value. */
export async function loadSigningSecret(db: Database): Promise<Uint8Array> {
  await db
    .insert(secrets)
    .values({ name: 'signing', value: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  const [stored] = await db.select().from(secrets).where(eq(secrets.name, 'signing'));
  return Buffer.from(stored!.value, 'hex');
}
