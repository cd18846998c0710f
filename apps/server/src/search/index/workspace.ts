import { listRows, type Bits } from './bits';

/** Sets and lists grow in steps, so that adding one listing does not replace them all. */
const ROWS_PER_STEP = 1024;

/** The working memory of searches, used again and again, since allocating a set costs more than filling it. */
export class Workspace {
  private sets: Bits[] = [];
  private taken = 0;
  private rows = new Int32Array(0);
  /** The length of every set. */
  words = 0;

  makeRoom(rowCount: number) {
    if (rowCount <= this.words * 32) return;
    this.words = (Math.ceil(rowCount / ROWS_PER_STEP) * ROWS_PER_STEP) / 32;
    this.sets = [];
  }

  /** Runs `work`, and then takes back each set that it took. */
  during<Result>(work: () => Result): Result {
    const { taken } = this;
    try {
      return work();
    } finally {
      this.taken = taken;
    }
  }

  /** A set that holds whatever its last user left in it. */
  take(): Bits {
    return (this.sets[this.taken++] ??= new Int32Array(this.words));
  }

  /** The rows of a set. The list is good until the next call. */
  list(bits: Bits): Int32Array {
    if (this.rows.length <= this.words * 32) this.rows = new Int32Array(this.words * 32 + 4);
    return listRows(bits, this.rows);
  }
}
