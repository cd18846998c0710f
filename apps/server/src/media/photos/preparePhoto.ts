import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { fileName } from '../fileNames';
import type { PreparedMedia } from '../preparedMedia';
import type { ReceivedFile } from '../receiving';
import { damaged, tooManyPixels } from '../refusals';
import { runWorker } from '../runWorker';
import { decodePicture, renderAvatar, renderCrops, renderWhole } from './renditions';

/** sharp works on Node's four pool threads. Taking them all would stall file reads and compression. */
const inTurn = pLimit(Math.min(3, availableParallelism()));

const asDamaged = (): never => {
  throw damaged('photo');
};

async function decodeUpload({ folder, path, format }: ReceivedFile) {
  const { width, height } = await sharp(path, { limitInputPixels: false, failOn: 'error' }).metadata().catch(asDamaged);
  if (width * height > MEDIA_LIMITS.photo.pixels) throw tooManyPixels();
  if (format !== 'heic') return decodePicture(path).catch(asDamaged);

  const decoded = join(folder, 'decoded.jpg');
  await runWorker('heic', [path, decoded]).catch(asDamaged);
  return decodePicture(decoded);
}

export const preparePhoto = (file: ReceivedFile, key: string): Promise<PreparedMedia> =>
  inTurn(async () => {
    const pixels = await decodeUpload(file);
    const whole = await renderWhole(pixels);
    const { card, thumb, thumbhash } = await renderCrops(pixels);
    return {
      files: { [fileName(key, 'whole')]: whole, [fileName(key, 'card')]: card, [fileName(key, 'thumb')]: thumb },
      facts: {
        thumbhash,
        width: pixels.width,
        height: pixels.height,
        bytes: whole.length + card.length + thumb.length,
      },
    };
  });

export const prepareAvatar = (file: ReceivedFile): Promise<Buffer> =>
  inTurn(async () => renderAvatar(await decodeUpload(file)));
