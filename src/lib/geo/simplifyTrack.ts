import TinyQueue from 'tinyqueue';

import type { TrackPoint } from '@/lib/routes/types';

import { projectOnSegment } from './projection';

/**
 * One output point in this many is evenly spaced. That bounds the length of every range, so the
 * total work stays linear on tracks (laps, zigzags) where Douglas-Peucker is quadratic.
 */
const OUTPUT_POINTS_PER_ANCHOR = 16;

interface RangeSplit {
  startIndex: number;
  endIndex: number;
  splitIndex: number;
  deviationM: number;
}

/**
 * Douglas-Peucker, largest deviation first, until `maxPointCount` points are kept. Both ends of
 * every segment are always kept, even when they alone exceed `maxPointCount`.
 */
export function simplifyTrack<Point extends TrackPoint>(
  points: readonly Point[],
  maxPointCount: number,
): Point[] {
  if (points.length <= maxPointCount) return points.slice();

  const anchorIndices = selectAnchorIndices(points, maxPointCount);
  const keptIndices = new Set(anchorIndices);
  const splits = new TinyQueue<RangeSplit>([], (a, b) => b.deviationM - a.deviationM);
  const enqueueRange = (startIndex: number, endIndex: number) => {
    const split = findRangeSplit(points, startIndex, endIndex);
    if (split) splits.push(split);
  };
  anchorIndices.forEach((index, rank) => enqueueRange(index, anchorIndices[rank + 1] ?? index));

  while (keptIndices.size < maxPointCount) {
    const split = splits.pop();
    if (!split) break;
    keptIndices.add(split.splitIndex);
    enqueueRange(split.startIndex, split.splitIndex);
    enqueueRange(split.splitIndex, split.endIndex);
  }
  return points.filter((_, index) => keptIndices.has(index));
}

function selectAnchorIndices(points: readonly TrackPoint[], maxPointCount: number): number[] {
  const indices = new Set([0, points.length - 1]);
  points.forEach((point, index) => {
    if (point.isSegmentStart && index > 0) indices.add(index - 1).add(index);
  });
  const rangeCount = Math.floor((maxPointCount - indices.size) / OUTPUT_POINTS_PER_ANCHOR);
  for (let range = 1; range < rangeCount; range++) {
    indices.add(Math.floor((range * points.length) / rangeCount));
  }
  return Array.from(indices).sort((a, b) => a - b);
}

function findRangeSplit(
  points: readonly TrackPoint[],
  startIndex: number,
  endIndex: number,
): RangeSplit | null {
  const start = points[startIndex];
  const end = points[endIndex];
  if (!start || !end || endIndex - startIndex < 2) return null;

  let splitIndex = Math.floor((startIndex + endIndex) / 2);
  let deviationM = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const { distanceM } = projectOnSegment(points[index] ?? start, start, end);
    if (distanceM > deviationM) {
      deviationM = distanceM;
      splitIndex = index;
    }
  }
  return { startIndex, endIndex, splitIndex, deviationM };
}
