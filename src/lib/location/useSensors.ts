import { useEffect, useState } from 'react';

import { reportError } from '@/lib/errors/reportError';
import { useServices } from '@/lib/services/context';
import type { LocationAdapter, LocationFix, LocationSubscription } from '@/platform/location';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useLocationAccess } from './usePermissions';

/** The compass reports many times a second; rounding avoids a render for each report. */
const HEADING_STEP_DEG = 5;

type SensorWatcher<Value> = (
  location: LocationAdapter,
  onValue: (value: Value) => void,
) => Promise<LocationSubscription>;

const watchFixes: SensorWatcher<LocationFix> = (location, onValue) => location.watchFixes(onValue);

const watchRoundedHeading: SensorWatcher<number> = (location, onValue) =>
  location.watchHeading((headingDeg) =>
    onValue(Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG),
  );

/** Runs a sensor only while its screen is visible, and keeps its last value. */
function useSensor<Value>(watchSensor: SensorWatcher<Value>, isEnabled: boolean): Value | null {
  const { location } = useServices().platform;
  const isScreenVisible = useIsScreenVisible();
  const hasAccess = useLocationAccess().data === 'granted';
  const [value, setValue] = useState<Value | null>(null);
  const isActive = isEnabled && isScreenVisible && hasAccess;

  useEffect(() => {
    if (!isActive) return;
    const pendingSubscription = watchSensor(location, setValue).catch(reportError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  }, [isActive, location, watchSensor]);

  return value;
}

export function useForegroundFix({ isEnabled = true } = {}): LocationFix | null {
  return useSensor(watchFixes, isEnabled);
}

export function useCompassHeadingDeg(): number | null {
  return useSensor(watchRoundedHeading, true);
}
