import { RowSet, unite, withRoom, type Bits } from './bits';

/** A word in more than one row in this many costs less to read as bits. */
const DENSE_ONE_IN = 24;
const DENSE_FROM_BYTES = 64;

/** The rows that have one word: as the gaps between them, seven bits to a byte, until they are common. */
class RowList {
  private gaps = new Uint8Array(4);
  private length = 0;
  private last = -1;
  private dense: RowSet | undefined;

  /** Rows come in rising order. */
  add(row: number) {
    if (row === this.last) return;
    let gap = row - this.last;
    this.last = row;
    if (this.dense) return this.dense.add(row);

    this.gaps = withRoom(this.gaps, this.length + 4);
    for (; gap > 0x7f; gap >>>= 7) this.gaps[this.length++] = gap | 0x80;
    this.gaps[this.length++] = gap;
    if (this.length >= DENSE_FROM_BYTES && this.length * DENSE_ONE_IN > row) this.makeDense();
  }

  private makeDense() {
    const dense = new RowSet();
    this.markRows(dense.bitsFor((this.last >>> 5) + 1));
    this.dense = dense;
    this.gaps = new Uint8Array(0);
  }

  markRows(into: Bits) {
    if (this.dense) return unite(into, this.dense.bitsFor(into.length));
    const { gaps, length } = this;
    for (let at = 0, row = -1, shift = 0; at < length; at++) {
      const byte = gaps[at]!;
      row += (byte & 0x7f) << shift;
      shift = byte & 0x80 ? shift + 7 : 0;
      if (shift === 0) into[row >>> 5]! |= 1 << row;
    }
  }
}

/** Which rows have each word. */
export class Postings {
  private readonly lists = new Map<string, RowList>();
  private readonly words: string[] = [];
  private sortedCount = 0;

  add(row: number, word: string) {
    let list = this.lists.get(word);
    if (!list) {
      // A word cut from a description would keep all of that description in memory.
      const copy = Buffer.from(word).toString();
      this.lists.set(copy, (list = new RowList()));
      this.words.push(copy);
    }
    list.add(row);
  }

  has(word: string): boolean {
    return this.lists.has(word);
  }

  markRows(word: string, into: Bits) {
    this.lists.get(word)?.markRows(into);
  }

  markRowsStarting(prefix: string, into: Bits) {
    const { words } = this;
    if (this.sortedCount < words.length) this.sortedCount = words.sort().length;
    let first = 0;
    for (let end = words.length; first < end;) {
      const middle = (first + end) >>> 1;
      if (words[middle]! < prefix) first = middle + 1;
      else end = middle;
    }
    for (let at = first; words[at]?.startsWith(prefix); at++) this.markRows(words[at]!, into);
  }
}
