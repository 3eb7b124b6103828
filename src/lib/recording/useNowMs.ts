import { useCallback, useSyncExternalStore } from 'react';

import { useIsInForeground } from '@/lib/location/useIsInForeground';

const TICK_MS = 1000;
/** Shorter than a tick, so that timer jitter never skips a second. */
const POLL_INTERVAL_MS = 250;

const getCurrentTickMs = () => Math.floor(Date.now() / TICK_MS) * TICK_MS;

/** The current time, to the second. Causes no render while the app is in the background. */
export function useNowMs(): number {
  const isInForeground = useIsInForeground();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = isInForeground ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isInForeground],
  );

  return useSyncExternalStore(subscribe, getCurrentTickMs);
}
