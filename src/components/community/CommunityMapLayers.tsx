import { useMemo } from 'react';

import { useCameraState } from '@/components/map/cameraContext';
import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import type { CommunityRoute } from '@/lib/community/communityApi';
import { indexStarts, type StartCluster } from '@/lib/community/startClusters';
import { decodePolyline } from '@/lib/geo/polyline';
import { getVisibleBbox } from '@/lib/map/camera';

import { StartMarker } from './StartMarker';

/** Markers are updated when the camera settles, so those just outside the view are mounted too. */
const OVERSCAN_RATIO = 1.6;

interface CommunityMapLayersProps {
  routes: readonly CommunityRoute[];
  selectedRoute: CommunityRoute;
  onClusterPress: (cluster: StartCluster) => void;
}

export function CommunityMapLayers({
  routes,
  selectedRoute,
  onClusterPress,
}: CommunityMapLayersProps) {
  const camera = useCameraState((state) => state.settledCamera);
  const { width, height } = useCameraState((state) => state.frame);
  const listClusters = useMemo(() => indexStarts(routes), [routes]);
  const points = useMemo(() => decodePolyline(selectedRoute.previewPolyline), [selectedRoute]);
  const bbox = getVisibleBbox(camera, {
    width: width * OVERSCAN_RATIO,
    height: height * OVERSCAN_RATIO,
  });

  return (
    <>
      <RouteLine id="selected-route" points={points} />
      <RouteEndpoints points={points} />
      {listClusters(bbox, camera.zoom).map((cluster) => (
        <StartMarker
          key={cluster.id}
          cluster={cluster}
          selectedStart={cluster.routes.includes(selectedRoute) ? selectedRoute.start : undefined}
          onPress={() => onClusterPress(cluster)}
        />
      ))}
    </>
  );
}
