import { computeBearingDeg } from '@/lib/geo/bearing';
import { computeCumulativeDistancesM } from '@/lib/geo/distance';
import { getPointAtDistance } from '@/lib/geo/interpolation';
import { createRouteIndex } from '@/lib/guidance/routeIndex';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';
import type { LocationFix } from '@/platform/location';
import { computeDestination } from '@test/support/computeDestination';

const COURSE_WINDOW_M = 15;
const DEFAULT_ALTITUDE_M = 800;
const ALTITUDE_NOISE_M = 1.5;
const DEVIATION_BEARINGS_DEG = Array.from({ length: 12 }, (_, index) => index * 30);
/** The deviation keeps its bearing while it achieves this share of the best possible distance. */
const MIN_DEVIATION_RATIO = 0.85;

type WalkerPosition = Pick<LocationFix, 'lat' | 'lon' | 'altitudeM'> & { courseDeg: number };

/** Returns the position at `walkedM` along `points`, moved `deviationM` away from the track. */
export function createTrackWalker(
  points: readonly TrackPoint[],
): (walkedM: number, deviationM: number) => WalkerPosition {
  const distancesM = computeCumulativeDistancesM(points);
  const routeIndex = createRouteIndex(points);
  const getPoint = (distanceM: number) => getPointAtDistance(points, distancesM, distanceM);
  let deviationBearingDeg = 0;

  /** A plain perpendicular offset would often land on the next switchback. */
  function moveOffTrack(point: Coordinate, deviationM: number): Coordinate {
    const getClearanceM = (bearingDeg: number) =>
      routeIndex.findNearestMatch(computeDestination(point, bearingDeg, deviationM)).deviationM;
    const bestBearingDeg = DEVIATION_BEARINGS_DEG.reduce((best, bearingDeg) =>
      getClearanceM(bearingDeg) > getClearanceM(best) ? bearingDeg : best,
    );
    if (getClearanceM(deviationBearingDeg) < getClearanceM(bestBearingDeg) * MIN_DEVIATION_RATIO) {
      deviationBearingDeg = bestBearingDeg;
    }
    return computeDestination(point, deviationBearingDeg, deviationM);
  }

  return function getPosition(walkedM, deviationM) {
    const distanceM = Math.min(walkedM, routeIndex.lengthM);
    const point = getPoint(distanceM);
    const { lat, lon } = deviationM > 0 ? moveOffTrack(point, deviationM) : point;
    return {
      lat,
      lon,
      altitudeM: (point.ele ?? DEFAULT_ALTITUDE_M) + ALTITUDE_NOISE_M * Math.sin(walkedM / 7),
      courseDeg: computeBearingDeg(
        getPoint(distanceM - COURSE_WINDOW_M),
        getPoint(distanceM + COURSE_WINDOW_M),
      ),
    };
  };
}
