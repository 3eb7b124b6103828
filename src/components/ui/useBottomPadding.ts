import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/lib/theme/tokens';

/** The padding under the last control: it clears the home bar, unless the tab bar already does. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return isAboveTabBar ? spacing.md : Math.max(insets.bottom + spacing.xs, spacing.lg);
}
