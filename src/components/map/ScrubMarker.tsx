import { buildPointGeometry } from '@/lib/map/geoJson';
import { buildDotLayer } from '@/lib/map/layers';
import type { Coordinate } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';
import { mapColors } from '@/lib/theme/tokens';

const SOURCE_ID = 'scrub';
const LAYERS = [buildDotLayer(SOURCE_ID, mapColors.control, 6)];

/** The point of the route that the user is touching on the elevation profile. */
export function ScrubMarker({ coordinate }: { coordinate: Coordinate | null }) {
  const { GeoJsonSource } = useServices().platform.map;

  if (!coordinate) return null;
  return <GeoJsonSource id={SOURCE_ID} data={buildPointGeometry(coordinate)} layers={LAYERS} />;
}
