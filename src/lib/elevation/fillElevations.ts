import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';
import { hasMissingElevations } from '@/lib/geo/climb';
import type { TrackPoint } from '@/lib/routes/types';

/**
 * Makes no request when every point has `ele`. Otherwise every point takes the terrain model's
 * elevation where there is one: GPS altitudes can be 50 m off it, so mixing the two adds false
 * climb. Rejects with an ApiError.
 */
export async function fillElevations(
  api: Pick<ApiClient, 'http'>,
  points: TrackPoint[],
  signal?: AbortSignal,
): Promise<TrackPoint[]> {
  if (!hasMissingElevations(points)) return points;

  const { data } = await api.http.post<Schema<'Elevations'>>(
    '/elevations',
    { points: points.map(({ lat, lon }) => ({ lat, lon })) },
    { signal },
  );
  return points.map((point, index) => {
    const ele = data.elevations[index] ?? null;
    // In V8, points built by a spread that adds a property are about 10 times slower to read.
    return ele === null ? point : Object.assign({}, point, { ele });
  });
}
