import type { ApiClient } from '@/lib/api/client';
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

  const { data } = await api.http.post<{ elevations: (number | null)[] }>(
    '/elevations',
    {
      points: points.map(({ lat, lon }) => ({ lat, lon })),
    },
    { signal },
  );
  return points.map((point, index) => {
    const ele = data.elevations[index] ?? null;
    return ele === null ? point : { ...point, ele };
  });
}
