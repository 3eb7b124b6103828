import { useCallback, useMemo, useState, type RefObject } from 'react';

import type { TopoMapHandle } from '@/components/map/useMapCamera';
import type { CommunityRoute } from '@/lib/community/communityApi';
import { applySelection, type RouteSelection } from '@/lib/community/routeSelection';
import { EMPTY_SEARCH_FILTERS, type SearchFilters } from '@/lib/community/searchFilters';
import type { SearchPlace } from '@/lib/community/searchPlace';
import { isSingleTrailhead, type StartCluster } from '@/lib/community/startClusters';
import { useCommunitySearch } from '@/lib/community/useCommunitySearch';
import { useSearchPlace } from '@/lib/community/useSearchPlace';
import { reportError } from '@/lib/errors/reportError';
import { computeBbox } from '@/lib/geo/bbox';
import { useUserServices } from '@/lib/services/context';

/** Shows a valley around the searched place while its routes load. */
export const PLACE_ZOOM = 11;
const NO_ROUTES: CommunityRoute[] = [];

/**
 * `fitted` frames the selected route. The other two leave the camera where the user put it:
 * `moved` offers to search there, and `searched` has done so.
 */
type CameraMode = 'fitted' | 'moved' | 'searched';

export type CommunityBrowser = ReturnType<typeof useCommunityBrowser>;

/** The search and the selection that the Community map and list share. */
export function useCommunityBrowser(mapRef: RefObject<TopoMapHandle | null>) {
  const { searchPlace } = useUserServices();
  const place = useSearchPlace();
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const [selection, setSelection] = useState<RouteSelection | null>(null);
  const [cameraMode, setCameraMode] = useState<CameraMode>('fitted');
  const search = useCommunitySearch(place.center, filters);
  const routes = search.status === 'found' ? search.routes : NO_ROUTES;
  const listedRoutes = useMemo(() => applySelection(routes, selection), [routes, selection]);

  const selectRoute = useCallback(
    (route: CommunityRoute) => {
      setSelection((current) => ({
        routeId: route.id,
        trailheadRouteIds: current?.trailheadRouteIds ?? null,
      }));
      setCameraMode('fitted');
      mapRef.current?.fitBbox(route.bbox);
    },
    [mapRef],
  );

  function selectCluster(cluster: StartCluster) {
    if (!isSingleTrailhead(cluster)) {
      mapRef.current?.fitBbox(computeBbox(cluster.routes.map((route) => route.start)));
      return;
    }
    const route = cluster.routes.find((member) => member === listedRoutes[0]) ?? cluster.routes[0];
    selectRoute(route);
    setTrailhead(cluster.routes.length > 1 ? cluster.routes.map(({ id }) => id) : null);
  }

  function setTrailhead(trailheadRouteIds: string[] | null) {
    setSelection((current) => current && { ...current, trailheadRouteIds });
  }

  function changePlace(nextPlace: SearchPlace) {
    searchPlace.savePlace(nextPlace).catch(reportError);
    setSelection(null);
    if (nextPlace.type === 'mapArea') {
      setCameraMode('searched');
    } else {
      setCameraMode('fitted');
      mapRef.current?.centerOn(nextPlace.center, { zoom: PLACE_ZOOM });
    }
  }

  function changeFilters(nextFilters: SearchFilters) {
    setFilters(nextFilters);
    setSelection(null);
  }

  return {
    place,
    filters,
    search,
    selection,
    cameraMode,
    routes,
    /** The first one is the selected route. */
    listedRoutes,
    changePlace,
    changeFilters,
    selectRoute,
    selectCluster,
    clearTrailhead: () => setTrailhead(null),
    handleUserMove: () => setCameraMode('moved'),
  };
}
