import type { MediaItem } from '@horse-marketplace/domain/schemas/media';
import type { VideoFile } from './fileNames';

/** The part of a photo's or video's row that replies are made from. */
export interface ShownMedia extends Omit<MediaItem, 'url' | 'cardUrl' | 'thumbUrl'> {
  key: string;
  videoFile: VideoFile | null;
}
