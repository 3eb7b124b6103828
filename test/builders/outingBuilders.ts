import { INITIAL_GUIDANCE } from '@/lib/guidance/guidance';
import { applyFixes, type FollowedRoute, type Outing } from '@/lib/recording/outing';
import { EMPTY_TRACK } from '@/lib/recording/recordedTrack';
import { createRecording } from '@/lib/recording/recording';
import type { LocationFix } from '@/platform/location';

import { buildStraightTrack } from './trackBuilders';

/** An outing without a route, started at time 0, that has received `fixes`. */
export function buildOuting(fixes: readonly LocationFix[] = []): Outing {
  const emptyOuting: Outing = {
    recording: createRecording('recording-id', { name: 'Sortie', sport: 'hike' }, 0),
    route: null,
    track: EMPTY_TRACK,
    guidance: INITIAL_GUIDANCE,
    lastFix: null,
  };
  return applyFixes(emptyOuting, fixes).outing;
}

/** By default, 5 km due north from `TRACK_ORIGIN`. */
export function buildFollowedRoute(overrides: Partial<FollowedRoute> = {}): FollowedRoute {
  return {
    id: 'route-id',
    name: 'Crête nord',
    points: buildStraightTrack({ distanceM: 5000 }),
    ...overrides,
  };
}
