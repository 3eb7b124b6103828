import { randomUUID } from 'node:crypto';

import type { CommunityRoute } from '@/lib/community/communityApi';
import type { PublicRoute } from '@/lib/community/usePublicRoute';
import { summarizeTrack } from '@/lib/routes/summarizeTrack';
import type { TrackPoint } from '@/lib/routes/types';
import type { FakeServer } from '@test/fakeApi/createFakeServer';

import type { WriteOverrides } from './routeBuilders';
import { buildCoordinate, buildStraightTrack } from './trackBuilders';

function buildCommonFields(points: TrackPoint[]) {
  return {
    ...summarizeTrack(points),
    id: randomUUID(),
    name: 'Boucle des lacs',
    sport: 'hike',
    kind: 'planned',
    author: { displayName: 'Dominique', photoPath: null },
    isOwn: false,
  } as const;
}

/** A result of a search around `TRACK_ORIGIN`, which starts `eastM` from it and heads north. */
export function buildCommunityRoute(eastM = 0): CommunityRoute {
  const points = buildStraightTrack({ start: buildCoordinate({ eastM }) });
  return { ...buildCommonFields(points), distanceFromSearchM: eastM };
}

export function buildPublicRoute(overrides: Partial<PublicRoute> = {}): PublicRoute {
  const { points = buildStraightTrack() } = overrides;
  return {
    ...buildCommonFields(points),
    description: '',
    points,
    waypoints: [],
    photoPaths: [],
    ...overrides,
  };
}

/** Saves a route of another user, Dominique. Public by default. */
export function publishRoute(server: FakeServer, overrides: WriteOverrides = {}) {
  const { user } = server.signIn('dominique@lacet.test', { displayName: 'Dominique' });
  return server.addRoute(user.id, { visibility: 'public', ...overrides });
}
