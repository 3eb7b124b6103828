import { useMemo } from 'react';

import { buildPointGeometry } from '@/lib/map/geoJson';
import { buildPositionLayers } from '@/lib/map/layers';
import type { Coordinate } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

const SOURCE_ID = 'position';

interface PositionMarkerProps {
  coordinate: Coordinate;
  accuracyM?: number | null;
  /** Clockwise from north. Without it there is no heading cone. */
  headingDeg?: number | null;
}

/** Drawn as layers, not as a marker view, which would swallow presses on the map around it. */
export function PositionMarker({
  coordinate: { lat, lon },
  accuracyM,
  headingDeg = null,
}: PositionMarkerProps) {
  const { GeoJsonSource } = useServices().platform.map;
  const geometry = useMemo(() => buildPointGeometry({ lat, lon }), [lat, lon]);
  // The scale changes so little within a degree that a move need not rebuild the layers.
  const roundedLat = Math.round(lat);
  const layers = useMemo(
    () =>
      buildPositionLayers(SOURCE_ID, { lat: roundedLat, accuracyM: accuracyM ?? 0, headingDeg }),
    [roundedLat, accuracyM, headingDeg],
  );

  return <GeoJsonSource id={SOURCE_ID} data={geometry} layers={layers} />;
}
