import type { MultiLineString, Point, Polygon, Position } from 'geojson';

import { splitIntoSegments } from '@/lib/geo/segments';
import type { Bbox, Coordinate, TrackPoint } from '@/lib/routes/types';

const WORLD_BBOX: Bbox = [-90, -180, 90, 180];

function buildPosition({ lat, lon }: Coordinate): Position {
  return [lon, lat];
}

/** Counterclockwise, as GeoJSON requires of an exterior ring. */
function buildRing([minLat, minLon, maxLat, maxLon]: Bbox): Position[] {
  return [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
}

export function buildPointGeometry(coordinate: Coordinate): Point {
  return { type: 'Point', coordinates: buildPosition(coordinate) };
}

/** One line for each segment. MapLibre Native rejects a line of fewer than 2 positions. */
export function buildTrackGeometry(points: readonly TrackPoint[]): MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: splitIntoSegments(points)
      .filter((segment) => segment.length >= 2)
      .map((segment) => segment.map(buildPosition)),
  };
}

/** The whole world with a hole at `bbox`. */
export function buildMaskGeometry(bbox: Bbox): Polygon {
  return { type: 'Polygon', coordinates: [buildRing(WORLD_BBOX), buildRing(bbox).reverse()] };
}
