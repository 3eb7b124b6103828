import type { Units } from '@/lib/format/units';
import type { Sport } from '@/lib/routes/types';

export const RANGE_NAMES = ['distance', 'climb'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];

/** Indices in `RANGE_STOPS`, so that a range keeps round bounds when the units change. */
export type StopRange = [minIndex: number, maxIndex: number];

export interface SearchFilters extends Record<RangeName, StopRange> {
  sport: Sport | null;
}

/** In km and m, or mi and ft. The first and the last stop leave their bound open. */
const RANGE_STOPS: Record<RangeName, Record<Units, (number | null)[]>> = {
  distance: {
    metric: [null, 2, 5, 8, 10, 12, 15, 20, 25, 30, 40, 50, 75, 100, null],
    imperial: [null, 1, 3, 5, 6, 8, 10, 12, 15, 20, 25, 30, 45, 60, null],
  },
  climb: {
    metric: [null, 100, 200, 300, 400, 500, 600, 800, 1000, 1200, 1500, 2000, 2500, 3000, null],
    imperial: [
      null,
      300,
      600,
      1000,
      1300,
      1600,
      2000,
      2500,
      3000,
      4000,
      5000,
      6500,
      8000,
      10_000,
      null,
    ],
  },
};

export const FULL_RANGE: StopRange = [0, RANGE_STOPS.distance.metric.length - 1];

export const RANGE_PRESETS: Record<RangeName, StopRange[]> = {
  distance: [
    [0, 2],
    [2, 4],
    [4, 7],
    [7, FULL_RANGE[1]],
  ],
  climb: [
    [0, 3],
    [3, 7],
    [7, 10],
    [10, FULL_RANGE[1]],
  ],
};

export const EMPTY_SEARCH_FILTERS: SearchFilters = {
  sport: null,
  distance: FULL_RANGE,
  climb: FULL_RANGE,
};

/** The bounds are in the unit that `units` gives to the range; an open one is undefined. */
export function getRangeBounds(name: RangeName, [minIndex, maxIndex]: StopRange, units: Units) {
  const stops = RANGE_STOPS[name][units];
  return { min: stops[minIndex] ?? undefined, max: stops[maxIndex] ?? undefined };
}

/** Keeps `bound` within `FULL_RANGE`, and at least one stop from the other bound. */
export function moveRangeBound(
  [minIndex, maxIndex]: StopRange,
  bound: 'min' | 'max',
  stopCount: number,
): StopRange {
  return bound === 'min'
    ? [Math.max(FULL_RANGE[0], Math.min(minIndex + stopCount, maxIndex - 1)), maxIndex]
    : [minIndex, Math.min(FULL_RANGE[1], Math.max(maxIndex + stopCount, minIndex + 1))];
}

export function isSameRange(first: StopRange, second: StopRange): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return (
    filters.sport !== null || RANGE_NAMES.some((name) => !isSameRange(filters[name], FULL_RANGE))
  );
}
