import { useCallback, useMemo, useState, type RefObject } from 'react';

import type { TopoMapHandle } from '@/components/map/useMapCamera';
import type { CommunityRoute } from '@/lib/community/communityApi';
import { computeOverviewBbox } from '@/lib/community/computeOverviewBbox';
import { applySelection, type RouteSelection } from '@/lib/community/routeSelection';
import { EMPTY_SEARCH_FILTERS, type SearchFilters } from '@/lib/community/searchFilters';
import type { SearchPlace } from '@/lib/community/searchPlace';
import { isSingleTrailhead, type StartCluster } from '@/lib/community/startClusters';
import { useCommunitySearch, type NextPage } from '@/lib/community/useCommunitySearch';
import { useSearchPlace } from '@/lib/community/useSearchPlace';
import { reportError } from '@/lib/errors/reportError';
import { computeBbox } from '@/lib/geo/bbox';
import { useUserServices } from '@/lib/services/context';

const NO_ROUTES: CommunityRoute[] = [];

/**
 * `fitted` frames the selection, or else the nearest results. The other two leave the camera where
 * the user put it, and `moved` also offers to search there.
 */
type CameraMode = 'fitted' | 'free' | 'moved';

export type CommunityBrowser = ReturnType<typeof useCommunityBrowser>;

/** The search and the selection that the Community map and list share. */
export function useCommunityBrowser(mapRef: RefObject<TopoMapHandle | null>) {
  const { searchPlace } = useUserServices();
  const place = useSearchPlace();
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const [selection, setSelection] = useState<RouteSelection | null>(null);
  const [cameraMode, setCameraMode] = useState<CameraMode>('fitted');
  const [searchIndex, setSearchIndex] = useState(0);
  const search = useCommunitySearch(place.center, filters, searchIndex);
  const routes = search.status === 'found' ? search.routes : NO_ROUTES;
  const listedRoutes = useMemo(() => applySelection(routes, selection), [routes, selection]);
  const isTrailheadSelected = listedRoutes.length < routes.length;
  const nextPage: NextPage =
    search.status === 'found' && !isTrailheadSelected ? search.nextPage : { status: 'none' };

  const selectRoute = useCallback((route: CommunityRoute) => {
    setSelection((current) => ({
      routeId: route.id,
      trailheadRouteIds: current?.trailheadRouteIds ?? null,
    }));
    setCameraMode('fitted');
  }, []);

  function selectCluster(cluster: StartCluster) {
    if (!isSingleTrailhead(cluster)) {
      setCameraMode('free');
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
    setSearchIndex((index) => index + 1);
    setSelection(null);
    setCameraMode(nextPlace.type === 'mapArea' ? 'free' : 'fitted');
  }

  function changeFilters(nextFilters: SearchFilters) {
    setFilters(nextFilters);
    setSelection(null);
  }

  function getFitBbox() {
    if (cameraMode !== 'fitted' || search.status === 'loading') return undefined;
    return selection ? listedRoutes[0]?.bbox : computeOverviewBbox(place.center, routes);
  }

  return {
    place,
    filters,
    search,
    selection,
    fitBbox: getFitBbox(),
    hasMapMoved: cameraMode === 'moved',
    isTrailheadSelected,
    nextPage,
    /** What the list and the map show, the selected route first. */
    listedRoutes,
    changePlace,
    changeFilters,
    selectRoute,
    selectCluster,
    clearTrailhead: () => setTrailhead(null),
    handleUserMove: () => setCameraMode('moved'),
  };
}
