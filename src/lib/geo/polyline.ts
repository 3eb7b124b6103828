import { decode, encode } from '@googlemaps/polyline-codec';

import type { Coordinate } from '@/lib/routes/types';

const PRECISION = 5;

export function encodePolyline(points: readonly Coordinate[]): string {
  return encode(
    points.map(({ lat, lon }) => [lat, lon]),
    PRECISION,
  );
}

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline, PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
