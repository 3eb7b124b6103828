import { type Guidance, updateGuidance } from '@/lib/guidance/guidance';
import { clearAlert } from '@/lib/guidance/offRoute';
import type { RouteIndex } from '@/lib/guidance/routeIndex';
import type { TrackPoint } from '@/lib/routes/types';
import type { LocationFix } from '@/platform/location';

import { appendPoint, getLastPoint, type RecordedTrack } from './recordedTrack';
import {
  endSegment,
  type InactiveState,
  isInCurrentSegment,
  needsBackgroundLocation,
  type Recording,
} from './recording';
import { isAccurateFix, type RecordedPoint, sampleFix, selectNewFixes } from './sampling';

const MAX_RESTART_GAP_MS = 5 * 60_000;

/** The outing's own copy of a route, so that editing or deleting the original changes nothing. */
export interface FollowedRoute {
  id: string;
  name: string;
  /** In the direction of travel. */
  points: TrackPoint[];
}

/** A recording with everything that is derived from its fixes. */
export interface Outing {
  recording: Recording;
  route: (FollowedRoute & { index: RouteIndex }) | null;
  track: RecordedTrack;
  guidance: Guidance;
  /** The newest fix, whatever its accuracy. */
  lastFix: LocationFix | null;
}

export function applyFixes(
  outing: Outing,
  fixes: readonly LocationFix[],
): { outing: Outing; newPoints: RecordedPoint[] } {
  const { recording, route } = outing;
  let { track, guidance, lastFix } = outing;
  const newPoints: RecordedPoint[] = [];

  for (const fix of selectNewFixes(fixes, lastFix?.timestampMs ?? -Infinity)) {
    lastFix = fix;
    if (!isAccurateFix(fix) || !isInCurrentSegment(recording, fix.timestampMs)) continue;
    if (route && recording.state === 'recording')
      guidance = updateGuidance(guidance, route.index, fix);
    const point = sampleFix(fix, getLastPoint(track), recording.segmentStartedAtMs);
    if (point) {
      track = appendPoint(track, point);
      newPoints.push(point);
    }
  }
  return { outing: { ...outing, track, guidance, lastFix }, newPoints };
}

export function deactivateOuting(outing: Outing, state: InactiveState, nowMs: number): Outing {
  const { recording, guidance } = outing;
  return {
    ...outing,
    recording: endSegment(recording, state, nowMs),
    guidance: { ...guidance, offRoute: clearAlert(guidance.offRoute) },
  };
}

/**
 * After a short gap, such as a restart of the process by the system, a stored outing carries on.
 * After a long one the app was quit, and the time since the last saved fix is a pause.
 */
export function restoreOuting(outing: Outing, nowMs: number): Outing {
  const { recording, lastFix } = outing;
  const lastActiveAtMs = Math.max(recording.segmentStartedAtMs, lastFix?.timestampMs ?? 0);
  const wasQuit = needsBackgroundLocation(recording) && nowMs - lastActiveAtMs > MAX_RESTART_GAP_MS;
  return wasQuit ? deactivateOuting(outing, 'suspended', lastActiveAtMs) : outing;
}
