import type { Search } from '@horse-marketplace/domain/search/query';
import { ignoredParts, partsOf, type Part } from '../filters';
import type { Bits } from './bits';
import type { ListingIndex } from './listingIndex';

/** The rows that a search finds, and those that it would find with some of its parts left out. */
export class Matches {
  readonly all: Bits;
  private readonly ofPart: Map<Part, Bits>;
  private readonly ignored: readonly Part[];

  constructor(
    readonly index: ListingIndex,
    readonly search: Search,
    readonly now: Date,
  ) {
    this.ofPart = new Map([...partsOf(search, now)].map(([part, condition]) => [part, index.matching(condition)]));
    this.ignored = ignoredParts(search);
    this.all = this.allBut(this.ignored);
  }

  has(part: Part): boolean {
    return this.ofPart.has(part);
  }

  applies(part: Part): boolean {
    return this.has(part) && !this.ignored.includes(part);
  }

  without(...parts: Part[]): Bits {
    return this.allBut([...parts, ...this.ignored]);
  }

  /** Unlike `without`, this applies a price even when the search is for loans. */
  allBut(parts: readonly Part[]): Bits {
    const sets = [];
    for (const [part, bits] of this.ofPart) if (!parts.includes(part)) sets.push(bits);
    return this.index.liveIn(sets);
  }
}
