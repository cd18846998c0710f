/** A set of row numbers, one bit a row. */
export type Bits = Int32Array;

/** A copy with room for `length` items, and as many again so that growing stays linear. */
export function withRoom<Items extends Int32Array | Uint8Array | Float64Array>(items: Items, length: number): Items {
  if (length <= items.length) return items;
  const larger = new (items.constructor as new (length: number) => Items)(Math.ceil(length * 1.5));
  larger.set(items);
  return larger;
}

/** A set that lasts, and grows as rows are added to the index. */
export class RowSet {
  private bits: Bits = new Int32Array(0);

  add(row: number) {
    const at = row >>> 5;
    if (at >= this.bits.length) this.bits = withRoom(this.bits, at + 1);
    this.bits[at]! |= 1 << row;
  }

  delete(row: number) {
    this.bits[row >>> 5]! &= ~(1 << row);
  }

  /** Its bits, at least this many words of them. They are not a copy. */
  bitsFor(words: number): Bits {
    if (words > this.bits.length) this.bits = withRoom(this.bits, words);
    return this.bits;
  }
}

export function unite(into: Bits, other: Bits) {
  for (let at = 0, end = into.length; at < end; at++) into[at]! |= other[at]!;
}

/** Overwrites `into`, which may be either of the two, with the rows that are in both. */
export function intersect(into: Bits, first: Bits, second: Bits): Bits {
  for (let at = 0, end = into.length; at < end; at++) into[at] = first[at]! & second[at]!;
  return into;
}

function countOnes(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many rows are in both sets. */
export function countRows(bits: Bits, other: Bits): number {
  let count = 0;
  for (let at = 0, end = bits.length; at < end; at++) count += countOnes(bits[at]! & other[at]!);
  return count;
}

/** Writes the rows of a set into `list`, lowest first, and gives the part that they fill. It needs room for four more. */
export function listRows(bits: Bits, list: Int32Array): Int32Array {
  let length = 0;
  for (let at = 0, end = bits.length; at < end; at++) {
    let word = bits[at]!;
    const last = (at << 5) + 31;
    let next = length;
    length += countOnes(word);
    // Four at a time, even past the word's last row, which costs less than a loop whose length cannot be predicted.
    do {
      list[next] = last - Math.clz32(word & -word);
      word &= word - 1;
      list[next + 1] = last - Math.clz32(word & -word);
      word &= word - 1;
      list[next + 2] = last - Math.clz32(word & -word);
      word &= word - 1;
      list[next + 3] = last - Math.clz32(word & -word);
      word &= word - 1;
      next += 4;
    } while (word !== 0);
  }
  return list.subarray(0, length);
}
