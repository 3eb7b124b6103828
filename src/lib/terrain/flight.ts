import { computeBbox } from '@/lib/geo/bbox';
import { computeBearingDeg } from '@/lib/geo/bearing';
import { computeCumulativeDistancesM, computeDistanceM } from '@/lib/geo/distance';
import { getPointAtDistance, interpolatePoint } from '@/lib/geo/interpolation';
import type { TrackPoint } from '@/lib/routes/types';
import type { TerrainCamera } from '@/platform/terrain';

const OVERVIEW_TILT_DEG = 66;
/** Fits the diagonal of the route's bounds within the width of a portrait screen. */
const OVERVIEW_RANGE_IN_DIAGONALS = 2.5;
const FOLLOW_TILT_DEG = 60;
const MIN_RANGE_M = 3_000;
/** The heading spans this much track each side of the marker, so switchbacks don't swing it. */
const HEADING_WINDOW_RATIO = 0.1;
const SLOPE_WINDOW_M = 50;

interface FlightPosition {
  point: TrackPoint;
  /** Rise over run, or null without elevations. */
  slope: number | null;
  camera: TerrainCamera;
}

interface Flight {
  distanceM: number;
  overviewCamera: TerrainCamera;
  getPosition(distanceM: number): FlightPosition;
}

export function buildFlight(points: readonly TrackPoint[]): Flight {
  const cumulativeDistancesM = computeCumulativeDistancesM(points);
  const totalDistanceM = cumulativeDistancesM.at(-1) ?? 0;
  const headingWindowM = totalDistanceM * HEADING_WINDOW_RATIO;
  const getPoint = (distanceM: number) =>
    getPointAtDistance(points, cumulativeDistancesM, distanceM);

  function computeSlope(distanceM: number): number | null {
    const startM = Math.max(distanceM - SLOPE_WINDOW_M, 0);
    const endM = Math.min(distanceM + SLOPE_WINDOW_M, totalDistanceM);
    const startElevationM = getPoint(startM).ele;
    const endElevationM = getPoint(endM).ele;
    if (startElevationM === undefined || endElevationM === undefined || endM === startM)
      return null;
    return (endElevationM - startElevationM) / (endM - startM);
  }

  /** Looks at the route from behind its start. */
  function buildOverviewCamera(): TerrainCamera {
    const [minLat, minLon, maxLat, maxLon] = computeBbox(points);
    const southWest = { lat: minLat, lon: minLon };
    const northEast = { lat: maxLat, lon: maxLon };
    const center = interpolatePoint(southWest, northEast, 0.5);
    return {
      target: { ...center, ele: getPoint(totalDistanceM / 2).ele },
      rangeM: Math.max(
        computeDistanceM(southWest, northEast) * OVERVIEW_RANGE_IN_DIAGONALS,
        MIN_RANGE_M,
      ),
      headingDeg: computeBearingDeg(getPoint(0), center),
      tiltDeg: OVERVIEW_TILT_DEG,
    };
  }

  function getPosition(distanceM: number): FlightPosition {
    const point = getPoint(distanceM);
    const camera = {
      target: point,
      rangeM: Math.max(headingWindowM, MIN_RANGE_M),
      headingDeg: computeBearingDeg(
        getPoint(distanceM - headingWindowM),
        getPoint(distanceM + headingWindowM),
      ),
      tiltDeg: FOLLOW_TILT_DEG,
    };
    return { point, camera, slope: computeSlope(distanceM) };
  }

  return { distanceM: totalDistanceM, overviewCamera: buildOverviewCamera(), getPosition };
}
