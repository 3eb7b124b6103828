import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppConfig } from '@/platform/config';
import type { Platform } from '@/platform/platform';

import { createNativeNotifications } from './createNativeNotifications';
import { createNativeSocialSignIn } from './createNativeSocialSignIn';
import { createNativeTerrainView } from './createNativeTerrainView';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeBackButton } from './nativeBackButton';
import { nativeConnectivity } from './nativeConnectivity';
import { nativeFiles } from './nativeFiles';
import { nativeLocation } from './nativeLocation';
import { nativeMap } from './nativeMap';
import { nativeOfflinePacks } from './nativeOfflinePacks';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSystemSettings } from './nativeSystemSettings';
import { nativeTokenStorage } from './nativeTokenStorage';
import { nativeUploader } from './nativeUploader';

export function createNativePlatform(config: AppConfig): Platform {
  return {
    appLifecycle: nativeAppLifecycle,
    backButton: nativeBackButton,
    connectivity: nativeConnectivity,
    fetchStream: fetch,
    files: nativeFiles,
    // Expo's fetch rejects the `{uri}` parts of an upload; XMLHttpRequest streams them.
    httpAdapter: getAdapter('xhr'),
    keyValueStorage: AsyncStorage,
    location: nativeLocation,
    map: nativeMap,
    notifications: createNativeNotifications(),
    offlinePacks: nativeOfflinePacks,
    SafeAreaProvider,
    shareSheet: nativeShareSheet,
    socialSignIn: createNativeSocialSignIn(config),
    systemSettings: nativeSystemSettings,
    TerrainView: createNativeTerrainView(config),
    tokenStorage: nativeTokenStorage,
    uploader: nativeUploader,
  };
}
