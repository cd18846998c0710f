import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaKind } from '@horse-marketplace/domain/schemas/media';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ApiError, invalid } from '../platform/apiError';
import type { Context } from '../platform/context';
import { formatOf, SIGNATURE_BYTES, type FileFormat } from './fileFormat';
import { diskFull, notMedia, tooLarge, wrongKind } from './refusals';

/** Left free for the database, which shares the disk. */
const DISK_RESERVE_BYTES = 512 * 1024 * 1024;
const CHECK_DISK_EVERY_BYTES = 8 * 1024 * 1024;

// The parser's own limit on a file is set beyond ours, which depends on the kind of file.
const FORM_LIMITS = { fileSize: 2 * MEDIA_LIMITS.video.bytes, fields: 20, fieldSize: 200, parts: 30 };

export interface ReceivedFile {
  /** A private folder that holds the file, and has room for what is made from it. */
  folder: string;
  path: string;
  format: FileFormat;
  kind: MediaKind;
}

const kindOf = (format: FileFormat): MediaKind => (format === 'video' ? 'video' : 'photo');

async function checkRoomFor({ files }: Context, bytes: number) {
  // A video is copied once to clean it, and once more into the store.
  if ((await files.freeBytes()) - 2 * bytes < DISK_RESERVE_BYTES) throw diskFull();
}

/** Writes the file as it arrives, and stops at the first byte that shows it cannot be accepted. */
async function saveFile(context: Context, source: AsyncIterable<Buffer>, folder: string, only?: MediaKind) {
  let head = Buffer.alloc(0);
  let format: FileFormat | undefined;

  async function* checked() {
    let bytes = 0;
    let nextDiskCheck = 0;
    for await (const chunk of source) {
      bytes += chunk.length;
      if (!format) {
        head = Buffer.concat([head, chunk]);
        format = formatOf(head);
        if (!format && head.length >= SIGNATURE_BYTES) throw notMedia();
      }
      const kind = format && kindOf(format);
      if (kind && only && kind !== only) throw wrongKind(kind, only);
      if (kind && bytes > MEDIA_LIMITS[kind].bytes) throw tooLarge(kind);
      if (bytes > nextDiskCheck) {
        nextDiskCheck = bytes + CHECK_DISK_EVERY_BYTES;
        await checkRoomFor(context, nextDiskCheck);
      }
      yield chunk;
    }
  }

  const path = join(folder, 'original');
  await pipeline(checked(), createWriteStream(path));
  if (!format) throw notMedia();
  return { folder, path, format, kind: kindOf(format) };
}

/** Reads a multipart form with one file into `folder`. Its fields may come before or after the file. */
export async function receiveUpload(context: Context, request: FastifyRequest, folder: string, only?: MediaKind) {
  if (!request.isMultipart()) throw new ApiError(415, 'not_multipart', 'Send the file as multipart/form-data');
  const fields: Record<string, unknown> = {};
  let file: ReceivedFile | undefined;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else if (file) throw invalid({ file: 'Send one file at a time' });
      else file = await saveFile(context, part.file, folder, only);
    }
  } catch (error) {
    // Many clients read no reply until they have sent everything, so the rest is taken and dropped.
    request.raw.unpipe().resume();
    const isDiskFault = error instanceof Error && 'syscall' in error;
    if (error instanceof ApiError || isDiskFault) throw error;
    throw invalid({ file: 'The upload was cut off or malformed. Try again' });
  }
  if (!file) throw invalid({ file: 'Choose a file to upload' });
  return { fields, file };
}
