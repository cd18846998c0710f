import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import type { MediaKind } from '@horse-marketplace/domain/schemas/media';

/** A photo or video on this device. Only a browser has the `blob`. */
export interface PickedFile {
  kind: MediaKind;
  uri: string;
  name?: string;
  blob?: Blob;
  bytes?: number;
  seconds?: number;
}

export interface PickRequest {
  kind: MediaKind;
  /** Capture one, in place of choosing from the library. */
  camera?: boolean;
  most: number;
}

export interface Upload {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  file: PickedFile;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

/** More than the server keeps, and a fraction of what a camera writes. */
export const PHOTO_EDGE = 2400;
export const PHOTO_QUALITY = 0.85;

/** Why a file is past the limits. The server checks again, since a device does not always know. */
export function faultOf({ kind, bytes = 0, seconds = 0 }: PickedFile): string | undefined {
  const { photo, video } = MEDIA_LIMITS;
  if (kind === 'photo') return bytes > photo.bytes ? `A photo can be at most ${photo.bytes / 2 ** 20} MB` : undefined;
  return Math.round(seconds) > video.seconds ? `A video can be at most ${video.seconds} seconds long` : undefined;
}
