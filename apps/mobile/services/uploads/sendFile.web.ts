import type { Upload } from './pickedFile';

/** `fetch` reports no progress. */
export const sendFile = ({ method, url, headers, fields, file, signal, onProgress }: Upload) =>
  new Promise<{ status: number; body: string }>((resolve, reject) => {
    signal?.throwIfAborted();
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', file.blob as Blob, file.kind);

    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = reject;
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
