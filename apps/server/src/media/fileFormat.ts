export type FileFormat = 'picture' | 'heic' | 'video';

/** How many of a file's first bytes `formatOf` needs. */
export const SIGNATURE_BYTES = 12;

/** The first match decides. HEIC and AVIF share their container with MP4, so they are told apart by brand. */
const SIGNATURES: [RegExp, FileFormat | undefined][] = [
  [/^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP)/s, 'picture'],
  [/^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s, 'heic'],
  [/^.{4}ftyp(avi[fs]|M4A )/s, undefined],
  [/^(.{4}ftyp|\0.{3}(moov|wide)|\x1aE\xdf\xa3)/s, 'video'],
];

/** Names and declared types are often wrong, so only the bytes are believed. */
export function formatOf(head: Buffer): FileFormat | undefined {
  const text = head.toString('latin1', 0, SIGNATURE_BYTES);
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1];
}
