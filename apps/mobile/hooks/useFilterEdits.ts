import { searchToQuery } from '@horse-marketplace/domain/search/params';
import { RANGES, type Measure, type Search } from '@horse-marketplace/domain/search/query';
import { useState } from 'react';
import { applyTyped, type Bound, type RangeErrors, type TypedBounds } from '@/utils/typedBounds';
import { useSearchCounts } from './useSearchCounts';

export type FilterEdits = ReturnType<typeof useFilterEdits>;

/**
 * A search being edited, with its live counts. A box being typed in, or a thumb being dragged, is held as text
 * that already counts in `search`, and reaches `onChange` when it is settled.
 */
export function useFilterEdits(base: Search, onChange: (search: Search) => void) {
  const [typed, setTyped] = useState<TypedBounds>({});
  const [shownErrors, setShownErrors] = useState<RangeErrors>({});
  const { search, errors } = applyTyped(base, typed);
  const { data, isError, fetchStatus } = useSearchCounts(search);
  // The counts of an earlier search stand in only while the new ones are on their way.
  const counts = isError || fetchStatus === 'paused' ? undefined : data;

  /** Passes on the valid ranges, and keeps the text of the others beside their errors. */
  function settle(more: TypedBounds = {}) {
    const all = { ...typed, ...more };
    const result = applyTyped(base, all);
    const faulty: Bound[] = (Object.keys(result.errors) as Measure[]).flatMap((measure) => RANGES[measure]);
    setTyped(Object.fromEntries(faulty.map((bound) => [bound, all[bound]])));
    setShownErrors(result.errors);
    if (searchToQuery(result.search) !== searchToQuery(base)) onChange(result.search);
    return faulty.length === 0;
  }

  return {
    search,
    typed,
    total: counts?.total,
    facets: counts?.facets,
    /** "1" on the way to "15.2" is no mistake yet, so an error shows only once its box has been left. */
    errorOf: (measure: Measure) => errors[measure] && shownErrors[measure],
    type: (bound: Bound, text: string) => setTyped((before) => ({ ...before, [bound]: text })),
    settle,
    change: (changes: Search) => onChange({ ...search, ...changes }),
    replace(next: Search) {
      setTyped({});
      onChange(next);
    },
  };
}
