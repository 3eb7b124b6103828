import type { ApiClient } from '@/lib/api/client';
import type { Schema } from '@/lib/api/schema';

export async function fetchSnappedLeg(
  api: Pick<ApiClient, 'http'>,
  { start, end, sport }: Schema<'SnapRequest'>,
): Promise<Schema<'SnappedLeg'>> {
  const { data } = await api.http.post<Schema<'SnappedLeg'>>('/snap', {
    start: { lat: start.lat, lon: start.lon },
    end: { lat: end.lat, lon: end.lon },
    sport,
  });
  return data;
}
