import type { NewFiles } from './dueFiles';
import type { media } from './tables';

/** A photo or video that is ready to store: its files, and what its row says of them. */
export interface PreparedMedia {
  files: NewFiles;
  facts: Omit<typeof media.$inferInsert, 'id' | 'listingId' | 'kind' | 'position' | 'key' | 'createdAt'>;
}
