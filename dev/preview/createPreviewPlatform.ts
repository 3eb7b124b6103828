import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import type { Platform } from '@/platform/platform';

import { previewConnectivity } from './device/airplaneMode';
import {
  previewAppLifecycle,
  previewBackButton,
  previewShareSheet,
  previewSystemSettings,
  previewTokenStorage,
  previewUploader,
} from './device/previewDevice';
import { previewFiles } from './device/previewFiles';
import { simulatedLocation } from './location/simulatedLocation';
import { previewMap } from './map/previewMap';
import { simulatedNotifications } from './notifications/simulatedNotifications';
import { previewOfflinePacks } from './offlinePacks/previewOfflinePacks';
import { PreviewSafeAreaProvider } from './shell/PreviewSafeAreaProvider';
import { createPreviewSocialSignIn } from './socialSignIn/createPreviewSocialSignIn';
import { PreviewTerrainView } from './terrain/PreviewTerrainView';

export function createPreviewPlatform(): Platform {
  return {
    appLifecycle: previewAppLifecycle,
    backButton: previewBackButton,
    connectivity: previewConnectivity,
    fetchStream: (url, init) => fetch(url, init),
    files: previewFiles,
    // Airplane mode intercepts fetch only.
    httpAdapter: getAdapter('fetch'),
    keyValueStorage: AsyncStorage,
    location: simulatedLocation,
    map: previewMap,
    notifications: simulatedNotifications,
    offlinePacks: previewOfflinePacks,
    SafeAreaProvider: PreviewSafeAreaProvider,
    shareSheet: previewShareSheet,
    socialSignIn: createPreviewSocialSignIn(),
    systemSettings: previewSystemSettings,
    TerrainView: PreviewTerrainView,
    tokenStorage: previewTokenStorage,
    uploader: previewUploader,
  };
}
