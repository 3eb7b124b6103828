import { useCallback, useSyncExternalStore } from 'react';

import { useIsInForeground } from '@/lib/location/useIsInForeground';
import { useUserServices } from '@/lib/services/context';

import type { RecorderState } from './createRecorder';

/** Causes no render while the app is in the background, where a fix still arrives every second. */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  const { store } = useUserServices().recorder;
  const isInForeground = useIsInForeground();
  const subscribe = useCallback(
    (onChange: () => void) => (isInForeground ? store.subscribe(onChange) : () => undefined),
    [isInForeground, store],
  );

  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
