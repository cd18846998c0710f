import { accepted } from '@horse-marketplace/domain/reading';
import { RANGES, type Bounds, type Measure, type Search } from '@horse-marketplace/domain/search/query';
import { MEASURES } from './rangeScales';

export type Bound = keyof Bounds;
export type TypedBounds = Partial<Record<Bound, string>>;
export type RangeErrors = Partial<Record<Measure, { at: Bound; message: string }>>;

function readBound(measure: Measure, bound: Bound, typed: string) {
  const noLimit = /^(any)?$/i.test(typed.trim()) || (bound === 'priceMin' && /^£?0$/.test(typed.trim()));
  return noLimit ? accepted(undefined) : MEASURES[measure].read(typed);
}

/** Lays what is typed in the boxes over a search. A range with an error stays as the search had it. */
export function applyTyped(base: Search, typed: TypedBounds): { search: Search; errors: RangeErrors } {
  const search = { ...base };
  const errors: RangeErrors = {};
  for (const measure of Object.keys(RANGES) as Measure[]) {
    const [min, max] = RANGES[measure];
    const range: Bounds = { [min]: base[min], [max]: base[max] };
    for (const bound of [min, max]) {
      const text = typed[bound];
      if (text === undefined) continue;
      const reading = readBound(measure, bound, text);
      if (reading.ok) range[bound] = reading.value;
      else errors[measure] ??= { at: bound, message: reading.message };
    }
    if ((range[min] ?? 0) > (range[max] ?? Infinity)) {
      const at = typed[max] === undefined ? min : max;
      errors[measure] ??= { at, message: `The minimum ${measure} is above the maximum` };
    }
    if (!errors[measure]) Object.assign(search, range);
  }
  return { search, errors };
}
