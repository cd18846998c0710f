import { PAGE_SIZE } from '@horse-marketplace/domain/limits';
import type { SearchRequest, SearchResults } from '@horse-marketplace/domain/schemas/search';
import type { Search } from '@horse-marketplace/domain/search/query';
import { toHorseCard, type CardRow } from '../listings/views';
import type { Context } from '../platform/context';
import { countInDatabase, pageFromDatabase } from './fallback';
import { conditionOf, type Condition } from './filters';
import { countFacets } from './index/facets';
import type { IndexKeeper } from './index/keeper';
import type { ListingIndex } from './index/listingIndex';
import { Matches } from './index/matches';
import { correctSpelling } from './index/spelling';
import { cursorAfter, readPageRequest, sortOf, type PageRequest } from './ordering';

function toPage({ settings }: Context, rows: CardRow[], { order, limit }: PageRequest, now: Date) {
  return {
    items: rows.slice(0, limit).map((row) => toHorseCard(settings, row, now)),
    nextCursor: rows.length > limit ? cursorAfter(rows[limit - 1]!, order) : null,
  };
}

function corrected(index: ListingIndex, search: Search) {
  const correctedQ = search.q ? correctSpelling(index, search.q) : undefined;
  return { correctedQ, search: correctedQ ? { ...search, q: correctedQ } : search };
}

/** A page of Browse: from the index, or else a simpler one from the database. */
export async function browse(context: Context, keeper: IndexKeeper, request: SearchRequest): Promise<SearchResults> {
  const now = context.clock.now();
  const sort = sortOf(request);
  const page = readPageRequest(sort, request.cursor, request.limit ?? PAGE_SIZE);

  const results = await keeper.use((index): SearchResults => {
    const { search, correctedQ } = corrected(index, request);
    const matches = new Matches(index, search, now);
    const found = index.workspace.list(matches.all);
    return {
      ...toPage(context, index.page(found, page), page, now),
      total: found.length,
      degraded: page.order !== sort,
      correctedQ,
      facets: request.facets ? countFacets(matches, found) : undefined,
    };
  });
  if (results) return results;

  const condition = conditionOf(request, now);
  const simpler: PageRequest = page.after ? page : { ...page, order: 'newest' };
  return {
    ...toPage(context, await pageFromDatabase(context.db, condition, simpler), simpler, now),
    total: await countInDatabase(context.db, condition),
    degraded: true,
  };
}

/** For each search, how many horses it finds, and how many of those were first published after its `since`. */
export async function countMatches(context: Context, keeper: IndexKeeper, asked: { search: Search; since: Date }[]) {
  if (asked.length === 0) return [];
  const now = context.clock.now();
  const counts = await keeper.use((index) =>
    index.countEach(
      asked.map(({ search, since }) => ({
        condition: conditionOf(corrected(index, search).search, now),
        since: since.getTime(),
      })),
    ),
  );
  if (counts) return counts;

  const slowCounts = [];
  for (const { search, since } of asked) {
    const condition = conditionOf(search, now);
    const recent: Condition = { kind: 'between', field: 'publishedAt', min: since.getTime() + 1 };
    slowCounts.push({
      total: await countInDatabase(context.db, condition),
      newCount: await countInDatabase(context.db, { kind: 'all', of: [condition, recent] }),
    });
  }
  return slowCounts;
}
