import type { TrackPoint } from '@/lib/routes/types';
import type { UserServices } from '@/lib/services/createUserServices';

import demoTrail from './demoTrail.json';

function getPreparedRouteId(): string | null {
  const { pathname, searchParams } = new URL(window.location.href);
  return pathname === '/follow' ? searchParams.get('routeId') : null;
}

/** Selects the followed route, else the route on the ready screen, else a loop from Valcroze. */
export function createTrackSelector(): (
  userServices: UserServices | null,
) => Promise<TrackPoint[]> {
  let preparedRoute: { id: string; points: TrackPoint[] } | null = null;

  return async function selectTrack(userServices) {
    const outing = userServices?.recorder.store.getState().outing;
    if (outing) return outing.route?.points ?? demoTrail;

    const id = getPreparedRouteId();
    if (!id || !userServices?.routes.getRoute(id)) return demoTrail;
    if (preparedRoute?.id !== id) {
      const track = await userServices.routes.loadTrack(id);
      preparedRoute = { id, points: track.points };
    }
    return preparedRoute.points;
  };
}
