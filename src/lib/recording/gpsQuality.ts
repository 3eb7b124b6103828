import type { LocationFix } from '@/platform/location';

import { isAccurateFix } from './sampling';

export const MAX_FIX_AGE_MS = 15_000;

type GpsQuality = 'searching' | 'weak' | 'good';

export function getGpsQuality(fix: LocationFix | null, nowMs: number): GpsQuality {
  if (!fix || nowMs - fix.timestampMs > MAX_FIX_AGE_MS) return 'searching';
  return isAccurateFix(fix) ? 'good' : 'weak';
}
