import { useRef } from 'react';

import { CommunityMapLayers } from '@/components/community/CommunityMapLayers';
import { CommunitySheet } from '@/components/community/CommunitySheet';
import { PlaceSearchBar } from '@/components/community/PlaceSearchBar';
import { SearchAreaButton } from '@/components/community/SearchAreaButton';
import { useCommunityBrowser } from '@/components/community/useCommunityBrowser';
import { MapScreen } from '@/components/map/MapScreen';
import { PositionMarker } from '@/components/map/PositionMarker';
import type { TopoMapHandle } from '@/components/map/useMapCamera';
import { FALLBACK_TARGET } from '@/lib/map/cameraController';
import { useIsOnline } from '@/lib/network/useIsOnline';

/** Shows a valley while the first results load. */
const INITIAL_ZOOM = 11;

export default function CommunityScreen() {
  const isOnline = useIsOnline();
  const mapRef = useRef<TopoMapHandle>(null);
  const browser = useCommunityBrowser(mapRef);
  const { place, hasMapMoved } = browser;
  const [selectedRoute] = browser.listedRoutes;
  const isPlaceKnown = place.center !== FALLBACK_TARGET.center;

  return (
    <MapScreen
      ref={mapRef}
      initialCamera={isPlaceKnown ? { center: place.center, zoom: INITIAL_ZOOM } : undefined}
      fitBbox={browser.fitBbox}
      onUserMove={browser.handleUserMove}
      topControls={
        <>
          <PlaceSearchBar place={place} onChange={browser.changePlace} />
          {hasMapMoved && isOnline && <SearchAreaButton onSearch={browser.changePlace} />}
        </>
      }
      sheet={<CommunitySheet browser={browser} />}
    >
      {place.type === 'userPosition' && <PositionMarker coordinate={place.center} />}
      {selectedRoute && (
        <CommunityMapLayers
          routes={browser.listedRoutes}
          selectedRoute={selectedRoute}
          onClusterPress={browser.selectCluster}
        />
      )}
    </MapScreen>
  );
}
