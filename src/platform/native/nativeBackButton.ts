import { BackHandler } from 'react-native';

import type { BackButton } from '@/platform/device';

export const nativeBackButton: BackButton = {
  addListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
