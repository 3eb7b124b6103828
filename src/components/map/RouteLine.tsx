import { memo, useMemo } from 'react';

import { buildTrackGeometry } from '@/lib/map/geoJson';
import { buildLineLayers, type LineVariant } from '@/lib/map/layers';
import type { TrackPoint } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

interface RouteLineProps {
  /** Unique on the map. */
  id: string;
  points: readonly TrackPoint[];
  variant?: LineVariant;
  hasChevrons?: boolean;
}

/** Redraws only when `points` changes identity. Lines that share an end join without a seam. */
export const RouteLine = memo(function RouteLine({
  id,
  points,
  variant = 'route',
  hasChevrons = true,
}: RouteLineProps) {
  const { GeoJsonSource } = useServices().platform.map;
  const geometry = useMemo(() => buildTrackGeometry(points), [points]);
  const layers = useMemo(
    () => buildLineLayers(id, variant, hasChevrons),
    [id, variant, hasChevrons],
  );

  if (geometry.coordinates.length === 0) return null;
  return <GeoJsonSource key={id} id={id} data={geometry} layers={layers} />;
});
