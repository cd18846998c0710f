import { ApiError } from '@/services/api/ApiError';
import { decodeReply } from '@/services/api/transport';
import type { Services } from '@/services/createServices';
import { compressFile } from './compressFile';
import type { PickedFile, Upload } from './pickedFile';
import { sendFile } from './sendFile';

/** What this device cannot compress, the server may still read, and if not it says why. */
export const prepareFile = (file: PickedFile) => compressFile(file).catch(() => file);

/** Uploads as the signed-in person. Rejects only with an ApiError. */
export const uploadFile = <Reply>({ api, baseUrl }: Services, path: string, upload: Omit<Upload, 'url' | 'headers'>) =>
  api.withToken(async (token) => {
    const headers = { authorization: `Bearer ${token}` };
    const { status, body } = await sendFile({ ...upload, url: baseUrl + path, headers }).catch(() => {
      throw ApiError.unanswered('unreachable');
    });
    return decodeReply(status, body) as Reply;
  });
