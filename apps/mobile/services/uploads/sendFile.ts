import { File, UploadType } from 'expo-file-system';
import type { Upload } from './pickedFile';

/** Streams from disk. `fetch` would hold a whole video in memory, and reports no progress. */
export const sendFile = ({ method, url, headers, fields, file, signal, onProgress }: Upload) =>
  new File(file.uri).upload(url, {
    httpMethod: method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    headers,
    signal,
    // A background session on iOS waits for a connection without end, so a failure would never show.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
