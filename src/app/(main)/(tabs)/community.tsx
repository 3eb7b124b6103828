import { useRef } from 'react';

import { CommunityMapLayers } from '@/components/community/CommunityMapLayers';
import { CommunitySheet } from '@/components/community/CommunitySheet';
import { PlaceSearchBar } from '@/components/community/PlaceSearchBar';
import { SearchAreaButton } from '@/components/community/SearchAreaButton';
import { PLACE_ZOOM, useCommunityBrowser } from '@/components/community/useCommunityBrowser';
import { MapScreen } from '@/components/map/MapScreen';
import { PositionMarker } from '@/components/map/PositionMarker';
import type { TopoMapHandle } from '@/components/map/useMapCamera';
import { useIsOnline } from '@/lib/network/useIsOnline';

export default function CommunityScreen() {
  const isOnline = useIsOnline();
  const mapRef = useRef<TopoMapHandle>(null);
  const browser = useCommunityBrowser(mapRef);
  const { place, cameraMode } = browser;
  const [selectedRoute] = browser.listedRoutes;

  return (
    <MapScreen
      ref={mapRef}
      initialCamera={{ center: place.center, zoom: PLACE_ZOOM }}
      fitBbox={cameraMode === 'fitted' ? selectedRoute?.bbox : undefined}
      onUserMove={browser.handleUserMove}
      topControls={
        <>
          <PlaceSearchBar place={place} onChange={browser.changePlace} />
          {cameraMode === 'moved' && isOnline && (
            <SearchAreaButton onSearch={browser.changePlace} />
          )}
        </>
      }
      sheet={<CommunitySheet browser={browser} />}
    >
      {place.type === 'userPosition' && <PositionMarker coordinate={place.center} />}
      {selectedRoute && (
        <CommunityMapLayers
          routes={browser.routes}
          selectedRoute={selectedRoute}
          onClusterPress={browser.selectCluster}
        />
      )}
    </MapScreen>
  );
}
