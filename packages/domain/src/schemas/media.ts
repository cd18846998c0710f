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

export type MediaKind = z.infer<typeof mediaKind>;
export type Cover = z.infer<typeof cover>;
export type MediaItem = z.infer<typeof mediaItem>;
