import { ORDERS, type PageRequest } from '../ordering';

/**
 * The rows of a page and one more, in order, without sorting the rest. Nearly every row is dismissed by one
 * comparison with the worst that is kept so far.
 */
export function firstRows(
  rows: Int32Array,
  values: Float64Array,
  idOf: (row: number) => string,
  { order, after, limit }: PageRequest,
): number[] {
  const sign = ORDERS[order].descending ? -1 : 1;
  const keyOf = (value: number) => (Number.isNaN(value) ? Infinity : sign * value);
  const afterKey = after ? keyOf(after.value ?? NaN) : -Infinity;
  const kept: number[] = [];
  const keys: number[] = [];
  let worstKey = Infinity;

  // From the end, where the newest are, so that the worst kept is soon hard to beat.
  for (let at = rows.length - 1; at >= 0; at--) {
    const row = rows[at]!;
    const key = keyOf(values[row]!);
    if (key > worstKey || key < afterKey) continue;
    if (key === afterKey && idOf(row) >= after!.id) continue;

    let place = kept.length;
    for (; place > 0; place--) {
      const before = keys[place - 1]!;
      if (key > before || (key === before && idOf(row) < idOf(kept[place - 1]!))) break;
      kept[place] = kept[place - 1]!;
      keys[place] = before;
    }
    kept[place] = row;
    keys[place] = key;
    if (kept.length > limit + 1) {
      kept.pop();
      keys.pop();
    }
    worstKey = keys[limit] ?? Infinity;
  }
  return kept;
}
