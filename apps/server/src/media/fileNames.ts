import type { MediaKind } from '@horse-marketplace/domain/schemas/media';
import { randomBytes } from 'node:crypto';

const SUFFIXES = {
  whole: '.jpg',
  card: '-card.jpg',
  thumb: '-thumb.jpg',
  mp4: '.mp4',
  webm: '.webm',
  converted: '-h264.mp4',
  avatar: '-avatar.jpg',
} as const;

type FileRole = keyof typeof SUFFIXES;
export type VideoFile = 'mp4' | 'webm' | 'converted';

const ROLES: Record<MediaKind, FileRole[]> = {
  photo: ['whole', 'card', 'thumb'],
  video: ['mp4', 'webm', 'converted', 'card', 'thumb'],
};

/** Files are served without a sign-in, so an address must be impossible to guess. */
export const newMediaKey = (): string => randomBytes(16).toString('hex');

export const fileName = (key: string, role: FileRole): string => key + SUFFIXES[role];

/** Every name that an item can have in the store, whether or not it is there now. */
export const fileNamesOf = ({ key, kind }: { key: string; kind: MediaKind }): string[] =>
  ROLES[kind].map((role) => fileName(key, role));
