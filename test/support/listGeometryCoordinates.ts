import type { GeoJSON, Position } from 'geojson';

import type { Coordinate } from '@/lib/routes/types';

function listPositions(geometry: GeoJSON): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    default:
      throw new TypeError(`Unsupported geometry type ${geometry.type}`);
  }
}

export function listGeometryCoordinates(geometry: GeoJSON): Coordinate[] {
  return listPositions(geometry).map(([lon = NaN, lat = NaN]) => ({ lat, lon }));
}
