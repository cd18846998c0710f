import type { NewReport, Report } from '@horse-marketplace/domain/schemas/reports';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { conversations, messages } from '../chat/tables';
import { isParty } from '../chat/views';
import { listings } from '../listings/tables';
import { noSuchListing } from '../listings/writing';
import { conflict, notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database/database';
import { reports } from './tables';

async function copyListing(db: Database, id: string) {
  const [listing] = await db
    .select()
    .from(listings)
    .where(and(eq(listings.id, id), isNotNull(listings.publishedAt)));
  if (!listing) throw noSuchListing();
  const { sellerId, name, colour, loanTerms, description } = listing;
  return { authorId: sellerId, copiedText: [name, colour, loanTerms, description].filter(Boolean).join('\n') };
}

async function copyMessage(db: Database, id: string, reporterId: string) {
  const [copy] = await db
    .select({ authorId: messages.senderId, copiedText: messages.body })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(messages.id, id), isParty(reporterId)));
  if (!copy) throw notFound('That message was not found');
  return copy;
}

/** Reports as the person who made them sees them, oldest first. */
export async function readOwnReports(db: Database, reporterId: string, which?: SQL): Promise<Report[]> {
  const rows = await db
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, reporterId), which))
    .orderBy(reports.createdAt, reports.id);
  return rows.map(({ id, listingId, messageId, reason, createdAt }) => ({
    id,
    reporterId,
    listingId,
    messageId,
    reason,
    createdAt: createdAt.toISOString(),
  }));
}

/** A person reports a target once. A repeat gives back their first report. */
export async function fileReport({ db, clock }: Context, reporterId: string, report: NewReport): Promise<Report> {
  const { listingId, messageId } = report;
  const copy = await (listingId ? copyListing(db, listingId) : copyMessage(db, messageId!, reporterId));
  if (copy.authorId === reporterId) throw conflict('own_words', 'You cannot report your own listing or message');

  await db
    .insert(reports)
    .values({ ...report, ...copy, reporterId, createdAt: clock.now() })
    .onConflictDoNothing();
  const target = listingId ? eq(reports.listingId, listingId) : eq(reports.messageId, messageId!);
  return (await readOwnReports(db, reporterId, target))[0]!;
}
