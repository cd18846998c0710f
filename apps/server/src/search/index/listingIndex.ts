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
import { countRows, intersect, listRows, noBits, RowSet, unite, withRoom, type Bits } from './bits';
import { ChoiceColumn, RangeColumn, SetColumn } from './columns';
import { firstRows } from './firstRows';
import { Postings } from './postings';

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

  readonly words = new Postings();
  private readonly namePhrases = new Postings();
  private readonly sellerRows = new Map<string, number[]>();
  private readonly cards: (CardRow | undefined)[] = [];
  private readonly rowOfId = new Map<string, number>();
  private readonly live = new RowSet();
  private scratch = new Int32Array(0);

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
  }

  /** The live rows that meet a condition, as a set that the caller may change. */
  matching(condition: Condition): Bits {
    const bits = this.marked(condition);
    intersect(bits, this.live.beside(bits));
    return bits;
  }

  count(condition: Condition): number {
    return countRows(this.matching(condition));
  }

  private marked(condition: Condition): Bits {
    if (condition.kind === 'all' && condition.of.length > 0) {
      return condition.of.map((part) => this.marked(part)).reduce((bits, other) => (intersect(bits, other), bits));
    }
    const bits = noBits(this.cards.length);
    this.mark(condition, bits);
    return bits;
  }

  private mark(condition: Condition, into: Bits): void {
    switch (condition.kind) {
      case 'all':
        return unite(into, condition.of.length > 0 ? this.marked(condition) : this.live.beside(into));
      case 'any':
        return condition.of.forEach((part) => this.mark(part, into));
      case 'is':
      case 'has':
        return this.columns[condition.field].markRows(condition.value, into);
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

  /** The rows of a set. The list is good until the next call. */
  list(bits: Bits): Int32Array {
    this.scratch = withRoom(this.scratch, this.cards.length);
    return listRows(bits, this.scratch);
  }

  /** A page of these rows, with one more if there is a page after it. */
  page(rows: Int32Array, page: PageRequest): CardRow[] {
    const { values } = this.columns[ORDERS[page.order].field];
    return firstRows(rows, values, (row) => this.cards[row]!.id, page).map((row) => this.cards[row]!);
  }
}
