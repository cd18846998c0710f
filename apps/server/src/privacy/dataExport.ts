import type { Message } from '@horse-marketplace/domain/schemas/chat';
import type { DataExport } from '@horse-marketplace/domain/schemas/privacy';
import { searchFromParams } from '@horse-marketplace/domain/search/params';
import { eq, getTableColumns, gt } from 'drizzle-orm';
import type { Caller } from '../accounts/tokens';
import { readAccount } from '../accounts/views';
import { readBlocked } from '../chat/blocks';
import { conversations, messages } from '../chat/tables';
import { isParty, conversationReader, toMessage } from '../chat/views';
import { readSellerList } from '../listings/sellerList';
import { readOwnReports } from '../moderation/reporting';
import type { Context } from '../platform/context';
import { readSavedSearches } from '../search/savedSearches';
import { readFavourites } from '../stable/views';

async function allListings(context: Context, sellerId: string) {
  const listings: DataExport['listings'] = [];
  let cursor: string | undefined;
  do {
    const page = await readSellerList(context, sellerId, { cursor, limit: 500 });
    listings.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return listings;
}

// An empty one would tell a seller of a buyer who never wrote.
const readStarted = conversationReader('started_conversations', () => gt(conversations.lastSeq, 0));

async function allConversations(context: Context, userId: string) {
  const started = await readStarted(context, userId);
  const rows = await context.db
    .select(getTableColumns(messages))
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(isParty(userId))
    .orderBy(messages.seq);
  const threads = new Map<string, Message[]>(started.map(({ id }) => [id, []]));
  for (const row of rows) threads.get(row.conversationId)?.push(toMessage(row));
  return started.map((conversation) => ({ ...conversation, messages: threads.get(conversation.id)! }));
}

/** Built from the views that the app's own routes use, so it shows no more of anyone else than they do. */
export async function exportData(context: Context, caller: Caller): Promise<DataExport> {
  const { db, clock } = context;
  const { userId } = caller;
  return {
    exportedAt: clock.now().toISOString(),
    account: await readAccount(context, caller),
    listings: await allListings(context, userId),
    stable: await readFavourites(context, db, userId),
    savedSearches: (await readSavedSearches(db, userId)).map(({ id, search, createdAt }) => ({
      id,
      search: searchFromParams(search),
      createdAt: createdAt.toISOString(),
    })),
    conversations: await allConversations(context, userId),
    blocked: await readBlocked(context, userId),
    reports: await readOwnReports(db, userId),
  };
}
