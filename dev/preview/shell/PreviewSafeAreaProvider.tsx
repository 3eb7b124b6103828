import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { usePhoneFrame } from './usePhoneFrame';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function PreviewSafeAreaProvider({ children }: PropsWithChildren) {
  const phoneFrame = usePhoneFrame();
  const windowSize = useWindowDimensions();
  const windowInsets = useSafeAreaInsets();
  const { width, height } = phoneFrame ?? windowSize;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={phoneFrame ? PHONE_INSETS : windowInsets}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
