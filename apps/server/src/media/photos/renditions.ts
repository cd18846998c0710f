import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { findSubject, frameAround, type Frame } from './framing';

// Each file is read once, and a cache would hold deleted originals open.
sharp.cache(false);

const WHOLE_EDGE = 2048;
/** A card 360 points wide, at three pixels a point. */
const CARD_WIDTH = 1080;
const CARD_ASPECT = 4 / 3;
const THUMB_WIDTH = 360;
const SKETCH_EDGE = 40;

export const PREVIEW_SIZE = { width: 1200, height: 630 };
/** Chat apps drop a preview image that is larger. */
const PREVIEW_MAX_BYTES = 300_000;

interface Pixels {
  data: Buffer;
  width: number;
  height: number;
}

async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const open = ({ data, width, height }: Pixels) => sharp(data, { raw: { width, height, channels: 3 } });
const shrink = (image: Sharp, edge: number) => image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
const jpeg = (image: Sharp, quality: number) => image.jpeg({ quality }).toBuffer();

const cropped = (pixels: Pixels, frame: Frame, width: number) =>
  open(pixels).extract(frame).resize({ width, withoutEnlargement: true });

/** Upright sRGB pixels. Everything stored is made from these, so no metadata can follow. */
export function decodePicture(source: string | Buffer): Promise<Pixels> {
  // Phones write JPEGs with harmless faults that the default would refuse. A cut-off file still fails.
  const image = sharp(source, { autoOrient: true, failOn: 'error' });
  return pixelsOf(shrink(image, WHOLE_EDGE).flatten({ background: 'white' }).toColourspace('srgb'));
}

export const renderWhole = (pixels: Pixels) => jpeg(open(pixels), 82);

export async function renderCrops(pixels: Pixels) {
  const sketch = await pixelsOf(shrink(open(pixels), SKETCH_EDGE));
  const subject = findSubject(sketch);
  const tiny = await pixelsOf(cropped(sketch, frameAround(subject, sketch, CARD_ASPECT), 32).ensureAlpha());
  return {
    card: await jpeg(cropped(pixels, frameAround(subject, pixels, CARD_ASPECT), CARD_WIDTH), 76),
    thumb: await jpeg(cropped(pixels, frameAround(subject, pixels, 1), THUMB_WIDTH), 76),
    thumbhash: Buffer.from(rgbaToThumbHash(tiny.width, tiny.height, tiny.data)).toString('base64'),
  };
}

/** People centre their own faces, so an avatar needs no search for its subject. */
export const renderAvatar = (pixels: Pixels) => jpeg(open(pixels).resize(THUMB_WIDTH, THUMB_WIDTH), 80);

/** The whole photo over a blur of itself: a crop this wide would cut most horses off at the knees or ears. */
export async function renderPreview(pixels: Pixels): Promise<Buffer> {
  const blur = await pixelsOf(open(pixels).resize(60, 32).blur(2).modulate({ brightness: 0.8 }));
  const { data, width, height } = await pixelsOf(open(pixels).resize({ ...PREVIEW_SIZE, fit: 'inside' }));
  const preview = open(blur)
    .resize(PREVIEW_SIZE)
    .composite([{ input: data, raw: { width, height, channels: 3 } }]);
  for (let quality = 80; ; quality -= 15) {
    const encoded = await jpeg(preview, quality);
    if (encoded.length < PREVIEW_MAX_BYTES || quality <= 20) return encoded;
  }
}
