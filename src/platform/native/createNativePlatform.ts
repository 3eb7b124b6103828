import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';

import type { Platform } from '@/platform/platform';

import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeBackButton } from './nativeBackButton';
import { nativeConnectivity } from './nativeConnectivity';
import { nativeFiles } from './nativeFiles';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSystemSettings } from './nativeSystemSettings';
import { nativeTokenStorage } from './nativeTokenStorage';
import { nativeUploader } from './nativeUploader';

export function createNativePlatform(): Platform {
  return {
    appLifecycle: nativeAppLifecycle,
    backButton: nativeBackButton,
    connectivity: nativeConnectivity,
    fetchStream: fetch,
    files: nativeFiles,
    // Expo's fetch rejects the `{uri}` parts of an upload; XMLHttpRequest streams them.
    httpAdapter: getAdapter('xhr'),
    keyValueStorage: AsyncStorage,
    shareSheet: nativeShareSheet,
    systemSettings: nativeSystemSettings,
    tokenStorage: nativeTokenStorage,
    uploader: nativeUploader,
  };
}
