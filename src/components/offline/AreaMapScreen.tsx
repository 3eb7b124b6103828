import { useMemo, type ReactNode } from 'react';

import { MapControlRow } from '@/components/map/MapControlRow';
import { MapScreen } from '@/components/map/MapScreen';
import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import { BackButton } from '@/components/ui/BackButton';
import { buildMaskGeometry } from '@/lib/map/geoJson';
import { buildMaskLayers } from '@/lib/map/layers';
import type { Bbox, TrackPoint } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

const MASK_SOURCE_ID = 'area';
const MASK_LAYERS = buildMaskLayers(MASK_SOURCE_ID);

interface AreaMapScreenProps {
  bbox: Bbox;
  points: readonly TrackPoint[];
  sheet: ReactNode;
}

/** An area's outline around its route, with the rest of the map dimmed. */
export function AreaMapScreen({ bbox, points, sheet }: AreaMapScreenProps) {
  const { GeoJsonSource } = useServices().platform.map;
  const maskGeometry = useMemo(() => buildMaskGeometry(bbox), [bbox]);

  return (
    <MapScreen
      fitBbox={bbox}
      hasCornerControlsOnly
      isMapDimmed
      topControls={
        <MapControlRow>
          <BackButton variant="map" />
        </MapControlRow>
      }
      sheet={sheet}
    >
      <GeoJsonSource id={MASK_SOURCE_ID} data={maskGeometry} layers={MASK_LAYERS} />
      <RouteLine id="route" points={points} />
      <RouteEndpoints points={points} />
    </MapScreen>
  );
}
