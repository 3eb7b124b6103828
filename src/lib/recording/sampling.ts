import { computeDistanceM } from '@/lib/geo/distance';
import type { TrackPoint } from '@/lib/routes/types';
import type { LocationFix } from '@/platform/location';

const MAX_ACCURACY_M = 30;
const SAMPLE_INTERVAL_MS = 2000;
const SAMPLE_DISTANCE_M = 5;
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

  const intervalMs = fix.timestampMs - previousMs;
  const isDue =
    intervalMs >= SAMPLE_INTERVAL_MS || computeDistanceM(previous, fix) >= SAMPLE_DISTANCE_M;
  return isDue
    ? buildPoint(fix, smoothAltitude(previous.ele ?? null, fix.altitudeM, intervalMs))
    : null;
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
