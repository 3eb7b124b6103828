import { bufferBbox, computeBbox } from '@/lib/geo/bbox';
import { decodePolyline } from '@/lib/geo/polyline';
import type { Bbox, Coordinate } from '@/lib/routes/types';

import type { CommunityRoute } from './communityApi';

/** Enough to offer a choice, without shrinking the drawn route to a dot. */
const START_COUNT = 8;
const EMPTY_OVERVIEW_RADIUS_M = 1000;

/** Covers `center`, the whole of the nearest route and the starts of the next ones. */
export function computeOverviewBbox(center: Coordinate, routes: readonly CommunityRoute[]): Bbox {
  const [nearestRoute] = routes;
  if (!nearestRoute) return bufferBbox(computeBbox([center]), EMPTY_OVERVIEW_RADIUS_M);

  const starts = routes.slice(0, START_COUNT).map((route) => route.start);
  return computeBbox(decodePolyline(nearestRoute.previewPolyline).concat(center, starts));
}
