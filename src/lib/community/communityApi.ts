import { encode as encodeGeohash } from 'ngeohash';

import type { ApiClient } from '@/lib/api/client';
import type { paths } from '@/lib/api/generated';
import type { Schema } from '@/lib/api/schema';
import { UNIT_SYSTEMS, type Units } from '@/lib/format/units';
import type { Coordinate } from '@/lib/routes/types';

import { getRangeBounds, type SearchFilters } from './searchFilters';

export const SEARCH_RADIUS_M = 25_000;
/** A cell of about 5 m. */
const GEOHASH_LENGTH = 9;

export type CommunityRoute = Schema<'CommunityRouteSummary'>;
type SearchParams = paths['/community']['get']['parameters']['query'];

export function buildSearchParams(
  center: Coordinate,
  filters: SearchFilters,
  units: Units,
): SearchParams {
  const distance = getRangeBounds('distance', filters.distance, units);
  const climb = getRangeBounds('climb', filters.climb, units);
  const distanceUnitKm = UNIT_SYSTEMS[units].distance.lengthM / 1000;
  const climbUnitM = UNIT_SYSTEMS[units].elevation.lengthM;

  return {
    geohash: encodeGeohash(center.lat, center.lon, GEOHASH_LENGTH),
    sport: filters.sport ?? undefined,
    minKm: distance.min && distance.min * distanceUnitKm,
    maxKm: distance.max && distance.max * distanceUnitKm,
    minClimb: climb.min && climb.min * climbUnitM,
    maxClimb: climb.max && climb.max * climbUnitM,
  };
}

export async function fetchCommunityPage(
  api: ApiClient,
  params: SearchParams,
  signal: AbortSignal,
): Promise<Schema<'CommunityPage'>> {
  return (await api.http.get<Schema<'CommunityPage'>>('/community', { params, signal })).data;
}
