import type { MediaItem } from '@horse-marketplace/domain/schemas/media';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { dueFiles, media } from '../media/tables';
import type { TestServer } from './testServer';

export const addressesOf = ({ url, cardUrl, thumbUrl }: MediaItem) => [url, cardUrl, thumbUrl];

export const download = (server: TestServer, url: string, headers?: Record<string, string>) =>
  server.request('GET', new URL(url).pathname, { headers });

export const bytesAt = async (server: TestServer, url: string) => (await download(server, url)).rawPayload;

/** Every trace that an upload can leave. */
export async function everythingStored({ context }: TestServer) {
  const files: string[] = [];
  for await (const { key } of context.files.list()) files.push(key);
  return {
    files: files.sort(),
    rows: await context.db.$count(media),
    due: await context.db.$count(dueFiles),
    scratch: await readdir(context.settings.tempDir),
  };
}

/** The stored red, green and blue at a point given as fractions of the width and height. */
export async function colourAt(picture: Buffer, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(picture, { ignoreIcc: true }).raw().toBuffer({ resolveWithObject: true });
  const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(at, at + 3)];
}

export const colourDistance = (a: number[], b: number[]) => Math.max(...a.map((value, at) => Math.abs(value - b[at]!)));
