import type { LocationFix } from '@/platform/location';

import { buildCoordinate, TRACK_ORIGIN } from './trackBuilders';

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...TRACK_ORIGIN,
    timestampMs: Date.now(),
    accuracyM: 5,
    altitudeM: 1000,
    speedMps: 1,
    courseDeg: null,
    ...overrides,
  };
}

export interface FixSequenceOptions {
  durationS: number;
  startMs?: number;
  /** Offsets of the starting position from `TRACK_ORIGIN`. */
  eastM?: number;
  northM?: number;
  speedMps?: number;
  altitudeM?: number;
  climbRateMps?: number;
  accuracyM?: number;
}

/** One fix per second, heading north. The first comes one second after `startMs`. */
export function buildFixSequence({
  durationS,
  startMs = Date.now(),
  eastM = 0,
  northM = 0,
  speedMps = 1,
  altitudeM = 1000,
  climbRateMps = 0,
  accuracyM = 5,
}: FixSequenceOptions): LocationFix[] {
  return Array.from({ length: durationS }, (_, index) => {
    const elapsedS = index + 1;
    return buildFix({
      ...buildCoordinate({ eastM, northM: northM + speedMps * elapsedS }),
      timestampMs: startMs + elapsedS * 1000,
      altitudeM: altitudeM + climbRateMps * elapsedS,
      speedMps: Math.abs(speedMps),
      accuracyM,
    });
  });
}
