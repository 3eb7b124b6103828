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

export function removeTimestamp(point: TrackPoint): TrackPoint {
  if (point.t === undefined) return point;
  const { t, ...untimedPoint } = point;
  return untimedPoint;
}

export function setSegmentStart(point: TrackPoint, isFlagged: boolean): TrackPoint {
  if (Boolean(point.isSegmentStart) === isFlagged) return point;
  const { isSegmentStart, ...unflaggedPoint } = point;
  return isFlagged ? { ...point, isSegmentStart: true } : unflaggedPoint;
}

/** Moves each `isSegmentStart` flag to the other side of its gap. Drops timestamps. */
export function reverseTrack(points: readonly TrackPoint[]): TrackPoint[] {
  return points
    .map((point, index) =>
      setSegmentStart(removeTimestamp(point), points[index + 1]?.isSegmentStart === true),
    )
    .reverse();
}
