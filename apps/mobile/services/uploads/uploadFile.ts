import { ApiError } from '@/services/api/ApiError';
import { decodeReply } from '@/services/api/transport';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/createServices';
import { compressFile } from './compressFile';
import type { PickedFile, Upload } from './pickedFile';
import { sendFile } from './sendFile';

/** What this device cannot compress, the server may still read, and if not it says why. */
export const prepareFile = (file: PickedFile) => compressFile(file).catch(() => file);

/** Long enough for the server to check a video after its last byte. */
const STALLED_AFTER_MS = 60_000;

/** An upload may take any time while it moves, but a dead connection can hang without ever failing. */
async function sendUnlessStalled(clock: Clock, { signal, onProgress, ...upload }: Upload) {
  if (signal?.aborted) throw ApiError.unanswered('dropped');
  const request = new AbortController();
  const abort = () => request.abort();
  let stopWaiting = clock.after(STALLED_AFTER_MS, abort);
  signal?.addEventListener('abort', abort);
  try {
    return await sendFile({
      ...upload,
      signal: request.signal,
      onProgress(done) {
        stopWaiting();
        stopWaiting = clock.after(STALLED_AFTER_MS, abort);
        onProgress?.(done);
      },
    });
  } catch {
    throw ApiError.unanswered(request.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    stopWaiting();
    signal?.removeEventListener('abort', abort);
  }
}

/** Uploads as the signed-in person. Rejects only with an ApiError. */
export const uploadFile = <Reply>(
  { api, baseUrl, clock }: Services,
  path: string,
  upload: Omit<Upload, 'url' | 'headers'>,
) =>
  api.withToken(async (token) => {
    const headers = { authorization: `Bearer ${token}` };
    const { status, body } = await sendUnlessStalled(clock, { ...upload, url: baseUrl + path, headers });
    return decodeReply(status, body) as Reply;
  });
