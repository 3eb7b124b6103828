import type { ApiClient } from '@/lib/api/client';
import type { ApiErrorCode } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';

const REFUSAL_CODES = ['snap_no_way_nearby', 'snap_no_connection', 'snap_leg_too_long'] as const;

/** The server found no line for the leg, so the same request would fail again. */
export function isSnapRefusal(code: ApiErrorCode): code is (typeof REFUSAL_CODES)[number] {
  return REFUSAL_CODES.some((refusalCode) => refusalCode === code);
}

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
