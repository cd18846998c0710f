import { SCHEMES } from '@/constants/colours';
import { PHOTO_EDGE, PHOTO_QUALITY, type PickedFile } from './pickedFile';

const SMALL_ENOUGH = 2 ** 20;

/** A browser cannot compress video. `createImageBitmap` rejects a cut-off photo, which an image element would half draw. */
export async function compressFile(file: PickedFile): Promise<PickedFile> {
  if (file.kind === 'video' || !file.blob || file.blob.size <= SMALL_ENOUGH) return file;
  const bitmap = await createImageBitmap(file.blob);
  const scale = Math.min(1, PHOTO_EDGE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  const pen = Object.assign(canvas.getContext('2d')!, {
    fillStyle: SCHEMES.light.white,
    imageSmoothingQuality: 'high',
  });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return { ...file, blob: await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }) };
}
