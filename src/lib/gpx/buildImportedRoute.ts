import type { NewRoute } from '@/lib/routes/routeEdits';
import type { RouteDetails } from '@/lib/routes/routeRecord';
import type { RouteKind } from '@/lib/routes/types';

import type { GpxImport } from './readGpxFile';

export function buildImportedRoute(
  { points, durationS }: Pick<GpxImport, 'points' | 'durationS'>,
  { name, sport, description }: RouteDetails,
  kind: RouteKind,
): NewRoute {
  const isRecorded = kind === 'recorded';

  return {
    name,
    sport,
    description,
    kind,
    track: { points: isRecorded ? points : points.map(({ t, ...point }) => point), waypoints: [] },
    durationS: isRecorded ? durationS : null,
    // A track with timestamps was recorded, so its ends can be someone's home address.
    isPrivacyTrimEnabled: durationS !== null,
  };
}
