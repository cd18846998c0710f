import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaKind } from '@horse-marketplace/domain/schemas/media';
import { ApiError } from '../platform/apiError';

const MIB = 1024 * 1024;
const { photo, video } = MEDIA_LIMITS;

const refusal = (status: number, code: string, message: string) =>
  new ApiError(status, code, message, { file: message });

export const notMedia = () =>
  refusal(415, 'unsupported_file', 'Choose a photo (JPEG, PNG, WebP or HEIC) or a video (MP4, MOV or WebM)');

export const wrongKind = (found: MediaKind, wanted: MediaKind) =>
  refusal(415, 'wrong_kind', `That file is a ${found}, not a ${wanted}`);

export const damaged = (kind: MediaKind) =>
  refusal(400, 'damaged_file', `That ${kind} is damaged or cut off. Try another copy of it`);

export const tooLarge = (kind: MediaKind) =>
  refusal(413, 'file_too_large', `A ${kind} can be at most ${MEDIA_LIMITS[kind].bytes / MIB} MB`);

export const tooManyPixels = () =>
  refusal(413, 'too_many_pixels', `A photo can be at most ${photo.pixels / 1_000_000} megapixels`);

export const tooLong = () => refusal(413, 'video_too_long', `A video can be at most ${video.seconds} seconds long`);

export const unsupportedCodec = () =>
  refusal(415, 'unsupported_file', "That video's picture or sound cannot be read. Save it as an H.264 MP4");

export const tooMany = (kind: MediaKind) =>
  refusal(409, 'too_many', `A listing can have at most ${MEDIA_LIMITS[kind].count} ${kind}s`);

export const overQuota = () =>
  refusal(413, 'storage_full', 'Your storage is full. Delete some photos, videos or listings first');

export const diskFull = () => refusal(507, 'disk_full', 'There is no room for uploads just now. Try again later');
