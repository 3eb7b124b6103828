import { useIsFocused } from 'expo-router';

import { useIsInForeground } from './useIsInForeground';

/** A screen stays mounted under another one and while the display is off. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  return isFocused && isInForeground;
}
