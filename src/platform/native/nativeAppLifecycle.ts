import { AppState } from 'react-native';

import type { AppLifecycle } from '@/platform/device';

export const nativeAppLifecycle: AppLifecycle = {
  // iOS reports `inactive` under a system prompt or the control center, with the app still visible.
  isInForeground: () => AppState.currentState !== 'background',
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
