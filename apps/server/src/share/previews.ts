import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { fileName } from '../media/fileNames';
import { decodePicture, renderPreview } from '../media/photos/renditions';
import type { FileStore } from '../platform/files/fileStore';

/**
 * Draws link previews when they are asked for, since most photos are never a shared cover. Anyone may ask, so
 * one is drawn at a time, and those who ask for the same one meanwhile share it.
 */
export function createPreviewer(files: FileStore) {
  const inTurn = pLimit(1);
  const drawing = new Map<string, Promise<Buffer>>();

  const draw = async (key: string) =>
    renderPreview(await decodePicture(await buffer(await files.read(fileName(key, 'whole')))));

  return (coverKey: string): Promise<Buffer> => {
    const preview = drawing.get(coverKey) ?? inTurn(draw, coverKey).finally(() => drawing.delete(coverKey));
    drawing.set(coverKey, preview);
    return preview;
  };
}
