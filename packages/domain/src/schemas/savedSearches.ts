import * as z from 'zod';
import { id, instant } from './common';
import { search } from './search';

export const newSavedSearch = z.object({ search });

export const savedSearch = z.object({
  id,
  search,
  newCount: z.int().describe('Matches first published since this search was saved or last opened'),
  total: z.int(),
  createdAt: instant,
});

export const savedSearchList = z.object({ items: z.array(savedSearch) });

export type SavedSearch = z.infer<typeof savedSearch>;
