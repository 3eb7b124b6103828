export interface Coordinate {
  lat: number;
  lon: number;
}
export interface TrackPoint extends Coordinate {
  ele?: number;
  t?: string;
  isSegmentStart?: boolean;
}
export interface Waypoint extends Coordinate {
  index: number;
  snapped: boolean;
}

export type Bbox = [minLat: number, minLon: number, maxLat: number, maxLon: number];

export const SPORTS = ['hike', 'trail', 'bike', 'other'] as const;
export type Sport = (typeof SPORTS)[number];
export type RouteKind = 'planned' | 'recorded';

/** Ordered from the most private to the least. */
export const VISIBILITIES = ['private', 'link', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];
