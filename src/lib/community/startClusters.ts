import Supercluster from 'supercluster';

import { computeDistanceM } from '@/lib/geo/distance';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/lib/map/camera';
import type { Bbox, Coordinate } from '@/lib/routes/types';

import type { CommunityRoute } from './communityApi';

/** At least a marker's width at any zoom that rounds to the same level. */
const CLUSTER_RADIUS_PT = 56;
const TRAILHEAD_RADIUS_M = 200;

export interface StartCluster {
  /** The id of its first route, which keeps a marker mounted while more pages load. */
  id: string;
  coordinate: Coordinate;
  /** In the order of the results. */
  routes: [CommunityRoute, ...CommunityRoute[]];
}

/** Returns a function that lists the clusters of `routes` starting within `bbox` at `zoom`. */
export function indexStarts(routes: readonly CommunityRoute[]) {
  const index = new Supercluster<{ route: CommunityRoute }, object>({
    radius: CLUSTER_RADIUS_PT,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
  }).load(
    routes.map((route) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [route.start.lon, route.start.lat] },
      properties: { route },
    })),
  );

  return function listClusters([south, west, north, east]: Bbox, zoom: number): StartCluster[] {
    return index
      .getClusters([west, south, east, north], Math.round(zoom))
      .flatMap(({ properties }) => {
        const [firstRoute, ...otherRoutes] =
          'cluster_id' in properties
            ? index
                .getLeaves(properties.cluster_id, Infinity)
                .map((leaf) => leaf.properties.route)
                .sort((first, second) => first.distanceFromSearchM - second.distanceFromSearchM)
            : [properties.route];
        if (!firstRoute) return [];
        // A real start, since the centroid of several can fall on a cliff or in a lake.
        return {
          id: firstRoute.id,
          coordinate: firstRoute.start,
          routes: [firstRoute, ...otherRoutes],
        };
      });
  };
}

/** True when the starts are so close that zooming in to separate them would not help. */
export function isSingleTrailhead({ coordinate, routes }: StartCluster): boolean {
  return routes.every(({ start }) => computeDistanceM(coordinate, start) <= TRAILHEAD_RADIUS_M);
}
