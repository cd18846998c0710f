import type { PickedFile, PickRequest } from './pickedFile';

const ACCEPTED = { photo: 'image/jpeg,image/png,image/webp,.heic,.heif', video: 'video/mp4,video/webm,.mov' };

/** A recording made in a browser has no length in its header. The server measures that, and whatever else fails here. */
const secondsOf = (uri: string) =>
  new Promise<number | undefined>((resolve) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = video.onerror = () =>
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    video.src = uri;
  });

/** A plain file input: expo-image-picker drops the whole choice for one file of unknown type, as HEIC is on Windows. */
export async function pickFiles({ kind, camera, most }: PickRequest): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept: ACCEPTED[kind],
    multiple: most > 1,
  });
  if (camera) input.setAttribute('capture', 'environment');
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    document.body.appendChild(input).click();
  });
  input.remove();

  return Promise.all(
    Array.from(input.files ?? [], async (blob) => {
      const uri = URL.createObjectURL(blob);
      const seconds = kind === 'video' ? await secondsOf(uri) : undefined;
      return { kind, uri, blob, name: blob.name, bytes: blob.size, seconds };
    }),
  );
}
