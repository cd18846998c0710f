import { RowSet, withRoom, type Bits } from './bits';

/** A column gives each row a small code, for counting, and keeps sets of rows, for filtering. */
export abstract class Column {
  codes = new Uint8Array(0);
  /** How many rows had each code, in the last tally. */
  readonly tallies = new Int32Array(256);

  protected setCode(row: number, code: number) {
    this.codes = withRoom(this.codes, row + 1);
    this.codes[row] = code;
  }

  /** The last tally, as a count for each value or band in order. */
  abstract counts(): number[];
}

abstract class ListedColumn<Value extends string> extends Column {
  protected readonly sets: RowSet[];
  private readonly places: Map<string, number>;

  constructor(readonly values: readonly Value[]) {
    super();
    this.sets = values.map(() => new RowSet());
    this.places = new Map(values.map((value, place) => [value, place]));
  }

  protected placeOf(value: string | null): number {
    const place = this.places.get(value ?? '');
    if (place === undefined) throw new Error(`The search index does not know the value ${value}`);
    return place;
  }

  rowsWith(value: string): RowSet {
    return this.sets[this.placeOf(value)]!;
  }
}

/** One of a fixed list of values, such as a breed. */
export class ChoiceColumn<Value extends string> extends ListedColumn<Value> {
  /** Gives back the list's own copy of the value, which every row can then share. */
  add(row: number, value: Value | null): Value {
    const place = this.placeOf(value);
    this.setCode(row, place);
    this.sets[place]!.add(row);
    return this.values[place]!;
  }

  counts(): number[] {
    return this.values.map((_, place) => this.tallies[place]!);
  }
}

/** Any number of up to eight values, such as disciplines. A row's code has a bit for each. */
export class SetColumn<Value extends string> extends ListedColumn<Value> {
  add(row: number, values: readonly Value[]) {
    const places = values.map((value) => this.placeOf(value));
    this.setCode(
      row,
      places.reduce((code, place) => code | (1 << place), 0),
    );
    for (const place of places) this.sets[place]!.add(row);
  }

  counts(): number[] {
    const counts = this.tallies;
    return this.values.map((_, place) => {
      let sum = 0;
      for (let code = 0; code < 1 << this.values.length; code++) if (code & (1 << place)) sum += counts[code]!;
      return sum;
    });
  }
}

/** A whole number or none, in bands that each start at a stop. A range of bands costs one pass, however wide. */
export class RangeColumn extends Column {
  /** NaN where a row has no value. */
  values = new Float64Array(0);
  /** The rows in each band or any above it, and then an empty set. */
  private readonly atLeast: RowSet[];

  constructor(readonly stops: readonly number[]) {
    super();
    this.atLeast = [...stops, Infinity].map(() => new RowSet());
  }

  private bandOf(value: number): number {
    let band = 0;
    while (band + 1 < this.stops.length && this.stops[band + 1]! <= value) band++;
    return band;
  }

  add(row: number, value: number | null) {
    this.values = withRoom(this.values, row + 1);
    this.values[row] = value ?? NaN;
    const band = value === null ? -1 : this.bandOf(value);
    this.setCode(row, value === null ? this.stops.length : band);
    for (let below = 0; below <= band; below++) this.atLeast[below]!.add(row);
  }

  markRows(min: number, max: number, into: Bits) {
    const { stops, values } = this;
    const [low, high] = [this.bandOf(min), this.bandOf(max)];
    // A band that the range covers only in part has its rows checked one by one.
    const firstWhole = min <= stops[low]! ? low : low + 1;
    const pastWhole = max >= (stops[high + 1] ?? Infinity) - 1 ? high + 1 : high;
    const from = (band: number) => this.atLeast[band]!.bitsFor(into.length);
    const [touched, past, whole, afterWhole] = [from(low), from(high + 1), from(firstWhole), from(pastWhole)];

    for (let at = 0; at < into.length; at++) {
      let found = whole[at]! & ~afterWhole[at]!;
      for (let unsure = touched[at]! & ~past[at]! & ~found; unsure !== 0;) {
        const bit = 31 - Math.clz32(unsure);
        const value = values[(at << 5) | bit]!;
        found |= (+(value >= min) & +(value <= max)) << bit;
        unsure ^= 1 << bit;
      }
      into[at]! |= found;
    }
  }

  counts(): number[] {
    return this.stops.map((_, band) => this.tallies[band]!);
  }
}
