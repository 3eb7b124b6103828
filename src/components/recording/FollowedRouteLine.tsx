import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import { computeDistanceM } from '@/lib/geo/distance';
import type { Coordinate, TrackPoint } from '@/lib/routes/types';

/** At the follow zoom, an endpoint's badge covers the position dot within this distance. */
const ENDPOINT_CLEARANCE_M = 80;

interface FollowedRouteLineProps {
  points: readonly TrackPoint[];
  /** The endpoints are hidden while one of them would cover it. */
  position?: Coordinate | null;
}

export function FollowedRouteLine({ points, position }: FollowedRouteLineProps) {
  const coversPosition = [points[0], points.at(-1)].some(
    (endpoint) =>
      position && endpoint && computeDistanceM(position, endpoint) < ENDPOINT_CLEARANCE_M,
  );

  return (
    <>
      <RouteLine id="followed-route" points={points} />
      {!coversPosition && <RouteEndpoints points={points} />}
    </>
  );
}
