import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';
import type { Coordinate } from '@/lib/routes/types';

export type Place = Schema<'Place'>;

/** Of two equal matches, the one closer to `near` ranks first. */
export async function fetchPlaces(
  api: ApiClient,
  query: string,
  near: Coordinate | undefined,
  signal: AbortSignal,
): Promise<Place[]> {
  const { data } = await api.http.get<Schema<'PlaceResults'>>('/places', {
    params: { q: query, lat: near?.lat, lon: near?.lon },
    signal,
  });
  return data.places;
}
