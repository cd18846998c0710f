import { open } from 'node:fs/promises';

/** Some phones append data of their own that is not a box, so only these are believed. */
const CONTENT_BOXES = ['mdat', 'moov', 'moof', 'meta'];
const HEADER_BYTES = 8;

/**
 * Whether a HEIC, MP4 or MOV ends inside one of its boxes. Their decoders accept such a file, and give a
 * picture that is half blank or a clip that stops early.
 */
export async function isCutOff(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size: fileSize } = await file.stat();
    for (let at = 0; at + HEADER_BYTES <= fileSize;) {
      const { buffer } = await file.read(Buffer.alloc(16), 0, 16, at);
      // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
      const size = buffer.readUInt32BE(0) === 1 ? Number(buffer.readBigUInt64BE(8)) : buffer.readUInt32BE(0);
      if (size < HEADER_BYTES) return false;
      at += size;
      if (at > fileSize) return CONTENT_BOXES.includes(buffer.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}
