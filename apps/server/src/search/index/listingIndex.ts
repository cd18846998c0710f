import { BREED_IDS } from '@horse-marketplace/domain/breeds';
import { DISCIPLINES, LISTING_TYPES, SEXES, TRAITS } from '@horse-marketplace/domain/choices';
import { COUNTY_NAMES } from '@horse-marketplace/domain/counties';
import { MAX_INCHES, MIN_INCHES, speciesOf } from '@horse-marketplace/domain/height';
import { phrasesAt } from '@horse-marketplace/domain/search/phrases';
import { PRICE_STOPS } from '@horse-marketplace/domain/search/query';
import { foldedWords } from '@horse-marketplace/domain/text';
import type { ListingRow } from '../../listings/tables';
import type { CardRow } from '../../listings/views';
import type { Condition } from '../filters';
import { ORDERS, type PageRequest } from '../ordering';
import { countRows, intersect, RowSet, unite, type Bits } from './bits';
import { ChoiceColumn, RangeColumn, SetColumn } from './columns';
import { firstRows } from './firstRows';
import { Postings } from './postings';
import { Workspace } from './workspace';

export interface IndexedListing extends Pick<
  ListingRow,
  'status' | 'disciplines' | 'traits' | 'colour' | 'description'
> {
  card: CardRow;
}

const everyWhole = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, step) => from + step);

/** The active listings, in memory. Rows are only ever added: a change kills a listing's row and gives it a new one. */
export class ListingIndex {
  /** Every write up to this value of the listing counter is here. */
  version = 0;

  readonly columns = {
    type: new ChoiceColumn(LISTING_TYPES),
    species: new ChoiceColumn(['horse', 'pony']),
    breed: new ChoiceColumn(BREED_IDS),
    sex: new ChoiceColumn(SEXES),
    county: new ChoiceColumn(COUNTY_NAMES),
    disciplines: new SetColumn(DISCIPLINES),
    traits: new SetColumn(TRAITS),
    birthYear: new RangeColumn([0, ...everyWhole(1980, 2100)]),
    heightInches: new RangeColumn(everyWhole(MIN_INCHES, MAX_INCHES)),
    pricePence: new RangeColumn(PRICE_STOPS),
    publishedAt: new RangeColumn([0]),
  };

  readonly workspace = new Workspace();
  readonly words = new Postings();
  private readonly namePhrases = new Postings();
  private readonly sellerRows = new Map<string, number[]>();
  private readonly cards: (CardRow | undefined)[] = [];
  private readonly rowOfId = new Map<string, number>();
  private readonly live = new RowSet();

  get liveCount(): number {
    return this.rowOfId.size;
  }

  get deadCount(): number {
    return this.cards.length - this.liveCount;
  }

  put(listing: IndexedListing) {
    const row = this.rowOfId.get(listing.card.id);
    if (row !== undefined) {
      this.live.delete(row);
      this.cards[row] = undefined;
      this.rowOfId.delete(listing.card.id);
    }
    if (listing.status === 'active') this.append(listing);
  }

  private append({ card, disciplines, traits, colour, description }: IndexedListing) {
    const { columns } = this;
    const row = this.cards.length;
    this.cards.push({
      ...card,
      type: columns.type.add(row, card.type),
      breed: columns.breed.add(row, card.breed),
      sex: columns.sex.add(row, card.sex),
      county: columns.county.add(row, card.county),
    });
    columns.species.add(row, speciesOf(card.heightInches!));
    columns.disciplines.add(row, disciplines);
    columns.traits.add(row, traits);
    columns.birthYear.add(row, card.birthYear);
    columns.heightInches.add(row, card.heightInches);
    columns.pricePence.add(row, card.pricePence);
    columns.publishedAt.add(row, Number(card.publishedAt));

    for (const word of foldedWords(`${card.name} ${colour} ${description}`)) this.words.add(row, word);
    const nameWords = foldedWords(card.name!);
    for (const phrase of nameWords.flatMap((_, start) => phrasesAt(nameWords, start)))
      this.namePhrases.add(row, phrase);
    const sellerRows = this.sellerRows.get(card.sellerId);
    if (sellerRows) sellerRows.push(row);
    else this.sellerRows.set(card.sellerId, [row]);

    this.rowOfId.set(card.id, row);
    this.live.add(row);
    this.workspace.makeRoom(this.cards.length);
  }

  /** The live rows that are in all of these sets. */
  liveIn(sets: readonly Bits[]): Bits {
    const found = this.workspace.take();
    const live = this.live.bitsFor(found.length);
    intersect(found, live, sets[0] ?? live);
    for (const bits of sets.slice(1)) intersect(found, found, bits);
    return found;
  }

  count(condition: Condition): number {
    return this.workspace.during(() => countRows(this.liveIn([]), this.matching(condition)));
  }

  /** For each condition, how many listings meet it, and how many of those were first published after its `since`. */
  countEach(asked: { condition: Condition; since: number }[]) {
    const { workspace } = this;
    const { values } = this.columns.publishedAt;
    const earliest = Math.min(...asked.map(({ since }) => since));
    const recent = this.liveIn([this.matching({ kind: 'between', field: 'publishedAt', min: earliest + 1 })]);
    return asked.map(({ condition, since }) =>
      workspace.during(() => {
        const found = this.liveIn([this.matching(condition)]);
        const total = countRows(found, found);
        let newCount = 0;
        for (const row of workspace.list(intersect(found, found, recent))) newCount += +(values[row]! > since);
        return { total, newCount };
      }),
    );
  }

  /** The rows, live or dead, that meet a condition. The set may be the index's own, so it must not be changed. */
  matching(condition: Condition): Bits {
    const { workspace } = this;
    if ('of' in condition && condition.of.length === 1) return this.matching(condition.of[0]!);
    if ('value' in condition) return this.columns[condition.field].rowsWith(condition.value).bitsFor(workspace.words);

    const found = workspace.take();
    if (condition.kind === 'all') {
      const [first, ...rest] = condition.of;
      let soFar = first ? this.matching(first) : found.fill(-1);
      for (const part of rest) soFar = workspace.during(() => intersect(found, soFar, this.matching(part)));
      return soFar;
    }
    this.mark(condition, found.fill(0));
    return found;
  }

  private mark(condition: Condition, into: Bits): void {
    switch (condition.kind) {
      case 'all':
      case 'is':
      case 'has':
        return unite(into, this.matching(condition));
      case 'any':
        return condition.of.forEach((part) => this.mark(part, into));
      case 'between':
        return this.columns[condition.field].markRows(condition.min ?? 0, condition.max ?? Infinity, into);
      case 'seller':
        return this.sellerRows.get(condition.text)?.forEach((row) => (into[row >>> 5]! |= 1 << row));
      case 'word':
        return this.words.markRows(condition.text, into);
      case 'wordStart':
        return this.words.markRowsStarting(condition.text, into);
      case 'namePhrase':
        return this.namePhrases.markRows(condition.text, into);
    }
  }

  /** A page of these rows, with one more if there is a page after it. */
  page(rows: Int32Array, page: PageRequest): CardRow[] {
    const { values } = this.columns[ORDERS[page.order].field];
    return firstRows(rows, values, (row) => this.cards[row]!.id, page).map((row) => this.cards[row]!);
  }
}
