import * as z from 'zod';
import { account, person } from './accounts';
import { conversation, message } from './chat';
import { instant } from './common';
import { ownListing } from './listings';
import { report } from './reports';
import { savedSearch } from './savedSearches';
import { favourite } from './stable';

export const dataExport = z.object({
  exportedAt: instant,
  account,
  listings: z.array(ownListing).describe('With the address of each photo and video'),
  stable: z.array(favourite),
  savedSearches: z.array(savedSearch.pick({ id: true, search: true, createdAt: true })),
  conversations: z.array(
    conversation
      .pick({ id: true, listingId: true, buyerId: true, sellerId: true, horse: true, person: true })
      .extend({ messages: z.array(message) }),
  ),
  blocked: z.array(person),
  reports: z.array(report).describe('Those that you made'),
});

export type DataExport = z.infer<typeof dataExport>;
