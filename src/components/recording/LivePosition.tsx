import { PositionMarker } from '@/components/map/PositionMarker';
import { useCompassHeadingDeg } from '@/lib/location/useSensors';
import type { LocationFix } from '@/platform/location';

/** Holds the compass state, so that turning the phone renders nothing else. */
export function LivePosition({ fix }: { fix: LocationFix }) {
  const headingDeg = useCompassHeadingDeg();

  return (
    <PositionMarker
      coordinate={fix}
      accuracyM={fix.accuracyM}
      headingDeg={headingDeg ?? fix.courseDeg}
    />
  );
}
