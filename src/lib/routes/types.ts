import type { Schema } from '@/lib/api/schema';

export type Coordinate = Schema<'Coordinate'>;
export type TrackPoint = Schema<'TrackPoint'>;
export type Waypoint = Schema<'Waypoint'>;
export type Sport = Schema<'Sport'>;
export type RouteKind = Schema<'RouteKind'>;
export type Visibility = Schema<'Visibility'>;

export type Bbox = [minLat: number, minLon: number, maxLat: number, maxLon: number];

export const SPORTS = ['hike', 'trail', 'bike', 'other'] as const satisfies Sport[];

/** Ordered from the most private to the least. */
export const VISIBILITIES = ['private', 'link', 'public'] as const satisfies Visibility[];

/** What cards and headers show of a route, whether it is the user's or someone else's. */
export interface RouteSummary {
  name: string;
  sport: Sport;
  distanceM: number;
  climbM: number | null;
  descentM: number | null;
  /** The recorded duration, which only the owner sees. */
  durationS?: number | null;
}
