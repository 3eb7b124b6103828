import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppConfig } from '@/platform/config';
import type { Platform } from '@/platform/platform';
import { createFakeApi } from '@test/fakeApi/createFakeApi';

import { createFakeTerrain } from './createFakeTerrain';
import {
  FakeAppLifecycle,
  FakeBackButton,
  FakeConnectivity,
  FakeShareSheet,
  FakeSystemSettings,
  fakeUploader,
  InMemoryTokenStorage,
} from './fakeDevice';
import { FakeLocation } from './FakeLocation';
import { createFakeMap } from './fakeMap';
import { FakeNotifications } from './FakeNotifications';
import { createFakeOfflinePacks } from './fakeOfflinePacks';
import { FakeSocialSignIn } from './FakeSocialSignIn';
import { InMemoryFiles } from './InMemoryFiles';
import { InMemoryKeyValueStorage } from './InMemoryKeyValueStorage';

export const TEST_CONFIG: AppConfig = {
  apiUrl: 'https://api.lacet.test',
  appVersion: '1.2.3',
  googleMapsApiKey: null,
  googleWebClientId: null,
  googleIosClientId: null,
  isAppleSignInEnabled: false,
  operatorName: 'Lacet SAS',
  operatorEmail: 'contact@lacet.test',
};

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={SCREEN_METRICS}>{children}</SafeAreaProvider>;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One phone. Creating services again on the same platform simulates a restart of the app. */
export function createFakePlatform(fakeApi = createFakeApi()) {
  const terrain = createFakeTerrain();
  const platform = {
    appLifecycle: new FakeAppLifecycle(),
    backButton: new FakeBackButton(),
    connectivity: new FakeConnectivity(),
    fetchStream: fakeApi.fetchStream,
    files: new InMemoryFiles(),
    httpAdapter: fakeApi.httpAdapter,
    keyValueStorage: new InMemoryKeyValueStorage(),
    location: new FakeLocation(),
    map: createFakeMap(),
    notifications: new FakeNotifications(),
    offlinePacks: createFakeOfflinePacks(),
    SafeAreaProvider: FakeSafeAreaProvider,
    shareSheet: new FakeShareSheet(),
    socialSignIn: new FakeSocialSignIn(),
    systemSettings: new FakeSystemSettings(),
    TerrainView: terrain.TerrainView,
    tokenStorage: new InMemoryTokenStorage(),
    uploader: fakeUploader,
  } satisfies Platform;

  function setOnline(isOnline: boolean) {
    fakeApi.setReachable(isOnline);
    platform.connectivity.setOnline(isOnline);
  }

  return { ...platform, fakeApi, setOnline, terrain };
}
