import type { Coordinate, TrackPoint } from '@/lib/routes/types';
import { computeDestination } from '@test/support/computeDestination';

export const TRACK_ORIGIN: Coordinate = { lat: 45, lon: 6 };

/** The coordinate at the given offsets from `TRACK_ORIGIN`. */
export function buildCoordinate({ eastM = 0, northM = 0 } = {}): Coordinate {
  return {
    lat: computeDestination(TRACK_ORIGIN, 0, northM).lat,
    lon: computeDestination(TRACK_ORIGIN, 90, eastM).lon,
  };
}

/** One point for each `[eastM, northM]` offset from `TRACK_ORIGIN`, without elevations. */
export function buildTrackFromOffsets(offsetsM: readonly [number, number][]): TrackPoint[] {
  return offsetsM.map(([eastM, northM]) => buildCoordinate({ eastM, northM }));
}

/** One point for each elevation, 100 m apart, heading north. */
export function buildTrackFromElevations(
  elevationsM: readonly (number | undefined)[],
): TrackPoint[] {
  return elevationsM.map((ele, index) => ({
    ...buildCoordinate({ northM: index * 100 }),
    ...(ele !== undefined && { ele }),
  }));
}

interface StraightTrackOptions {
  start?: Coordinate;
  distanceM?: number;
  pointCount?: number;
  bearingDeg?: number;
  /** Constant slope from 1,000 m; null builds a track without elevations. */
  climbM?: number | null;
}

export function buildStraightTrack({
  start = TRACK_ORIGIN,
  distanceM = 1000,
  pointCount = 11,
  bearingDeg = 0,
  climbM = 100,
}: StraightTrackOptions = {}): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    return {
      ...computeDestination(start, bearingDeg, distanceM * fraction),
      ...(climbM !== null && { ele: 1000 + climbM * fraction }),
    };
  });
}

/** A clockwise circle around `center` that starts and ends due north of it. */
export function buildLoopTrack({
  center = TRACK_ORIGIN,
  radiusM = 500,
  pointCount = 101,
  climbM = 200,
} = {}): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    return {
      ...computeDestination(center, (360 * fraction) % 360, radiusM),
      ele: 1000 + climbM * Math.sin(Math.PI * fraction),
    };
  });
}

/** A deterministic winding, hilly track, for large inputs. */
export function buildWindingTrack({
  start = TRACK_ORIGIN,
  pointCount = 1000,
  stepM = 10,
} = {}): TrackPoint[] {
  let position = start;
  return Array.from({ length: pointCount }, (_, index) => {
    const point = {
      lat: position.lat,
      lon: position.lon,
      ele: 1500 + 400 * Math.sin(index / 300) + 6 * Math.sin(index / 7),
    };
    const bearingDeg = (300 * index) / pointCount + 70 * Math.sin(index / 15);
    position = computeDestination(position, bearingDeg, stepM);
    return point;
  });
}

/** Concatenates `segments`, flagging the first point of each one after the first. */
export function joinSegments(...segments: TrackPoint[][]): TrackPoint[] {
  return segments.flatMap((segment, segmentIndex) =>
    segment.map((point, index) =>
      segmentIndex > 0 && index === 0 ? { ...point, isSegmentStart: true } : point,
    ),
  );
}

export function addTimestamps(
  points: readonly TrackPoint[],
  { startedAt = '2027-01-09T08:00:00.000Z', intervalS = 60 } = {},
): TrackPoint[] {
  return points.map((point, index) => ({
    ...point,
    t: new Date(Date.parse(startedAt) + index * intervalS * 1000).toISOString(),
  }));
}
