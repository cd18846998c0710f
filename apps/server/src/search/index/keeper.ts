import { and, gt, gte, or } from 'drizzle-orm';
import { listingCounter, listings } from '../../listings/tables';
import { cardColumns } from '../../listings/views';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { ListingIndex } from './listingIndex';

const BATCH_SIZE = 500;
const RETRY_AFTER_MS = 10_000;
/** Dead rows are reclaimed by building afresh, once they pass this many and a quarter of the live ones. */
const DEAD_ROWS_ALLOWED = 200;

const counterRows = prepared('listing_counter', (db) =>
  db.select({ version: listingCounter.version }).from(listingCounter),
);

/** Keeps one process's index in step with the database, and replaces it when it fails or fills with dead rows. */
export class IndexKeeper {
  private index: ListingIndex | undefined;
  private building: Promise<void> | undefined;
  private catchingUp: Promise<void> | undefined;
  private nextBuildAt = 0;
  private closed = false;

  constructor(private readonly context: Pick<Context, 'db' | 'clock' | 'log'>) {}

  /** Runs `read` on an index that holds every write committed so far. Gives nothing if there is no such index. */
  async use<Result>(read: (index: ListingIndex) => Result): Promise<Result | undefined> {
    const index = this.index;
    if (!index || index.deadCount > DEAD_ROWS_ALLOWED + index.liveCount / 4) void this.build();
    if (!index) return undefined;

    const held = index.version;
    const version = await this.readCounter();
    try {
      if (version < held) throw new Error('The database is older than the index, as it is after a restore');
      while (index.version < version) {
        await (this.catchingUp ??= this.catchUp(index, version).finally(() => (this.catchingUp = undefined)));
      }
      return index.workspace.during(() => read(index));
    } catch (error) {
      this.context.log.error({ err: error }, 'The search index failed, so the database answers until it is rebuilt');
      if (this.index === index) this.index = undefined;
      void this.build();
      return undefined;
    }
  }

  /** Builds a new index, while the old one if any goes on answering. It never rejects: a later request tries again. */
  build(): Promise<void> {
    if (this.closed || this.context.clock.now().getTime() < this.nextBuildAt) return Promise.resolve();
    return (this.building ??= this.replaceIndex().finally(() => (this.building = undefined)));
  }

  async close() {
    this.closed = true;
    await this.building;
  }

  private async replaceIndex() {
    try {
      const index = new ListingIndex();
      await this.catchUp(index, await this.readCounter());
      this.index = index;
    } catch (error) {
      if (!this.closed) this.context.log.error({ err: error }, 'The search index could not be built');
      this.nextBuildAt = this.context.clock.now().getTime() + RETRY_AFTER_MS;
    }
  }

  private async readCounter(): Promise<number> {
    const [row] = await counterRows(this.context.db);
    return row?.version ?? 0;
  }

  /** Versions commit in order, so the last batch holds everything up to its last row's, and at least `target`. */
  private async catchUp(index: ListingIndex, target: number) {
    const { status, disciplines, traits, colour, description, version, id } = listings;
    let last: { version: number; card: { id: string } } | undefined;
    for (let full = true; full;) {
      if (this.closed) throw new Error('The server is closing');
      const batch = await this.context.db
        .select({ card: cardColumns, status, disciplines, traits, colour, description, version })
        .from(listings)
        .where(
          last
            ? and(gte(version, last.version), or(gt(version, last.version), gt(id, last.card.id)))
            : gt(version, index.version),
        )
        .orderBy(version, id)
        .limit(BATCH_SIZE);
      for (const listing of batch) index.put(listing);
      last = batch.at(-1) ?? last;
      full = batch.length === BATCH_SIZE;
    }
    index.version = Math.max(target, last?.version ?? 0);
  }
}
