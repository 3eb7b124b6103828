import type { LocationObject } from 'expo-location';

import type { LocationFix } from '@/platform/location';

/** An unknown value reads 0 on Android, and is negative or has a negative accuracy on iOS. */
export function convertLocation({ coords, timestamp }: LocationObject): LocationFix {
  const hasAccuracy = (coords.accuracy ?? 0) > 0;
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  const hasCourse = (coords.heading ?? 0) > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: hasAccuracy ? coords.accuracy : null,
    altitudeM: hasAltitude ? coords.altitude : null,
    courseDeg: hasCourse ? coords.heading : null,
  };
}
