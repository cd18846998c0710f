import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { listReports, resolveReport, suspendAccount, takeDownListing, unsuspendAccount } from '../moderation/review';
import { notFound } from '../platform/apiError';
import type { Context } from '../platform/context';
import { refuseIfMoved } from '../platform/database/movedMarker';
import { issueResetLink } from '../recovery/resetLinks';
import { ownedFiles } from './backup/ownedFiles';
import { takeSnapshot } from './backup/snapshot';
import { moveToPostgres, type Destination } from './moveToPostgres';

const isId = (text: string) => z.guid().safeParse(text).success;

/** The last part of a pasted link, or the text itself. */
const lastPartOf = (text: string) => text.trim().split(/[?#]/)[0]!.replace(/\/+$/, '').split('/').at(-1)!;

async function findAccount({ db }: Context, given: string) {
  const id = lastPartOf(given);
  const [user] = await db
    .select({ id: users.id, email: users.authSubject })
    .from(users)
    .where(isId(id) ? eq(users.id, id) : eq(users.authSubject, given.trim().toLowerCase()));
  if (!user?.email) throw notFound('There is no such account. Give its email, its id or its Seller Page’s link');
  return { ...user, email: user.email };
}

async function findListing({ db }: Context, given: string) {
  const key = lastPartOf(given);
  const [listing] = await db
    .select({ id: listings.id, name: listings.name })
    .from(listings)
    .where(eq(isId(key) ? listings.id : listings.publicSlug, key));
  if (!listing) throw notFound('There is no such listing. Give its id, or a link to it');
  return listing;
}

/** What the command needs of a database. Each may run in the server's process, so takes and gives plain JSON. */
const JOBS = {
  async reports(context: Context, { resolved }: { resolved: boolean }) {
    return (await listReports(context, { resolved })).map((report) => ({
      ...report,
      listingUrl: report.listingStatus === 'active' ? `${context.settings.publicUrl}/horse/${report.listingId}` : null,
      createdAt: report.createdAt.toISOString(),
      resolvedAt: report.resolvedAt?.toISOString() ?? null,
    }));
  },
  async resolve(context: Context, id: string) {
    if (!isId(id.trim())) throw notFound('There is no report with that id');
    await resolveReport(context, id.trim());
  },
  async takeDown(context: Context, given: string) {
    const listing = await findListing(context, given);
    await takeDownListing(context, listing.id);
    return listing;
  },
  async suspend(context: Context, given: string) {
    const account = await findAccount(context, given);
    return { ...account, paused: await suspendAccount(context, account.id) };
  },
  async unsuspend(context: Context, given: string) {
    const account = await findAccount(context, given);
    await unsuspendAccount(context, account.id);
    return account;
  },
  async resetLink(context: Context, given: string) {
    const link = await issueResetLink(context, (await findAccount(context, given)).email);
    if (!link) throw notFound('That account is suspended or deleted, so it cannot have a reset link');
    return link;
  },
  fileStore: async ({ settings }: Context) => ({ s3: settings.s3 }),
  ownedFiles: ({ db }: Context) => ownedFiles(db),
  snapshot: takeSnapshot,
  move: (context: Context, destination: Destination) => moveToPostgres(context, destination),
};

type Jobs = typeof JOBS;
export type JobName = keyof Jobs;
export type RunJob = <Name extends JobName>(
  name: Name,
  input?: Parameters<Jobs[Name]>[1],
) => Promise<Awaited<ReturnType<Jobs[Name]>>>;

export const jobsOn = (context: Context) =>
  (async (name: JobName, input: never) => {
    // A server that was moved goes on answering until it is restarted.
    if (!context.settings.databaseUrl) refuseIfMoved(context.settings.dataDir);
    return JOBS[name](context, input);
  }) as RunJob;
