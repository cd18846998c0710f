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
  const kept: { row: number; key: number; id: string }[] = [];
  let worstKey = Infinity;

  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]!;
    const key = keyOf(values[row]!);
    if (key > worstKey || key < afterKey) continue;
    const id = idOf(row);
    if (key === afterKey && id >= after!.id) continue;

    let place = kept.length;
    while (place > 0 && (key < kept[place - 1]!.key || (key === kept[place - 1]!.key && id > kept[place - 1]!.id)))
      place--;
    if (place > limit) continue;
    kept.splice(place, 0, { row, key, id });
    if (kept.length > limit + 1) kept.pop();
    worstKey = kept[limit]?.key ?? Infinity;
  }
  return kept.map(({ row }) => row);
}
