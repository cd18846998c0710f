import * as z from 'zod';
import { id } from './common';

export const mediaKind = z.enum(['photo', 'video'], 'Kind must be photo or video');

/** A listing's first photo, as cards and rows show it. */
export const cover = z.object({
  cardUrl: z.string().describe('4:3, cropped around its subject'),
  thumbUrl: z.string().describe('A small square, cropped around its subject'),
  thumbhash: z.string().describe('Base64'),
});

/** For a video, `cardUrl`, `thumbUrl` and `thumbhash` are of its poster. */
export const mediaItem = cover.extend({
  id,
  kind: mediaKind,
  url: z.string().describe('The whole photo, uncropped, or the video'),
  position: z.int(),
  width: z.int(),
  height: z.int(),
  durationSec: z.int().nullable(),
});

const BAD_POSITION = 'Position must be a whole number, 0 to 999';

/** The fields sent beside an uploaded file. A form sends each as text. */
export const uploadFields = z.object({
  id: id.optional().describe("The client's own id for the item, so that a retry is harmless"),
  listingId: id,
  kind: mediaKind.optional(),
  position: z.coerce.number(BAD_POSITION).int(BAD_POSITION).min(0, BAD_POSITION).max(999, BAD_POSITION).optional(),
});

export type UploadFields = z.infer<typeof uploadFields>;
export type MediaKind = z.infer<typeof mediaKind>;
export type Cover = z.infer<typeof cover>;
export type MediaItem = z.infer<typeof mediaItem>;
