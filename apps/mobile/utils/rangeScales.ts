import { formatAge, MAX_AGE, readAge } from '@horse-marketplace/domain/age';
import {
  formatHands,
  inchesToHands,
  MAX_INCHES,
  MIN_INCHES,
  readHeight,
  TALLEST_PONY_INCHES,
} from '@horse-marketplace/domain/height';
import { formatPrice, readPrice } from '@horse-marketplace/domain/price';
import type { Reading } from '@horse-marketplace/domain/reading';
import { PRICE_STOPS, type Measure, type Search } from '@horse-marketplace/domain/search/query';

export const MEASURES: Record<Measure, { read(typed: string): Reading<number>; format(value: number): string }> = {
  height: { read: readHeight, format: formatHands },
  price: { read: readPrice, format: formatPrice },
  age: { read: readAge, format: formatAge },
};

/** The bars that a slider spans. Its thumbs stand on their edges, numbered from 0, and the outer two mean "any". */
export interface RangeScale {
  /** Where the bars start in the server's histogram. */
  firstBar: number;
  /** The minimum that starts at each bar, and the maximum that ends with it. */
  bars: { min: number; max: number }[];
}

const each = (from: number, to: number, valueOf = (step: number) => step) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({ min: valueOf(from + index), max: valueOf(from + index) }));

export function scaleFor(measure: Measure, { species }: Search): RangeScale {
  if (measure === 'age') return { firstBar: 0, bars: each(0, MAX_AGE) };
  if (measure === 'price') {
    return { firstBar: 0, bars: PRICE_STOPS.map((min, index) => ({ min, max: PRICE_STOPS[index + 1] ?? Infinity })) };
  }
  const shortest = species === 'horse' ? TALLEST_PONY_INCHES + 1 : MIN_INCHES;
  const tallest = species === 'pony' ? TALLEST_PONY_INCHES : MAX_INCHES;
  return { firstBar: shortest - MIN_INCHES, bars: each(shortest, tallest, inchesToHands) };
}

/** The nearest edges that take in the whole range, at least one bar apart. */
export function edgesOf({ bars }: RangeScale, min?: number, max?: number): [number, number] {
  const low = min === undefined ? 0 : Math.max(0, bars.filter((bar) => bar.min <= min).length - 1);
  const high = max === undefined ? bars.length : bars.filter((bar) => bar.max < max).length + 1;
  return [low, Math.min(bars.length, Math.max(high, low + 1))];
}

export function valueAtEdge({ bars }: RangeScale, end: 'min' | 'max', edge: number): number | undefined {
  if (edge <= 0 || edge >= bars.length) return undefined;
  return bars[end === 'min' ? edge : edge - 1]?.[end];
}
