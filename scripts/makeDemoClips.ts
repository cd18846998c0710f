// Makes the demo's clips again, after a change to its drawings or featured horses. Needs ffmpeg on the PATH.
import { inchesToHands } from '@horse-marketplace/domain/height';
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { FEATURED } from '../apps/server/src/demo/featured';
import { composeClip } from '../apps/server/src/demo/pictures/compose';
import { framed } from '../apps/server/src/demo/pictures/svg';

const FOLDER = join(import.meta.dirname, '../apps/server/demo-clips');
const PIXELS_WIDE = 640;
const STRIDES = 6;
const FRAMES_PER_STRIDE = 16;
const INPUT = '-v error -y -f image2pipe -framerate 24 -i -';
// H.264 in 4:2:0, with its index first, is what every phone and browser can stream.
const OUTPUT = '-c:v libx264 -profile:v main -pix_fmt yuv420p -preset veryslow -crf 29 -movflags +faststart -bitexact';

mkdirSync(FOLDER, { recursive: true });
for (const [key, { horse, clip }] of FEATURED) {
  if (!clip) continue;
  const drawings = composeClip(
    { ...horse, heightHands: inchesToHands(horse.inches) },
    clip,
    STRIDES,
    FRAMES_PER_STRIDE,
  );
  const frames = await Promise.all(
    drawings.map((drawing) =>
      sharp(Buffer.from(framed(drawing, PIXELS_WIDE)))
        .png()
        .toBuffer(),
    ),
  );
  const file = join(FOLDER, `${key}.mp4`);
  execFileSync('ffmpeg', [...`${INPUT} ${OUTPUT}`.split(' '), file], { input: Buffer.concat(frames) });
  console.log(file);
}
