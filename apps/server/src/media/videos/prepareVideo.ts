import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { fileName } from '../fileNames';
import { decodePicture, renderCrops } from '../photos/renditions';
import type { PreparedMedia } from '../preparedMedia';
import type { ReceivedFile } from '../receiving';
import { damaged, tooLong, unsupportedCodec } from '../refusals';
import { runWorker } from '../runWorker';
import type { VideoOutcome } from './cleanVideo';

const inTurn = pLimit(2);

const REFUSALS = { tooLong, unsupportedCodec, damaged: () => damaged('video') };
const PLAIN_POSTER = { data: Buffer.alloc(64 * 48 * 3, 32), width: 64, height: 48 };

export const prepareVideo = ({ folder, path }: ReceivedFile, key: string): Promise<PreparedMedia> =>
  inTurn(async () => {
    const [cleaned, poster] = [join(folder, 'cleaned'), join(folder, 'poster.png')];
    const printed = await runWorker('video', [path, cleaned, poster]);
    const outcome = JSON.parse(printed.slice(printed.lastIndexOf('\n'))) as VideoOutcome;
    if ('refusal' in outcome) throw REFUSALS[outcome.refusal]();

    const { container, hasPoster, playsEverywhere, ...measures } = outcome;
    const { card, thumb, thumbhash } = await renderCrops(hasPoster ? await decodePicture(poster) : PLAIN_POSTER);
    const bytes = (await stat(cleaned)).size + card.length + thumb.length;
    return {
      files: {
        [fileName(key, container)]: { path: cleaned },
        [fileName(key, 'card')]: card,
        [fileName(key, 'thumb')]: thumb,
      },
      facts: { ...measures, thumbhash, bytes, videoFile: container, awaitsConversion: !playsEverywhere },
    };
  });
