import { computeDistanceM } from '@/lib/geo/distance';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';
import type { LocationFix } from '@/platform/location';

const MAX_ACCURACY_M = 30;
const SAMPLE_INTERVAL_MS = 2000;
const SAMPLE_DISTANCE_M = 5;
/** Above the noise of a stationary receiver's speed, which comes from the Doppler shift. */
const MIN_MOVING_SPEED_MPS = 0.5;
/** A fix's accuracy is only a 68 % bound, and the previous point has an error of its own. */
const DRIFT_TO_ACCURACY_RATIO = 2;
const ALTITUDE_TIME_CONSTANT_MS = 45_000;
/** About 10 cm. */
const COORDINATE_DECIMALS = 6;
/** The average is computed from the stored value, so coarser rounding would stall it. */
const ELEVATION_DECIMALS = 2;

export type RecordedPoint = TrackPoint & { t: string };

export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

/** The fixes later than `afterMs`, oldest first, one per timestamp. */
export function selectNewFixes(fixes: readonly LocationFix[], afterMs: number): LocationFix[] {
  return fixes
    .filter((fix) => fix.timestampMs > afterMs)
    .sort((a, b) => a.timestampMs - b.timestampMs)
    .filter((fix, index, sorted) => fix.timestampMs !== sorted[index - 1]?.timestampMs);
}

/**
 * The point to record for `fix`, or null when it is too close to `previous` in both time and
 * distance. A `previous` older than `segmentStartedAtMs` lies before a pause.
 */
export function sampleFix(
  fix: LocationFix,
  previous: RecordedPoint | undefined,
  segmentStartedAtMs: number,
): RecordedPoint | null {
  if (!previous) return buildPoint(fix, fix.altitudeM);

  const previousMs = Date.parse(previous.t);
  if (previousMs < segmentStartedAtMs)
    return { ...buildPoint(fix, fix.altitudeM), isSegmentStart: true };

  const { lat, lon } = isStationaryDrift(fix, previous) ? previous : fix;
  const stepM = computeDistanceM(previous, { lat, lon });
  const intervalMs = fix.timestampMs - previousMs;
  if (intervalMs < SAMPLE_INTERVAL_MS && stepM < SAMPLE_DISTANCE_M) return null;

  const elevationM = smoothAltitude(previous.ele ?? null, fix.altitudeM, intervalMs);
  return buildPoint({ ...fix, lat, lon }, elevationM);
}

/** A slow walk, or one without a reported speed, still counts once it leaves the drift radius. */
function isStationaryDrift(fix: LocationFix, previous: Coordinate): boolean {
  const isMoving = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  const driftRadiusM = (fix.accuracyM ?? 0) * DRIFT_TO_ACCURACY_RATIO;
  return !isMoving && computeDistanceM(previous, fix) < driftRadiusM;
}

/** Exponential moving average. Raw GPS altitude drifts by more than the climb hysteresis. */
function smoothAltitude(
  averageM: number | null,
  altitudeM: number | null,
  intervalMs: number,
): number | null {
  if (averageM === null || altitudeM === null) return altitudeM ?? averageM;
  const weight = 1 - Math.exp(-intervalMs / ALTITUDE_TIME_CONSTANT_MS);
  return averageM + (altitudeM - averageM) * weight;
}

function buildPoint(fix: LocationFix, elevationM: number | null): RecordedPoint {
  return {
    lat: Number(fix.lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(fix.lon.toFixed(COORDINATE_DECIMALS)),
    ...(elevationM !== null && { ele: Number(elevationM.toFixed(ELEVATION_DECIMALS)) }),
    t: new Date(fix.timestampMs).toISOString(),
  };
}
