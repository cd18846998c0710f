import { isNotNull } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { fileName } from '../../media/fileNames';
import { media } from '../../media/tables';
import type { Queryable } from '../../platform/database/database';

/** The name of each file that a row points at. */
export async function ownedFiles(db: Queryable): Promise<string[]> {
  const items = await db.select({ key: media.key, videoFile: media.videoFile }).from(media);
  const avatars = await db.select({ name: users.avatarKey }).from(users).where(isNotNull(users.avatarKey));
  return [
    ...items.flatMap(({ key, videoFile }) =>
      ([videoFile ?? 'whole', 'card', 'thumb'] as const).map((role) => fileName(key, role)),
    ),
    ...avatars.map(({ name }) => name!),
  ];
}
