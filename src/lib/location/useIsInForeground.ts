import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/lib/services/context';

export function useIsInForeground(): boolean {
  const { appLifecycle } = useServices().platform;
  const subscribe = useCallback(
    (onChange: () => void) => appLifecycle.addListener(onChange),
    [appLifecycle],
  );

  return useSyncExternalStore(subscribe, () => appLifecycle.isInForeground());
}
