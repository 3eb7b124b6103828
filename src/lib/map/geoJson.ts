import type { MultiLineString, Point, Polygon, Position } from 'geojson';

import { RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import { splitIntoSegments } from '@/lib/geo/segments';
import type { Bbox, Coordinate, TrackPoint } from '@/lib/routes/types';

const WORLD_BBOX: Bbox = [-90, -180, 90, 180];
/** Relative to the shorter side of an outline. */
const CORNER_RADIUS_RATIO = 0.04;
const CORNER_STEP_COUNT = 8;

function buildPosition({ lat, lon }: Coordinate): Position {
  return [lon, lat];
}

/** Counterclockwise, as GeoJSON requires of an exterior ring. */
function buildRoundedRing([minLat, minLon, maxLat, maxLon]: Bbox): Position[] {
  const lonScale = Math.cos(((minLat + maxLat) / 2) * RADIANS_PER_DEGREE);
  const latRadius = CORNER_RADIUS_RATIO * Math.min(maxLat - minLat, (maxLon - minLon) * lonScale);
  const lonRadius = latRadius / lonScale;
  const arcCenters: Coordinate[] = [
    { lat: maxLat - latRadius, lon: maxLon - lonRadius },
    { lat: maxLat - latRadius, lon: minLon + lonRadius },
    { lat: minLat + latRadius, lon: minLon + lonRadius },
    { lat: minLat + latRadius, lon: maxLon - lonRadius },
  ];
  const positions = arcCenters.flatMap(({ lat, lon }, quadrant) =>
    Array.from({ length: CORNER_STEP_COUNT + 1 }, (_, step) => {
      const angleRad = ((quadrant + step / CORNER_STEP_COUNT) * Math.PI) / 2;
      return [lon + lonRadius * Math.cos(angleRad), lat + latRadius * Math.sin(angleRad)];
    }),
  );
  return positions.concat(positions.slice(0, 1));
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
  return {
    type: 'Polygon',
    coordinates: [buildRoundedRing(WORLD_BBOX), buildRoundedRing(bbox).reverse()],
  };
}
