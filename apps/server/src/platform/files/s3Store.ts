import { AwsClient } from 'aws4fetch';
import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import type { Settings } from '../settings';
import { freeBytesAt } from './diskStore';
import { checkedKey, FileStoreUnavailableError, isFileKey, type FileStore } from './fileStore';

/** Keys and dates hold nothing that XML escapes, so a listing needs no parser. */
const elements = (xml: string, name: string) =>
  Array.from(xml.matchAll(new RegExp(`<${name}>(.*?)</${name}>`, 'gs')), (match) => match[1]!);

export function openS3Store({ url, ...credentials }: NonNullable<Settings['s3']>, tempDir: string): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(method: string, path: string, init: RequestInit = {}, alsoAccepted?: number) {
    // Unless told that there can be no redirect, fetch keeps a copy of the whole body in memory.
    const options = { ...init, method, redirect: 'error', window: null } as const;
    const response = await client.fetch(url + path, options).catch((cause: unknown) => {
      throw new FileStoreUnavailableError('The S3 store cannot be reached', { cause });
    });
    if (response.ok || response.status === alsoAccepted) return response;
    const [code = ''] = elements(await response.text(), 'Code');
    throw new FileStoreUnavailableError(`The S3 store answered ${method} with ${response.status} ${code}`);
  }
  const pathOf = (key: string) => `/${checkedKey(key)}`;

  return {
    async put(key, source) {
      const body = 'path' in source ? await openAsBlob(source.path) : new Blob([new Uint8Array(source)]);
      await (await send('PUT', pathOf(key), { body })).arrayBuffer();
    },
    async delete(key) {
      await (await send('DELETE', pathOf(key), {}, 404)).arrayBuffer();
    },
    async size(key) {
      const response = await send('HEAD', pathOf(key), {}, 404);
      return response.ok ? Number(response.headers.get('content-length')) : null;
    },
    async read(key, range) {
      const headers: Record<string, string> = range ? { range: `bytes=${range.start}-${range.end}` } : {};
      const { body } = await send('GET', pathOf(key), { headers });
      return Readable.fromWeb(body as ReadableStream, { objectMode: false });
    },
    async *list() {
      let token: string | undefined;
      do {
        const after = token ? `&continuation-token=${encodeURIComponent(token)}` : '';
        const page = await (await send('GET', `?list-type=2${after}`)).text();
        for (const entry of elements(page, 'Contents')) {
          const [key = '', size, modified = ''] = ['Key', 'Size', 'LastModified'].map(
            (name) => elements(entry, name)[0],
          );
          if (isFileKey(key)) yield { key, bytes: Number(size), modifiedAt: new Date(modified) };
        }
        [token] = elements(page, 'NextContinuationToken');
      } while (token);
    },
    freeBytes: () => freeBytesAt(tempDir),
  };
}
