import decode from 'heic-decode';
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { isCutOff } from '../isCutOff';

const MAX_SEGMENT_BYTES = 0xffff;

/** Labels a JPEG's pixels with a colour profile. sharp can only convert to one, which would shift the colours. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const label = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  const length = label.length - 2 + profile.length;
  if (length > MAX_SEGMENT_BYTES) return jpeg;
  label.writeUInt16BE(length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), label, profile, jpeg.subarray(2)]);
}

// Turns a HEIC, which sharp cannot decode, into an upright JPEG in the same colour space.
const [source, target] = process.argv.slice(2) as [string, string];
if (await isCutOff(source)) throw new Error('The file is cut off');
const buffer = await readFile(source);
const { icc } = await sharp(buffer).metadata();
const { width, height, data } = await decode({ buffer });
const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
  .flatten({ background: 'white' })
  .jpeg({ quality: 97, chromaSubsampling: '4:4:4', optimiseCoding: false })
  .toBuffer();
await writeFile(target, icc ? withProfile(jpeg, icc) : jpeg);
