import { hasMissingElevations } from '@/lib/geo/climb';
import { computeCumulativeDistancesM, computeDistanceM } from '@/lib/geo/distance';
import { findIndexAtDistance, getPointAtDistance, interpolatePoint } from '@/lib/geo/interpolation';
import { reverseTrack, setSegmentStart } from '@/lib/geo/segments';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';

import { createPlanId, type DrawingOptions, isSameCoordinate, type Leg } from './plan';

const SAMPLE_INTERVAL_M = 25;
const MAX_SAMPLE_INTERVAL_COUNT = 500;

type LegAttributes = Partial<
  Pick<Leg, 'id' | 'status' | 'isSnapped' | 'canRetrySnap' | 'hasAlpineSection'>
>;

/** Measures `points` once, so that an edit never measures the legs that it does not change. */
export function createLeg(points: TrackPoint[], attributes: LegAttributes = {}): Leg {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) throw new RangeError('points must not be empty');
  const cumulativeDistancesM = computeCumulativeDistancesM(points);
  const distanceM = cumulativeDistancesM.at(-1) ?? 0;
  const isIncomplete = hasMissingElevations(points);
  return {
    id: createPlanId(),
    status: isIncomplete ? 'awaitingElevation' : 'resolved',
    isSnapped: false,
    canRetrySnap: false,
    hasAlpineSection: false,
    ...attributes,
    points,
    hasMissingElevations: isIncomplete,
    distanceM,
    start,
    end,
    midpoint: getPointAtDistance(points, cumulativeDistancesM, distanceM / 2),
  };
}

/** The intermediate points let the elevation profile show the terrain between the two ends. */
export function sampleStraightLine(start: Coordinate, end: Coordinate): TrackPoint[] {
  const idealCount = Math.ceil(computeDistanceM(start, end) / SAMPLE_INTERVAL_M);
  const intervalCount = Math.min(Math.max(idealCount, 1), MAX_SAMPLE_INTERVAL_COUNT);
  return Array.from({ length: intervalCount }, (_, index) =>
    interpolatePoint(start, end, index / intervalCount),
  ).concat({ lat: end.lat, lon: end.lon });
}

export function drawLeg(start: Coordinate, end: Coordinate, options: DrawingOptions): Leg {
  const needsSnap = options.isSnapEnabled && !isSameCoordinate(start, end);
  return createLeg(sampleStraightLine(start, end), {
    status: needsSnap ? 'awaitingSnap' : 'awaitingElevation',
  });
}

/** Keeps the points, so that a second failure loses no elevation. */
export function retryLegSnap(leg: Leg): Leg {
  if (!leg.canRetrySnap) return leg;
  return { ...leg, id: createPlanId(), status: 'awaitingSnap', canRetrySnap: false };
}

/** A snapped bike leg is snapped again, because its reverse may run against a one-way street. */
export function reverseLeg(leg: Leg, options: DrawingOptions): Leg {
  const needsSnap = leg.isSnapped && options.isSnapEnabled && options.sport === 'bike';
  return {
    ...leg,
    id: createPlanId(),
    status: needsSnap ? 'awaitingSnap' : leg.status,
    points: reverseTrack(leg.points),
    start: leg.end,
    end: leg.start,
  };
}

/** A gap belongs to the leg that ends after it, so a leg's first point never flags one. */
export function clearLeadingSegmentStart(points: TrackPoint[]): TrackPoint[] {
  const first = points[0];
  return first?.isSegmentStart ? points.toSpliced(0, 1, setSegmentStart(first, false)) : points;
}

/** Splits at `leg.midpoint` without changing the geometry. */
export function splitLeg(leg: Leg): [Leg, Leg] {
  const { points, midpoint, status, isSnapped, canRetrySnap, hasAlpineSection } = leg;
  const index = findIndexAtDistance(computeCumulativeDistancesM(points), leg.distanceM / 2);
  const head = points.slice(0, index + 1);
  const isOnPoint = index > 0 && isSameCoordinate(points[index] ?? midpoint, midpoint);
  const tail = points.slice(Math.min(index + 1, points.length - 1));
  const attributes = { status, isSnapped, canRetrySnap, hasAlpineSection };
  return [
    createLeg(isOnPoint ? head : head.concat(midpoint), attributes),
    createLeg(clearLeadingSegmentStart([midpoint].concat(tail)), attributes),
  ];
}
