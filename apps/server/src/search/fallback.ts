import { TALLEST_PONY_INCHES } from '@horse-marketplace/domain/height';
import { FOLDING } from '@horse-marketplace/domain/text';
import { and, desc, eq, gte, isNull, lt, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { listings } from '../listings/tables';
import { cardColumns, type CardRow } from '../listings/views';
import type { Queryable } from '../platform/database/database';
import type { Condition, RangeField } from './filters';
import { ORDERS, type PageRequest } from './ordering';

/** `foldText` in SQL, with a space at each end so that every word has one on both sides. */
function folded(text: SQLWrapper): SQL {
  const lowered = sql`lower(normalize(regexp_replace(${text}, ${FOLDING.apostrophes}, '', 'g'), nfkd))`;
  // What `lower` does beyond ASCII depends on the database's locale, so capitals are respelt too.
  const respelt = Object.entries(FOLDING.respellings).reduce(
    (inner, [letter, spelling]) =>
      sql`replace(replace(${inner}, ${letter}, ${spelling}), ${capital(letter)}, ${spelling})`,
    sql`regexp_replace(${lowered}, ${FOLDING.marks}, '', 'g')`,
  );
  return sql`(' ' || regexp_replace(${respelt}, ${FOLDING.gaps}, ' ', 'g') || ' ')`;
}

const capital = (letter: string) => (letter === 'ß' ? 'ẞ' : letter.toUpperCase());

const FOLDED_NAME = folded(listings.name);
const FOLDED_TEXT = folded(sql`concat_ws(' ', ${listings.name}, ${listings.colour}, ${listings.description})`);
const SPECIES = sql`case when ${listings.heightInches} <= ${TALLEST_PONY_INCHES} then 'pony' else 'horse' end`;

const stored = (field: RangeField, value: number) => (field === 'publishedAt' ? new Date(value) : value);

function toSql(condition: Condition): SQL | undefined {
  switch (condition.kind) {
    case 'all':
      return and(...condition.of.map(toSql));
    case 'any':
      return or(...condition.of.map(toSql));
    case 'is':
      return sql`${condition.field === 'species' ? SPECIES : listings[condition.field]} = ${condition.value}`;
    case 'has':
      return sql`${condition.value} = any(${listings[condition.field]})`;
    case 'between': {
      const { field, min, max } = condition;
      return and(
        min === undefined ? undefined : gte(listings[field], stored(field, min)),
        max === undefined ? undefined : lte(listings[field], stored(field, max)),
      );
    }
    case 'seller':
      return eq(listings.sellerId, condition.text);
    case 'word':
      return sql`strpos(${FOLDED_TEXT}, ${` ${condition.text} `}) > 0`;
    case 'wordStart':
      return sql`strpos(${FOLDED_TEXT}, ${` ${condition.text}`}) > 0`;
    case 'namePhrase':
      return sql`strpos(${FOLDED_NAME}, ${` ${condition.text} `}) > 0`;
  }
}

function beyond({ order, after }: PageRequest): SQL | undefined {
  if (!after) return undefined;
  const { field, descending } = ORDERS[order];
  const column = listings[field];
  if (after.value === null) return and(isNull(column), lt(listings.id, after.id));
  const value = stored(field, after.value);
  return or(
    descending ? lt(column, value) : sql`${column} > ${value}`,
    and(eq(column, value), lt(listings.id, after.id)),
    isNull(column),
  );
}

const matching = (condition: Condition) => and(eq(listings.status, 'active'), toSql(condition));

export const countInDatabase = async (db: Queryable, condition: Condition): Promise<number> =>
  db.$count(listings, matching(condition));

/** A page straight from the database, with one row more if there is a page after it. */
export async function pageFromDatabase(db: Queryable, condition: Condition, page: PageRequest): Promise<CardRow[]> {
  const { field, descending } = ORDERS[page.order];
  return db
    .select(cardColumns)
    .from(listings)
    .where(and(matching(condition), beyond(page)))
    .orderBy(sql`${listings[field]} ${descending ? sql`desc` : sql`asc`} nulls last`, desc(listings.id))
    .limit(page.limit + 1);
}
