import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/platform/device';

export const nativeSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
