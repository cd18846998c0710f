import { and, eq, sql } from 'drizzle-orm';
import { execFile } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { writeListings } from '../../listings/writing';
import { DAY, fromNow, MINUTE } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { markFilesDue, storeFiles } from '../dueFiles';
import { fileName } from '../fileNames';
import { refreshMediaSummary } from '../gallery';
import { withScratchFolder } from '../scratch';
import { media, type MediaRow } from '../tables';

const TIME_LIMIT_MS = 30 * MINUTE;
/** Apps may hold the address of the first file for as long as files are cached. */
const KEEP_REPLACED_MS = DAY;

const FIT_1080P = "scale='min(1920,iw)':'min(1920,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";
const TO_H264 = [
  ['-vf', FIT_1080P, '-pix_fmt', 'yuv420p', '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-vsync', 'vfr'],
  ['-c:a', 'aac', '-ac', '2', '-map_metadata', '-1', '-movflags', '+faststart', '-threads', '2'],
].flat();

async function ffmpeg(args: string[], signal: AbortSignal) {
  const options = { signal, timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL' } as const;
  const running = promisify(execFile)('ffmpeg', ['-nostdin', '-loglevel', 'fatal', ...args], options);
  if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
  return (await running).stdout;
}

const canEncodeH264 = (signal: AbortSignal) =>
  ffmpeg(['-encoders'], signal).then(
    (encoders) => encoders.includes('libx264'),
    () => false,
  );

async function convert(context: Context, { id, key, videoFile }: MediaRow, folder: string, signal: AbortSignal) {
  const first = fileName(key, videoFile!);
  const [source, target] = [join(folder, first), join(folder, 'converted.mp4')];
  await pipeline(await context.files.read(first), createWriteStream(source));

  try {
    await ffmpeg(['-i', source, ...TO_H264, target], signal);
  } catch (error) {
    if (signal.aborted) return;
    context.log.warn({ err: error, mediaId: id }, 'A video could not be converted, and stays as it is');
    await context.db.update(media).set({ awaitsConversion: false }).where(eq(media.id, id));
    return;
  }

  const growth = (await stat(target)).size - (await stat(source)).size;
  await storeFiles(context, { [fileName(key, 'converted')]: { path: target } }, (keep) =>
    writeListings(context, async (write) => {
      const { tx } = write;
      const [stillThere] = await tx
        .update(media)
        .set({ videoFile: 'converted', awaitsConversion: false, bytes: sql`${media.bytes} + ${growth}` })
        .where(and(eq(media.id, id), eq(media.key, key)))
        .returning({ listingId: media.listingId });
      if (!stillThere) return;
      await refreshMediaSummary(write, stillThere.listingId);
      await keep(tx);
      await markFilesDue(tx, [first], fromNow(context.clock, KEEP_REPLACED_MS));
    }),
  );
}

/** Converts waiting videos to H.264 and AAC, one at a time. With no system ffmpeg they wait until there is one. */
export async function convertWaitingVideos(context: Context, signal: AbortSignal) {
  const waiting = await context.db
    .select()
    .from(media)
    .where(eq(media.awaitsConversion, true))
    .orderBy(media.createdAt);
  if (waiting.length === 0 || !(await canEncodeH264(signal))) return;
  for (const video of waiting) {
    if (signal.aborted) return;
    await withScratchFolder(context, (folder) => convert(context, video, folder, signal)).catch((error: unknown) =>
      context.log.warn({ err: error, mediaId: video.id }, 'A video conversion will be tried again'),
    );
  }
}
