import { extname } from 'node:path';
import parseRange from 'range-parser';
import * as z from 'zod';
import { ApiError, notFound } from '../apiError';
import type { Feature } from '../context';
import { isFileKey, type ByteRange } from './fileStore';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.mov': 'video/quicktime',
  '.webm': 'video/webm',
};

const gone = () => notFound('That file is no longer here');

/** The one range asked for. HTTP lets a server answer any other kind of request with the whole file. */
function requestedRange(header: string | undefined, size: number) {
  const ranges = header?.startsWith('bytes=') ? parseRange(size, header, { combine: true }) : undefined;
  if (ranges === -1) {
    const error = new ApiError(416, 'bad_range', 'That range is outside the file');
    error.headers['content-range'] = `bytes */${size}`;
    throw error;
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export const fileRoutes: Feature = async (app, { context: { files } }) => {
  // A file may be deleted between the look at its size and its opening.
  const read = (key: string, range?: ByteRange) =>
    files.read(key, range).catch(async (error: unknown) => {
      throw (await files.size(key)) === null ? gone() : error;
    });

  app.route({
    method: ['GET', 'HEAD'],
    url: '/files/:key',
    schema: { tags: ['Media'], summary: 'A photo or video, or a range of it', params: z.object({ key: z.string() }) },
    async handler({ params: { key }, headers, method }, reply) {
      const type = CONTENT_TYPES[extname(key)];
      const size = type && isFileKey(key) ? await files.size(key) : null;
      if (size === null) throw gone();

      // The bytes under a key never change, so the key is its own entity tag.
      const caching = { etag: `"${key}"`, 'cache-control': 'public, max-age=86400, immutable' };
      if (headers['if-none-match'] === caching.etag) return reply.code(304).headers(caching).send();

      const range = requestedRange(headers.range, size);
      const body = method === 'HEAD' ? undefined : await read(key, range);
      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
      return reply
        .headers({ ...caching, 'content-type': type, 'accept-ranges': 'bytes' })
        .header('content-length', range ? range.end - range.start + 1 : size)
        .send(body);
    },
  });
};
