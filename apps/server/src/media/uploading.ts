import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaKind, UploadFields } from '@horse-marketplace/domain/schemas/media';
import { eq, sql, sum } from 'drizzle-orm';
import { listings } from '../listings/tables';
import { editableListing, writeListings } from '../listings/writing';
import { conflict } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database/database';
import { storeFiles } from './dueFiles';
import { newMediaKey } from './fileNames';
import { refreshMediaSummary } from './gallery';
import { preparePhoto } from './photos/preparePhoto';
import type { ReceivedFile } from './receiving';
import { overQuota, tooMany, wrongKind } from './refusals';
import { media, type MediaRow } from './tables';
import { prepareVideo } from './videos/prepareVideo';

/** Throws unless the listing can take the item. A repeat of an upload gives the row that it made before. */
async function checkPlace(db: Queryable, sellerId: string, { id, listingId }: UploadFields, kind: MediaKind) {
  const listing = await editableListing(db, listingId, sellerId);
  const [earlier] = id ? await db.select().from(media).where(eq(media.id, id)) : [];
  if (earlier?.listingId === listingId) return earlier;
  if (earlier) throw conflict('id_taken', 'That id is already in use');
  if (listing[`${kind}Count`] >= MEDIA_LIMITS[kind].count) throw tooMany(kind);
  return undefined;
}

async function bytesStoredBy(db: Queryable, sellerId: string): Promise<number> {
  const [stored] = await db
    .select({ bytes: sum(media.bytes) })
    .from(media)
    .innerJoin(listings, eq(listings.id, media.listingId))
    .where(eq(listings.sellerId, sellerId));
  return Number(stored?.bytes ?? 0);
}

export async function addMedia(
  context: Context,
  sellerId: string,
  fields: UploadFields,
  file: ReceivedFile,
): Promise<MediaRow> {
  const { id, listingId } = fields;
  const { kind } = file;
  if (fields.kind && fields.kind !== kind) throw wrongKind(kind, fields.kind);

  // Checked first to spare the work, and again in the transaction, where parallel uploads cannot both pass.
  const repeat = await checkPlace(context.db, sellerId, fields, kind);
  if (repeat) return repeat;

  const key = newMediaKey();
  const { files, facts } = await (kind === 'photo' ? preparePhoto : prepareVideo)(file, key);
  const last = sql`(select coalesce(max(position) + 1, 0) from ${media} where ${media.listingId} = ${listingId})`;

  return storeFiles(context, files, (keep) =>
    writeListings(context, async (write) => {
      const { tx, stamp } = write;
      const repeat = await checkPlace(tx, sellerId, fields, kind);
      if (repeat) return repeat;
      if ((await bytesStoredBy(tx, sellerId)) + facts.bytes > context.settings.storageQuotaBytes) throw overQuota();

      const [row] = await tx
        .insert(media)
        .values({ ...facts, id, listingId, kind, key, position: fields.position ?? last, createdAt: stamp.updatedAt })
        .returning();
      await refreshMediaSummary(write, listingId);
      await keep(tx);
      return row!;
    }),
  );
}
