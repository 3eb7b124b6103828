import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services/context';

/**
 * Handles Android's back button while `isEnabled`; the handler enabled last wins.
 * A screen that stays mounted under another passes `useIsFocused()` as `isEnabled`.
 */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const { backButton } = useServices().platform;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return backButton.addListener(() => {
      handleBack();
      return true;
    });
  }, [backButton, isEnabled]);
}
