import type { ApiErrorCode } from '@/lib/api/errors';
import type { TrackStats } from '@/lib/geo/trackStats';

import type { Coordinate, RouteKind, Sport, TrackPoint, Visibility, Waypoint } from './types';

/**
 * `pending` awaits upload, `local` was rejected by the server, and `conflict` marks a conflict
 * copy until the user opens it.
 */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface RouteTrack {
  points: TrackPoint[];
  waypoints: Waypoint[];
}

export interface RouteDetails {
  name: string;
  sport: Sport;
  description: string;
}

export interface RouteSharing {
  visibility: Visibility;
  isPrivacyTrimEnabled: boolean;
}

export interface TrackSummary extends TrackStats {
  start: Coordinate;
  /** Time of the first point, for a track with timestamps. */
  startedAt: string | null;
  previewPolyline: string;
}

/** Everything about a route except its track. Immutable and JSON-serialisable. */
export interface RouteRecord extends RouteDetails, RouteSharing, TrackSummary {
  id: string;
  kind: RouteKind;
  durationS: number | null;
  sourceRouteId: string | null;
  /** On a conflict copy, the route that it lost to. */
  conflictRouteId: string | null;
  /** `fileKey` and `photoKeys` hold local media keys until the route is uploaded. */
  fileKey: string | null;
  photoKeys: string[];
  shareToken: string | null;
  createdAt: string;
  updatedAt: string;
  /** Names the track's file, which is never rewritten. */
  trackId: string;
  /** Null until the server has answered for this route. */
  revision: number | null;
  /** Each list holds the last synced edit id, then one id per local change. */
  contentEditIds: string[];
  visibilityEditIds: string[];
  hasPendingContent: boolean;
  hasPendingVisibility: boolean;
  syncState: SyncState;
  /** Set while `syncState` is `local`. */
  rejectionCode: ApiErrorCode | null;
  /** True while a deletion awaits upload; the record is removed afterwards. */
  deleted: boolean;
}

export function hasLocalChanges(record: RouteRecord): boolean {
  return record.hasPendingContent || record.hasPendingVisibility;
}

export class RouteNotFoundError extends Error {
  constructor(routeId: string) {
    super(`No route with id ${routeId} is stored on this device`);
    this.name = 'RouteNotFoundError';
  }
}
