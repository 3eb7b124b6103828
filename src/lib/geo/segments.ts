import type { TrackPoint } from '@/lib/routes/types';

/** Splits before each `isSegmentStart` point. No segment is empty, but one may hold one point. */
export function splitIntoSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let segment: TrackPoint[] | undefined;
  for (const point of points) {
    if (!segment || point.isSegmentStart) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** Moves each `isSegmentStart` flag to the other side of its gap. Drops timestamps. */
export function reverseTrack(points: readonly TrackPoint[]): TrackPoint[] {
  return points
    .map(({ lat, lon, ele }, index) => {
      const point: TrackPoint = { lat, lon };
      if (ele !== undefined) point.ele = ele;
      if (points[index + 1]?.isSegmentStart) point.isSegmentStart = true;
      return point;
    })
    .reverse();
}
