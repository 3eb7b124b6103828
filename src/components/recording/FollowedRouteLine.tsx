import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import type { TrackPoint } from '@/lib/routes/types';

export function FollowedRouteLine({ points }: { points: readonly TrackPoint[] }) {
  return (
    <>
      <RouteLine id="followed-route" points={points} />
      <RouteEndpoints points={points} />
    </>
  );
}
