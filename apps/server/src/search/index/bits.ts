/** A set of row numbers, one bit a row. */
export type Bits = Int32Array;

export const noBits = (rowCount: number): Bits => new Int32Array((rowCount + 31) >>> 5);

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

  /** Its bits, at least as long as `like`. They are not a copy. */
  beside(like: Bits): Bits {
    if (like.length > this.bits.length) this.bits = withRoom(this.bits, like.length);
    return this.bits;
  }
}

export function unite(into: Bits, other: Bits) {
  for (let at = 0; at < into.length; at++) into[at]! |= other[at]!;
}

export function intersect(into: Bits, other: Bits) {
  for (let at = 0; at < into.length; at++) into[at]! &= other[at]!;
}

function countOnes(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many rows are in `bits`, or in both sets. */
export function countRows(bits: Bits, other: Bits = bits): number {
  let count = 0;
  for (let at = 0; at < bits.length; at++) count += countOnes(bits[at]! & other[at]!);
  return count;
}

/** Writes the rows of a set into `scratch`, highest first, and gives the part that they fill. */
export function listRows(bits: Bits, scratch: Int32Array): Int32Array {
  let length = 0;
  for (let at = bits.length - 1; at >= 0; at--) {
    for (let word = bits[at]!; word !== 0;) {
      const bit = 31 - Math.clz32(word);
      scratch[length++] = (at << 5) | bit;
      word ^= 1 << bit;
    }
  }
  return scratch.subarray(0, length);
}
